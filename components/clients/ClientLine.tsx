import { describeClient } from '@/rules/clients/client-text';
import { cleanName } from '@/rules/messages/names';
import type { Client } from '@/types/client-types';
import { MenuRow } from '../kit';

export function ClientLine({ client, onPress }: { client: Client; onPress(): void }) {
  return (
    <MenuRow
      icon="person-outline"
      label={cleanName(client.name)}
      hint={describeClient(client)}
      onPress={onPress}
    />
  );
}
