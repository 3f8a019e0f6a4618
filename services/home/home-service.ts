import { between, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import { readBook, type Db } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { birthdaySource, remindersSql } from '@/db/reminder-sql';
import { policies } from '@/db/schema/policies';
import { calendarMonth } from '@/rules/insight/periods';
import type { Day, Paise } from '@/types/policy-types';
import { readList, totalsOf } from '../due/due-entries';
import { readMissingFiles } from '../import/coverage-service';

const countWhereSql = (where: SQL) => sql<number>`count(*) filter (where ${where})`;

async function readCounts(db: Db, today: Day) {
  const { from, to } = calendarMonth(today);
  const isNew = between(policies.doc, from, to);
  const [counts] = await db
    .select({
      policies: count(),
      samples: sql<number>`(select count(*) from ${policies} where is_sample)`,
      lapsed: countWhereSql(eq(statusSql(today), 'Lapsed')),
      newPolicies: countWhereSql(isNew),
      newSumAssured: sql<Paise>`total(${policies.sumAssured}) filter (where ${isNew})`,
      birthdays: sql<number>`(select count(*) from ${remindersSql([birthdaySource([today], today)])})`,
    })
    .from(policies);
  return counts!;
}

/** The figures of Home's tiles, and the portal's files that are not in. */
export const loadHome = (today: Day, leadDays: number) =>
  readBook(async (db) => {
    // SQLite counts while the dues are added up.
    const [dues, missing, counts] = await Promise.all([
      readList.Due(db, today, leadDays),
      readMissingFiles(db, today),
      readCounts(db, today),
    ]);
    return { due: totalsOf(dues), missing, ...counts };
  });

export type HomeFigures = Awaited<ReturnType<typeof loadHome>>;

export const countChanged = () =>
  readBook((db) => db.$count(policies, ne(policies.changeFlag, 'None')));
