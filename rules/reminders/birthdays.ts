import type { Day } from '@/types/policy-types';
import { isMonthEnd } from '@/utils/days';

const FEBRUARY_28 = 228;
const LEAP_DAY = 229;

/** The dates of birth, as MMDD, that are celebrated on a day. */
export function birthDatesOn(day: Day): number[] {
  const monthDay = day % 10_000;
  return monthDay === FEBRUARY_28 && isMonthEnd(day) ? [FEBRUARY_28, LEAP_DAY] : [monthDay];
}
