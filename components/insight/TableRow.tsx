import { memo } from 'react';
import { View } from 'react-native';
import { MEASURE_LABELS } from '@/constants/insight-labels';
import type { OpenFigure } from '@/hooks/useOpenFigure';
import { needsOf } from '@/rules/insight/measures';
import {
  coverNote,
  formatFigure,
  formatFinancialYear,
  knownFigure,
  NO_BILL,
} from '@/rules/insight/wording';
import type { Measure, PeriodRow } from '@/types/insight-types';
import type { Day, Month } from '@/types/policy-types';
import { formatMonth } from '@/utils/format';
import { Glyph, Tap, tapOnce, Txt, type TextColour } from '../kit';
import type { ColumnLayout, TableLayout } from './table-layout';

interface Props {
  kind: 'month' | 'year' | 'total';
  row: PeriodRow;
  layout: TableLayout;
  today: Day;
  onOpen: OpenFigure;
  /** A year's name opens and closes its months. */
  isOpen?: boolean;
  onToggle?(year: Month): void;
}

const GROUNDS = {
  month: 'border-b border-line bg-card',
  year: 'border-b border-line bg-page',
  total: 'border-t border-accent bg-brand-tint',
};

function nameOf({ kind, row }: Props) {
  if (kind === 'total') return 'Total';
  return kind === 'year' ? formatFinancialYear(row.month) : formatMonth(row.month);
}

/** An unpaid figure is red once its dates have all passed, and amber while they are passing. */
function colourOf(measure: Measure, value: number | null, { kind, row, today }: Props): TextColour {
  if (!value || (row.range.from > today && kind !== 'total')) return 'muted';
  if (value < 0) return 'bad';
  if (kind === 'total' || !needsOf([measure]).unpaid) return 'ink';
  return row.range.to < today ? 'bad' : 'warn';
}

/** A cell is one text that fills its box, because a slow phone pays for every view it draws. */
const boxOf = (width: number, height: number, lines: number) => {
  const lineHeight = Math.floor(height * 0.4);
  return {
    width,
    minHeight: height,
    lineHeight,
    paddingVertical: (height - lines * lineHeight) / 2,
  };
};

const noteLine = (note: string | null, colour: TextColour) =>
  note && <Txt kind="small" colour={colour}>{`\n${note}`}</Txt>;

function nameCell(props: Props) {
  const { kind, row, layout, today, isOpen, onToggle } = props;
  const isNow = kind !== 'total' && row.range.from <= today && today <= row.range.to;
  const note = row.isPart ? 'part' : isNow ? 'now' : null;
  const name = (
    <Txt
      testID="row-name"
      kind={kind === 'total' ? 'strong' : 'label'}
      colour={isNow ? 'brand' : 'ink'}
      className="pl-2"
      style={boxOf(layout.monthWidth, layout.rowHeight, note ? 2 : 1)}>
      {nameOf(props)}
      {noteLine(note, row.isPart ? 'warn' : 'brand')}
    </Txt>
  );
  if (kind !== 'year') return name;
  return (
    <Tap
      role="button"
      aria-label={`Months of ${nameOf(props)}`}
      aria-expanded={isOpen}
      onPress={() => onToggle?.(row.month)}
      className="active:opacity-60">
      {name}
      <View className="absolute inset-y-0 right-0 justify-center">
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={12} colour="brand" />
      </View>
    </Tap>
  );
}

function figureCell({ measure, width, format }: ColumnLayout, props: Props) {
  const { kind, row, layout, onOpen } = props;
  const value = knownFigure(measure, row);
  const note = measure === 'commissionReceived' ? coverNote(row.bills) : null;
  const name = `${nameOf(props)}${row.isPart ? ' (part)' : ''}, ${MEASURE_LABELS[measure]}`;
  const [plain, bold] =
    layout.size === 'body' ? (['body', 'strong'] as const) : (['small', 'label'] as const);
  return (
    <Txt
      key={measure}
      role="button"
      aria-label={`${name}: ${formatFigure(measure, value)}${note ? ` (${note})` : ''}`}
      onPress={tapOnce(() => onOpen(measure, row.range))}
      kind={kind === 'month' ? plain : bold}
      colour={colourOf(measure, value, props)}
      isFigure
      className="text-right active:opacity-50"
      style={boxOf(width, layout.rowHeight, note ? 2 : 1)}>
      {value === null ? NO_BILL : value === 0 ? '0' : format(value)}
      {noteLine(note, 'warn')}
    </Txt>
  );
}

export const TableRow = memo(function TableRow(props: Props) {
  return (
    <View className={`flex-row ${GROUNDS[props.kind]}`}>
      {nameCell(props)}
      <View className="flex-1 flex-row flex-wrap">
        {props.layout.columns.map((column) => figureCell(column, props))}
      </View>
    </View>
  );
});
