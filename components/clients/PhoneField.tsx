import { useState } from 'react';
import { View } from 'react-native';
import { pickContact } from '@/device/contacts';
import { useAction } from '@/hooks/useAction';
import { mobilesOf } from '@/rules/clients/details';
import type { PhoneContact } from '@/types/contact-types';
import { AgentError } from '@/utils/errors';
import { formatPhone } from '@/utils/format';
import { ChipChoice, IconAction, TextField, type TextFieldProps } from '../kit';

interface Props extends Partial<TextFieldProps> {
  onPickContact?(contact: PhoneContact): void;
}

/** A phone number that is typed, or picked from the phone's contacts. Its value is the text. */
export function PhoneField({ onPickContact, error, ...field }: Props) {
  const [picked, setPicked] = useState<{ name: string; numbers: string[] } | null>(null);
  const pick = useAction(async () => {
    const contact = await pickContact();
    if (!contact) return;
    const numbers = mobilesOf(contact.phones).map(formatPhone);
    if (!numbers[0])
      throw new AgentError(`${contact.name || 'That contact'} has no mobile number.`);
    setPicked({ name: contact.name, numbers });
    field.onChangeText?.(numbers[0]);
    onPickContact?.(contact);
  });
  return (
    <View className="gap-2">
      <TextField
        label="Mobile number"
        inputMode="tel"
        maxLength={24}
        error={error || pick.error}
        trailing={
          <IconAction icon="people-outline" label="Pick from contacts" onPress={pick.run} />
        }
        {...field}
      />
      {picked && picked.numbers.length > 1 && (
        <ChipChoice
          label={`Numbers of ${picked.name}`}
          options={picked.numbers}
          chosen={field.value}
          onPick={(number) => field.onChangeText?.(number)}
        />
      )}
    </View>
  );
}
