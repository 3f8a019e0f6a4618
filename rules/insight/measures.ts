import type { InsightPolicy, Measure } from '@/types/insight-types';
import type { Day, DayRange, Paise, Status } from '@/types/policy-types';
import { LAST_DAY } from '@/utils/days';
import { commissionOn, type RateCard } from '../policies/commission';
import { eachPaid, eachUnpaid } from '../policies/installments';

// A policy makes dated entries of five kinds, and every figure adds up one part of some kinds.
// Both are small integers because they index the ledger.

const [START, START_WITHOUT_SUM, FIRST_YEAR, RENEWAL, UNPAID_RENEWAL] = [0, 1, 2, 3, 4];
export const KINDS = 5;

/** An entry's amount is the sum assured of a start, and the premium of an installment. */
export const [COUNT, AMOUNT, COMMISSION] = [0, 1, 2];
export const PARTS = 3;

/** The one definition of each figure, for the table, its tiles, the drill-downs and the graph. */
export const MEASURES: Record<Measure, { kinds: number[]; part: number }> = {
  newPolicies: { kinds: [START, START_WITHOUT_SUM], part: COUNT },
  sumAssured: { kinds: [START, START_WITHOUT_SUM], part: AMOUNT },
  withoutSumAssured: { kinds: [START_WITHOUT_SUM], part: COUNT },
  firstYearPremium: { kinds: [FIRST_YEAR], part: AMOUNT },
  firstYearCommission: { kinds: [FIRST_YEAR], part: COMMISSION },
  renewals: { kinds: [RENEWAL], part: COUNT },
  renewalPremium: { kinds: [RENEWAL], part: AMOUNT },
  commission: { kinds: [FIRST_YEAR, RENEWAL], part: COMMISSION },
  unpaidRenewals: { kinds: [UNPAID_RENEWAL], part: COUNT },
  unpaidRenewalPremium: { kinds: [UNPAID_RENEWAL], part: AMOUNT },
};

export const isMoney = (measure: Measure) => MEASURES[measure].part !== COUNT;
export const isOfStarts = (measure: Measure) => MEASURES[measure].kinds.includes(START_WITHOUT_SUM);
export const isOfUnpaid = (measure: Measure) => MEASURES[measure].kinds.includes(UNPAID_RENEWAL);

/** An in-force policy owes all its unpaid installments, a lapsed one those up to today. */
export const lastOwedDay = (status: Status, today: Day): Day =>
  status === 'InForce' ? LAST_DAY : status === 'Lapsed' ? today : 0;

export type EntryVisit = (
  kind: number,
  date: Day,
  policyYear: number,
  amount: Paise,
  commission: Paise
) => void;

/**
 * Returns a function that visits a policy's entries in `range`: its start, then its paid and its
 * unpaid installments, oldest first. Its closures are made once, so a walk allocates nothing.
 */
export function entryWalker({ from, to }: DayRange, rates: RateCard, visit: EntryVisit) {
  let policy: InsightPolicy;
  let premium = 0;
  let ratedYear = 0;
  let commission = 0;

  function visitPaid(date: Day, policyYear: number) {
    if (policyYear !== ratedYear) {
      ratedYear = policyYear;
      commission = commissionOn(policy, policyYear, rates);
    }
    visit(policyYear === 1 ? FIRST_YEAR : RENEWAL, date, policyYear, premium, commission);
  }
  function visitUnpaid(date: Day, policyYear: number) {
    if (policyYear > 1) visit(UNPAID_RENEWAL, date, policyYear, premium, 0);
  }

  return (next: InsightPolicy) => {
    policy = next;
    premium = next.installmentPremium;
    ratedYear = 0;
    const { doc, fup, sumAssured, owedUntil } = next;
    if (doc >= from && doc <= to)
      visit(sumAssured === null ? START_WITHOUT_SUM : START, doc, 1, sumAssured ?? 0, 0);
    eachPaid(next, from, to, visitPaid);
    const last = owedUntil < to ? owedUntil : to;
    if (fup !== null && fup <= last) eachUnpaid(next, from, last, visitUnpaid);
  };
}

/** As `entryWalker`, for the entries behind one figure. Their shares add up to it. */
export function shareWalker(
  measure: Measure,
  range: DayRange,
  rates: RateCard,
  visit: (date: Day, policyYear: number, share: number, money: Paise) => void
) {
  const { kinds, part } = MEASURES[measure];
  const isCounted = Array.from({ length: KINDS }, (_, kind) => kinds.includes(kind));
  return entryWalker(range, rates, (kind, date, policyYear, amount, commission) => {
    if (!isCounted[kind]) return;
    const money = part === COMMISSION ? commission : amount;
    visit(date, policyYear, part === COUNT ? 1 : money, money);
  });
}
