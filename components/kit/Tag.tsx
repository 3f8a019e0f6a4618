import { memo } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/constants/theme';
import { Txt } from './Txt';

/** A status pill. */
export const Tag = memo(function Tag({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={`rounded-full px-2 py-0.5 ${TONE_CLASSES[tone].tint}`}>
      <Txt kind="label" colour={tone}>
        {label}
      </Txt>
    </View>
  );
});
