import { and, between, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { readOrdered, readTuples, valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { filterSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { receipts, statements } from '@/db/schema/statements';
import { splitRange } from '@/rules/insight/periods';
import { billCover, BILLS_A_MONTH, incomeDay } from '@/rules/insight/receipts';

import type { FigureAddress } from '@/types/insight-types';
import type { Day, DayRange, Month, Paise } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { dateOf, isMonthEnd, monthOf } from '@/utils/days';
import { openListing } from '@/utils/listing';
import { loadBillRows } from './receipt-reads';

const [p, r] = [policies, receipts];

/**
 * A row whose policy is not in the book is income too. Of the filters, its bill can answer only the
 * plan, so any other leaves it out.
 */
function passesSql(filter: PolicyFilter, today: Day) {
  const where = filterSql(filter, today);
  if (!where) return undefined;
  const isInBook = (condition?: SQL) =>
    sql`exists (select 1 from ${p} where ${and(eq(p.policyNo, r.policyNo), condition)})`;
  const isPlanOnly = !filterSql({ ...filter, plans: undefined }, today);
  return or(
    isInBook(where),
    isPlanOnly ? and(inArray(r.planNo, filter.plans ?? []), sql`not ${isInBook()}`) : undefined
  );
}

/** The rows whose `incomeDay` is in the range. */
const isIncomeSql = ({ from, to }: DayRange) =>
  and(
    between(r.month, monthOf(from), monthOf(to)),
    dateOf(from) === 1 ? undefined : sql`(${r.month} > ${monthOf(from)} or ${r.paidOn} >= ${from})`,
    isMonthEnd(to) ? undefined : sql`(${r.month} < ${monthOf(to)} or ${r.paidOn} <= ${to})`
  );

/** The commission that the bills paid, day by day. */
export async function readIncome(db: Db, span: DayRange, filter: PolicyFilter, today: Day) {
  const days = await readTuples<[Month, Day, Paise]>(
    db,
    [sql`month`, sql`paid_on`, sql`paid`],
    sql`from (
      select ${r.month}, ${r.paidOn}, sum(${r.commission}) as paid from ${r}
      where ${and(isIncomeSql(span), passesSql(filter, today))} group by 1, 2)`
  );
  return days.map(([month, paidOn, commission]) => ({ day: incomeDay(month, paidOn), commission }));
}

/** Returns a function that says which bills of a range inside `span` are in the book. */
export async function readBillCover(db: Db, span: DayRange, today: Day) {
  const s = statements;
  const titled = await db
    .select({
      month: sql<Month>`${s.month}`,
      // A bill whose title names no batch is for its whole month.
      held: sql<number>`iif(max(${s.batch} is null), ${BILLS_A_MONTH}, count(distinct ${s.batch}))`,
    })
    .from(s)
    .where(and(eq(s.kind, 'commissionBill'), isNotNull(s.month)))
    .groupBy(s.month);
  const months = splitRange(span, 'month').map(({ month }) => month);
  const withRows = await readOrdered<Month>(
    db,
    sql`value`,
    sql`from ${valueList(months)} where exists (select 1 from ${r} where ${r.month} = value)`,
    sql`value`
  );
  const [counts, rowMonths] = [
    new Map(titled.map(({ month, held }) => [month, held])),
    new Set(withRows),
  ];
  return (range: DayRange) => billCover(range, counts, rowMonths, today);
}

/** The bills' rows behind a figure of commission received, in the order they were paid. */
export async function listIncome(address: FigureAddress, today: Day) {
  const { range, filter } = address;
  const where = and(isIncomeSql(range), passesSql(filter, today));
  const { rows, ...sums } = await readBook(async (db) => {
    const [totals] = await db
      .select({
        rows: sql<number>`count(*)`,
        total: sql<Paise>`coalesce(sum(${r.commission}), 0)`,
        reversed: sql<Paise>`coalesce(-sum(${r.commission}) filter (where ${r.commission} < 0), 0)`,
      })
      .from(r)
      .where(where);
    return { ...totals!, bills: (await readBillCover(db, range, today))(range) };
  });
  const listing = await openListing(JSON.stringify(address), rows, async (offset, limit) => {
    const page = await readBook((db) =>
      db
        .select({ id: r.id })
        .from(r)
        .where(where)
        .orderBy(r.month, r.paidOn, r.commission, r.id)
        .limit(limit)
        .offset(offset)
    );
    return loadBillRows(page.map(({ id }) => id));
  });
  return { ...sums, listing };
}

export type Income = Awaited<ReturnType<typeof listIncome>>;
