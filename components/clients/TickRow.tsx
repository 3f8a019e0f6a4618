import { View } from 'react-native';
import { Glyph, Tap, Txt } from '../kit';

interface Props {
  label: string;
  hint: string;
  isOn: boolean;
  onPress(): void;
}

export function TickRow({ label, hint, isOn, onPress }: Props) {
  return (
    <Tap
      role="checkbox"
      aria-label={`${label}, ${hint}`}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60">
      <Glyph
        name={isOn ? 'checkbox' : 'square-outline'}
        size={26}
        colour={isOn ? 'brand' : 'muted'}
      />
      <View className="flex-1">
        <Txt kind="strong" isFigure>
          {label}
        </Txt>
        <Txt kind="small" colour="muted">
          {hint}
        </Txt>
      </View>
    </Tap>
  );
}
