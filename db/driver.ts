/** All that the book needs from a SQLite library. */
export interface SqlDriver {
  /** Runs statements that take no parameters and return nothing. */
  exec(statements: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays. */
  query(statement: string, params: unknown[]): Promise<unknown[][]>;
}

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
