import { View } from 'react-native';
import { PERIOD_LABELS } from '@/constants/labels';
import { withDates, type Bound, type FilterRange } from '@/rules/policies/filter';
import { draftOf, type FilterDraft } from '@/rules/policies/filter-draft';
import { useToday } from '@/stores/book-store';
import { Chip, ChipWrap, DayField, TextField } from '../kit';

interface Props {
  range: FilterRange;
  draft: FilterDraft;
  errors: Partial<Record<Bound, string>>;
  onChange(change: FilterDraft): void;
}

/** The two ends of one range of the filter. Dates can follow a period, until one is typed over. */
export function RangeFields({ range, draft, errors, onChange }: Props) {
  const { label, period, low, high } = range;
  const today = useToday();
  const chosen = period && draft[period];
  const shown = chosen ? draftOf(withDates({ [period]: chosen }, today)) : draft;
  const fixed = period && { [period]: undefined, [low]: shown[low], [high]: shown[high] };
  const Field = period ? DayField : TextField;
  const end = (bound: Bound, suffix: string) => (
    <Field
      className={`grow ${period ? 'basis-[152px]' : 'basis-32'}`}
      label={`${label} ${suffix}`}
      value={shown[bound] ?? ''}
      error={errors[bound]}
      onChangeText={(text) => onChange({ ...fixed, [bound]: text })}
      {...(!period && { inputMode: 'decimal', placeholder: '₹' })}
    />
  );
  return (
    <View className="border-t border-line pt-3">
      <View className="flex-row flex-wrap gap-2">
        {end(low, period ? 'from' : 'min')}
        {end(high, period ? 'to' : 'max')}
      </View>
      {range.period && (
        <ChipWrap>
          {range.periods.map((one) => (
            <Chip
              key={one}
              label={PERIOD_LABELS[one]}
              spoken={`${label}: ${PERIOD_LABELS[one]}`}
              isOn={one === chosen}
              onPress={() =>
                onChange({
                  [range.period]: one === chosen ? undefined : one,
                  [low]: '',
                  [high]: '',
                })
              }
            />
          ))}
        </ChipWrap>
      )}
    </View>
  );
}
