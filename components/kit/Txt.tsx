import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

const KINDS = {
  hero: 'text-3xl font-bold',
  title: 'text-xl font-bold',
  heading: 'text-base font-bold',
  body: 'text-sm',
  strong: 'text-sm font-semibold',
  small: 'text-xs',
  label: 'text-xs font-semibold',
};

const COLOURS = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
  card: 'text-card',
  'on-brand': 'text-on-brand',
  'on-hero': 'text-on-hero',
  'on-hero-soft': 'text-on-hero-soft',
};

export type TextColour = keyof typeof COLOURS;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  colour?: TextColour;
  /** Gives every digit the same width, so that amounts line up. */
  isFigure?: boolean;
}

const FIGURE = { fontVariant: ['tabular-nums' as const] };

/** All text. Size and colour come from `kind` and `colour`; `className` is for layout. */
export const Txt = memo(function Txt({
  kind = 'body',
  colour = 'ink',
  isFigure,
  className = '',
  style,
  ...rest
}: Props) {
  return (
    <Text
      className={`${KINDS[kind]} ${COLOURS[colour]} ${className}`}
      style={isFigure ? [FIGURE, style] : style}
      {...rest}
    />
  );
});
