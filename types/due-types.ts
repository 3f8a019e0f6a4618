import type { MessageContext } from './message-types';
import type { Day, Paise, Policy } from './policy-types';
import type { AgentProfile, Language } from './profile-types';

/** Where a date stands against today. Overdue also holds the maturities that have passed. */
export type Bucket = 'Upcoming' | 'Today' | 'Overdue';

/** Where a premium stands against its date and its days of grace. */
export const DUE_STAGES = ['Upcoming', 'Today', 'InGrace', 'PastGrace'] as const;
export type DueStage = (typeof DUE_STAGES)[number];

export const DUE_SEGMENTS = ['All', ...DUE_STAGES] as const;
export type DueSegment = (typeof DUE_SEGMENTS)[number];

export interface DueView {
  search: string;
  segment: DueSegment;
}

export interface DueTotals {
  count: number;
  premium: Paise;
  commission: Paise;
}

/** What a client is asked to pay on one policy. It holds no commission. */
export interface Due {
  stage: DueStage;
  fup: Day;
  /** The date of each unpaid installment that is asked for. */
  dates: Day[];
  total: Paise;
  graceEnds: Day;
}

export interface DueRow {
  policy: Policy;
  due: Due;
  /** When a quote for this FUP was last shared, in milliseconds since 1970. */
  sharedAt: number | null;
}

/** All that a quote is made from, read from the book at one moment. */
export interface DueNotice extends MessageContext {
  profile: AgentProfile;
  policy: Policy;
  /** The other due policies with the same phone number, as many as fit in one quote. */
  family: Policy[];
  /** How many more of them there are. */
  familyLeftOut: number;
}

export interface DueNoticeChoice {
  language: Language;
  familyIds: string[];
}

/** How far "Send one by one" has come. */
export interface Round {
  search: string;
  /** Policies shared since then are passed over. In milliseconds since 1970. */
  startedAt: number;
  /** A place in the list's order, which holds while policies come and go. */
  place: string;
  /** Whether the policy at that place has been dealt with. */
  isPast: boolean;
}
