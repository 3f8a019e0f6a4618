import { useBookQuery } from '@/hooks/useBookQuery';
import { SEGMENT_LABELS } from '@/rules/due/due-text';
import { loadBookSize } from '@/services/policies/policy-list-service';
import { useProfile } from '@/stores/book-store';
import type { DueView } from '@/types/due-types';
import { formatCounted } from '@/utils/format';
import { ActionButton, BlankState } from '../kit';
import { EmptyBook } from '../policies/EmptyBook';

export function NoDues({ view, onShowAll }: { view: DueView; onShowAll(): void }) {
  const size = useBookQuery(loadBookSize).data;
  const { leadDays } = useProfile();
  if (!size) return null;
  if (size.policies === 0) return <EmptyBook />;
  if (view.search === '' && view.segment === 'All') {
    return (
      <BlankState
        icon="checkmark-done-outline"
        title="No premium is due"
        hint={`Nothing is late, and nothing falls due ${leadDays === 0 ? 'today' : `within ${formatCounted(leadDays, 'day')}`}.`}
      />
    );
  }
  return (
    <BlankState
      icon="search-outline"
      title={
        view.search ? 'No due policy matches' : `Nothing under ${SEGMENT_LABELS[view.segment]}`
      }>
      <ActionButton look="outlined" label="Show all dues" onPress={onShowAll} />
    </BlankState>
  );
}
