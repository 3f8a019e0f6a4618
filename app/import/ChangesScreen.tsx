import { useState } from 'react';
import { View } from 'react-native';
import { UndoSyncSheet } from '@/components/import/UndoSyncSheet';
import { ActionButton, BlankState, CountTabs, Loaded, Page, PagedList } from '@/components/kit';
import { PolicyCard } from '@/components/policies/PolicyCard';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastSync } from '@/rules/policies/policy-text';
import { listChanges } from '@/services/import/undo-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { ScreenProps } from '@/types/route-types';

export function ChangesScreen({ navigation }: ScreenProps<'Changes'>) {
  const { lastSyncAt } = useProfile();
  const [flag, setFlag] = useState<'All' | 'New' | 'Paid'>('All');
  const changes = useBookQuery(listChanges, flag, useToday());
  const [isUndoing, setUndoing] = useState(false);
  return (
    <Page
      title="Changed since last sync"
      subtitle={formatLastSync(lastSyncAt)}
      scrolls={false}
      footer={
        <View className="flex-row gap-2">
          {changes.data?.canUndo && (
            <ActionButton
              look="outlined"
              icon="arrow-undo-outline"
              label="Undo this sync"
              onPress={() => setUndoing(true)}
            />
          )}
          <ActionButton className="flex-1" label="Done" onPress={navigation.goBack} />
        </View>
      }>
      <Loaded query={changes}>
        {({ listing, added, paid }) => (
          <>
            <View className="px-4 pt-3">
              <CountTabs
                tabs={[
                  { key: 'All', label: 'All', count: added + paid },
                  { key: 'New', label: 'New', count: added },
                  { key: 'Paid', label: 'Paid', count: paid },
                ]}
                chosen={flag}
                onPick={setFlag}
              />
            </View>
            <PagedList
              listing={listing}
              rowHeight={92}
              renderRow={(policy) => <PolicyCard policy={policy} showsChange />}
              empty={
                <BlankState
                  icon="sync-outline"
                  title="Nothing here"
                  hint="Policies that a sync adds, or finds paid, are listed here until the next sync."
                />
              }
            />
          </>
        )}
      </Loaded>
      {isUndoing && <UndoSyncSheet onClose={() => setUndoing(false)} />}
    </Page>
  );
}
