import { AgentError, explain } from '@/utils/errors';
import { rebuildDerived } from './derived';
import { drizzleOver, inTransaction, type SqlDriver } from './driver';
import { STEPS, type Step } from './migrations/steps';

export const SCHEMA_VERSION = STEPS.length;

/** Lists scan the table, and larger pages mean fewer file reads. Only a new database takes the size. */
export const TUNING =
  'PRAGMA page_size = 16384; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY';

export async function runSteps(driver: SqlDriver, steps: readonly Step[]) {
  for (const step of steps) await (typeof step === 'string' ? driver.exec(step) : step(driver));
}

/** Takes tables of an earlier version to the latest. Opening and restoring both come through here. */
export async function upgrade(driver: SqlDriver, version: number, steps: readonly Step[] = STEPS) {
  if (version === steps.length) return;
  await runSteps(driver, steps.slice(version));
  await rebuildDerived(drizzleOver(driver));
}

/** Brings the database up to date in one transaction, or leaves it as it was. */
export async function migrate(driver: SqlDriver, steps: readonly Step[] = STEPS) {
  const version = Number((await driver.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > steps.length) {
    throw new AgentError(
      'This book was saved by a newer version of the app. Update the app to open it. The book has not been changed.'
    );
  }
  if (version === steps.length) return;
  try {
    // With foreign keys on, a step that rebuilds a table would cascade into its children.
    await driver.exec(`PRAGMA foreign_keys = OFF; ${TUNING}`);
    await inTransaction(driver, async () => {
      await upgrade(driver, version, steps);
      await driver.exec(`PRAGMA user_version = ${steps.length}`);
    });
  } catch (cause) {
    throw new AgentError(
      `The book could not be updated for this version of the app, and is as it was. ${explain(cause)}`
    );
  }
}
