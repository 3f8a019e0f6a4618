import { FIELDS } from '@/constants/fields';
import type { Field, PolicyCells } from '@/types/import-types';
import { readAmount } from './cells/amounts';
import { readMode, readPlan } from './cells/codes';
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

/**
 * For a row without a good policy number: is it a policy to reject, rather than a title, footer or
 * total to skip?
 */
export function looksLikePolicy(row: string[], cells: PolicyCells): boolean {
  if (!(readMode(cells.mode) instanceof Problem)) return true;
  if (REPORT_WORDS.test(row.find((cell) => cell !== '') ?? '')) return false;
  if (/^\S*\d{6}|^\d[\d .,-]*(?:\d{3}|e\+?\d+)$/i.test(cells.policyNo)) return true;
  const filled = FIELDS.filter((field) => !isBlank(cells[field]));
  if (
    filled.length < 2 ||
    filled.every((field) => field === 'installmentPremium' || field === 'sumAssured')
  )
    return false;
  return (
    filled.length > 5 ||
    filled.some((field) => EVIDENCE[field] && !(EVIDENCE[field](cells[field]) instanceof Problem))
  );
}

/** Whether an unquoted comma has pushed the row's values into the wrong columns. */
export function isShifted(row: string[], fields: (Field | null)[]): boolean {
  if (row.length <= fields.length) return false;
  const splitsAmount = (field: Field | null, column: number) =>
    (field === 'installmentPremium' || field === 'sumAssured') &&
    /^\D*\d{1,3}$/.test(row[column]!) &&
    /^\d{2,3}(?:\.\d+)?\D*$/.test(row[column + 1]!);
  return row.slice(fields.length).some((cell) => cell !== '') || fields.some(splitsAmount);
}
