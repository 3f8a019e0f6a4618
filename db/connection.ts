import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { drizzleOver, inTransaction, type SqlDriver } from './driver';
import { migrate, TUNING } from './migrate';
import {
  isOutdated,
  newReading,
  noteRead,
  noteWritten,
  tablesWrittenBy,
  whileReading,
  wordsOf,
  type Reading,
} from './revisions';

export type Db = SqliteRemoteDatabase;

let connection: { driver: SqlDriver; db: Db } | undefined;
let queue: Promise<unknown> = Promise.resolve();
const listeners = new Set<() => void>();
/** The tables that the open transaction has written. */
let written: Set<string> | undefined;

const watched = (driver: SqlDriver): SqlDriver => ({
  exec: (statements) => driver.exec(statements),
  query(statement, params) {
    if (written) for (const table of tablesWrittenBy(statement)) written.add(table);
    else noteRead(wordsOf(statement));
    return driver.query(statement, params);
  },
});

export async function connect(driver: SqlDriver) {
  await migrate(driver);
  await driver.exec(`PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; ${TUNING}`);
  connection = { driver, db: drizzleOver(watched(driver)) };
  noteWritten();
}

/** There is one connection, and a transaction would absorb any query that ran beside it. */
function enqueue<Result>(work: (open: NonNullable<typeof connection>) => PromiseLike<Result>) {
  const turn = queue.then(() => {
    if (!connection) throw new Error('The book is not open');
    return work(connection);
  });
  queue = turn.catch(() => undefined);
  return turn;
}

/**
 * Reads with the book to itself. Pass `db` on to helpers: calling `readBook` or `changeBook` from
 * inside `work` would wait for ever.
 */
export const readBook = <Result>(work: (db: Db) => PromiseLike<Result>) =>
  enqueue(({ db }) => work(db));

/**
 * A read that keeps its last answer until its arguments (compared as JSON) or a table that it read
 * change. Callers share that answer, so they must not alter it.
 */
export function keptRead<Args extends unknown[], Result>(
  read: (db: Db, ...args: Args) => Promise<Result>
) {
  let kept: { key: string; reading: Reading; result: Result } | undefined;
  return async (db: Db, ...args: Args) => {
    if (written) return read(db, ...args);
    const key = JSON.stringify(args);
    if (kept?.key === key && !isOutdated(kept.reading)) noteRead(kept.reading.words);
    else {
      const reading = newReading();
      kept = { key, reading, result: await whileReading(reading, () => read(db, ...args)) };
    }
    return kept.result;
  };
}

/** One transaction. With `isWhole`, it counts as changing every table. */
async function transact<Result>(
  driver: SqlDriver,
  work: () => PromiseLike<Result>,
  isWhole = false
) {
  const tables = (written = new Set<string>());
  const result = await inTransaction(driver, async () => work()).finally(
    () => (written = undefined)
  );
  if (isWhole || tables.size > 0) {
    noteWritten(isWhole ? undefined : tables);
    listeners.forEach((listener) => listener());
  }
  return result;
}

/** Writes all or nothing, then tells the screens. The same care applies as for `readBook`. */
export const changeBook = <Result>(work: (db: Db) => PromiseLike<Result>) =>
  enqueue(({ driver, db }) => transact(driver, () => work(db)));

/** A `changeBook` that may drop and create tables: foreign keys are off, as in a migration. */
export const rebuildBook = (work: (db: Db, driver: SqlDriver) => Promise<void>) =>
  enqueue(async ({ driver, db }) => {
    await driver.exec('PRAGMA foreign_keys = OFF');
    try {
      await transact(driver, () => work(db, driver), true);
    } finally {
      await driver.exec('PRAGMA foreign_keys = ON');
    }
  });

export function onBookChange(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
