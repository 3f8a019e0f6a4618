import { and, eq, gte, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import { birthDatesOn } from '@/rules/reminders/birthdays';
import { MATURITY_SMS_DAYS } from '@/rules/reminders/reminders';
import type { Day } from '@/types/policy-types';
import { addDays } from '@/utils/days';
import { isDueSql, statusSql } from './policy-sql';
import { policies } from './schema/policies';
import { smsMessages } from './schema/reminders';

// Reminders are not stored. These subqueries read them from the policies, so they are never stale.

export const countWhereSql = (where: SQL) => sql<number>`count(*) filter (where ${where})`;

/** A date of birth as MMDD. */
export const birthDateSql = sql<number>`${policies.dob} % 10000`;

/**
 * One person is one name and date of birth, however many policies they hold. The date comes first,
 * or SQLite would walk the whole book through the index of names.
 */
const personSql = sql`${policies.dob}, ${policies.nameKey}`;

const hasBirthdaySql = (days: readonly Day[]) => inArray(birthDateSql, days.flatMap(birthDatesOn));

/** A `birth_date` (MMDD) for each person who has a birthday on one of these days. */
export const celebrantsSql = (days: readonly Day[]) =>
  sql`(select ${birthDateSql} as birth_date from ${policies} where ${hasBirthdaySql(days)} group by ${personSql})`;

const mayAutoSmsSql = (today: Day) =>
  and(eq(policies.isSample, false), ne(statusSql(today), 'Lapsed'))!;

/**
 * One policy to stand for each person who has a birthday on one of these days. A policy whose
 * greeting was opened today keeps the place, so that the person is not greeted through another.
 */
export function birthdayPoliciesSql(days: readonly Day[], today: Day) {
  const wasOpened = and(
    eq(smsMessages.policyId, policies.id),
    eq(smsMessages.kind, 'Birthday'),
    eq(smsMessages.eventDate, today),
    ne(smsMessages.state, 'Queued')
  );
  return sql`(select * from (
    select ${policies.id}, ${policies.policyNo}, ${policies.nameKey}, ${birthDateSql} as birth_date,
      ${mayAutoSmsSql(today)} as may_sms,
      row_number() over (partition by ${personSql} order by
        exists (select 1 from ${smsMessages} where ${wasOpened}) desc,
        ${mayAutoSmsSql(today)} desc, ${policies.phone} is null, ${policies.policyNo}) as place
    from ${policies} where ${hasBirthdaySql(days)}
  ) where place = 1)`;
}

export const hasMaturityReminderSql = (horizon: Day) =>
  and(lte(policies.maturityDate, horizon), ne(policies.baseStatus, 'Surrendered'))!;

/** The due and maturity reminders up to `horizon`, as `key`, `kind` and `event_date`. */
function eventsSql(key: SQL, today: Day, horizon: Day, onDues?: SQL, onMaturities?: SQL) {
  return sql`select ${key} as key, 'Due' as kind, ${policies.fup} as event_date
    from ${policies} where ${and(isDueSql(today, horizon), onDues)}
    union all select ${key}, 'Maturity', ${policies.maturityDate}
    from ${policies} where ${and(hasMaturityReminderSql(horizon), onMaturities)}`;
}

/** The due and maturity reminders, with the policy number as `key`. */
export const remindersSql = (today: Day, leadDays: number) =>
  sql`(${eventsSql(sql`${policies.policyNo}`, today, addDays(today, leadDays))})`;

/**
 * The reminders that call for an automatic SMS today, with the policy's id as `key`. With a
 * `runDay` of yesterday, only those that yesterday's job would already have found.
 */
export function smsRemindersSql(today: Day, leadDays: number, runDay = today) {
  const maySms = mayAutoSmsSql(today);
  const isRecent = gte(policies.maturityDate, addDays(today, -MATURITY_SMS_DAYS));
  const horizon = addDays(runDay, leadDays);
  return sql`(select * from (
    ${eventsSql(sql`${policies.id}`, today, horizon, maySms, and(isRecent, maySms))}
    union all select id, 'Birthday', ${today}
    from ${birthdayPoliciesSql(runDay === today ? [today] : [], today)} where may_sms))`;
}

export const smsKeySql = sql`(${smsMessages.policyId}, ${smsMessages.kind}, ${smsMessages.eventDate})`;

/** Whether a message's reminder still stands: not paid, not past, and auto-SMS is still on. */
export const isSmsWantedSql = (today: Day, profile: { autoSms: boolean; leadDays: number }) =>
  profile.autoSms ? sql`${smsKeySql} in ${smsRemindersSql(today, profile.leadDays)}` : sql`false`;
