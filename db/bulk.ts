import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { pause } from '@/utils/pause';
import type { Db } from './connection';

export const BULK_ROWS = 2500;
const FIRST_ROWS = 300;

/** The values of a JSON array, for `column in ${valueList(values)}`. It has no length limit. */
export const valueList = (values: readonly (string | number)[]) =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

/**
 * Reads many rows as one JSON text, several times faster than value by value. No column's mapping is
 * applied, so a policy number is an integer and a boolean is 0 or 1. `rest` starts at `from`. The
 * order is not defined.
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

/**
 * A value as SQL. Doubling its quotes is all that SQLite's text needs, apart from NUL, which would
 * end the statement.
 */
export function literal(value: unknown): string | number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return value == null ? 'null' : Number(value);
  return value.includes("'") || value.includes('\0')
    ? `'${value.replaceAll("'", "''").replaceAll('\0', "'||char(0)||'")}'`
    : `'${value}'`;
}

interface BulkInsert<Item> {
  table: SQLiteTable;
  columns: SQLiteColumn[];
  /** All at once, or in chunks that are worked out while SQLite writes. */
  items: readonly Item[] | AsyncIterable<readonly Item[]>;
  /** An item's raw values, in the order of `columns`. */
  valuesOf(item: Item): unknown[];
  onConflict: SQL;
  afterChunk?(rows: number): Promise<void>;
}

/** SQLite has nothing to do until the first chunk is ready, so that one is small. */
function* growingChunks<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length;) {
    const size = Math.min(FIRST_ROWS + start, BULK_ROWS);
    yield items.slice(start, (start += size));
  }
}

/**
 * Inserts many rows as literals, which takes half the time of binding them one by one or as JSON.
 * Each chunk is written out while SQLite is busy with the one before.
 */
export async function insertRows<Item>(db: Db, insert: BulkInsert<Item>) {
  const { table, columns, items, valuesOf, onConflict, afterChunk } = insert;
  const names = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `
  );
  let writing: Promise<unknown> | undefined;
  try {
    for await (const chunk of Symbol.asyncIterator in items ? items : growingChunks(items)) {
      if (chunk.length === 0) continue;
      const values = chunk.map((item) => valuesOf(item).map(literal).join()).join('),(');
      await afterChunk?.(chunk.length);
      await writing;
      writing = db
        .run(sql`insert into ${table} (${names}) values (${sql.raw(values)}) ${onConflict}`)
        .execute();
      // Lets the statement leave for SQLite before this thread gets busy again.
      await Promise.race([writing, pause()]);
    }
  } finally {
    await writing;
  }
}
