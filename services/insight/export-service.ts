import { MEASURE_LABELS, VIEW_LABELS, VIEW_NOTES } from '@/constants/insight-labels';
import { collectedPercent, persistency } from '@/rules/insight/comparison';
import { isMoney, VIEWS } from '@/rules/insight/measures';
import {
  changeOf,
  coverNote,
  formatCover,
  formatEstimated,
  formatFigure,
  formatFilter,
  formatFinancialYear,
  formatRange,
  formatScope,
  formatShare,
  knownFigure,
  missingSumNote,
  NO_BILL,
} from '@/rules/insight/wording';
import {
  INSIGHT_VIEWS,
  MEASURES,
  type InsightTable,
  type InsightView,
  type Measure,
  type PeriodRow,
  type Summed,
} from '@/types/insight-types';
import type { DayRange, Month } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import type { ByteSink } from '@/utils/byte-source';
import { toIsoDay } from '@/utils/days';
import { formatDay, formatMonth } from '@/utils/format';
import { renderReport, reportFacts, reportTable, reportText } from '../documents/report';
import { kickerOf, pdfTable, writeList, type Column } from './document-parts';

export const rangeFileName = (name: string, { from, to }: DayRange) =>
  `${name.toLowerCase().replaceAll(' ', '-')}-${toIsoDay(from)}-to-${toIsoDay(to)}`;

type NamedRow = Summed & { name: string };

const named = (rows: PeriodRow[], format: (month: Month) => string): NamedRow[] =>
  rows.map((row) => ({ ...row, name: `${format(row.month)}${row.isPart ? ' (part)' : ''}` }));

const figureColumn = (measure: Measure): Column<NamedRow> => ({
  title: MEASURE_LABELS[measure],
  kind: isMoney(measure) ? 'money' : 'count',
  of: (row) => knownFigure(measure, row) ?? NO_BILL,
});

/** Every figure for every month, however long the range, to the paisa. */
export function writeInsightCsv(
  sink: ByteSink,
  { months, total, filter, hasSamples }: InsightTable
) {
  const columns: Column<NamedRow>[] = [
    { title: 'Month', of: ({ name }) => name },
    { title: 'From', kind: 'day', of: ({ range }) => range.from },
    { title: 'To', kind: 'day', of: ({ range }) => range.to },
    ...MEASURES.map(figureColumn),
    { title: 'Bills', of: ({ bills }) => bills && formatCover(bills) },
  ];
  const scope = [hasSamples && 'Sample book', formatFilter(filter)].filter(Boolean).join(' · ');
  const totalRow = { ...total, name: scope ? `Total (${scope})` : 'Total' };
  return writeList(sink, columns, [[...named(months, formatMonth), totalRow]]);
}

/** What a view says beside its table. */
function factsOf(view: InsightView, { total: { figures, bills }, soFar }: InsightTable) {
  if (view === 'business') return null;
  if (view === 'commission')
    return reportFacts([
      ['Commission', formatEstimated(figures.estimatedCommission, figures.commission)],
      [MEASURE_LABELS.commissionReceived, bills && formatCover(bills)],
    ]);
  const { byCount, byPremium } = persistency(figures);
  return reportFacts([
    ['Renewal premium collected so far', formatShare(soFar && collectedPercent(soFar.figures))],
    ['Persistency by count', formatShare(byCount)],
    ['Persistency by premium', formatShare(byPremium)],
  ]);
}

function viewSection(view: InsightView, table: InsightTable) {
  const tableOf = (unit: string, rows: NamedRow[]) =>
    pdfTable<NamedRow>(
      [
        { title: unit, of: ({ name }) => name },
        ...VIEWS[view].columns.map(figureColumn),
        ...(view === 'commission'
          ? [{ title: 'Bills', of: ({ bills }: NamedRow) => coverNote(bills) }]
          : []),
      ],
      rows,
      false,
      { ...table.total, name: 'Total' }
    );
  return {
    heading: VIEW_LABELS[view],
    body: [
      table.years && tableOf('Financial year', named(table.years, formatFinancialYear)),
      tableOf('Month', named(table.months, formatMonth)),
      factsOf(view, table),
      reportText(VIEW_NOTES[view]),
    ],
  };
}

const HEADLINES: Measure[] = [
  ...VIEWS.business.columns,
  'firstYearPremium',
  'unpaidRenewalPremium',
  'commission',
  'commissionReceived',
];

function comparisonSections(table: InsightTable) {
  const { soFar, yearEarlier } = table;
  if (!soFar || !yearEarlier) return [];
  const titles = [formatRange(soFar.range), formatRange(yearEarlier.range), 'Change'];
  const body = reportTable({
    columns: [{ title: 'Figure' }, ...titles.map((title) => ({ title, isFigure: true }))],
    rows: HEADLINES.map((measure) => {
      const { now, before, change } = changeOf(measure, table)!;
      return [MEASURE_LABELS[measure], now.text, before.text, change ?? '—'];
    }),
  });
  return [{ heading: 'So far, against a year earlier', body }];
}

export function insightAsReport(table: InsightTable, profile: AgentProfile) {
  const missing = missingSumNote(table);
  return renderReport({
    kicker: kickerOf(profile, table.hasSamples),
    title: 'Business insight',
    subtitle: formatScope(table),
    tiles: HEADLINES.map((measure) => ({
      label: MEASURE_LABELS[measure],
      value: formatFigure(measure, knownFigure(measure, table.total)),
    })),
    sections: [
      ...INSIGHT_VIEWS.map((view) => viewSection(view, table)),
      ...comparisonSections(table),
    ],
    footnote: `${missing ? `${missing}. ` : ''}As the book stood on ${formatDay(table.today)}.`,
  });
}
