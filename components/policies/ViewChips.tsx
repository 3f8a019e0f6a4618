import { memo, useState } from 'react';
import { SORT_LABELS } from '@/constants/labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { filterParts } from '@/rules/policies/filter-draft';
import { listSavedFilters } from '@/services/policies/saved-filter-service';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import { SORTS } from '@/types/query-types';
import { Chip, ChipChoice, ChipStrip, SlideSheet } from '../kit';
import { FilterSheet } from './FilterSheet';
import { SavedFiltersSheet } from './SavedFiltersSheet';

/** The controls for filter, sort and saved sets, and the active filter as removable chips. */
export const ViewChips = memo(function ViewChips() {
  const filter = usePolicyView((view) => view.filter);
  const sort = usePolicyView((view) => view.sort);
  const saved = useBookQuery(listSavedFilters).data ?? [];
  const [sheet, setSheet] = useState<'filter' | 'sort' | 'saved' | null>(null);
  const close = () => setSheet(null);
  const parts = filterParts(filter);
  return (
    <>
      <ChipStrip>
        <Chip
          icon="funnel-outline"
          label={parts.length > 0 ? `Filter · ${parts.length}` : 'Filter'}
          spoken="Filter"
          isOn={parts.length > 0}
          onPress={() => setSheet('filter')}
        />
        <Chip
          icon="swap-vertical"
          label="Sort"
          spoken={`Sort: ${SORT_LABELS[sort]}`}
          isOn={sort !== 'name'}
          onPress={() => setSheet('sort')}
        />
        <Chip
          icon="bookmark-outline"
          label="Saved"
          spoken="Saved filters"
          onPress={() => setSheet('saved')}
        />
        {saved.map((set) => (
          <Chip
            key={set.id}
            label={set.name}
            isOn={set.sort === sort && JSON.stringify(set.filter) === JSON.stringify(filter)}
            onPress={() => changeView({ filter: set.filter, sort: set.sort })}
          />
        ))}
      </ChipStrip>
      {parts.length > 0 && (
        <ChipStrip>
          {parts.map(({ label, without }) => (
            <Chip
              key={label}
              label={label}
              spoken={`Remove ${label}`}
              endIcon="close"
              onPress={() => changeView({ filter: without })}
            />
          ))}
        </ChipStrip>
      )}
      {sheet === 'filter' && <FilterSheet onClose={close} />}
      {sheet === 'saved' && <SavedFiltersSheet saved={saved} onClose={close} />}
      {sheet === 'sort' && (
        <SlideSheet title="Sort" onClose={close}>
          <ChipChoice
            label="Order"
            options={SORTS}
            labelOf={(option) => SORT_LABELS[option]}
            chosen={sort}
            onPick={(picked) => {
              changeView({ sort: picked });
              close();
            }}
          />
        </SlideSheet>
      )}
    </>
  );
});
