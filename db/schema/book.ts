import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES, UTILITY_JOBS, type AgentProfile } from '@/types/profile-types';
import { SORTS, type PolicyFilter } from '@/types/query-types';
import { policyIdColumn } from './policies';

/** One row, written by onboarding. */
export const profile = sqliteTable('profile', {
  id: integer('id').primaryKey(),
  agentCode: text('agent_code').notNull(),
  name: text('name').notNull(),
  signature: text('signature').notNull(),
  leadDays: integer('lead_days').notNull(),
  autoSms: integer('auto_sms', { mode: 'boolean' }).notNull(),
  alertTime: text('alert_time').notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
  enquiryNumber: text('enquiry_number').notNull(),
  enquiryTexts: text('enquiry_texts', { mode: 'json' })
    .$type<AgentProfile['enquiryTexts']>()
    .notNull(),
  portalUrl: text('portal_url').notNull(),
  lastSyncAt: integer('last_sync_at'),
});

/** The agent's own rates. While none has a null plan, the bundled defaults apply. */
export const commissionRates = sqliteTable('commission_rates', {
  planNo: integer('plan_no'),
  fromYear: integer('from_year').notNull(),
  toYear: integer('to_year'),
  basisPoints: integer('basis_points').notNull(),
});

export const savedFilters = sqliteTable('saved_filters', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  filter: text('filter', { mode: 'json' }).$type<PolicyFilter>().notNull(),
  sort: text('sort', { enum: SORTS }).notNull(),
});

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
