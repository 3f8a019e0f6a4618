/** A calendar day as the integer YYYYMMDD: it orders like a date and has no time zone. */
export type Day = number;
/** A calendar month, counted from January of year 0, so months subtract. */
export type Month = number;
/** Money, always as whole paise. */
export type Paise = number;

export interface DayRange {
  from: Day;
  to: Day;
}

export const MODES = ['YLY', 'HLY', 'QLY', 'MLY', 'SGL', 'LTD'] as const;
export type Mode = (typeof MODES)[number];

export const STATUSES = ['InForce', 'Lapsed', 'PaidUp', 'Matured', 'Surrendered'] as const;
export type Status = (typeof STATUSES)[number];

export const CHANGE_FLAGS = ['None', 'New', 'Paid'] as const;
export type ChangeFlag = (typeof CHANGE_FLAGS)[number];

/** What decides when installments fall. */
export interface Schedule {
  mode: Mode;
  ppt: number;
  doc: Day;
  /** The first unpaid premium, or null once the policy is fully paid. */
  fup: Day | null;
}

/** What decides the amounts of installments and their commission. */
export interface PremiumTerms extends Schedule {
  planNo: number;
  installmentPremium: Paise;
}

/** What a file or the policy form says about a policy. */
export interface PolicyFacts extends PremiumTerms {
  policyNo: string;
  holderName: string;
  dob: Day | null;
  /** International form, such as +919000012345. */
  phone: string | null;
  email: string | null;
  term: number;
  sumAssured: Paise | null;
  maturityDate: Day;
  /** A status that the file or the agent gave. Null leaves it to the dates. */
  statedStatus: Exclude<Status, 'InForce'> | null;
}

export interface StoredPolicy extends PolicyFacts {
  id: string;
  contactId: string | null;
  contactName: string | null;
  notes: string | null;
  isSample: boolean;
  changeFlag: ChangeFlag;
  /** Changed by hand since a sync last wrote it. */
  isHandEdited: boolean;
  /** Milliseconds since 1970. */
  updatedAt: number;
}

/** A policy as it stands on a given day. */
export interface Policy extends StoredPolicy {
  status: Status;
  commission: Paise;
}

export interface Installment {
  date: Day;
  policyYear: number;
}

export interface CommissionRate {
  /** Null for the default rates. */
  planNo: number | null;
  fromYear: number;
  /** Null for "and every later year". */
  toYear: number | null;
  /** Hundredths of a percent: 750 is 7.5%. */
  basisPoints: number;
}
