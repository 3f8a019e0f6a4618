import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

interface Props {
  icon: GlyphName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function BlankState({ icon, title, hint, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <Glyph name={icon} size={48} />
      <Txt kind="heading" className="text-center">
        {title}
      </Txt>
      {hint ? (
        <Txt colour="muted" className="text-center">
          {hint}
        </Txt>
      ) : null}
      <View className="mt-2 w-full max-w-xs gap-2">{children}</View>
    </View>
  );
}
