import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { clientTexts, readClientTexts, type ClientTexts } from '@/rules/clients/client-form';
import { saveClient } from '@/services/clients/client-service';
import type { Client } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { ActionButton, DayField, DiscardSheet, Notice, SlideSheet, TextField, Txt } from '../kit';
import { PhoneField } from './PhoneField';

interface Props {
  client: Client;
  /** That of the client's oldest policy. */
  firstDoc: Day;
  onClose(): void;
}

export function ClientSheet({ client, firstDoc, onClose }: Props) {
  const [initial] = useState(() => clientTexts(client));
  const [texts, setTexts] = useState(initial);
  const [isTried, setTried] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const { values, errors } = readClientTexts(texts, client, firstDoc);
  const save = useAction(async () => {
    setTried(true);
    if (!values) return;
    await saveClient(client.id, values);
    onClose();
  });
  const field = (name: keyof ClientTexts) => ({
    value: texts[name],
    error: isTried ? errors[name] : undefined,
    onChangeText: (text: string) => setTexts((now) => ({ ...now, [name]: text })),
  });
  const isDirty = JSON.stringify(texts) !== JSON.stringify(initial);
  return (
    <SlideSheet
      title="Edit client"
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          <ActionButton label="Save" isBusy={save.isBusy} onPress={save.run} />
        </>
      }>
      <Txt colour="muted">What you change holds for all their policies. No file replaces it.</Txt>
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...field('name')} />
      <PhoneField {...field('phone')} />
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...field('email')}
      />
      <DayField label="Date of birth" {...field('dob')} />
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
