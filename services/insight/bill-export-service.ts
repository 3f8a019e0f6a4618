import { FINDING_LABELS, UNBILLED_MEANING } from '@/constants/insight-labels';
import { formatPercent } from '@/rules/insight/rate-bands';
import { billName } from '@/rules/insight/wording';
import { formatPlanName } from '@/rules/policies/policy-text';
import {
  FINDINGS,
  type BillRow,
  type CheckedBill,
  type CheckedRow,
  type Finding,
} from '@/types/bill-types';
import type { Day, Paise } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import type { ByteSink } from '@/utils/byte-source';
import { formatCount, formatDay, formatMoney } from '@/utils/format';
import { renderReport, reportText } from '../documents/report';
import { checkBills, readCheckedRows, type BillCheck } from './bill-service';
import {
  kickerOf,
  listAsPdfTable,
  pagesOf,
  startList,
  pdfTable,
  type Column,
} from './document-parts';
import { listUnbilled, type UnbilledRow } from './unbilled-service';

export const BILL_ROW_COLUMNS: Column<BillRow>[] = [
  { title: 'Policy No', of: ({ policyNo }) => policyNo },
  { title: 'Holder Name', of: ({ holderName }) => holderName },
  { title: 'Plan', of: ({ planNo }) => (planNo === null ? null : formatPlanName(planNo)) },
  { title: 'Due date', kind: 'day', of: ({ dueDate }) => dueDate },
  { title: 'Paid on', kind: 'day', of: ({ paidOn }) => paidOn },
  { title: 'Premium', kind: 'money', of: ({ premium }) => premium },
  { title: 'Commission', kind: 'money', of: ({ commission }) => commission },
];

const EXPECTED: Column<CheckedRow>[] = [
  { title: 'Expected', kind: 'money', of: ({ expected }) => expected && expected.commission },
  {
    title: 'At %',
    kind: 'count',
    of: ({ expected }) => expected && formatPercent(expected.basisPoints),
  },
  {
    title: 'Difference',
    kind: 'money',
    of: ({ expected, commission }) => expected && commission - expected.commission,
  },
];
const REPAID: Column<CheckedRow> = { title: 'Paid again', kind: 'day', of: (row) => row.repaidOn };

const PLAN_RATE: Column<CheckedRow> = {
  title: 'Plan pays %',
  kind: 'count',
  of: ({ expected }) => (expected?.planRate == null ? null : formatPercent(expected.planRate)),
};

type Section = { heading: string; columns: Column<CheckedRow>[] };

const SECTIONS: Record<Finding | 'explained', Section> = {
  differences: {
    heading: 'Commission that differs by more than ₹1',
    columns: [...BILL_ROW_COLUMNS.filter(({ title }) => title !== 'Plan'), ...EXPECTED],
  },
  reversals: { heading: 'Reversals', columns: [...BILL_ROW_COLUMNS, REPAID] },
  notInBook: { heading: 'Policies not in the book', columns: BILL_ROW_COLUMNS },
  explained: {
    heading: 'Paid at the plan’s usual rate, which is not the agent’s',
    columns: [...BILL_ROW_COLUMNS, PLAN_RATE],
  },
};

const UNBILLED_COLUMNS: Column<UnbilledRow>[] = [
  { title: 'Policy No', of: ({ policy }) => policy.policyNo },
  { title: 'Holder Name', of: ({ policy }) => policy.holderName },
  { title: 'Plan', of: ({ policy }) => formatPlanName(policy.planNo) },
  { title: 'Due date', kind: 'day', of: ({ dueDate }) => dueDate },
  { title: 'Paid by', kind: 'day', of: ({ paidBy }) => paidBy },
  { title: 'Premium', kind: 'money', of: ({ premium }) => premium },
  { title: 'Expected', kind: 'money', of: ({ commission }) => commission },
];

const BILL_COLUMNS: Column<CheckedBill>[] = [
  { title: 'Bill', of: billName },
  { title: 'Commission', kind: 'money', of: ({ commission }) => commission },
  { title: 'Tax', kind: 'money', of: ({ tax }) => tax ?? '—' },
  { title: 'Net', kind: 'money', of: ({ net }) => net ?? '—' },
  { title: 'Differences', kind: 'count', of: ({ unexplained }) => unexplained },
  { title: 'Short', kind: 'money', of: ({ short }) => short },
  { title: 'Over', kind: 'money', of: ({ over }) => over },
];

