import { eq } from 'drizzle-orm';
import { settleDisagreements } from '@/db/client-disagreements';
import { changeBook, type Db } from '@/db/connection';
import { takeUnpaidRuns, writeEvidence, writeRuns } from '@/db/evidence-table';
import { removePolicies } from '@/db/policy-removal';
import { writeProfile } from '@/db/profile-table';
import { policies } from '@/db/schema/policies';
import { fileLayouts, lastSync } from '@/db/schema/sync';
import { readBookStamp, writeFacts, writeTyped } from '@/db/sync-table';
import {
  beginSync,
  keepRejects,
  readLastSync,
  readRejectNames,
  recordChanges,
} from '@/db/undo-table';
import { diffOf } from '@/rules/import/sync/undoing';
import { flagOf, writesOf, type PolicyWrite } from '@/rules/import/sync/writes';
import type { ImportPlan, Ticks } from '@/types/sync-types';
import { LAST_DAY } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { pacer, type Pace, type Watch } from '@/utils/pacing';

type Chosen = ReturnType<typeof writesOf>;

/** The last sync, if all that this import brings is rows that it rejected, now mended. */
async function syncMended(db: Db, plan: ImportPlan, writes: PolicyWrite[]) {
  if (plan.evidence.statements.length > 0 || writes.length === 0) return undefined;
  const rejects = await readRejectNames(db);
  const numbers = new Set(rejects.map((reject) => reject[0].replace(/\D/g, '').padStart(9, '0')));
  const names = new Set(rejects.map((reject) => reject[1].toLowerCase()));
  const wasRejected = ({ after }: PolicyWrite) =>
    numbers.has(after.policyNo) || names.has(after.holderName.toLowerCase());
  return writes.length <= rejects.length && writes.every(wasRejected)
    ? readLastSync(db)
    : undefined;
}

async function writeSync(db: Db, plan: ImportPlan, chosen: Chosen, pace: Pace) {
  const { writes, marks, details, takenDetails } = chosen;
  const { evidence } = plan;
  const changed = writes.filter(({ before }) => before);
  const runs = writes
    .filter(({ runs }) => runs.length > 0)
    .flatMap((write) => write.runs.map((run) => ({ number: Number(write.after.policyNo), run })));
  const total =
    writes.length +
    changed.length +
    runs.length +
    evidence.listings.length +
    evidence.receipts.length;
  let done = 0;
  const afterChunk = (rows: number) => pace((done += rows) / total);

  const sync = (await syncMended(db, plan, writes)) ?? (await beginSync(db, plan.fileName));
  await recordChanges(
    db,
    changed,
    ({ outcome, before, after }) => ({
      policyNo: after.policyNo,
      outcome,
      ...diffOf(before!, after),
    }),
    afterChunk
  );
  await recordChanges(db, [...marks], ([policyNo, { before }]) => ({
    policyNo,
    outcome: 'unchanged',
    before: { typed: before },
    after: {},
  }));
  const flags = writes.map(({ outcome }) => flagOf(outcome));
  const joins = await writeFacts(
    db,
    writes.map(({ after }) => after),
    { flags },
    afterChunk
  );
  const goneBack = changed.filter(
    ({ before, after }) => (after.fup ?? LAST_DAY) < (before!.fup ?? LAST_DAY)
  );
  const payments = await takeUnpaidRuns(
    db,
    goneBack.map(({ after }) => Number(after.policyNo))
  );
  await writeRuns(db, runs, sync.id, afterChunk);
  const { statements, receipts } = await writeEvidence(db, evidence, sync.id, afterChunk);
  const joinedByTicks = await settleDisagreements(db, details, takenDetails);
  const earlier = sync.takings;
  const takings = {
    statements: earlier?.statements ?? statements,
    receipts: earlier?.receipts ?? receipts,
    payments: [...(earlier?.payments ?? []), ...payments],
    details: [...(earlier?.details ?? []), ...details],
    joins: [...(earlier?.joins ?? []), ...joins, ...joinedByTicks],
  };
  await db.update(lastSync).set({ takings });
}

/**
 * Saves a plan, all of it or none, and says whether it was a sync. One that changes nothing only notes
 * the day, and leaves the last sync to be undone. Afterwards, sweep the attachments of removed samples.
 */
export function commitImport(plan: ImportPlan, ticks: Ticks = {}, watch?: Watch) {
  const pace = pacer(watch);
  return changeBook(async (db) => {
    if ((await readBookStamp(db)).stamp !== plan.bookStamp) {
      throw new AgentError('Your book has changed since these files were read. Choose them again.');
    }
    const chosen = writesOf(plan, ticks);
    const { writes, marks, details, takenDetails } = chosen;
    const isSync = writes.length + plan.evidence.statements.length + takenDetails.length > 0;
    if (isSync) {
      await removePolicies(db, eq(policies.isSample, true));
      await writeSync(db, plan, chosen, pace);
    } else await settleDisagreements(db, details, []);
    await writeTyped(db, new Map(Array.from(marks, ([policyNo, { after }]) => [policyNo, after])));
    if (isSync || plan.rejected.length > 0) await keepRejects(db, plan.rejected);
    for (const [layout, choices] of Object.entries(plan.choices)) {
      await db
        .insert(fileLayouts)
        .values({ layout, choices })
        .onConflictDoUpdate({ target: fileLayouts.layout, set: { choices } });
    }
    await writeProfile(db, { lastSyncAt: Date.now() });
    await pace(1);
    return isSync;
  });
}
