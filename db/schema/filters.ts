import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SORTS, type PolicyFilter } from '@/types/query-types';

export const savedFilters = sqliteTable('saved_filters', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  filter: text('filter', { mode: 'json' }).$type<PolicyFilter>().notNull(),
  sort: text('sort', { enum: SORTS }).notNull(),
});
