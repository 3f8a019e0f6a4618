import { and, between, sql } from 'drizzle-orm';
import { valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { filterSql } from '@/db/policy-sql';
import { readPolicies, readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { shareWalker, type Walk } from '@/rules/insight/entries';
import { placeOf } from '@/rules/insight/ledger';
import { isEarned, isOfUnpaid, needsOf } from '@/rules/insight/measures';
import type { Contribution, FigureAddress, Measure } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import { LAST_DAY } from '@/utils/days';
import { openListing } from '@/utils/listing';
import { readChased } from '../due/chased-policies';
import { scanBook } from './book-scan';
import { groupReceipts, NO_RECEIPTS, readReceipts } from './receipt-reads';
import { readBookState } from './table-service';

/** A date's place times this, plus a policy number, is one exact double that sorts by both. */
const POLICY_NUMBERS = 1e9;

const p = policies;

/** Each client's first policy of those that start in the range. */
const firstOfClientSql = ({ from, to }: DayRange) =>
  sql`${p.policyNo} in (select policy_no from (
    select ${p.policyNo}, min(${p.doc}) from ${p}
    where ${between(p.doc, from, to)} group by +${p.clientId}))`;

async function readContributions(db: Db, numbers: number[], measure: Measure, walk: Walk) {
  const isListed = sql`${p.policyNo} in ${valueList(numbers)}`;
  const receipts = groupReceipts(await readReceipts(db, isListed, walk.range));
  let found: Contribution;
  const visit = shareWalker(measure, walk, (date, policyYear, share, amount, isBilled) => {
    found.share += share;
    found.entries.push({ date, policyYear, amount, isBilled });
  });
  const read = isOfUnpaid(measure) ? readChased : readPolicies;
  return (await read(db, numbers, walk.today)).map((policy) => {
    found = { policy, share: 0, entries: [] };
    visit({ ...policy, receipts: receipts.get(Number(policy.policyNo)) ?? NO_RECEIPTS });
    found.entries.sort((a, b) => a.date - b.date);
    return found;
  });
}

/** A figure's total, with one sort key for each policy that adds to it. */
export async function sumFigure(address: FigureAddress, today: Day) {
  const { measure, range, filter, isOnePerClient } = address;
  const where = and(filterSql(filter, today), isOnePerClient ? firstOfClientSql(range) : undefined);
  const needs = needsOf([measure]);
  const sums = { total: 0, entries: 0, money: 0 };
  let estimated = 0;
  const keys: number[] = [];
  const { walk, hasSamples } = await readBook(async (db) => {
    const walk = { range, needs, today, rates: await readRateCard(db) };
    let firstDate: Day;
    const visit = shareWalker(measure, walk, (date, _policyYear, share, money, isBilled) => {
      if (date < firstDate) firstDate = date;
      sums.total += share;
      sums.entries += 1;
      sums.money += money;
      if (!isBilled) estimated += money;
    });
    await scanBook(db, walk, where, (policy, policyNo) => {
      firstDate = LAST_DAY;
      visit(policy);
      if (firstDate < LAST_DAY) keys.push(placeOf(firstDate) * POLICY_NUMBERS + policyNo);
    });
    return { walk, ...(await readBookState(db)) };
  });

  return { ...sums, estimated: isEarned(measure) ? estimated : null, hasSamples, keys, walk };
}

/**
 * The policies behind a figure, earliest entry first. It keeps one number for each policy, and works
 * out installments only for the page in view. `listIncome` lists the commission received.
 */
export async function listBehindFigure(address: FigureAddress, today: Day) {
  const { keys, walk, ...sums } = await sumFigure(address, today);
  const order = Float64Array.from(keys).sort();
  const listing = await openListing(JSON.stringify(address), order.length, (offset, limit) => {
    const page = Array.from(order.subarray(offset, offset + limit), (key) => key % POLICY_NUMBERS);
    return readBook((db) => readContributions(db, page, address.measure, walk));
  });
  return { ...sums, listing };
}

export type BehindFigure = Awaited<ReturnType<typeof listBehindFigure>>;
