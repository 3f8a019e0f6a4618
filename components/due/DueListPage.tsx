import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatSyncAge, LIST_TITLES, SEGMENT_LABELS } from '@/rules/due/due-text';
import { wholeList } from '@/rules/due/views';
import { listDues } from '@/services/due/due-service';
import { useProfile, useToday } from '@/stores/book-store';
import { DUE_SEGMENTS, type DueRow, type DueView } from '@/types/due-types';
import { CountTabs, FindBox, IconAction, Loaded, Page, PagedList } from '../kit';
import { DueCard } from './DueCard';
import { DueExportSheet } from './DueExportSheet';
import { DueTotalsHero, LapsedTotalsHero } from './DueTotalsHero';
import { DueViewBar } from './DueViewBar';
import { DueViewSheet } from './DueViewSheet';
import { NoDues } from './NoDues';
import { useDueSheets } from './useDueSheets';

/** Premium Due and Lapsed: totals, search, sort, filters, export, the round and a row's actions. */
export function DueListPage({ initial }: { initial: DueView }) {
  const navigation = useNavigation();
  const today = useToday();
  const { leadDays, lastSyncAt } = useProfile();
  const [typed, setTyped] = useState(initial);
  const change = (part: Partial<DueView>) => setTyped((before) => ({ ...before, ...part }));
  const view = { ...typed, search: typed.search.trim() };
  const dues = useBookQuery(listDues, view, today, leadDays);
  const count = dues.data?.totals.count ?? 0;
  const { act, sheet } = useDueSheets();
  const [open, setOpen] = useState<'filters' | 'export' | null>(null);
  const close = () => setOpen(null);
  const renderRow = useCallback(
    (row: DueRow) => <DueCard row={row} today={today} onAct={act} />,
    [today, act]
  );
  const Hero = view.list === 'Due' ? DueTotalsHero : LapsedTotalsHero;

  return (
    <Page
      title={LIST_TITLES[view.list]}
      subtitle={formatSyncAge(lastSyncAt, today)}
      scrolls={false}
      actions={
        <IconAction
          icon="download-outline"
          label="Export this list"
          colour="on-hero"
          disabled={count === 0}
          onPress={() => setOpen('export')}
        />
      }
      hero={
        <>
          <Hero totals={dues.data?.totals} segment={dues.data?.view.segment} />
          <FindBox value={typed.search} onChange={(search) => change({ search })} />
        </>
      }>
      {view.list === 'Due' && (
        <View className="px-4 pb-1 pt-3">
          <CountTabs
            tabs={DUE_SEGMENTS.map((key) => ({
              key,
              label: SEGMENT_LABELS[key],
              count: dues.data?.counts[key],
            }))}
            chosen={view.segment}
            onPick={(segment) => change({ segment })}
          />
        </View>
      )}
      <Loaded query={dues}>
        {({ listing, view: shown }) => (
          <PagedList
            listing={listing}
            rowHeight={156}
            header={
              listing.count > 0 || shown.filters.length > 0 ? (
                <DueViewBar
                  view={view}
                  count={count}
                  onChange={change}
                  onRound={() => navigation.navigate('DueRound', view)}
                  onFilter={() => setOpen('filters')}
                />
              ) : undefined
            }
            renderRow={renderRow}
            empty={<NoDues view={shown} onShowAll={() => setTyped(wholeList(view.list))} />}
          />
        )}
      </Loaded>
      {sheet}
      {open === 'filters' && (
        <DueViewSheet view={view} count={count} onChange={change} onClose={close} />
      )}
      {open === 'export' && <DueExportSheet view={view} count={count} onClose={close} />}
    </Page>
  );
}
