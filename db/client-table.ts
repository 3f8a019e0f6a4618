import { eq, sql } from 'drizzle-orm';
import { personKey } from '@/rules/clients/person';
import { placeHolders } from '@/rules/clients/placing';
import type { ClientDetails } from '@/types/client-types';
import type { PolicyFacts } from '@/types/policy-types';
import { insertRows, readTuples, valueList } from './bulk';
import type { Db } from './connection';
import { clients } from './schema/clients';
import { policies } from './schema/policies';

const c = clients;

/** The client of each of these policies, before they are written. New clients are added. */
export async function clientsFor(db: Db, facts: readonly PolicyFacts[]): Promise<number[]> {
  const placed = new Map(
    await readTuples<[number, number]>(
      db,
      [policies.policyNo, policies.clientId],
      sql`from ${policies} where ${policies.policyNo} in ${valueList(facts.map(({ policyNo }) => Number(policyNo)))}`
    )
  );
  const fresh = facts.filter(({ policyNo }) => !placed.has(Number(policyNo)));
  const known = await db
    .select()
    .from(c)
    .where(
      sql`${c.personKey} in ${valueList(fresh.map(({ holderName }) => personKey(holderName)))}`
    );
  const [last] = await db.values<[number]>(
    sql`select seq from sqlite_sequence where name = 'clients'`
  );
  const { ids, added } = placeHolders(fresh, known, (last?.[0] ?? 0) + 1);
  await insertRows(db, {
    table: c,
    columns: [c.id, c.personKey, c.name, c.dob, c.phone, c.email],
    items: added,
    valuesOf: ({ id, personKey, name, dob, phone, email }) => [
      id,
      personKey,
      name,
      dob,
      phone,
      email,
    ],
    onConflict: sql``,
  });
  let next = 0;
  return facts.map(({ policyNo }) => placed.get(Number(policyNo)) ?? ids[next++]!);
}

/** Brings the clients of these policies in line with what their files say. Call it after a write. */
export async function settleClients(db: Db, numbers: readonly number[]) {
  const said = (column: 'dob' | 'phone' | 'email') =>
    sql.raw(
      `${column} = iif(is_${column}_typed, ${column}, (select p.${column} from policies p where p.client_id = clients.id and p.${column} is not null order by p.updated_at desc limit 1))`
    );
  await db.run(
    sql`update ${c} set ${said('dob')}, ${said('phone')}, ${said('email')}
      where ${c.id} in (select ${policies.clientId} from ${policies} where ${policies.policyNo} in ${valueList(numbers)})`
  );
}

/** Saves what the agent typed about a client. No file replaces it afterwards. */
export async function typeClientDetails(db: Db, id: number, typed: Partial<ClientDetails>) {
  const { dob, phone, email } = typed;
  const change = {
    ...(dob !== undefined && { dob, isDobTyped: true }),
    ...(phone !== undefined && { phone, isPhoneTyped: true }),
    ...(email !== undefined && { email, isEmailTyped: true }),
  };
  if (Object.keys(change).length > 0) await db.update(c).set(change).where(eq(c.id, id));
}
