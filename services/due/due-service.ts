import { and, eq, max, sql } from 'drizzle-orm';
import { valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { isDueSql, searchSql } from '@/db/policy-sql';
import { readPolicies, readRateCard } from '@/db/policy-table';
import { readTerms } from '@/db/policy-terms';
import { quoteShares } from '@/db/schema/activity';
import { policies } from '@/db/schema/policies';
import { amountDue, dueOf, stageReader, type Owed } from '@/rules/due/dues';
import type { DueRow, DueSegment, DueStage, DueTotals, DueView } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import type { Listing } from '@/types/query-types';
import { addDays } from '@/utils/days';
import { PAGE_SIZE } from '@/utils/listing';

export interface DueEntry {
  number: number;
  fup: Day;
  stage: DueStage;
  owed: Owed;
}

/** Every due policy that matches the search, as figures only, in no order. */
async function readEntries(db: Db, search: string, today: Day, leadDays: number) {
  const isDue = and(isDueSql(today, addDays(today, leadDays)), searchSql(search));
  const [rates, rows] = await Promise.all([readRateCard(db), readTerms(db, isDue)]);
  const stageOf = stageReader(today);
  return rows.map((terms): DueEntry => ({
    number: terms.number,
    fup: terms.fup!,
    stage: stageOf(terms.fup!, terms.mode),
    owed: amountDue(terms, today, rates),
  }));
}

/** The view's entries, oldest FUP first, with its totals and the count of every segment. */
export async function readDueView(db: Db, view: DueView, today: Day, leadDays: number) {
  const all = await readEntries(db, view.search, today, leadDays);
  const counts: Record<DueSegment, number> = {
    All: all.length,
    Upcoming: 0,
    Today: 0,
    InGrace: 0,
    PastGrace: 0,
  };
  for (const { stage } of all) counts[stage] += 1;
  const entries = view.segment === 'All' ? all : all.filter(({ stage }) => stage === view.segment);
  entries.sort((a, b) => a.fup - b.fup || a.number - b.number);
  return { entries, counts, totals: totalsOf(entries) };
}

function totalsOf(entries: DueEntry[]): DueTotals {
  const totals = { count: entries.length, premium: 0, commission: 0 };
  for (const { owed } of entries) {
    totals.premium += owed.premium;
    totals.commission += owed.commission;
  }
  return totals;
}

export const loadDueTotals = async (today: Day, leadDays: number): Promise<DueTotals> =>
  totalsOf(await readBook((db) => readEntries(db, '', today, leadDays)));

/** Joins a policy to the shares of the premium now due, leaving out those of earlier premiums. */
export const isShareOfFup = and(
  eq(quoteShares.policyId, policies.id),
  eq(quoteShares.fup, policies.fup)
);

async function readRows(db: Db, entries: DueEntry[], today: Day): Promise<DueRow[]> {
  const numbers = entries.map(({ number }) => number);
  const [found, shares] = await Promise.all([
    readPolicies(db, numbers, today),
    db
      .select({ id: policies.id, at: max(quoteShares.sharedAt) })
      .from(policies)
      .innerJoin(quoteShares, isShareOfFup)
      .where(sql`${policies.policyNo} in ${valueList(numbers)}`)
      .groupBy(policies.id),
  ]);
  const sharedAt = new Map(shares.map(({ id, at }) => [id, at]));
  // A later page can be read just after a payment has settled one of its policies.
  return found
    .filter(({ fup }) => fup !== null)
    .map((policy) => ({
      policy,
      due: dueOf(policy, today),
      sharedAt: sharedAt.get(policy.id) ?? null,
    }));
}

/** The Premium Due screen: totals, segment counts and a list that is read in pages. */
export const listDues = (view: DueView, today: Day, leadDays: number) =>
  readBook(async (db) => {
    const { entries, counts, totals } = await readDueView(db, view, today, leadDays);
    const listing: Listing<DueRow> = {
      key: JSON.stringify(view),
      count: entries.length,
      firstPage: await readRows(db, entries.slice(0, PAGE_SIZE), today),
      read: (offset, limit) =>
        readBook((later) => readRows(later, entries.slice(offset, offset + limit), today)),
    };
    return { view, totals, counts, listing };
  });
