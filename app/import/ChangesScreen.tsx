import { useState } from 'react';
import { View } from 'react-native';
import { ChangedPolicies, KeptRejects, Strangers } from '@/components/import/ChangeLists';
import { SaveRejectsButton } from '@/components/import/SaveRejectsButton';
import { UndoSyncSheet } from '@/components/import/UndoSyncSheet';
import { ActionButton, CountTabs, Loaded, Page } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastSync } from '@/rules/policies/policy-text';
import { loadChangeCounts, loadRejects, type ChangeKind } from '@/services/import/changes-service';
import { useProfile } from '@/stores/book-store';
import type { ScreenProps } from '@/types/route-types';

type Tab = ChangeKind | 'Strangers' | 'Rejected';

function tabsOf(counts: Awaited<ReturnType<typeof loadChangeCounts>>) {
  const { added, paid, unpaid, notInBook, rejected } = counts;
  const tabs: { key: Tab; label: string; count: number }[] = [
    { key: 'All', label: 'All', count: added + paid + unpaid },
    { key: 'New', label: 'New', count: added },
    { key: 'Paid', label: 'Paid', count: paid },
    { key: 'Unpaid', label: 'Unpaid again', count: unpaid },
    { key: 'Strangers', label: 'Not in book', count: notInBook },
    { key: 'Rejected', label: 'Rejected', count: rejected },
  ];
  return tabs.filter(({ count }, index) => index < 3 || count > 0);
}

export function ChangesScreen({ navigation }: ScreenProps<'Changes'>) {
  const { lastSyncAt } = useProfile();
  const counts = useBookQuery(loadChangeCounts);
  const [chosen, setChosen] = useState<Tab>('All');
  const [isUndoing, setUndoing] = useState(false);
  const tabs = counts.data ? tabsOf(counts.data) : [];
  const tab = tabs.some(({ key }) => key === chosen) ? chosen : 'All';
  return (
    <Page
      title="Changed since last sync"
      subtitle={formatLastSync(lastSyncAt)}
      scrolls={false}
      footer={
        <>
          {tab === 'Rejected' && <SaveRejectsButton load={() => loadRejects()} />}
          <View className="flex-row gap-2">
            {counts.data?.canUndo && (
              <ActionButton
                look="outlined"
                icon="arrow-undo-outline"
                label="Undo this sync"
                onPress={() => setUndoing(true)}
              />
            )}
            <ActionButton className="flex-1" label="Done" onPress={navigation.goBack} />
          </View>
        </>
      }>
      <Loaded query={counts}>
        {() => (
          <>
            <View className="px-4 pt-3">
              <CountTabs tabs={tabs} chosen={tab} onPick={setChosen} />
            </View>
            {tab === 'Strangers' ? (
              <Strangers />
            ) : tab === 'Rejected' ? (
              <KeptRejects />
            ) : (
              <ChangedPolicies kind={tab} />
            )}
          </>
        )}
      </Loaded>
      {isUndoing && <UndoSyncSheet onClose={() => setUndoing(false)} />}
    </Page>
  );
}
