import { useState } from 'react';
import { View } from 'react-native';
import { nameWords } from '@/rules/clients/person';
import { cleanName } from '@/rules/messages/names';
import { formatPhone } from '@/utils/format';
import { LastContactLine } from '../due/LastContactLine';
import { CARD_SHADOW, Glyph, Tap, Txt } from '../kit';
import { PhoneSheet } from './PhoneSheet';

function initialsOf(name: string) {
  const letters = nameWords(name).map((word) => [...word][0]!.toUpperCase());
  return letters.length > 1 ? letters[0]! + letters.at(-1)! : (letters[0] ?? '');
}

/** How to reach a client, and when that was last done. A tap changes the phone. */
export function ClientCard(client: { clientId: number; name: string; phone: string | null }) {
  const { clientId, name, phone } = client;
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Tap
        testID="client-card"
        role="button"
        accessibilityHint="Changes the phone number"
        onPress={() => setEditing(true)}
        className="flex-row items-center gap-3 rounded-2xl bg-card p-3 active:opacity-60"
        style={CARD_SHADOW}>
        <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-brand">
          <Txt kind="heading" colour="on-brand" allowFontScaling={false}>
            {initialsOf(name)}
          </Txt>
        </View>
        <View className="flex-1">
          <Txt kind="heading" colour={phone ? 'ink' : 'brand'} isFigure>
            {phone ? formatPhone(phone) : 'Add a phone number'}
          </Txt>
          <LastContactLine clientId={clientId} />
        </View>
        <Glyph name={phone ? 'pencil-outline' : 'add-circle-outline'} colour="brand" />
      </Tap>
      {isEditing && (
        <PhoneSheet {...client} name={cleanName(name)} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
