import { drizzle } from 'drizzle-orm/sqlite-proxy';

/** All that the book needs from a SQLite library. */
export interface SqlDriver {
  /** Runs statements that take no parameters and return nothing. */
  exec(statements: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays. */
  query(statement: string, params: unknown[]): Promise<unknown[][]>;
}

export const drizzleOver = (driver: SqlDriver) =>
  drizzle(async (statement, params, method) => {
    const rows = await driver.query(statement, params);
    return { rows: method === 'get' ? rows[0]! : rows };
  });

export async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>) {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do it again.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
