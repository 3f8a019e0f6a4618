import type { BilledAmounts } from './insight-types';
import type { Day, InsurerRates, Month, Paise } from './policy-types';

export interface Bill {
  id: number;
  fileName: string;
  /** Null where the bill has no title. */
  month: Month | null;
  batch: number | null;
  premium: Paise;
  commission: Paise;
  tax: Paise | null;
  net: Paise | null;
}

/** A bill's row as it is listed. The name and plan are the book's where it has the policy. */
export interface BillRow extends BilledAmounts {
  id: number;
  policyNo: string;
  /** Null for a policy that is not in the book. */
  policyId: string | null;
  holderName: string | null;
  planNo: number | null;
  /** As the bill gives them. */
  ppt: number | null;
  doc: Day | null;
  month: Month;
  /** For a reversal, the day on which the installment was paid again. */
  repaidOn: Day | null;
}

/** What decides a row's expected commission. */
export interface RatedRow extends InsurerRates {
  policyNo: number;
  planNo: number;
  doc: Day;
  dueDate: Day;
  premium: Paise;
  commission: Paise;
}

export const FINDINGS = ['differences', 'reversals', 'notInBook'] as const;
export type Finding = (typeof FINDINGS)[number];

export interface Expectation {
  commission: Paise;
  basisPoints: number;
  /** The rate on offer for its plan, where the row pays just that and so is no slip. */
  planRate: number | null;
}

export interface CheckedRow extends BillRow {
  /** Null unless the row's commission is not the one expected. */
  expected: Expectation | null;
}

export interface CheckedBill extends Bill {
  rows: number;
  /** The ids of the receipts of each kind. */
  found: Record<Finding, number[]>;
  /** The differences that no offered rate explains, which are listed first. */
  unexplained: number;
  /** What those paid below, and above, the expected commission. */
  short: Paise;
  over: Paise;
}

/** A rate that a plan's rows agree on, and that the app does not use yet. */
export interface RateOffer {
  planNo: number;
  band: keyof InsurerRates;
  basisPoints: number;
  /** The DOCs it is for: from the first, until before the second. Null leaves that end open. */
  soldFrom: Day | null;
  soldBefore: Day | null;
  /** The rows that pay it, and the differences among them that it clears. */
  rows: number;
  clears: number;
  /** The policies paid at this rate whose own rate, from a due list, says otherwise. */
  policyNos: number[];
}

/** A paid installment on which no bill has paid commission. */
export interface UnbilledInstallment {
  policyNo: number;
  dueDate: Day;
  premium: Paise;
  /** The commission that it should earn. */
  commission: Paise;
  /** The day by which it is known to have been paid. */
  paidBy: Day;
}
