import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import { TYPED_FLAGS } from '@/rules/clients/details';
import { DETAILS, type Client, type ClientDetails } from '@/types/client-types';
import { AgentError } from '@/utils/errors';
import { valueList } from './bulk';
import { regroupClients } from './client-regrouping';
import { pinPolicies } from './client-rows';
import type { Db } from './connection';
import { clients } from './schema/clients';
import { policies } from './schema/policies';

const c = clients;

/** The columns of a `Client`. */
export const clientColumns = {
  id: c.id,
  name: c.name,
  policyCount: c.policyCount,
  dob: c.dob,
  phone: c.phone,
  email: c.email,
  language: c.language,
  familyId: c.familyId,
  getsFamilyMessage: c.getsFamilyMessage,
  contactId: c.contactId,
  contactName: c.contactName,
};

export const isInBookSql = gt(c.policyCount, 0);

export const readClient = (db: Db, id: number): Promise<Client | undefined> =>
  db
    .select(clientColumns)
    .from(c)
    .where(and(eq(c.id, id), isInBookSql))
    .get();

export async function needClient(db: Db, id: number) {
  const client = await readClient(db, id);
  if (!client) throw new AgentError('That client is no longer in your book.');
  return client;
}

/** A condition on `clients`: this client, and the rest of their family. */
const isOfFamilySql = (id: number) =>
  or(
    eq(c.id, id),
    eq(c.familyId, sql`(select own.family_id from clients own where own.id = ${id})`)
  )!;

/** A client, then the rest of their family from the eldest down. */
export const readFamily = (db: Db, id: number): Promise<Client[]> =>
  db
    .select(clientColumns)
    .from(c)
    .where(and(isOfFamilySql(id), isInBookSql))
    .orderBy(desc(eq(c.id, id)), sql`${c.dob} nulls last`, c.personKey, c.id);

/** Saves the agent's word about clients, who from then on keep the policies that they have. */
export async function sayOfClients(
  db: Db,
  ids: readonly number[],
  said: Partial<typeof c.$inferInsert>
) {
  await pinPolicies(db, sql`${policies.clientId} in ${valueList(ids)}`);
  await db
    .update(c)
    .set(said)
    .where(sql`${c.id} in ${valueList(ids)}`);
}

/** Saves what the agent typed about a client. No file replaces it afterwards. */
export async function typeClientDetails(db: Db, id: number, typed: Partial<ClientDetails>) {
  const details = DETAILS.filter((detail) => typed[detail] !== undefined);
  if (details.length === 0) return;
  const { phone } = await needClient(db, id);
  const said = details.flatMap((name) => [
    [name, typed[name]],
    [TYPED_FLAGS[name], true],
  ]);
  await sayOfClients(db, [id], Object.fromEntries(said));
  await regroupClients(db, [id], { keep: id, formerPhones: phone ? [phone] : [] });
}
