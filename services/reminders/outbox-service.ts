import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { readProfile } from '@/db/profile-table';
import { countWhereSql, isSmsWantedSql } from '@/db/reminder-sql';
import { readReminders, type ReminderRef } from '@/db/reminder-table';
import { policies } from '@/db/schema/policies';
import { smsMessages } from '@/db/schema/reminders';
import { isOnline } from '@/device/network';
import { smsSender } from '@/device/sms-sender';
import { composeMessage } from '@/rules/messages/messages';
import type { Day } from '@/types/policy-types';
import type { Reminder, SmsKey } from '@/types/reminder-types';
import type { SmsOutcome } from '@/types/sms-types';
import { fromDate } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { readTemplates } from '../messages/template-service';
import { openReminders } from './reminder-service';

export type OutboxList = 'Queued' | 'NoPhone' | 'Failed' | 'Sent';

const { policyId, kind, eventDate, state, tries, openedAt } = smsMessages;
const withPolicies = sql`${smsMessages} join ${policies} on ${eq(policies.id, policyId)}`;
const isUnconfirmed = eq(state, 'Unconfirmed');

export const smsKeyOf = ({ policy, kind, eventDate }: Reminder): SmsKey => ({
  policyId: policy.id,
  kind,
  eventDate,
});

const keySql = (key: SmsKey) =>
  and(eq(policyId, key.policyId), eq(kind, key.kind), eq(eventDate, key.eventDate))!;

/** A message that is no longer wanted is in no list, even before the daily job has dropped it. */
const readShown = async (db: Db, today: Day) =>
  or(eq(state, 'Sent'), isSmsWantedSql(today, await readProfile(db)))!;

const LISTS: Record<OutboxList, SQL> = {
  Queued: and(eq(state, 'Queued'), isNotNull(policies.phone))!,
  NoPhone: and(eq(state, 'Queued'), isNull(policies.phone))!,
  Failed: eq(state, 'Failed'),
  Sent: eq(state, 'Sent'),
};

/** Birthdays cannot wait, so they lead. A message that was opened and not sent goes to the back. */
const QUEUE_ORDER = sql`${openedAt} nulls first, ${kind} <> 'Birthday', ${eventDate}, ${policies.policyNo}, ${kind}`;

const refsSql = (where: SQL, order = QUEUE_ORDER) =>
  sql`select ${policies.policyNo}, ${kind}, ${eventDate} from ${withPolicies} where ${where} order by ${order}`;

async function readFirst(db: Db, where: SQL, today: Day): Promise<Reminder | undefined> {
  const refs = await db.values<ReminderRef>(sql`${refsSql(where)} limit 1`);
  return (await readReminders(db, refs, today))[0];
}

/** One list of the outbox, the counts of them all, and the message to ask the agent about. */
export async function listOutbox(list: OutboxList, today: Day) {
  const { isShown, counts, unconfirmed } = await readBook(async (db) => {
    const isShown = await readShown(db, today);
    const [counts] = await db
      .select({
        Queued: countWhereSql(LISTS.Queued),
        NoPhone: countWhereSql(LISTS.NoPhone),
        Failed: countWhereSql(LISTS.Failed),
        Sent: countWhereSql(LISTS.Sent),
      })
      .from(withPolicies)
      .where(isShown);
    return { isShown, counts: counts!, unconfirmed: await readFirst(db, isUnconfirmed, today) };
  });
  const refs = refsSql(
    and(LISTS[list], isShown)!,
    list === 'Sent' ? sql`${openedAt} desc` : QUEUE_ORDER
  );
  const listing = await openReminders(list, counts[list], refs, today);
  return { list, counts, unconfirmed, listing };
}

/** How many messages wait for the agent, to be sent or to be confirmed. */
export const countWaitingSms = (today: Day) =>
  readBook(async (db) =>
    db.$count(withPolicies, or(isUnconfirmed, and(LISTS.Queued, await readShown(db, today))))
  );

/**
 * Words a queued message and marks it Unconfirmed. That is stored before the composer opens: a
 * phone may close the app meanwhile, and the agent must then be asked, not made to send it again.
 */
const takeFromQueue = (now: Date, only?: SmsKey) =>
  changeBook(async (db) => {
    if (await db.$count(smsMessages, isUnconfirmed)) {
      throw new AgentError('First say whether the last message was sent.');
    }
    const today = fromDate(now);
    const isReady = and(LISTS.Queued, only && keySql(only), await readShown(db, today))!;
    const reminder = await readFirst(db, isReady, today);
    if (!reminder) return null;
    const key = smsKeyOf(reminder);
    await db
      .update(smsMessages)
      .set({ state: 'Unconfirmed', openedAt: now.getTime() })
      .where(keySql(key));
    const context = { profile: await readProfile(db), templates: await readTemplates(db), today };
    const body = composeMessage(reminder.kind, reminder.policy, context, 'sms');
    return { key, phone: reminder.policy.phone!, body };
  });

const settle = (key: SmsKey, change: { state: 'Sent' | 'Queued' | 'Failed'; tries?: SQL }) =>
  changeBook((db) =>
    db
      .update(smsMessages)
      .set(change)
      .where(and(keySql(key), isUnconfirmed))
  );

/** Records whether an opened message went. One that did not is queued again, and has used no try. */
export const confirmSms = (key: SmsKey, wasSent: boolean) =>
  settle(key, { state: wasSent ? 'Sent' : 'Queued' });

/**
 * Opens the composer for the next queued message, or for `only` that one. Null means that there
 * was none. After Unknown, the message waits for `confirmSms`.
 */
export async function sendQueuedSms(now: Date, only?: SmsKey): Promise<SmsOutcome | null> {
  if (!(await isOnline())) throw new AgentError('The phone is offline. Messages stay queued.');
  const message = await takeFromQueue(now, only);
  if (!message) return null;
  const outcome = await smsSender.send(message.phone, message.body).catch(async (error) => {
    await settle(message.key, { state: 'Failed', tries: sql`${tries} + 1` });
    throw error;
  });
  if (outcome !== 'Unknown') await confirmSms(message.key, outcome === 'Sent');
  return outcome;
}
