import { DUE_FILTER_LABELS, DUE_SORT_LABELS } from '@/rules/due/due-text';
import { formatPolicies } from '@/rules/policies/policy-text';
import { DUE_SORTS, type DueFilter, type DueView } from '@/types/due-types';
import { PAYERS } from '@/types/policy-types';
import { toggled } from '@/utils/lists';
import { ActionButton, ChipChoice, SlideSheet } from '../kit';

const STANDINGS: Record<DueView['list'], DueFilter[]> = {
  Due: ['Urgent', 'NotContacted', 'Promised', 'NoPhone', 'FirstYear'],
  Lapsed: ['NotContacted', 'Promised', 'NoPhone', 'FirstYear'],
};

interface Props {
  view: DueView;
  count: number;
  onChange(change: Partial<DueView>): void;
  onClose(): void;
}

/** Every tap applies at once, so closing it loses nothing. */
export function DueViewSheet({ view: { list, sort, filters }, count, onChange, onClose }: Props) {
  const ticks = {
    chosen: filters,
    labelOf: (filter: DueFilter) => DUE_FILTER_LABELS[filter],
    onPick: (filter: DueFilter) => onChange({ filters: toggled(filters, filter) }),
  };
  return (
    <SlideSheet
      title="Sort and filter"
      onClose={onClose}
      footer={<ActionButton label={`Show ${formatPolicies(count)}`} onPress={onClose} />}>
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
  );
}
