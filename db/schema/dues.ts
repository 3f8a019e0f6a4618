import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CHANNELS, MESSAGE_KINDS } from '@/types/message-types';
import type { PolicyFacts } from '@/types/policy-types';
import { LANGUAGES } from '@/types/profile-types';
import { policyIdColumn } from './policies';

/** The agent's own wording. Without a row, the bundled template applies. */
export const messageTemplates = sqliteTable(
  'message_templates',
  {
    kind: text('kind', { enum: MESSAGE_KINDS }).notNull(),
    language: text('language', { enum: LANGUAGES }).notNull(),
    body: text('body').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.language] })]
);

/** Each time that a quote was handed to another app. Whether it arrived is never known. */
export const quoteShares = sqliteTable(
  'quote_shares',
  {
    id: integer('id').primaryKey(),
    policyId: policyIdColumn(),
    channel: text('channel', { enum: CHANNELS }).notNull(),
    sharedAt: integer('shared_at').notNull(),
    fup: integer('fup').notNull(),
    /** Null for an invitation to revive. */
    amount: integer('amount'),
  },
  (table) => [index('quote_shares_policy').on(table.policyId)]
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
