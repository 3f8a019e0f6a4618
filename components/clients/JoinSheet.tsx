import { useState } from 'react';
import { useBookQuery } from '@/hooks/useBookQuery';
import { cleanName } from '@/rules/messages/names';
import { listClients, type ClientRow } from '@/services/clients/client-list-service';
import { joinFamilies } from '@/services/clients/joining-service';
import type { Client } from '@/types/client-types';
import { AskSheet, FindBox, Loaded, SlideSheet, Txt } from '../kit';
import { ClientLine } from './ClientLine';
import { SamePersonQuestion } from './SamePersonQuestion';

const MOST_SHOWN = 8;

interface Props {
  client: Client;
  as: 'person' | 'family';
  onClose(): void;
}

/** Finds another client, who is the same person as this one or of their family. */
export function JoinSheet({ client, as, onClose }: Props) {
  const [search, setSearch] = useState('');
  const [other, setOther] = useState<ClientRow | null>(null);
  const found = useBookQuery(listClients, search, false);
  const isOffered = ({ id, familyId }: Client) =>
    id !== client.id && (as === 'person' || familyId === null || familyId !== client.familyId);
  const back = () => setOther(null);
  return (
    <SlideSheet title={as === 'person' ? 'Same person as…' : 'Add to the family'} onClose={onClose}>
      <FindBox value={search} onChange={setSearch} />
      <Loaded query={found}>
        {({ listing }) => {
          const rows = listing.firstPage.filter(isOffered);
          return (
            <>
              {rows.slice(0, MOST_SHOWN).map((row) => (
                <ClientLine key={row.id} client={row} onPress={() => setOther(row)} />
              ))}
              {rows.length === 0 && <Txt colour="muted">No other client matches.</Txt>}
              {rows.length > MOST_SHOWN && (
                <Txt colour="muted">There are more. Type a name, policy number or phone.</Txt>
              )}
            </>
          );
        }}
      </Loaded>
      {other && as === 'person' && (
        <SamePersonQuestion client={client} other={other} onJoined={onClose} onClose={back} />
      )}
      {other && as === 'family' && (
        <AskSheet
          title={`Add ${cleanName(other.name)}?`}
          message={`${other.familyId === null ? 'They' : 'They and all their family'} will be in the family of ${cleanName(client.name)}. A family’s statement and message show each other’s policies.`}
          look="filled"
          confirmLabel="Add"
          onConfirm={() => joinFamilies(client.id, other.id).then(onClose)}
          onClose={back}
        />
      )}
    </SlideSheet>
  );
}
