import { and, desc, eq, gte, or, sql } from 'drizzle-orm';
import { forgetActivity, recordActivity } from '@/db/activity-table';
import { readClient } from '@/db/client-table';
import { changeBook, readBook, type Db } from '@/db/connection';
import { readPolicies, readPolicy } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { activity } from '@/db/schema/activity';
import { policies } from '@/db/schema/policies';
import { openLink } from '@/device/links';
import { canBeChased, dueEventOf, listOf } from '@/rules/due/dues';
import { checkPromiseDay } from '@/rules/due/promises';
import type { Party } from '@/types/activity-types';
import type { Day, Policy } from '@/types/policy-types';
import { addDays, fromDate } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { readChased } from './chased-policies';
import { listSql } from './due-entries';

const a = activity;

/** A call whose outcome the agent has not given yet. */
const isOpenCall = and(eq(a.kind, 'Call'), eq(a.delivery, 'Unconfirmed'));

const closeCalls = (db: Db) => db.update(a).set({ delivery: null }).where(isOpenCall);

/**
 * The premiums that talking to a client is about: the policy's own, and their others that stand in
 * the same list. Without a policy, all that are due.
 */
async function readTalkedOf(db: Db, clientId: number, policy: Policy | undefined, today: Day) {
  const { leadDays } = await readProfile(db);
  const isListed = listSql(policy ? listOf(policy) : 'Due', today, leadDays);
  const rows = await db
    .select({ number: policies.policyNo })
    .from(policies)
    .where(and(eq(policies.clientId, clientId), or(isListed, policy && eq(policies.id, policy.id))))
    .orderBy(sql`${policies.id} <> ${policy?.id ?? ''}`, policies.fup, policies.policyNo);
  const found = await readPolicies(
    db,
    rows.map(({ number }) => number),
    today
  );
  return found.filter(canBeChased).map(dueEventOf);
}

async function readAbout(db: Db, party: Party, today: Day) {
  const [policy] = await readPolicies(db, party.policyNo === null ? [] : [party.policyNo], today);
  const dues = await readTalkedOf(db, party.clientId, policy, today);
  return dues.length > 0 ? dues : [{ clientId: party.clientId, policyNo: party.policyNo }];
}

/** Records the call before it is dialled, so that its outcome is asked for even after a restart. */
export async function callClient(party: Party, now = new Date()) {
  const { ids, phone } = await changeBook(async (db) => {
    const client = await readClient(db, party.clientId);
    if (!client?.phone) throw new AgentError('This client has no phone number.');
    await closeCalls(db);
    const about = await readAbout(db, party, fromDate(now));
    const deed = { kind: 'Call', delivery: 'Unconfirmed' } as const;
    return { phone: client.phone, ids: await recordActivity(db, deed, about, now) };
  });
  await openLink(`tel:${phone}`, 'No app here can make a call.').catch(async (error: unknown) => {
    await changeBook((db) => forgetActivity(db, ids));
    throw error;
  });
}

/** The call to ask the agent about. After two days they would only be guessing. */
export const loadOpenCall = (today: Day) =>
  readBook(async (db) => {
    const isRecent = gte(a.day, addDays(today, -2));
    const call = await db
      .select()
      .from(a)
      .where(and(isOpenCall, isRecent))
      .orderBy(desc(a.at), a.id)
      .get();
    const client = call && (await readClient(db, call.clientId));
    if (!call || !client) return null;
    const [policy] = await readChased(db, call.event === 'Due' ? [call.policyNo!] : [], today);
    return { at: call.at, clientId: client.id, name: client.name, policy: policy ?? null };
  });

/** The call was made, and there is nothing more to note. */
export const endCall = () => changeBook(closeCalls);

/** The dialler was opened, and the agent backed out. */
export const dropCall = () => changeBook((db) => db.delete(a).where(isOpenCall));

/** It is the outcome of the client's open call, if there is one. */
export const recordNoAnswer = (party: Party, now = new Date()) =>
  changeBook(async (db) => {
    await db.delete(a).where(and(isOpenCall, eq(a.clientId, party.clientId)));
    await recordActivity(db, { kind: 'NoAnswer' }, await readAbout(db, party, fromDate(now)), now);
  });

/** A promise holds for all that the client owes now. Null removes it. Returns its rows' ids. */
export const recordPromise = (policyId: string, promisedFor: Day | null, now = new Date()) =>
  changeBook(async (db) => {
    const today = fromDate(now);
    if (promisedFor !== null) checkPromiseDay(promisedFor, today);
    const policy = await readPolicy(db, policyId, today);
    if (!policy || !canBeChased(policy)) throw new AgentError('This policy owes nothing any more.');
    await closeCalls(db);
    const about = await readTalkedOf(db, policy.clientId, policy, today);
    return recordActivity(db, { kind: 'Promise', promisedFor }, about, now);
  });
