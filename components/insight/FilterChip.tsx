import { useState } from 'react';
import { View } from 'react-native';
import { MODE_LABELS } from '@/constants/labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatFilter } from '@/rules/insight/wording';
import { filterParts } from '@/rules/policies/filter-draft';
import { formatPlanName } from '@/rules/policies/policy-text';
import { listPlanNumbers } from '@/services/policies/policy-list-service';
import { listSavedFilters } from '@/services/policies/saved-filter-service';
import { MODES } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { toggled } from '@/utils/lists';
import { ActionButton, Chip, ChipChoice, Loaded, SlideSheet, Txt } from '../kit';

interface Props {
  filter: PolicyFilter;
  onChange(filter: PolicyFilter): void;
}

const loadChoices = async () => ({
  plans: await listPlanNumbers(),
  saved: await listSavedFilters(),
});

function NarrowSheet({ filter, onChange, onClose }: Props & { onClose(): void }) {
  const choices = useBookQuery(loadChoices);
  const [draft, setDraft] = useState(filter);
  const words = formatFilter(draft);
  const apply = () => {
    onChange(draft);
    onClose();
  };
  return (
    <SlideSheet
      title="Narrow the table"
      onClose={onClose}
      footer={
        <>
          <Txt kind="small" colour="muted">
            {words || 'All policies'}
          </Txt>
          <View className="flex-row gap-2">
            <ActionButton look="outlined" label="Clear all" onPress={() => setDraft({})} />
            <ActionButton className="flex-1" label="Show figures" onPress={apply} />
          </View>
        </>
      }>
      <Loaded query={choices}>
        {({ plans, saved }) => {
          const byId = new Map(saved.map((set) => [set.id, set]));
          return (
            <>
              {saved.length > 0 && (
                <ChipChoice
                  label="Start from a saved filter"
                  options={[...byId.keys()]}
                  labelOf={(id) => byId.get(id)!.name}
                  chosen={saved.find((set) => formatFilter(set.filter) === words)?.id}
                  onPick={(id) => setDraft(byId.get(id)!.filter)}
                />
              )}
              <ChipChoice
                label="Plan"
                options={[...new Set([...plans, ...(draft.plans ?? [])])]}
                labelOf={formatPlanName}
                chosen={draft.plans ?? []}
                onPick={(plan) => setDraft({ ...draft, plans: toggled(draft.plans, plan) })}
              />
              <ChipChoice
                label="Mode"
                options={MODES}
                labelOf={(mode) => MODE_LABELS[mode]}
                chosen={draft.modes ?? []}
                onPick={(mode) => setDraft({ ...draft, modes: toggled(draft.modes, mode) })}
              />
              {saved.length === 0 && (
                <Txt kind="small" colour="muted">
                  Filters that you save on the Policies tab also appear here.
                </Txt>
              )}
            </>
          );
        }}
      </Loaded>
    </SlideSheet>
  );
}

/** Opens the choice of plans, modes and saved filters. */
export function FilterChip(props: Props) {
  const [isOpen, setOpen] = useState(false);
  const { length } = filterParts(props.filter);
  return (
    <>
      <Chip
        icon="funnel-outline"
        label={length > 0 ? `Filter · ${length}` : 'Filter'}
        spoken="Filter"
        isOn={length > 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && <NarrowSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
