import { MEASURE_LABELS, MEASURE_MEANINGS, PRESET_LABELS } from '@/constants/insight-labels';
import type { Bill } from '@/types/bill-types';
import type {
  BillCover,
  FigureAddress,
  InsightTable,
  Measure,
  Period,
  Summed,
} from '@/types/insight-types';
import type { DayRange, Month, Paise } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { monthOf } from '@/utils/days';
import { formatCount, formatCounted, formatDay, formatMoney, formatMonth } from '@/utils/format';
import { formatBatch } from '../import/sync/coverage';
import { filterParts } from '../policies/filter-draft';
import { formatPolicies } from '../policies/policy-text';
import { percentChange } from './comparison';
import { isMoney } from './measures';
import { calendarMonth } from './periods';
import { hasBill } from './receipts';

export const NO_BILL = 'no bill';

/** Null for the commission received in dates with no bill, which is unknown and not zero. */
export const knownFigure = (measure: Measure, { figures, bills }: Summed) =>
  measure === 'commissionReceived' && !hasBill(bills) ? null : figures[measure];

export function formatFigure(measure: Measure, value: number | null) {
  if (value === null) return NO_BILL;
  return isMoney(measure) ? formatMoney(value) : formatCount(value);
}

/** Why the commission received may be short, in a cell's few letters, or null. */
export function coverNote(bills: BillCover | null) {
  if (!bills || !hasBill(bills) || bills.held === bills.wanted) return null;
  return bills.hasUntitled ? 'no title' : `${bills.held} of ${bills.wanted}`;
}

/** Which bills a figure of commission received rests on. */
export function formatCover({ held, wanted, hasUntitled }: BillCover) {
  const titled = held === wanted ? formatCounted(held, 'bill') : `${held} of ${wanted} bills`;
  if (!hasUntitled) return held === 0 ? 'No bill imported' : titled;
  return held === 0 ? 'A bill with no title' : `${titled}, and one with no title`;
}

export function formatEstimated(estimated: Paise, total: Paise) {
  if (estimated === 0) return total === 0 ? 'Nothing was paid' : 'All of it is from bills';
  return `${estimated === total ? 'All' : formatMoney(estimated)} of it is estimated from rates`;
}

export function billName({ month, batch }: Bill) {
  if (month === null) return 'Bill with no title';
  return `${formatMonth(month)}${batch === null ? '' : `, ${formatBatch(batch)} bill`}`;
}

export const figureName = ({ measure, isOnePerClient }: FigureAddress) =>
  isOnePerClient ? 'Lives' : MEASURE_LABELS[measure];

export const figureMeaning = ({ measure, isOnePerClient }: FigureAddress) =>
  isOnePerClient
    ? 'Clients with a new policy in these dates, each shown once, by their first.'
    : MEASURE_MEANINGS[measure];

export const formatShare = (percent: number | null) =>
  percent === null ? 'None due' : `${percent}%`;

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

export interface ComparedSide {
  range: DayRange;
  value: number | null;
  text: string;
}

/** One figure so far against a year earlier. Income compares only where no bill is missing. */
export function changeOf(measure: Measure, { soFar, yearEarlier }: InsightTable) {
  if (!soFar || !yearEarlier) return null;
  const [now, before] = [soFar, yearEarlier].map((side) => {
    const value = knownFigure(measure, side);
    const note = measure === 'commissionReceived' ? coverNote(side.bills) : null;
    const text = formatFigure(measure, value) + (note ? `\n(${note})` : '');
    return { range: side.range, value: note ? null : value, text };
  }) as [ComparedSide, ComparedSide];
  if (now.value === null || before.value === null) return { now, before, change: null, rise: 0 };
  const change = formatChange(now.value, before.value);
  return { now, before, change, rise: now.value - before.value };
}

export function missingSumNote({ total }: InsightTable) {
  const missing = total.figures.withoutSumAssured;
  if (missing === 0) return null;
  return `${formatPolicies(missing)} in these dates ${missing === 1 ? 'has' : 'have'} no sum assured`;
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

/** Whole rupees, or lakh and crore to two places. Only zero reads as zero. */
export function formatInUnit(amount: Paise, unit: MoneyUnit): string {
  if (amount < 0) return `-${formatInUnit(-amount, unit)}`;
  const isWhole = unit === RUPEES;
  const steps = Math.round(amount / (isWhole ? unit.paise : unit.paise / 100));
  const write = (value: number) => (isWhole ? formatCount(value) : formatMoney(value, ''));
  return steps === 0 && amount > 0 ? `<${write(1)}` : write(steps);
}
