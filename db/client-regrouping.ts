import { sql } from 'drizzle-orm';
import { addTo, LinkedSets } from '@/rules/clients/linking';
import {
  placeHolders,
  type Placed,
  type PlacedClient,
  type PlacedHolder,
  type Placing,
} from '@/rules/clients/placing';
import type { ClientJoin } from '@/types/client-types';
import { chunksOf, pacer } from '@/utils/pacing';
import { readTuples } from './bulk';
import {
  absorbClients,
  dropClients,
  hasClients,
  idMaker,
  isIn,
  movePolicies,
  placedValues,
  readHolders,
  readKnownClients,
  writePlacedClients,
  type Leaving,
  type StoredClient,
} from './client-rows';
import type { Db } from './connection';
import { readCommonNumbers, settleFamilies } from './family-table';
import { clients } from './schema/clients';
import { policies } from './schema/policies';

// Who a policy belongs to is worked out again, among its namesakes, whenever a fact about its holder
// changes. So the result depends on what the book says now, and an undone sync undoes its joins.

const [c, p] = [clients, policies];

/** Past this many changed clients, working out every family is quicker than finding whom they reach. */
const FEW_CLIENTS = 500;
const KEYS_AT_ONCE = 250;
const HOLDERS_AT_ONCE = 2000;

/** The clients who have one of these holders' names or these ids, with all their namesakes and policies. */
async function readNamesakes(db: Db, arriving: readonly PlacedHolder[], ids: readonly number[]) {
  const pace = pacer();
  const known: StoredClient[] = [];
  const holders: PlacedHolder[] = [];
  if (!(await hasClients(db))) return { known, holders };
  const keys = new Set(arriving.map(({ key }) => key));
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

/** Sets each holder's `clientId` and saves the new clients. Returns what else must be written. */
async function placeAll(
  db: Db,
  holders: PlacedHolder[],
  known: Map<number, StoredClient>,
  placing: Placing
) {
  const pace = pacer();
  const { holderSets, clientSets } = namesakeSets(holders, known);
  const changed: PlacedClient[] = [];
  const moves: [number: number, clientId: number][] = [];
  const absorbed: [other: number, kept: number][] = [];
  const heirs = new Map<number, Leaving>();
  const unplaced = new Map(known);

  function note(placed: Placed, made: PlacedClient[]) {
    const { client } = placed;
    const was = known.get(client.id);
    unplaced.delete(client.id);
    for (const other of placed.absorbed) {
      absorbed.push([other, client.id]);
      unplaced.delete(other);
    }
    if (!was) made.push(client);
    else if (placed.absorbed[0] || `${placedValues(was)}` !== `${placedValues(client)}`)
      changed.push(client);
    for (const holder of placed.holders) {
      if (holder.clientId !== null && holder.clientId !== client.id) {
        moves.push([holder.number, client.id]);
        heirs.set(holder.clientId, [holder.clientId, client.id, holder.number]);
      }
      holder.clientId = client.id;
    }
  }

  async function* newClients() {
    let made: PlacedClient[] = [];
    let count = 0;
    for (const key of holderSets.keys()) {
      const namesakes = holderSets.get(key)!;
      for (const one of placeHolders(namesakes, clientSets.get(key) ?? [], placing))
        note(one, made);
      if ((count += namesakes.length) < HOLDERS_AT_ONCE) continue;
      yield made;
      [made, count] = [[], 0];
      await pace(0);
    }
    yield made;
  }

  await writePlacedClients(db, newClients());
  const dropped: Leaving[] = [];
  unplaced.forEach((client) => {
    if (!client.isHeld) dropped.push(heirs.get(client.id) ?? [client.id]);
    else if (client.policyCount > 0) changed.push({ ...client, policyCount: 0 });
  });
  return { changed, moves, absorbed, dropped };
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

/**
 * Places these clients' policies again, with all their namesakes', and brings families up to date.
 * Returns the joins of clients on whom the agent had worked, which only `undoJoins` can take back.
 */
export async function regroupClients(
  db: Db,
  clientIds: readonly number[],
  { arriving = [], write, keep, formerPhones = [] }: Regrouping = {}
): Promise<ClientJoin[]> {
  const stored = await readNamesakes(db, arriving, clientIds);
  const replaced = new Set(stored.holders[0] ? arriving.map(({ number }) => number) : []);
  const known = new Map(stored.known.map((client) => [client.id, client]));
  const holders = stored.holders.filter(({ number }) => !replaced.has(number)).concat(arriving);
  const { changed, moves, absorbed, dropped } = await placeAll(db, holders, known, {
    commonNumbers: await readCommonNumbers(db, holders),
    newId: await idMaker(db),
    keep,
  });
  const joins = await absorbClients(db, absorbed);
  await writePlacedClients(db, changed);
  await dropClients(db, dropped);
  await movePolicies(db, moves);
  await write?.();

  if (changed.length + moves.length + clientIds.length + arriving.length > FEW_CLIENTS)
    await settleFamilies(db);
  else {
    const ids = [
      ...clientIds,
      ...changed.map(({ id }) => id),
      ...arriving.map(({ clientId }) => clientId!),
      ...moves.map((move) => move[1]),
      ...[...dropped, ...absorbed].map((gone) => gone[0]),
    ];
    const before = ids.flatMap((id) => known.get(id) ?? []);
    await settleFamilies(db, {
      ids,
      phones: [...formerPhones, ...before.flatMap(({ phone }) => phone ?? [])],
      families: before.flatMap(({ familyId }) => familyId ?? []),
    });
  }
  // A client made of two has both their names and details, and so may match yet another.
  const joined = absorbed.map((pair) => pair[1]);
  return joined.length > 0 ? joins.concat(await regroupClients(db, joined, { keep })) : [];
}
