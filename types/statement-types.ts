import type { Day, Mode, Month, Paise, PolicyFacts } from './policy-types';

/** The two files that the insurer's portal gives. */
export const STATEMENT_KINDS = ['dueList', 'commissionBill'] as const;
export type StatementKind = (typeof STATEMENT_KINDS)[number];

/** A due list or a bill. What its file left out is null. */
export interface Statement {
  id: number;
  kind: StatementKind;
  fileName: string;
  agentCode: string | null;
  branch: string | null;
  month: Month | null;
  batch: number | null;
  isWhole: boolean;
  premium: Paise;
  commission: Paise;
  tax: Paise | null;
  net: Paise | null;
  digest: number;
}

/** A due list's row. All is null for one that was rejected, which still shows the policy unpaid. */
export interface Listing {
  fup: Day | null;
  mode: Mode | null;
  premium: Paise | null;
  dueCount: number | null;
  commission: Paise | null;
  ppt: number | null;
}

/** A bill's row. A reversal has a negative premium and commission. */
export interface Receipt {
  dueDate: Day;
  paidOn: Day;
  premium: Paise;
  commission: Paise;
  ppt: number | null;
}

/**
 * How a payment is known. `silence` is a due list that no longer holds the policy. `terms` explains no
 * FUP: it keeps the last installment that was paid before the policy's mode or premium changed.
 */
export const PAYMENT_SOURCES = ['bill', 'list', 'silence', 'file', 'agent', 'terms'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

/** The installments from `fromDue` until before `untilDue`, and how they are known to be paid. */
export interface PaidRun {
  fromDue: Day;
  untilDue: Day;
  source: PaymentSource;
  knownOn: Day;
  /** For `agent` and `terms`, the sum paid and the policy's mode at the time. */
  terms?: { amount: Paise; mode: Mode };
}

export interface MarkedPayment {
  markedAt: number;
  amount: Paise;
  statedBefore: PolicyFacts['statedStatus'];
  fupDateBefore?: number | null;
  /** The state that the payment left. It can be undone only from that same state. */
  stamp: string;
}

/** A month's first or second bill. */
export interface BillPeriod {
  month: Month;
  batch: number;
}
