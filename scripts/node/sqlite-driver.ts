import Database from 'better-sqlite3';
import type { SqlDriver } from '@/db/driver';

/** The book's driver for scripts and tests. */
export function openNodeDriver(path = ':memory:'): SqlDriver & { database: Database.Database } {
  const database = new Database(path);
  return {
    database,
    exec: async (statements) => void database.exec(statements),
    async query(source, params) {
      const statement = database.prepare<unknown[], unknown[]>(source);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
  };
}
