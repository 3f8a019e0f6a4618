import {
  CLOSING_HEADINGS,
  FIELD_HEADINGS,
  FIELDS,
  OTHER_HEADINGS,
  STATEMENT_HEADINGS,
} from '@/constants/fields';
import type { ColumnChoices, ColumnUse, Field } from '@/types/import-types';
import { wordKey } from './cells/text';

const KNOWN = new Map(
  FIELDS.flatMap((field) =>
    FIELD_HEADINGS[field].split(' ').map((key, rank) => [key, { field, rank }] as const)
  )
);
const CLOSING = Object.values(CLOSING_HEADINGS);
const OTHERS = new Set([
  '',
  ...[OTHER_HEADINGS, ...Object.values(STATEMENT_HEADINGS)].join(' ').split(' '),
  ...CLOSING.map(wordKey),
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

export const isUnknownHeading = (heading: string) =>
  !lookUp(heading) && !OTHERS.has(wordKey(heading));

export function layoutKey(headings: string[]) {
  const keys = headings.map(wordKey);
  while (keys.at(-1) === '') keys.pop();
  return keys.join('|');
}

export type StatementColumn = keyof typeof STATEMENT_HEADINGS;

/** Where a due list or bill has one of its own columns, or -1. */
export function findColumn(headings: string[], column: StatementColumn) {
  const keys = STATEMENT_HEADINGS[column].split(' ');
  return headings.findIndex((heading) => keys.includes(wordKey(heading).replace(HINT, '')));
}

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
