import { DETAILS, type ClientDetails } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { addTo } from './linking';

/** A policy, as far as it says whose it is. Its details are what its file said. */
export interface Holder extends ClientDetails {
  number: number;
  name: string;
  key: string;
  doc: Day;
}

/** A client on whom the agent has worked. Their pinned policies are never split. */
export interface HeldClient {
  id: number;
  key: string;
  pinned: Holder[];
  typed: Partial<ClientDetails>;
  /** What is known beyond the pinned policies' own values. */
  known: Pick<ClientDetails, 'dob' | 'phone'>;
  partings: readonly string[];
}

/** Policies that are one client's. */
export interface Person {
  holders: Holder[];
  held: HeldClient[];
}

interface Unit extends Person {
  /** Each is a name's key with a birth date, or with a phone. */
  dobs: string[];
  phones: string[];
  joinedTo: Unit | null;
}

/** Whether the agent has said that two clients differ: in so many words, or by what was typed. */
const areApart = (a: HeldClient, b: HeldClient) =>
  a.partings.some((mark) => b.partings.includes(mark)) ||
  DETAILS.some((name) => name in a.typed && name in b.typed && a.typed[name] !== b.typed[name]);

function current(unit: Unit) {
  while (unit.joinedTo) unit = unit.joinedTo;
  return unit;
}

/** Joins units that match. Where the agent keeps some of them apart, the rest join none of those. */
function join(matching: readonly Unit[]) {
  let units = [...new Set(matching.map(current))];
  const held = units.flatMap((unit) => unit.held);
  const isClash = (unit: Unit) =>
    unit.held.some((a) => held.some((b) => !unit.held.includes(b) && areApart(a, b)));
  if (held.length > 1 && units.some(isClash)) units = units.filter((u) => u.held.length === 0);
  const first = units[0]!;
  for (const unit of units.slice(1)) {
    unit.joinedTo = first;
    for (const list of ['holders', 'held', 'dobs', 'phones'] as const) {
      unit[list].forEach((item) => first[list].push(item as never));
    }
  }
}

/** The units that share each link, in an order that does not depend on the units'. */
function sharing(units: readonly Unit[], links: 'dobs' | 'phones') {
  const groups = new Map<string, Unit[]>();
  for (const unit of units) unit[links].forEach((link) => addTo(groups, link, unit));
  const shared: string[] = [];
  groups.forEach((group, link) => group.length > 1 && shared.push(link));
  return shared.sort().map((link) => groups.get(link)!);
}

/**
 * Who is the same person. Names must match, and so must a birth date or, where either lacks one, a
 * phone. A holder with no birth date whose phone is that of two namesakes born on different days
 * could be either, and joins neither. The result does not depend on the order of the holders.
 */
export function groupHolders(
  loose: readonly Holder[],
  held: readonly HeldClient[],
  ownNumbers: readonly string[]
): Person[] {
  const isUsable = (phone: string | null) => phone !== null && !ownNumbers.includes(phone);
  const units = loose.map((holder): Unit => ({
    holders: [holder],
    held: [],
    dobs: holder.dob === null ? [] : [`${holder.key} ${holder.dob}`],
    phones: isUsable(holder.phone) ? [`${holder.key} ${holder.phone}`] : [],
    joinedTo: null,
  }));
  for (const client of held) {
    const { pinned, known } = client;
    const keys = [...new Set([client.key, ...pinned.map(({ key }) => key)])];
    const links = (values: unknown[]) =>
      [...new Set(values)].flatMap((value) => keys.map((key) => `${key} ${value}`));
    const said = [known, ...pinned];
    units.push({
      holders: [...pinned],
      held: [client],
      dobs: links(said.map(({ dob }) => dob).filter((dob) => dob !== null)),
      phones: links(said.map(({ phone }) => phone).filter(isUsable)),
      joinedTo: null,
    });
  }
  if (units.length === 1) return units;
  const left = () => units.filter((unit) => !unit.joinedTo);
  const isUndated = (unit: Unit) => unit.dobs.length === 0;

  sharing(units, 'dobs').forEach(join);
  sharing(units.filter(isUndated), 'phones').forEach(join);
  const candidates = new Map<Unit, Unit[]>();
  for (const group of sharing(left(), 'phones')) {
    const dated = group.filter((unit) => !isUndated(unit));
    for (const unit of group.filter(isUndated)) dated.forEach((d) => addTo(candidates, unit, d));
  }
  const joining = new Map<Unit, Unit[]>();
  candidates.forEach((dated, unit) => new Set(dated).size === 1 && addTo(joining, dated[0]!, unit));
  joining.forEach((undated, dated) => {
    join([dated, ...undated.filter((unit) => unit.held.length === 0)]);
    join([dated, ...undated]);
  });
  return left();
}
