import { sql, type SQL } from 'drizzle-orm';
import { valueList } from '@/db/bulk';
import { readBook } from '@/db/connection';
import { birthdayPoliciesSql, celebrantsSql, countWhereSql, remindersSql } from '@/db/reminder-sql';
import { readReminders, type ReminderRef } from '@/db/reminder-table';
import { birthDatesOn } from '@/rules/reminders/birthdays';
import type { Day } from '@/types/policy-types';
import type { Bucket } from '@/types/reminder-types';
import { daysFrom } from '@/utils/day-runs';
import { openListing } from '@/utils/listing';

export type ReminderList = Bucket | 'BirthdaysToday' | 'BirthdaysUpcoming';

const bucketSql = (bucket: Bucket, today: Day) =>
  sql`event_date ${sql.raw({ Upcoming: '>', Today: '=', Overdue: '<' }[bucket])} ${today}`;

function readCounts(today: Day, leadDays: number): Promise<Record<ReminderList, number>> {
  const inBucket = (bucket: Bucket) => countWhereSql(bucketSql(bucket, today));
  const isToday = sql`birth_date in ${valueList(birthDatesOn(today))}`;
  return readBook(async (db) => {
    const [events] = await db
      .select({
        Upcoming: inBucket('Upcoming'),
        Today: inBucket('Today'),
        Overdue: inBucket('Overdue'),
      })
      .from(remindersSql(today, leadDays));
    const [birthdays] = await db
      .select({
        BirthdaysToday: countWhereSql(isToday),
        BirthdaysUpcoming: countWhereSql(sql`not ${isToday}`),
      })
      .from(celebrantsSql(daysFrom(today, leadDays + 1)));
    return { ...events!, ...birthdays! };
  });
}

/** A list's `ReminderRef`s, nearest to today first. */
function refsSql(list: ReminderList, today: Day, leadDays: number): SQL {
  if (list === 'BirthdaysToday' || list === 'BirthdaysUpcoming') {
    const days = list === 'BirthdaysToday' ? [today] : daysFrom(today, leadDays + 1).slice(1);
    return sql`select policy_no, 'Birthday', null from ${birthdayPoliciesSql(days, today)}
      order by birth_date < ${birthDatesOn(today)[0]}, birth_date, name_key, policy_no`;
  }
  return sql`select * from ${remindersSql(today, leadDays)} where ${bucketSql(list, today)}
    order by abs(event_date - ${today}), key, kind`;
}

/** Opens reminders, given as a query for their `ReminderRef`s, as a list that is read in pages. */
export const openReminders = (key: string, count: number, refs: SQL, today: Day) =>
  openListing(key, count, (offset, limit) =>
    readBook(async (db) =>
      readReminders(
        db,
        await db.values<ReminderRef>(sql`${refs} limit ${limit} offset ${offset}`),
        today
      )
    )
  );

/** One list of the Reminders tab, with the counts of them all. */
export async function listReminders(list: ReminderList, today: Day, leadDays: number) {
  const counts = await readCounts(today, leadDays);
  const listing = await openReminders(list, counts[list], refsSql(list, today, leadDays), today);
  return { list, counts, listing };
}
