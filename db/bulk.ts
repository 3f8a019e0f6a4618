import {
  getTableColumns,
  sql,
  type InferInsertModel,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunksOf } from '@/utils/pacing';
import type { Db } from './connection';

// Rows cross to and from SQLite as one JSON text, several times faster than value by value.

export const BULK_ROWS = 2500;

/** The values of a JSON array, for `column in ${valueList(values)}`. It has no length limit. */
export const valueList = (values: readonly (string | number)[]) =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

/**
 * Reads many rows as arrays of raw values: no column's mapping is applied, so a policy number is
 * an integer and a boolean is 0 or 1. `rest` starts at `from`. The order is not defined.
 */
export async function readTuples<Tuple extends unknown[]>(
  db: Db,
  columns: SQLWrapper[],
  rest: SQL
) {
  const [row] = await db.values<[string]>(
    sql`select json_group_array(json_array(${sql.join(columns, sql`, `)})) ${rest}`
  );
  return JSON.parse(row![0]) as Tuple[];
}

/** One column's raw values, in order. `rest` starts at `from`. */
export async function readOrdered<Value>(db: Db, column: SQLWrapper, rest: SQL, order: SQL) {
  const [row] = await db.values<[string]>(
    sql`select json_group_array(${column} order by ${order}) ${rest}`
  );
  return JSON.parse(row![0]) as Value[];
}

/** Inserts many rows, which must all have the keys of the first. `rest` may add `on conflict`. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
  rest: SQL = sql``
) {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in (rows[0] ?? {}));
  const names = sql.join(
    columns.map(([, column]) => sql.identifier(column.name)),
    sql`, `
  );
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  for (const chunk of chunksOf(rows as readonly Record<string, unknown>[], BULK_ROWS)) {
    const tuples = chunk.map((row) =>
      columns.map(([key, column]) => (row[key] == null ? null : column.mapToDriverValue(row[key])))
    );
    await db.run(
      sql`insert into ${table} (${names}) select ${values} from json_each(${JSON.stringify(tuples)}) where true ${rest}`
    );
  }
}
