import { describeClient } from '@/rules/clients/client-text';
import { joinClients } from '@/services/clients/joining-service';
import type { Client } from '@/types/client-types';
import { AskSheet, Txt } from '../kit';

interface Props {
  client: Client;
  other: Client;
  onJoined?(): void;
  onClose(): void;
}

export function SamePersonQuestion({ client, other, onJoined, onClose }: Props) {
  return (
    <AskSheet
      title="Are they one person?"
      message="Their policies and history become one client’s. Where you typed a detail for both, the first one’s is used and the other is kept in the history."
      look="filled"
      confirmLabel="Join them"
      onConfirm={() => joinClients(client.id, other.id).then(onJoined)}
      onClose={onClose}>
      {[client, other].map((one) => (
        <Txt key={one.id}>
          <Txt kind="strong">{one.name}</Txt>
          {`\n${describeClient(one)}`}
        </Txt>
      ))}
    </AskSheet>
  );
}
