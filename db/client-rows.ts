import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { combineClients } from '@/rules/clients/combining';
import { personKey } from '@/rules/clients/person';
import type { KnownClient, PlacedClient, PlacedHolder } from '@/rules/clients/placing';
import type { ClientDetails } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { recordActivity } from './activity-table';
import { insertRows, readTuples, valueList } from './bulk';
import type { Db } from './connection';
import { activity } from './schema/activity';
import { clientPins, clients } from './schema/clients';
import { policies } from './schema/policies';

// Clients and holders in the shape that placing needs, read and written many at a time.

const [c, p] = [clients, policies];
type Text = string | null;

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

export const writePlacedClients = (db: Db, items: readonly PlacedClient[]) =>
  insertRows(db, {
    table: c,
    columns: PLACED,
    items,
    valuesOf: placedValues,
    onConflict: sql.raw(
      `on conflict (id) do update set ${PLACED.slice(1).map(({ name }) => `${name} = excluded.${name}`)}`
    ),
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

/** Deletes clients. Each one's log goes to their heir, or with none is deleted too. */
export async function dropClients(db: Db, heirs: readonly [id: number, heir: number | null][]) {
  if (heirs.length === 0) return;
  const ids = valueList(heirs.map((pair) => pair[0]));
  await db.run(
    sql`update ${activity} set client_id = value ->> 1 from json_each(${JSON.stringify(heirs)})
      where ${activity.clientId} = value ->> 0 and value ->> 1 is not null`
  );
  await db.delete(activity).where(sql`${activity.clientId} in ${ids}`);
  await db.delete(c).where(sql`${c.id} in ${ids}`);
}

/** Makes one client of two. What only one of them can keep is written into their history. */
export async function absorbClient(db: Db, id: number, otherId: number) {
  const both = await db
    .select()
    .from(c)
    .where(inArray(c.id, [id, otherId]));
  const [kept, other] = [id, otherId].map((wanted) => both.find((row) => row.id === wanted)!);
  const { combined, note } = combineClients(kept!, other!);
  await db.update(c).set(combined).where(eq(c.id, id));
  if (other!.chosenFamily !== null) {
    const { chosenFamily } = combined;
    await db.update(c).set({ chosenFamily }).where(eq(c.chosenFamily, other!.chosenFamily));
  }
  await db.update(p).set({ clientId: id }).where(eq(p.clientId, otherId));
  await db.update(clientPins).set({ clientId: id }).where(eq(clientPins.clientId, otherId));
  await dropClients(db, [[otherId, id]]);
  if (note) await recordActivity(db, { kind: 'Note', note }, [{ clientId: id, policyNo: null }]);
}
