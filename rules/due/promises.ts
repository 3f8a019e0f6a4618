import type { Day } from '@/types/policy-types';
import { addDays, addMonths, dateOf, dayIn, monthOf } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { formatDay } from '@/utils/format';
import { readFullDay } from '../import/cells/dates';

/** A mistyped year must not silence a client until the policy has lapsed. */
const FARTHEST_MONTHS = 6;

const MISSED_DAYS = 30;

/** A missed promise leads the list for a month. After that it is only history. */
export const oldestStandingPromise = (today: Day) => addDays(today, -MISSED_DAYS);

export const quickPromises = (today: Day) => [
  { label: 'Today', day: today },
  { label: 'Tomorrow', day: addDays(today, 1) },
  { label: 'In 3 days', day: addDays(today, 3) },
  { label: 'In a week', day: addDays(today, 7) },
];

/** A whole date, or "15" for the next 15th. Null when it is neither. */
export function readPromiseDay(typed: string, today: Day): Day | null {
  const date = Number(/^\s*(\d\d?)\s*$/.exec(typed)?.[1]);
  if (!(date >= 1 && date <= 31)) return readFullDay(typed);
  return dayIn(monthOf(today) + (date < dateOf(today) ? 1 : 0), date);
}

export function checkPromiseDay(day: Day, today: Day) {
  const last = addMonths(today, FARTHEST_MONTHS);
  if (day < today || day > last) {
    throw new AgentError(`Choose a day from today to ${formatDay(last)}.`);
  }
}
