import type { MessageKind } from './message-types';
import type { Day, Paise, Policy } from './policy-types';

/** Overdue also holds the maturities that have passed. */
export type Bucket = 'Upcoming' | 'Today' | 'Overdue';

/** Unconfirmed: the composer was opened, and nobody has said yet whether the message went. */
export const SMS_STATES = ['Queued', 'Unconfirmed', 'Sent', 'Failed'] as const;
export type SmsState = (typeof SMS_STATES)[number];

/** Names one automatic SMS. */
export interface SmsKey {
  policyId: string;
  kind: MessageKind;
  eventDate: Day;
}

export interface Reminder {
  policy: Policy;
  kind: MessageKind;
  eventDate: Day;
  /** The amount due, on a Due reminder. */
  amount: Paise | null;
  /** Null until the daily job has queued a message. */
  sms: { state: SmsState; tries: number; openedAt: number | null } | null;
}

/** What one day's alert reports. */
export interface DayCounts {
  day: Day;
  dues: number;
  duesToday: number;
  overdue: number;
  /** From that day to the end of the lead days. */
  maturities: number;
  birthdays: number;
}
