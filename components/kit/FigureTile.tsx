import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { GlyphDisc, type GlyphName } from './Glyph';
import { CARD_SHADOW } from './Panel';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  icon?: GlyphName;
  tone?: Tone;
  label: string;
  value: string;
  note?: string;
  onPress?(): unknown;
}

/** Half the width of a `TileGrid`, or all of it when its figure needs the room. */
export function FigureTile({ icon, tone, label, value, note, onPress }: Props) {
  return (
    <Tap
      role={onPress && 'button'}
      focusable={Boolean(onPress)}
      onPress={onPress}
      style={CARD_SHADOW}
      className={`grow gap-1 rounded-2xl bg-card p-3 active:opacity-70 ${value.length > 13 ? 'basis-full' : 'basis-2/5'}`}>
      {icon && <GlyphDisc name={icon} tone={tone} />}
      <Txt kind="small" colour="muted">
        {label}
      </Txt>
      <Txt kind="heading" isFigure>
        {value}
      </Txt>
      {note ? (
        <Txt kind="small" colour="muted" isFigure>
          {note}
        </Txt>
      ) : null}
    </Tap>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
