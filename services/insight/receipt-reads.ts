import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { policies } from '@/db/schema/policies';
import { receipts } from '@/db/schema/statements';
import { decidingReceipts } from '@/rules/insight/receipts';
import type { BillRow } from '@/types/bill-types';
import type { BilledAmounts } from '@/types/insight-types';
import type { Day, DayRange, Paise } from '@/types/policy-types';
import { dayIn, monthOf } from '@/utils/days';

const [p, r] = [policies, receipts];

export const NO_RECEIPTS: readonly BilledAmounts[] = [];

/**
 * A receipt can stand for an installment due up to a year before its own date or, if it is larger
 * than the policy's premium, up to a year after.
 */
const isNearSql = ({ from, to }: DayRange) =>
  and(
    eq(r.policyNo, p.policyNo),
    between(r.dueDate, dayIn(monthOf(from) - 11, 1), dayIn(monthOf(to) + 11, 31)),
    sql`(${r.dueDate} >= ${dayIn(monthOf(from), 1)} or abs(${r.premium}) > ${p.installmentPremium})`
  );

type Tuple = [policyNo: number, dueDate: Day, paidOn: Day, premium: Paise, commission: Paise];

/** The rows that bear on `range`, of the policies that meet `where`, in `groupReceipts`' order. */
export async function readReceipts(db: Db, where: SQL, range: DayRange) {
  // The order is the index's own, and an aggregate keeps the order of its subquery.
  const [row] = await db.values<[string]>(sql`
    select json_group_array(json_array(policy_no, due_date, paid_on, premium, commission)) from (
      select ${r.policyNo}, ${r.dueDate}, ${r.paidOn}, ${r.premium}, ${r.commission}
      from ${p} cross join ${r} where ${and(where, isNearSql(range))}
      order by ${p.policyNo}, ${r.dueDate}, ${r.paidOn})`);
  return JSON.parse(row![0]) as Tuple[];
}

/**
 * As `readReceipts`, for only the policies whose rows say something other than the book: another
 * premium, or a payment where FUP is not known. Every other row changes nothing but the commission.
 */
export async function readUnusualReceipts(db: Db, where: SQL, range: DayRange) {
  const [row] = await db.values<[string]>(sql`
    select json_group_array(distinct ${p.policyNo}) from ${p} cross join ${r}
    where ${and(where, isNearSql(range))}
      and (abs(${r.premium}) <> ${p.installmentPremium} or ${p.statedFup} is null)`);
  const numbers = JSON.parse(row![0]) as number[];
  if (numbers.length === 0) return [];
  return readReceipts(db, sql`${p.policyNo} in ${valueList(numbers)}`, range);
}

/** The row that decides each installment, by policy number. */
export function groupReceipts(rows: Tuple[]) {
  const byPolicy = new Map<number, BilledAmounts[]>();
  let own: BilledAmounts[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index]!;
    own.push({ dueDate: row[1], paidOn: row[2], premium: row[3], commission: row[4] });
    if (rows[index + 1]?.[0] === row[0]) continue;
    byPolicy.set(row[0], decidingReceipts(own));
    own = [];
  }
  return byPolicy;
}

const { policyNo, dueDate, paidOn, premium, commission, month, ppt, doc } = getTableColumns(r);

/** The columns of a `BillRow`, for receipts with their policies left-joined. */
const billRowColumns = {
  id: r.id,
  policyNo,
  dueDate,
  paidOn,
  premium,
  commission,
  month,
  ppt,
  doc,
  policyId: p.id,
  holderName: sql<BillRow['holderName']>`coalesce(${p.holderName}, ${r.holderName})`,
  planNo: sql<BillRow['planNo']>`coalesce(${p.planNo}, ${r.planNo})`,
  repaidOn: sql<BillRow['repaidOn']>`iif(${premium} < 0, (
    select min(again.paid_on) from receipts again
    where again.policy_no = ${policyNo} and again.due_date = ${dueDate}
      and again.paid_on > ${paidOn} and again.premium > 0), null)`,
};

/** The receipts with these ids, in that order. */
export async function loadBillRows(ids: number[]): Promise<BillRow[]> {
  const rows = await readBook((db) =>
    db
      .select(billRowColumns)
      .from(r)
      .leftJoin(p, eq(p.policyNo, r.policyNo))
      .where(sql`${r.id} in ${valueList(ids)}`)
  );
  const places = new Map(ids.map((id, place) => [id, place]));
  return rows.sort((a, b) => places.get(a.id)! - places.get(b.id)!);
}
