import { View } from 'react-native';
import { calendarMonth, financialYear } from '@/rules/insight/periods';
import type { Bound, FilterDraft, FilterRange } from '@/rules/policies/filter-draft';
import { useToday } from '@/stores/book-store';
import type { Day, DayRange } from '@/types/policy-types';
import { formatTypedDay } from '@/utils/format';
import { Chip, ChipWrap, DayField, TextField } from '../kit';

/** Policies start in the past, and fall due or mature in the future. */
function presetsFor(range: FilterRange, today: Day): [string, DayRange][] {
  const [other, shift] = range.low === 'docFrom' ? ['Last', -1] : ['Next', 1];
  return [
    ['This month', calendarMonth(today)],
    [`${other} month`, calendarMonth(today, shift)],
    ['This financial year', financialYear(today)],
    [`${other} financial year`, financialYear(today, shift)],
  ];
}

interface Props {
  range: FilterRange;
  draft: FilterDraft;
  errors: Partial<Record<Bound, string>>;
  onChange(change: FilterDraft): void;
}

/** The two ends of one range of the filter, with presets for dates. */
export function RangeFields({ range, draft, errors, onChange }: Props) {
  const { label, isDate, low, high } = range;
  const today = useToday();
  const Field = isDate ? DayField : TextField;
  const end = (bound: Bound, suffix: string) => (
    <Field
      className={`grow ${isDate ? 'basis-[152px]' : 'basis-32'}`}
      label={`${label} ${suffix}`}
      value={draft[bound] ?? ''}
      error={errors[bound]}
      onChangeText={(text) => onChange({ [bound]: text })}
      {...(!isDate && { inputMode: 'decimal', placeholder: '₹' })}
    />
  );
  return (
    <View className="border-t border-line pt-3">
      <View className="flex-row flex-wrap gap-2">
        {end(low, isDate ? 'from' : 'min')}
        {end(high, isDate ? 'to' : 'max')}
      </View>
      {isDate && (
        <ChipWrap>
          {presetsFor(range, today).map(([name, { from, to }]) => {
            const [start, finish] = [formatTypedDay(from), formatTypedDay(to)];
            const isOn = draft[low] === start && draft[high] === finish;
            return (
              <Chip
                key={name}
                label={name}
                spoken={`${label}: ${name}`}
                isOn={isOn}
                onPress={() => onChange({ [low]: isOn ? '' : start, [high]: isOn ? '' : finish })}
              />
            );
          })}
        </ChipWrap>
      )}
    </View>
  );
}
