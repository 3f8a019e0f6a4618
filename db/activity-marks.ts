import { and, between, eq, gte, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Marks } from '@/rules/due/holds';
import { oldestStandingPromise } from '@/rules/due/promises';
import { quietRange } from '@/rules/due/quiet';
import { OWING_STATUSES } from '@/rules/policies/status';
import type { Day } from '@/types/policy-types';
import { isLatelySql, isSentSql, NEXT_DUE, promisedForSql } from './activity-sql';
import { readTuples } from './bulk';
import { keptRead, type Db } from './connection';
import { statusSql } from './policy-sql';
import { activity } from './schema/activity';
import { payments } from './schema/payments';
import { policies } from './schema/policies';

// What the log says of all unpaid premiums at once. It starts from the log's recent rows, so its cost
// follows the agent's week and not the size of the book.

const a = activity;

/** A skip in a round holds for that day. One in the outbox is another matter, and stays. */
export const isRoundSkipSql = and(eq(a.kind, 'Skip'), eq(a.isAutoSms, false), eq(a.event, 'Due'))!;

const IS_DEATH_CLAIM = sql`claim.base_status = 'Closed' and claim.stated_status = 'DeathClaim'`;

/** Whether any policy of the client is a death claim. */
export const hasDiedSql = (clientId: number | SQLWrapper) =>
  sql`exists (select 1 from policies claim where claim.client_id = ${clientId} and ${IS_DEATH_CLAIM})`;

const readOfDead = keptRead(async (db) => {
  const from = sql`from ${policies} where ${policies.clientId} in (select claim.client_id from policies claim where ${IS_DEATH_CLAIM})`;
  return (await readTuples<[number]>(db, [policies.policyNo], from)).flat();
});

/** A payment that the agent has lately marked. */
export function isPaidLatelySql(today: Day) {
  const { from, to } = quietRange(today);
  return and(eq(payments.source, 'agent'), between(payments.knownOn, from, to))!;
}

const readPaidLately = keptRead(async (db, today: Day) => {
  const from = sql`from ${payments} where ${isPaidLatelySql(today)}`;
  return (await readTuples<[number]>(db, [payments.policyNo], from)).flat();
});

export interface OpenPromise {
  number: number;
  clientId: number;
  promisedFor: Day;
}

export const readOpenPromises = keptRead(async (db, today: Day): Promise<OpenPromise[]> => {
  const [promisedFor, oldest] = [promisedForSql(NEXT_DUE), oldestStandingPromise(today)];
  const isRecent = and(eq(a.kind, 'Promise'), gte(a.promisedFor, oldest));
  const rows = await readTuples<[number, number, Day]>(
    db,
    [policies.policyNo, policies.clientId, promisedFor],
    sql`from ${policies} where ${policies.policyNo} in (select ${a.policyNo} from ${a} where ${isRecent})
      and ${inArray(statusSql(today), OWING_STATUSES)} and ${promisedFor} >= ${oldest}`
  );
  return rows.map(([number, clientId, day]) => ({ number, clientId, promisedFor: day }));
});

const readNumbers = async (db: Db, where: SQL | undefined) =>
  (await readTuples<[number]>(db, [a.policyNo], sql`from ${a} where ${where}`)).flat();

export const NO_MARKS: Marks = {
  hasClientDied: false,
  wasSentLately: false,
  wasPaidLately: false,
  wasSkippedToday: false,
  promisedFor: null,
};

/** By policy number. A policy that is missing has `NO_MARKS`. */
export const readMarks = keptRead(async (db, today: Day): Promise<ReadonlyMap<number, Marks>> => {
  const [sent, skipped, promises] = await Promise.all([
    readNumbers(db, and(eq(a.kind, 'Message'), isLatelySql(today), isSentSql, eq(a.event, 'Due'))),
    readNumbers(db, and(isRoundSkipSql, eq(a.day, today))),
    readOpenPromises(db, today),
  ]);
  const [ofDead, paid] = [await readOfDead(db), await readPaidLately(db, today)];
  const marks = new Map<number, Marks>();
  const mark = (number: number, change: Partial<Marks>) =>
    marks.set(number, { ...(marks.get(number) ?? NO_MARKS), ...change });
  for (const number of ofDead) mark(number, { hasClientDied: true });
  for (const number of paid) mark(number, { wasPaidLately: true });
  for (const number of sent) mark(number, { wasSentLately: true });
  for (const number of skipped) mark(number, { wasSkippedToday: true });
  for (const { number, promisedFor } of promises) mark(number, { promisedFor });
  return marks;
});
