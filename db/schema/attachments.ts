import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { UTILITY_JOBS } from '@/types/profile-types';
import { policyIdColumn } from './policies';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text('id').primaryKey(),
    policyId: policyIdColumn(),
    type: text('type', { enum: UTILITY_JOBS }).notNull(),
    /** A name in the app's attachment folder. The folder's path changes between installs. */
    fileName: text('file_name').notNull(),
    mimeType: text('mime_type').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('attachments_policy').on(table.policyId)]
);
