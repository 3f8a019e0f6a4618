import { needClient, readFamily, sayOfClients, typeClientDetails } from '@/db/client-table';
import { changeBook, readBook } from '@/db/connection';
import { mobilesOf } from '@/rules/clients/details';
import type { PhoneContact } from '@/types/contact-types';
import type { Language } from '@/types/profile-types';

export const loadFamily = (id: number) => readBook((db) => readFamily(db, id));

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
