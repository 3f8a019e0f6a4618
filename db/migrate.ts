import { AgentError, explain } from '@/utils/errors';
import { inTransaction, type SqlDriver } from './driver';
import STEPS from './migrations/steps.json';

export const SCHEMA_VERSION = STEPS.length;

/** Brings the database up to date in one transaction, or leaves it as it was. */
export async function migrate(driver: SqlDriver, steps: readonly string[] = STEPS) {
  const version = Number((await driver.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > steps.length) {
    throw new AgentError(
      'This book was saved by a newer version of the app. Update the app to open it. The book has not been changed.'
    );
  }
  if (version === steps.length) return;
  try {
    // With foreign keys on, a step that rebuilds a table would cascade into its children.
    await driver.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(driver, async () => {
      for (const step of steps.slice(version)) await driver.exec(step);
      await driver.exec(`PRAGMA user_version = ${steps.length}`);
    });
  } catch (cause) {
    throw new AgentError(
      `The book could not be updated for this version of the app, and is as it was. ${explain(cause)}`
    );
  }
}
