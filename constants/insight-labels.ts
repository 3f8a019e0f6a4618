import type { Finding } from '@/types/bill-types';
import type { InsightView, Measure, Preset, Target } from '@/types/insight-types';

export const MEASURE_LABELS: Record<Measure, string> = {
  newPolicies: 'New policies',
  sumAssured: 'Sum assured',
  renewals: 'Renewals',
  renewalPremium: 'Renewal premium',
  firstYearPremium: 'First-year premium',
  commission: 'Commission',
  unpaidRenewals: 'Unpaid renewals',
  unpaidRenewalPremium: 'Unpaid premium',
  firstYearCommission: 'First-year commission',
  renewalCommission: 'Renewal commission',
  estimatedCommission: 'Estimated commission',
  commissionReceived: 'Commission received',
  expectedCommission: 'Commission still expected',
  paidAnniversaries: 'Anniversaries paid',
  paidAnniversaryPremium: 'Yearly premium kept',
  unpaidAnniversaries: 'Anniversaries unpaid',
  unpaidAnniversaryPremium: 'Yearly premium not kept',
  withoutSumAssured: 'No sum assured',
};

/** In the Commission view, where the word itself would not fit a column. */
export const SHORT_LABELS: Partial<Record<Measure, string>> = {
  firstYearCommission: 'First-year',
  renewalCommission: 'Renewal',
  commissionReceived: 'Received',
  expectedCommission: 'Expected',
};

const STARTED = 'Policies whose DOC is in these dates, whatever their status now.';
const RENEWED = 'Paid installments of policy year 2 or later, by the date they fell due.';
const UNPAID =
  'Unpaid installments of policy year 2 or later: all of an in-force policy’s, and a lapsed policy’s up to today.';
const AS_BILLED =
  'It is the bill’s figure where there is one, and otherwise an estimate from rates.';
const ANNIVERSARY = 'Policies whose first anniversary fell in these dates and is past grace';
const KEPT = `${ANNIVERSARY}, and that paid its premium. Amounts are a year’s premium.`;
const NOT_KEPT = `${ANNIVERSARY}, and that have not paid its premium. Amounts are a year’s premium.`;

export const MEASURE_MEANINGS: Record<Measure, string> = {
  newPolicies: STARTED,
  sumAssured: STARTED,
  renewals: RENEWED,
  renewalPremium: RENEWED,
  firstYearPremium: 'Paid installments of policy year 1, single premiums included.',
  commission: `On every paid installment, by the date it fell due. ${AS_BILLED}`,
  unpaidRenewals: UNPAID,
  unpaidRenewalPremium: UNPAID,
  firstYearCommission: `On paid installments of policy year 1. ${AS_BILLED}`,
  renewalCommission: `On paid installments of policy year 2 or later. ${AS_BILLED}`,
  estimatedCommission: 'On paid installments that are on no imported bill, at your rates.',
  commissionReceived: 'What the bills of these months paid before tax, less reversals.',
  expectedCommission:
    'An estimate from rates, on the unpaid and coming installments of in-force policies.',
  paidAnniversaries: KEPT,
  paidAnniversaryPremium: KEPT,
  unpaidAnniversaries: NOT_KEPT,
  unpaidAnniversaryPremium: NOT_KEPT,
  withoutSumAssured:
    'These count as new policies, but add nothing to sum assured until you enter it.',
};

export const VIEW_LABELS: Record<InsightView, string> = {
  business: 'Business',
  collection: 'Collection',
  commission: 'Commission',
};

export const VIEW_NOTES: Record<InsightView, string> = {
  business:
    'A renewal is a paid installment of policy year 2 or later. Installments count in the month they fell due.',
  collection:
    'Installments count in the month they fell due. Persistency is the share of policies that paid the premium of their first anniversary, once its grace is over.',
  commission:
    'First-year and renewal commission count in the month the premium fell due. Received counts in the month of the bill, so the two differ. Expected is an estimate, on the unpaid and coming installments of in-force policies.',
};

export const SAMPLE_NOTE = 'Sample book: these figures are invented';

export const PRESET_LABELS: Record<Preset, string> = {
  thisYear: 'This financial year',
  lastYear: 'Last financial year',
  calendarYear: 'This calendar year',
  quarter: 'This quarter',
  twelveMonths: 'Last 12 months',
  allTime: 'All time',
};

export const TARGET_LABELS: Record<Target, string> = {
  policies: 'Policies',
  lives: 'Lives',
  firstYearPremium: MEASURE_LABELS.firstYearPremium,
  firstYearCommission: MEASURE_LABELS.firstYearCommission,
};

export const FINDING_LABELS: Record<Finding, string> = {
  differences: 'Differences',
  reversals: 'Reversals',
  notInBook: 'Not in book',
};

export const UNBILLED_MEANING =
  'Premiums known to be paid, on which no commission has come two bills on. A premium is checked only when every bill from a month before its due date is imported.';
