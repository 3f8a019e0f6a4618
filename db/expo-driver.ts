import { openDatabaseAsync, type SQLiteBindParams, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver } from './driver';

const STATEMENTS_KEPT = 60;

/** A bulk statement never comes again, and would hold on to its values. */
const isBulky = (text: unknown) => typeof text === 'string' && text.length > 10_000;

/** Finalizing a failed statement fails too, which would hide the first error. */
const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

export async function openExpoDriver(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(name);
  // Each call to SQLite waits for the screen's thread, so a statement is prepared once and kept. One
  // that is running is not in here, and the least recently used comes first.
  const idle = new Map<string, SQLiteStatement>();

  function keep(source: string, statement: SQLiteStatement) {
    if (idle.has(source)) return void discard(statement);
    idle.set(source, statement);
    if (idle.size <= STATEMENTS_KEPT) return;
    const [oldest, unused] = idle.entries().next().value!;
    idle.delete(oldest);
    void discard(unused);
  }

  return {
    exec: (statements) => database.execAsync(statements),
    async query(source, params) {
      // In one call, so that SQLite does not wait for this thread between preparing and running it.
      if (params.length === 0 && isBulky(source) && source.startsWith('insert'))
        return database.execAsync(source).then(() => []);
      const kept = idle.get(source);
      idle.delete(source);
      const statement = kept ?? (await database.prepareAsync(source));
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindParams);
        const rows = await result.getAllAsync();
        if (isBulky(source) || params.some(isBulky)) void discard(statement);
        else keep(source, statement);
        return rows;
      } catch (error) {
        await discard(statement);
        throw error;
      }
    },
  };
}
