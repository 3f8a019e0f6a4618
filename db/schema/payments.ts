import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PolicyFacts } from '@/types/policy-types';
import { PAYMENT_SOURCES } from '@/types/statement-types';
import { policyIdColumn, policyNumber } from './policies';

/** How a run of installments is known to be paid: those from `fromDue` until before `untilDue`. */
export const payments = sqliteTable(
  'payments',
  {
    id: integer('id').primaryKey(),
    policyNo: policyNumber('policy_no').notNull(),
    fromDue: integer('from_due').notNull(),
    untilDue: integer('until_due').notNull(),
    source: text('source', { enum: PAYMENT_SOURCES }).notNull(),
    /** The day of the payment, where it is known. */
    paidOn: integer('paid_on'),
    /** The day of the source: the list's month, or the day of the sync or of Mark paid. */
    knownOn: integer('known_on').notNull(),
    /** Null for the agent's own. */
    syncId: integer('sync_id'),
  },
  (table) => [index('payments_policy').on(table.policyNo)]
);

/** Payments that the agent marked by hand, with what is needed to take them back. */
export const markedPayments = sqliteTable(
  'marked_payments',
  {
    id: text('id').primaryKey(),
    policyId: policyIdColumn(),
    markedAt: integer('marked_at').notNull(),
    amount: integer('amount').notNull(),
    fupBefore: integer('fup_before').notNull(),
    statedBefore: text('stated_before').$type<NonNullable<PolicyFacts['statedStatus']>>(),
    /** The state that the payment left. It can be undone only from that same state. */
    stamp: text('stamp').notNull(),
  },
  (table) => [index('marked_payments_policy').on(table.policyId)]
);
