import { View } from 'react-native';
import { DUE_FILTER_LABELS } from '@/rules/due/due-text';
import type { DueView } from '@/types/due-types';
import { toggled } from '@/utils/lists';
import { ActionButton, Chip, ChipWrap } from '../kit';

interface Props {
  view: DueView;
  count: number;
  onChange(change: Partial<DueView>): void;
  onRound(): void;
  onFilter(): void;
}

/** Starts a round of the list as shown, and says how the list is filtered. */
export function DueViewBar({ view: { sort, filters }, count, onChange, onRound, onFilter }: Props) {
  return (
    <View className="px-4 pb-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <ActionButton
          className="grow"
          icon="paper-plane-outline"
          label="Send one by one"
          disabled={count === 0}
          onPress={onRound}
        />
        <Chip
          icon="funnel-outline"
          label="Sort, filter"
          isOn={sort !== 'deadline' || filters.length > 0}
          onPress={onFilter}
        />
      </View>
      <ChipWrap>
        {filters.map((filter) => (
          <Chip
            key={filter}
            label={DUE_FILTER_LABELS[filter]}
            spoken={`Remove ${DUE_FILTER_LABELS[filter]}`}
            endIcon="close"
            onPress={() => onChange({ filters: toggled(filters, filter) })}
          />
        ))}
      </ChipWrap>
    </View>
  );
}
