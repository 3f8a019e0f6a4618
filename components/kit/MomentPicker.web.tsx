import { useRef } from 'react';
import { View } from 'react-native';
import { fromDate, toIsoDay } from '@/utils/days';
import { IconAction } from './IconAction';
import type { MomentPickerProps } from './MomentPicker';

export function MomentPicker({ mode, label, value, onPick }: MomentPickerProps) {
  const input = useRef<HTMLInputElement>(null);
  const [day, time] = [toIsoDay(fromDate(value)), value.toTimeString().slice(0, 5)];
  const pick = (picked: string) =>
    onPick(new Date(mode === 'date' ? `${picked}T${time}` : `${day}T${picked}`));
  return (
    <View>
      <IconAction
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        label={label}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type={mode}
        aria-hidden
        tabIndex={-1}
        value={mode === 'date' ? day : time}
        onChange={({ target }) => target.value && pick(target.value)}
        style={{ position: 'absolute', bottom: 0, width: 0, height: 0, opacity: 0 }}
      />
    </View>
  );
}
