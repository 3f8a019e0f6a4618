import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PAYMENT_SOURCES, type MarkedPayment } from '@/types/statement-types';
import { policyNumber } from './policies';

/**
 * How a run of installments is known to be paid: those from `fromDue` until before `untilDue`. What
 * a bill or a list's row shows to be paid is in `receipts` and `listings` instead.
 */
export const payments = sqliteTable(
  'payments',
  {
    id: integer('id').primaryKey(),
    policyNo: policyNumber('policy_no').notNull(),
    fromDue: integer('from_due').notNull(),
    untilDue: integer('until_due').notNull(),
    source: text('source', { enum: PAYMENT_SOURCES }).notNull(),
    /** The first day of the list's month, or the day of the sync or of Mark paid. */
    knownOn: integer('known_on').notNull(),
    /** Null for the agent's own. */
    syncId: integer('sync_id'),
    /** For the agent's own, what is needed to take it back. For `terms`, only the amount and the mode. */
    marked: text('marked', { mode: 'json' }).$type<MarkedPayment>(),
  },
  (table) => [index('payments_policy').on(table.policyNo)]
);
