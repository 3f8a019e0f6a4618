import { readBook, type Db } from '@/db/connection';
import { statements } from '@/db/schema/statements';
import { coverage, missingFiles } from '@/rules/import/sync/coverage';
import type { Day } from '@/types/policy-types';

const { kind, month, batch } = statements;
const readHeld = (db: Db) => db.selectDistinct({ kind, month, batch }).from(statements);

/** `hasAny` is false for an agent who has never imported a due list or a bill. */
export async function readMissingFiles(db: Db, today: Day) {
  const held = await readHeld(db);
  return { ...missingFiles(held, today), hasAny: held.length > 0 };
}

export const loadCoverage = async (today: Day) => coverage(await readBook(readHeld), today);
