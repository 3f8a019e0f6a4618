import type { Day, Month } from '@/types/policy-types';

// This arithmetic runs millions of times over a large book, so it stays on integers.
// The tests hold it equal to date-fns.

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const DAY_MS = 86_400_000;

export const LAST_DAY: Day = 9999_12_31;

export const makeDay = (year: number, month: number, date: number): Day =>
  year * 10_000 + month * 100 + date;
export const yearOf = (day: Day) => (day / 10_000) | 0;
export const dateOf = (day: Day) => day % 100;
export const makeMonth = (year: number, month: number): Month => year * 12 + month - 1;
export const monthOf = (day: Day): Month =>
  ((day / 10_000) | 0) * 12 + (((day / 100) | 0) % 100) - 1;

export function daysIn(month: Month): number {
  if (month % 12 !== 1) return MONTH_LENGTHS[month % 12]!;
  const year = (month / 12) | 0;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/** That date of the month, or its last day where the month is too short. */
export const dayIn = (month: Month, date: number): Day =>
  ((month / 12) | 0) * 10_000 +
  ((month % 12) + 1) * 100 +
  (date > 28 ? Math.min(date, daysIn(month)) : date);

export const isMonthEnd = (day: Day) => dateOf(day) === daysIn(monthOf(day));
export const addMonths = (day: Day, months: number): Day =>
  dayIn(monthOf(day) + months, dateOf(day));

/** How many monthly anniversaries of `from` have been reached by `to`. */
export function wholeMonths(from: Day, to: Day): number {
  const month = monthOf(to);
  return month - monthOf(from) - (dayIn(month, dateOf(from)) > to ? 1 : 0);
}

/** Local noon, which exists on every day in every time zone's summer time. */
export const toDate = (day: Day) => new Date(yearOf(day), monthOf(day) % 12, dateOf(day), 12);
export const fromDate = (date: Date): Day =>
  makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** The day on the phone's clock, from milliseconds since 1970. */
export const fromMoment = (moment: number): Day => fromDate(new Date(moment));

/** Counted in UTC, where every day has the same length. */
const dayNumber = (day: Day) => Date.UTC(yearOf(day), monthOf(day) % 12, dateOf(day)) / DAY_MS;

export function addDays(day: Day, days: number): Day {
  const date = new Date((dayNumber(day) + days) * DAY_MS);
  return makeDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export const daysBetween = (from: Day, to: Day) => dayNumber(to) - dayNumber(from);

export const toIsoDay = (day: Day) => String(day).replace(/(\d\d)(\d\d)$/, '-$1-$2');
export const fromIsoDay = (text: string): Day => Number(text.replaceAll('-', ''));

export const fromSpreadsheetSerial = (serial: number): Day => addDays(1899_12_30, serial);
