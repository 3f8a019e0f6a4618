import { pickContact } from '@/device/contacts';
import { useAction } from '@/hooks/useAction';
import { formatField } from '@/rules/policies/policy-text';
import { linkContact } from '@/services/policies/policy-service';
import type { Policy } from '@/types/policy-types';
import { ActionButton, FactLine, Notice, Panel } from '../kit';

export function HolderPanel({ policy }: { policy: Policy }) {
  const isLinked = policy.contactId !== null;
  const toggleLink = useAction(async () => {
    const contact = isLinked ? null : await pickContact();
    if (contact || isLinked) await linkContact(policy, contact);
  });
  return (
    <Panel title="Holder">
      <FactLine icon="person-outline" label="Name" value={policy.holderName} />
      <FactLine icon="gift-outline" label="Date of birth" value={formatField(policy, 'dob')} />
      <FactLine icon="call-outline" label="Phone" value={formatField(policy, 'phone')} />
      <FactLine icon="mail-outline" label="Email" value={policy.email} />
      <FactLine icon="link-outline" label="Linked contact" value={policy.contactName} />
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
