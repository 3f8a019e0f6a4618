import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { groupsOf, type PlanRow, type ShownGroup } from '@/components/import/plan-groups';
import { PlanRowCard, wordsOf } from '@/components/import/PlanRowCard';
import { SaveRejectsButton } from '@/components/import/SaveRejectsButton';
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
import { listingOf } from '@/utils/listing';

const FEW_ROWS = 8;

/** Each row as its words and its index, by name. Strings sort without a callback, which matters on Hermes. */
function keysOf(rows: readonly PlanRow[]) {
  const keys = rows.map((row, index) => `${wordsOf(row).toLowerCase()}\n${index}`);
  return rows[0] && 'reason' in rows[0] ? keys : keys.sort();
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
  const keys = useMemo(() => keysOf(group?.rows ?? []), [group]);
  const sought = useDeferredValue(keys.length > FEW_ROWS ? search.trim().toLowerCase() : '');
  const listing = useMemo(() => {
    const words = sought.split(/\s+/);
    const rows = keys.flatMap((text) => {
      const end = text.lastIndexOf('\n');
      const isFound = words.every((word) => text.lastIndexOf(word, end - word.length) >= 0);
      return isFound ? group!.rows[Number(text.slice(end + 1))]! : [];
    });
    return listingOf(`${group?.key} ${sought}`, rows);
  }, [group, keys, sought]);

  if (!plan || !group) {
    return (
      <Page title="Import">
        <GhostRow />
      </Page>
    );
  }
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
        {keys.length > FEW_ROWS && <FindBox value={search} onChange={setSearch} />}
      </View>
      <PagedList
        listing={listing}
        renderRow={(row) => <PlanRowCard group={group} row={row} />}
        empty={
          <BlankState
            icon={sought ? 'search-outline' : 'checkmark-circle-outline'}
            title={sought ? 'Nobody here matches' : 'No rows of this kind'}
          />
        }
      />
    </Page>
  );
}
