import { sql } from 'drizzle-orm';
import { forgetActivity, recordActivity } from '@/db/activity-table';
import { changeBook, keptRead, readBook, type Db } from '@/db/connection';
import { searchSql } from '@/db/policy-sql';
import { readProfile } from '@/db/profile-table';
import {
  birthdaySource,
  dueSource,
  narrowed,
  payoutSources,
  remindersSql,
} from '@/db/reminder-sql';
import { readReminders, type ReminderRef } from '@/db/reminder-table';
import { bucketOf } from '@/rules/due/dues';
import { eventOf } from '@/rules/reminders/reminders';
import type { Bucket } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import type { Reminder } from '@/types/reminder-types';
import { daysFrom } from '@/utils/day-runs';
import { addDays } from '@/utils/days';
import { openListing } from '@/utils/listing';

export type ReminderList = Bucket | 'BirthdaysToday' | 'BirthdaysUpcoming';

export const REMINDER_TOPICS = ['All', 'Dues', 'Money coming'] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

export interface ReminderView {
  list: ReminderList;
  /** Narrows the lists of dues, maturities and benefits. */
  topic: ReminderTopic;
  search: string;
}

async function readTables(db: Db, topic: ReminderTopic, search: string, today: Day) {
  const profile = await readProfile(db);
  const sources = [
    ...(topic === 'Money coming' ? [] : [dueSource(today, addDays(today, profile.leadDays))]),
    ...(topic === 'Dues' ? [] : payoutSources(today, profile)),
  ];
  return {
    events: remindersSql(sources.map((source) => narrowed(source, searchSql(search)))),
    birthdays: remindersSql([birthdaySource(daysFrom(today, profile.leadDays + 1), today, search)]),
  };
}

/** How many reminders of each list fall on each date. */
const readDates = keptRead(async (db, topic: ReminderTopic, search: string, today: Day) => {
  const tables = await readTables(db, topic, search, today);
  const groups = await db.values<[isBirthday: number, date: Day, count: number]>(
    sql`select false, event_date, count(*) from ${tables.events} group by 2
      union all select true, event_date, count(*) from ${tables.birthdays} group by 2`
  );
  return groups.map(([isBirthday, date, count]) => {
    const birthdays = date === today ? 'BirthdaysToday' : 'BirthdaysUpcoming';
    const list: ReminderList = isBirthday ? birthdays : bucketOf(date, today);
    return { list, date, count };
  });
});

/** One list of the Reminders tab, nearest to today first, with the counts of them all. */
export async function listReminders(view: ReminderView, today: Day) {
  const { list, topic, search } = view;
  const [groups, tables] = await readBook((db) =>
    Promise.all([readDates(db, topic, search, today), readTables(db, topic, search, today)])
  );
  const counts = { Upcoming: 0, Today: 0, Overdue: 0, BirthdaysToday: 0, BirthdaysUpcoming: 0 };
  for (const group of groups) counts[group.list] += group.count;
  const dates = groups.filter((group) => group.list === list).map(({ date }) => date);
  const refs = sql`select policy_no, kind, event_date
    from ${list.startsWith('Birthdays') ? tables.birthdays : tables.events}
    where event_date between ${Math.min(...dates)} and ${Math.max(...dates)}
    order by abs(event_date - ${today}), name_key, policy_no, kind`;
  const listing = await openListing(JSON.stringify(view), counts[list], (offset, limit) =>
    readBook(async (db) => {
      const page = await db.values<ReminderRef>(sql`${refs} limit ${limit} offset ${offset}`);
      return readReminders(db, page, today);
    })
  );
  return { view, counts, listing };
}

/** Ticks a reminder as done, or skips its automatic SMS. Returns the way to take that back. */
export async function dismissReminder(reminder: Reminder, kind: 'Done' | 'Skip') {
  const ids = await changeBook((db) =>
    recordActivity(db, { kind, isAutoSms: kind === 'Skip' }, [eventOf(reminder)])
  );
  return () => changeBook((db) => forgetActivity(db, ids));
}
