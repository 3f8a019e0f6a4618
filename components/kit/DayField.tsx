import { readFullDay } from '@/rules/import/cells/dates';
import { useToday } from '@/stores/book-store';
import { fromDate, toDate } from '@/utils/days';
import { formatTypedDay } from '@/utils/format';
import { MomentPicker } from './MomentPicker';
import { DIGIT_KEYS, TextField, type TextFieldProps } from './TextField';

/** A date that is typed or picked. Its value is the text; read that with `readFullDay`. */
export function DayField(props: TextFieldProps) {
  const today = useToday();
  return (
    <TextField
      placeholder="dd/mm/yyyy"
      keyboardType={DIGIT_KEYS}
      autoCorrect={false}
      maxLength={24}
      trailing={
        <MomentPicker
          mode="date"
          label={`Pick ${props.label}`}
          value={toDate(readFullDay(props.value ?? '') ?? today)}
          onPick={(date) => props.onChangeText?.(formatTypedDay(fromDate(date)))}
        />
      }
      {...props}
    />
  );
}
