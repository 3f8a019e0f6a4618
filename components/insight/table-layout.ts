import { MEASURE_LABELS, SHORT_LABELS } from '@/constants/insight-labels';
import { isMoney } from '@/rules/insight/measures';
import { formatInUnit, unitFor } from '@/rules/insight/wording';
import type { InsightTable, Measure } from '@/types/insight-types';
import { formatCount } from '@/utils/format';

// The header, the rows and the totals are drawn apart, so their widths are worked out, not measured.

const MONTH_WIDTH = 70;
const ROW_HEIGHT = 44;
const PADDING = 6;
/** The widths of a digit, and of a comma or a point, at the two sizes of text. */
const SIZES = {
  body: { digit: 8.6, mark: 4 },
  small: { digit: 7.3, mark: 3.4 },
};
const LEAST_WIDTH = 52;

/** About how wide a word of a heading is, with a gap before it. */
const wordWidth = (word: string) =>
  word.length * 7.4 - word.replace(/[^ilrt-]/g, '').length * 3.6 + 4;

export interface ColumnLayout {
  measure: Measure;
  heading: string;
  unit: string;
  width: number;
  format(value: number): string;
}

export type TableLayout = ReturnType<typeof layOutTable>;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Premiums and commissions that stand side by side share a unit, so that they compare at a glance. */
function describeColumns({ total, months }: InsightTable, measures: Measure[]) {
  const largestOf = (measure: Measure) =>
    Math.max(...[total, ...months].map(({ figures }) => Math.abs(figures[measure])));
  const alike = measures.filter((measure) => isMoney(measure) && measure !== 'sumAssured');
  return measures.map((measure) => {
    const largest = Math.max(...(alike.includes(measure) ? alike : [measure]).map(largestOf));
    const unit = isMoney(measure) ? unitFor(largest, largest / months.length) : null;
    const format = (value: number) => (unit ? formatInUnit(value, unit) : formatCount(value));
    const heading = SHORT_LABELS[measure] ?? MEASURE_LABELS[measure].replace(' ', '\n');
    return { measure, heading, unit: unit?.name ?? '', format, widest: format(largestOf(measure)) };
  });
}

/**
 * Nothing scrolls sideways. Long figures take the smaller text, and where even that is too wide, as
 * with large fonts, a row runs on to a second line.
 */
export function layOutTable(
  table: InsightTable,
  measures: Measure[],
  screenWidth: number,
  fontScale: number
) {
  const scale = Math.max(1, fontScale);
  const monthWidth = Math.ceil(MONTH_WIDTH * scale);
  const room = screenWidth - monthWidth - PADDING;
  const described = describeColumns(table, measures);
  const widthsAt = (size: keyof typeof SIZES) =>
    described.map(({ heading, widest }) => {
      const digits = widest.replace(/\D/g, '').length;
      const figure = digits * SIZES[size].digit + (widest.length - digits) * SIZES[size].mark;
      const word = Math.max(...heading.split('\n').map(wordWidth));
      return Math.max(Math.max(word, LEAST_WIDTH) * scale, figure * scale + PADDING);
    });

  const size: keyof typeof SIZES = sum(widthsAt('body')) <= room ? 'body' : 'small';
  const needed = widthsAt(size);
  const spare = (room - sum(needed)) / needed.length;
  const across = Math.max(...needed) * 2 <= room ? 2 : 1;
  return {
    size,
    monthWidth,
    rowHeight: Math.ceil(ROW_HEIGHT * scale),
    columns: described.map(({ widest, ...column }, index): ColumnLayout => ({
      ...column,
      width: Math.floor(spare >= 0 ? needed[index]! + spare : room / across),
    })),
  };
}
