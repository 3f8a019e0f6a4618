import { FIELDS } from '@/constants/fields';
import type { ColumnUse, Field, PolicyCells } from '@/types/import-types';
import { readAmount } from './cells/amounts';
import { readPaying, readPlan, readPolicyNo } from './cells/codes';
import { readEmail, readPhone } from './cells/contact';
import { readWrittenDate } from './cells/dates';
import { Problem } from './cells/problem';
import { isBlank } from './cells/text';

const REPORT_WORDS =
  /^\W*(?:(?:grand|sub|page|net)[ -]?)?(?:totals?|page|printed|generated|exported|downloaded|report|branch|agent|agency|notes?|source|end of|count|no\.? of|as on|date|sum|average)\b/i;

const EVIDENCE: Partial<Record<Field, (cell: string) => unknown>> = {
  dob: readWrittenDate,
  doc: readWrittenDate,
  fup: readWrittenDate,
  maturityDate: readWrittenDate,
  phone: readPhone,
  email: readEmail,
  planNo: readPlan,
  installmentPremium: readAmount,
};

const isEvidence = (cells: PolicyCells, field: Field) =>
  EVIDENCE[field] !== undefined && !(EVIDENCE[field](cells[field]) instanceof Problem);

/** "Page Smith", but neither "Page 2", "Page Total" nor "Printed on". */
const isNameLike = (cell: string) =>
  /^[^\d:]+ [^\d:]+$/.test(cell) && !/ (?:totals?|no|on|by|of|code|name|date)\b/i.test(cell);

export const hasPolicyNo = (row: string[]) =>
  row.some((cell) => cell.length < 20 && !(readPolicyNo(cell) instanceof Problem));

/**
 * For a row without a good policy number: is it a policy to reject, rather than a title, footer or
 * total to skip?
 */
export function looksLikePolicy(row: string[], cells: PolicyCells): boolean {
  if (!(readPaying(cells.mode) instanceof Problem)) return true;
  if (row.some((cell) => /(?:grand|page) ?total/i.test(cell))) return false;
  // A footer has words and totals. A name beside a date, a phone or a plan is a person's.
  const evidence = FIELDS.filter(
    (field) => field !== 'installmentPremium' && isEvidence(cells, field)
  );
  if (REPORT_WORDS.test(row.find((cell) => cell !== '') ?? ''))
    return (
      isNameLike(cells.holderName) &&
      (evidence.length > 1 || (evidence.length > 0 && row.find(Boolean) === cells.holderName))
    );
  if (/^\S*\d{6}|^\d[\d .,-]*(?:\d{3}|e\+?\d+)$/i.test(cells.policyNo)) return true;
  const filled = FIELDS.filter((field) => !isBlank(cells[field]));
  if (
    filled.length < 2 ||
    filled.every((field) => field === 'installmentPremium' || field === 'sumAssured')
  )
    return false;
  return filled.length > 5 || filled.some((field) => isEvidence(cells, field));
}

const isAmount = (use: ColumnUse | undefined) =>
  use === 'installmentPremium' || use === 'sumAssured';

/** Whether 9,500 was written without quotation marks, and so became 9 and a next cell of 500. */
export function isSplitAmount(row: string[], fields: ColumnUse[], column: number): boolean {
  const cell = row[column] ?? '';
  if (cell.length > 8 || +cell >= 1000) return false;
  const next = row[column + 1] ?? '';
  const start = /^\D*([1-9]\d{0,2})$/.exec(cell);
  const rest = /^\d\d$/.test(next) ? row[column + 2] : next;
  if (!start || !/^\d{3}(?:\.\d+)?(?:\/-)? *$/.test(rest ?? '')) return false;
  if (row.length > fields.length || next.startsWith('0') || fields[column] === 'sumAssured')
    return true;
  // ₹950 can well stand before plan 814, a term, or a column that is not read.
  const use = fields[column + 1];
  if (use === 'planNo' || (rest !== next && (use === 'term' || use === 'ppt'))) return false;
  return Number(start[1]) < 100 || (use !== null && use !== 'detail' && use !== 'familyCode');
}

/** Whether an unquoted comma has pushed the row's values into the wrong columns. */
export const isShifted = (row: string[], fields: ColumnUse[]) =>
  row.slice(fields.length).some((cell) => cell !== '') ||
  fields.some((use, column) => isAmount(use) && isSplitAmount(row, fields, column));

/**
 * For a last row with no line end, in a file that writes out its empty cells: was it cut, or does it
 * only omit some? It was cut if it lacks what every row above has, or ends in a shorter value.
 */
export function isCutShort(row: string[], above: string[][], width: number) {
  if (row.length >= width || above.length < 2 || above.some(({ length }) => length < width))
    return false;
  const last = row.length - 1;
  const lengths = above.map((other) => other[last]!.length).filter(Boolean);
  const isShorter =
    row[last] !== '' && lengths.length > 0 && row[last]!.length < Math.min(...lengths);
  return isShorter || above.every((other) => other.slice(row.length).some(Boolean));
}
