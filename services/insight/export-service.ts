import { MEASURE_LABELS, MEASURE_MEANINGS, RENEWAL_NOTE } from '@/constants/insight-labels';
import { collectedPercent } from '@/rules/insight/comparison';
import { isMoney } from '@/rules/insight/measures';
import {
  formatChange,
  formatFigure,
  formatFilter,
  formatFinancialYear,
  formatRange,
  formatScope,
  missingSumNote,
} from '@/rules/insight/wording';
import { COLUMNS, type Figures, type InsightTable, type PeriodRow } from '@/types/insight-types';
import type { Month } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import { csvFile } from '@/utils/csv';
import { toIsoDay } from '@/utils/days';
import { formatDay, formatDecimal, formatMonth, formatTypedDay } from '@/utils/format';
import { renderReport, reportTable } from '../documents/report';

export const insightFileName = ({ range }: InsightTable) =>
  `business-insight-${toIsoDay(range.from)}-to-${toIsoDay(range.to)}`;

const rowName = (row: PeriodRow, format: (month: Month) => string) =>
  `${format(row.month)}${row.isPart ? ' (part)' : ''}`;

/** Every month, however long the range, to the paisa. */
export function insightAsCsv({ months, range, totals, filter }: InsightTable) {
  const line = (name: string, { range, figures }: Pick<PeriodRow, 'range' | 'figures'>) => [
    name,
    formatTypedDay(range.from),
    formatTypedDay(range.to),
    ...COLUMNS.map((column) =>
      isMoney(column) ? formatDecimal(figures[column]) : figures[column]
    ),
  ];
  const narrowing = formatFilter(filter);
  return csvFile([
    ['Month', 'From', 'To', ...COLUMNS.map((column) => MEASURE_LABELS[column])],
    ...months.map((row) => line(rowName(row, formatMonth), row)),
    line(narrowing ? `Total (${narrowing})` : 'Total', { range, figures: totals }),
  ]);
}

/** Eight exact figures are wider than A4, so each table comes in two halves. */
const HALVES = [
  { title: 'New policies and renewals', columns: COLUMNS.slice(0, 4) },
  { title: 'First year, commission and unpaid renewals', columns: COLUMNS.slice(4) },
];

const tableSections = (
  unit: string,
  rows: PeriodRow[],
  format: (month: Month) => string,
  totals: Figures
) =>
  HALVES.map(({ title, columns }) => {
    const cells = (figures: Figures) =>
      columns.map((column) => formatFigure(column, figures[column]));
    return {
      heading: `${title}, by ${unit.toLowerCase()}`,
      body: reportTable({
        columns: [
          { title: unit },
          ...columns.map((column) => ({ title: MEASURE_LABELS[column], isFigure: true })),
        ],
        rows: rows.map((row) => [rowName(row, format), ...cells(row.figures)]),
        totals: ['Total', ...cells(totals)],
      }),
    };
  });

function comparisonSection({ soFar, yearEarlier }: NonNullable<InsightTable['comparison']>) {
  const collected = (figures: Figures) => {
    const percent = collectedPercent(figures);
    return percent === null ? '—' : `${percent}%`;
  };
  return {
    heading: 'So far, against a year earlier',
    body: reportTable({
      columns: [
        { title: 'Figure' },
        ...[formatRange(soFar.range), formatRange(yearEarlier.range), 'Change'].map((title) => ({
          title,
          isFigure: true,
        })),
      ],
      rows: [
        ...COLUMNS.map((column) => {
          const [now, before] = [soFar.figures[column], yearEarlier.figures[column]];
          return [
            MEASURE_LABELS[column],
            formatFigure(column, now),
            formatFigure(column, before),
            formatChange(now, before) ?? '—',
          ];
        }),
        ['Renewal premium collected', collected(soFar.figures), collected(yearEarlier.figures), ''],
      ],
    }),
  };
}

export function insightAsReport(table: InsightTable, { name, agentCode }: AgentProfile) {
  const { months, years, totals, comparison, today } = table;
  return renderReport({
    kicker: `${name} · ${agentCode}`,
    title: 'Business insight',
    subtitle: formatScope(table),
    tiles: COLUMNS.map((column) => ({
      label: MEASURE_LABELS[column],
      value: formatFigure(column, totals[column]),
    })),
    sections: [
      ...(years ? tableSections('Financial year', years, formatFinancialYear, totals) : []),
      ...tableSections('Month', months, formatMonth, totals),
      ...(comparison ? [comparisonSection(comparison)] : []),
    ],
    footnote: `${RENEWAL_NOTE} ${missingSumNote(table)}\n${MEASURE_LABELS.unpaidRenewals}: ${MEASURE_MEANINGS.unpaidRenewals.toLowerCase()}\nAs the book stood on ${formatDay(today)}.`,
  });
}
