import type { Day } from '@/types/policy-types';
import { dateOf, dayIn, daysIn, makeDay, makeMonth, monthOf, yearOf } from '@/utils/days';
import { NO_SUCH_DAY, type WrittenDate } from './cells/dates';
import { Problem } from './cells/problem';

const NEEDS_DAY = new Problem('has no day: write it as day/month/year');

function inYear({ month, date }: WrittenDate, year: number): Day | Problem {
  if (date === 0) return NEEDS_DAY;
  return date > daysIn(makeMonth(year, month)) ? NO_SUCH_DAY : makeDay(year, month, date);
}

const sameCentury = (year: number, as: Day) => yearOf(as) - (yearOf(as) % 100) + year;

/** For DOB and DOC: a two-digit year is never in the future. */
export function pastDay(written: WrittenDate | Problem, today: Day): Day | Problem {
  if (written instanceof Problem) return written;
  if (written.year >= 100) return inYear(written, written.year);
  const year = sameCentury(written.year, today);
  return inYear(written, makeDay(year, written.month, written.date) > today ? year - 100 : year);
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
  if (day instanceof Problem) return day;
  // A mistyped year would otherwise pass as "fully paid", and the client would never be chased.
  if (yearOf(day) > yearOf(doc) + term + 1) return new Problem('is after the end of the term');
  const isSameMonth = known && known >= doc && monthOf(known) === monthOf(day);
  return isSameMonth && (written as WrittenDate).date === 0 ? known : day;
}
