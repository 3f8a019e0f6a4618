import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES, type AgentProfile, type Language } from '@/types/profile-types';

/** One row, written by onboarding. */
export const profile = sqliteTable('profile', {
  id: integer('id').primaryKey(),
  agentCode: text('agent_code').notNull(),
  name: text('name').notNull(),
  signature: text('signature').notNull(),
  leadDays: integer('lead_days').notNull(),
  benefitLeadDays: integer('benefit_lead_days').notNull().default(90),
  autoSms: integer('auto_sms', { mode: 'boolean' }).notNull(),
  alertTime: text('alert_time').notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
  acceptedLanguages: text('accepted_languages', { mode: 'json' })
    .$type<Language[]>()
    .notNull()
    .default([]),
  howToPay: text('how_to_pay').notNull().default(''),
  enquiryNumber: text('enquiry_number').notNull(),
  enquiryTexts: text('enquiry_texts', { mode: 'json' })
    .$type<AgentProfile['enquiryTexts']>()
    .notNull(),
  portalUrl: text('portal_url').notNull(),
  lastSyncAt: integer('last_sync_at'),
  lastBackupAt: integer('last_backup_at'),
});
