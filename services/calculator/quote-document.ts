import { marked, quotedOn, quoteWords } from '@/rules/calculator/quote-wording';
import type { Voice } from '@/rules/messages/voice';
import type { Quote } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { html } from '@/utils/html';
import { renderReport, reportAlert, reportTable, reportText } from '../documents/report';

const MOST_ROWS = 13;

/** In parts side by side, so that the longest term fits on one page. */
function projectionTable({ projection }: Quote, { say }: Voice) {
  const parts = Array.from({ length: projection.length > 2 * MOST_ROWS ? 3 : 2 }, (_, at) => at);
  const length = Math.ceil(projection.length / parts.length);
  const cells = (index: number) => {
    const row = projection[index];
    return row
      ? [html`<b>${row.year}</b>`, formatMoney(row.surrender), formatMoney(row.loan)]
      : ['', '', ''];
  };
  const titles = [say('year'), say('surrenderValue'), say('loan')];
  return reportTable({
    columns: parts.flatMap(() => titles.map((title) => ({ title, isFigure: true }))),
    rows: Array.from({ length }, (_, index) => parts.flatMap((at) => cells(at * length + index))),
  });
}

export function quoteDocument(quote: Quote, signature: string, voice: Voice) {
  const { say } = voice;
  const words = quoteWords(quote, voice);
  const terms = [...words.terms, quotedOn(quote, voice)];
  return renderReport({
    language: voice.language,
    kicker: marked(say('quoteTitle'), quote.isIndicative, voice),
    title: words.title,
    subtitle: quote.clientName && say('quoteFor', { name: quote.clientName }),
    tiles: [words.premium, ...words.amounts].map(([label, value]) => ({ label, value })),
    sections: [
      {
        body: [
          words.shortfall && reportAlert(words.shortfall),
          reportTable({
            columns: terms.map(([title]) => ({ title })),
            rows: [terms.map(([, value]) => value)],
          }),
        ],
      },
      {
        heading: words.projectionTitle,
        body: [reportText(say('projectionNote')), projectionTable(quote, voice)],
      },
      { body: reportText(signature) },
    ],
    footnote: words.caution,
  });
}
