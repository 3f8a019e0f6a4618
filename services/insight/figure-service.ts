import { and, gte, lte } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { filterSql } from '@/db/policy-sql';
import { readPolicies, readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { placeOf } from '@/rules/insight/ledger';
import { isOfStarts, isOfUnpaid, lastOwedDay, shareWalker } from '@/rules/insight/measures';
import type { RateCard } from '@/rules/policies/commission';
import type { Contribution, FigureAddress } from '@/types/insight-types';
import type { Day, Policy } from '@/types/policy-types';
import { openListing } from '@/utils/listing';
import { scanBook } from './book-scan';

/** A date's place times this, plus a policy number, is one exact double that sorts by both. */
const POLICY_NUMBERS = 1e9;

function contributionOf(policy: Policy, address: FigureAddress, rates: RateCard, today: Day) {
  const found: Contribution = { policy, share: 0, entries: [] };
  const walk = shareWalker(
    address.measure,
    address.range,
    rates,
    (date, policyYear, share, amount) => {
      found.share += share;
      found.entries.push({ date, policyYear, amount });
    }
  );
  walk({ ...policy, owedUntil: lastOwedDay(policy.status, today) });
  return found;
}

/**
 * The policies behind a figure, earliest entry first. It keeps one number for each policy, and works
 * out installments only for the page in view.
 */
export async function listBehindFigure(address: FigureAddress, today: Day) {
  const { measure, range, filter } = address;
  const where = and(
    filterSql(filter, today),
    isOfStarts(measure) ? gte(policies.doc, range.from) : undefined,
    isOfUnpaid(measure) ? lte(policies.fup, range.to) : undefined
  );
  const sums = { total: 0, entries: 0, money: 0 };
  const keys: number[] = [];
  const { rates, visited } = await readBook(async (db) => {
    const rates = await readRateCard(db);
    let firstDate: Day;
    const walk = shareWalker(measure, range, rates, (date, _policyYear, share, money) => {
      firstDate ||= date;
      sums.total += share;
      sums.entries += 1;
      sums.money += money;
    });
    const scan = await scanBook(db, range, where, today, (policy, policyNo) => {
      firstDate = 0;
      walk(policy);
      if (firstDate) keys.push(placeOf(firstDate) * POLICY_NUMBERS + policyNo);
    });
    return { rates, ...scan };
  });
  await visited;

  const order = Float64Array.from(keys).sort();
  const listing = await openListing(
    JSON.stringify(address),
    order.length,
    async (offset, limit) => {
      const numbers = Array.from(
        order.subarray(offset, offset + limit),
        (key) => key % POLICY_NUMBERS
      );
      const page = await readBook((db) => readPolicies(db, numbers, today));
      return page.map((policy) => contributionOf(policy, address, rates, today));
    }
  );
  return { ...sums, listing };
}
