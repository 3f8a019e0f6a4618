import { sql } from 'drizzle-orm';
import { MODE_LABELS, PAYER_LABELS } from '@/constants/labels';
import { BULK_ROWS, readTuples, valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { ofClientSql } from '@/db/policy-sql';
import { readProfile } from '@/db/profile-table';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { formatSyncAge, SEGMENT_LABELS } from '@/rules/due/due-text';
import { lastDayOfGrace } from '@/rules/due/dues';
import { monthsUnpaid } from '@/rules/due/urgency';
import { narrowingsOf } from '@/rules/due/views';
import { formatPlan } from '@/rules/policies/policy-text';
import type { DueView } from '@/types/due-types';
import type { Day, Mode, Paise } from '@/types/policy-types';
import type { ByteSink } from '@/utils/byte-source';
import { startCsv } from '@/utils/csv';
import { AgentError } from '@/utils/errors';
import {
  formatCount,
  formatDay,
  formatDecimal,
  formatMoney,
  formatPhone,
  formatTypedDay,
} from '@/utils/format';
import { html } from '@/utils/html';
import { chunksOf } from '@/utils/pacing';
import { renderReport, reportTable } from '../documents/report';
import type { DueEntry } from './due-entries';
import { readDueView } from './due-view';

/** About 90 pages, which a cheap phone has to lay out in memory all at once. */
export const MOST_PRINTED = 2000;

const p = policies;

async function readLabels(db: Db, entries: DueEntry[]) {
  const rows = await readTuples<
    [number, string, 0 | 1, string | null, number, number, Mode, Paise]
  >(
    db,
    [
      p.policyNo,
      p.holderName,
      p.isSample,
      ofClientSql(clients.phone),
      p.planNo,
      p.term,
      p.mode,
      p.installmentPremium,
    ],
    sql`from ${p} where ${p.policyNo} in ${valueList(entries.map(({ number }) => number))}`
  );
  const byNumber = new Map(rows.map((row) => [row[0], row]));
  return entries.map((entry) => {
    const [, name, isSample, phone, planNo, term, mode, installmentPremium] = byNumber.get(
      entry.number
    )!;
    return {
      ...entry,
      policyNo: String(entry.number).padStart(9, '0'),
      name: isSample ? `${name} (sample)` : name,
      phone: phone && formatPhone(phone),
      plan: formatPlan({ planNo, term }),
      mode,
      installmentPremium,
    };
  });
}

type Line = Awaited<ReturnType<typeof readLabels>>[number] & { promisedFor: Day | null };

const readWholeList = (view: DueView, today: Day, most = Infinity) =>
  readBook(async (db) => {
    const profile = await readProfile(db);
    const { entries, marks, totals } = await readDueView(db, view, today, profile.leadDays);
    if (entries.length > most) {
      throw new AgentError(
        `A PDF holds up to ${formatCount(most)} policies. Search or filter, or export a CSV.`
      );
    }
    const lines: Line[] = [];
    for (const chunk of chunksOf(entries, BULK_ROWS)) {
      for (const line of await readLabels(db, chunk)) {
        lines.push({ ...line, promisedFor: marks.get(line.number)?.promisedFor ?? null });
      }
    }
    return { profile, totals, lines };
  });

/** What the two lists call things. */
const WORDS = {
  Due: {
    title: 'Premium due',
    total: 'Premium to collect',
    amount: 'Amount due',
    commission: 'Commission',
  },
  Lapsed: {
    title: 'Lapsed policies',
    total: 'Arrears',
    amount: 'Arrears',
    commission: 'Commission lost',
  },
};

/** Nothing about a lapsed policy's arrears is known while its FUP is not. */
const ifFupKnown = <Value>({ fup }: Line, value: (fup: Day) => Value) =>
  fup === null ? null : value(fup);

type Column = [title: string, cell: (line: Line) => string | number | null];

function csvColumns(list: DueView['list'], today: Day): Column[] {
  const standing: Column[] =
    list === 'Due'
      ? [
          ['Last day of grace', ({ fup, mode }) => formatTypedDay(lastDayOfGrace(fup!, mode))],
          ['Stage', ({ deadline }) => SEGMENT_LABELS[deadline.stage]],
        ]
      : [['Months unpaid', (line) => ifFupKnown(line, (fup) => monthsUnpaid(fup, today))]];
  return [
    ['Policy number', (line) => line.policyNo],
    ['Holder name', (line) => line.name],
    ['Phone', (line) => line.phone],
    ['Plan', (line) => line.plan],
    ['Mode', (line) => line.mode],
    ['FUP', (line) => ifFupKnown(line, formatTypedDay)],
    ...standing,
    ['Premium', (line) => formatDecimal(line.installmentPremium)],
    ['Installments due', (line) => ifFupKnown(line, () => line.installments)],
    [WORDS[list].amount, (line) => ifFupKnown(line, () => formatDecimal(line.premium))],
    [WORDS[list].commission, (line) => ifFupKnown(line, () => formatDecimal(line.commission))],
    ['Paid by', (line) => PAYER_LABELS[line.paidBy]],
    ['Promised for', ({ promisedFor }) => promisedFor && formatTypedDay(promisedFor)],
  ];
}

/** For the agent's own spreadsheet, so it includes commission. */
export async function writeDueListCsv(sink: ByteSink, view: DueView, today: Day) {
  const { lines } = await readWholeList(view, today);
  const columns = csvColumns(view.list, today);
  const add = await startCsv(
    sink,
    columns.map(([title]) => title)
  );
  await add(lines, (line) => columns.map(([, cell]) => cell(line)));
}

/** Carried to clients' homes, where it can be seen, so it leaves commission out. */
export async function dueListReport(view: DueView, today: Day) {
  const { profile, totals, lines } = await readWholeList(view, today, MOST_PRINTED);
  const [words, isDue] = [WORDS[view.list], view.list === 'Due'];
  const body = reportTable({
    columns: [
      { title: 'Holder and phone' },
      { title: 'Policy' },
      { title: 'FUP' },
      { title: isDue ? 'Grace ends' : 'Months unpaid', isFigure: true },
      { title: 'Installments', isFigure: true },
      { title: words.amount, isFigure: true },
      { title: 'Paid', isFigure: true },
    ],
    rows: lines.map((line) => {
      const { fup, mode, paidBy, promisedFor } = line;
      const remark = promisedFor
        ? `Promised ${formatDay(promisedFor)}`
        : isDue && SEGMENT_LABELS[line.deadline.stage];
      return [
        html`<b>${line.name}</b><br>${line.phone}`,
        html`${line.policyNo}<br>${line.plan}, ${MODE_LABELS[mode]}${paidBy !== 'self' && `, ${PAYER_LABELS[paidBy]}`}`,
        html`${fup === null ? 'Not known' : formatDay(fup)}<br>${remark}`,
        ifFupKnown(line, (day) =>
          isDue ? formatDay(lastDayOfGrace(day, mode)) : monthsUnpaid(day, today)
        ),
        ifFupKnown(line, () => line.installments),
        ifFupKnown(line, () => formatMoney(line.premium)),
        '☐',
      ];
    }),
    totals: ['Total', '', '', '', '', formatMoney(totals.premium), ''],
  });
  return renderReport({
    kicker: `${profile.name} · ${profile.agentCode}`,
    title: words.title,
    subtitle: [formatDay(today), ...narrowingsOf(view)].join(' · '),
    tiles: [
      { label: 'Policies', value: formatCount(totals.count) },
      { label: words.total, value: formatMoney(totals.premium) },
    ],
    sections: [{ body }],
    footnote: `${formatSyncAge(profile.lastSyncAt, today)}. Amounts leave out any tax or late fee.`,
  });
}
