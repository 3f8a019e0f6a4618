import { and, sql, type SQL } from 'drizzle-orm';
import { keptRead, readBook, type Db } from '@/db/connection';
import { selectPolicies } from '@/db/policy-rows';
import { filterSql, orderSql, searchSql, yearlyPremiumSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { shownFields } from '@/rules/policies/shown-fields';
import type { Day, Paise, Policy } from '@/types/policy-types';
import type { Listing, PolicyFilter, PolicyView, Sort } from '@/types/query-types';
import { PAGE_SIZE } from '@/utils/listing';

type Matching = Omit<PolicyView, 'sort'>;

export const viewSql = ({ search, filter }: Matching, today: Day) =>
  and(searchSql(search), filterSql(filter, today));

/** Sorts numbers only, then fetches the few whole rows that the page needs. */
export function readPolicyPage(
  db: Db,
  where: SQL | undefined,
  sort: Sort,
  today: Day,
  offset: number,
  limit: number
): Promise<Policy[]> {
  const page = sql`select ${policies.policyNo} from ${policies} where ${where ?? sql`true`}
    order by ${orderSql(sort, today, where === undefined)} limit ${limit} offset ${offset}`;
  return selectPolicies(
    db,
    today,
    sql`where ${policies.policyNo} in (${page}) order by ${orderSql(sort, today)}`
  );
}

/** Any set of policies, as a list that is read in pages. */
export const listPoliciesWhere = (
  key: string,
  where: SQL | undefined,
  sort: Sort,
  today: Day,
  countOf = async (db: Db): Promise<number> => db.$count(policies, where)
) =>
  readBook(async (db) => {
    const [firstPage, count] = await Promise.all([
      readPolicyPage(db, where, sort, today, 0, PAGE_SIZE),
      countOf(db),
    ]);
    const read: Listing<Policy>['read'] = (offset, limit) =>
      readBook((later) => readPolicyPage(later, where, sort, today, offset, limit));
    return { count, listing: { key, count, firstPage, read } };
  });

const readTotals = keptRead(async (db, search: string, filter: PolicyFilter, today: Day) => {
  const [totals] = await db.values<[number, Paise, Paise]>(
    sql`select count(*), total(${policies.sumAssured}), total(${yearlyPremiumSql(today)})
      from ${policies} where ${viewSql({ search, filter }, today) ?? sql`true`}`
  );
  const [count, sumAssured, yearlyPremium] = totals!;
  return { count, sumAssured, yearlyPremium };
});

/** It reads every match, so the whole book is drawn without waiting for it. */
export const loadMatchTotals = ({ search, filter }: Matching, today: Day) =>
  readBook((db) => readTotals(db, search, filter, today));

export async function listPolicies(view: PolicyView, today: Day) {
  const { search, filter, sort } = view;
  const where = viewSql(view, today);
  // Counting matches takes a scan, which can work out their totals on its way.
  const countOf = where && (async (db: Db) => (await readTotals(db, search, filter, today)).count);
  const found = await listPoliciesWhere(JSON.stringify(view), where, sort, today, countOf);
  return { ...found, view, fields: shownFields(filter, sort) };
}

export type PolicyMatches = Awaited<ReturnType<typeof listPolicies>>;

export const countMatches = (view: Matching, today: Day) =>
  readBook((db) => db.$count(policies, viewSql(view, today)));

const readPlanNumbers = keptRead(async (db) => {
  const rows = await db.selectDistinct({ planNo: policies.planNo }).from(policies);
  return rows.map(({ planNo }) => planNo).sort((a, b) => a - b);
});

/** The plan numbers in the book. */
export const listPlanNumbers = () => readBook(readPlanNumbers);

/** How many policies the book holds, and how many of them are samples. */
export const loadBookSize = () =>
  readBook(async (db) => {
    const [size] = await db.values<[number, number]>(
      sql`select (select count(*) from ${policies}), (select count(*) from ${policies} where is_sample)`
    );
    return { policies: size![0], samples: size![1] };
  });
