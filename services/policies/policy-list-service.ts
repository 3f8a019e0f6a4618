import { and, count, sql, type SQL } from 'drizzle-orm';
import { readBook, type Db } from '@/db/connection';
import { filterSql, orderSql, policyColumns, searchSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import type { Day, Paise, Policy } from '@/types/policy-types';
import type { PolicyView, Sort } from '@/types/query-types';
import { openListing } from '@/utils/listing';

export const viewSql = ({ search, filter }: Omit<PolicyView, 'sort'>, today: Day) =>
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
  const page = db
    .select({ policyNo: policies.policyNo })
    .from(policies)
    .where(where)
    .orderBy(orderSql(sort, today, where === undefined))
    .limit(limit)
    .offset(offset);
  return db
    .select(policyColumns(today))
    .from(policies)
    .where(sql`${policies.policyNo} in ${page}`)
    .orderBy(orderSql(sort, today));
}

async function readTotals(db: Db, where: SQL | undefined) {
  const [totals] = await db
    .select({
      count: count(),
      sumAssured: sql<Paise>`total(${policies.sumAssured})`,
      premium: sql<Paise>`total(${policies.installmentPremium})`,
    })
    .from(policies)
    .where(where);
  return totals!;
}

/** Any set of policies, with its totals, as a list that is read in pages. */
export async function listPoliciesWhere(
  key: string,
  where: SQL | undefined,
  sort: Sort,
  today: Day
) {
  const totals = await readBook((db) => readTotals(db, where));
  const listing = await openListing(key, totals.count, (offset, limit) =>
    readBook((db) => readPolicyPage(db, where, sort, today, offset, limit))
  );
  return { ...totals, listing };
}

export const listPolicies = (view: PolicyView, today: Day) =>
  listPoliciesWhere(JSON.stringify(view), viewSql(view, today), view.sort, today);

export const countMatches = async (view: Omit<PolicyView, 'sort'>, today: Day) =>
  (await readBook((db) => readTotals(db, viewSql(view, today)))).count;

/** The plan numbers in the book. */
export async function listPlanNumbers() {
  const rows = await readBook((db) =>
    db.selectDistinct({ planNo: policies.planNo }).from(policies)
  );
  return rows.map(({ planNo }) => planNo).sort((a, b) => a - b);
}

/** How many policies the book holds, and how many of them are samples. */
export async function loadBookSize() {
  const [size] = await readBook((db) =>
    db
      .select({ policies: count(), samples: sql<number>`total(${policies.isSample})` })
      .from(policies)
  );
  return size!;
}
