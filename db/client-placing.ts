import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { ownNumbers } from '@/rules/clients/families';
import { addTo, LinkedSets } from '@/rules/clients/linking';
import { personKey, sharesAWord } from '@/rules/clients/person';
import { placeHolders, type PlacedClient, type PlacedHolder } from '@/rules/clients/placing';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { chunksOf, pacer } from '@/utils/pacing';
import { BULK_ROWS, readTuples, valueList } from './bulk';
import {
  absorbClient,
  dropClients,
  idMaker,
  placedValues,
  readHolders,
  readKnownClients,
  writePlacedClients,
  type StoredClient,
} from './client-rows';
import type { Db } from './connection';
import { readOwnNumbers, settleFamilies } from './family-table';
import { clientPins, clients } from './schema/clients';
import { policies } from './schema/policies';

// Who a policy belongs to is worked out again, among its namesakes, whenever a fact about its holder
// changes. So the result depends on what the book says now, and an undone sync undoes its joins.

const [c, p] = [clients, policies];

/** Past this many changed clients, working out every family is quicker than finding whom they reach. */
const FEW_CLIENTS = 500;
const KEYS_AT_ONCE = 250;

const isIn = (column: unknown, values: readonly (string | number)[]) =>
  sql`${column} in ${valueList(values)}`;

const hasClients = async (db: Db) =>
  (await db.select({ id: c.id }).from(c).limit(1).get()) !== undefined;

/** The clients who have one of these names or ids, with all their namesakes and policies. */
async function readNamesakes(db: Db, keys: Set<string>, ids: readonly number[]) {
  const pace = pacer();
  const known: StoredClient[] = [];
  const holders: PlacedHolder[] = [];
  if (!(await hasClients(db))) return { known, holders };
  const named = await readTuples<[string, string | null]>(
    db,
    [c.personKey, c.otherKeys],
    sql`from ${c} where ${isIn(c.id, ids)} or ${c.otherKeys} is not null`
  );
  for (const row of named) {
    keys.add(row[0]);
    if (row[1]) (JSON.parse(row[1]) as string[]).forEach((key) => keys.add(key));
  }
  // A policy may have been renamed or moved since its client's keys were written.
  for (let wanted = [...keys]; wanted.length > 0;) {
    const more: string[] = [];
    for (const chunk of chunksOf(wanted, KEYS_AT_ONCE)) {
      const found = await readKnownClients(db, isIn(c.personKey, chunk));
      found.forEach((client) => known.push(client));
      const foundIds = found.map(({ id }) => id);
      for (const holder of found[0] ? await readHolders(db, isIn(p.clientId, foundIds)) : []) {
        holders.push(holder);
        if (!keys.has(holder.key)) more.push(holder.key);
        keys.add(holder.key);
      }
      await pace(0);
    }
    wanted = more;
  }
  return { known, holders };
}

/** Splits holders and clients into sets that can be placed on their own. */
function namesakeSets(holders: readonly PlacedHolder[], known: Map<number, StoredClient>) {
  const keys = new LinkedSets<string>();
  for (const { key, pin, clientId } of known.size > 0 ? holders : []) {
    const owner = known.get(pin ?? clientId ?? 0);
    if (owner && owner.key !== key) keys.link([owner.key, key]);
  }
  const holderSets = new Map<string, PlacedHolder[]>();
  const clientSets = new Map<string, StoredClient[]>();
  holders.forEach((holder) => addTo(holderSets, keys.leaderOf(holder.key), holder));
  known.forEach((client) => addTo(clientSets, keys.leaderOf(client.key), client));
  return { holderSets, clientSets };
}

interface Regrouping {
  /** Holders who stand in for what is stored. Each gets its `clientId` set. */
  arriving?: PlacedHolder[];
  /** Stores the arriving policies. */
  write?(): unknown;
  /** The id that is to survive any join. */
  keep?: number;
  /** Phones that these clients have just stopped having. */
  formerPhones?: string[];
}

/** Places these clients' policies again, with all their namesakes'. */
export async function regroupClients(
  db: Db,
  clientIds: readonly number[],
  { arriving = [], write, keep, formerPhones = [] }: Regrouping = {}
) {
  const pace = pacer();
  const stored = await readNamesakes(db, new Set(arriving.map(({ key }) => key)), clientIds);
  const replaced = new Set(stored.holders[0] ? arriving.map(({ number }) => number) : []);
  const known = new Map(stored.known.map((client) => [client.id, client]));
  const { holderSets, clientSets } = namesakeSets(
    stored.holders.filter(({ number }) => !replaced.has(number)).concat(arriving),
    known
  );
  const placing = { ownNumbers: await readOwnNumbers(db), newId: await idMaker(db), keep };
  const changed: PlacedClient[] = [];
  const moves: [number: number, clientId: number][] = [];
  const heirs = new Map<number, number>();
  const unplaced = new Map(known);
  let count = 0;
  for (const key of holderSets.keys()) {
    if (++count % KEYS_AT_ONCE === 0) await pace(0);
    for (const placed of placeHolders(holderSets.get(key)!, clientSets.get(key) ?? [], placing)) {
      const { client } = placed;
      const was = known.get(client.id);
      unplaced.delete(client.id);
      for (const other of placed.absorbed) {
        await absorbClient(db, client.id, other);
        unplaced.delete(other);
      }
      const isSame =
        was && !placed.absorbed[0] && `${placedValues(was)}` === `${placedValues(client)}`;
      if (!isSame) changed.push(client);
      for (const holder of placed.holders) {
        if (holder.clientId !== null && holder.clientId !== client.id) {
          moves.push([holder.number, client.id]);
          heirs.set(holder.clientId, client.id);
        }
        holder.clientId = client.id;
      }
    }
  }
  const dropped: [number, number | null][] = [];
  unplaced.forEach((client) => {
    if (!client.isHeld) dropped.push([client.id, heirs.get(client.id) ?? null]);
    else if (client.policyCount > 0) changed.push({ ...client, policyCount: 0 });
  });

  await writePlacedClients(db, changed);
  await dropClients(db, dropped);
  if (moves.length > 0) {
    await db.run(
      sql`update ${p} set client_id = value ->> 1 from json_each(${JSON.stringify(moves)}) where ${p.policyNo} = value ->> 0`
    );
  }
  await write?.();

  const size = changed.length + clientIds.length + arriving.length;
  if (size > FEW_CLIENTS) return settleFamilies(db);
  const ids = [...clientIds, ...changed.map(({ id }) => id), ...heirs.values()];
  arriving.forEach(({ clientId }) => ids.push(clientId!));
  const before = [...ids, ...heirs.keys(), ...unplaced.keys()].flatMap((id) => known.get(id) ?? []);
  await settleFamilies(db, {
    ids,
    phones: [...formerPhones, ...before.flatMap(({ phone }) => phone ?? [])],
    families: before.flatMap(({ familyId }) => familyId ?? []),
  });
}

