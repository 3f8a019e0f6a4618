import type { Day } from './policy-types';
import type { Language } from './profile-types';

/** What is said once about a client, and holds for all their policies. */
export interface ClientDetails {
  dob: Day | null;
  phone: string | null;
  email: string | null;
}

export const DETAILS = ['dob', 'phone', 'email'] as const;
export type Detail = (typeof DETAILS)[number];

export interface Client extends ClientDetails {
  id: number;
  name: string;
  policyCount: number;
  /** Null follows the agent's setting. */
  language: Language | null;
  /** Equal for all of one family. Null for a client who stands alone. */
  familyId: number | null;
  /** Whether this client's dues go in one message with their family's. */
  getsFamilyMessage: boolean;
  contactId: string | null;
  contactName: string | null;
}

/** A file says something else than the agent typed. It is plain JSON. */
export interface DetailDisagreement {
  /** One of the client's policies. A client's id can change before an undo. */
  policyNo: string;
  clientName: string;
  field: Detail;
  /** Null where the agent removed the value. */
  typed: string | Day | null;
  inFile: string | Day;
}

/** All that the agent can have said about a client. */
export interface SaidOfClient extends Omit<Client, 'id' | 'policyCount' | 'familyId'> {
  isDobTyped: boolean;
  isPhoneTyped: boolean;
  isEmailTyped: boolean;
  chosenFamily: number | null;
  standsApart: boolean;
  partings: string[] | null;
  raised: string[] | null;
}

export interface ClientRow extends Client, SaidOfClient {
  personKey: string;
  otherKeys: string[] | null;
}

/** Two clients as they were before they became one, with the pins and history of the one who went. */
export interface ClientJoin {
  kept: ClientRow;
  other: ClientRow;
  numbers: number[];
  activityIds: number[];
}
