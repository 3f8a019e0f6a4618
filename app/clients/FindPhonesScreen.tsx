import { useState } from 'react';
import { ProposalList } from '@/components/clients/ProposalList';
import { ActionButton, BlankState, Loaded, Notice, Page, ProgressTrack } from '@/components/kit';
import { CONTACTS_SOURCE, readContacts } from '@/device/contacts';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useWatch } from '@/hooks/useWatch';
import { formatClients } from '@/rules/clients/client-text';
import {
  countWithoutPhone,
  proposePhones,
  type PhoneProposals,
} from '@/services/clients/find-phones-service';

export function FindPhonesScreen() {
  const lacking = useBookQuery(countWithoutPhone);
  const [found, setFound] = useState<PhoneProposals | null>(null);
  const { share, follow, stop } = useWatch();
  const look = useAction(async () => {
    const contacts = await readContacts();
    if (contacts) setFound(await follow((watch) => proposePhones(contacts, watch)));
  });
  const hasProposals = found !== null && found.sure.length + found.unsure.length > 0;
  const invitation = (
    <BlankState
      icon="people-outline"
      title={found ? 'No more contacts match' : 'Match clients to your contacts'}
      hint={
        found
          ? 'For the rest, open the client and type the number or pick a contact.'
          : `Nothing is saved until you confirm it. ${CONTACTS_SOURCE.hint}`
      }>
      <Notice tone="bad" message={look.error} />
      {share === null ? (
        <ActionButton
          look={found ? 'outlined' : 'filled'}
          label={CONTACTS_SOURCE.action}
          isBusy={look.isBusy}
          onPress={look.run}
        />
      ) : (
        <>
          <ProgressTrack label="Matching" share={share} />
          <ActionButton look="plain" label="Cancel" onPress={stop} />
        </>
      )}
    </BlankState>
  );
  return (
    <Page
      title="Find phone numbers"
      subtitle={lacking.data ? `${formatClients(lacking.data)} without one` : undefined}
      scrolls={!hasProposals}>
      {hasProposals ? (
        <ProposalList found={found} onSaved={setFound} />
      ) : (
        <Loaded query={lacking}>
          {(count) =>
            count > 0 ? (
              invitation
            ) : (
              <BlankState
                icon="checkmark-circle-outline"
                title="No client lacks a phone number"
                hint="Come back after a due list has brought new policies."
              />
            )
          }
        </Loaded>
      )}
    </Page>
  );
}
