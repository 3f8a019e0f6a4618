import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { combineClients } from '@/rules/clients/combining';
import { addTo } from '@/rules/clients/linking';
import { personKey } from '@/rules/clients/person';
import type { KnownClient, PlacedClient, PlacedHolder } from '@/rules/clients/placing';
import type { ClientDetails, ClientJoin } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { chunksOf } from '@/utils/pacing';
import { recordActivity } from './activity-table';
import { BULK_ROWS, insertRows, readTuples, valueList } from './bulk';
import type { Db } from './connection';
import { activity } from './schema/activity';
import { clientPins, clients } from './schema/clients';
import { policies } from './schema/policies';

// Clients and holders in the shape that placing needs, read and written many at a time.

const [c, p] = [clients, policies];
type Text = string | null;

export const isIn = (column: unknown, values: readonly (string | number)[]) =>
  sql`${column} in ${valueList(values)}`;

export const hasClients = async (db: Db) =>
  (await db.select({ id: c.id }).from(c).limit(1).get()) !== undefined;

export interface StoredClient extends KnownClient {
  familyId: number | null;
}

export async function readKnownClients(db: Db, where: SQL): Promise<StoredClient[]> {
  type Flag = 0 | 1;
  // prettier-ignore
  type Tuple = [number, string, string, Text, number, Day | null, Text, Text, Flag, Flag, Flag, Text, Flag, number | null];
  const isHeld = sql`exists (select 1 from ${clientPins} where ${clientPins.clientId} = ${c.id})`;
  // prettier-ignore
  const columns = [
    c.id, c.name, c.personKey, c.otherKeys, c.policyCount, c.dob, c.phone, c.email,
    c.isDobTyped, c.isPhoneTyped, c.isEmailTyped, c.partings, isHeld, c.familyId,
  ];
  return (await readTuples<Tuple>(db, columns, sql`from ${c} where ${where}`)).map((row) => {
    const typed: Partial<ClientDetails> = {};
    if (row[8]) typed.dob = row[5];
    if (row[9]) typed.phone = row[6];
    if (row[10]) typed.email = row[7];
    return {
      id: row[0],
      name: row[1],
      key: row[2],
      otherKeys: row[3] && JSON.parse(row[3]),
      policyCount: row[4],
      dob: row[5],
      phone: row[6],
      email: row[7],
      typed,
      partings: row[11] ? JSON.parse(row[11]) : [],
      isHeld: row[12] === 1,
      familyId: row[13],
    };
  });
}

export async function readHolders(db: Db, where: SQL): Promise<PlacedHolder[]> {
  const tuples = await readTuples<[number, string, Day, Day | null, Text, Text, number, number]>(
    db,
    [p.policyNo, p.holderName, p.doc, p.dob, p.phone, p.email, p.clientId, clientPins.clientId],
    sql`from ${p} left join ${clientPins} on ${clientPins.policyNo} = ${p.policyNo} where ${where}`
  );
  return tuples.map((row) => ({
    number: row[0],
    name: row[1],
    key: personKey(row[1]),
    doc: row[2],
    dob: row[3],
    phone: row[4],
    email: row[5],
    clientId: row[6],
    pin: row[7],
    before: null,
  }));
}

const overwriting = (columns: SQLiteColumn[]) =>
  sql.raw(
    `on conflict (id) do update set ${columns.slice(1).map(({ name }) => `${name} = excluded.${name}`)}`
  );

const PLACED = [c.id, c.name, c.personKey, c.otherKeys, c.policyCount, c.dob, c.phone, c.email];

export const placedValues = (client: PlacedClient) => [
  client.id,
  client.name,
  client.key,
  client.otherKeys && JSON.stringify(client.otherKeys),
  client.policyCount,
  client.dob,
  client.phone,
  client.email,
];

export const writePlacedClients = (db: Db, items: PlacedClient[] | AsyncIterable<PlacedClient[]>) =>
  insertRows(db, {
    table: c,
    columns: PLACED,
    items,
    valuesOf: placedValues,
    onConflict: overwriting(PLACED),
  });

/** Ids are never used twice, so that a stale one finds nobody. */
export async function idMaker(db: Db) {
  const [row] = await db.values<[number]>(
    sql`select seq from sqlite_sequence where name = 'clients'`
  );
  let last = row?.[0] ?? 0;
  return () => ++last;
}

