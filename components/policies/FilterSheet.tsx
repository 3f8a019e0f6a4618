import { useState } from 'react';
import { View } from 'react-native';
import { MODE_LABELS, PAYER_LABELS, STATUS_LABELS } from '@/constants/labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { FILTER_RANGES } from '@/rules/policies/filter';
import { draftOf, readDraft, type FilterDraft } from '@/rules/policies/filter-draft';
import { formatPlanName, formatPolicies } from '@/rules/policies/policy-text';
import { countMatches, listPlanNumbers } from '@/services/policies/policy-list-service';
import { useToday } from '@/stores/book-store';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import { MODES, PAYERS, STATUSES } from '@/types/policy-types';
import { toggled } from '@/utils/lists';
import { ActionButton, ChipChoice, DiscardSheet, SlideSheet } from '../kit';
import { RangeFields } from './RangeFields';

/** Closing it applies the filter too, so that no tick is lost. */
export function FilterSheet({ onClose }: { onClose(): void }) {
  const view = usePolicyView();
  const [draft, setDraft] = useState(() => draftOf(view.filter));
  const [isLeaving, setLeaving] = useState(false);
  const { filter, errors, isValid } = readDraft(draft);
  const matches = useBookQuery(countMatches, { search: view.search, filter }, useToday()).data;
  const plans = useBookQuery(listPlanNumbers).data ?? [];
  const change = (part: FilterDraft) => setDraft({ ...draft, ...part });
  const apply = () => {
    changeView({ filter });
    onClose();
  };
  return (
    <SlideSheet
      title="Filter"
      onClose={isValid ? apply : () => setLeaving(true)}
      footer={
        <View className="flex-row gap-2">
          <ActionButton look="outlined" label="Clear all" onPress={() => setDraft({})} />
          <ActionButton
            className="flex-1"
            label={
              isValid
                ? `Show ${matches === undefined ? 'policies' : formatPolicies(matches)}`
                : 'Fix the marked field'
            }
            disabled={!isValid}
            onPress={apply}
          />
        </View>
      }>
      <ChipChoice
        label="Mode"
        options={MODES}
        labelOf={(mode) => MODE_LABELS[mode]}
        chosen={draft.modes ?? []}
        onPick={(mode) => change({ modes: toggled(draft.modes, mode) })}
      />
      <ChipChoice
        label="Status"
        options={STATUSES}
        labelOf={(status) => STATUS_LABELS[status]}
        chosen={draft.statuses ?? []}
        onPick={(status) => change({ statuses: toggled(draft.statuses, status) })}
      />
      <ChipChoice
        label="Paid by"
        options={PAYERS}
        labelOf={(payer) => PAYER_LABELS[payer]}
        chosen={draft.payers ?? []}
        onPick={(payer) => change({ payers: toggled(draft.payers, payer) })}
      />
      {FILTER_RANGES.map((range) => (
        <RangeFields
          key={range.label}
          range={range}
          draft={draft}
          errors={errors}
          onChange={change}
        />
      ))}
      <ChipChoice
        label="Plan"
        options={[...new Set([...plans, ...(view.filter.plans ?? [])])]}
        labelOf={formatPlanName}
        chosen={draft.plans ?? []}
        onPick={(plan) => change({ plans: toggled(draft.plans, plan) })}
      />
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
