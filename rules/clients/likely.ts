import type { Client } from '@/types/client-types';
import { areNamesAlike } from './likeness';
import { personKey } from './person';

type Compared = Pick<Client, 'name' | 'dob' | 'phone'>;

/** Why two clients may be one person, in words for the agent, or null. */
export function whyLikelySame(client: Compared, other: Compared): string | null {
  if (client.dob !== null && other.dob !== null && client.dob !== other.dob) return null;
  const shared =
    client.dob !== null && client.dob === other.dob
      ? 'birth date'
      : client.phone !== null && client.phone === other.phone && 'phone';
  if (personKey(client.name) === personKey(other.name)) {
    return shared ? `Same name and ${shared}` : 'Same name';
  }
  return shared && areNamesAlike(client.name, other.name) ? `Similar name, same ${shared}` : null;
}
