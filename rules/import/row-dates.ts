import type { Day } from '@/types/policy-types';
import type { Spelling } from '@/types/table-types';
import { dateOf, dayIn, daysIn, makeDay, makeMonth, monthOf, yearOf } from '@/utils/days';
import { NO_SUCH_DAY, readWrittenDate, swapped, type WrittenDate } from './cells/dates';
import { Problem } from './cells/problem';

const NEEDS_DAY = new Problem('has no day: write it as day/month/year');

const INSURER_FOUNDED = 1956;
const DAYS_TO_1904 = 1462;

/** A date as its table writes them. */
export function readDate(cell: string, { dateOrder, countsFrom1904 }: Spelling) {
  const isSerial = countsFrom1904 && /^\d{5}(?:\.\d+)?$/.test(cell);
  const written = readWrittenDate(isSerial ? String(Number(cell) + DAYS_TO_1904) : cell);
  return dateOrder === 'monthFirst' && !(written instanceof Problem) ? swapped(written) : written;
}

function inYear({ month, date }: WrittenDate, year: number): Day | Problem {
  if (date === 0) return NEEDS_DAY;
  return date > 28 && date > daysIn(makeMonth(year, month))
    ? NO_SUCH_DAY
    : makeDay(year, month, date);
}

const sameCentury = (year: number, as: Day) => yearOf(as) - (yearOf(as) % 100) + year;

/** For DOB and DOC: a two-digit year is never in the future. */
export function pastDay(written: WrittenDate | Problem, today: Day): Day | Problem {
  if (written instanceof Problem) return written;
  if (written.year >= 100) return inYear(written, written.year);
  const year = sameCentury(written.year, today);
  return inYear(written, makeDay(year, written.month, written.date) > today ? year - 100 : year);
}

/** As `pastDay`, but tomorrow written 07/01/27 is not a policy of 1927. */
export function docDay(written: WrittenDate | Problem, today: Day): Day | Problem {
  const day = pastDay(written, today);
  if (typeof day !== 'number' || yearOf(day) >= INSURER_FOUNDED) return day;
  return new Problem(
    (written as WrittenDate).year < 100
      ? `is either in the future or in ${yearOf(day)}: write the year in full`
      : `is before ${INSURER_FOUNDED}`
  );
}

/** 1 January 1900 is a spreadsheet's day one, which registers hold where nobody knew the date. */
export const isStandInBirth = (day: Day) => yearOf(day) <= 1904;

export function birthDay(written: WrittenDate | Problem, today: Day): Day | Problem {
  const day = pastDay(written, today);
  if (typeof day !== 'number') return day;
  if (day > today) return new Problem('is in the future');
  return isStandInBirth(day) ? new Problem('is a stand-in, not a real birth date') : day;
}

/**
 * For FUP and maturity: a two-digit year is never before DOC, and a month alone takes DOC's day.
 * `withinYears` stops a two-digit year just before DOC from passing as one a century later.
 */
export function laterDay(
  written: WrittenDate | Problem,
  doc: Day,
  withinYears: number
): Day | Problem {
  if (written instanceof Problem) return written;
  let { year } = written;
  if (year < 100) {
    year = sameCentury(year, doc);
    if (makeDay(year, written.month, written.date || 31) < doc) year += 100;
    if (year > yearOf(doc) + withinYears)
      return new Problem('is before DOC, or far past the end of the term');
  }
  const day = written.date
    ? inYear(written, year)
    : dayIn(makeMonth(year, written.month), dateOf(doc));
  return typeof day === 'number' && day < doc ? new Problem('is before DOC') : day;
}

/** As `laterDay`. A month alone agrees with a known FUP in that month, whatever its day. */
export function fupDay(written: WrittenDate | Problem, doc: Day, term: number, known?: Day | null) {
  const day = laterDay(written, doc, term + 1);
  if (typeof day !== 'number') return day;
  // A mistyped year would otherwise pass as "fully paid", and the client would never be chased.
  if (yearOf(day) > yearOf(doc) + term + 1) return new Problem('is after the end of the term');
  const isSameMonth = known && known >= doc && monthOf(known) === monthOf(day);
  return isSameMonth && (written as WrittenDate).date === 0 ? known : day;
}
