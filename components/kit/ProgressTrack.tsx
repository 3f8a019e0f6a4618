import { View } from 'react-native';
import { Txt } from './Txt';

export function ProgressTrack({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2">
      <Txt kind="strong" isFigure>
        {label} {percent}%
      </Txt>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
