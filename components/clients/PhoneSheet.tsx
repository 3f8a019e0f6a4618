import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { mobilesOf, typedPhone } from '@/rules/clients/details';
import { setClientPhone } from '@/services/clients/client-service';
import type { PhoneContact } from '@/types/contact-types';
import { formatPhone } from '@/utils/format';
import { ActionButton, DiscardSheet, SlideSheet } from '../kit';
import { PhoneField } from './PhoneField';

interface Props {
  clientId: number;
  name: string;
  phone: string | null;
  /** Called before the sheet closes. Null means that the number was removed. */
  onSaved?(phone: string | null): void;
  onClose(): void;
}

/** Types, picks or removes a client's phone number, and saves it. */
export function PhoneSheet({ clientId, name, phone, onSaved, onClose }: Props) {
  const initial = formatPhone(phone ?? '');
  const [text, setText] = useState(initial);
  const [contact, setContact] = useState<PhoneContact>();
  const [isLeaving, setLeaving] = useState(false);
  const [triedText, setTriedText] = useState(initial);
  const save = useAction(async (typed: string) => {
    setTriedText(text);
    const next = phone !== null && typed.trim() === '' ? null : typedPhone(typed);
    const source = next && mobilesOf(contact?.phones ?? []).includes(next) ? contact : undefined;
    if (next !== phone || source) await setClientPhone(clientId, next, source);
    onSaved?.(next);
    onClose();
  });
  return (
    <SlideSheet
      title={`Phone of ${name}`}
      onClose={text === initial ? onClose : () => setLeaving(true)}
      footer={
        <>
          <ActionButton label="Save" isBusy={save.isBusy} onPress={() => save.run(text)} />
          {phone !== null && (
            <ActionButton
              look="plain"
              label="Remove number"
              disabled={save.isBusy}
              onPress={() => save.run('')}
            />
          )}
        </>
      }>
      <PhoneField
        autoFocus
        value={text}
        onChangeText={setText}
        onPickContact={setContact}
        error={text === triedText ? save.error : null}
        hint="It holds for all this client’s policies, and no file replaces it."
      />
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
