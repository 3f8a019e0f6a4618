import type { Measure, Preset } from '@/types/insight-types';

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
  withoutSumAssured: 'No sum assured',
};

const STARTED = 'Policies whose DOC is in these dates, whatever their status now.';
const RENEWED = 'Paid installments of policy year 2 or later, by the date they fell due.';
const UNPAID =
  'Unpaid installments of policy year 2 or later: all of an in-force policy’s, and a lapsed policy’s up to today.';

export const MEASURE_MEANINGS: Record<Measure, string> = {
  newPolicies: STARTED,
  sumAssured: STARTED,
  renewals: RENEWED,
  renewalPremium: RENEWED,
  firstYearPremium: 'Paid installments of policy year 1, single premiums included.',
  commission: 'On every paid installment, at the rate for its policy year.',
  unpaidRenewals: UNPAID,
  unpaidRenewalPremium: UNPAID,
  firstYearCommission: 'On paid installments of policy year 1.',
  withoutSumAssured:
    'These count as new policies, but add nothing to sum assured until you enter it.',
};

export const RENEWAL_NOTE =
  'A renewal is a paid installment of policy year 2 or later. Installments count in the month they fell due.';

export const PRESET_LABELS: Record<Preset, string> = {
  thisYear: 'This financial year',
  lastYear: 'Last financial year',
  quarter: 'This quarter',
  twelveMonths: 'Last 12 months',
  allTime: 'All time',
};
