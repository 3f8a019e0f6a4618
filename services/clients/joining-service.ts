import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { regroupClients } from '@/db/client-regrouping';
import { absorbClients, pinPolicies } from '@/db/client-rows';
import { needClient, readFamily, sayOfClients } from '@/db/client-table';
import { changeBook, type Db } from '@/db/connection';
import { settleFamilies } from '@/db/family-table';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { AgentError } from '@/utils/errors';

// The agent's own word on who is one person, and who is one family. No sync or undo changes it.

const [c, p] = [clients, policies];

/** Makes one client of two. `id` stays, and its typed values win. */
export const joinClients = (id: number, otherId: number) =>
  changeBook(async (db) => {
    const both = [await needClient(db, id), await needClient(db, otherId)];
    if (id === otherId) return;
    const family = (await readFamily(db, otherId)).slice(1).map((member) => member.id);
    await pinPolicies(db, inArray(p.clientId, [id, otherId]));
    await absorbClients(db, [[otherId, id]]);
    const formerPhones = both.flatMap(({ phone }) => phone ?? []);
    await regroupClients(db, [id, ...family], { keep: id, formerPhones });
  });

async function markApart(db: Db, ids: number[]) {
  await pinPolicies(db, inArray(p.clientId, ids));
  await db
    .update(c)
    .set({ partings: sql`json_insert(coalesce(${c.partings}, '[]'), '$[#]', ${randomUUID()})` })
    .where(inArray(c.id, ids));
}

/** Two clients who only look alike. They are never joined, or offered as a match, again. */
export const keepApart = (id: number, otherId: number) =>
  changeBook((db) => markApart(db, [id, otherId]));

/** Gives some of a client's policies a client of their own, with what their files said. Returns its id. */
export const partPolicies = (id: number, policyNumbers: readonly string[]) =>
  changeBook(async (db) => {
    await needClient(db, id);
    const leaving = and(eq(p.clientId, id), inArray(p.policyNo, [...policyNumbers]));
    const [count, all] = [await db.$count(p, leaving), await db.$count(p, eq(p.clientId, id))];
    if (count === 0) throw new AgentError('Tick the policies that are someone else’s.');
    if (count === all) throw new AgentError('Leave at least one policy with this client.');
    const { name, personKey } = (await db.select().from(c).where(eq(c.id, id)).get())!;
    const [added] = await db.insert(c).values({ name, personKey }).returning({ id: c.id });
    await db.update(p).set({ clientId: added!.id }).where(leaving);
    await markApart(db, [id, added!.id]);
    await regroupClients(db, [id, added!.id], { keep: id });
    return added!.id;
  });

/** Makes one family of two clients' families. */
export const joinFamilies = (id: number, otherId: number) =>
  changeBook(async (db) => {
    await needClient(db, id);
    await needClient(db, otherId);
    const members = [...(await readFamily(db, id)), ...(await readFamily(db, otherId))];
    const ids = members.map((member) => member.id);
    const [last] = await db.select({ mark: max(c.chosenFamily) }).from(c);
    const chosenFamily = (last?.mark ?? 0) + 1;
    // Members whose policies are out of the book for now stay of the family too.
    await db
      .update(c)
      .set({ chosenFamily })
      .where(
        inArray(
          c.chosenFamily,
          db.select({ mark: c.chosenFamily }).from(c).where(inArray(c.id, ids))
        )
      );
    await sayOfClients(db, ids, { chosenFamily });
    await settleFamilies(db, { ids });
  });

/** Takes a client out of their family, whatever phone or code they share. */
export const leaveFamily = (id: number) =>
  changeBook(async (db) => {
    await needClient(db, id);
    await sayOfClients(db, [id], {
      chosenFamily: null,
      standsApart: true,
      getsFamilyMessage: false,
    });
    await settleFamilies(db, { ids: [id] });
  });
