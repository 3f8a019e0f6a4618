import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress(): unknown;
  isOn?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: GlyphName;
  endIcon?: GlyphName;
  /** What a screen reader says, where the label alone would mislead. */
  spoken?: string;
}

/** A pill inside a full-size tap area. */
export function Chip({
  label,
  onPress,
  isOn = false,
  role = 'button',
  icon,
  endIcon,
  spoken,
}: Props) {
  const colour = isOn ? 'on-brand' : 'ink';
  return (
    <Tap
      role={role}
      aria-label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60">
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full border px-3 py-1.5 ${isOn ? 'border-brand bg-brand' : 'border-line bg-card'}`}>
        {icon && <Glyph name={icon} size={16} colour={colour} />}
        <Txt colour={colour} className="shrink">
          {label}
        </Txt>
        {endIcon && <Glyph name={endIcon} size={16} colour={colour} />}
      </View>
    </Tap>
  );
}

/** Chips that wrap onto more lines. */
export function ChipWrap({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

/** Chips on one line that scrolls sideways, from edge to edge of the screen. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