/** Places the policies that meet `where` again, as they are stored. */
async function regroupPolicies(db: Db, where: SQL) {
  const rows = await readTuples<[number]>(db, [p.clientId], sql`from ${p} where ${where}`);
  if (rows.length > 0) await regroupClients(db, [...new Set(rows.map((row) => row[0]))]);
}

/** Call it after changing these policies' names or details in any way but `writeWithClients`. */
export const settleClients = (db: Db, numbers: readonly number[]) =>
  regroupPolicies(db, isIn(p.policyNo, numbers));

/** Call it after the agent's contact line has changed, because its numbers join nobody. */
export async function followOwnNumbers(db: Db, oldContactLine: string) {
  const [before, now] = [ownNumbers(oldContactLine), await readOwnNumbers(db)];
  if (`${before}` === `${now}`) return;
  const phones = [...before, ...now];
  const sharers = sql`(select ${c.id} from ${c} where ${isIn(c.phone, phones)})`;
  await regroupPolicies(db, sql`${isIn(p.phone, phones)} or ${p.clientId} in ${sharers}`);
}

type Text = string | null;
type Said = [number, number, string, Day, Day | null, Text, Text, Text];

/** What the book holds about the holders of these numbers, and their pins. */
async function readPlaces(db: Db, numbers: number[]) {
  const byNumber = async <Row extends [number, ...unknown[]]>(columns: SQLiteColumn[]) => {
    const from = sql`from ${columns[0]!.table} where ${isIn(columns[0], numbers)}`;
    const rows = numbers.length > 0 ? await readTuples<Row>(db, columns, from) : [];
    return new Map(rows.map((row) => [row[0], row]));
  };
  const pin = clientPins;
  return {
    // prettier-ignore
    stored: await byNumber<Said>([
      p.policyNo, p.clientId, p.holderName, p.doc, p.dob, p.phone, p.email, p.familyCode,
    ]),
    pins: await byNumber<[number, number, string]>([pin.policyNo, pin.clientId, pin.holderName]),
  };
}

const saysTheSame = (said: Said, facts: PolicyFacts) =>
  said[2] === facts.holderName &&
  said[3] === facts.doc &&
  said[4] === facts.dob &&
  said[5] === facts.phone &&
  said[6] === facts.email &&
  said[7] === facts.familyCode;

/**
 * Finds or makes the client of each policy, calls `write` with their ids in the same order, and
 * brings the families up to date. It moves policies that are already in the book by itself.
 */
export async function writeWithClients(
  db: Db,
  facts: readonly PolicyFacts[],
  write: (clientIds: number[]) => PromiseLike<unknown>
) {
  const pace = pacer();
  const places: { clientId: number | null }[] = [];
  const arriving: PlacedHolder[] = [];
  const touched = new Set<number>();
  const stalePins: number[] = [];
  const isFirst = !(await hasClients(db));
  for (const chunk of chunksOf(facts, BULK_ROWS)) {
    const numbers = chunk.map(({ policyNo }) => Number(policyNo));
    const { stored, pins } = await readPlaces(db, isFirst ? [] : numbers);
    chunk.forEach((one, index) => {
      const number = numbers[index]!;
      const said = stored.get(number);
      if (said && saysTheSame(said, one)) return places.push({ clientId: said[1] });
      const pin = pins.get(number);
      // A number that comes back under a stranger's name is another policy.
      const isStale = pin && !said && !sharesAWord(pin[2], one.holderName);
      if (isStale) stalePins.push(number);
      if (said || pin) touched.add(said ? said[1] : pin![1]);
      const holder: PlacedHolder = {
        number,
        name: one.holderName,
        key: personKey(one.holderName),
        doc: one.doc,
        dob: one.dob,
        phone: one.phone,
        email: one.email,
        clientId: said ? said[1] : null,
        pin: pin && !isStale ? pin[1] : null,
        before: said ? { dob: said[4], phone: said[5], email: said[6] } : null,
      };
      arriving.push(holder);
      places.push(holder);
    });
    await pace(0);
  }
  if (stalePins.length > 0) await db.delete(clientPins).where(isIn(clientPins.policyNo, stalePins));
  const writeAll = () => write(places.map(({ clientId }) => clientId!));
  await (arriving.length > 0
    ? regroupClients(db, [...touched], { arriving, write: writeAll })
    : writeAll());
}
