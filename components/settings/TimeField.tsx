import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { settingsFields } from '@/rules/settings/profile';
import { DIGIT_KEYS, MomentPicker, TextField, type TextFieldProps } from '../kit';

/** A time of day that is typed or picked. Its value is the text. */
export function TimeField(props: TextFieldProps) {
  const time =
    settingsFields.shape.alertTime.safeParse(props.value).data ?? PROFILE_DEFAULTS.alertTime;
  return (
    <TextField
      placeholder="hh:mm"
      keyboardType={DIGIT_KEYS}
      autoCorrect={false}
      trailing={
        <MomentPicker
          mode="time"
          label={`Pick ${props.label}`}
          value={new Date(`2026-01-01T${time}:00`)}
          onPick={(date) => props.onChangeText?.(date.toTimeString().slice(0, 5))}
        />
      }
      {...props}
    />
  );
}
