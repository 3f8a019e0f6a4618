import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { readTuples, valueList } from '@/db/bulk';
import { keptRead, readBook, type Db } from '@/db/connection';
import { readPolicies, readRateCard } from '@/db/policy-table';
import { payments } from '@/db/schema/payments';
import { policies } from '@/db/schema/policies';
import { listings, statements } from '@/db/schema/statements';
import { billNumber, holdsBillsFor } from '@/rules/insight/bill-check';
import { entryWalker } from '@/rules/insight/entries';
import { FIRST_ESTIMATED, needsOf, RENEWAL_ESTIMATED } from '@/rules/insight/measures';
import { monthsFrom } from '@/rules/insight/periods';
import type { UnbilledInstallment } from '@/types/bill-types';
import type { InsightPolicy } from '@/types/insight-types';
import type { Day, Month } from '@/types/policy-types';
import type { PaymentSource } from '@/types/statement-types';
import { dayIn, fromMoment, LAST_DAY, monthOf } from '@/utils/days';
import { openListing } from '@/utils/listing';
import { chunksOf, pacer } from '@/utils/pacing';
import { scanBook } from './book-scan';

const CHUNK_INSTALLMENTS = 2000;

/** What was known of a payment before a bill reversed it no longer holds. */
type Candidate = UnbilledInstallment & { reversedOn: Day };

async function readWholeBills(db: Db) {
  const { kind, isWhole, month, batch } = statements;
  const bills = await db
    .select({ month, batch })
    .from(statements)
    .where(and(eq(kind, 'commissionBill'), eq(isWhole, true), isNotNull(month)))
    .orderBy(month);
  if (bills.length === 0) return null;
  const [first, last] = [bills[0]!.month!, bills.at(-1)!.month!];
  return {
    held: new Set(
      bills.flatMap((bill) =>
        (bill.batch ? [bill.batch] : [1, 2]).map((half) => billNumber(bill.month!, half))
      )
    ),
    range: monthsFrom(first, last - first + 1),
  };
}

/** Leaves out the samples, and policies on the due list of an agency code that has no bill here. */
const isBilledHereSql = () => sql`not ${policies.isSample} and ${policies.policyNo} not in (
  select ${listings.policyNo} from ${listings} where ${listings.statementId} in (
    select list.id from ${statements} list where list.agent_code is not null and not exists (
      select 1 from ${statements} bill
      where bill.kind = 'commissionBill' and coalesce(bill.agent_code, list.agent_code) = list.agent_code)))`;

/** A bill for a later installment shows that this one was paid by then. */
function evidenceOfBills({ receipts }: InsightPolicy, dueDate: Day) {
  const month = monthOf(dueDate);
  const reversedOn = receipts.find((row) => monthOf(row.dueDate) === month)?.paidOn ?? 0;
  const later = receipts.filter(
    (row) => row.premium > 0 && monthOf(row.dueDate) > month && row.paidOn >= reversedOn
  );
  return { reversedOn, paidBy: Math.min(LAST_DAY, ...later.map(({ paidOn }) => paidOn)) };
}

/** Says that the installments due `from` one month `until` before another were paid by `day`. */
type Evidence = { from: Month; until: Month; day: Day };

/** A list can be downloaded on any day of its month. */
const listDay = (month: Month) => dayIn(month, 31);

