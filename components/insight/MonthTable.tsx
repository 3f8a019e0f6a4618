import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useLinkedScroll } from '@/hooks/useLinkedScroll';
import { financialYearStart } from '@/rules/insight/periods';
import type { InsightTable } from '@/types/insight-types';
import type { Month } from '@/types/policy-types';
import { toggled } from '@/utils/lists';
import { layOutTable } from './table-layout';
import { TableHeader } from './TableHeader';
import { RowFigures, RowName, type OpenFigure, type RowProps } from './TableRows';

interface Props {
  table: InsightTable;
  onOpen: OpenFigure;
  /** Scrolls away above the header. */
  children: ReactNode;
}

function visibleRows(
  { months, years }: InsightTable,
  openYears: Month[]
): Pick<RowProps, 'kind' | 'row'>[] {
  const monthRows = months.map((row) => ({ kind: 'month' as const, row }));
  return (
    years?.flatMap((year) => [
      { kind: 'year' as const, row: year },
      ...(openYears.includes(year.month)
        ? monthRows.filter(({ row }) => financialYearStart(row.month) === year.month)
        : []),
    ]) ?? monthRows
  );
}

const AS_TALL_AS_NEEDED = { flexGrow: 0 };
const HEADER_INDEX = [1];

/**
 * The month column is outside the sideways scrolling and the totals are outside the upright
 * scrolling, so both stay in view on any platform.
 */
export function MonthTable({ table, onOpen, children }: Props) {
  const { totals, range, today } = table;
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(() => layOutTable(table, width, fontScale), [table, width, fontScale]);
  const [openYears, setOpenYears] = useState<Month[]>([]);
  const scrolling = useLinkedScroll();
  const rows = visibleRows(table, openYears).map((line) => ({ ...line, layout, today }));
  const total: RowProps = {
    kind: 'total',
    row: { month: 0, range, isPart: false, figures: totals },
    layout,
    today,
  };
  return (
    <>
      <ScrollView testID="month-table" style={AS_TALL_AS_NEEDED} stickyHeaderIndices={HEADER_INDEX}>
        <View>{children}</View>
        <TableHeader title={table.years ? 'Year' : 'Month'} layout={layout} scrolling={scrolling} />
        <View className="flex-row">
          <View>
            {rows.map((line) => (
              <RowName
                key={line.kind + line.row.month}
                {...line}
                isOpen={openYears.includes(line.row.month)}
                onToggle={
                  line.kind === 'year'
                    ? () => setOpenYears(toggled(openYears, line.row.month))
                    : undefined
                }
              />
            ))}
          </View>
          <ScrollView {...scrolling.link('rows')} snapToOffsets={layout.pageStarts}>
            <View>
              {rows.map((line) => (
                <RowFigures key={line.kind + line.row.month} {...line} onOpen={onOpen} />
              ))}
            </View>
          </ScrollView>
        </View>
      </ScrollView>
      <View className="flex-row border-t border-accent bg-brand-tint">
        <RowName {...total} />
        <ScrollView {...scrolling.link('totals')} snapToOffsets={layout.pageStarts}>
          <RowFigures {...total} onOpen={onOpen} />
        </ScrollView>
      </View>
    </>
  );
}
