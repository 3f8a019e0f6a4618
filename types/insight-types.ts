import type { ChasedPolicy } from './due-types';
import type { Day, DayRange, Month, Paise, Policy, PremiumTerms, Status } from './policy-types';
import type { PolicyFilter } from './query-types';

export const PRESETS = [
  'thisYear',
  'lastYear',
  'calendarYear',
  'quarter',
  'twelveMonths',
  'allTime',
] as const;
export type Preset = (typeof PRESETS)[number];

/** A preset moves with the calendar and the book; a range stays as typed. */
export type Period = Preset | DayRange;

/** Every figure, in the order of the CSV's columns. */
export const MEASURES = [
  'newPolicies',
  'sumAssured',
  'renewals',
  'renewalPremium',
  'firstYearPremium',
  'commission',
  'unpaidRenewals',
  'unpaidRenewalPremium',
  'firstYearCommission',
  'renewalCommission',
  'estimatedCommission',
  'commissionReceived',
  'expectedCommission',
  'paidAnniversaries',
  'paidAnniversaryPremium',
  'unpaidAnniversaries',
  'unpaidAnniversaryPremium',
  'withoutSumAssured',
] as const;
export type Measure = (typeof MEASURES)[number];

/** Counts, or paise. Only the measures that were asked for are there. */
export type Figures = Record<Measure, number>;

export const INSIGHT_VIEWS = ['business', 'collection', 'commission'] as const;
export type InsightView = (typeof INSIGHT_VIEWS)[number];

/** What a bill's row says of an installment. A reversal has negative amounts. */
export interface BilledAmounts {
  dueDate: Day;
  paidOn: Day;
  premium: Paise;
  commission: Paise;
}

export interface InsightPolicy extends PremiumTerms {
  sumAssured: Paise | null;
  status: Status;
  /** The row that decides each billed installment, oldest first. */
  receipts: readonly BilledAmounts[];
}

/** How many of some months' bills are in the book. */
export interface BillCover {
  held: number;
  /** Two for each month that has ended or has a bill. */
  wanted: number;
  /** Some rows came from a file with no title, which could be any part of a month. */
  hasUntitled: boolean;
}

export interface Summed {
  range: DayRange;
  figures: Figures;
  /** Null unless the commission received was asked for. */
  bills: BillCover | null;
}

/** A month or a financial year, cut to the chosen range. */
export interface PeriodRow extends Summed {
  /** The month, or the April that opens the year. */
  month: Month;
  isPart: boolean;
}

export interface InsightTable {
  range: DayRange;
  filter: PolicyFilter;
  today: Day;
  months: PeriodRow[];
  /** Null unless the range is long enough to fold. */
  years: PeriodRow[] | null;
  total: Summed;
  /** The part of the range that has passed. Null before it starts. */
  soFar: Summed | null;
  /** The dates of `soFar` a year earlier. Null where the two would overlap. */
  yearEarlier: Summed | null;
  /** No policy passes the filter, whatever its dates, and no bill adds to the table. */
  isEmpty: boolean;
  hasSamples: boolean;
}

/** Names one figure of the table. */
export interface FigureAddress {
  measure: Measure;
  range: DayRange;
  filter: PolicyFilter;
  /** Of the new policies, only each client's first, which counts lives. */
  isOnePerClient?: boolean;
}

export interface FigureEntry {
  date: Day;
  policyYear: number;
  /** Money, even behind a count. */
  amount: Paise;
  /** The amount is a bill's, and not worked out from the book. */
  isBilled: boolean;
}

/** What one policy adds to a figure. */
export interface Contribution {
  /** Behind a figure of unpaid premiums, it comes with what the log says of it. */
  policy: Policy | ChasedPolicy;
  /** In the figure's own unit. */
  share: number;
  /** Its installments, oldest first, or for a new policy its start. */
  entries: FigureEntry[];
}

export const TARGETS = ['policies', 'lives', 'firstYearPremium', 'firstYearCommission'] as const;
export type Target = (typeof TARGETS)[number];

/** Counts, or paise. Null where the agent has set none. */
export type Targets = Record<Target, number | null>;
