import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES } from '@/types/language-types';

/** The agent's own wording. Without a row, the bundled one applies. */
export const messageTemplates = sqliteTable(
  'message_templates',
  {
    /** The name of a template, or of any other phrase of a wording file. */
    kind: text('kind').notNull(),
    language: text('language', { enum: LANGUAGES }).notNull(),
    body: text('body').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.language] })]
);