/** Keeps these policies with the clients that they have now. */
export async function pinPolicies(db: Db, where: SQL) {
  await db.run(
    sql`insert or replace into ${clientPins} (policy_no, client_id, holder_name)
      select ${p.policyNo}, ${p.clientId}, ${p.holderName} from ${p} where ${where}`
  );
}

export async function movePolicies(db: Db, moves: readonly [number: number, clientId: number][]) {
  for (const chunk of chunksOf(moves, BULK_ROWS)) {
    await db.run(
      sql`update ${p} set client_id = value ->> 1 from json_each(${JSON.stringify(chunk)}) where ${p.policyNo} = value ->> 0`
    );
  }
}

type Pair = readonly [from: number, to: number | null];

/** Changes a column from each pair's first value to its second. */
const repoint = (db: Db, column: SQLiteColumn, pairs: readonly Pair[]) =>
  db.run(
    sql`update ${column.table} set ${sql.identifier(column.name)} = value ->> 1
      from json_each(${JSON.stringify(pairs)}) where ${column} = value ->> 0`
  );

/** A client who is to go, who takes their log, and which policy their own rows are to follow from now. */
export type Leaving = readonly [id: number, heir?: number, policyNo?: number];

/** Deletes clients. A log with no heir is deleted too. */
export async function dropClients(db: Db, leaving: readonly Leaving[]) {
  if (leaving.length === 0) return;
  const ids = valueList(leaving.map((one) => one[0]));
  await db.run(
    sql`update ${activity} set client_id = value ->> 1, policy_no = coalesce(policy_no, value ->> 2)
      from json_each(${JSON.stringify(leaving)}) where ${activity.clientId} = value ->> 0 and value ->> 1 is not null`
  );
  await db.delete(activity).where(sql`${activity.clientId} in ${ids}`);
  await db.delete(c).where(sql`${c.id} in ${ids}`);
}

const COLUMNS = Object.entries(getTableColumns(c));
const PAIRS_AT_ONCE = 250;

async function readByClient(db: Db, key: SQLiteColumn, owner: SQLiteColumn, ids: number[]) {
  const found = new Map<number, number[]>();
  const from = sql`from ${key.table} where ${isIn(owner, ids)}`;
  for (const row of await readTuples<[number, number]>(db, [owner, key], from))
    addTo(found, row[0], row[1]);
  return found;
}

/** Makes one client of each pair. What only one of them can keep is written into their history. */
export async function absorbClients(
  db: Db,
  pairs: readonly (readonly [other: number, kept: number])[]
) {
  const joins: ClientJoin[] = [];
  for (const chunk of chunksOf(pairs, PAIRS_AT_ONCE)) {
    const going = chunk.map((pair) => pair[0]);
    const pins = await readByClient(db, clientPins.policyNo, clientPins.clientId, going);
    const history = await readByClient(db, activity.id, activity.clientId, going);
    const found = await db
      .select()
      .from(c)
      .where(sql`${c.id} in ${valueList(chunk.flat())}`);
    const rows = new Map(found.map((row) => [row.id, row]));
    const families: Pair[] = [];
    for (const [otherId, clientId] of chunk) {
      const [kept, other] = [rows.get(clientId)!, rows.get(otherId)!];
      const { combined, note } = combineClients(kept, other);
      const [numbers, activityIds] = [pins.get(otherId) ?? [], history.get(otherId) ?? []];
      joins.push({ kept: { ...kept }, other, numbers, activityIds });
      Object.assign(kept, combined);
      rows.delete(otherId);
      if (other.chosenFamily && other.chosenFamily !== kept.chosenFamily) {
        families.push([other.chosenFamily, kept.chosenFamily]);
      }
      if (note) await recordActivity(db, { kind: 'Note', note }, [{ clientId, policyNo: null }]);
    }
    await insertRows(db, {
      table: c,
      columns: COLUMNS.map(([, column]) => column),
      items: [...rows.values()] as Record<string, unknown>[],
      valuesOf: (row) =>
        COLUMNS.map(([name, column]) =>
          row[name] === null ? null : column.mapToDriverValue(row[name])
        ),
      onConflict: overwriting(COLUMNS.map(([, column]) => column)),
    });
    for (const pair of families) await repoint(db, c.chosenFamily, [pair]);
    await repoint(db, p.clientId, chunk);
    await repoint(db, clientPins.clientId, chunk);
    await dropClients(db, chunk);
  }
  return joins;
}
