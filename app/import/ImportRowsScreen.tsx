import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChangeCard } from '@/components/import/ChangeCard';
import { NoteCard } from '@/components/import/NoteCard';
import { groupsOf } from '@/components/import/plan-groups';
import { SaveRejectsButton } from '@/components/import/SaveRejectsButton';
import { BlankState, CountTabs, Page, PagedList } from '@/components/kit';
import { useImportStore } from '@/stores/import-store';
import type { ScreenProps } from '@/types/route-types';
import { listingOf } from '@/utils/listing';

export function ImportRowsScreen({ route }: ScreenProps<'ImportRows'>) {
  const plan = useImportStore((state) => state.plan);
  const [key, setKey] = useState(route.params.group);
  const groups = useMemo(() => (plan ? groupsOf(plan) : []), [plan]);
  const group = groups.find((candidate) => candidate.key === key);
  const listing = useMemo(
    () => listingOf(key, plan && group ? group.rows(plan) : []),
    [key, plan, group]
  );
  if (!plan || !group) return null;
  return (
    <Page
      title={group.label}
      subtitle={group.meaning}
      scrolls={false}
      footer={
        key === 'rejected' && listing.count > 0 && <SaveRejectsButton rejected={plan.rejected} />
      }>
      <View className="px-4 pt-3">
        <CountTabs tabs={groups} chosen={key} onPick={setKey} />
      </View>
      <PagedList
        listing={listing}
        renderRow={(row) =>
          'after' in row ? (
            <ChangeCard tone={group.tone} before={row.before} after={row.after} place={row} />
          ) : (
            <NoteCard tone={group.tone} note={row} />
          )
        }
        empty={<BlankState icon="checkmark-circle-outline" title="No rows of this kind" />}
      />
    </Page>
  );
}
