import { Parser, type ParseResult } from 'papaparse';
import { IMPORT_LIMITS } from '@/constants/limits';
import { readPolicyNo } from '@/rules/import/cells/codes';
import { Problem } from '@/rules/import/cells/problem';
import { tidyCell } from '@/rules/import/cells/text';
import { headingScore } from '@/rules/import/headings';
import { AgentError } from '@/utils/errors';
import { formatCount } from '@/utils/format';
import type { Pace } from '@/utils/pacing';

export const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 256 * 1024;
const HEADING_SEARCH = { rows: 200, length: 64 * 1024 };

// papaparse's own guesses are slow on Hermes and go wrong under a title row.
const parse = (
  text: string,
  delimiter: string,
  hasMore: boolean,
  preview = 0
): ParseResult<string[]> =>
  new Parser({ delimiter, newline: '\n', preview }).parse(text, 0, hasMore);

export interface RowBatch {
  /** The spreadsheet row number of `rows[0]`. */
  firstRow: number;
  rows: string[][];
  /** How much of the text has been read. */
  end: number;
}

/** Parses a slice at a time, so that memory stays bounded and the screen can draw in between. */
export function* rowBatches(text: string, delimiter: string): Generator<RowBatch> {
  for (let start = 0, firstRow = 1; start < text.length;) {
    const hasMore = start + SLICE_LENGTH < text.length;
    const { data, errors, meta } = parse(
      text.slice(start, start + SLICE_LENGTH),
      delimiter,
      hasMore
    );
    // A stray quotation mark swallows the rows after it, so nothing that follows can be trusted.
    const brokenAt = data.length === 0 ? 0 : errors.find(({ row = 0 }) => row < data.length)?.row;
    if (brokenAt !== undefined) {
      throw new AgentError(
        `Row ${firstRow + brokenAt} has a quotation mark (") that is not closed properly, or is far too long. Mend that row, or download the file again.`
      );
    }
    start = hasMore ? start + meta.cursor : text.length;
    yield { firstRow, rows: data, end: start };
    firstRow += data.length;
  }
}

export interface TableStart {
  delimiter: string;
  /** The spreadsheet row number of the headings. */
  headingRow: number;
  headings: string[];
  /** The first rows below them. */
  sample: string[][];
}

export const hasPolicyNo = (row: string[]) =>
  row.some((cell) => !(readPolicyNo(cell) instanceof Problem));

function findWith(text: string, delimiter: string) {
  const rows = parse(text, delimiter, false, HEADING_SEARCH.rows).data.map((row) =>
    row.map(tidyCell)
  );
  const filled = (row: string[] = []) => row.filter(Boolean).length;
  // Known headings count most. Failing them, take the row of words just above a policy.
  const scores = rows.map((row, index) => {
    if (hasPolicyNo(row)) return 0;
    const isAbovePolicy = filled(row) > 1 && hasPolicyNo(rows[index + 1] ?? []);
    return headingScore(row) * 2 + (isAbovePolicy ? 1 : 0);
  });
  const firstPolicy = rows.findIndex((row) => filled(row) > 3 && hasPolicyNo(row));
  const above = firstPolicy < 0 ? scores : scores.slice(0, firstPolicy);
  const score = Math.max(0, ...above);
  const index = scores.indexOf(score);
  return {
    score,
    delimiter,
    headingRow: index + 1,
    headings: rows[index] ?? [],
    sample: rows.slice(index + 1),
  };
}

/** Finds the delimiter and the heading row together, below any title rows. */
export function findTable(text: string): TableStart {
  const opening = text.slice(0, HEADING_SEARCH.length);
  const best = DELIMITERS.map((delimiter) => findWith(opening, delimiter)).sort(
    (a, b) => b.score - a.score
  )[0]!;
  if (best.score > 0) return best;
  throw new AgentError(
    /\b\d{9}\b/.test(opening)
      ? 'The file has no heading row. Add one that names the columns, starting with “Policy number”, as in the blank template.'
      : NO_POLICY_NUMBERS
  );
}

export const NO_POLICY_NUMBERS =
  'This file has no policy numbers. Choose the policy list from the portal, or fill in the blank template.';

function countLines(text: string) {
  let lines = 0;
  for (
    let at = text.indexOf('\n');
    at >= 0 && lines <= IMPORT_LIMITS.lines;
    at = text.indexOf('\n', at + 1)
  )
    lines++;
  return lines;
}

/** Refuses too many rows before any of them is checked or kept. */
export async function checkRowLimit(tables: (TableStart & { text: string })[], pace: Pace) {
  const refusal = (limit: number, what: string) =>
    new AgentError(
      `The file has more than ${formatCount(limit)} ${what}, which is the limit. Split it and import each part.`
    );
  const lines = tables.reduce((sum, { text }) => sum + countLines(text), 0);
  if (lines > IMPORT_LIMITS.lines) throw refusal(IMPORT_LIMITS.lines, 'lines');
  if (lines <= IMPORT_LIMITS.rows) return;
  let count = 0;
  for (const { text, delimiter, headingRow } of tables) {
    for (const { rows, firstRow } of rowBatches(text, delimiter)) {
      count += rows.filter(
        (row, index) => firstRow + index > headingRow && row.some(Boolean)
      ).length;
      if (count > IMPORT_LIMITS.rows) throw refusal(IMPORT_LIMITS.rows, 'rows');
      await pace(0);
    }
  }
}
