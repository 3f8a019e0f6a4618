import { useState } from 'react';
import { View } from 'react-native';
import { DUE_FILTER_LABELS, DUE_SORT_LABELS } from '@/rules/due/due-text';
import { formatPolicies } from '@/rules/policies/policy-text';
import { DUE_SORTS, type DueFilter, type DueView } from '@/types/due-types';
import { PAYERS } from '@/types/policy-types';
import { toggled } from '@/utils/lists';
import { ActionButton, Chip, ChipChoice, ChipWrap, SlideSheet } from '../kit';

const STANDINGS: Record<DueView['list'], DueFilter[]> = {
  Due: ['Urgent', 'NotContacted', 'Promised', 'NoPhone', 'FirstYear'],
  Lapsed: ['NotContacted', 'Promised', 'NoPhone', 'FirstYear'],
};

interface Props {
  view: DueView;
  count: number;
  onChange(change: Partial<DueView>): void;
  onRound(): void;
}

/** Starts a round of the list as shown, and sorts and filters it. */
export function DueViewBar({ view: { list, sort, filters }, count, onChange, onRound }: Props) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const toggle = (filter: DueFilter) => onChange({ filters: toggled(filters, filter) });
  const ticks = {
    chosen: filters,
    labelOf: (filter: DueFilter) => DUE_FILTER_LABELS[filter],
    onPick: toggle,
  };
  return (
    <View className="px-4 pt-2">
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
          onPress={() => setOpen(true)}
        />
      </View>
      <ChipWrap>
        {filters.map((filter) => (
          <Chip
            key={filter}
            label={DUE_FILTER_LABELS[filter]}
            spoken={`Remove ${DUE_FILTER_LABELS[filter]}`}
            endIcon="close"
            onPress={() => toggle(filter)}
          />
        ))}
      </ChipWrap>
      {isOpen && (
        <SlideSheet
          title="Sort and filter"
          onClose={close}
          footer={<ActionButton label={`Show ${formatPolicies(count)}`} onPress={close} />}>
          <ChipChoice
            label="Order"
            options={DUE_SORTS}
            labelOf={(option) => DUE_SORT_LABELS[list][option]}
            chosen={sort}
            onPick={(picked) => onChange({ sort: picked })}
          />
          <ChipChoice label="Show only" options={STANDINGS[list]} {...ticks} />
          <ChipChoice<DueFilter> label="How it is paid" options={PAYERS} {...ticks} />
        </SlideSheet>
      )}
    </View>
  );
}
