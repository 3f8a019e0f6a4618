import { desc, eq, lt, ne, sql } from 'drizzle-orm';
import type { RejectedRow } from '@/types/import-types';
import type { ChangeFlag } from '@/types/policy-types';
import type { FactsDiff, Outcome } from '@/types/sync-types';
import { chunksOf } from '@/utils/pacing';
import { BULK_ROWS, insertRows, readTuples } from './bulk';
import type { Db } from './connection';
import { nextSyncId } from './evidence-table';
import { readProfile } from './profile-table';
import { policies } from './schema/policies';
import { lastSync, syncChanges, syncRejects } from './schema/sync';

const numbersFlagged = (flag: ChangeFlag) =>
  sql`(select json_group_array(${policies.policyNo}) from ${policies} where ${eq(policies.changeFlag, flag)})`;

export const clearFlags = (db: Db) =>
  db.update(policies).set({ changeFlag: 'None' }).where(ne(policies.changeFlag, 'None'));

export const readLastSync = (db: Db) => db.select().from(lastSync).get();

export async function forgetLastSync(db: Db) {
  await db.delete(syncChanges);
  await db.delete(lastSync);
}

/** Starts the record of a new sync, in place of the last one's. */
export async function beginSync(db: Db, fileName: string) {
  await forgetLastSync(db);
  await db.insert(lastSync).values({
    id: await nextSyncId(db),
    fileName,
    previousSyncAt: (await readProfile(db)).lastSyncAt,
    previouslyNew: numbersFlagged('New'),
    previouslyPaid: numbersFlagged('Paid'),
  });
  await clearFlags(db);
  return (await readLastSync(db))!;
}

export interface RecordedChange extends FactsDiff {
  policyNo: string;
  outcome: Outcome;
}

export async function recordChanges<Item>(
  db: Db,
  items: readonly Item[],
  changeOf: (item: Item) => RecordedChange,
  afterChunk?: (rows: number) => Promise<void>
) {
  for (const chunk of chunksOf(items, BULK_ROWS)) {
    const rows = chunk
      .map(changeOf)
      .map(({ policyNo, outcome, before, after }) => [Number(policyNo), outcome, before, after]);
    await db.run(
      sql`insert into ${syncChanges} (policy_id, outcome, before, after)
        select ${policies.id}, value ->> 1, value -> 2, value -> 3
        from json_each(${JSON.stringify(rows)}) cross join ${policies} on ${policies.policyNo} = value ->> 0`
    );
    await afterChunk?.(chunk.length);
  }
}

/** The latest changes before `belowId`, newest first, each under its policy's number as it now is. */
export async function readChanges(db: Db, belowId: number) {
  const c = syncChanges;
  const page = db
    .select({ id: c.id })
    .from(c)
    .where(lt(c.id, belowId))
    .orderBy(desc(c.id))
    .limit(BULK_ROWS);
  const tuples = await readTuples<[number, number, FactsDiff['before'], FactsDiff['after']]>(
    db,
    [c.id, policies.policyNo, sql`json(${c.before})`, sql`json(${c.after})`],
    sql`from ${c} cross join ${policies} on ${policies.id} = ${c.policyId} where ${c.id} in ${page}`
  );
  return tuples
    .map((tuple) => ({ id: tuple[0], number: tuple[1], before: tuple[2], after: tuple[3] }))
    .sort((a, b) => b.id - a.id);
}

/** Past this, the file is at fault as a whole, and its rows are not worth the phone's storage. */
const MOST_REJECTS_KEPT = 10_000;

export async function keepRejects(db: Db, rejected: readonly RejectedRow[]) {
  await db.delete(syncRejects);
  await insertRows(db, {
    table: syncRejects,
    columns: [syncRejects.reject],
    items: rejected.slice(0, MOST_REJECTS_KEPT),
    valuesOf: (reject) => [JSON.stringify(reject)],
    onConflict: sql``,
  });
}

export async function readRejects(db: Db, offset = 0, limit = MOST_REJECTS_KEPT) {
  const rows = await db
    .select()
    .from(syncRejects)
    .orderBy(syncRejects.id)
    .limit(limit)
    .offset(offset);
  return rows.map(({ reject }) => reject);
}

/** The number and name that each kept reject had in its file. */
export const readRejectNames = (db: Db) =>
  readTuples<[policyNo: string, holderName: string]>(
    db,
    [sql`${syncRejects.reject} ->> 'policyNo'`, sql`${syncRejects.reject} ->> 'holderName'`],
    sql`from ${syncRejects}`
  );
