import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ActionButton } from './ActionButton';
import { IconAction } from './IconAction';
import { SlideSheet } from './SlideSheet';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onPick(value: Date): void;
}

/** An icon that opens the platform's date or time picker. */
export function MomentPicker({ mode, label, value, onPick }: MomentPickerProps) {
  // Android has a dialog of its own; iOS draws its wheels in our sheet.
  const [draft, setDraft] = useState<Date | null>(null);
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onPick(date) })
      : setDraft(value);
  const finish = (date: Date) => {
    onPick(date);
    setDraft(null);
  };
  return (
    <>
      <IconAction
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        label={label}
        onPress={open}
      />
      {draft && (
        <SlideSheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<ActionButton label="Done" onPress={() => finish(draft)} />}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </SlideSheet>
      )}
    </>
  );
}
