import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

const FORMULA_START = /^'*[=+\-@\t\r]/;
const GUARDED_FORMULA = /^'(?='*[=+\-@\t\r])/;

/** The mark that makes Excel read a file as UTF-8. */
export const CSV_START = '\uFEFF';

/** CSV lines in which no cell runs as a formula. */
export const csvLines = (rows: CsvCell[][]) =>
  // Joined, so that the engine makes one string of the many pieces now, and not when the file is whole.
  [unparse(rows, { escapeFormulae: FORMULA_START }), '\r\n'].join('');

/** A whole CSV file. */
export const csvFile = (rows: CsvCell[][]) => CSV_START + csvLines(rows);

/** Takes off the apostrophe that `csvLines` put before a formula. */
export const unguardCell = (cell: string) => cell.replace(GUARDED_FORMULA, '');
