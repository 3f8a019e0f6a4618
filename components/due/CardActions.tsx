import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, Tap, Txt, type GlyphName } from '../kit';

interface Props {
  icon: GlyphName;
  label: string;
  /** What a screen reader says, where the label alone does not say whose it is. */
  spoken?: string;
  disabled?: boolean;
  onPress(): unknown;
}

export function CardAction({ icon, label, spoken = label, disabled, onPress }: Props) {
  return (
    <Tap
      role="button"
      aria-label={spoken}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-12 grow flex-row items-center justify-center gap-1 px-1 active:opacity-50 ${disabled ? 'opacity-40' : ''}`}>
      <Glyph name={icon} size={18} colour="brand" />
      <Txt kind="label" colour="brand">
        {label}
      </Txt>
    </Tap>
  );
}

/** A row of labelled buttons, for the foot of a card. */
export function CardActions({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap border-t border-line">{children}</View>;
}
