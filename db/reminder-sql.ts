import { and, sql, type SQL } from 'drizzle-orm';
import { birthDatesOn } from '@/rules/birthdays';
import type { Day } from '@/types/policy-types';
import { valueList } from './bulk';
import { policies } from './schema/policies';

/** A date of birth as MMDD. */
export const birthDateSql = sql<number>`${policies.dob} % 10000`;

/** One person is one name and date of birth, however many policies they hold. */
export const personSql = sql`${policies.nameKey}, ${policies.dob}`;

/** The policies whose holder has a birthday on one of these days. */
export const hasBirthdaySql = (days: readonly Day[]) =>
  sql`${birthDateSql} in ${valueList(days.flatMap(birthDatesOn))}`;

/** A subquery with a `dob` for each person who has a birthday on one of these days. */
export const celebrantsSql = (days: readonly Day[], where?: SQL) =>
  sql`(select ${policies.dob} from ${policies} where ${and(hasBirthdaySql(days), where)} group by ${personSql})`;
