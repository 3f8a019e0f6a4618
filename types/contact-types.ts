export interface PhoneContact {
  id: string;
  name: string;
  phones: string[];
}

/** A contact's number that may be a client's. */
export interface ContactMatch {
  contactId: string;
  contactName: string;
  phone: string;
  isSameName: boolean;
}

export interface PhoneProposal {
  clientId: number;
  name: string;
  /** One of the client's policies, to tell namesakes apart. */
  policyNo: string;
  planNo: number;
  matches: ContactMatch[];
  /** How many other clients were offered the first match too, or are namesakes who have it. */
  rivals: number;
}
