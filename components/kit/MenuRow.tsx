import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Glyph, GlyphDisc, type GlyphName } from './Glyph';
import { CARD_SHADOW } from './Panel';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  icon: GlyphName;
  label: string;
  hint?: string;
  tone?: Tone;
  onPress(): unknown;
}

export function MenuRow({ icon, label, hint, tone, onPress }: Props) {
  return (
    <Tap
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60">
      <GlyphDisc name={icon} tone={tone} />
      <View className="flex-1">
        <Txt kind="strong">{label}</Txt>
        {hint ? (
          <Txt kind="small" colour="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      <Glyph name="chevron-forward" size={18} />
    </Tap>
  );
}

/** A titled card of `MenuRow`s. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title ? (
        <Txt role="heading" aria-level={2} kind="label" colour="muted" className="px-1 uppercase">
          {title}
        </Txt>
      ) : null}
      <View className="rounded-2xl bg-card px-3 py-1" style={CARD_SHADOW}>
        {children}
      </View>
    </View>
  );
}
