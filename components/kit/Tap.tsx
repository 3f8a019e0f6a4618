import { Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { STRAY, takeTap, useTapStore } from '@/stores/tap-store';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?(): unknown;
}

/** An `onPress` on which a double tap acts once, here and on anything that takes its place. */
export const tapOnce = (onPress: () => unknown) => (event?: GestureResponderEvent) => {
  // A keyboard or a screen reader presses at no place.
  const { pageX: x, pageY: y = 0 } = event?.nativeEvent ?? {};
  if (!x || takeTap({ x, y })) onPress();
};

/** Whatever can be tapped. */
export function Tap({ onPress, ...rest }: Props) {
  return <Pressable {...rest} onPress={onPress && tapOnce(onPress)} />;
}

/** Covers the spot just tapped, so that a second tap reaches no tab, field or scrim beneath it. */
export function TapShield() {
  const { spot } = useTapStore();
  if (!spot) return null;
  const [left, top, size] = [spot.x - STRAY, spot.y - STRAY, 2 * STRAY];
  return (
    <View
      collapsable={false}
      className="web:select-none"
      style={{ position: 'absolute', left, top, width: size, height: size }}
    />
  );
}
