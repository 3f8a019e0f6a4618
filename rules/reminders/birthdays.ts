import type { Day } from '@/types/policy-types';
import { dateOf, dayIn, isMonthEnd, makeMonth, monthOf, yearOf } from '@/utils/days';

const FEBRUARY_28 = 228;
const LEAP_DAY = 229;

/** The dates of birth, as MMDD, that are celebrated on a day. */
export function birthDatesOn(day: Day): number[] {
  const monthDay = day % 10_000;
  return monthDay === FEBRUARY_28 && isMonthEnd(day) ? [FEBRUARY_28, LEAP_DAY] : [monthDay];
}

/** The first birthday on or after `today`. */
export function nextBirthday(dob: Day, today: Day): Day {
  const inYear = (year: number) => dayIn(makeMonth(year, (monthOf(dob) % 12) + 1), dateOf(dob));
  const thisYear = inYear(yearOf(today));
  return thisYear >= today ? thisYear : inYear(yearOf(today) + 1);
}
