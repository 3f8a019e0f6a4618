import { and, eq, lt, sql } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { readProfile } from '@/db/profile-table';
import { isSmsWantedSql, smsKeySql, smsRemindersSql } from '@/db/reminder-sql';
import { smsMessages } from '@/db/schema/reminders';
import { alertMoment, lastAlertDay } from '@/rules/reminders/alert-time';
import { MOST_SMS_TRIES } from '@/rules/reminders/reminders';
import { fromDate } from '@/utils/days';
import { scheduleAlerts } from './alert-service';

/**
 * The statements that the queue needs now; none when it is up to date. They follow from the book
 * and the latest alert time alone, so a missed run is caught up and a repeated one does nothing.
 */
async function planQueue(db: Db, now: Date) {
  const profile = await readProfile(db);
  const today = fromDate(now);
  const runDay = lastAlertDay(now, profile.alertTime);
  const isWanted = isSmsWantedSql(today, profile);
  const { state, tries, openedAt } = smsMessages;

  // A message that has failed keeps its row, and with it its count of tries.
  const isDropped = and(eq(state, 'Queued'), eq(tries, 0), sql`not ${isWanted}`);
  const isRetried = and(
    eq(state, 'Failed'),
    lt(tries, MOST_SMS_TRIES),
    lt(openedAt, alertMoment(runDay, profile.alertTime).getTime()),
    isWanted
  );
  const unqueued = sql`select * from ${smsRemindersSql(today, profile.leadDays, runDay)} as wanted
    where not exists (select 1 from ${smsMessages} where ${smsKeySql} = (key, wanted.kind, wanted.event_date))`;

  const steps = [];
  if (await db.$count(smsMessages, isDropped)) {
    steps.push(db.delete(smsMessages).where(isDropped).getSQL());
  }
  if (await db.$count(smsMessages, isRetried)) {
    steps.push(db.update(smsMessages).set({ state: 'Queued' }).where(isRetried).getSQL());
  }
  if (profile.autoSms && (await db.values(sql`${unqueued} limit 1`)).length > 0) {
    steps.push(sql`insert into ${smsMessages} (policy_id, kind, event_date) ${unqueued}`);
  }
  return steps;
}

async function updateQueue(now: Date) {
  // Every write makes the screens reload and this job run again, so look before writing.
  if ((await readBook((db) => planQueue(db, now))).length === 0) return;
  await changeBook(async (db) => {
    for (const step of await planQueue(db, now)) await db.run(step);
  });
}

/** Updates the SMS queue and the scheduled alerts. A failure of one does not stop the other. */
export async function runDailyJob(now: Date) {
  try {
    await updateQueue(now);
  } finally {
    await scheduleAlerts(now);
  }
}
