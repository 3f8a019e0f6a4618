import { View } from 'react-native';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A switch whose whole row can be tapped. */
export function ToggleRow({ label, hint, value, onChange }: Props) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60">
      <View className="flex-1">
        <Txt kind="strong">{label}</Txt>
        {hint ? (
          <Txt kind="small" colour="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      <View
        className={`w-12 rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-muted'}`}>
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Tap>
  );
}
