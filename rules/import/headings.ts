import {
  CLOSING_HEADINGS,
  FIELD_HEADINGS,
  FIELDS,
  OTHER_HEADINGS,
  STATEMENT_HEADINGS,
} from '@/constants/fields';
import type { ColumnChoices, ColumnUse, Field } from '@/types/import-types';
import { wordKey } from './cells/text';

export type StatementColumn = keyof typeof STATEMENT_HEADINGS;
export const STATEMENT_COLUMNS = Object.keys(STATEMENT_HEADINGS) as StatementColumn[];

const KNOWN = new Map(
  FIELDS.flatMap((field) =>
    FIELD_HEADINGS[field].split(' ').map((key, rank) => [key, { field, rank }] as const)
  )
);
const CLOSING = Object.values(CLOSING_HEADINGS);
const OTHERS = new Map<string, StatementColumn | 'other'>([
  ...[...OTHER_HEADINGS.split(' '), ...CLOSING.map(wordKey)].map((key) => [key, 'other'] as const),
  ...STATEMENT_COLUMNS.flatMap((column) =>
    STATEMENT_HEADINGS[column].split(' ').map((key) => [key, column] as const)
  ),
]);

/** A closing hint at the unit or format. "(in lakhs)" and "(mm/dd/yyyy)" change the value, and stay. */
const HINT = /(?:in)?(?:rs|inr|rupees|years|yrs|ddmmyyyy|ddmmyy|mmyyyy)$/;

function lookUp(heading: string) {
  if (heading === '' || heading.length > 80) return undefined;
  const key = wordKey(heading);
  const whole = KNOWN.get(key) ?? KNOWN.get(key.replace(HINT, ''));
  // "First Unpaid Premium (FUP)" says the same thing twice.
  const [outside, inside] = (/^([^()]+)\(([^()]+)\)$/.exec(heading) ?? [])
    .slice(1)
    .map((part) => KNOWN.get(wordKey(part)));
  return whole ?? (outside?.field === inside?.field ? outside : undefined);
}

function otherMeaning(heading: string) {
  const key = wordKey(heading);
  return OTHERS.get(key) ?? OTHERS.get(key.replace(HINT, ''));
}

/** What a column with this heading holds, if that is known. */
export const meaningOf = (heading: string) => lookUp(heading)?.field ?? otherMeaning(heading);

export const isUnknownHeading = (heading: string) => wordKey(heading) !== '' && !meaningOf(heading);

export function layoutKey(headings: string[]) {
  const keys = headings.map(wordKey);
  while (keys.at(-1) === '') keys.pop();
  return keys.join('|');
}

export function statementColumnOf(heading: string) {
  const meaning = otherMeaning(heading);
  return meaning === 'other' ? undefined : meaning;
}

/** Where a due list or bill has one of its own columns, or -1. */
export const findColumn = (headings: string[], column: StatementColumn) =>
  headings.findIndex((heading) => otherMeaning(heading) === column);

export interface HeadingMatch {
  fields: ColumnUse[];
  /** A field that two columns claim equally. Neither is read until the agent chooses. */
  contested: Field | undefined;
}

export function matchHeadings(headings: string[], choices: ColumnChoices = {}): HeadingMatch {
  const closing = headings.findIndex((heading) => CLOSING.includes(heading));
  const claims = headings.map((heading, column) => {
    const chosen = choices[column];
    if (chosen !== undefined) return chosen && { field: chosen, rank: -1 };
    return closing >= 0 && column > closing ? { field: 'detail', rank: 0 } : lookUp(heading);
  });
  const fields = claims.map((claim): ColumnUse => (claim?.field === 'detail' ? 'detail' : null));
  let contested: Field | undefined;
  for (const field of FIELDS) {
    const [best, next] = claims
      .flatMap((claim, column) => (claim?.field === field ? [{ column, rank: claim.rank }] : []))
      .sort((a, b) => a.rank - b.rank);
    const isEitherFine = field === 'phone' || field === 'email';
    if (best && best.rank === next?.rank && !isEitherFine) contested = field;
    else if (best) fields[best.column] = field;
  }
  return { fields, contested };
}

/** How many different fields a row names. */
export const headingScore = (cells: string[]) =>
  new Set(cells.flatMap((cell) => lookUp(cell)?.field ?? [])).size;
