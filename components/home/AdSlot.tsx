import { View } from 'react-native';
import { GlyphDisc, Txt } from '../kit';

/** Home's banner. It takes no props, so whatever fills it learns nothing about the book. */
export function AdSlot() {
  return (
    <View testID="ad-slot" className="flex-row items-center gap-3">
      <GlyphDisc name="megaphone-outline" />
      <View className="flex-1">
        <Txt kind="strong">Meeting a prospect today?</Txt>
        <Txt kind="small" colour="muted">
          Quote on the spot with the Calculator.
        </Txt>
      </View>
      <View className="rounded border border-line px-1">
        <Txt kind="label" colour="muted">
          Ad
        </Txt>
      </View>
    </View>
  );
}
