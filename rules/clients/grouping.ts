import { DETAILS, type ClientDetails } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { kinOf } from '../messages/names';
import { addTo } from './linking';
import { haveOtherKin, personKey } from './person';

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
  isDated: boolean;
  joinedTo: Unit | null;
}

const clashesWith = (others: readonly Holder[]) => (holder: Holder) =>
  others.some(({ name }) => haveOtherKin(holder.name, name));

/** Whether two clients differ: by their names' marks, by the agent's word, or by what was typed. */
const areApart = (a: HeldClient, b: HeldClient) =>
  a.pinned.some(clashesWith(b.pinned)) ||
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
    first.holders.push(...unit.holders);
    first.held.push(...unit.held);
  }
}

/** The units that share each link, in an order that does not depend on the units'. */
function sharing(units: readonly Unit[], links: (unit: Unit) => string[]) {
  const groups = new Map<string, Unit[]>();
  for (const unit of units) links(unit).forEach((link) => addTo(groups, link, unit));
  const shared: string[] = [];
  groups.forEach((group, link) => group.length > 1 && shared.push(link));
  return shared.sort().map((link) => groups.get(link)!);
}

/** Each name of a unit with its birth date, or phone. A typed one goes with every name. */
function linksOf(
  { holders, held }: Unit,
  detail: 'dob' | 'phone',
  ignored: readonly unknown[] = []
) {
  const links: string[] = [];
  const add = (key: string, value: unknown) =>
    value !== null && !ignored.includes(value) && links.push(`${key} ${value}`);
  holders.forEach((holder) => add(holder.key, holder[detail]));
  for (const client of held) {
    const named = client.pinned[0] ? client.pinned : [client];
    named.forEach(({ key }) => add(key, client.known[detail]));
  }
  return links;
}

/** Loose holders of one name and birth date start out together, which settles most of a book. */
function looseUnits(loose: readonly Holder[]) {
  const units: Unit[] = [];
  const byDob = new Map<Day | null, Unit>();
  for (const holder of loose) {
    const unit = holder.dob === null ? undefined : byDob.get(holder.dob);
    if (unit?.holders[0]!.key === holder.key) unit.holders.push(holder);
    else {
      const own = { holders: [holder], held: [], isDated: holder.dob !== null, joinedTo: null };
      byDob.set(holder.dob, own);
      units.push(own);
    }
  }
  return units;
}

/** A holder with no birth date, on the phone of two namesakes born on different days, joins neither. */
function groupByDetails(
  loose: readonly Holder[],
  held: readonly HeldClient[],
  commonNumbers: readonly string[]
): Person[] {
  const units = looseUnits(loose);
  for (const client of held) {
    const isDated = [client.known, ...client.pinned].some(({ dob }) => dob !== null);
    units.push({ holders: [...client.pinned], held: [client], isDated, joinedTo: null });
  }
  if (units.length < 2) return units;
  const left = () => units.filter((unit) => !unit.joinedTo);
  const phonesOf = (unit: Unit) => linksOf(unit, 'phone', commonNumbers);

  if (held.length > 0 || loose.some(({ key }) => key !== loose[0]!.key)) {
    sharing(units, (unit) => linksOf(unit, 'dob')).forEach(join);
  }
  const undated = units.filter((unit) => !unit.isDated && phonesOf(unit).length > 0);
  if (undated.length === 0) return left();
  sharing(undated, phonesOf).forEach(join);

  const candidates = new Map<Unit, Unit[]>();
  for (const group of sharing(left(), phonesOf)) {
    const dated = group.filter((unit) => unit.isDated);
    for (const unit of group) if (!unit.isDated) dated.forEach((d) => addTo(candidates, unit, d));
  }
  const joining = new Map<Unit, Unit[]>();
  candidates.forEach((dated, unit) => new Set(dated).size === 1 && addTo(joining, dated[0]!, unit));
  joining.forEach((others, dated) => {
    join([dated, ...others.filter((unit) => unit.held.length === 0)]);
    join([dated, ...others]);
  });
  return left();
}

/** Each name that clashes with another's kin is a person of its own. Pinned policies never leave. */
function partedByKin(person: Person): Person[] {
  const { holders, held } = person;
  if (holders.every(({ name }) => name === holders[0]!.name)) return [person];
  const named = [...new Map(holders.map((holder) => [holder.name, holder])).values()];
  const pinned = held.flatMap((client) => client.pinned);
  const clashes = clashesWith(pinned.length > 0 ? pinned : named);
  const staying: Person = { holders: [], held };
  const leaving = new Map<string, Holder[]>();
  for (const holder of holders) {
    if (pinned.includes(holder) || !clashes(holder)) staying.holders.push(holder);
    else addTo(leaving, personKey(kinOf(holder.name)!.name), holder);
  }
  return [staying, ...Array.from(leaving.values(), (own) => ({ holders: own, held: [] }))];
}

/**
 * Who is the same person. Names must match, and so must a birth date or, where either lacks one, a
 * phone. The result does not depend on the order of the holders.
 */
export function groupHolders(...found: Parameters<typeof groupByDetails>) {
  const people: Person[] = [];
  for (const person of groupByDetails(...found)) people.push(...partedByKin(person));
  return people;
}
