import type { Table } from '@/types/table-types';

const BATCH_ROWS = 300;

/** A table of rows that are already in memory. */
export const tableOf = (
  file: string,
  sheet: string | null,
  rows: string[][],
  traits: Partial<Pick<Table, 'isPrinted' | 'countsFrom1904'>>
): Table => ({
  file,
  sheet,
  rowCount: rows.length,
  delimiter: null,
  endsMidLine: false,
  isPrinted: false,
  countsFrom1904: false,
  ...traits,
  *batches() {
    for (let start = 0; start < rows.length; start += BATCH_ROWS)
      yield { firstRow: start + 1, rows: rows.slice(start, start + BATCH_ROWS) };
  },
});
