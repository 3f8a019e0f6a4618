import type { SqlDriver } from '../driver';
import STATEMENTS from './statements.json';
import { toSchema2 } from './v2/step';

/** SQL, or code where rows need a rule. A step names its own version's tables, never `db/schema`. */
export type Step = string | ((driver: SqlDriver) => Promise<void>);

/** Step N makes schema N. A released step never changes: backups are restored through it. */
export const STEPS: Step[] = [STATEMENTS[0]!, (driver) => toSchema2(driver, STATEMENTS[1]!)];
