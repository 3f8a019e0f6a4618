import { AgentError } from '@/utils/errors';
import { readYears } from '../import/cells/codes';
import { Problem } from '../import/cells/problem';
import { wordKey } from '../import/cells/text';
import { BUNDLED_PLANS } from './plans';

const HEADINGS = {
  Age: /^(?:entry)?age(?!n[ct]|.*maturity)/,
  Term: /^(?:policy)?term/,
  Rate: /^(?:tabular|premium)*rate|^tabularpremium|^premiumper(?:rs)?(?:1000(?!0)|thousand)/,
  Plan: /^plan(?:no|number|code)?$/,
};
type Column = keyof typeof HEADINGS;

/** Where a heading row says that the cells below it are. A column that it lacks is -1. */
export interface RateLayout {
  ageAt: number;
  planAt: number;
  /** A list has a column of terms. A grid has none, and a column of rates under each term. */
  termAt: number;
  rateColumns: { at: number; term?: string }[];
  width: number;
}

const columnsNamed = (row: string[], column: Column) =>
  row.flatMap((cell, index) => (HEADINGS[column].test(wordKey(cell)) ? [index] : []));

function onlyColumn(row: string[], column: Column, rowName: string) {
  const [first = -1, second] = columnsNamed(row, column);
  if (second === undefined) return first;
  throw new AgentError(
    `${rowName}: “${row[first]}” and “${row[second]}” could both be the ${column.toLowerCase()}. Keep one of them.`
  );
}

/** 20, "Term 20", "20 yrs" or "21 (15)", as its number of years. */
const termOf = (heading: string) =>
  heading.replace(/^(?:policy )?term\W*| ?(?:\(\d+\)|\/ ?\d+)$/gi, '');

function gridColumns(row: string[], ageAt: number) {
  const columns = row.flatMap((cell, at) =>
    at > ageAt && cell ? [{ at, term: termOf(cell) }] : []
  );
  return columns.some(({ term }) => readYears(term) instanceof Problem) ? [] : columns;
}

/**
 * The layout that a row of headings gives, or null for any other row. A grid's terms may stand on a
 * row of their own, which `mayBeBare` allows, under a row that says "Age".
 */
export function readLayout(row: string[], rowName: string, mayBeBare: boolean): RateLayout | null {
  const has = (column: Column) => columnsNamed(row, column).length > 0;
  const find = (column: Column) => onlyColumn(row, column, rowName);
  const width = row.findLastIndex(Boolean) + 1;
  if (has('Age') && has('Term') && has('Rate')) {
    const [ageAt, termAt, at, planAt] = [find('Age'), find('Term'), find('Rate'), find('Plan')];
    return { ageAt, termAt, planAt, rateColumns: [{ at }], width };
  }
  const ageAt = has('Age') ? find('Age') : mayBeBare ? row.findIndex(Boolean) - 1 : -1;
  const rateColumns = ageAt < 0 ? [] : gridColumns(row, ageAt);
  return rateColumns.length > 0
    ? { ageAt, termAt: -1, planAt: find('Plan'), rateColumns, width }
    : null;
}

export const namesAge = (row: string[]) => columnsNamed(row, 'Age').length > 0;

/** The plans that a title, a sheet's name or a file's name mentions. */
export const plansNamed = (text: string) =>
  [...text.matchAll(/(?:^|[^\d,.])((?:plan|table)[\W_]*(?:no[\W_]*)?)?(\d{3})(?![,.]?\d)/gi)]
    .map(([, word, digits]) => ({ word, planNo: Number(digits) }))
    .filter(({ word, planNo }) => word || BUNDLED_PLANS.some((plan) => plan.planNo === planNo))
    .map(({ planNo }) => planNo);
