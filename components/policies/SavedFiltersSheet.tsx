import { useState } from 'react';
import { View } from 'react-native';
import { SORT_LABELS } from '@/constants/labels';
import { filterParts } from '@/rules/policies/filter-draft';
import { deleteSavedFilter, saveFilter } from '@/services/policies/saved-filter-service';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import type { SavedFilter } from '@/types/query-types';
import { ActionButton, AskSheet, IconAction, PromptSheet, SlideSheet, Tap, Txt } from '../kit';

const inWords = ({ filter, sort }: Pick<SavedFilter, 'filter' | 'sort'>) =>
  [...filterParts(filter).map(({ label }) => label), SORT_LABELS[sort]].join(' · ');

type Step = { kind: 'name'; set?: SavedFilter } | { kind: 'update' | 'delete'; set: SavedFilter };

export function SavedFiltersSheet({ saved, onClose }: { saved: SavedFilter[]; onClose(): void }) {
  const { filter, sort } = usePolicyView();
  const [step, setStep] = useState<Step | null>(null);
  const back = () => setStep(null);
  const apply = (set: SavedFilter) => {
    changeView({ filter: set.filter, sort: set.sort });
    onClose();
  };
  return (
    <SlideSheet
      title="Saved filters"
      onClose={onClose}
      footer={
        <ActionButton
          icon="bookmark-outline"
          label="Save this view"
          onPress={() => setStep({ kind: 'name' })}
        />
      }>
      <Txt colour="muted">{`This view: ${inWords({ filter, sort })}. A saved filter becomes a chip above the list.`}</Txt>
      {saved.map((set) => (
        <View key={set.id} className="flex-row items-center border-t border-line pt-3">
          <Tap
            role="button"
            aria-label={`Apply ${set.name}`}
            onPress={() => apply(set)}
            className="min-h-11 flex-1 justify-center active:opacity-60">
            <Txt kind="strong" colour="brand">
              {set.name}
            </Txt>
            <Txt kind="small" colour="muted">
              {inWords(set)}
            </Txt>
          </Tap>
          <IconAction
            icon="pencil-outline"
            label={`Rename ${set.name}`}
            onPress={() => setStep({ kind: 'name', set })}
          />
          <IconAction
            icon="save-outline"
            label={`Update ${set.name}`}
            onPress={() => setStep({ kind: 'update', set })}
          />
          <IconAction
            icon="trash-outline"
            colour="bad"
            label={`Delete ${set.name}`}
            onPress={() => setStep({ kind: 'delete', set })}
          />
        </View>
      ))}
      {step?.kind === 'name' && (
        <PromptSheet
          title={step.set ? 'Rename' : 'Save this view'}
          label="Name"
          maxLength={40}
          initial={step.set?.name}
          onSave={(name) => saveFilter({ filter, sort, ...step.set, name })}
          onClose={back}
        />
      )}
      {step?.kind === 'update' && (
        <AskSheet
          title={`Update ${step.set.name}?`}
          message={`It will become this view: ${inWords({ filter, sort })}.`}
          confirmLabel="Update"
          onConfirm={() => saveFilter({ ...step.set, filter, sort })}
          onClose={back}
        />
      )}
      {step?.kind === 'delete' && (
        <AskSheet
          title={`Delete ${step.set.name}?`}
          message="Your policies are not affected."
          confirmLabel="Delete"
          onConfirm={() => deleteSavedFilter(step.set.id)}
          onClose={back}
        />
      )}
    </SlideSheet>
  );
}
