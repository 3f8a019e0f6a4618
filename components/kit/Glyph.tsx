import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { TONE_CLASSES, type Colour, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type GlyphName = keyof typeof Ionicons.glyphMap;

const FONT = { fontFamily: Ionicons.getFontFamily() };

/** One character of the icon font, which start-up has loaded. */
export const Glyph = memo(function Glyph({
  name,
  size = 20,
  colour = 'muted',
}: {
  name: GlyphName;
  size?: number;
  colour?: Colour;
}) {
  const style = [FONT, { fontSize: size, color: usePalette()[colour] }];
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
    </Text>
  );
});

/** An icon in a tinted circle. */
export function GlyphDisc({ name, tone = 'brand' }: { name: GlyphName; tone?: Tone }) {
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-full ${TONE_CLASSES[tone].tint}`}>
      <Glyph name={name} size={18} colour={tone} />
    </View>
  );
}
