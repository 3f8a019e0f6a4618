/** The two files that the insurer's portal gives. */
export const STATEMENT_KINDS = ['dueList', 'commissionBill'] as const;
export type StatementKind = (typeof STATEMENT_KINDS)[number];

/** How a payment is known. `silence` is a due list that no longer holds the policy. */
export const PAYMENT_SOURCES = ['bill', 'list', 'silence', 'file', 'agent'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];
