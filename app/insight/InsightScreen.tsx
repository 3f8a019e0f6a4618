import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ExportAction, type Exportable } from '@/components/insight/ExportAction';
import { FilterChip } from '@/components/insight/FilterChip';
import { InsightBody } from '@/components/insight/InsightBody';
import { PeriodChip } from '@/components/insight/PeriodChip';
import { Refreshing } from '@/components/insight/Refreshing';
import { ViewHero } from '@/components/insight/ViewSummary';
import {
  ActionButton,
  BlankState,
  ChipStrip,
  CountTabs,
  HeroAmount,
  Loaded,
  Page,
} from '@/components/kit';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { VIEW_LABELS } from '@/constants/insight-labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatFilter, formatScope } from '@/rules/insight/wording';
import { writeInsightCsv, insightAsReport, rangeFileName } from '@/services/insight/export-service';
import { loadInsight, loadView } from '@/services/insight/table-service';
import { useToday } from '@/stores/book-store';
import {
  INSIGHT_VIEWS,
  type InsightTable,
  type InsightView,
  type Period,
} from '@/types/insight-types';
import type { PolicyFilter } from '@/types/query-types';

/** On a screen shorter than this, the large figure becomes a tile that scrolls away. */
const ROOMY_HEIGHT = 620;

const TABS = INSIGHT_VIEWS.map((key) => ({ key, label: VIEW_LABELS[key] }));

const filesOf = ({ range, filter, today }: InsightTable): Exportable => ({
  fileName: rangeFileName('Business insight', range),
  pdfHint: 'An A4 report of all three views',
  csvHint: 'Every figure for every month, to the paisa',
  asPdf: async (profile) => insightAsReport(await loadInsight(range, filter, today), profile),
  writeCsv: async (sink) => writeInsightCsv(sink, await loadInsight(range, filter, today)),
});

export function InsightScreen() {
  const [view, setView] = useState<InsightView>('business');
  const [period, setPeriod] = useState<Period>('thisYear');
  const [filter, setFilter] = useState<PolicyFilter>({});
  const query = useBookQuery(loadView, view, period, filter, useToday());
  const { data, isFresh, error } = query;
  const { height, fontScale } = useWindowDimensions();
  const hasHero = height / fontScale >= ROOMY_HEIGHT && !error && !data?.isEmpty;

  return (
    <Page
      title="Business insight"
      subtitle={data ? formatScope(data) : ' '}
      scrolls={false}
      hero={
        hasHero && (data ? <ViewHero table={data} /> : <HeroAmount label=" " value="—" note=" " />)
      }
      actions={<ExportAction files={isFresh && data && !data.isEmpty && filesOf(data)} />}>
      <View className="px-4 pt-2">
        <CountTabs tabs={TABS} chosen={view} onPick={setView} />
      </View>
      <ChipStrip>
        <PeriodChip period={period} range={data?.range} onChange={setPeriod} />
        <FilterChip filter={filter} onChange={setFilter} />
      </ChipStrip>
      <Loaded query={query}>
        {(table) => (
          <Refreshing isFresh={isFresh}>
            {!table.isEmpty ? (
              <InsightBody table={table} hasHero={hasHero} />
            ) : formatFilter(table.filter) ? (
              <BlankState
                icon="funnel-outline"
                title="No policy matches"
                hint="Take off the filter to see the whole book.">
                <ActionButton
                  look="outlined"
                  label="Clear the filter"
                  onPress={() => setFilter({})}
                />
              </BlankState>
            ) : (
              <EmptyBook />
            )}
          </Refreshing>
        )}
      </Loaded>
    </Page>
  );
}
