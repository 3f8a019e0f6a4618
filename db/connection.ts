import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { drizzleOver, inTransaction, type SqlDriver } from './driver';
import { migrate } from './migrate';

export type Db = SqliteRemoteDatabase;

let connection: { driver: SqlDriver; db: Db } | undefined;
let queue: Promise<unknown> = Promise.resolve();
const listeners = new Set<() => void>();

export async function connect(driver: SqlDriver) {
  // Only a new database takes this. Lists scan the table, and larger pages mean fewer file reads.
  await driver.exec('PRAGMA page_size = 16384');
  await migrate(driver);
  await driver.exec(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY'
  );
  connection = { driver, db: drizzleOver(driver) };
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

function announce<Result>(result: Result) {
  listeners.forEach((listener) => listener());
  return result;
}

/** Writes all or nothing, then tells the screens. The same care applies as for `readBook`. */
export const changeBook = <Result>(work: (db: Db) => PromiseLike<Result>) =>
  enqueue(({ driver, db }) => inTransaction(driver, async () => work(db))).then(announce);

/** A `changeBook` that may drop and create tables: foreign keys are off, as in a migration. */
export const rebuildBook = (work: (db: Db, driver: SqlDriver) => Promise<void>) =>
  enqueue(async ({ driver, db }) => {
    await driver.exec('PRAGMA foreign_keys = OFF');
    try {
      await inTransaction(driver, () => work(db, driver));
    } finally {
      await driver.exec('PRAGMA foreign_keys = ON');
    }
  }).then(announce);

export function onBookChange(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
