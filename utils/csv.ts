import { unparse } from 'papaparse';
import type { ByteSink } from './byte-source';
import { chunksOf, pacer } from './pacing';

export type CsvCell = string | number | null;

const FORMULA_START = /^'*[=+\-@\t\r]/;
const GUARDED_FORMULA = /^'(?='*[=+\-@\t\r])/;

/** The mark that makes Excel read a file as UTF-8. */
const CSV_START = '\uFEFF';

/** CSV lines in which no cell runs as a formula. */
const csvLines = (rows: CsvCell[][]) => `${unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

/** A whole CSV file. */
export const csvFile = (rows: CsvCell[][]) => CSV_START + csvLines(rows);

const ROWS_AT_ONCE = 200;

/** Starts a CSV file that is too long to hold. Returns how to add a row for each of some items. */
export async function startCsv(sink: ByteSink, headings: string[]) {
  const pace = pacer();
  const encoder = new TextEncoder();
  await sink(encoder.encode(csvFile([headings])));
  return async <Item>(items: readonly Item[], rowOf: (item: Item) => CsvCell[]) => {
    for (const chunk of chunksOf(items, ROWS_AT_ONCE)) {
      await sink(encoder.encode(csvLines(chunk.map(rowOf))));
      await pace(0);
    }
  };
}

/** Takes off the apostrophe that `csvLines` put before a formula. */
export const unguardCell = (cell: string) => cell.replace(GUARDED_FORMULA, '');
