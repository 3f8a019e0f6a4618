import { useState } from 'react';
import { cleanName } from '@/rules/messages/names';
import { leaveFamily } from '@/services/clients/joining-service';
import type { Client } from '@/types/client-types';
import type { Policy } from '@/types/policy-types';
import { AskSheet, MenuGroup, MenuRow } from '../kit';
import { JoinSheet } from './JoinSheet';
import { PartSheet } from './PartSheet';

/** The agent's own word on who is who. `policies` are the client's own. */
export function JoinAndPart({ client, policies }: { client: Client; policies: Policy[] }) {
  const [sheet, setSheet] = useState<'family' | 'person' | 'leave' | 'part' | null>(null);
  const close = () => setSheet(null);
  return (
    <MenuGroup title="Join and part">
      <MenuRow
        icon="person-add-outline"
        label="Add to the family"
        hint="Another client who belongs with them"
        onPress={() => setSheet('family')}
      />
      {client.familyId !== null && (
        <MenuRow
          icon="person-remove-outline"
          label="Take out of the family"
          hint="They only share a phone or a code"
          onPress={() => setSheet('leave')}
        />
      )}
      <MenuRow
        icon="git-merge-outline"
        label="Same person as…"
        hint="They are in your book twice"
        onPress={() => setSheet('person')}
      />
      {policies.length > 1 && (
        <MenuRow
          icon="git-branch-outline"
          label="Two different people"
          hint="Some of these policies are someone else’s"
          onPress={() => setSheet('part')}
        />
      )}
      {(sheet === 'family' || sheet === 'person') && (
        <JoinSheet client={client} as={sheet} onClose={close} />
      )}
      {sheet === 'part' && <PartSheet clientId={client.id} policies={policies} onClose={close} />}
      {sheet === 'leave' && (
        <AskSheet
          title={`Take ${cleanName(client.name)} out of the family?`}
          message="No shared phone or code will put them back. You can add them again."
          confirmLabel="Take out"
          onConfirm={() => leaveFamily(client.id)}
          onClose={close}
        />
      )}
    </MenuGroup>
  );
}
