import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { PhoneContact } from '@/types/contact-types';
import { AgentError } from '@/utils/errors';

export async function pickContact(): Promise<PhoneContact | null> {
  const isAllowed =
    (await getPermissionsAsync()).granted || (await requestPermissionsAsync()).granted;
  if (!isAllowed) {
    throw new AgentError(
      'Contacts are not allowed. Allow them in the phone’s settings, or type the number under Edit.'
    );
  }
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const phones = (await contact.getPhones()).flatMap(({ number }) => number ?? []);
  return { id: contact.id, name: await contact.getFullName(), phones };
}
