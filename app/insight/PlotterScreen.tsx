import { useState } from 'react';
import { PeriodChip } from '@/components/insight/PeriodChip';
import { Plot } from '@/components/insight/Plot';
import { Refreshing } from '@/components/insight/Refreshing';
import { ChipWrap, CountTabs, Loaded, Page } from '@/components/kit';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatRange } from '@/rules/insight/wording';
import { loadInsight } from '@/services/insight/table-service';
import { useToday } from '@/stores/book-store';
import type { Measure, Period } from '@/types/insight-types';

const METRICS = [
  { key: 'sumAssured', label: 'Sum assured' },
  { key: 'firstYearPremium', label: 'Premium' },
  { key: 'firstYearCommission', label: 'Commission' },
] as const;

const PLOTTED: Measure[] = [...METRICS.map(({ key }) => key), 'withoutSumAssured'];

export function PlotterScreen() {
  const [period, setPeriod] = useState<Period>('thisYear');
  const [metric, setMetric] = useState<(typeof METRICS)[number]['key']>('sumAssured');
  const query = useBookQuery(loadInsight, period, {}, useToday(), PLOTTED);
  const range = query.data?.range;
  return (
    <Page title="NB plotter" subtitle={range ? formatRange(range) : ' '}>
      {query.data?.hasSamples && <SampleBanner />}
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
