import type { Day } from '@/types/policy-types';
import { daysIn, fromSpreadsheetSerial, makeDay, makeMonth } from '@/utils/days';
import { MONTH_NAMES } from '@/utils/format';
import { Problem } from './problem';
import { remembering } from './remembering';

export interface WrittenDate {
  /** Below 100 when it was written with two digits. */
  year: number;
  month: number;
  /** 0 when only the month was written. */
  date: number;
  /** Digits alone with the year last, where day and month can be taken for each other. */
  isYearLast: boolean;
}

export const MONTH_FIRST = new Problem('has the month before the day: write it as day/month/year');
const NOT_A_DATE = new Problem('is not a date: write it as day/month/year');
export const NO_SUCH_DAY = new Problem('is not a day in the calendar');
const INDIAN_MIDNIGHT = new Problem(
  'is midnight in India written in UTC, so it could mean either of two days'
);

const TIME =
  /(?:T|,? )\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:Z|IST|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const USUAL = /^(?!00)\d\d[-/.](?:0[1-9]|1[0-2])[-/.](?:19|20)\d\d$/;
const DIGITS = /^(\d{1,4}) ?[-/. ] ?(\d{1,4})(?: ?[-/. ] ?(\d{1,4}))?$/;
const NAMED =
  /^(?:(\d{1,4})(?:st|nd|rd|th)?[-/., ]*)?([a-z]{3,9})[-/.,' ]*(?:(\d{1,2})(?:st|nd|rd|th)?[-/., ]+)?(\d{1,4})$/i;

function written(yearText: string, month: number, dateText?: string, isYearLast = false) {
  const [year, date] = [Number(yearText), Number(dateText ?? 0)];
  const isYear = yearText.length === 2 || (year >= 1900 && year < 2200);
  if (!isYear || month < 1 || month > 12 || (dateText !== undefined && date === 0))
    return NOT_A_DATE;
  return date > daysIn(makeMonth(year, month)) ? NO_SUCH_DAY : { year, month, date, isYearLast };
}

function fromDigits(first: string, second: string, third?: string) {
  if (first.length === 4) return written(first, Number(second), third);
  if (third === undefined) return written(second, Number(first));
  const dayFirst = written(third, Number(second), first, true);
  const isMonthFirst =
    dayFirst instanceof Problem && !(written(third, Number(first), second) instanceof Problem);
  return isMonthFirst ? MONTH_FIRST : dayFirst;
}

function fromNamed(
  before: string | undefined,
  name: string,
  between: string | undefined,
  last: string
) {
  const month =
    MONTH_NAMES.findIndex((full) => full.toLowerCase().startsWith(name.toLowerCase())) + 1;
  if (before && between) return NOT_A_DATE;
  return before?.length === 4
    ? written(before, month, last)
    : written(last, month, before ?? between);
}

const pairAt = (text: string, at: number) =>
  text.charCodeAt(at) * 10 + text.charCodeAt(at + 1) - 11 * 48;

/** A good dd/mm/yyyy, which is most of a large file, read without cutting any strings. */
function readUsualDate(cell: string): WrittenDate | undefined {
  if (!USUAL.test(cell)) return undefined;
  const year = pairAt(cell, 6) * 100 + pairAt(cell, 8);
  const month = pairAt(cell, 3);
  const date = pairAt(cell, 0);
  return date <= daysIn(makeMonth(year, month))
    ? { year, month, date, isYearLast: true }
    : undefined;
}

/** Reads any spelling of a date or a month. A two-digit year is left for the caller to place. */
export const readWrittenDate = remembering((cell): WrittenDate | Problem => {
  const usual = readUsualDate(cell);
  if (usual) return usual;
  let digits = DIGITS.exec(cell);
  if (digits) return fromDigits(digits[1]!, digits[2]!, digits[3]);
  if (/18:30:00(?:\.0+)?(?:Z|\+00:?00)$/i.test(cell)) return INDIAN_MIDNIGHT;

  let text = cell.replace(TIME, '').replace(WEEKDAY, '').replace(/[–—]/g, '-');
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) text = String(fromSpreadsheetSerial(parseInt(text, 10)));
  // Eight digits read only one way: 19 and 20 begin a year, and neither is a month.
  digits =
    /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    /^((?:19|20)\d\d)(0[1-9]|1[0-2])$/.exec(text) ??
    /^(0[1-9]|1[0-2])(20\d\d)$/.exec(text) ??
    DIGITS.exec(text);
  if (digits) return fromDigits(digits[1]!, digits[2]!, digits[3]);
  const named = NAMED.exec(text);
  return named ? fromNamed(named[1], named[2]!, named[3], named[4]!) : NOT_A_DATE;
});

/** The same digits with the month first. */
export const swapped = (read: WrittenDate): WrittenDate =>
  read.isYearLast && read.date <= 12 ? { ...read, month: read.date, date: read.month } : read;

const NOT_A_DAY = 'Enter a date as dd/mm/yyyy.';

/** A whole date with a four-digit year, as typed in a range, or null. */
export function readFullDay(text: string): Day | null {
  const read = readWrittenDate(text.trim());
  if (read instanceof Problem || read.date === 0 || read.year < 100) return null;
  return makeDay(read.year, read.month, read.date);
}

/** What to say when `readFullDay` gives null. */
export function whyNotADay(text: string) {
  const read = readWrittenDate(text.trim());
  return read === NO_SUCH_DAY || read === MONTH_FIRST ? `${text.trim()} ${read.why}.` : NOT_A_DAY;
}
