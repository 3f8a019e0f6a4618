import { and, isNull, not, sql } from 'drizzle-orm';
import { NO_MARKS, readMarks } from '@/db/activity-marks';
import { NEXT_DUE, wasReachedSql } from '@/db/activity-sql';
import { readTuples } from '@/db/bulk';
import { keptRead, type Db } from '@/db/connection';
import { ofClientSql, searchSql } from '@/db/policy-sql';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { isBeingCollected, isResting, type Marks } from '@/rules/due/holds';
import { policyYearOn } from '@/rules/policies/installments';
import type { DueSegment, DueSort, DueView } from '@/types/due-types';
import { PAYERS, type Day } from '@/types/policy-types';
import { LAST_DAY } from '@/utils/days';
import { listSql, readList, totalsOf, type DueEntry } from './due-entries';

type Order = (a: DueEntry, b: DueEntry) => number;

const byOldest: Order = (a, b) => (a.fup ?? LAST_DAY) - (b.fup ?? LAST_DAY) || a.number - b.number;
const byAmount: Order = (a, b) => b.premium - a.premium || a.number - b.number;

const ORDERS: Record<DueView['list'], Record<DueSort, Order>> = {
  Due: {
    deadline: (a, b) => a.deadline.day - b.deadline.day || byOldest(a, b),
    amount: byAmount,
    oldest: byOldest,
  },
  Lapsed: {
    // The latest to lapse are the likeliest to revive.
    deadline: (a, b) => (b.fup ?? 0) - (a.fup ?? 0) || a.number - b.number,
    amount: byAmount,
    oldest: byOldest,
  },
};

const readSorted = keptRead(
  async (db, list: DueView['list'], sort: DueSort, today: Day, leadDays: number) =>
    [...(await readList[list](db, today, leadDays))].sort(ORDERS[list][sort])
);

type Narrowing = Pick<DueView, 'list' | 'search' | 'filters'>;

/** The list's policies that pass what only SQL can answer, or null when nothing of that is asked. */
export async function readNarrowed(db: Db, view: Narrowing, today: Day, leadDays: number) {
  const { list, search, filters } = view;
  const where = and(
    searchSql(search),
    filters.includes('NoPhone') ? isNull(ofClientSql(clients.phone)) : undefined,
    filters.includes('NotContacted') ? not(wasReachedSql(NEXT_DUE)) : undefined
  );
  if (!where) return null;
  const from = sql`from ${policies} where ${listSql(list, today, leadDays)} and ${where}`;
  return new Set((await readTuples<[number]>(db, [policies.policyNo], from)).flat());
}

/** Whether a policy cannot wait: its promise has come, or its deadline is near. */
export const isUrgent = ({ paidBy, deadline }: DueEntry, marks: Marks, today: Day) =>
  !marks.hasClientDied &&
  (marks.promisedFor === null
    ? deadline.isNear && !isBeingCollected(paidBy, deadline.stage)
    : !isResting(marks.promisedFor, today));

/** The view's entries in order, with its totals and the count of every segment. */
export async function readDueView(db: Db, view: DueView, today: Day, leadDays: number) {
  const { list, sort, segment, filters } = view;
  const sorted = await readSorted(db, list, sort, today, leadDays);
  const marks = await readMarks(db, today);
  const narrowed = await readNarrowed(db, view, today, leadDays);
  const payers = PAYERS.filter((payer) => filters.includes(payer));
  const passes = (entry: DueEntry, own: Marks) =>
    (payers.length === 0 || payers.includes(entry.paidBy)) &&
    (!filters.includes('Urgent') || isUrgent(entry, own, today)) &&
    (!filters.includes('Promised') || own.promisedFor !== null) &&
    (!filters.includes('FirstYear') ||
      (entry.fup !== null && policyYearOn(entry.doc, entry.fup) === 1));

  const counts: Record<DueSegment, number> = {
    All: 0,
    Upcoming: 0,
    Today: 0,
    InGrace: 0,
    PastGrace: 0,
  };
  const [leading, others, resting]: [DueEntry[], DueEntry[], DueEntry[]] = [[], [], []];
  for (const entry of sorted) {
    if (narrowed && !narrowed.has(entry.number)) continue;
    const own = marks.get(entry.number) ?? NO_MARKS;
    if (filters.length > 0 && !passes(entry, own)) continue;
    counts.All += 1;
    counts[entry.deadline.stage] += 1;
    if (segment !== 'All' && segment !== entry.deadline.stage) continue;
    const { promisedFor } = own;
    (promisedFor === null ? others : isResting(promisedFor, today) ? resting : leading).push(entry);
  }
  const entries = leading.concat(others, resting);
  return { entries, marks, counts, totals: totalsOf(entries) };
}
