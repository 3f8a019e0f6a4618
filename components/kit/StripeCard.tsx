import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/constants/theme';
import { CARD_SHADOW } from './Panel';
import { Tap } from './Tap';

interface Props {
  tone: Tone;
  onPress?(): unknown;
  /** Controls at the right edge, outside the card's own tap area. */
  actions?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A list row: a card with a status stripe. */
export function StripeCard({ tone, onPress, actions, testID, children }: Props) {
  return (
    <View
      testID={testID}
      className="flex-row overflow-hidden rounded-2xl bg-card"
      style={CARD_SHADOW}>
      <View className={`w-1 ${TONE_CLASSES[tone].solid}`} />
      {onPress ? (
        <Tap role="button" onPress={onPress} className="flex-1 gap-1 p-3 active:opacity-60">
          {children}
        </Tap>
      ) : (
        <View className="flex-1 gap-1 p-3">{children}</View>
      )}
      {actions ? <View className="justify-center pr-1">{actions}</View> : null}
    </View>
  );
}

/** A line of a card: the first child takes the room, the rest sit at the right. */
export function CardLine({ children }: { children: ReactNode }) {
  return <View className="flex-row items-center justify-between gap-2">{children}</View>;
}
