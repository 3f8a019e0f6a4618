import { and, gte, sql } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { isDueSql } from '@/db/policy-sql';
import { celebrantsSql, hasMaturityReminderSql } from '@/db/reminder-sql';
import { policies } from '@/db/schema/policies';
import { birthDatesOn } from '@/rules/reminders/birthdays';
import type { Day } from '@/types/policy-types';
import type { DayCounts } from '@/types/reminder-types';
import { addDays } from '@/utils/days';

type Group = [date: number, count: number, lastDay: Day];

const total = (groups: Group[], matches: (date: number) => boolean) =>
  groups.reduce((sum, [date, count]) => (matches(date) ? sum + count : sum), 0);

/**
 * What each of these days, given in order, will hold if the book stays as it is. SQLite groups the
 * policies by date, so a few hundred rows stand for a book of any size.
 */
export async function countDays(days: Day[], leadDays: number): Promise<DayCounts[]> {
  const first = days[0]!;
  const horizon = addDays(days.at(-1)!, leadDays);
  const p = policies;
  const [dueGroups, maturityGroups, birthdayGroups] = await readBook(async (db) => [
    // A policy stops being due when it lapses or matures.
    await db.values<Group>(
      sql`select ${p.fup}, count(*), min(${p.lapsedAfter}, ${p.maturedAfter})
        from ${p} where ${isDueSql(first, horizon)} group by 1, 3`
    ),
    await db.values<Group>(
      sql`select ${p.maturityDate}, count(*) from ${p}
        where ${and(gte(p.maturityDate, first), hasMaturityReminderSql(horizon))} group by 1`
    ),
    await db.values<Group>(sql`select birth_date, count(*) from ${celebrantsSql(days)} group by 1`),
  ]);
  return days.map((day) => {
    const until = addDays(day, leadDays);
    const inForce = dueGroups!.filter(([, , lastDay]) => day <= lastDay);
    return {
      day,
      dues: total(inForce, (fup) => fup <= until),
      duesToday: total(inForce, (fup) => fup === day),
      overdue: total(inForce, (fup) => fup < day),
      maturities: total(maturityGroups!, (date) => day <= date && date <= until),
      birthdays: total(birthdayGroups!, (date) => birthDatesOn(day).includes(date)),
    };
  });
}
