import { RowScan, type TableStart } from '@/rules/import/row-scan';
import { StatementSplitter } from '@/rules/import/statements/splitter';
import { lineOf } from '@/rules/import/statements/titles';
import type { StatementKind } from '@/types/statement-types';
import type { Bill, DueList, Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import { chunksOf } from '@/utils/pacing';
import { nameOf, type Reading } from './reading-context';
import { surveySpelling } from './register';

const BATCH_ROWS = 300;
const CALLED: Record<StatementKind, string> = {
  dueList: 'due list',
  commissionBill: 'commission bill',
};

export interface StartedTable {
  table: Table;
  start: TableStart;
  /** Null where it has no headings of its own. */
  kind: StatementKind | null;
}

/**
 * The due lists and bills of one document. A converter may have put each page on a sheet of its own,
 * so the tables are read as one run of rows.
 */
export async function readStatements(
  tables: StartedTable[],
  reading: Reading
): Promise<(DueList | Bill)[]> {
  const first = tables.find(({ kind }) => kind)!;
  const scan = new RowScan(first.start, reading.choices);
  const { spelling } = await surveySpelling(first.table, scan.current, reading);
  const splitter = new StatementSplitter(first.kind!, spelling, reading.today);
  const { file, isPrinted } = first.table;

  for (const [position, { table, start }] of tables.entries()) {
    const place = reading.placeName(nameOf(table));
    const isBefore = position < tables.indexOf(first);
    const { headingRow, titles, headings, sample } = start;
    const above = isBefore ? [...titles, headings, ...sample] : table === first.table ? titles : [];
    above.forEach((row, index) =>
      splitter.note({ file: place, row: index + 1, reason: lineOf(row) }, row)
    );
    if (isBefore) continue;
    const rows = scan.scan(table, place, table === first.table ? headingRow : 0, splitter);
    while (!rows.next().done) await reading.pace();
  }

  return splitter.finish().map((statement) => {
    const { kind, rows, receipts, rejected, skipped, shortfall, facts } = statement;
    if (isPrinted && shortfall) {
      throw new AgentError(
        `This ${CALLED[kind]} is incomplete or does not add up: ${shortfall}. Download the whole PDF from the portal again.`
      );
    }
    const caution = kind === 'dueList' ? ' Nobody is taken as paid for being absent from it.' : '';
    const remarks =
      statement.grandTotal && shortfall
        ? [`This ${CALLED[kind]} may have lost rows: ${shortfall}.${caution}`]
        : [];
    const rowCount = rows.length + receipts.length;
    const read = {
      name: file,
      statement: facts,
      rowCount,
      remarks,
      layouts: scan.layouts,
      skipped,
    };
    return kind === 'commissionBill'
      ? { ...read, kind, receipts, rejected }
      : { ...read, kind, spelling, dateQuestion: null, batches: () => chunksOf(rows, BATCH_ROWS) };
  });
}
