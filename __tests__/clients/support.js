import { sql } from 'drizzle-orm';
import { changeBook } from '@/db/connection';
import { removePolicies } from '@/db/policy-removal';
import { writeFacts } from '@/db/sync-table';
import { sampleBook } from '@/rules/policies/sample-book';
import { allPolicies, TODAY } from '../support/book';

const BASE = { ...sampleBook(TODAY)[0], dob: null };

export const numberOf = (place) => String(200000000 + place);
export const phoneOf = (place) => `+91${9000000000 + place}`;

/** A policy's facts. Its number comes from `place`. */
export const holder = (place, holderName, more = {}) => ({
  ...BASE,
  policyNo: numberOf(place),
  holderName,
  ...more,
});

export const write = (...facts) => changeBook((db) => writeFacts(db, facts, {}));

export const remove = (place) =>
  changeBook((db) => removePolicies(db, sql`policy_no = ${Number(numberOf(place))}`));

export const policyAt = async (place) =>
  (await allPolicies()).find(({ policyNo }) => policyNo === numberOf(place));

export const clientAt = async (place) => (await policyAt(place)).clientId;

/** The places of the policies that share a key, as sorted lists. */
export function groupsBy(policies, keyOf) {
  const groups = new Map();
  for (const policy of [...policies].sort((a, b) => a.policyNo - b.policyNo)) {
    groups.set(keyOf(policy), [...(groups.get(keyOf(policy)) ?? []), policy.policyNo - 200000000]);
  }
  return [...groups.values()];
}

export const people = async () => groupsBy(await allPolicies(), ({ clientId }) => clientId);
export const families = async () =>
  groupsBy(await allPolicies(), ({ clientId, familyId }) => familyId ?? `alone ${clientId}`);
