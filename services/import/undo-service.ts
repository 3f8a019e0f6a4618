import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { writeProfile } from '@/db/profile-table';
import { attachments } from '@/db/schema/attachments';
import { policies } from '@/db/schema/policies';
import { lastSync, syncChanges } from '@/db/schema/sync';
import { writeFacts } from '@/db/sync-table';
import type { Day } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { listPoliciesWhere, readPolicyPage } from '../policies/policy-list-service';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';

const NAMED_AT_RISK = 10;
const isAdded = eq(policies.changeFlag, 'New');

/** The policies that the last sync added or found paid. */
export async function listChanges(flag: 'All' | 'New' | 'Paid', today: Day) {
  const where = flag === 'All' ? ne(policies.changeFlag, 'None') : eq(policies.changeFlag, flag);
  const { listing } = await listPoliciesWhere(flag, where, 'name', today);
  return readBook(async (db) => ({
    listing,
    added: await db.$count(policies, isAdded),
    paid: await db.$count(policies, eq(policies.changeFlag, 'Paid')),
    canUndo: (await db.$count(lastSync)) > 0,
  }));
}

async function readLastSync(db: Db) {
  const sync = await db.select().from(lastSync).get();
  if (!sync) throw new AgentError('There is no sync to undo.');
  return sync;
}

/** What undoing the last sync would do, and which of the agent's own work it would lose. */
export const previewUndo = (today: Day) =>
  readBook(async (db) => {
    const isChanged = inArray(
      policies.id,
      db.select({ id: syncChanges.policyId }).from(syncChanges)
    );
    const hasAttachment = inArray(
      policies.id,
      db.select({ id: attachments.policyId }).from(attachments)
    );
    const isAtRisk = or(
      and(eq(policies.isHandEdited, true), or(isAdded, isChanged)),
      and(isAdded, hasAttachment)
    );
    return {
      fileName: (await readLastSync(db)).fileName,
      added: await db.$count(policies, isAdded),
      changed: await db.$count(syncChanges),
      atRisk: await db.$count(policies, isAtRisk),
      firstAtRisk: await readPolicyPage(db, isAtRisk, 'name', today, 0, NAMED_AT_RISK),
    };
  });

/** Removes what the last sync added and puts back what it changed. Notes and contacts of the latter stay. */
export async function undoLastSync() {
  await changeBook(async (db) => {
    const { previousSyncAt, previouslyNew, previouslyPaid } = await readLastSync(db);
    await db.delete(policies).where(isAdded);
    const changes = await db
      .select({ before: syncChanges.before, policyNo: policies.policyNo })
      .from(syncChanges)
      .innerJoin(policies, eq(policies.id, syncChanges.policyId));
    // The agent may have corrected a number since, and the old one may be another policy's by now.
    await writeFacts(
      db,
      changes.map(({ before, policyNo }) => ({ ...before, policyNo })),
      { changeFlag: 'None' }
    );
    for (const [changeFlag, numbers] of [
      ['New', previouslyNew],
      ['Paid', previouslyPaid],
    ] as const) {
      await db
        .update(policies)
        .set({ changeFlag })
        .where(sql`${policies.policyNo} in (select value from json_each(${numbers}))`);
    }
    await db.delete(syncChanges);
    await db.delete(lastSync);
    await writeProfile(db, { lastSyncAt: previousSyncAt });
  });
  await sweepAttachmentFiles();
}