/** One bill, or with null all of them. */
const chosenBills = ({ bills }: BillCheck, id: number | null) =>
  bills.filter((bill) => id === null || bill.id === id);

const foundPages = (check: BillCheck, ids: number[]) =>
  pagesOf({
    count: ids.length,
    read: (offset, limit) => readCheckedRows(check, ids.slice(offset, offset + limit)),
  });

async function rowsSection(check: BillCheck, ids: number[], { heading, columns }: Section) {
  return {
    heading: `${heading} (${formatCount(ids.length)})`,
    body: ids.length ? await listAsPdfTable(columns, foundPages(check, ids)) : reportText('None.'),
  };
}

/** The differences come first, without those that are only a plan's other rate. */
async function findingSections(check: BillCheck, bills: CheckedBill[]) {
  const section = (name: keyof typeof SECTIONS, of: (bill: CheckedBill) => number[]) =>
    rowsSection(check, bills.flatMap(of), SECTIONS[name]);
  const hasExplained = bills.some((bill) => bill.found.differences.length > bill.unexplained);
  return Promise.all([
    section('differences', (bill) => bill.found.differences.slice(0, bill.unexplained)),
    section('reversals', (bill) => bill.found.reversals),
    section('notInBook', (bill) => bill.found.notInBook),
    ...(hasExplained
      ? [section('explained', (bill) => bill.found.differences.slice(bill.unexplained))]
      : []),
  ]);
}

async function unbilledSection(today: Day) {
  const { listing, commission } = await listUnbilled(today);
  return {
    heading: `Paid, with no commission received (${formatCount(listing.count)})`,
    body: listing.count
      ? [
          await listAsPdfTable(UNBILLED_COLUMNS, pagesOf(listing)),
          reportText(`Expected in all: ${formatMoney(commission)}. ${UNBILLED_MEANING}`),
        ]
      : reportText('None.'),
  };
}

/** For the branch: one bill's findings or, with null, every bill's and the commission not received. */
export async function billsAsReport(id: number | null, profile: AgentProfile, today: Day) {
  const check = await checkBills();
  const bills = chosenBills(check, id);
  const tile = (label: string, of: (bill: CheckedBill) => Paise | null) =>
    bills.some((bill) => of(bill) === null)
      ? []
      : [{ label, value: formatMoney(bills.reduce((sum, bill) => sum + of(bill)!, 0)) }];
  const [differences, ...others] = await findingSections(check, bills);
  return renderReport({
    kicker: kickerOf(profile),
    title: 'Commission bill check',
    subtitle: id === null ? 'Every imported bill' : bills.map(billName).join(),
    tiles: [
      ...tile('Commission', (bill) => bill.commission),
      ...tile('Tax', (bill) => bill.tax),
      ...tile('Net', (bill) => bill.net),
      ...tile('Paid short', (bill) => bill.short),
    ],
    sections:
      id === null
        ? [
            differences!,
            await unbilledSection(today),
            { heading: 'Bills', body: pdfTable(BILL_COLUMNS, bills) },
            ...others,
          ]
        : [differences!, ...others],
    footnote: `Expected commission is the premium at the rate on the insurer’s due list for that policy, or else at the agent’s rate for its plan. As the book stood on ${formatDay(today)}.`,
  });
}

type FoundRow = CheckedRow & { bill: string; finding: string };

/** Every finding of the same bills, one to a row. */
export async function writeBillsCsv(sink: ByteSink, id: number | null, today: Day) {
  const check = await checkBills();
  const columns: Column<FoundRow>[] = [
    { title: 'Finding', of: ({ finding }) => finding },
    { title: 'Bill', of: ({ bill }) => bill },
    ...BILL_ROW_COLUMNS,
    ...EXPECTED,
    PLAN_RATE,
    REPAID,
  ];
  const add = await startList(sink, columns);
  for (const finding of FINDINGS)
    for (const bill of chosenBills(check, id)) {
      const names = { bill: billName(bill), finding: FINDING_LABELS[finding] };
      for await (const rows of foundPages(check, bill.found[finding]))
        await add(
          columns,
          rows.map((row) => ({ ...row, ...names }))
        );
    }
  if (id !== null) return;
  const unbilled = columns.map(
    ({ title }): Column<UnbilledRow> =>
      UNBILLED_COLUMNS.find((column) => column.title === title) ?? {
        title,
        of: () => (title === 'Finding' ? 'No commission' : null),
      }
  );
  for await (const rows of pagesOf((await listUnbilled(today)).listing)) await add(unbilled, rows);
}
