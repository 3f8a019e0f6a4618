import type { Activity } from './activity-types';
import type { Day, Paise, Policy } from './policy-types';

/** Money that the insurer is to pay the client. The agent ticks these off. */
export const PAYOUT_KINDS = ['Maturity', 'Benefit'] as const;
export type ReminderKind = 'Due' | 'Birthday' | (typeof PAYOUT_KINDS)[number];

/** Names one reminder. A birthday's policy only stands for its client. */
export interface ReminderKey {
  policyNo: string;
  kind: ReminderKind;
  eventDate: Day;
}

export interface Reminder {
  policy: Policy;
  kind: ReminderKind;
  eventDate: Day;
  /** The amount due, while a Due reminder's premium is unpaid. */
  amount: Paise | null;
  lastContact: Activity | undefined;
}

/** A reminder as the outbox lists it. */
export interface AutoSms extends Reminder {
  /** Failures only: a cancel is not a try. */
  tries: number;
  /** Milliseconds since 1970, once it has gone. */
  sentAt: number | null;
}

/** What one day's alert reports. */
export interface DayCounts {
  /** Clients whose promised day has come. */
  promises: number;
  dues: number;
  duesToday: number;
  overdue: number;
  /** From that day to the end of the lead days. */
  maturities: number;
  benefits: number;
  birthdays: number;
}
