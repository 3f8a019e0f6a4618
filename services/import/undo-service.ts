import { and, countDistinct, eq, ne, not, or, sql } from 'drizzle-orm';
import { reopenDisagreements } from '@/db/client-disagreements';
import { undoJoins } from '@/db/client-parting';
import { changeBook, readBook, type Db } from '@/db/connection';
import { undoEvidence } from '@/db/evidence-table';
import { removePolicies } from '@/db/policy-removal';
import { readRateCard } from '@/db/policy-table';
import { isPayingChange, writePaying } from '@/db/policy-update';
import { writeProfile } from '@/db/profile-table';
import { attachments } from '@/db/schema/attachments';
import { policies } from '@/db/schema/policies';
import { statements } from '@/db/schema/statements';
import { syncChanges } from '@/db/schema/sync';
import { readFacts, writeFacts, writeTyped } from '@/db/sync-table';
import {
  clearFlags,
  forgetLastSync,
  keepRejects,
  readChanges,
  readLastSync,
} from '@/db/undo-table';
import { undone } from '@/rules/import/sync/undoing';
import type { Day, TypedFields } from '@/types/policy-types';
import type { BookFacts } from '@/types/sync-types';
import { AgentError } from '@/utils/errors';
import { pacer, type Pace } from '@/utils/pacing';
import { readPolicyPage } from '../policies/policy-list-service';

const MOST_NAMED = 10;
const isAdded = eq(policies.changeFlag, 'New');
const isWorkedOn = or(
  eq(policies.isHandEdited, true),
  sql`${policies.id} in (select ${attachments.policyId} from ${attachments})`
)!;
const isRemoved = and(isAdded, not(isWorkedOn))!;

async function readUndoable(db: Db) {
  const sync = await readLastSync(db);
  if (!sync) throw new AgentError('There is no sync to undo.');
  return sync;
}

/** What undoing the last sync would do. The new policies that the agent has worked on since stay. */
export const previewUndo = (today: Day) =>
  readBook(async (db) => {
    const { id, fileName } = await readUndoable(db);
    const isKept = and(isAdded, isWorkedOn);
    const changed = await db
      .select({ count: countDistinct(syncChanges.policyId) })
      .from(syncChanges)
      .where(ne(syncChanges.outcome, 'unchanged'))
      .get();
    const ofKind = (kind: 'dueList' | 'commissionBill') =>
      db.$count(statements, and(eq(statements.syncId, id), eq(statements.kind, kind)));
    return {
      fileName,
      removed: await db.$count(policies, isRemoved),
      changed: changed!.count,
      lists: await ofKind('dueList'),
      bills: await ofKind('commissionBill'),
      kept: await db.$count(policies, isKept),
      firstKept: await readPolicyPage(db, isKept, 'name', today, 0, MOST_NAMED),
    };
  });

async function undoChanges(db: Db, pace: Pace) {
  const rates = await readRateCard(db);
  /** Those that may move to another client, which is worked out once for them all. */
  const restored = new Map<number, BookFacts>();
  const typed = new Map<string, TypedFields | null>();
  let changes = await readChanges(db, Number.MAX_SAFE_INTEGER);
  for (; changes.length > 0; changes = await readChanges(db, changes.at(-1)!.id)) {
    const stored = await readFacts(
      db,
      changes.map(({ number }) => number)
    );
    await pace(0);
    const paying = new Map<number, BookFacts>();
    for (const change of changes) {
      const { number, before, after } = change;
      const facts = undone(
        restored.get(number) ?? paying.get(number) ?? stored.get(number)!,
        change
      );
      const isPaying = isPayingChange(after) && !before.typed && !restored.has(number);
      (isPaying ? paying : restored).set(number, facts);
      if (before.typed) typed.set(facts.policyNo, facts.typed);
    }
    await pace(0);
    await writePaying(db, [...paying.values()], rates);
  }
  await writeFacts(db, [...restored.values()], {}, () => pace(0));
  await writeTyped(db, typed);
}

/** Removes what the last sync added and puts back what it changed. Nothing that the agent typed is lost. */
export const undoLastSync = () =>
  changeBook(async (db) => {
    const { id, previousSyncAt, previouslyNew, previouslyPaid, takings } = await readUndoable(db);
    await reopenDisagreements(db, takings?.details ?? []);
    await undoChanges(db, pacer());
    await forgetLastSync(db);
    await removePolicies(db, isRemoved);
    await undoJoins(db, takings?.joins ?? []);
    await undoEvidence(db, id, takings);
    await clearFlags(db);
    for (const [changeFlag, numbers] of [
      ['New', previouslyNew],
      ['Paid', previouslyPaid],
    ] as const) {
      await db
        .update(policies)
        .set({ changeFlag })
        .where(sql`${policies.policyNo} in (select value from json_each(${numbers}))`);
    }
    await keepRejects(db, []);
    await writeProfile(db, { lastSyncAt: previousSyncAt });
  });
