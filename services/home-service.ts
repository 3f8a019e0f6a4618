import { between, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { celebrantsSql } from '@/db/reminder-sql';
import { policies } from '@/db/schema/policies';
import { calendarMonth } from '@/rules/periods';
import type { Day, Paise } from '@/types/policy-types';
import { loadDueTotals } from './due-service';

const countOf = (where: SQL) => sql<number>`count(*) filter (where ${where})`;

/** The figures of Home's tiles. */
export async function loadHome(today: Day, leadDays: number) {
  const { from, to } = calendarMonth(today);
  const isNew = between(policies.doc, from, to);
  const [due, [book]] = await Promise.all([
    loadDueTotals(today, leadDays),
    readBook((db) =>
      db
        .select({
          policies: count(),
          samples: countOf(eq(policies.isSample, true)),
          changed: countOf(ne(policies.changeFlag, 'None')),
          lapsed: countOf(eq(statusSql(today), 'Lapsed')),
          newPolicies: countOf(isNew),
          newSumAssured: sql<Paise>`total(${policies.sumAssured}) filter (where ${isNew})`,
          birthdays: sql<number>`(select count(*) from ${celebrantsSql([today])})`,
        })
        .from(policies)
    ),
  ]);
  return { due, ...book! };
}

export type HomeFigures = Awaited<ReturnType<typeof loadHome>>;
