import { useState } from 'react';
import { ExportSheet } from '@/components/insight/ExportSheet';
import { FilterChip } from '@/components/insight/FilterChip';
import { InsightBody } from '@/components/insight/InsightBody';
import { PeriodChip } from '@/components/insight/PeriodChip';
import { Refreshing } from '@/components/insight/Refreshing';
import { ActionButton, BlankState, ChipStrip, IconAction, Loaded, Page } from '@/components/kit';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatFilter, formatScope } from '@/rules/insight/wording';
import { loadInsight } from '@/services/insight/table-service';
import { useToday } from '@/stores/book-store';
import type { Period } from '@/types/insight-types';
import type { PolicyFilter } from '@/types/query-types';
import type { ScreenProps } from '@/types/route-types';

export function InsightScreen({ route }: ScreenProps<'Insight'>) {
  const [period, setPeriod] = useState<Period>(route.params?.range ?? 'thisYear');
  const [filter, setFilter] = useState<PolicyFilter>({});
  const [isExporting, setExporting] = useState(false);
  const query = useBookQuery(loadInsight, period, filter, useToday());
  const { data, isFresh } = query;

  return (
    <Page
      title="Business insight"
      subtitle={data ? formatScope(data) : ' '}
      scrolls={false}
      actions={
        <IconAction
          icon="download-outline"
          label="Export"
          colour="on-hero"
          disabled={!isFresh || !data?.book.policies}
          onPress={() => setExporting(true)}
        />
      }>
      <ChipStrip>
        <PeriodChip period={period} range={data?.range} onChange={setPeriod} />
        <FilterChip filter={filter} onChange={setFilter} />
      </ChipStrip>
      <Loaded query={query}>
        {(table) => (
          <Refreshing isFresh={isFresh}>
            {table.book.policies > 0 ? (
              <InsightBody table={table} />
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
      {isExporting && data && <ExportSheet table={data} onClose={() => setExporting(false)} />}
    </Page>
  );
}
