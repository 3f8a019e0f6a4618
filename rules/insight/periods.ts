import type { Preset } from '@/types/insight-types';
import type { Day, DayRange, Month } from '@/types/policy-types';
import { addMonths, dateOf, dayIn, isMonthEnd, monthOf } from '@/utils/days';

const APRIL = 3;

/** `count` whole months that begin with `first`. */
export const monthsFrom = (first: Month, count: number): DayRange => ({
  from: dayIn(first, 1),
  to: dayIn(first + count - 1, 31),
});

/** The April that opens the financial year holding this month. */
export const financialYearStart = (month: Month): Month => month - ((month - APRIL) % 12);

/** This month, or with `shift` one before or after it. */
export const calendarMonth = (today: Day, shift = 0) => monthsFrom(monthOf(today) + shift, 1);

/** This financial year (April to March), or with `shift` one before or after it. */
export const financialYear = (today: Day, shift = 0) =>
  monthsFrom(financialYearStart(monthOf(today)) + shift * 12, 12);

/** January to December of this year. */
export const calendarYear = (today: Day) => monthsFrom(monthOf(today) - (monthOf(today) % 12), 12);

/** All time is whole financial years, from the one that holds the book's first DOC to this one. */
export function presetRange(preset: Preset, today: Day, firstDoc: Day = today): DayRange {
  const month = monthOf(today);
  switch (preset) {
    case 'thisYear':
      return financialYear(today);
    case 'lastYear':
      return financialYear(today, -1);
    case 'calendarYear':
      return calendarYear(today);
    case 'quarter':
      return monthsFrom(month - (month % 3), 3);
    case 'twelveMonths':
      return monthsFrom(month - 11, 12);
    case 'allTime':
      return { from: financialYear(Math.min(firstDoc, today)).from, to: financialYear(today).to };
  }
}

const LONGEST_RANGE_YEARS = 100;

/** Why a range cannot be shown, in words for the agent, or null. */
export function rangeProblem({ from, to }: DayRange): string | null {
  if (to < from) return 'The end date is before the start date.';
  return to >= addMonths(from, LONGEST_RANGE_YEARS * 12)
    ? `Choose a range of at most ${LONGEST_RANGE_YEARS} years.`
    : null;
}

/** The part of a range up to and including today, or null before it starts. */
export const passedPart = ({ from, to }: DayRange, today: Day): DayRange | null =>
  from > today ? null : { from, to: Math.min(to, today) };

/**
 * The same dates a year before, or null for a range of over a year, which they would overlap. A range
 * to the end of February takes in a leap day.
 */
export function yearEarlier({ from, to }: DayRange): DayRange | null {
  const end = dayIn(monthOf(to) - 12, isMonthEnd(to) ? 31 : dateOf(to));
  return end < from ? { from: addMonths(from, -12), to: end } : null;
}

/** Cuts a range into its months, or its financial years. The first and last may be parts. */
export function splitRange(range: DayRange, unit: 'month' | 'year') {
  const length = unit === 'month' ? 1 : 12;
  const first = unit === 'month' ? monthOf(range.from) : financialYearStart(monthOf(range.from));
  return Array.from(
    { length: Math.floor((monthOf(range.to) - first) / length) + 1 },
    (_, index) => {
      const month = first + index * length;
      const { from, to } = monthsFrom(month, length);
      return {
        month,
        range: { from: Math.max(from, range.from), to: Math.min(to, range.to) },
        isPart: from < range.from || to > range.to,
      };
    }
  );
}
