import { readBook } from '@/db/connection';
import { readEvidence, readListedFups } from '@/db/evidence-table';
import { judgeDownloads, unpaidOnlyOn, type Difference } from '@/rules/import/sync/downloads';
import { markSuperseded, nameAgencies, redrawnLists } from '@/rules/import/sync/statements';
import type { Day } from '@/types/policy-types';
import type { Download, DownloadOrder, HeldReceipt, WholeList } from '@/types/sync-types';
import { chunksOf, type Pace } from '@/utils/pacing';
import type { PlanBuilder } from './plan-builder';

const MOST_NAMED = 3;
const READ_AT_ONCE = 1000;

interface Ordering {
  builder: PlanBuilder;
  /** The digest of the newer list, by the key of each order that the agent has settled. */
  answers: Record<string, number>;
  pace: Pace;
}

async function fupsOn(list: WholeList, { drafts }: PlanBuilder) {
  if (!list.isNew) return readBook((db) => readListedFups(db, list.id));
  const fups = new Map<number, Day | null>();
  drafts.forEach(({ listings }, number) => {
    const row = listings?.find((listing) => listing.list === list);
    if (row) fups.set(number, row.fup);
  });
  return fups;
}

/** Has these policies weighed again, and gives their rows in the book's bills and in this sync's. */
async function openDiffering(differences: Difference[], { builder, pace }: Ordering) {
  const held = new Map<number, HeldReceipt[]>();
  for (const some of chunksOf(differences, READ_AT_ONCE)) {
    const numbers = some.map(({ number }) => number);
    await builder.open(numbers);
    const evidence = await readBook((db) => readEvidence(db, numbers, builder.statements));
    evidence.forEach(({ receipts }, number) => held.set(number, receipts));
    await pace(0);
  }
  return (number: number) => [
    ...(held.get(number) ?? []),
    ...(builder.drafts.get(number)?.billed ?? []).map(({ row }) => row),
  ];
}

function describe(list: WholeList, unpaid: Difference[], { drafts }: PlanBuilder): Download {
  const names = unpaid.slice(0, MOST_NAMED).flatMap(({ number }) => {
    const { facts, listed } = drafts.get(number)!;
    return (facts ?? listed)?.holderName ?? [];
  });
  const { digest, fileName, premium, isNew } = list;
  return { digest, fileName, premium, isHeld: !isNew, unpaid: unpaid.length, names };
}

async function compare(first: WholeList, second: WholeList, ordering: Ordering) {
  const { builder, answers } = ordering;
  const { month, agency } = first;
  const [onFirst, onSecond] = [await fupsOn(first, builder), await fupsOn(second, builder)];
  const unpaid = [unpaidOnlyOn(onFirst, onSecond), unpaidOnlyOn(onSecond, onFirst)] as const;
  const { isSecondNewer, isSettled } = judgeDownloads({
    month,
    unpaid,
    receiptsOf: await openDiffering(unpaid.flat(), ordering),
    isBilledToEnd: builder.statements.some(
      (bill) => bill.batch === 2 && bill.isWhole && bill.month === month && bill.agency === agency
    ),
    isInTurn: !first.isNew,
  });
  const key = `${first.digest} ${second.digest}`;
  const order: DownloadOrder = {
    key,
    month,
    lists: [describe(first, unpaid[0], builder), describe(second, unpaid[1], builder)],
    newer: answers[key] ?? (isSecondNewer ? second : first).digest,
    basis: key in answers ? 'agent' : isSettled ? 'files' : null,
  };
  return order;
}

/**
 * Finds the newest download of each month's list that this sync brings again, and gives it the highest
 * id of them, which is how the book remembers. Returns the comparisons that can move a FUP.
 */
export async function orderDownloads(ordering: Ordering) {
  const { statements } = ordering.builder;
  nameAgencies(statements);
  const orders: DownloadOrder[] = [];
  for (const lists of redrawnLists(statements)) {
    const fresh = lists
      .filter(({ isNew }) => isNew)
      .sort((a, b) => b.premium - a.premium || a.digest - b.digest);
    let newest = lists.findLast(({ isNew }) => !isNew) ?? fresh[0]!;
    for (const list of fresh.filter((one) => one !== newest)) {
      const order = await compare(newest, list, ordering);
      if (order.newer === list.digest) newest = list;
      if (order.lists.some(({ unpaid }) => unpaid > 0)) orders.push(order);
    }
    for (const list of fresh.filter(({ id }) => id > newest.id))
      list.id = Math.min(0, ...statements.map(({ id }) => id)) - 1;
  }
  markSuperseded(statements);
  return orders;
}
