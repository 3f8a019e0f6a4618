import { CLOSING_HEADINGS } from '@/constants/fields';
import type { Month, Paise } from '@/types/policy-types';
import type { StatementKind } from '@/types/statement-types';
import type { AmountStyle, StatementFacts, TableKind } from '@/types/table-types';
import { makeMonth } from '@/utils/days';
import { readSignedAmount } from '../cells/amounts';
import { readWrittenDate } from '../cells/dates';
import { Problem } from '../cells/problem';
import { findColumn, matchHeadings, type StatementColumn } from '../headings';

/** What the lines around a statement's rows say of it. */
export type Titles = Partial<
  Pick<StatementFacts, 'agentCode' | 'branch' | 'month' | 'batch' | 'tax' | 'net'>
>;

const MONTH = String.raw`(\d{1,2} ?[-/.] ?\d{4}|\d{4}-\d\d|[a-z]{3,9}[-/,' ]+(?:\d{4}|\d\d))(?![\d/])`;
const TITLE: Record<StatementKind, RegExp> = {
  dueList: /premium ?due ?list/i,
  commissionBill: /agency ?commission|commission ?(?:bill|statement)|premium and commission/i,
};
const PERIOD = new RegExp(
  String.raw`(?:due ?list.*?\b(?:for|of|month)|due ?list|due ?month|commission(?: bill| statement)? (?:of|for)|batch.*?\bof)[ :–-]*${MONTH}`,
  'i'
);
const AGENT = /(?:agen(?:t|cy)(?:'s)? ?(?:code|no)\.?|for the agent)[ :-]*([a-z]*\d[a-z\d]*)/i;
const BRANCH = /branch(?: ?(?:code|no))?\.?[ :-]*([a-z]*\d[a-z\d]*)/i;
/** ( Page No : 2 | 001 | LIC00000001 | … ) */
const FOOTER = /page ?no[^|]*\| ?([a-z\d]+) ?\| ?([a-z\d]+) ?\|/i;
const BATCH = /\b(1st|2nd|first|second|I|II) ?batch|batch[ :]*(1|2|first|second)/i;
const AMOUNT = /(?:-|−|\(-\) ?)?\d[\d,.]*(?<![,.])(?:-(?![\d ]))?|\([\d,.]+\)/g;

export const isFooter = (line: string) => /page ?no/i.test(line);
export const isGrandTotal = (line: string) => /\bgrand ?total/i.test(line);

export const lineOf = (row: string[]) =>
  row.filter(Boolean).join(' ').replace(/\s+/g, ' ').slice(0, 400);

export const amountsIn = (line: string, style: AmountStyle): Paise[] =>
  (line.match(AMOUNT) ?? [])
    .map((text) => readSignedAmount(text, style))
    .filter((amount) => typeof amount === 'number');

function monthIn(line: string): Month | undefined {
  const written = readWrittenDate(PERIOD.exec(line)?.[1] ?? '');
  if (written instanceof Problem) return undefined;
  return makeMonth(written.year + (written.year < 100 ? 2000 : 0), written.month);
}

export function readTitle(line: string, style: AmountStyle): Titles {
  const footer = FOOTER.exec(line);
  const batch = BATCH.exec(line);
  const lastAmount = (words: RegExp) =>
    words.test(line) ? amountsIn(line.replace(/^\d+\W+/, ''), style).at(-1) : undefined;
  const found: Titles = {
    agentCode: (AGENT.exec(line)?.[1] ?? footer?.[2])?.toUpperCase(),
    branch: (BRANCH.exec(line)?.[1] ?? footer?.[1])?.toUpperCase(),
    month: monthIn(line),
    batch: batch ? (/^(?:1|first|I$)/i.test(batch[1] ?? batch[2]!) ? 1 : 2) : undefined,
    tax: lastAmount(/income ?tax|\bTDS\b/i),
    net: lastAmount(/\bnet ?(?:amount ?)?(?:payable|paid|amount)/i),
  };
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value !== undefined));
}

/** Whether two sets of titles are those of different statements. */
export const differ = (a: Titles, b: Titles) =>
  (['agentCode', 'branch', 'month', 'batch'] as const).some(
    (fact) => a[fact] !== undefined && b[fact] !== undefined && a[fact] !== b[fact]
  );

/** By the columns that only the insurer's tables have, or by fewer of them under its title. */
export function kindOf(headings: string[], titleRows: string[][]): TableKind {
  const count = (...columns: StatementColumn[]) =>
    columns.filter((column) => findColumn(headings, column) >= 0).length;
  const isTitled = (kind: StatementKind) => titleRows.some((row) => TITLE[kind].test(lineOf(row)));
  if (Object.values(CLOSING_HEADINGS).some((own) => headings.includes(own))) return 'policies';
  const { fields } = matchHeadings(headings);
  const billColumns = count('commission', 'dueDate', 'riskDate') + 2 * count('paidOn');
  const isRegister = fields.includes('mode') || fields.includes('sumAssured');
  if (
    count('commission', 'dueDate') > 0 &&
    billColumns >= (isTitled('commissionBill') ? 2 : isRegister ? 4 : 3)
  )
    return 'commissionBill';
  const listColumns = count('flag', 'dueCount', 'totalPremium') + 2 * count('estimatedCommission');
  return fields.includes('fup') && listColumns >= (isTitled('dueList') ? 1 : 3)
    ? 'dueList'
    : 'policies';
}
