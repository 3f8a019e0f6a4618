import { sql } from 'drizzle-orm';
import { FIELD_LABELS, FIELDS } from '@/constants/fields';
import { STATUS_LABELS } from '@/constants/labels';
import { BULK_ROWS, readOrdered } from '@/db/bulk';
import { readBook } from '@/db/connection';
import { orderSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { readFacts } from '@/db/sync-table';
import { cellsOf } from '@/rules/import/policy-cells';
import { statusOn } from '@/rules/policies/status';
import type { PolicyCells, RejectedRow } from '@/types/import-types';
import type { Day } from '@/types/policy-types';
import type { PolicyView } from '@/types/query-types';
import { csvFile, csvLines } from '@/utils/csv';
import { chunksOf } from '@/utils/pacing';
import { viewSql } from './policy-list-service';

const HEADINGS = FIELDS.map((field) => FIELD_LABELS[field]);
const inColumns = (cells: PolicyCells) => FIELDS.map((field) => cells[field]);

/**
 * The view as a CSV that imports again unchanged. Status holds only a stated status, because one
 * worked out from the dates would come back as stated; "Status today" is for the reader.
 */
export const viewAsCsv = (view: PolicyView, today: Day) =>
  readBook(async (db) => {
    const numbers = await readOrdered<number>(
      db,
      policies.policyNo,
      sql`from ${policies} where ${viewSql(view, today) ?? sql`true`}`,
      orderSql(view.sort, today)
    );
    let csv = csvFile([[...HEADINGS, 'Status today']]);
    for (const chunk of chunksOf(numbers, BULK_ROWS)) {
      const found = await readFacts(db, chunk);
      const rows = chunk.map((number) => found.get(number)!);
      csv += csvLines(
        rows.map((policy) => [
          ...inColumns(cellsOf(policy)),
          STATUS_LABELS[statusOn(policy, today)],
        ])
      );
    }
    return csv;
  });

export const templateCsv = () => csvFile([HEADINGS]);

/** Rejected rows under the app's own headings, to mend and import again. */
export const rejectsAsCsv = (rejected: RejectedRow[]) =>
  csvFile([
    [...HEADINGS, 'Reason', 'File', 'Row', 'Original row'],
    ...rejected.map(({ cells, reason, file, row, original }) => [
      ...inColumns(cells),
      reason,
      file,
      row,
      original,
    ]),
  ]);
