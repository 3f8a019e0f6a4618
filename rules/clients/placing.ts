import type { ClientDetails } from '@/types/client-types';
import { isSamePerson, personKey } from './person';

export interface Holder extends ClientDetails {
  holderName: string;
}

export interface PlacedClient extends ClientDetails {
  id: number;
  personKey: string;
  name: string;
}

/** The client of each holder: one of `known`, or one of `added`, whose ids start at `firstId`. */
export function placeHolders(
  holders: readonly Holder[],
  known: readonly PlacedClient[],
  firstId: number
) {
  const namesakes = new Map<string, PlacedClient[]>();
  const enter = (client: PlacedClient) => {
    const others = namesakes.get(client.personKey);
    if (others) others.push(client);
    else namesakes.set(client.personKey, [client]);
  };
  known.forEach(enter);
  const added: PlacedClient[] = [];
  const ids = holders.map((holder) => {
    const { holderName: name, dob, phone, email } = holder;
    const key = personKey(name);
    let client = namesakes.get(key)?.find((other) => isSamePerson(holder, other));
    if (!client) {
      client = { id: firstId + added.length, personKey: key, name, dob, phone, email };
      added.push(client);
      if (dob !== null || phone !== null) enter(client);
    }
    client.dob ??= dob;
    client.phone ??= phone;
    client.email ??= email;
    return client.id;
  });
  return { ids, added };
}
