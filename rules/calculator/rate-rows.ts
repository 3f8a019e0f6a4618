import type { BundledPlan, PlanRate } from '@/types/quote-types';
import { AgentError } from '@/utils/errors';
import { readAmount } from '../import/cells/amounts';
import { readPlan, readYears } from '../import/cells/codes';
import { Problem } from '../import/cells/problem';
import { isBlank, wordKey } from '../import/cells/text';
import { pptFor } from './plans';

const HEADINGS = {
  Age: /^(?:entry)?age(?!n[ct]|.*maturity)/,
  Term: /^(?:policy)?term/,
  Rate: /^(?:tabular|premium)*rate|^tabularpremium|^premiumper(?:rs)?(?:1000(?!0)|thousand)/,
  Plan: /^plan(?:no|number|code)?$/,
};
type Column = keyof typeof HEADINGS;

/** A single premium can come near the sum assured. Far more means another unit. */
const MOST_RATE = 2000_00;

const columnsNamed = (row: string[], column: Column) =>
  row.flatMap((cell, index) => (HEADINGS[column].test(wordKey(cell)) ? [index] : []));

export const isRateHeading = (row: string[]) =>
  (['Age', 'Term', 'Rate'] as const).every((column) => columnsNamed(row, column).length > 0);

const readAge = (cell: string) => (cell === '0' ? 0 : readYears(cell));

function readTerm(plan: BundledPlan, cell: string) {
  const term = readYears(cell);
  return term instanceof Problem || pptFor(plan, term)
    ? term
    : new Problem(`is not one of plan ${plan.planNo}’s terms: ${plan.terms.join(', ')}`);
}

function readRate(cell: string, allowsDecimalComma: boolean) {
  const rate = readAmount(cell, { allowsDecimalComma, usesDecimalComma: () => false });
  return rate instanceof Problem || (rate > 0 && rate <= MOST_RATE)
    ? rate
    : new Problem('is not a premium for ₹1,000 of sum assured, such as 54.50');
}

/** A blank line, a title, a total or the headings again. */
const isRemark = (row: string[], age: string, term: string, rate: string) =>
  row.every((cell) => cell === '') ||
  (readAge(age) instanceof Problem &&
    readYears(term) instanceof Problem &&
    row.some((cell) => /[a-z]/i.test(cell)) &&
    (term === '' || readAmount(rate) instanceof Problem));

/**
 * Reads a plan's rates from a file's tidy rows. One bad row refuses them all: a table with a hole
 * or a misread rate would put wrong premiums in front of clients.
 */
export function readRateRows(plan: BundledPlan, rows: string[][], allowsDecimalComma: boolean) {
  const headingIndex = rows.findIndex(isRateHeading);
  const headings = rows[headingIndex] ?? [];
  const [ageAt, termAt, rateAt, planAt] = (Object.keys(HEADINGS) as Column[]).map((column) => {
    const [first = -1, second] = columnsNamed(headings, column);
    if (second === undefined) return first;
    throw new AgentError(
      `Row ${headingIndex + 1}: “${headings[first]}” and “${headings[second]}” could both be the ${column.toLowerCase()}. Keep one of them.`
    );
  }) as [number, number, number, number];

  const found = new Map<string, PlanRate & { rowNumber: number }>();
  rows.forEach((row, index) => {
    const [ageCell, termCell, rateCell] = [row[ageAt] ?? '', row[termAt] ?? '', row[rateAt] ?? ''];
    if (index <= headingIndex || isRemark(row, ageCell, termCell, rateCell)) return;
    const refusal = (cause: string) => new AgentError(`Row ${index + 1}: ${cause}.`);
    const need = <Value>(column: Column, cell: string, read: (cell: string) => Value | Problem) => {
      if (cell === '') throw refusal(`${column} is missing`);
      const value = read(cell);
      if (value instanceof Problem) throw refusal(`${column} “${cell.slice(0, 40)}” ${value.why}`);
      return value;
    };
    if (row.some((cell, at) => cell !== '' && at > headings.findLastIndex(Boolean)))
      throw refusal('it has more cells than there are headings. Look for a stray comma');
    if (planAt >= 0 && need('Plan', row[planAt] ?? '', readPlan).planNo !== plan.planNo) return;
    // A dash or "NA" is how a table says that an age cannot have a term.
    if (rateCell !== '' && isBlank(rateCell)) return;

    const age = need('Age', ageCell, readAge);
    const term = need('Term', termCell, (cell) => readTerm(plan, cell));
    const rate = need('Rate', rateCell, (cell) => readRate(cell, allowsDecimalComma));
    const earlier = found.get(`${age} ${term}`);
    if (earlier && earlier.rate !== rate)
      throw refusal(
        `age ${age} with term ${term} has a different rate in row ${earlier.rowNumber}`
      );
    found.set(`${age} ${term}`, { age, term, rate, rowNumber: index + 1 });
  });
  if (found.size === 0) throw new AgentError(`The file has no rates for plan ${plan.planNo}.`);
  return [...found.values()].map(({ age, term, rate }): PlanRate => ({ age, term, rate }));
}
