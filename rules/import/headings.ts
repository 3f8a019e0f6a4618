import { FIELD_HEADINGS, FIELDS, OTHER_HEADINGS } from '@/constants/fields';
import type { ColumnChoices, Field } from '@/types/import-types';
import { wordKey } from './cells/text';

const KNOWN = new Map(
  FIELDS.flatMap((field) =>
    FIELD_HEADINGS[field].split(' ').map((key, rank) => [key, { field, rank }] as const)
  )
);
const OTHERS = new Set(['', ...OTHER_HEADINGS.split(' ')]);

/** A closing hint at the unit or format. "(in lakhs)" and "(mm/dd/yyyy)" change the value, and stay. */
const HINT = /(?:in)?(?:rs|inr|rupees|years|yrs|ddmmyyyy|ddmmyy|mmyyyy)$/;

function lookUp(heading: string) {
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

export const layoutKey = (headings: string[]) =>
  headings.map(wordKey).join('|').replace(/\|+$/, '');

export interface HeadingMatch {
  fields: (Field | null)[];
  /** A field that two columns claim equally. Neither is read until the agent chooses. */
  contested: Field | undefined;
}

export function matchHeadings(headings: string[], choices: ColumnChoices = {}): HeadingMatch {
  const claims = headings.map((heading, column) => {
    const chosen = choices[column];
    return chosen === undefined ? lookUp(heading) : chosen && { field: chosen, rank: -1 };
  });
  const fields: (Field | null)[] = headings.map(() => null);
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
