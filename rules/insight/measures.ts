import type { InsightView, Measure } from '@/types/insight-types';

// A policy or a bill makes dated entries of a few kinds, and every figure adds up one part of some
// kinds. Both are small integers because they index the ledger.

export const [START, START_WITHOUT_SUM] = [0, 1];
export const [FIRST_BILLED, RENEWAL_BILLED, FIRST_ESTIMATED, RENEWAL_ESTIMATED] = [2, 3, 4, 5];
export const [FIRST_UNPAID, RENEWAL_UNPAID, RENEWAL_LAPSED] = [6, 7, 8];
export const [ANNIVERSARY_PAID, ANNIVERSARY_UNPAID] = [9, 10];
export const RECEIVED = 11;
export const KINDS = 12;

/**
 * An entry's amount is the sum assured of a start, the premium of an installment, and a year's
 * premium for an anniversary.
 */
export const [COUNT, AMOUNT, COMMISSION] = [0, 1, 2];
export const PARTS = 3;

const STARTS = [START, START_WITHOUT_SUM];
const FIRST_YEAR = [FIRST_BILLED, FIRST_ESTIMATED];
const RENEWALS = [RENEWAL_BILLED, RENEWAL_ESTIMATED];
const OWED_RENEWALS = [RENEWAL_UNPAID, RENEWAL_LAPSED];

/** The one definition of each figure, for the table, its rows, the exports, targets and the graph. */
export const DEFINITIONS: Record<Measure, { kinds: number[]; part: number }> = {
  newPolicies: { kinds: STARTS, part: COUNT },
  sumAssured: { kinds: STARTS, part: AMOUNT },
  withoutSumAssured: { kinds: [START_WITHOUT_SUM], part: COUNT },
  firstYearPremium: { kinds: FIRST_YEAR, part: AMOUNT },
  renewals: { kinds: RENEWALS, part: COUNT },
  renewalPremium: { kinds: RENEWALS, part: AMOUNT },
  unpaidRenewals: { kinds: OWED_RENEWALS, part: COUNT },
  unpaidRenewalPremium: { kinds: OWED_RENEWALS, part: AMOUNT },
  commission: { kinds: [...FIRST_YEAR, ...RENEWALS], part: COMMISSION },
  firstYearCommission: { kinds: FIRST_YEAR, part: COMMISSION },
  renewalCommission: { kinds: RENEWALS, part: COMMISSION },
  estimatedCommission: { kinds: [FIRST_ESTIMATED, RENEWAL_ESTIMATED], part: COMMISSION },
  expectedCommission: { kinds: [FIRST_UNPAID, RENEWAL_UNPAID], part: COMMISSION },
  commissionReceived: { kinds: [RECEIVED], part: COMMISSION },
  paidAnniversaries: { kinds: [ANNIVERSARY_PAID], part: COUNT },
  paidAnniversaryPremium: { kinds: [ANNIVERSARY_PAID], part: AMOUNT },
  unpaidAnniversaries: { kinds: [ANNIVERSARY_UNPAID], part: COUNT },
  unpaidAnniversaryPremium: { kinds: [ANNIVERSARY_UNPAID], part: AMOUNT },
};

/** The columns of each view of the table, and the other figures shown around it. */
export const VIEWS: Record<InsightView, { columns: Measure[]; others: Measure[] }> = {
  business: {
    columns: ['newPolicies', 'sumAssured', 'renewals', 'renewalPremium'],
    others: ['firstYearPremium', 'withoutSumAssured'],
  },
  collection: {
    columns: ['firstYearPremium', 'renewalPremium', 'unpaidRenewals', 'unpaidRenewalPremium'],
    others: [
      'paidAnniversaries',
      'paidAnniversaryPremium',
      'unpaidAnniversaries',
      'unpaidAnniversaryPremium',
    ],
  },
  commission: {
    columns: [
      'firstYearCommission',
      'renewalCommission',
      'commissionReceived',
      'expectedCommission',
    ],
    others: ['commission', 'estimatedCommission'],
  },
};

export const isMoney = (measure: Measure) => DEFINITIONS[measure].part !== COUNT;

/** What must be read and walked to give these figures. The rest is skipped. */
export function needsOf(measures: readonly Measure[]) {
  const has = (...wanted: number[]) =>
    measures.some((measure) => DEFINITIONS[measure].kinds.some((kind) => wanted.includes(kind)));
  return {
    starts: has(...STARTS),
    firstYear: has(...FIRST_YEAR),
    renewals: has(...RENEWALS),
    unpaid: has(FIRST_UNPAID, ...OWED_RENEWALS),
    anniversaries: has(ANNIVERSARY_PAID, ANNIVERSARY_UNPAID),
    received: has(RECEIVED),
    commission: measures.some((measure) => DEFINITIONS[measure].part === COMMISSION),
  };
}

export type Needs = ReturnType<typeof needsOf>;

export const isOfStarts = (measure: Measure) => needsOf([measure]).starts;

/** Whether the premiums behind a figure are still to be paid. */
export const isOfUnpaid = (measure: Measure) =>
  needsOf([measure]).unpaid || DEFINITIONS[measure].kinds.includes(ANNIVERSARY_UNPAID);

/** Whether a figure is commission on paid installments, which is partly billed and partly estimated. */
export function isEarned(measure: Measure) {
  const needs = needsOf([measure]);
  return needs.commission && (needs.firstYear || needs.renewals);
}
