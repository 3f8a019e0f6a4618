import { sql } from 'drizzle-orm';
import { CLOSING_HEADINGS, FIELD_LABELS, FIELDS } from '@/constants/fields';
import { STATUS_LABELS } from '@/constants/labels';
import { readOrdered, readTuples, valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { orderSql } from '@/db/policy-sql';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { readFacts } from '@/db/sync-table';
import { cellsOf } from '@/rules/import/policy-cells';
import { planName } from '@/rules/policies/plan-directory';
import { statusOn } from '@/rules/policies/status';
import type { PolicyCells, RejectedRow } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { PolicyView } from '@/types/query-types';
import type { ByteSink } from '@/utils/byte-source';
import { csvFile, startCsv, type CsvCell } from '@/utils/csv';
import { chunksOf } from '@/utils/pacing';
import { readingAhead } from '@/utils/read-ahead';
import { viewSql } from './policy-list-service';

type Details = PolicyFacts['details'];

const CHUNK_ROWS = 1000;
const HEADINGS = FIELDS.map((field) => FIELD_LABELS[field]);
const inColumns = (cells: PolicyCells): CsvCell[] => FIELDS.map((field) => cells[field]);

/** Each detail that any row has gets a column, after the app's own. */
const detailCells = (names: string[], details: Details) =>
  names.map((name) => (details && Object.hasOwn(details, name) ? details[name]! : ''));

/** With the birth date, phone and email that are in use, which are the client's. */
async function readInUse(db: Db, numbers: number[]): Promise<PolicyFacts[]> {
  const [found, inUse] = await Promise.all([
    readFacts(db, numbers),
    readTuples<[number, Day | null, string | null, string | null]>(
      db,
      [policies.policyNo, clients.dob, clients.phone, clients.email],
      sql`from ${policies} cross join ${clients} on ${clients.id} = ${policies.clientId}
        where ${policies.policyNo} in ${valueList(numbers)}`
    ),
  ]);
  for (const row of inUse)
    Object.assign(found.get(row[0])!, { dob: row[1], phone: row[2], email: row[3] });
  return numbers.map((number) => found.get(number)!);
}

/**
 * The view as a CSV that imports again unchanged. Status holds only a stated status, because one
 * worked out from the dates would come back as stated; "Status today" is for the reader.
 */
export const writeViewCsv = (sink: ByteSink, view: PolicyView, today: Day) =>
  readBook(async (db) => {
    const shown = sql`from ${policies} where ${viewSql(view, today) ?? sql`true`}`;
    const numbers = await readOrdered<number>(
      db,
      policies.policyNo,
      shown,
      orderSql(view.sort, today)
    );
    const names = (
      await db.values<[string]>(
        sql`select distinct key from (select ${policies.details} as own ${shown}) cross join json_each(own)`
      )
    ).flat();
    const add = await startCsv(sink, [...HEADINGS, 'Plan name', CLOSING_HEADINGS.book, ...names]);
    const rowOf = (policy: PolicyFacts) =>
      inColumns(cellsOf(policy)).concat(
        planName(policy.planNo),
        STATUS_LABELS[statusOn(policy, today)],
        detailCells(names, policy.details)
      );
    for await (const some of readingAhead(chunksOf(numbers, CHUNK_ROWS), (chunk) =>
      readInUse(db, chunk)
    ))
      await add(some, rowOf);
  });

export const templateCsv = () => csvFile([HEADINGS]);

/** Rejected rows under the app's own headings, to mend and import again. */
export async function writeRejectsCsv(sink: ByteSink, rejected: RejectedRow[]) {
  const found = new Set<string>();
  for (const { details } of rejected) for (const name in details) found.add(name);
  const names = [...found];
  const add = await startCsv(sink, [
    ...HEADINGS,
    'Reason',
    'File',
    'Row',
    CLOSING_HEADINGS.rejects,
    ...names,
  ]);
  await add(rejected, ({ cells, details, reason, file, row, original }) =>
    inColumns(cells).concat(reason, file, row, original, detailCells(names, details ?? null))
  );
}
