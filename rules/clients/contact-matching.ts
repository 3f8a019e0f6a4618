import type { ContactMatch, PhoneContact } from '@/types/contact-types';
import { mobilesOf } from './details';
import { likeness, nameParts, SAME_NAME } from './likeness';
import { addTo } from './linking';

const MOST_MATCHES = 4;

interface Entry {
  contact: PhoneContact;
  parts: string[];
  phones: string[];
}

/** Names that are alike share one of these: a whole word, with the initial of another. */
const keysOf = (parts: readonly string[]) =>
  parts.length === 1
    ? parts
    : parts.flatMap((word, at) =>
        word.length > 1 ? parts.flatMap((other, i) => (i === at ? [] : `${word} ${other[0]}`)) : []
      );

/** The phone's contacts, indexed so that a name is compared with only a few of them. */
export class ContactIndex {
  private readonly byKey = new Map<string, Entry[]>();

  add(contact: PhoneContact) {
    const entry = { contact, parts: nameParts(contact.name), phones: mobilesOf(contact.phones) };
    if (entry.phones.length === 0) return;
    new Set(keysOf(entry.parts)).forEach((key) => addTo(this.byKey, key, entry));
  }

  /** The numbers that may be this person's, best first. The same name shuts out those only alike. */
  matches(name: string): ContactMatch[] {
    const parts = nameParts(name);
    const entries = new Set<Entry>();
    keysOf(parts).forEach((key) => this.byKey.get(key)?.forEach((entry) => entries.add(entry)));
    const scored: { entry: Entry; score: number }[] = [];
    entries.forEach((entry) => {
      const score = likeness(parts, entry.parts);
      if (score > 0) scored.push({ entry, score });
    });
    scored.sort((a, b) => b.score - a.score);
    const isSameName = scored[0]?.score === SAME_NAME;
    const byPhone = new Map<string, ContactMatch>();
    for (const { entry, score } of scored) {
      if (byPhone.size >= MOST_MATCHES || (isSameName && score < SAME_NAME)) break;
      const { id: contactId, name: contactName } = entry.contact;
      for (const phone of entry.phones) {
        if (!byPhone.has(phone)) byPhone.set(phone, { contactId, contactName, phone, isSameName });
      }
    }
    return [...byPhone.values()];
  }
}
