import { sql } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { readProfile } from '@/db/profile-table';
import {
  benefitSource,
  birthdaySource,
  dueSource,
  maturitySource,
  remindersSql,
} from '@/db/reminder-sql';
import { policies } from '@/db/schema/policies';
import type { Day } from '@/types/policy-types';
import type { DayCounts, ReminderKind } from '@/types/reminder-types';
import { addDays } from '@/utils/days';
import { countPromises } from '../due/today-service';

type Group = [kind: ReminderKind, date: Day, lastDay: Day, count: number];

/** A due or a survival benefit ends when its policy lapses or matures. */
const lastDaySql = (kind: ReminderKind, until: Day) =>
  kind === 'Due' || kind === 'Benefit'
    ? sql`min(${until}, coalesce(${policies.lapsedAfter}, ${until}), coalesce(${policies.maturedAfter}, ${until})) as last_day`
    : sql`${until} as last_day`;

/**
 * What each of these days, given in order, will hold if the book stays as it is. SQLite groups the
 * reminders by date, so a few hundred rows stand for a book of any size.
 */
export const countDays = (days: Day[]) =>
  readBook(async (db) => {
    const { leadDays, benefitLeadDays } = await readProfile(db);
    const [first, last] = [days[0]!, days.at(-1)!];
    const reminders = remindersSql(
      [
        dueSource(first, addDays(last, leadDays)),
        maturitySource(first, addDays(last, leadDays)),
        benefitSource(first, first, addDays(last, benefitLeadDays)),
        birthdaySource(days, first),
      ],
      ({ event }) => lastDaySql(event, last)
    );
    const groups = await db.values<Group>(
      sql`select kind, event_date, last_day, count(*) from ${reminders} group by 1, 2, 3`
    );
    const promises = await countPromises(db, days);
    return days.map((day, index): DayCounts => {
      const total = (kind: ReminderKind, from: Day, to: Day) =>
        groups.reduce(
          (sum, group) =>
            group[0] === kind && from <= group[1] && group[1] <= to && day <= group[2]
              ? sum + group[3]
              : sum,
          0
        );
      const until = addDays(day, leadDays);
      return {
        promises: promises[index]!,
        dues: total('Due', 0, until),
        duesToday: total('Due', day, day),
        overdue: total('Due', 0, day - 1),
        maturities: total('Maturity', day, until),
        benefits: total('Benefit', day, addDays(day, benefitLeadDays)),
        birthdays: total('Birthday', day, day),
      };
    });
  });
