import type { Day } from './policy-types';
import type { Language } from './profile-types';

/** What is said once about a client, and holds for all their policies. */
export interface ClientDetails {
  dob: Day | null;
  phone: string | null;
  email: string | null;
}

export interface Client extends ClientDetails {
  id: number;
  name: string;
  /** Null follows the agent's setting. */
  language: Language | null;
  /** Equal for all of one family. Null for a client who stands alone. */
  familyId: number | null;
  /** Whether this client's dues go in one message with their family's. */
  getsFamilyMessage: boolean;
  contactId: string | null;
  contactName: string | null;
}
