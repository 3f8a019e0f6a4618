import type { Activity } from './activity-types';
import type { MessageContext } from './message-types';
import { PAYERS, type Day, type Paise, type Policy } from './policy-types';
import type { AgentProfile } from './profile-types';

/** Where a date stands against today. Overdue also holds the maturities that have passed. */
export type Bucket = 'Upcoming' | 'Today' | 'Overdue';

/** Where a premium stands against its date and its days of grace. */
export const DUE_STAGES = ['Upcoming', 'Today', 'InGrace', 'PastGrace'] as const;
export type DueStage = (typeof DUE_STAGES)[number];

export const DUE_SEGMENTS = ['All', ...DUE_STAGES] as const;
export type DueSegment = (typeof DUE_SEGMENTS)[number];

export const DUE_SORTS = ['deadline', 'amount', 'oldest'] as const;
export type DueSort = (typeof DUE_SORTS)[number];

/** A policy must pass all that are on, except that any one of the payers will do. */
export const DUE_FILTERS = [
  'Urgent',
  'NotContacted',
  'Promised',
  'NoPhone',
  'FirstYear',
  ...PAYERS,
] as const;
export type DueFilter = (typeof DUE_FILTERS)[number];

/** What Premium Due or Lapsed shows. Their exports and rounds take the same policies. */
export interface DueView {
  list: 'Due' | 'Lapsed';
  search: string;
  segment: DueSegment;
  sort: DueSort;
  filters: DueFilter[];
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

/**
 * Why a round passes a policy over: its client has died, a message went or a payment was marked
 * lately, a later day is promised, a bank or an employer will pay it, or it was skipped today.
 */
export const HOLDS = ['Died', 'Sent', 'Paid', 'Promised', 'Collected', 'Skipped'] as const;
export type Hold = (typeof HOLDS)[number];

/** A policy with what the log says about its unpaid premium. */
export interface ChasedPolicy extends Policy {
  lastSent: Activity | null;
  /** The client's, about anything. */
  lastContact: Activity | null;
  promisedFor: Day | null;
  hold: Hold | null;
}

export interface DueRow {
  policy: ChasedPolicy;
  /** The amount due, or a lapsed policy's arrears. */
  owed: Owed;
  /** All of its client's policies in the same list, whatever the search or the filters. */
  ofClient: DueTotals;
}

export interface Owed {
  installments: number;
  premium: Paise;
  commission: Paise;
}

/** All that a quote is made from, read from the book at one moment. */
export interface DueNotice extends MessageContext {
  profile: AgentProfile;
  policy: ChasedPolicy;
  /** The other policies of the client and their family that stand in the same list. */
  family: ChasedPolicy[];
  getsFamilyMessage: boolean;
}
