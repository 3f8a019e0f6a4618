import type { Day, DayRange, Month } from '@/types/policy-types';
import { dayIn, monthOf } from '@/utils/days';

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
