import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/constants/theme';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface Props {
  /** Nothing is drawn without one. */
  message: string | null | undefined | false;
  tone?: Tone;
  children?: ReactNode;
}

/** A tinted note, warning or error. */
export function Notice({ message, tone = 'brand', children }: Props) {
  if (!message) return null;
  const isAlarm = tone === 'bad' || tone === 'warn';
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className={`gap-1 rounded-xl p-3 ${TONE_CLASSES[tone].tint}`}>
      <View className="flex-row gap-2">
        <Glyph
          name={isAlarm ? 'alert-circle-outline' : 'information-circle-outline'}
          colour={tone}
        />
        <Txt colour={tone} className="flex-1">
          {message}
        </Txt>
      </View>
      {children}
    </View>
  );
}