/** What payments and due lists say, and that the book knew as much when it last wrote the policy. */
async function readEvidence(db: Db, policyNos: number[]) {
  const numbers = valueList(policyNos);
  const written = await readTuples<[number, number]>(
    db,
    [policies.policyNo, policies.updatedAt],
    sql`from ${policies} where ${policies.policyNo} in ${numbers}`
  );
  const { policyNo, fromDue, untilDue, knownOn, source } = payments;
  const paid = await readTuples<[number, Day, Day, Day, PaymentSource]>(
    db,
    [policyNo, fromDue, untilDue, knownOn, source],
    sql`from ${payments} where ${policyNo} in ${numbers}`
  );
  const listed = await readTuples<[number, Day, Month]>(
    db,
    [listings.policyNo, listings.fup, statements.month],
    sql`from ${listings} join ${statements} on ${eq(statements.id, listings.statementId)}
      where ${listings.policyNo} in ${numbers} and ${isNotNull(listings.fup)} and ${isNotNull(statements.month)}`
  );
  const evidence = new Map<number, Evidence[]>(
    written.map(([number, at]) => [number, [{ from: 0, until: Infinity, day: fromMoment(at) }]])
  );
  for (const [number, from, until, day, how] of paid) {
    const known = how === 'silence' ? listDay(monthOf(day)) : day;
    evidence.get(number)!.push({ from: monthOf(from), until: monthOf(until), day: known });
  }
  for (const [number, fup, month] of listed)
    evidence.get(number)!.push({ from: 0, until: monthOf(fup), day: listDay(month) });
  return evidence;
}

async function withEvidence(db: Db, candidates: Candidate[]) {
  const runs = await readEvidence(db, [...new Set(candidates.map(({ policyNo }) => policyNo))]);
  return candidates.map(({ reversedOn, ...found }) => {
    const month = monthOf(found.dueDate);
    const days = runs
      .get(found.policyNo)!
      .filter(({ from, until, day }) => from <= month && month < until && day >= reversedOn)
      .map(({ day }) => day);
    return { ...found, paidBy: Math.min(found.paidBy, ...days) };
  });
}

const readUnbilled = keptRead(async (db: Db, today: Day) => {
  const bills = await readWholeBills(db);
  if (!bills) return [];
  const { held, range } = bills;
  const walk = { range, needs: needsOf(['commission']), today, rates: await readRateCard(db) };
  const candidates: Candidate[] = [];
  let policy: InsightPolicy;
  let policyNo: number;
  const visit = entryWalker(walk, (kind, dueDate, _year, premium, commission) => {
    const hasNoReceipt = kind === FIRST_ESTIMATED || kind === RENEWAL_ESTIMATED;
    if (hasNoReceipt && commission > 0 && holdsBillsFor(dueDate, dueDate, held))
      candidates.push({
        policyNo,
        dueDate,
        premium,
        commission,
        ...evidenceOfBills(policy, dueDate),
      });
  });
  await scanBook(db, walk, isBilledHereSql(), (next, number) => {
    policy = next;
    policyNo = number;
    visit(next);
  });

  const found: UnbilledInstallment[] = [];
  const pace = pacer();
  for (const chunk of chunksOf(candidates, CHUNK_INSTALLMENTS)) {
    const dated = await withEvidence(db, chunk);
    found.push(...dated.filter(({ dueDate, paidBy }) => holdsBillsFor(dueDate, paidBy, held)));
    await pace(0);
  }
  return found.sort((a, b) => a.dueDate - b.dueDate || a.policyNo - b.policyNo);
});

/** The installments known to be paid on which, two bills on, no commission has come. Oldest first. */
export async function listUnbilled(today: Day) {
  const found = await readBook((db) => readUnbilled(db, today));
  const listing = await openListing('unbilled', found.length, async (offset, limit) => {
    const page = found.slice(offset, offset + limit);
    const numbers = page.map(({ policyNo }) => policyNo);
    const held = await readBook((db) => readPolicies(db, numbers, today));
    const byNumber = new Map(held.map((policy) => [Number(policy.policyNo), policy]));
    return page.flatMap((row) => {
      const policy = byNumber.get(row.policyNo);
      return policy ? [{ ...row, policy }] : [];
    });
  });
  return { commission: found.reduce((sum, row) => sum + row.commission, 0), listing };
}

export type Unbilled = Awaited<ReturnType<typeof listUnbilled>>;
export type UnbilledRow = Unbilled['listing']['firstPage'][number];
