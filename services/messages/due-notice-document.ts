import type { DueItem } from '@/rules/messages/due-lines';
import type { DueNoticePaper } from '@/rules/messages/due-notice-paper';
import { html } from '@/utils/html';
import { renderReport, reportTable, reportText, type Report } from '../documents/report';

/** The first and the last, since the count beside them says the rest. */
const dateSpan = (dates: string[]) =>
  dates.length > 1 ? `${dates[0]} – ${dates.at(-1)}` : dates[0];

const familyTable = ({ say }: DueNoticePaper, items: DueItem[], total?: string) =>
  reportTable({
    columns: [
      { title: say('policy') },
      { title: say('dueDate') },
      { title: say('premium'), isFigure: true },
    ],
    rows: items.map((item) => [
      html`<p style="width:54mm"><b>${item.assured}</b> · ${item.policyNo}</p><p class="note">${item.plan}</p>`,
      html`<b>${dateSpan(item.dates)}</b><p class="note">${item.sentence}</p>`,
      html`<b>${item.total}</b><p class="note">${item.dates.length} × ${item.premium}</p>`,
    ]),
    totals: total ? [say('total'), '', total] : undefined,
  });

const policySections = ({ say, name, total }: DueNoticePaper, item: DueItem) => [
  {
    heading: `${say('policy')} ${item.policyNo} · ${item.plan}`,
    body: [
      name !== item.assured && reportText(`${say('holder')}: ${item.assured}`),
      reportTable({
        columns: [{ title: say('dueDate') }, { title: say('premium'), isFigure: true }],
        rows: item.dates.map((date) => [date, item.premium]),
        totals: [say('total'), total],
      }),
    ],
  },
  { body: reportText(item.sentence) },
];

/** The client's due notice as a PDF. */
export function dueNoticeReport(paper: DueNoticePaper) {
  const { say, items, apart, sample, howToPay } = paper;
  const only = items.length + apart.length === 1 ? items[0]! : null;
  const tiles = [{ label: say('totalPremium'), value: paper.total }];
  const sections: Report['sections'] = only
    ? policySections(paper, only)
    : [{ body: familyTable(paper, items, paper.total) }];
  if (only) {
    tiles.push(
      { label: say('dueDate'), value: only.dates[0]! },
      { label: say('graceEnds'), value: only.graceEnds }
    );
  }
  if (howToPay)
    sections.push({ body: html`<p class="lines"><b>${say('howToPay')}:</b> ${howToPay}</p>` });
  if (apart.length > 0) {
    sections.push({ heading: say('collectedApart'), body: familyTable(paper, apart) });
  }
  return renderReport({
    language: paper.language,
    kicker: sample ? `${say('dueTitle')} · ${sample}` : say('dueTitle'),
    title: paper.name,
    subtitle: paper.asOf,
    tiles,
    sections: [...sections, { heading: say('agent'), body: reportText(paper.signature) }],
    footnote: say('footnote'),
  });
}
