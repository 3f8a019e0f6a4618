import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { MEASURE_LABELS } from '@/constants/insight-labels';
import { isOfUnpaid } from '@/rules/insight/measures';
import { formatFigure, formatFinancialYear } from '@/rules/insight/wording';
import type { Column, Measure, PeriodRow } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import { formatMonth } from '@/utils/format';
import { Glyph, Txt, type TextColour } from '../kit';
import type { TableLayout } from './table-layout';

export type OpenFigure = (measure: Measure, range: DayRange) => void;

export interface RowProps {
  kind: 'month' | 'year' | 'total';
  row: PeriodRow;
  layout: TableLayout;
  today: Day;
}

const GROUNDS = {
  month: 'border-b border-line bg-card',
  year: 'border-b border-line bg-page',
  total: '',
};

function nameOf({ kind, row }: RowProps) {
  if (kind === 'total') return 'Total';
  return kind === 'year' ? formatFinancialYear(row.month) : formatMonth(row.month);
}

/** An unpaid figure is red once its dates have all passed, and amber while they are passing. */
function colourOf(column: Column, { kind, row, today }: RowProps): TextColour {
  if (row.figures[column] === 0 || (row.range.from > today && kind !== 'total')) return 'muted';
  if (kind === 'total' || !isOfUnpaid(column)) return 'ink';
  return row.range.to < today ? 'bad' : 'warn';
}

/** A row's cell of the month column. A year's cell opens and closes its months. */
export function RowName(props: RowProps & { isOpen?: boolean; onToggle?(): void }) {
  const { kind, row, layout, today, isOpen, onToggle } = props;
  const isNow = kind !== 'total' && row.range.from <= today && today <= row.range.to;
  const size = { width: layout.monthWidth, height: layout.rowHeight };
  const frame = `flex-row items-center pl-3 ${GROUNDS[kind]}`;
  const name = (
    <View className="grow">
      <Txt kind={kind === 'total' ? 'strong' : 'label'} colour={isNow ? 'brand' : 'ink'}>
        {nameOf(props)}
      </Txt>
      {(row.isPart || isNow) && (
        <Txt kind="small" colour={row.isPart ? 'warn' : 'brand'}>
          {row.isPart ? 'part' : 'now'}
        </Txt>
      )}
    </View>
  );
  if (!onToggle)
    return (
      <View testID="row-name" className={frame} style={size}>
        {name}
      </View>
    );
  return (
    <Pressable
      testID="row-name"
      role="button"
      aria-label={`Months of ${nameOf(props)}`}
      aria-expanded={isOpen}
      onPress={onToggle}
      className={`${frame} active:opacity-60`}
      style={size}>
      {name}
      <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={12} colour="brand" />
    </Pressable>
  );
}

export const RowFigures = memo(function RowFigures(props: RowProps & { onOpen: OpenFigure }) {
  const { kind, row, layout, onOpen } = props;
  const name = `${nameOf(props)}${row.isPart ? ' (part)' : ''}`;
  return (
    <View className={`flex-row ${GROUNDS[kind]}`} style={{ height: layout.rowHeight }}>
      {layout.columns.map(({ column, width, format }) => {
        const value = row.figures[column];
        return (
          <Pressable
            key={column}
            role="button"
            aria-label={`${name}, ${MEASURE_LABELS[column]}: ${formatFigure(column, value)}`}
            onPress={() => onOpen(column, row.range)}
            className="items-end justify-center pr-2 active:bg-line"
            style={{ width }}>
            <Txt
              kind={kind === 'month' ? 'body' : 'strong'}
              colour={colourOf(column, props)}
              isFigure>
              {value === 0 ? '0' : format(value)}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
});
