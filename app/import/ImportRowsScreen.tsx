import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { groupsOf, type ShownGroup } from '@/components/import/plan-groups';
import { PlanRowCard } from '@/components/import/PlanRowCard';
import { SaveRejectsButton } from '@/components/import/SaveRejectsButton';
import { useFoundRows } from '@/components/import/useFoundRows';
import {
  ActionButton,
  BlankState,
  CountTabs,
  FindBox,
  GhostRow,
  Page,
  PagedList,
  Txt,
} from '@/components/kit';
import { countTicked, type Tickable } from '@/rules/import/sync/ticks';
import { refreshPlan, tickAll, useImportStore } from '@/stores/import-store';
import type { ScreenProps } from '@/types/route-types';
import { formatCount } from '@/utils/format';

const FEW_ROWS = 8;

function FoundRows({ group, sought }: { group: ShownGroup; sought: string }) {
  const listing = useFoundRows(group, sought);
  if (!listing)
    return (
      <View className="px-4 pt-2">
        <GhostRow />
      </View>
    );
  return (
    <PagedList
      listing={listing}
      renderRow={(row) => <PlanRowCard group={group} row={row} />}
      empty={
        <BlankState
          icon={group.count > 0 ? 'search-outline' : 'checkmark-circle-outline'}
          title={group.count > 0 ? 'Nobody here matches' : 'No rows of this kind'}
        />
      }
    />
  );
}

function TickAll({ group: { tickGroup, rows } }: { group: ShownGroup }) {
  const ticked = useImportStore(({ ticks }) => countTicked(ticks, tickGroup!, rows as Tickable[]));
  const isAll = ticked === rows.length;
  return (
    <View className="flex-row items-center gap-3">
      <Txt aria-live="polite" isFigure className="flex-1">
        {`${formatCount(ticked)} of ${formatCount(rows.length)} ticked`}
      </Txt>
      <ActionButton
        look="outlined"
        label={isAll ? 'Untick all' : 'Tick all'}
        onPress={() => tickAll(tickGroup!, !isAll)}
      />
    </View>
  );
}

export function ImportRowsScreen({ route }: ScreenProps<'ImportRows'>) {
  const plan = useImportStore((state) => state.plan);
  useFocusEffect(useCallback(() => void refreshPlan(), []));
  const [key, setKey] = useState(route.params.group);
  const [search, setSearch] = useState('');
  const groups = useMemo(() => (plan ? groupsOf(plan) : []), [plan]);
  const group = groups.find((candidate) => candidate.key === key) ?? groups[0];

  if (!plan || !group) {
    return (
      <Page title="Import">
        <GhostRow />
      </Page>
    );
  }
  const isLong = group.count > FEW_ROWS;
  return (
    <Page
      title={group.label}
      subtitle={group.meaning}
      scrolls={false}
      footer={
        group.count > 0 &&
        (group.tickGroup ? (
          <TickAll group={group} />
        ) : (
          group.key === 'rejected' && <SaveRejectsButton load={async () => plan.rejected} />
        ))
      }>
      <View className="gap-2 px-4 pt-3">
        <CountTabs tabs={groups} chosen={group.key} onPick={setKey} />
        {isLong && <FindBox value={search} onChange={setSearch} />}
      </View>
      <FoundRows group={group} sought={isLong ? search.trim().toLowerCase() : ''} />
    </Page>
  );
}
