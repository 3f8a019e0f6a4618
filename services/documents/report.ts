import { PALETTE } from '@/constants/theme';
import { html, Html, type HtmlPart } from '@/utils/html';

export interface Report {
  /** A small line above the title. */
  kicker: string;
  title: string;
  subtitle?: string;
  tiles?: { label: string; value: string }[];
  sections: { heading?: string; body: HtmlPart }[];
  footnote?: string;
  language?: string;
}

export interface ReportTable {
  columns: { title: string; isFigure?: boolean }[];
  rows: HtmlPart[][];
  totals?: HtmlPart[];
}

const colour = PALETTE.light;

const STYLE = new Html(`
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { font: 12px/1.5 system-ui, Roboto, 'Noto Sans', sans-serif; color: ${colour.ink};
  -webkit-print-color-adjust: exact; print-color-adjust: exact; overflow-wrap: break-word; }
header { padding: 20px 24px; border-radius: 16px; color: ${colour['on-hero']};
  background: linear-gradient(135deg, ${colour['hero-from']}, ${colour['hero-to']}); }
header p { color: ${colour['on-hero-soft']}; }
h1 { font-size: 24px; line-height: 1.3; }
h2 { font-size: 14px; margin-bottom: 8px; padding-bottom: 5px; border-bottom: 2px solid ${colour.line}; break-after: avoid; }
section, .tiles { margin-top: 16px; }
.tiles { display: flex; flex-wrap: wrap; gap: 8px; }
.tiles div { display: flex; flex-direction: column; justify-content: space-between; flex: 1 1 22%; padding: 10px 12px; border-radius: 12px; background: ${colour['brand-tint']}; }
.tiles b { display: block; font-size: 16px; color: ${colour.brand}; white-space: nowrap; }
table { width: 100%; border-collapse: collapse; font-size: 11px; }
th, td { padding: 5px 6px; text-align: left; vertical-align: top; border-bottom: 1px solid ${colour.line}; }
th, footer, .tiles span, .facts td:first-child { color: ${colour.muted}; }
tr { break-inside: avoid; }
.facts { font-size: 12px; }
.figure { text-align: right; font-variant-numeric: tabular-nums; }
td.figure { white-space: nowrap; }
.totals td { font-weight: 700; background: ${colour['brand-tint']}; }
.alert { margin-bottom: 8px; padding: 8px 12px; border-radius: 12px; font-weight: 700; color: ${colour.bad}; background: ${colour['bad-tint']}; }
.note { font-size: 10px; line-height: 1.3; }
.lines, footer { white-space: pre-wrap; }
footer { margin-top: 20px; font-size: 10px; }`);

export function reportTable({ columns, rows, totals }: ReportTable): Html {
  const kind = (index: number) => (columns[index]?.isFigure ? 'figure' : '');
  const cells = (row: HtmlPart[]) =>
    row.map((cell, index) => html`<td class="${kind(index)}">${cell}</td>`);
  return html`<table><thead><tr>${columns.map(({ title }, index) => html`<th class="${kind(index)}">${title}</th>`)}</tr></thead><tbody>${rows.map((row) => html`<tr>${cells(row)}</tr>`)}${totals && html`<tr class="totals">${cells(totals)}</tr>`}</tbody></table>`;
}

export const reportFacts = (facts: [label: string, value: HtmlPart][]) =>
  html`<table class="facts">${facts.map(([label, value]) => html`<tr><td>${label}</td><td class="figure">${value}</td></tr>`)}</table>`;

/** Text that keeps its line breaks. */
export const reportText = (text: string) => html`<p class="lines">${text}</p>`;

export const reportAlert = (text: string) => html`<p class="alert">${text}</p>`;

/** The one A4 template behind every PDF. */
export function renderReport(report: Report): string {
  const { kicker, title, subtitle, tiles, sections, footnote, language = 'en' } = report;
  return html`<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>
<header><p>${kicker}</p><h1>${title}</h1><p>${subtitle}</p></header>
${tiles && html`<div class="tiles">${tiles.map(({ label, value }) => html`<div><span>${label}</span><b>${value}</b></div>`)}</div>`}
${sections.map(({ heading, body }) => html`<section>${heading && html`<h2>${heading}</h2>`}${body}</section>`)}
<footer>${footnote}</footer></body></html>`.markup;
}
