import { sql, type SQL } from 'drizzle-orm';
import { keptRead, readBook, type Db } from '@/db/connection';
import { readProfile } from '@/db/profile-table';
import { openedSmsSql, unsentSmsSql } from '@/db/reminder-outbox-sql';
import { readReminders, type ReminderRef } from '@/db/reminder-table';
import { isOnline } from '@/device/network';
import { lastAlertDay } from '@/rules/reminders/alert-time';
import { eventOf } from '@/rules/reminders/reminders';
import type { Day } from '@/types/policy-types';
import type { AutoSms, ReminderKey } from '@/types/reminder-types';
import type { SmsOutcome } from '@/types/sms-types';
import { fromDate } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { openListing } from '@/utils/listing';
import { sendAutoSms } from '../messages/send-service';
import { readLetter } from './letter-service';

export type OutboxList = 'Queued' | 'NoPhone' | 'Failed' | 'Sent';

export interface OutboxView {
  list: OutboxList;
  search: string;
}

/** Birthdays cannot wait, so they lead. */
const unsentRefsSql = (unsent: SQL, where: SQL) =>
  sql`select policy_no, kind, event_date, tries, null from ${unsent} where ${where}
    order by kind <> 'Birthday', event_date, policy_no, kind`;

const sentRefsSql = (search: string) =>
  sql`select policy_no, kind, event_date, 0, sent_at from ${openedSmsSql('Sent', search)} order by sent_at desc, id desc`;

async function readMessages(db: Db, query: SQL, today: Day): Promise<AutoSms[]> {
  const refs = await db.values<[...ReminderRef, tries: number, sentAt: number | null]>(query);
  const reminders = await readReminders(db, refs, today);
  return reminders.map((reminder, at) => ({
    ...reminder,
    tries: refs[at]![3],
    sentAt: refs[at]![4],
  }));
}

/** The message whose composer was opened, and of which nobody has said whether it went. */
async function readUnconfirmed(db: Db, today: Day) {
  const [ref] = await db.values<[...ReminderRef, id: number]>(
    sql`select policy_no, kind, event_date, id from ${openedSmsSql('Unconfirmed')} order by id limit 1`
  );
  return ref && { id: ref[3], ...(await readReminders(db, [ref], today))[0]! };
}

export type UnconfirmedSms = NonNullable<Awaited<ReturnType<typeof readUnconfirmed>>>;

const readCounts = keptRead(async (db, search: string, today: Day, runDay: Day) => {
  const unsent = unsentSmsSql(await readProfile(db), today, runDay, search);
  const groups = await db.values<[OutboxList, number]>(
    sql`select list, count(*) from ${unsent} group by 1
      union all select 'Sent', count(*) from ${openedSmsSql('Sent', search)}`
  );
  return { Queued: 0, NoPhone: 0, Failed: 0, Sent: 0, ...Object.fromEntries(groups) };
});

/** One list of the outbox, the counts of them all, and the message to ask the agent about. */
export async function listOutbox(view: OutboxView, today: Day, runDay: Day) {
  const { list, search } = view;
  const [profile, counts, unconfirmed] = await readBook((db) =>
    Promise.all([
      readProfile(db),
      readCounts(db, search, today, runDay),
      readUnconfirmed(db, today),
    ])
  );
  const refs =
    list === 'Sent'
      ? sentRefsSql(search)
      : unsentRefsSql(unsentSmsSql(profile, today, runDay, search), sql`list = ${list}`);
  const listing = await openListing(JSON.stringify(view), counts[list], (offset, limit) =>
    readBook((db) => readMessages(db, sql`${refs} limit ${limit} offset ${offset}`, today))
  );
  return { view, counts, unconfirmed, listing };
}

/** How many messages wait for the agent, to be sent or to be confirmed. */
export const countWaitingSms = (today: Day, runDay: Day) =>
  readBook(
    async (db) =>
      (await readCounts(db, '', today, runDay)).Queued +
      (await db.$count(openedSmsSql('Unconfirmed')))
  );

/** Which of the queued messages to send: those that match a search, or one alone. */
export interface SmsChoice {
  search?: string;
  only?: ReminderKey;
}

async function takeFromQueue(db: Db, now: Date, { search, only }: SmsChoice) {
  const today = fromDate(now);
  if (await readUnconfirmed(db, today)) {
    throw new AgentError('First say whether the last message was sent.');
  }
  const profile = await readProfile(db);
  const unsent = unsentSmsSql(profile, today, lastAlertDay(now, profile.alertTime), search);
  const isChosen = only
    ? sql`policy_no = ${Number(only.policyNo)} and kind = ${only.kind}`
    : sql`true`;
  const [next] = await readMessages(
    db,
    sql`${unsentRefsSql(unsent, sql`list = 'Queued' and ${isChosen}`)} limit 1`,
    today
  );
  if (!next) return null;
  const about = eventOf(next);
  const { message } = await readLetter(db, next, about, today);
  return { about, phone: message.phone!, body: message.sms };
}

/**
 * Opens the composer for the next queued message, worded now. Null means that there was none. After
 * Unknown, the message waits for the agent's word.
 */
export async function sendQueuedSms(now: Date, choice: SmsChoice = {}): Promise<SmsOutcome | null> {
  if (!(await isOnline())) throw new AgentError('The phone is offline. Messages stay queued.');
  return sendAutoSms((db) => takeFromQueue(db, now, choice), now);
}
