import type { Mode, Payer, StatedStatus } from '@/types/policy-types';
import type { Period, Sort } from '@/types/query-types';

export const MODE_LABELS: Record<Mode, string> = {
  YLY: 'Yearly',
  HLY: 'Half-yearly',
  QLY: 'Quarterly',
  MLY: 'Monthly',
  SGL: 'Single',
  LTD: 'Limited',
};

export const STATUS_LABELS: Record<StatedStatus, string> = {
  InForce: 'In force',
  Lapsed: 'Lapsed',
  PaidUp: 'Paid-up',
  Matured: 'Matured',
  Surrendered: 'Surrendered',
  Closed: 'Closed',
  DeathClaim: 'Death claim',
};

export const PAYER_LABELS: Record<Payer, string> = {
  self: 'The client',
  bank: 'Bank (NACH)',
  salary: 'Salary (SSS)',
};

export const SORT_LABELS: Record<Sort, string> = {
  name: 'Holder name A–Z',
  fup: 'FUP old to new',
  newest: 'Policy new to old',
  commission: 'Commission high to low',
  premium: 'Premium high to low',
  sumAssured: 'Sum assured high to low',
  maturity: 'Maturity old to new',
};

export const PERIOD_LABELS: Record<Period, string> = {
  lastMonth: 'Last month',
  thisMonth: 'This month',
  nextMonth: 'Next month',
  lastYear: 'Last financial year',
  thisYear: 'This financial year',
  nextYear: 'Next financial year',
};

export const FULLY_PAID = 'Fully paid';
export const NOT_KNOWN = 'Not known';
