import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MESSAGE_KINDS } from '@/types/message-types';
import { SMS_STATES } from '@/types/reminder-types';
import { policyIdColumn } from './policies';

/**
 * All that is stored about a reminder: how its automatic SMS has fared. The reminders themselves
 * are read from the policies, and a message is worded only when its composer opens.
 */
export const smsMessages = sqliteTable(
  'sms_messages',
  {
    policyId: policyIdColumn(),
    kind: text('kind', { enum: MESSAGE_KINDS }).notNull(),
    eventDate: integer('event_date').notNull(),
    state: text('state', { enum: SMS_STATES }).notNull().default('Queued'),
    /** Failures only: a cancel is not a try. */
    tries: integer('tries').notNull().default(0),
    /** When its composer was last opened, in milliseconds since 1970. */
    openedAt: integer('opened_at'),
  },
  (table) => [primaryKey({ columns: [table.policyId, table.kind, table.eventDate] })]
);
