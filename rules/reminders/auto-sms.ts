import type { Day } from '@/types/policy-types';
import type { AutoSms } from '@/types/reminder-types';
import { addDays, daysBetween } from '@/utils/days';
import { statusOn } from '../policies/status';

export const MOST_SMS_TRIES = 3;
/** No automatic SMS goes out about a maturity or a survival benefit older than this. */
export const PAYOUT_SMS_DAYS = 30;

/** Whether tomorrow's run will queue a failed message again. */
export function willRetry({ policy, kind, eventDate, tries }: AutoSms, today: Day) {
  if (tries >= MOST_SMS_TRIES || kind === 'Birthday') return false;
  const status = statusOn(policy, addDays(today, 1));
  if (kind === 'Due') return status === 'InForce';
  return status !== 'Lapsed' && daysBetween(eventDate, today) < PAYOUT_SMS_DAYS;
}
