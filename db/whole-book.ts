import { count, isNotNull, sql } from 'drizzle-orm';
import type { BookCounts } from '@/types/backup-types';
import { chunksOf } from '@/utils/pacing';
import { literal } from './bulk';
import type { Db } from './connection';
import type { SqlDriver } from './driver';
import { runSteps } from './migrate';
import type { Step } from './migrations/steps';
import { attachments } from './schema/attachments';
import { clients } from './schema/clients';
import { policies } from './schema/policies';
import { quotes } from './schema/quotes';

// Work on every table at once. Names come from the database itself, so a new table needs no code
// here, and no name from a file ever reaches SQL.

export interface TableShape {
  name: string;
  columns: string[];
}

const PART_ROWS = 1000;
/** Few enough for a slow phone to write out between two frames that it draws. */
const INSERT_ROWS = 500;

const namesOf = (columns: string[]) => sql.join(columns.map(sql.identifier), sql`, `);

export async function readTableShapes(db: Db): Promise<TableShape[]> {
  const rows = await db.values<[string, string]>(
    sql`select t.name, json_group_array(c.name order by c.cid) from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table' and t.name not glob 'sqlite_*' group by t.name order by t.name`
  );
  return rows.map(([name, columns]) => ({ name, columns: JSON.parse(columns) }));
}

export const countRows = (db: Db, { name }: TableShape) => db.$count(sql`${sql.identifier(name)}`);

/** The rows after this row id, in order, as the JSON text of an array of arrays. */
export async function readPart(db: Db, { name, columns }: TableShape, after: number) {
  const [row] = await db.values<[string, number, number]>(
    sql`select json_group_array(json_array(${namesOf(columns)}) order by _place), count(*), max(_place) from (select rowid as _place, * from ${sql.identifier(name)} where rowid > ${after} order by rowid limit ${PART_ROWS})`
  );
  const [json, rows, last] = row!;
  return { json, rows, last };
}

export async function insertPart(db: Db, { name, columns }: TableShape, json: string) {
  for (const rows of chunksOf(JSON.parse(json) as unknown[][], INSERT_ROWS)) {
    const values = rows.map((row) => row.map(literal).join());
    await db.run(
      sql`insert into ${sql.identifier(name)} (${namesOf(columns)}) values (${sql.raw(values.join('),('))})`
    );
  }
}

/** Fills a table without its indexes, which are quicker to make afterwards than to keep up. */
export async function withoutIndexes(db: Db, { name }: TableShape, fill: () => Promise<void>) {
  const indexes = await db.values<[name: string, definition: string]>(
    sql`select name, sql from sqlite_master where type = 'index' and tbl_name = ${name} and sql is not null`
  );
  for (const [index] of indexes) await db.run(sql`drop index ${sql.identifier(index)}`);
  await fill();
  for (const [, definition] of indexes) await db.run(sql.raw(definition));
}

/** The highest id that each AUTOINCREMENT table has ever given. Dropping a table forgets it. */
export const readSequences = (db: Db) =>
  db.values<[table: string, highest: number]>(sql`select name, seq from sqlite_sequence`);

export async function raiseSequences(db: Db, sequences: (readonly [string, number])[]) {
  for (const [name, highest] of sequences) {
    await db.run(sql`update sqlite_sequence set seq = max(seq, ${highest}) where name = ${name}`);
    await db.run(
      sql`insert into sqlite_sequence select name, ${highest} from sqlite_master where type = 'table' and name = ${name} and name not in (select name from sqlite_sequence)`
    );
  }
}

export async function clearTable(db: Db, { name }: TableShape) {
  await db.run(sql`delete from ${sql.identifier(name)}`);
}

/** Inside `rebuildBook`: swaps every table for the new ones that these migration steps make. */
export async function resetTables(db: Db, driver: SqlDriver, steps: readonly Step[]) {
  for (const { name } of await readTableShapes(db)) {
    await db.run(sql`drop table ${sql.identifier(name)}`);
  }
  await runSteps(driver, steps);
}

export const hasOrphanRows = async (db: Db) =>
  (await db.values(sql`select 1 from pragma_foreign_key_check limit 1`)).length > 0;

/** Deleted rows stay readable in free pages and in the log until both are cut off the files. */
export async function dropFreedPages(db: Db) {
  await db.run(sql`vacuum`);
  await db.run(sql`pragma wal_checkpoint(truncate)`);
}

export async function readBookCounts(db: Db): Promise<BookCounts> {
  const [counts] = await db
    .select({
      policies: count(),
      notes: count(sql`nullif(${policies.notes}, '')`),
    })
    .from(policies);
  return {
    ...counts!,
    contacts: await db.$count(clients, isNotNull(clients.contactId)),
    quotes: await db.$count(quotes),
    attachments: await db.$count(attachments),
  };
}
