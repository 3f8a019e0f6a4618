import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { PhoneContact } from '@/types/contact-types';
import { AgentError } from '@/utils/errors';

/** Where the agent is told that the contacts come from. */
export const CONTACTS_SOURCE = {
  action: 'Look in my contacts',
  hint: 'Your contacts are read on this phone only.',
};

async function askForContacts() {
  if ((await getPermissionsAsync()).granted || (await requestPermissionsAsync()).granted) return;
  throw new AgentError(
    'Contacts are not allowed. Allow them in the phone’s settings, or type the number.'
  );
}

const numbersOf = (phones: { number?: string }[] = []) =>
  phones.flatMap(({ number }) => number ?? []);

export async function pickContact(): Promise<PhoneContact | null> {
  await askForContacts();
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const phones = numbersOf(await contact.getPhones());
  return { id: contact.id, name: await contact.getFullName(), phones };
}

/** Every contact's name and numbers. Null where the agent backs out. */
export async function readContacts(): Promise<PhoneContact[] | null> {
  await askForContacts();
  const found = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return found.map(({ id, fullName, phones }) => ({
    id,
    name: fullName ?? '',
    phones: numbersOf(phones),
  }));
}
