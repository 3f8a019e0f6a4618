import { MEASURE_LABELS, MEASURE_MEANINGS } from '@/constants/insight-labels';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { DEFINITIONS, COMMISSION, isOfStarts, needsOf } from '@/rules/insight/measures';
import {
  figureMeaning,
  figureName,
  formatCover,
  formatEstimated,
  formatFigure,
  formatScope,
} from '@/rules/insight/wording';
import { formatPlan } from '@/rules/policies/policy-text';
import type { BillRow } from '@/types/bill-types';
import type { FigureAddress, FigureEntry, Measure } from '@/types/insight-types';
import type { Policy } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import type { ByteSink } from '@/utils/byte-source';
import { formatCount, formatMoney, formatMonth } from '@/utils/format';
import { renderReport } from '../documents/report';
import { BILL_ROW_COLUMNS } from './bill-export-service';
import { kickerOf, listAsPdfTable, pagesOf, writeList, type Column } from './document-parts';
import type { BehindFigure } from './figure-service';
import type { Income } from './income-service';

type EntryRow = FigureEntry & { policy: Policy };

/** With these, a row would not fit one line of A4. */
const NOT_PRINTED = ['Mode', 'Status'];

function amountTitle(measure: Measure) {
  if (DEFINITIONS[measure].part === COMMISSION) return 'Commission';
  return needsOf([measure]).anniversaries ? 'Yearly premium' : 'Premium';
}

function entryColumns(measure: Measure, { estimated }: BehindFigure): Column<EntryRow>[] {
  const ofPolicy: Column<EntryRow>[] = [
    { title: 'Policy No', of: ({ policy }) => policy.policyNo },
    { title: 'Holder Name', of: ({ policy }) => policy.holderName },
    { title: 'Plan', of: ({ policy }) => formatPlan(policy) },
    { title: 'Mode', of: ({ policy }) => MODE_LABELS[policy.mode] },
    { title: 'Status', of: ({ policy }) => STATUS_LABELS[policy.status] },
  ];
  if (isOfStarts(measure))
    return [
      ...ofPolicy,
      { title: 'DOC', kind: 'day', of: ({ date }) => date },
      { title: 'Sum assured', kind: 'money', of: ({ policy }) => policy.sumAssured },
    ];
  const source: Column<EntryRow> = {
    title: 'From',
    of: (row) => (row.isBilled ? 'Bill' : 'Rates'),
  };
  return [
    ...ofPolicy,
    { title: 'Due date', kind: 'day', of: ({ date }) => date },
    { title: 'Year', kind: 'count', of: ({ policyYear }) => policyYear },
    { title: amountTitle(measure), kind: 'money', of: ({ amount }) => amount },
    ...(estimated === null ? [] : [source]),
  ];
}

async function* entryPages({ listing }: BehindFigure) {
  for await (const page of pagesOf(listing))
    yield page.flatMap(({ policy, entries }) => entries.map((entry) => ({ ...entry, policy })));
}

/** One row for each installment behind a figure, or for each new policy. */
export const writeFigureCsv = (sink: ByteSink, { measure }: FigureAddress, behind: BehindFigure) =>
  writeList(sink, entryColumns(measure, behind), entryPages(behind));

export async function figureAsReport(
  address: FigureAddress,
  behind: BehindFigure,
  profile: AgentProfile
) {
  const { total, estimated, listing, hasSamples } = behind;
  const columns = entryColumns(address.measure, behind).filter(
    ({ title }) => !NOT_PRINTED.includes(title)
  );
  const body = await listAsPdfTable(columns, entryPages(behind));
  return renderReport({
    kicker: kickerOf(profile, hasSamples),
    title: figureName(address),
    subtitle: formatScope(address),
    tiles: [
      { label: 'Total', value: formatFigure(address.measure, total) },
      { label: 'Policies', value: formatCount(listing.count) },
    ],
    sections: [{ body }],
    footnote: `${figureMeaning(address)}${estimated === null ? '' : ` ${formatEstimated(estimated, total)}.`}`,
  });
}

const incomeColumns = (): Column<BillRow>[] => [
  { title: 'Bill month', of: ({ month }) => formatMonth(month) },
  ...BILL_ROW_COLUMNS,
];

export const writeIncomeCsv = (sink: ByteSink, { listing }: Income) =>
  writeList(sink, incomeColumns(), pagesOf(listing));

export async function incomeAsReport(
  address: FigureAddress,
  income: Income,
  profile: AgentProfile
) {
  const { total, reversed, bills, listing } = income;
  return renderReport({
    kicker: kickerOf(profile),
    title: MEASURE_LABELS.commissionReceived,
    subtitle: formatScope(address),
    tiles: [
      { label: 'Total', value: formatMoney(total) },
      { label: 'Reversed', value: formatMoney(reversed) },
      { label: 'Rows', value: formatCount(listing.count) },
    ],
    sections: [{ body: await listAsPdfTable(incomeColumns(), pagesOf(listing)) }],
    footnote: `${MEASURE_MEANINGS.commissionReceived} ${formatCover(bills)}.`,
  });
}
