import { eq } from 'drizzle-orm';
import { regroupClients } from '@/db/client-regrouping';
import { needClient, readFamily, sayOfClients, typeClientDetails } from '@/db/client-table';
import { changeBook } from '@/db/connection';
import { storedColumns } from '@/db/policy-sql';
import { editPolicy } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { changedDetails, mobilesOf } from '@/rules/clients/details';
import { typedAfter } from '@/rules/policies/typed-fields';
import type { ClientDetails } from '@/types/client-types';
import type { PhoneContact } from '@/types/contact-types';
import type { Language } from '@/types/profile-types';

const linkTo = (contact: PhoneContact | null) => ({
  contactId: contact?.id ?? null,
  contactName: contact?.name ?? null,
});

/** Sets a phone, or with null removes it. `contact` is the one that it was picked from. */
export const setClientPhone = (id: number, phone: string | null, contact?: PhoneContact) =>
  changeBook(async (db) => {
    await typeClientDetails(db, id, { phone });
    if (contact) await sayOfClients(db, [id], linkTo(contact));
  });

/** Saves those of a client's details that the agent changed. A new name goes on all their policies. */
export const saveClient = (id: number, typed: ClientDetails & { name: string }) =>
  changeBook(async (db) => {
    const client = await needClient(db, id);
    if (typed.name !== client.name) {
      await sayOfClients(db, [id], { name: typed.name });
      const own = await db.select(storedColumns).from(policies).where(eq(policies.clientId, id));
      for (const policy of own) {
        const change = { holderName: typed.name };
        await editPolicy(db, policy.id, { ...change, typed: typedAfter(policy, change) });
      }
      await regroupClients(db, [id], { keep: id });
    }
    await typeClientDetails(db, id, changedDetails(client, typed));
  });

/** Null follows the agent's setting. */
export const setClientLanguage = (id: number, language: Language | null) =>
  changeBook((db) => sayOfClients(db, [id], { language }));

/** Whether the dues of this client's whole family go in one message by default. */
export const setFamilyMessage = (id: number, getsFamilyMessage: boolean) =>
  changeBook(async (db) => {
    const ids = (await readFamily(db, id)).map((member) => member.id);
    await sayOfClients(db, ids, { getsFamilyMessage });
  });

/** Links a phone contact, or with null unlinks it. Its number fills in a missing phone. */
export const linkContact = (id: number, contact: PhoneContact | null) =>
  changeBook(async (db) => {
    const [offered] = mobilesOf(contact?.phones ?? []);
    const { phone } = await needClient(db, id);
    await sayOfClients(db, [id], linkTo(contact));
    if (!phone && offered) await typeClientDetails(db, id, { phone: offered });
  });
