import { between, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { birthdaySource, remindersSql } from '@/db/reminder-sql';
import { policies } from '@/db/schema/policies';
import { calendarMonth } from '@/rules/insight/periods';
import type { Day, Paise } from '@/types/policy-types';
import { loadDueTotals } from '../due/due-service';
import { loadMissingFiles } from '../import/coverage-service';

const countWhereSql = (where: SQL) => sql<number>`count(*) filter (where ${where})`;

/** The figures of Home's tiles, and the portal's files that are not in. */
export async function loadHome(today: Day, leadDays: number) {
  const { from, to } = calendarMonth(today);
  const isNew = between(policies.doc, from, to);
  const [due, missing, [book]] = await Promise.all([
    loadDueTotals(today, leadDays),
    loadMissingFiles(today),
    readBook((db) =>
      db
        .select({
          policies: count(),
          samples: db.$count(policies, sql`${policies.isSample}`),
          lapsed: countWhereSql(eq(statusSql(today), 'Lapsed')),
          newPolicies: countWhereSql(isNew),
          newSumAssured: sql<Paise>`total(${policies.sumAssured}) filter (where ${isNew})`,
          birthdays: sql<number>`(select count(*) from ${remindersSql([birthdaySource([today], today)])})`,
        })
        .from(policies)
    ),
  ]);
  return { due, missing, ...book! };
}

export type HomeFigures = Awaited<ReturnType<typeof loadHome>>;

export const countChanged = () =>
  readBook((db) => db.$count(policies, ne(policies.changeFlag, 'None')));
