import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

/** A label and its value. An unknown value shows as a dash. */
export function FactLine({
  icon,
  label,
  value,
}: {
  icon?: GlyphName;
  label: string;
  value: string | null;
}) {
  return (
    <View className="flex-row items-start gap-2">
      {icon && <Glyph name={icon} size={18} colour="brand" />}
      <Txt colour="muted" className="max-w-[55%]">
        {label}
      </Txt>
      <Txt kind="strong" isFigure selectable className="min-w-0 flex-1 text-right">
        {value ?? '—'}
      </Txt>
    </View>
  );
}
