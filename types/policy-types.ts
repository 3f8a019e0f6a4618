import type { Language } from './profile-types';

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

export const STATUSES = [
  'InForce',
  'Lapsed',
  'PaidUp',
  'Matured',
  'Surrendered',
  'Closed',
] as const;
export type Status = (typeof STATUSES)[number];

/** What a file or the agent can say. A death claim is Closed, and also silences the client. */
export type StatedStatus = Status | 'DeathClaim';

/** Who hands over the premium: the client, their bank (NACH, ECS) or their employer (SSS). */
export const PAYERS = ['self', 'bank', 'salary'] as const;
export type Payer = (typeof PAYERS)[number];

/** Where a PPT came from, strongest first. With `unknown`, the stored PPT is only the term. */
export const PPT_SOURCES = ['agent', 'file', 'plan', 'term', 'unknown'] as const;
export type PptSource = (typeof PPT_SOURCES)[number];

export const CHANGE_FLAGS = ['None', 'New', 'Paid'] as const;
export type ChangeFlag = (typeof CHANGE_FLAGS)[number];

/** What decides when installments fall. */
export interface Schedule {
  mode: Mode;
  ppt: number;
  doc: Day;
  /** FUP as a source gave it: `LAST_DAY` for "fully paid", and null where it is not known. */
  statedFup: Day | null;
  /** The first premium that is owed, from `statedFup`: null once settled, or where not known. */
  fup: Day | null;
  /** The day of the month that premiums keep, where a short month has clamped it in FUP. */
  fupDate?: number | null;
}

/** The insurer's own rates for one policy, in hundredths of a percent, where a file gave them. */
export interface InsurerRates {
  firstYearRate: number | null;
  /** Years 2 and 3. */
  earlyRate: number | null;
  laterRate: number | null;
}

/** What decides the amounts of installments and their commission. */
export interface PremiumTerms extends Schedule, InsurerRates {
  planNo: number;
  installmentPremium: Paise;
}

/** What a file or the policy form says about a policy. */
export interface PolicyFacts extends Omit<PremiumTerms, 'fupDate'> {
  policyNo: string;
  holderName: string;
  dob: Day | null;
  /** International form, such as +919000012345. */
  phone: string | null;
  email: string | null;
  term: number;
  sumAssured: Paise | null;
  /** Null while it hangs on a PPT that is not known. */
  maturityDate: Day | null;
  pptSource: PptSource;
  paidBy: Payer;
  /** A family or group code from a file. */
  familyCode: string | null;
  /** Columns of a file that match no field, by heading. */
  details: Record<string, string> | null;
  /** A status that the file or the agent gave. Null leaves it to the dates. */
  statedStatus: Exclude<StatedStatus, 'InForce'> | null;
}

/** The fields of a policy that a file never replaces once the agent has typed them. */
export const GUARDED_FIELDS = ['holderName', 'term', 'ppt', 'statedStatus', 'paidBy'] as const;
export type GuardedField = (typeof GUARDED_FIELDS)[number];

/** Each field that the agent typed, with what a file last said of it, so that it is raised once. */
export type TypedFields = Partial<Record<GuardedField, string | number | null>>;

/** Here `dob`, `phone` and `email` are what a file said. The client has the ones in use. */
export interface StoredPolicy extends PolicyFacts, Pick<Schedule, 'fupDate'> {
  id: string;
  clientId: number;
  typed: TypedFields | null;
  notes: string | null;
  isSample: boolean;
  changeFlag: ChangeFlag;
  /** Changed by hand since it was added, so that undoing that sync leaves it in the book. */
  isHandEdited: boolean;
  /** Milliseconds since 1970. */
  updatedAt: number;
}

/** A policy as it stands on a given day, with its client's `dob`, `phone` and `email`. */
export interface Policy extends StoredPolicy {
  /** Null follows the agent's setting. */
  language: Language | null;
  familyId: number | null;
  contactId: string | null;
  contactName: string | null;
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
  /** With it, the rate is for DOCs from that day on. */
  soldFrom?: Day | null;
}
