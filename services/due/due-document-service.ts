import { sql } from 'drizzle-orm';
import { MODE_LABELS } from '@/constants/labels';
import { BULK_ROWS, readTuples } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { readProfile } from '@/db/profile-table';
import { policies } from '@/db/schema/policies';
import { readFacts } from '@/db/sync-table';
import { formatSyncAge, SEGMENT_LABELS } from '@/rules/due/due-text';
import { lastDayOfGrace } from '@/rules/due/dues';
import type { DueNoticePaper } from '@/rules/messages/due-notice-paper';
import { formatPlan } from '@/rules/policies/policy-text';
import type { DueView } from '@/types/due-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { csvFile } from '@/utils/csv';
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
import { renderReport, reportTable, reportText } from '../documents/report';
import { readDueView, type DueEntry } from './due-service';

/** About 90 pages, which a cheap phone has to lay out in memory all at once. */
export const MOST_PRINTED = 2000;

async function readSampleNumbers(db: Db) {
  const rows = await readTuples<[number]>(
    db,
    [policies.policyNo],
    sql`from ${policies} where ${policies.isSample}`
  );
  return new Set(rows.flat());
}

const readWholeList = (view: DueView, today: Day, most = Infinity) =>
  readBook(async (db) => {
    const profile = await readProfile(db);
    const { entries, totals } = await readDueView(db, view, today, profile.leadDays);
    if (entries.length > most) {
      throw new AgentError(
        `A PDF holds up to ${formatCount(most)} policies. Choose a segment, search, or export a CSV.`
      );
    }
    const samples = await readSampleNumbers(db);
    const rows: (DueEntry & { policy: PolicyFacts; name: string })[] = [];
    for (const chunk of chunksOf(entries, BULK_ROWS)) {
      const facts = await readFacts(
        db,
        chunk.map(({ number }) => number)
      );
      for (const entry of chunk) {
        const policy = facts.get(entry.number)!;
        const name = `${policy.holderName}${samples.has(entry.number) ? ' (sample)' : ''}`;
        rows.push({ ...entry, policy, name });
      }
    }
    return { profile, totals, rows };
  });

/** For the agent's own spreadsheet, so it includes commission. */
export async function dueListCsv(view: DueView, today: Day) {
  const { rows } = await readWholeList(view, today);
  return csvFile([
    'Policy number,Holder name,Phone,Plan,Mode,FUP,Last day of grace,Stage,Premium,Installments due,Amount due,Commission'.split(
      ','
    ),
    ...rows.map(({ policy, name, fup, stage, owed }) => [
      policy.policyNo,
      name,
      policy.phone && formatPhone(policy.phone),
      policy.planNo,
      policy.mode,
      formatTypedDay(fup),
      formatTypedDay(lastDayOfGrace(fup, policy.mode)),
      SEGMENT_LABELS[stage],
      formatDecimal(policy.installmentPremium),
      owed.installments,
      formatDecimal(owed.premium),
      formatDecimal(owed.commission),
    ]),
  ]);
}

/** Carried to clients' homes, where it can be seen, so it leaves commission out. */
export async function dueListReport(view: DueView, today: Day) {
  const { profile, totals, rows } = await readWholeList(view, today, MOST_PRINTED);
  const search = view.search.trim();
  const body = reportTable({
    columns: [
      { title: 'Holder and phone' },
      { title: 'Policy' },
      { title: 'FUP' },
      { title: 'Grace ends', isFigure: true },
      { title: 'Installments', isFigure: true },
      { title: 'Amount due', isFigure: true },
      { title: 'Paid', isFigure: true },
    ],
    rows: rows.map(({ policy, name, fup, stage, owed }) => [
      html`<b>${name}</b><br>${policy.phone && formatPhone(policy.phone)}`,
      html`${policy.policyNo}<br>${formatPlan(policy)} ${MODE_LABELS[policy.mode]}`,
      html`${formatDay(fup)}<br>${SEGMENT_LABELS[stage]}`,
      formatDay(lastDayOfGrace(fup, policy.mode)),
      owed.installments,
      formatMoney(owed.premium),
      '☐',
    ]),
    totals: ['Total', '', '', '', '', formatMoney(totals.premium), ''],
  });
  return renderReport({
    kicker: `${profile.name} · ${profile.agentCode}`,
    title: 'Premium due',
    subtitle: [formatDay(today), SEGMENT_LABELS[view.segment], search && `matching “${search}”`]
      .filter(Boolean)
      .join(' · '),
    tiles: [
      { label: 'Policies', value: formatCount(totals.count) },
      { label: 'Premium to collect', value: formatMoney(totals.premium) },
    ],
    sections: [{ body }],
    footnote: `${formatSyncAge(profile.lastSyncAt, today)}. Amounts leave out any tax or late fee.`,
  });
}

function policyTable({ words, items, total }: DueNoticePaper) {
  const { dates, premium } = items[0]!;
  return reportTable({
    columns: [{ title: words.dueDate }, { title: words.premium, isFigure: true }],
    rows: dates.map((date) => [date, premium]),
    totals: [words.total, total],
  });
}

const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

const familyTable = ({ words, items, total }: DueNoticePaper) =>
  reportTable({
    columns: [
      { title: words.policy },
      { title: words.dueDate },
      { title: words.premium, isFigure: true },
      { title: words.total, isFigure: true },
    ],
    rows: items.map((item) => [
      html`<b>${item.holderName}</b><br>${item.policyNo}<br>${item.plan}`,
      html`<b>${item.dates.map(unbroken).join(', ')}</b><br>${item.sentence}`,
      `${item.dates.length} × ${item.premium}`,
      item.total,
    ]),
    totals: [words.total, '', '', total],
  });

/** The client's one-page quote. */
export function dueNoticeReport(paper: DueNoticePaper) {
  const { words, items, sample } = paper;
  const only = items.length === 1 ? items[0]! : null;
  const total = { label: words.totalToPay, value: paper.total };
  return renderReport({
    language: paper.language,
    kicker: sample ? `${words.dueTitle} · ${sample}` : words.dueTitle,
    title: paper.holderName,
    subtitle: paper.asOf,
    tiles: only
      ? [
          total,
          { label: words.dueDate, value: only.dates[0]! },
          { label: words.graceEnds, value: only.graceEnds },
        ]
      : [total],
    sections: [
      ...(only
        ? [
            {
              heading: `${words.policy} ${only.policyNo} · ${only.plan}`,
              body: policyTable(paper),
            },
            { body: reportText(only.sentence) },
          ]
        : [{ body: familyTable(paper) }]),
      { heading: words.agent, body: reportText(paper.signature) },
    ],
    footnote: words.footnote,
  });
}
