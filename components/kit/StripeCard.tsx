import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/constants/theme';
import { CARD_SHADOW } from './Panel';
import { Tap } from './Tap';

interface Props {
  tone: Tone;
  onPress?(): unknown;
  /** Controls at the right edge, outside the card's own tap area. */
  actions?: ReactNode;
  /** A row across the card's foot, outside its tap area. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

const Stripe = memo(function Stripe({ tone }: { tone: Tone }) {
  return <View className={`absolute inset-y-0 left-0 w-1 ${TONE_CLASSES[tone].solid}`} />;
});

/** A list row: a card with a status stripe. */
export function StripeCard({ tone, onPress, actions, footer, testID, children }: Props) {
  const body = onPress ? (
    <Tap role="button" onPress={onPress} className="shrink grow gap-1 p-3 active:opacity-60">
      {children}
    </Tap>
  ) : (
    <View className="shrink grow gap-1 p-3">{children}</View>
  );
  return (
    <View testID={testID} className="overflow-hidden rounded-2xl bg-card pl-1" style={CARD_SHADOW}>
      <Stripe tone={tone} />
      {actions ? (
        <View className="flex-row">
          {body}
          <View className="justify-center pr-1">{actions}</View>
        </View>
      ) : (
        body
      )}
      {footer}
    </View>
  );
}

/** A line of a card: the first child takes the room, the rest sit at the right. */
export function CardLine({ children }: { children: ReactNode }) {
  return <View className="flex-row items-center justify-between gap-2">{children}</View>;
}
