import { and, eq, ne } from 'drizzle-orm';
import { changeBook, readBook } from '@/db/connection';
import { removePolicies } from '@/db/policy-removal';
import { editPolicy, readPolicy } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import type { Day } from '@/types/policy-types';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';
import { readPolicyPage } from './policy-list-service';

const MOST_OTHERS = 25;

/** Null once the policy has been deleted. */
export const loadPolicy = async (id: string, today: Day) =>
  (await readBook((db) => readPolicy(db, id, today))) ?? null;

/** A policy, with the newest of its client's others. */
export const loadPolicyDetail = (id: string, today: Day) =>
  readBook(async (db) => {
    const policy = await readPolicy(db, id, today);
    if (!policy) return null;
    const isOther = and(eq(policies.clientId, policy.clientId), ne(policies.id, id));
    return {
      policy,
      others: await readPolicyPage(db, isOther, 'newest', today, 0, MOST_OTHERS),
    };
  });

export const saveNotes = (id: string, notes: string) =>
  changeBook((db) => editPolicy(db, id, { notes: notes.trim() || null }));

/** Whatever belongs to the policy goes with it. What went to its client stays on record. */
export async function deletePolicy(id: string) {
  await changeBook((db) => removePolicies(db, eq(policies.id, id)));
  await sweepAttachmentFiles();
}
