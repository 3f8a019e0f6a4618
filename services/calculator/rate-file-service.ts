import { bundledPlan } from '@/rules/calculator/plans';
import { readRateSheets, type RateSheet } from '@/rules/calculator/rate-rows';
import { tidyCell } from '@/rules/import/cells/text';
import type { PickedFile } from '@/types/file-types';
import type { Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import { formatCount } from '@/utils/format';
import { pacer } from '@/utils/pacing';
import { openFiles } from '../import/tables/table-source';

export const RATES_FILE_MB = 1;
/** A plan has under 2,000 rates, so this leaves room for a file of several. */
const MOST_ROWS = 10_000;

function sheetOf(table: Table, name: string | null): RateSheet {
  const rows: string[][] = [];
  for (const batch of table.batches()) {
    while (rows.length < batch.firstRow - 1) rows.push([]);
    for (const row of batch.rows) rows.push(row.map(tidyCell));
  }
  return { name, rows, amounts: table.delimiter === ';' ? 'either' : 'decimalPoint' };
}

/** A plan's rates in a file. Nothing is saved. */
export async function readRatesFile(planNo: number, file: PickedFile) {
  if (file.size > RATES_FILE_MB * 2 ** 20)
    throw new AgentError(`The file is larger than ${RATES_FILE_MB} MB, which is the limit.`);
  const tables = (await openFiles([file], pacer())).flatMap(({ documents }) => documents.flat());
  if (tables.reduce((sum, { rowCount }) => sum + rowCount, 0) > MOST_ROWS)
    throw new AgentError(`The file has over ${formatCount(MOST_ROWS)} rows, which is the limit.`);
  const sheets = tables.map((table) =>
    sheetOf(table, table.sheet ?? (table.file === file.name ? null : table.file))
  );
  return readRateSheets(bundledPlan(planNo)!, sheets, file.name);
}
