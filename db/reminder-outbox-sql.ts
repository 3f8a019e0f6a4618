import { and, eq, gte, not, sql } from 'drizzle-orm';
import { alertMoment } from '@/rules/reminders/alert-time';
import { MOST_SMS_TRIES, PAYOUT_SMS_DAYS } from '@/rules/reminders/auto-sms';
import type { Day } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import { addDays } from '@/utils/days';
import { hasDiedSql, isPaidLatelySql } from './activity-marks';
import { countActivitySql, hasActivitySql, isAutoSmsSql, mayAutoSmsSql } from './activity-sql';
import { ofClientSql, searchSql } from './policy-sql';
import {
  birthdaySource,
  dueSource,
  isLiveSql,
  narrowed,
  payoutSources,
  remindersSql,
} from './reminder-sql';
import { activity } from './schema/activity';
import { clients } from './schema/clients';
import { payments } from './schema/payments';
import { policies } from './schema/policies';

// The SMS queue is not stored either: it is the reminders of the job's latest run, less what the log
// shows as dealt with. So a missed run is caught up, a repeated one adds nothing, and a sync writes nothing.

const NO_SMS = sql`(select 0 as policy_no, '' as kind, 0 as event_date, 0 as tries, '' as list where false)`;

/**
 * The automatic SMS that have not gone, as a table of `policy_no`, `kind`, `event_date`, `tries` and
 * `list`. `runDay` is the latest day whose alert time has come.
 */
export function unsentSmsSql(profile: AgentProfile, today: Day, runDay: Day, search = '') {
  if (!profile.autoSms) return NO_SMS;
  const dues = dueSource(today, addDays(runDay, profile.leadDays));
  const isJustPaid = and(eq(payments.policyNo, policies.policyNo), isPaidLatelySql(today));
  const sources = [
    narrowed(dues, sql`not exists (select 1 from ${payments} where ${isJustPaid})`),
    ...payoutSources(today, profile, runDay, PAYOUT_SMS_DAYS),
  ].map((source) => narrowed(source, not(hasDiedSql(policies.clientId)), searchSql(search)));
  if (runDay === today) sources.push(birthdaySource([today], today, search));

  const hasFailed = eq(activity.delivery, 'Failed');
  const isSinceRun = gte(activity.at, alertMoment(runDay, profile.alertTime).getTime());
  return remindersSql(
    sources.map((source) => narrowed(source, isLiveSql(today), mayAutoSmsSql(source, today))),
    (source) => {
      const tries = countActivitySql(source, hasFailed);
      return sql`${tries} as tries, case
        when ${tries} >= ${MOST_SMS_TRIES} or ${hasActivitySql(source, and(hasFailed, isSinceRun)!)} then 'Failed'
        when ${ofClientSql(clients.phone)} is null then 'NoPhone' else 'Queued' end as list`;
    }
  );
}

/** The automatic SMS that were opened, with `sent_at`. Those of a deleted policy are left out. */
export const openedSmsSql = (delivery: 'Sent' | 'Unconfirmed', search = '') =>
  sql`(select ${policies.policyNo} as policy_no, ${activity.event} as kind,
    ${activity.eventDate} as event_date, ${activity.at} as sent_at, ${activity.id} as id
    from ${activity} cross join ${policies} on ${eq(policies.policyNo, activity.policyNo)}
    where ${and(isAutoSmsSql, eq(activity.delivery, delivery), searchSql(search))})`;
