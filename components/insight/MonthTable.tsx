import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { OpenFigure } from '@/hooks/useOpenFigure';
import { VIEWS } from '@/rules/insight/measures';
import { financialYearStart } from '@/rules/insight/periods';
import type { ViewTable } from '@/services/insight/table-service';
import type { Month } from '@/types/policy-types';
import { toggled } from '@/utils/lists';
import { Txt } from '../kit';
import { layOutTable, type TableLayout } from './table-layout';
import { TableRow } from './TableRow';

function visibleRows({ months, years }: ViewTable, openYears: Month[]) {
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

function Headings({ title, layout }: { title: string; layout: TableLayout }) {
  return (
    <View testID="table-header" className="flex-row border-y border-line bg-field py-1.5">
      <Txt kind="label" className="pl-2" style={{ width: layout.monthWidth }}>
        {title}
      </Txt>
      <View className="flex-1 flex-row flex-wrap">
        {layout.columns.map(({ measure, heading, width, unit }) => (
          <Txt key={measure} kind="label" className="text-right" style={{ width }}>
            {heading}
            {unit ? <Txt kind="small" colour="muted">{`\n${unit}`}</Txt> : null}
          </Txt>
        ))}
      </View>
    </View>
  );
}

const HEADER_INDEX = [1];

interface Props {
  table: ViewTable;
  onOpen: OpenFigure;
  /** These scroll with the rows. */
  above: ReactNode;
  below: ReactNode;
}

/** One view's columns, month by month. The headings and the totals stay in sight. */
export function MonthTable({ table, onOpen, above, below }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => layOutTable(table, VIEWS[table.view].columns, width, fontScale),
    [table, width, fontScale]
  );
  const [openYears, setOpenYears] = useState<Month[]>([]);
  const toggle = useCallback((year: Month) => setOpenYears((open) => toggled(open, year)), []);
  const shared = { layout, today: table.today, onOpen };
  return (
    <>
      <ScrollView testID="month-table" stickyHeaderIndices={HEADER_INDEX}>
        <View>{above}</View>
        <Headings title={table.years ? 'Year' : 'Month'} layout={layout} />
        {visibleRows(table, openYears).map(({ kind, row }) => (
          <TableRow
            key={kind + row.month}
            {...{ kind, row, ...shared }}
            isOpen={kind === 'year' && openYears.includes(row.month)}
            onToggle={toggle}
          />
        ))}
        {below}
      </ScrollView>
      <TableRow kind="total" row={{ ...table.total, month: 0, isPart: false }} {...shared} />
    </>
  );
}
