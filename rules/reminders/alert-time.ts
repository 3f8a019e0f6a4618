import { set } from 'date-fns/set';
import type { Day } from '@/types/policy-types';
import { addDays, fromDate, toDate } from '@/utils/days';

/** The moment at which the phone's clock shows `alertTime` (HH:mm) on a day. */
export function alertMoment(day: Day, alertTime: string) {
  const [hours, minutes] = alertTime.split(':').map(Number);
  return set(toDate(day), { hours, minutes });
}

/** The latest day whose alert time has come: yesterday, until it does today. */
export function lastAlertDay(now: Date, alertTime: string): Day {
  const today = fromDate(now);
  return alertMoment(today, alertTime) <= now ? today : addDays(today, -1);
}
