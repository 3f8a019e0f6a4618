import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ColumnChoices } from '@/types/import-types';
import type { PolicyFacts } from '@/types/policy-types';
import { policyIdColumn } from './policies';

/** One row while the last sync can be undone. The policies that it added carry the flag New. */
export const lastSync = sqliteTable('last_sync', {
  id: integer('id').primaryKey(),
  fileName: text('file_name').notNull(),
  previousSyncAt: integer('previous_sync_at'),
  /** The policy numbers that carried each flag before it, as JSON arrays. */
  previouslyNew: text('previously_new').notNull(),
  previouslyPaid: text('previously_paid').notNull(),
});

/** What each policy that the last sync changed said before. */
export const syncChanges = sqliteTable('sync_changes', {
  policyId: policyIdColumn().primaryKey(),
  before: text('before', { mode: 'json' }).$type<PolicyFacts>().notNull(),
});

/** The agent's column choices for each layout of file. */
export const fileLayouts = sqliteTable('file_layouts', {
  layout: text('layout').primaryKey(),
  choices: text('choices', { mode: 'json' }).$type<ColumnChoices>().notNull(),
});
