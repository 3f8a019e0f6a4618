import type { ClientDetails, Detail } from '@/types/client-types';
import { groupHolders, type HeldClient, type Holder, type Person } from './grouping';
import { addTo } from './linking';

export interface PlacedHolder extends Holder {
  /** Null for a policy that is only now arriving. */
  clientId: number | null;
  /** The client that it must stay with. */
  pin: number | null;
  /** What its file said before the write that is under way, if it was in the book. */
  before: ClientDetails | null;
}

/** What is worked out about a client from their policies. */
export interface PlacedClient extends ClientDetails {
  id: number;
  name: string;
  key: string;
  otherKeys: string[] | null;
  policyCount: number;
}

export interface KnownClient extends PlacedClient {
  typed: Partial<ClientDetails>;
  partings: readonly string[];
  isHeld: boolean;
}

export interface Placing {
  /** Phones that join nobody. */
  commonNumbers: readonly string[];
  newId(): number;
  /** The client whose id survives a join, where there is a choice. */
  keep?: number;
}

export interface Placed {
  client: PlacedClient;
  holders: PlacedHolder[];
  /** Held clients who turned out to be this one. */
  absorbed: number[];
}

const NOTHING: Partial<ClientDetails> = {};

const newestFirst = (a: Holder, b: Holder) => b.doc - a.doc || b.number - a.number;

/**
 * The value in use, where a client's policies differ: one that a file has just changed, or else the
 * one that was in use, unless a newer policy has arrived. `holders` are newest first.
 */
function saidValue<Name extends Detail>(
  holders: readonly PlacedHolder[],
  name: Name,
  was?: ClientDetails
): ClientDetails[Name] | null {
  if (holders.length === 1) return holders[0]![name];
  let newest: PlacedHolder | undefined;
  let isInUse = false;
  for (const holder of holders) {
    const value = holder[name];
    if (value === null) continue;
    if (holder.before && holder.before[name] !== value) return value;
    newest ??= holder;
    isInUse ||= value === was?.[name];
  }
  return isInUse && newest!.clientId !== null ? was![name] : (newest?.[name] ?? null);
}

function describe(
  id: number,
  holders: PlacedHolder[],
  was?: KnownClient,
  typed = NOTHING
): PlacedClient {
  const { name, key } = (was && holders.find((holder) => holder.name === was.name)) ?? holders[0]!;
  const others = holders.filter((holder) => holder.key !== key);
  return {
    id,
    name,
    key,
    otherKeys: others.length > 0 ? [...new Set(others.map((other) => other.key))].sort() : null,
    policyCount: holders.length,
    dob: typed.dob !== undefined ? typed.dob : saidValue(holders, 'dob', was),
    phone: typed.phone !== undefined ? typed.phone : saidValue(holders, 'phone', was),
    email: typed.email !== undefined ? typed.email : saidValue(holders, 'email', was),
  };
}

function heldClients(holders: readonly PlacedHolder[], known: readonly KnownClient[]) {
  const pinned = new Map<number, Holder[]>();
  for (const holder of holders) if (holder.pin !== null) addTo(pinned, holder.pin, holder);
  return known
    .filter((client) => client.isHeld)
    .map((client): HeldClient => {
      const { id, key, typed, partings } = client;
      const own = pinned.get(id) ?? [];
      // With no pinned policy left, only the client's own row remembers what the files said.
      const { dob = null, phone = null } = own.length > 0 ? typed : client;
      return { id, key, typed, partings, pinned: own, known: { dob, phone } };
    });
}

/**
 * Gives each of a set of namesakes a client, keeping the ids of `known` where it can. A known client
 * who is left out of the result has no policy.
 */
export function placeHolders(
  holders: readonly PlacedHolder[],
  known: readonly KnownClient[],
  { commonNumbers, newId, keep }: Placing
): Placed[] {
  const held = known.length > 0 ? heldClients(holders, known) : [];
  const loose = holders.filter(({ pin }) => pin === null);
  const people: Person[] = groupHolders(loose, held, commonNumbers).filter((p) => p.holders[0]);
  const holdersOf = (person: Person) => (person.holders as PlacedHolder[]).sort(newestFirst);
  if (known.length === 0) {
    return people.map((person) => {
      const own = holdersOf(person);
      return { client: describe(newId(), own), holders: own, absorbed: [] };
    });
  }

  const byId = new Map(known.map((client) => [client.id, client]));
  const taken = new Set(held.map(({ id }) => id));
  // The larger part of a client who is split keeps the id.
  people.sort((a, b) => b.holders.length - a.holders.length);
  return people.map((person) => {
    const own = holdersOf(person);
    const heldIds = person.held.map(({ id }) => id);
    const ids = heldIds[0]
      ? heldIds
      : own.flatMap(({ clientId }) => (clientId === null || taken.has(clientId) ? [] : clientId));
    const id = ids.find((one) => one === keep) ?? ids.sort((a, b) => a - b)[0] ?? newId();
    taken.add(id);
    const typed = Object.assign({}, ...person.held.map((client) => client.typed));
    return {
      client: describe(id, own, byId.get(id), typed),
      holders: own,
      absorbed: heldIds.filter((other) => other !== id),
    };
  });
}
