import { PRESET_LABELS } from '@/constants/insight-labels';
import type { InsightTable, Measure, Period } from '@/types/insight-types';
import type { DayRange, Month, Paise } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { monthOf } from '@/utils/days';
import { formatCount, formatDay, formatMoney, formatMonth } from '@/utils/format';
import { filterParts } from '../policies/filter-draft';
import { formatPolicies } from '../policies/policy-text';
import { percentChange } from './comparison';
import { isMoney } from './measures';
import { calendarMonth } from './periods';

export const formatFigure = (measure: Measure, value: number) =>
  isMoney(measure) ? formatMoney(value) : formatCount(value);

export const formatRange = ({ from, to }: DayRange) => `${formatDay(from)} to ${formatDay(to)}`;

export function periodLabel(period: Period) {
  if (typeof period === 'string') return PRESET_LABELS[period];
  const { from, to } = calendarMonth(period.from);
  return from === period.from && to === period.to ? formatMonth(monthOf(from)) : 'Chosen dates';
}

/** 2026–27, for the April that opens the year. */
export function formatFinancialYear(april: Month) {
  const year = Math.floor(april / 12);
  return `${year}–${String(year + 1).slice(2)}`;
}

/** Empty for the whole book. */
export const formatFilter = (filter: PolicyFilter) =>
  filterParts(filter)
    .map(({ label }) => label)
    .join(' · ');

/** The dates, and the filter where there is one. */
export const formatScope = ({ range, filter }: { range: DayRange; filter: PolicyFilter }) =>
  [formatRange(range), formatFilter(filter)].filter(Boolean).join(' · ');

/** +12.5%, or null when there was nothing to grow from. */
export function formatChange(now: number, before: number) {
  const percent = percentChange(now, before);
  if (percent === null) return null;
  if (now === before) return '0%';
  const size = Math.abs(percent);
  const digits = size === 0 ? '<0.1' : size < 100 ? String(size) : formatCount(Math.round(size));
  return `${now > before ? '+' : '−'}${digits}%`;
}

export function missingSumNote({ book, totals }: InsightTable) {
  const missing = book.withoutSumAssured;
  if (missing === 0) return 'Every policy has a sum assured.';
  const inRange = totals.withoutSumAssured === 0 ? 'none' : formatCount(totals.withoutSumAssured);
  return `${formatPolicies(missing)} ${missing === 1 ? 'has' : 'have'} no sum assured (${inRange} in these dates).`;
}

export interface MoneyUnit {
  name: string;
  paise: Paise;
}

const RUPEES = { name: '₹', paise: 100 };
const LAKH = { name: '₹ lakh', paise: 1_00_000_00 };
const CRORE = { name: '₹ crore', paise: 1_00_00_000_00 };

/**
 * One unit for a whole column or axis, so that its digits line up and compare at a glance. Crore
 * waits for months of that size, which would otherwise read as 0.01, or for a total too long in lakh.
 */
export function unitFor(largest: Paise, typicalMonth: Paise = largest): MoneyUnit {
  if (largest < 10 * LAKH.paise) return RUPEES;
  return typicalMonth < CRORE.paise && largest < 100 * CRORE.paise ? LAKH : CRORE;
}

/** Whole rupees, or lakh and crore to two places. An amount above zero never reads as zero. */
export function formatInUnit(amount: Paise, unit: MoneyUnit) {
  const isWhole = unit === RUPEES;
  const steps = Math.round(amount / (isWhole ? unit.paise : unit.paise / 100));
  const write = (value: number) => (isWhole ? formatCount(value) : formatMoney(value, ''));
  return steps === 0 && amount > 0 ? `<${write(1)}` : write(steps);
}
