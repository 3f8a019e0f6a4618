import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Activity, ClientEvent, Party } from '@/types/activity-types';
import { fromDate } from '@/utils/days';
import { isContactSql, lastSentIdSql, isOfClientSql, refOf } from './activity-sql';
import { valueList } from './bulk';
import type { Db } from './connection';
import { activity } from './schema/activity';

const a = activity;

type Deed = Pick<Activity, 'kind'> &
  Partial<Pick<Activity, 'channel' | 'delivery' | 'isAutoSms' | 'promisedFor' | 'note'>>;

/** Writes one thing that was done, as a row for each event or party. Returns the rows' ids. */
export async function recordActivity(
  db: Db,
  deed: Deed,
  about: readonly (Party & Partial<ClientEvent>)[],
  now = new Date()
) {
  const when = { at: now.getTime(), day: fromDate(now) };
  const rows = about.map(({ clientId, policyNo, event, eventDate, amount }) => ({
    ...{ clientId, policyNo, event, eventDate, amount },
    ...deed,
    ...when,
  }));
  if (rows.length === 0) return [];
  return (await db.insert(a).values(rows).returning({ id: a.id })).map(({ id }) => id);
}

export const hasIdSql = (ids: readonly number[]) => sql`${a.id} in ${valueList(ids)}`;

export async function forgetActivity(db: Db, ids: readonly number[]) {
  await db.delete(a).where(hasIdSql(ids));
}

/** The latest message, call or promise of each of these clients who has one. */
export async function readLastContacts(db: Db, clientIds: readonly number[]) {
  const client = sql<number>`wanted.value`;
  const latest = sql`(select ${a.id} from ${a} where ${isOfClientSql(client)} and ${isContactSql} order by ${a.at} desc, ${a.id} desc limit 1)`;
  const rows = await db
    .select({ client, contact: getTableColumns(a) })
    .from(sql`${valueList([...new Set(clientIds)])} wanted`)
    .innerJoin(a, eq(a.id, latest));
  return new Map<number, Activity>(rows.map(({ client, contact }) => [client, contact]));
}

/** The latest message that went about an event. */
export const readLastSent = (db: Db, about: ClientEvent): Promise<Activity | undefined> =>
  db
    .select()
    .from(a)
    .where(eq(a.id, lastSentIdSql(refOf(about))))
    .get();
