import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { PALETTE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

// Text is most of what a list draws, so it has plain styles, and NativeWind sees only its layout.

const KINDS = StyleSheet.create({
  hero: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

const { figure } = StyleSheet.create({ figure: { fontVariant: ['tabular-nums' as const] } });

// prettier-ignore
const COLOURS = ['ink', 'muted', 'brand', 'good', 'warn', 'bad', 'card', 'on-brand', 'on-hero', 'on-hero-soft'] as const satisfies Colour[];

export type TextColour = (typeof COLOURS)[number];

const INKS = new Map(
  Object.values(PALETTE).map((palette) => [
    palette,
    StyleSheet.create(Object.fromEntries(COLOURS.map((name) => [name, { color: palette[name] }]))),
  ])
);

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  colour?: TextColour;
  /** Gives every digit the same width, so that amounts line up. */
  isFigure?: boolean;
}

/** All text. Size and colour come from `kind` and `colour`; `className` is for layout. */
export const Txt = memo(function Txt({
  kind = 'body',
  colour = 'ink',
  isFigure,
  style,
  ...rest
}: Props) {
  const inks = INKS.get(usePalette())!;
  return (
    <Text
      cssInterop={rest.className !== undefined}
      style={[KINDS[kind], inks[colour], isFigure && figure, style]}
      {...rest}
    />
  );
});
