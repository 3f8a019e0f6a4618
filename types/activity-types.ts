import type { Channel, Outgoing } from './message-types';
import type { Day, Paise } from './policy-types';
import type { Language } from './profile-types';

/** Skip and Done are the agent's word that an event needs no message, or no more attention. */
export const ACTIVITY_KINDS = [
  'Message',
  'Call',
  'NoAnswer',
  'Promise',
  'Note',
  'Skip',
  'Done',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** What a client can be contacted about. An invitation to revive is about its unpaid Due. */
export const EVENT_KINDS = [
  'Due',
  'Maturity',
  'Benefit',
  'Birthday',
  'Thanks',
  'Statement',
  'Enquiry',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Unconfirmed: the other app was opened, and nobody has said yet whether the message went. */
export const DELIVERIES = ['Unconfirmed', 'Sent', 'Failed'] as const;
export type Delivery = (typeof DELIVERIES)[number];

/** Whom a record concerns. */
export interface Party {
  clientId: number;
  /** Null for what concerns the client and no one policy. */
  policyNo: string | null;
}

/** One thing that a client is contacted about. A birthday is the client's, whichever policy names it. */
export interface ClientEvent extends Party {
  event: EventKind;
  /** For a Due, the policy's FUP. */
  eventDate: Day;
  amount?: Paise | null;
}

/** A row of the log. */
export interface Activity extends Party {
  id: number;
  /** Milliseconds since 1970. */
  at: number;
  day: Day;
  kind: ActivityKind;
  event: EventKind | null;
  eventDate: Day | null;
  channel: Channel | null;
  delivery: Delivery | null;
  isAutoSms: boolean;
  amount: Paise | null;
  promisedFor: Day | null;
  note: string | null;
}

/** A message worded from the book, with whom it goes to and what it is recorded as. */
export interface Letter {
  clientId: number;
  name: string;
  language: Language;
  message: Outgoing;
  about: ClientEvent[];
}
