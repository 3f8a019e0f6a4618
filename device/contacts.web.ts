import { readVCards } from '@/rules/clients/vcard';
import type { PhoneContact } from '@/types/contact-types';
import { AgentError } from '@/utils/errors';
import { formatCount } from '@/utils/format';
import { pickFile } from './file-picker';

const MOST_MEGABYTES = 50;

export const CONTACTS_SOURCE = {
  action: 'Choose a contacts file',
  hint: 'A browser cannot read your contacts. Export them as a .vcf file from your phone or Google Contacts, and choose it here. It is not uploaded.',
};

export async function readContacts(): Promise<PhoneContact[] | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MOST_MEGABYTES * 2 ** 20) {
    throw new AgentError(`${file.name} is over ${MOST_MEGABYTES} MB. Export it without photos.`);
  }
  const contacts = readVCards(new TextDecoder().decode(await file.read()));
  if (contacts.length > 0) return contacts;
  throw new AgentError(`${file.name} holds no contacts. Choose a .vcf (vCard) file.`);
}

interface ContactPicker {
  select(fields: string[]): Promise<{ name?: string[]; tel?: string[] }[]>;
}

/** Only browsers on Android have a contact picker, and it gives no id. Others take a contact's card. */
export async function pickContact(): Promise<PhoneContact | null> {
  const { contacts } = navigator as { contacts?: ContactPicker };
  if (contacts) {
    const [picked] = await contacts.select(['name', 'tel']);
    return picked
      ? { id: picked.tel?.[0] ?? '', name: picked.name?.[0] ?? '', phones: picked.tel ?? [] }
      : null;
  }
  const cards = await readContacts();
  if (!cards || cards.length === 1) return cards?.[0] ?? null;
  throw new AgentError(
    `That file holds ${formatCount(cards.length)} contacts. Choose one contact’s card, or use Find phone numbers.`
  );
}
