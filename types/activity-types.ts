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
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Unconfirmed: the other app was opened, and nobody has said yet whether the message went. */
export const DELIVERIES = ['Unconfirmed', 'Sent', 'Failed'] as const;
export type Delivery = (typeof DELIVERIES)[number];
