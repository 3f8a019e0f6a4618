import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { Marks } from '@/rules/due/holds';
import { oldestStandingPromise } from '@/rules/due/promises';
import { OWING_STATUSES } from '@/rules/policies/status';
import type { Day } from '@/types/policy-types';
import { isLatelySql, isSentSql, NEXT_DUE, promisedForSql } from './activity-sql';
import { readTuples } from './bulk';
import { keptRead, type Db } from './connection';
import { statusSql } from './policy-sql';
import { activity } from './schema/activity';
import { policies } from './schema/policies';

// What the log says of all unpaid premiums at once. It starts from the log's recent rows, so its cost
// follows the agent's week and not the size of the book.

const a = activity;

/** A skip in a round holds for that day. One in the outbox is another matter, and stays. */
export const isRoundSkipSql = and(eq(a.kind, 'Skip'), eq(a.isAutoSms, false), eq(a.event, 'Due'))!;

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

export const NO_MARKS: Marks = { wasSentLately: false, wasSkippedToday: false, promisedFor: null };

/** By policy number. A policy that is missing has `NO_MARKS`. */
export const readMarks = keptRead(async (db, today: Day): Promise<ReadonlyMap<number, Marks>> => {
  const [sent, skipped, promises] = await Promise.all([
    readNumbers(db, and(eq(a.kind, 'Message'), isLatelySql(today), isSentSql, eq(a.event, 'Due'))),
    readNumbers(db, and(isRoundSkipSql, eq(a.day, today))),
    readOpenPromises(db, today),
  ]);
  const marks = new Map<number, Marks>();
  const mark = (number: number, change: Partial<Marks>) =>
    marks.set(number, { ...(marks.get(number) ?? NO_MARKS), ...change });
  for (const number of sent) mark(number, { wasSentLately: true });
  for (const number of skipped) mark(number, { wasSkippedToday: true });
  for (const { number, promisedFor } of promises) mark(number, { promisedFor });
  return marks;
});
