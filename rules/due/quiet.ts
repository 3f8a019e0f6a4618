import type { Day, DayRange } from '@/types/policy-types';
import { addDays } from '@/utils/days';

/** After a message, a client is offered no other about the same thing for this many days. */
export const QUIET_DAYS = 7;

/**
 * The days whose messages still count today. It reaches ahead as well, so that a clock put back
 * repeats nothing, while one that was a year fast silences nobody for a year.
 */
export const quietRange = (today: Day): DayRange => ({
  from: addDays(today, -QUIET_DAYS),
  to: addDays(today, QUIET_DAYS),
});
