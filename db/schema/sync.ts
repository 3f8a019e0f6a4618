import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ColumnChoices, RejectedRow } from '@/types/import-types';
import { OUTCOMES, type FactsDiff, type SyncTakings } from '@/types/sync-types';
import { policyIdColumn } from './policies';

/** One row while the last sync can be undone. The policies that it added carry the flag New. */
export const lastSync = sqliteTable('last_sync', {
  /** The `syncId` of the statements, receipts and payments that it added. */
  id: integer('id').primaryKey(),
  fileName: text('file_name').notNull(),
  previousSyncAt: integer('previous_sync_at'),
  /** The policy numbers that carried each flag before it, as JSON arrays. */
  previouslyNew: text('previously_new').notNull(),
  previouslyPaid: text('previously_paid').notNull(),
  takings: text('takings', { mode: 'json' }).$type<SyncTakings>(),
});

/** What the last sync changed on policies that were in the book, in the order it did so. */
export const syncChanges = sqliteTable(
  'sync_changes',
  {
    id: integer('id').primaryKey(),
    policyId: policyIdColumn(),
    outcome: text('outcome', { enum: OUTCOMES }).notNull().default('edited'),
    before: text('before', { mode: 'json' }).$type<FactsDiff['before']>().notNull(),
    after: text('after', { mode: 'json' }).$type<FactsDiff['after']>().notNull().default({}),
  },
  (table) => [index('sync_changes_policy').on(table.policyId)]
);

/** The rows that the last import rejected, until they are mended or the next sync. */
export const syncRejects = sqliteTable('sync_rejects', {
  id: integer('id').primaryKey(),
  reject: text('reject', { mode: 'json' }).$type<RejectedRow>().notNull(),
});

/** The policies whose PPT an upgrade corrected, until the agent has seen them. */
export const pptCorrections = sqliteTable('ppt_corrections', {
  policyId: policyIdColumn().primaryKey(),
  pptBefore: integer('ppt_before').notNull(),
});

/** The agent's column choices for each layout of file. */
export const fileLayouts = sqliteTable('file_layouts', {
  layout: text('layout').primaryKey(),
  choices: text('choices', { mode: 'json' }).$type<ColumnChoices>().notNull(),
});
