import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MESSAGE_KINDS } from '@/types/message-types';
import { LANGUAGES } from '@/types/profile-types';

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
