import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { MEASURE_LABELS } from '@/constants/insight-labels';
import { useOpenFigure } from '@/hooks/useOpenFigure';
import { plotSeries } from '@/rules/insight/plot';
import { missingSumNote } from '@/rules/insight/wording';
import type { InsightTable, Measure } from '@/types/insight-types';
import type { Month } from '@/types/policy-types';
import { formatMoney, formatMonth } from '@/utils/format';
import { ActionButton, BlankState, FactLine, GhostRow, IconAction, Panel, Tap, Txt } from '../kit';

const MonthlyLine = lazy(async () => ({ default: (await import('./MonthlyLine')).MonthlyLine }));

const CHART_HEIGHT = 290;

/** The graph of one figure, with the chosen month's exact amount, or why there is none. */
export function Plot({ table, metric }: { table: InsightTable; metric: Measure }) {
  const open = useOpenFigure(table.filter);
  const [month, setMonth] = useState<Month | null>(null);
  const points = plotSeries(table, metric);
  const missing = metric === 'sumAssured' && missingSumNote(table);
  const listMissing = missing && (
    <ActionButton
      look="outlined"
      label="List policies with no sum assured"
      onPress={() => open('withoutSumAssured', table.range)}
    />
  );
  if (!points)
    return (
      <BlankState
        icon="analytics-outline"
        title="Not enough data to plot"
        hint={
          missing
            ? `${missing}. Enter it on each, or plot Premium instead.`
            : 'The graph needs two months with new business. Choose a longer range.'
        }>
        {listMissing}
      </BlankState>
    );

  const found = points.findIndex((point) => point.month === month);
  const chosen = found < 0 ? points.length - 1 : found;
  const point = points[chosen]!;
  const choose = (index: number) => setMonth(points[index]!.month);
  const part = point.range.to < table.today ? ', part' : ' so far';
  const best = points.reduce((top, other) => (other.value > top.value ? other : top));
  return (
    <Panel title={MEASURE_LABELS[metric]}>
      <Suspense fallback={<GhostRow height={CHART_HEIGHT} />}>
        <MonthlyLine name={MEASURE_LABELS[metric]} {...{ points, chosen }} onChoose={choose} />
      </Suspense>
      <View className="flex-row items-center rounded-xl bg-brand-tint">
        <IconAction
          icon="chevron-back"
          label="Month before"
          disabled={chosen === 0}
          onPress={() => choose(chosen - 1)}
        />
        <Tap
          testID="plot-figure"
          role="button"
          onPress={() => open(metric, point.range)}
          className="min-h-11 flex-1 items-center py-1 active:opacity-60">
          <Txt kind="small" colour={point.isWhole ? 'muted' : 'warn'}>
            {formatMonth(point.month) + (point.isWhole ? '' : part)}
          </Txt>
          <Txt kind="heading" isFigure>
            {formatMoney(point.value)}
          </Txt>
        </Tap>
        <IconAction
          icon="chevron-forward"
          label="Month after"
          disabled={chosen === points.length - 1}
          onPress={() => choose(chosen + 1)}
        />
      </View>
      <FactLine label="Total" value={formatMoney(table.total.figures[metric])} />
      <FactLine label={`Best: ${formatMonth(best.month)}`} value={formatMoney(best.value)} />
      {listMissing}
    </Panel>
  );
}
