import { useBookQuery } from '@/hooks/useBookQuery';
import { narrowingsOf } from '@/rules/due/views';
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
  const narrowings = narrowingsOf(view);
  const isLapsed = view.list === 'Lapsed';
  if (narrowings.length > 0) {
    return (
      <BlankState
        icon="search-outline"
        title={`No ${isLapsed ? 'lapsed' : 'due'} policy matches`}
        hint={narrowings.join(' · ')}>
        <ActionButton
          look="outlined"
          label={isLapsed ? 'Show all lapsed' : 'Show all dues'}
          onPress={onShowAll}
        />
      </BlankState>
    );
  }
  return isLapsed ? (
    <BlankState
      icon="shield-checkmark-outline"
      title="No lapsed policies"
      hint="A policy is listed here once its FUP is more than 6 months past."
    />
  ) : (
    <BlankState
      icon="checkmark-done-outline"
      title="No premium is due"
      hint={`Nothing is late, and nothing falls due ${leadDays === 0 ? 'today' : `within ${formatCounted(leadDays, 'day')}`}.`}
    />
  );
}
