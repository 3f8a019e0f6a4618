import { readPhone } from '../import/cells/contact';
import type { Holder } from './grouping';
import { LinkedSets } from './linking';

/** A phone that more clients share is an office's or a sub-agent's. */
export const MOST_ON_A_PHONE = 12;
/** A code that more clients share is an employer's or a stand-in. */
export const MOST_ON_A_CODE = 30;

/** The phone numbers in the agent's contact line. They join nobody. */
export const ownNumbers = (contactLine: string) =>
  (contactLine.match(/[6-9](?:[ ().-]{0,2}\d){9}(?!\d)|\+(?!91)\d[\d ().-]{7,20}/g) ?? [])
    .map((written) => readPhone(written))
    .filter((phone) => typeof phone === 'string');

/** Each client's family, from the groups that share something. Its id is its lowest client id. */
export function familiesOf(groups: readonly (readonly number[])[]) {
  const sets = new LinkedSets<number>();
  groups.forEach((group) => sets.link(group));
  const families = new Map<number, number>();
  const lowest = new Map<number, number>();
  for (const id of Uint32Array.from(groups.flat()).sort()) {
    const leader = sets.leaderOf(id);
    if (!lowest.has(leader)) lowest.set(leader, id);
    families.set(id, lowest.get(leader)!);
  }
  return families;
}

/** The names on each phone that alone could make one client of two namesakes. */
export function namesOnJoiningPhones(holders: readonly Holder[]) {
  const names = new Map<string, string[]>();
  for (const { phone, dob } of holders) if (phone !== null && dob === null) names.set(phone, []);
  for (const { phone, key } of names.size > 0 ? holders : [])
    if (phone) names.get(phone)?.push(key);
  names.forEach((keys, phone) => {
    if (keys.length < 2 || new Set(keys).size === keys.length) names.delete(phone);
  });
  return names;
}
