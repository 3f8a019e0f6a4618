import { and, between, eq, inArray, lt, ne, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { benefitYears } from '@/rules/reminders/benefits';
import { birthDatesOn } from '@/rules/reminders/birthdays';
import { PAYOUT_LISTED_DAYS } from '@/rules/reminders/reminders';
import type { Day } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import type { ReminderKind } from '@/types/reminder-types';
import { addDays } from '@/utils/days';
import { hasDiedSql } from './activity-marks';
import { hasActivitySql } from './activity-sql';
import { isDueSql, searchSql, statusSql } from './policy-sql';
import { activity } from './schema/activity';
import { clients } from './schema/clients';
import { policies } from './schema/policies';

// Reminders are not stored. These queries read them from the book and the log, so they are never stale.

const p = policies;

/** One kind of reminder: the rows of `from` that meet `where`, each with a policy and a date. */
export interface ReminderSource {
  event: ReminderKind;
  eventDate: SQL;
  from: SQL;
  where: SQL;
}

export type LeadDays = Pick<AgentProfile, 'leadDays' | 'benefitLeadDays'>;

export const dueSource = (today: Day, horizon: Day): ReminderSource => ({
  event: 'Due',
  eventDate: sql`${p.fup}`,
  from: sql`${p}`,
  where: isDueSql(today, horizon),
});

// The plus keeps SQLite on the policy's index, and off that of the kind.
const isDoneSql = sql`+${activity.kind} = 'Done'`;

const untilDone = (source: ReminderSource): ReminderSource => ({
  ...source,
  where: and(source.where, not(hasActivitySql(source, isDoneSql)))!,
});

export const maturitySource = (from: Day, to: Day) =>
  untilDone({
    event: 'Maturity',
    eventDate: sql`${p.maturityDate}`,
    from: sql`${p}`,
    where: and(
      between(p.maturityDate, from, to),
      notInArray(p.baseStatus, ['Surrendered', 'Closed'])
    )!,
  });

/** Only a policy in force pays a survival benefit. One on the day of maturity is the maturity. */
export function benefitSource(today: Day, from: Day, to: Day) {
  const years = benefitYears();
  const rows = sql.raw(years.map(({ planNo, year }) => `(${planNo}, ${year})`).join());
  const year = sql`benefit.column2`;
  const eventDate = sql`(${p.doc} + ${year} * 10000 - (${p.doc} % 10000 = 229 and ${year} % 4 > 0))`;
  return untilDone({
    event: 'Benefit',
    eventDate,
    from: sql`${p} cross join (values ${rows}) as benefit on benefit.column1 = ${p.planNo}`,
    where: and(
      inArray(p.planNo, [...new Set(years.map(({ planNo }) => planNo))]),
      eq(statusSql(today), 'InForce'),
      between(eventDate, from, to),
      sql`(${eventDate} >= ${p.maturityDate}) is not true`
    )!,
  });
}

/** Maturities and survival benefits, as the job of `runDay` finds them. */
export function payoutSources(
  today: Day,
  lead: LeadDays,
  runDay = today,
  pastDays = PAYOUT_LISTED_DAYS
) {
  const from = addDays(today, -pastDays);
  return [
    maturitySource(from, addDays(runDay, lead.leadDays)),
    benefitSource(today, from, addDays(runDay, lead.benefitLeadDays)),
  ];
}

/** Neither a sample nor lapsed, now or by the time that it matured. */
export const isLiveSql = (today: Day) =>
  sql`(${or(
    eq(p.isSample, true),
    eq(p.baseStatus, 'Lapsed'),
    lt(p.lapsedAfter, sql`min(${today}, coalesce(${p.maturedAfter}, ${today}))`)
  )} is not true)`;

/**
 * One row for each client who has a birthday on one of these days, on a live policy where there is
 * one, and never on a Closed one.
 */
export function birthdaySource(days: readonly Day[], today: Day, search = ''): ReminderSource {
  const dates = days.flatMap((day) => birthDatesOn(day).map((date) => ({ date, day })));
  const birthDate = sql`${clients.dob} % 10000`;
  const theirs = (where?: SQL) => sql`from ${p} where ${and(eq(p.clientId, clients.id), where)}`;
  return {
    event: 'Birthday',
    eventDate: sql`(case ${birthDate} ${sql.raw(dates.map(({ date, day }) => `when ${date} then ${day}`).join(' '))} end)`,
    from: sql`${clients} cross join ${p} on ${p.policyNo} =
      (select ${p.policyNo} ${theirs(ne(p.baseStatus, 'Closed'))} order by ${isLiveSql(today)} desc, ${p.policyNo})`,
    where: and(
      inArray(
        birthDate,
        dates.map(({ date }) => date)
      ),
      not(hasDiedSql(clients.id)),
      search ? sql`exists (select 1 ${theirs(searchSql(search))})` : undefined
    )!,
  };
}

/** The sources' reminders as one table of `policy_no`, `kind`, `event_date` and `name_key`. */
export const remindersSql = (sources: ReminderSource[], more?: (source: ReminderSource) => SQL) =>
  sql`(${sql.join(
    sources.map(
      (source) => sql`select ${p.policyNo} as policy_no, ${source.event} as kind,
        ${source.eventDate} as event_date, ${more?.(source) ?? sql`${p.nameKey} as name_key`}
        from ${source.from} where ${source.where}`
    ),
    sql` union all `
  )})`;

export const narrowed = (source: ReminderSource, ...wheres: (SQL | undefined)[]) => ({
  ...source,
  where: and(source.where, ...wheres)!,
});
