import type { ReactNode } from 'react';
import { pickContact } from '@/device/contacts';
import { useAction } from '@/hooks/useAction';
import { formatDetail } from '@/rules/clients/details';
import { linkContact } from '@/services/clients/client-service';
import type { Client } from '@/types/client-types';
import { ActionButton, FactLine, Notice, Panel } from '../kit';

interface Props {
  title: string;
  client: Pick<Client, 'id' | 'dob' | 'email' | 'contactId' | 'contactName'>;
  children?: ReactNode;
}

/** A client's details other than the phone, which their card shows. */
export function DetailsPanel({ title, client, children }: Props) {
  const isLinked = client.contactId !== null;
  const toggleLink = useAction(async () => {
    const contact = isLinked ? null : await pickContact();
    if (contact || isLinked) await linkContact(client.id, contact);
  });
  return (
    <Panel title={title}>
      <FactLine icon="gift-outline" label="Date of birth" value={formatDetail('dob', client.dob)} />
      <FactLine icon="mail-outline" label="Email" value={client.email} />
      <FactLine icon="link-outline" label="Linked contact" value={client.contactName} />
      {children}
      <Notice tone="bad" message={toggleLink.error} />
      <ActionButton
        look="plain"
        label={isLinked ? 'Unlink contact' : 'Link a phone contact'}
        isBusy={toggleLink.isBusy}
        onPress={toggleLink.run}
      />
    </Panel>
  );
}
