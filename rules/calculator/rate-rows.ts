import type { BundledPlan, PlanRate } from '@/types/quote-types';
import type { AmountStyle } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import { readAmount } from '../import/cells/amounts';
import { readPlan, readYears } from '../import/cells/codes';
import { Problem } from '../import/cells/problem';
import { isBlank } from '../import/cells/text';
import { offered, pptFor, rateKey } from './plans';
import { namesAge, plansNamed, readLayout, type RateLayout } from './rate-layouts';

/** A single premium can come near the sum assured. Far more means another unit. */
const MOST_RATE = 2000_00;

export interface RateSheet {
  /** Null in a file that has only one. */
  name: string | null;
  /** Tidy cells, from row 1. */
  rows: string[][];
  amounts: AmountStyle;
}

const readAge = (cell: string) => (cell === '0' ? 0 : readYears(cell));

function readTerm(plan: BundledPlan, cell: string) {
  const term = readYears(cell);
  return term instanceof Problem || pptFor(plan, term)
    ? term
    : new Problem(`is not one of plan ${plan.planNo}’s terms: ${plan.terms.join(', ')}`);
}

function readRate(cell: string, amounts: AmountStyle) {
  // A dash or "NA" is how a table says that an age cannot have a term.
  if (isBlank(cell)) return 0;
  const rate = readAmount(cell, amounts);
  return rate instanceof Problem || (rate > 0 && rate <= MOST_RATE)
    ? rate
    : new Problem('is not a premium for ₹1,000 of sum assured, such as 54.50');
}

/** A title, a note or a total: words, with nothing that could be a mistyped age, term or rate. */
function isRemark(row: string[], { ageAt, termAt, rateColumns }: RateLayout) {
  const [age = '', term = ''] = [row[ageAt], row[termAt]];
  const hasWords = (cell: string) => /[a-z]{3}|[\u0900-\u0dff]/i.test(cell);
  const hasRate = rateColumns.some(({ at }) => !(readAmount(row[at] ?? '') instanceof Problem));
  return (
    row.some(hasWords) &&
    (age === '' || (hasWords(age) && readAge(age) instanceof Problem)) &&
    readYears(term) instanceof Problem &&
    (!hasRate || row.some((cell) => /total/i.test(cell)))
  );
}

function readRow(
  plan: BundledPlan,
  row: string[],
  rowName: string,
  { ageAt, planAt, termAt, rateColumns, width }: RateLayout,
  amounts: AmountStyle
) {
  const need = <Value>(column: string, cell = '', read: (cell: string) => Value | Problem) => {
    if (cell === '') throw new AgentError(`${rowName}: ${column} is missing.`);
    const value = read(cell);
    if (value instanceof Problem)
      throw new AgentError(`${rowName}: ${column} “${cell.slice(0, 40)}” ${value.why}.`);
    return value;
  };
  if (row.slice(width).some(Boolean)) {
    throw new AgentError(
      `${rowName}: it has more cells than there are headings. Look for a stray comma.`
    );
  }
  const planNo = planAt < 0 ? plan.planNo : need('Plan', row[planAt], readPlan).planNo;
  if (planNo !== plan.planNo) return { planNo, rates: [] };
  const age = need('Age', row[ageAt], readAge);
  const rates = rateColumns
    .filter(({ at }) => termAt >= 0 || row[at])
    .map(({ at, term = row[termAt] }) => ({
      age,
      term: need('Term', term, (cell) => readTerm(plan, cell)),
      rate: need('Rate', row[at], (cell) => readRate(cell, amounts)),
    }));
  return { planNo, rates };
}

/** Each row of rates, with its layout and the plans that the nearest title above it names. */
function* rateRows({ name, rows }: RateSheet, fileName: string) {
  let layout: RateLayout | null = null;
  let titled = [name ?? '', fileName].map(plansNamed).find((plans) => plans.length > 0) ?? [];
  let isUnderAge = false;
  for (const [index, row] of rows.entries()) {
    if (!row.some(Boolean)) continue;
    const rowName = `${name ? `${name}, row` : 'Row'} ${index + 1}`;
    const headings = readLayout(row, rowName, isUnderAge);
    isUnderAge = !headings && namesAge(row);
    if (headings || !layout || isRemark(row, layout)) {
      layout = headings ?? layout;
      const named = plansNamed(row.join(' | '));
      if (named.length > 0 && (headings || row.some((cell) => /[a-z]/i.test(cell)))) titled = named;
    } else yield { row, rowName, layout, titled };
  }
}

/**
 * Reads a plan's rates from lists and grids, passing over other plans'. One bad row refuses them
 * all: a table with a hole or a misread rate would put wrong premiums in front of clients.
 */
export function readRateSheets(plan: BundledPlan, sheets: RateSheet[], fileName: string) {
  const found = new Map<number, PlanRate & { rowName: string }>();
  const plans = new Set<number>();
  for (const sheet of sheets) {
    for (const { row, rowName, layout, titled } of rateRows(sheet, fileName)) {
      const isOther = layout.planAt < 0 && titled.length > 0 && !titled.includes(plan.planNo);
      const { planNo, rates } = isOther
        ? { planNo: titled[0]!, rates: [] }
        : readRow(plan, row, rowName, layout, sheet.amounts);
      plans.add(planNo);
      for (const rate of rates) {
        const earlier = found.get(rateKey(rate));
        if (earlier && earlier.rate !== rate.rate) {
          throw new AgentError(
            `${rowName}: age ${rate.age} with term ${rate.term} already has a different rate (${earlier.rowName}). If the file holds two plans, put “Plan” and its number above each.`
          );
        }
        found.set(rateKey(rate), { ...rate, rowName });
      }
    }
  }
  const rates = [...found.values()].map(({ age, term, rate }): PlanRate => ({ age, term, rate }));
  if (offered(rates).length > 0) return rates;
  throw new AgentError(
    plans.size === 0
      ? 'No rates were found. Put ages down and terms across, as in the template, or use the columns Age, Term and Rate.'
      : plans.has(plan.planNo)
        ? `The file has no rates for plan ${plan.planNo}.`
        : `The file holds plan ${[...plans].slice(0, 4).join(' and ')}, not plan ${plan.planNo}.`
  );
}
