import type { Day, DayRange, Month, Paise, Policy, PremiumTerms } from './policy-types';
import type { PolicyFilter } from './query-types';

export const PRESETS = ['thisYear', 'lastYear', 'quarter', 'twelveMonths', 'allTime'] as const;
export type Preset = (typeof PRESETS)[number];

/** A preset moves with the calendar and the book; a range stays as typed. */
export type Period = Preset | DayRange;

/** The month table's columns, in order. */
export const COLUMNS = [
  'newPolicies',
  'sumAssured',
  'renewals',
  'renewalPremium',
  'firstYearPremium',
  'commission',
  'unpaidRenewals',
  'unpaidRenewalPremium',
] as const;
export type Column = (typeof COLUMNS)[number];

/** The columns, and the two figures that only the graph and the footnote show. */
export type Measure = Column | 'firstYearCommission' | 'withoutSumAssured';

/** Counts, or paise. */
export type Figures = Record<Measure, number>;

export interface InsightPolicy extends PremiumTerms {
  sumAssured: Paise | null;
  /** The last day on which an unpaid installment still counts as owed. */
  owedUntil: Day;
}

/** A month or a financial year, cut to the chosen range. */
export interface PeriodRow {
  /** The month, or the April that opens the year. */
  month: Month;
  range: DayRange;
  isPart: boolean;
  figures: Figures;
}

export interface InsightTable {
  range: DayRange;
  filter: PolicyFilter;
  today: Day;
  months: PeriodRow[];
  /** Null unless the range is long enough to fold. */
  years: PeriodRow[] | null;
  totals: Figures;
  /** The part of the range that has passed, and the same dates a year earlier. Null before it starts. */
  comparison: Record<'soFar' | 'yearEarlier', { range: DayRange; figures: Figures }> | null;
  /** The policies that the filter lets through, whatever their dates. */
  book: { policies: number; withoutSumAssured: number };
}

/** Names one figure of the table. */
export interface FigureAddress {
  measure: Measure;
  range: DayRange;
  filter: PolicyFilter;
}

/** What one policy adds to a figure. */
export interface Contribution {
  policy: Policy;
  /** In the figure's own unit. */
  share: number;
  /** Its installments, or for a new policy its start. `amount` is money even behind a count. */
  entries: { date: Day; policyYear: number; amount: Paise }[];
}
