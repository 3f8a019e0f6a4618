import { between, desc, eq, max, sql } from 'drizzle-orm';
import { readTuples } from '@/db/bulk';
import { keptRead, readBook, type Db } from '@/db/connection';
import { readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { receipts, statements } from '@/db/schema/statements';
import { differenceOf, explainer } from '@/rules/insight/bill-check';
import { openRatePoll } from '@/rules/insight/rate-offers';
import type { CheckedBill, CheckedRow, Expectation, RatedRow, RateOffer } from '@/types/bill-types';
import type { Day, Paise } from '@/types/policy-types';
import { openListing } from '@/utils/listing';
import { pacer } from '@/utils/pacing';

import { loadBillRows } from './receipt-reads';

const CHUNK_ROWS = 5000;
const ROWS_BETWEEN_PAUSES = 250;

const [p, r, s] = [policies, receipts, statements];

type Rate = number | null;
type Tuple = [
  id: number,
  billId: number,
  isInBook: number,
  policyNo: number,
  planNo: number | null,
  doc: Day | null,
  dueDate: Day,
  premium: Paise,
  commission: Paise,
  firstYearRate: Rate,
  earlyRate: Rate,
  laterRate: Rate,
];

// prettier-ignore
const COLUMNS = [
  r.id, r.statementId, sql`${p.policyNo} is not null`, r.policyNo,
  sql`coalesce(${p.planNo}, ${r.planNo})`, sql`coalesce(${p.doc}, ${r.doc})`,
  r.dueDate, r.premium, r.commission, p.firstYearRate, p.earlyRate, p.laterRate,
];

/** Null for a row that neither the book nor its bill gives a plan and a DOC. */
const ratedRow = (row: Tuple): RatedRow | null =>
  row[4] === null || row[5] === null
    ? null
    : {
        policyNo: row[3],
        planNo: row[4],
        doc: row[5],
        dueDate: row[6],
        premium: row[7],
        commission: row[8],
        firstYearRate: row[9],
        earlyRate: row[10],
        laterRate: row[11],
      };

async function readBills(db: Db) {
  const { id, fileName, month, batch, premium, commission, tax, net } = s;
  const bills = await db
    .select({ id, fileName, month, batch, premium, commission, tax, net })
    .from(s)
    .where(eq(s.kind, 'commissionBill'))
    .orderBy(sql`${month} desc nulls first`, desc(batch), desc(id));
  return bills.map((bill): CheckedBill => ({
    ...bill,
    rows: 0,
    found: { differences: [], reversals: [], notInBook: [] },
    unexplained: 0,
    short: 0,
    over: 0,
  }));
}

interface Differing {
  id: number;
  bill: CheckedBill;
  rated: RatedRow;
  difference: Expectation;
}

/** Adds each difference to its bill, and returns what was expected by receipt. */
function fileDifferences(differing: Differing[], offers: RateOffer[]) {
  const explain = explainer(offers);
  const expected = new Map<number, Expectation>();
  const explained: Differing[] = [];
  for (const found of differing) {
    const { id, bill, rated } = found;
    const expectation = explain(rated, found.difference);
    expected.set(id, expectation);
    if (expectation.planRate !== null) {
      explained.push(found);
      continue;
    }
    const gap = rated.commission - expectation.commission;
    bill[gap < 0 ? 'short' : 'over'] += Math.abs(gap);
    bill.unexplained += 1;
    bill.found.differences.push(id);
  }
  for (const { id, bill } of explained) bill.found.differences.push(id);
  return expected;
}

/** Every bill, newest first, with each row held against the rates. */
const readBillCheck = keptRead(async (db: Db) => {
  const bills = await readBills(db);
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  const rates = await readRateCard(db);
  const poll = openRatePoll();
  const differing: Differing[] = [];
  const pace = pacer();

  function check(row: Tuple) {
    const bill = byId.get(row[1]);
    if (!bill) return;
    const rated = ratedRow(row);
    const difference = rated && differenceOf(rated, rates);
    bill.rows += 1;
    if (!row[2]) bill.found.notInBook.push(row[0]);
    if (row[7] < 0) bill.found.reversals.push(row[0]);
    if (rated) poll.count(rated, difference !== null);
    if (difference) differing.push({ id: row[0], bill, rated, difference });
  }

  const [last] = await db.select({ id: max(r.id) }).from(r);
  for (let start = 0; start <= (last?.id ?? -1); start += CHUNK_ROWS) {
    const rows = await readTuples<Tuple>(
      db,
      COLUMNS,
      sql`from ${r} left join ${p} on ${eq(p.policyNo, r.policyNo)} where ${between(r.id, start, start + CHUNK_ROWS - 1)}`
    );
    for (let index = 0; index < rows.length; index++) {
      if (index % ROWS_BETWEEN_PAUSES === 0) await pace(0);
      check(rows[index]!);
    }
  }
  const offers: RateOffer[] = [];
  for (const found of poll.offers()) {
    offers.push(...found);
    await pace(0);
  }
  offers.sort((a, b) => b.clears - a.clears);
  return { bills, offers, expected: fileDifferences(differing, offers) };
});

export const checkBills = () => readBook(readBillCheck);

export type BillCheck = Awaited<ReturnType<typeof checkBills>>;

/** The receipts with these ids, in that order, each with what was expected of it. */
export const readCheckedRows = async ({ expected }: BillCheck, ids: number[]) =>
  (await loadBillRows(ids)).map((row): CheckedRow => ({
    ...row,
    expected: expected.get(row.id) ?? null,
  }));

/** One bill with each kind of finding as a list, or null once its sync has been undone. */
export async function loadBill(id: number) {
  const check = await checkBills();
  const bill = check.bills.find((found) => found.id === id);
  if (!bill) return null;
  const list = (name: keyof CheckedBill['found']) =>
    openListing(`${id} ${name}`, bill.found[name].length, (offset, limit) =>
      readCheckedRows(check, bill.found[name].slice(offset, offset + limit))
    );
  return {
    bill,
    differences: await list('differences'),
    reversals: await list('reversals'),
    notInBook: await list('notInBook'),
  };
}
