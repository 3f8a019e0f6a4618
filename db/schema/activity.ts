import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ACTIVITY_KINDS, DELIVERIES, EVENT_KINDS } from '@/types/activity-types';
import { CHANNELS } from '@/types/message-types';
import { policyNumber } from './policies';

/**
 * Every message, call, promise and note. It has no foreign keys, because what went to a client must
 * outlive an undone sync and a deleted policy.
 */
export const activity = sqliteTable(
  'activity',
  {
    id: integer('id').primaryKey(),
    /** Milliseconds since 1970. The rows of one message about several policies share it. */
    at: integer('at').notNull(),
    /** The day on the phone's clock at that moment. */
    day: integer('day').notNull(),
    kind: text('kind', { enum: ACTIVITY_KINDS }).notNull(),
    clientId: integer('client_id').notNull(),
    /** Null for what concerns the client and no one policy. */
    policyNo: policyNumber('policy_no'),
    event: text('event', { enum: EVENT_KINDS }),
    eventDate: integer('event_date'),
    channel: text('channel', { enum: CHANNELS }),
    delivery: text('delivery', { enum: DELIVERIES }),
    isAutoSms: integer('is_auto_sms', { mode: 'boolean' }).notNull().default(false),
    amount: integer('amount'),
    promisedFor: integer('promised_for'),
    note: text('note'),
  },
  (table) => [
    index('activity_client').on(table.clientId, table.at),
    index('activity_event').on(table.policyNo, table.event, table.eventDate),
    index('activity_kind').on(table.kind, table.day),
  ]
);
