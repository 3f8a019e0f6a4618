import { sql } from 'drizzle-orm';
import { CLOSING_HEADINGS, FIELD_LABELS, FIELDS } from '@/constants/fields';
import { STATUS_LABELS } from '@/constants/labels';
import { readOrdered, readTuples, valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { orderSql, policyColumns } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { readFacts } from '@/db/sync-table';
import { cellsOf } from '@/rules/import/policy-cells';
import { planName } from '@/rules/policies/plan-directory';
import { statusOn } from '@/rules/policies/status';
import type { PolicyCells, RejectedRow } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { PolicyView } from '@/types/query-types';
import { csvFile, csvLines, type CsvCell } from '@/utils/csv';
import { chunksOf, pacer } from '@/utils/pacing';
import { viewSql } from './policy-list-service';

type Details = PolicyFacts['details'];

const CHUNK_ROWS = 500;
const HEADINGS = FIELDS.map((field) => FIELD_LABELS[field]);
const inColumns = (cells: PolicyCells) => FIELDS.map((field) => cells[field]);

/** Rows under the app's own headings, then a column for each detail that any of them has. */
async function withDetails(headings: string[], rows: [cells: CsvCell[], details: Details][]) {
  const pace = pacer();
  const names = [...new Set(rows.flatMap(([, details]) => (details ? Object.keys(details) : [])))];
  const parts = [csvFile([[...HEADINGS, ...headings, ...names]])];
  for (const chunk of chunksOf(rows, CHUNK_ROWS)) {
    const lines = chunk.map(([cells, details]) =>
      cells.concat(
        names.map((name) => (details && Object.hasOwn(details, name) ? details[name]! : ''))
      )
    );
    parts.push(csvLines(lines));
    await pace(0);
  }
  return parts.join('');
}

/** With the birth date, phone and email that are in use, which are the client's. */
async function readInUse(db: Db, numbers: number[], today: Day): Promise<PolicyFacts[]> {
  const found = await readFacts(db, numbers);
  const { dob, phone, email } = policyColumns(today);
  const inUse = await readTuples<[number, Day | null, string | null, string | null]>(
    db,
    [policies.policyNo, dob, phone, email],
    sql`from ${policies} where ${policies.policyNo} in ${valueList(numbers)}`
  );
  for (const [number, dob, phone, email] of inUse)
    Object.assign(found.get(number)!, { dob, phone, email });
  return numbers.map((number) => found.get(number)!);
}

/**
 * The view as a CSV that imports again unchanged. Status holds only a stated status, because one
 * worked out from the dates would come back as stated; "Status today" is for the reader.
 */
export async function viewAsCsv(view: PolicyView, today: Day) {
  const pace = pacer();
  const rows: [CsvCell[], Details][] = [];
  await readBook(async (db) => {
    const numbers = await readOrdered<number>(
      db,
      policies.policyNo,
      sql`from ${policies} where ${viewSql(view, today) ?? sql`true`}`,
      orderSql(view.sort, today)
    );
    for (const chunk of chunksOf(numbers, CHUNK_ROWS)) {
      for (const policy of await readInUse(db, chunk, today)) {
        const status = STATUS_LABELS[statusOn(policy, today)];
        rows.push([
          [...inColumns(cellsOf(policy)), planName(policy.planNo), status],
          policy.details,
        ]);
      }
      await pace(0);
    }
  });
  return withDetails(['Plan name', CLOSING_HEADINGS.book], rows);
}

export const templateCsv = () => csvFile([HEADINGS]);

/** Rejected rows under the app's own headings, to mend and import again. */
export async function rejectsAsCsv(rejected: RejectedRow[]) {
  const pace = pacer();
  const rows: [CsvCell[], Details][] = [];
  for (const chunk of chunksOf(rejected, CHUNK_ROWS)) {
    for (const { cells, details, reason, file, row, original } of chunk)
      rows.push([[...inColumns(cells), reason, file, row, original], details ?? null]);
    await pace(0);
  }
  return withDetails(['Reason', 'File', 'Row', CLOSING_HEADINGS.rejects], rows);
}
