import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { readOrdered } from '@/db/bulk';
import { readBook } from '@/db/connection';
import { noEvidence, readEvidence } from '@/db/evidence-table';
import { readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import type { Draft } from '@/rules/import/sync/draft';
import { addReceipts } from '@/rules/import/sync/receipts';
import { settleRegistered, settleWeighed, type SyncContext } from '@/rules/import/sync/settling';
import { nameAgencies, wholeLists } from '@/rules/import/sync/statements';
import { strangerOf } from '@/rules/import/sync/strangers';
import { MONTHS_LISTED } from '@/rules/import/sync/weighing';
import { OWING_STATUSES } from '@/rules/policies/status';
import type { Day } from '@/types/policy-types';
import { OUTCOMES, type Evidence, type ImportPlan, type WholeList } from '@/types/sync-types';
import { dayIn } from '@/utils/days';
import { chunksOf, type Pace } from '@/utils/pacing';
import type { PlanBuilder } from './plan-builder';

type Settlement = Pick<
  ImportPlan,
  'accepted' | 'offered' | 'disagreements' | 'notInBook' | 'evidence'
>;

const WEIGHED_AT_ONCE = 400;
const REGISTERED_AT_ONCE = 2500;

/** The policies that these lists would hold, by the book's FUP. */
function readListable(lists: readonly WholeList[]) {
  if (lists.length === 0) return [];
  const where = and(
    between(
      policies.fup,
      dayIn(lists[0]!.month - MONTHS_LISTED, 1),
      dayIn(lists.at(-1)!.month, 31)
    ),
    inArray(policies.baseStatus, [...OWING_STATUSES]),
    eq(policies.isSample, false)
  );
  const { policyNo } = policies;
  return readBook((db) =>
    readOrdered<number>(db, policyNo, sql`from ${policies} where ${where}`, sql`${policyNo}`)
  );
}

/** Adds a draft's rows of lists and bills to its policy's evidence, and to what is to be stored. */
function gather(number: number, draft: Draft, known: Evidence, { evidence }: Settlement) {
  for (const listing of draft.listings ?? []) {
    if (!listing.list.isNew) continue;
    known.listings.push(listing);
    evidence.listings.push({ number, listing });
  }
  if (!draft.billed) return;
  addReceipts(known.receipts, draft.billed);
  for (const receipt of known.receipts) if (receipt.row) evidence.receipts.push(receipt);
}

/** Decides what the sync does to each policy that its files hold, or that its lists leave out. */
export async function settlePlan(builder: PlanBuilder, today: Day, pace: Pace) {
  const { drafts, statements, chosen } = builder;
  nameAgencies(statements);
  const context: SyncContext = {
    today,
    rates: await readBook(readRateCard),
    lists: wholeLists(statements),
    chosenLists: wholeLists([...chosen]),
  };
  for (const numbers of chunksOf(await readListable(context.chosenLists), REGISTERED_AT_ONCE)) {
    await builder.open(numbers);
    await pace(0);
  }
  const found: Settlement = {
    accepted: Object.fromEntries(OUTCOMES.map((outcome) => [outcome, []])) as never,
    offered: [],
    disagreements: [],
    notInBook: [],
    evidence: { statements: [], listings: [], receipts: [] },
  };
  // A register moves FUP by its own word. Only a policy that it brings has kept evidence to meet.
  const isWeighed = (draft: Draft) => chosen.size > 0 || (statements.length > 0 && !draft.stored);
  const all = [...drafts.keys()];
  let done = 0;
  for (const numbers of chunksOf(
    all,
    statements.length > 0 ? WEIGHED_AT_ONCE : REGISTERED_AT_ONCE
  )) {
    const weighed =
      statements.length > 0 ? numbers.filter((number) => isWeighed(drafts.get(number)!)) : [];
    const held =
      weighed.length > 0 ? await readBook((db) => readEvidence(db, weighed, statements)) : null;
    for (const number of numbers) {
      const draft = drafts.get(number)!;
      const known = isWeighed(draft) ? (held!.get(number) ?? noEvidence()) : null;
      if (known) gather(number, draft, known, found);
      if (!draft.facts && !draft.listed) {
        if (draft.billed) found.notInBook.push(strangerOf(draft.billed));
        continue;
      }
      const { outcome, change, offer } = known
        ? settleWeighed(draft, known, context)
        : settleRegistered(draft, today);
      if (draft.place || outcome !== 'unchanged') found.accepted[outcome].push(change);
      if (offer) found.offered.push(offer);
      if (draft.raised) found.disagreements.push(...draft.raised);
    }
    await pace((done += numbers.length) / all.length);
  }
  const billed = new Set(found.evidence.receipts.map(({ bill }) => bill));
  found.evidence.statements = statements.filter(
    (one) => one.isNew && (one.kind === 'dueList' || one.isWhole || billed.has(one))
  );
  return found;
}
