import { useState } from 'react';
import { MonthlyLine } from '@/components/insight/MonthlyLine';
import { PeriodChip } from '@/components/insight/PeriodChip';
import { Refreshing } from '@/components/insight/Refreshing';
import { BlankState, ChipWrap, CountTabs, FactLine, Loaded, Page, Panel } from '@/components/kit';
import { MEASURE_LABELS } from '@/constants/insight-labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { plotSeries } from '@/rules/insight/plot';
import { formatRange } from '@/rules/insight/wording';
import { loadInsight } from '@/services/insight/table-service';
import { useToday } from '@/stores/book-store';
import type { InsightTable, Measure, Period } from '@/types/insight-types';
import { formatMoney, formatMonth } from '@/utils/format';

const METRICS = [
  { key: 'sumAssured', label: 'Sum assured' },
  { key: 'firstYearPremium', label: 'Premium' },
  { key: 'firstYearCommission', label: 'Commission' },
] as const;

function Plot({ table, metric }: { table: InsightTable; metric: Measure }) {
  const points = plotSeries(table, metric);
  if (!points)
    return (
      <BlankState
        icon="analytics-outline"
        title="Not enough data to plot"
        hint="The graph needs two months with new business. Choose a longer range."
      />
    );
  const best = points.reduce((top, point) => (point.value > top.value ? point : top));
  return (
    <Panel title={MEASURE_LABELS[metric]}>
      <MonthlyLine name={MEASURE_LABELS[metric]} points={points} />
      <FactLine label="Total" value={formatMoney(table.totals[metric])} />
      <FactLine label={`Best: ${formatMonth(best.month)}`} value={formatMoney(best.value)} />
    </Panel>
  );
}

export function PlotterScreen() {
  const [period, setPeriod] = useState<Period>('thisYear');
  const [metric, setMetric] = useState<(typeof METRICS)[number]['key']>('sumAssured');
  const query = useBookQuery(loadInsight, period, {}, useToday());
  const range = query.data?.range;
  return (
    <Page title="NB plotter" subtitle={range ? formatRange(range) : ' '}>
      <ChipWrap>
        <PeriodChip period={period} range={range} onChange={setPeriod} />
      </ChipWrap>
      <CountTabs tabs={METRICS} chosen={metric} onPick={setMetric} />
      <Loaded query={query}>
        {(table) => (
          <Refreshing isFresh={query.isFresh}>
            <Plot table={table} metric={metric} />
          </Refreshing>
        )}
      </Loaded>
    </Page>
  );
}
