import { eq } from 'drizzle-orm';
import { changeBook } from '@/db/connection';
import { removePolicies } from '@/db/policy-removal';
import { policies } from '@/db/schema/policies';
import { writeFacts } from '@/db/sync-table';
import { sampleBook } from '@/rules/policies/sample-book';
import type { Day } from '@/types/policy-types';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';

/** Fills an empty book, and leaves any other as it is. */
export const addSampleBook = (today: Day) =>
  changeBook(async (db) => {
    if ((await db.$count(policies)) === 0)
      await writeFacts(db, sampleBook(today), { isSample: true });
  });

export async function removeSampleBook() {
  await changeBook((db) => removePolicies(db, eq(policies.isSample, true)));
  await sweepAttachmentFiles();
}
