import type { InsightTable, Measure } from '@/types/insight-types';

/**
 * A figure month by month, or null with fewer than two months above zero. Empty months that have
 * not begun are left off the end. A month that is not over, or that the range cuts, is not whole:
 * the line leaves it out, where it would read as a fall.
 */
export function plotSeries({ months, today }: InsightTable, measure: Measure) {
  const points = months.map(({ month, range, isPart, figures }) => ({
    month,
    range,
    isWhole: !isPart && range.to < today,
    value: figures[measure],
  }));
  if (points.filter(({ value }) => value > 0).length < 2) return null;
  return points.slice(
    0,
    points.findLastIndex(({ range, value }) => range.from <= today || value > 0) + 1
  );
}

export type PlotPoint = NonNullable<ReturnType<typeof plotSeries>>[number];

/** The smallest round step of which `sections` reach `largest`: 1, 2 or 5 times a power of ten. */
export function axisStep(largest: number, sections: number) {
  for (let power = 100; ; power *= 10)
    for (const step of [power, 2 * power, 5 * power]) if (step * sections >= largest) return step;
}
