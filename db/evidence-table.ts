import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { markSuperseded, nameAgencies } from '@/rules/import/sync/statements';
import type { Day, Mode } from '@/types/policy-types';
import type { PaidRun, PaymentSource } from '@/types/statement-types';
import type { Evidence, HeldStatement, NewEvidence, SyncTakings } from '@/types/sync-types';
import { monthOf } from '@/utils/days';
import { insertRows, readTuples, valueList } from './bulk';
import type { Db } from './connection';
import { payments } from './schema/payments';
import { listings, receipts, statements } from './schema/statements';

const [l, r, y] = [listings, receipts, payments];
type Figure = number | null;

export async function readStatements(db: Db): Promise<HeldStatement[]> {
  const rows = await db.select().from(statements).orderBy(statements.id);
  const held = rows.map((row) => ({ ...row, agency: null, isNew: false }));
  nameAgencies(held);
  markSuperseded(held);
  return held;
}

/** What a due list showed as each policy's FUP, by number. */
export const readListedFups = async (db: Db, listId: number) =>
  new Map(
    await readTuples<[number, Day | null]>(
      db,
      [l.policyNo, l.fup],
      sql`from ${l} where ${eq(l.statementId, listId)}`
    )
  );

const markedAmount = sql`${y.marked} ->> 'amount'`;
const markedMode = sql`coalesce(${y.marked} ->> 'mode', ${y.marked} ->> 'stamp' ->> '$[0].mode')`;

export const noEvidence = (): Evidence => ({ listings: [], receipts: [], runs: [] });

/** What the book holds about the payments of these policies, by number. */
export async function readEvidence(db: Db, numbers: number[], held: readonly HeldStatement[]) {
  const byId = new Map(held.map((statement) => [statement.id, statement]));
  const found = new Map<number, Evidence>();
  const of = (number: number) => found.get(number) ?? found.set(number, noEvidence()).get(number)!;
  const read = <Tuple extends unknown[]>(number: SQLiteColumn, ...rest: SQLWrapper[]) =>
    readTuples<Tuple>(
      db,
      [number, ...rest],
      sql`from ${number.table} where ${number} in ${valueList(numbers)}`
    );

  if (held.length > 0) {
    type Listed = [number, number, Figure, Mode | null, Figure, Figure, Figure, Figure];
    // prettier-ignore
    for (const t of await read<Listed>(l.policyNo, l.statementId, l.fup, l.mode, l.premium, l.dueCount, l.commission, l.ppt)) {
      of(t[0]).listings.push({ list: byId.get(t[1])!, fup: t[2], mode: t[3], premium: t[4], dueCount: t[5], commission: t[6], ppt: t[7] });
    }
    type Billed = [number, number, number, Day, Day, number, number, Figure];
    // prettier-ignore
    for (const t of await read<Billed>(r.policyNo, r.statementId, r.id, r.dueDate, r.paidOn, r.premium, r.commission, r.ppt)) {
      of(t[0]).receipts.push({ dueDate: t[3], paidOn: t[4], premium: t[5], commission: t[6], ppt: t[7], bill: byId.get(t[1])!, id: t[2], row: null });
    }
  }
  type Paid = [number, number, Day, Day, PaymentSource, Day, number, Mode | null];
  // prettier-ignore
  const runs = await read<Paid>(y.policyNo, y.id, y.fromDue, y.untilDue, y.source, y.knownOn, markedAmount, markedMode);
  for (const t of runs.sort((a, b) => a[1] - b[1])) {
    const terms = t[7] ? { amount: t[6], mode: t[7] } : undefined;
    const run = { fromDue: t[2], untilDue: t[3], source: t[4], knownOn: t[5], terms };
    if (run.source === 'terms') (of(t[0]).formerTerms ??= []).unshift(run);
    else of(t[0]).runs.push(run);
  }
  return found;
}

type AfterChunk = (rows: number) => Promise<void>;

const insertAll = <Item>(
  db: Db,
  columns: SQLiteColumn[],
  items: readonly Item[],
  valuesOf: (item: Item) => unknown[],
  afterChunk?: AfterChunk
) =>
  insertRows(db, {
    table: columns[0]!.table,
    columns,
    items,
    valuesOf,
    onConflict: sql``,
    afterChunk,
  });

/** Receipts and payments come back under new ids, because theirs may have been used again. */
const keptColumns = (table: SQLiteTable): SQLiteColumn[] =>
  Object.values(getTableColumns(table)).filter(({ name }) => table === statements || name !== 'id');

/** Deletes rows, and returns them so that `undoEvidence` can put them back. */
async function take(db: Db, table: SQLiteTable, where: SQL) {
  const rows = await readTuples(db, keptColumns(table), sql`from ${table} where ${where}`);
  if (rows.length > 0) await db.delete(table).where(where);
  return rows;
}

/** Stores a sync's lists and bills. Returns the rows that they replace. */
export async function writeEvidence(
  db: Db,
  evidence: NewEvidence,
  syncId: number,
  afterChunk: AfterChunk
) {
  const moved = evidence.receipts.flatMap(({ id }) => id ?? []);
  const taken = await take(db, r, sql`${r.id} in ${valueList(moved)}`);
  for (const statement of evidence.statements)
    await db.insert(statements).values({ ...statement, syncId });
  // prettier-ignore
  await insertAll(
    db, [l.policyNo, l.statementId, l.fup, l.mode, l.premium, l.dueCount, l.commission, l.ppt], evidence.listings,
    ({ number, listing: o }) => [number, o.list.id, o.fup, o.mode, o.premium, o.dueCount, o.commission, o.ppt],
    afterChunk
  );
  // prettier-ignore
  await insertAll(
    db, [r.policyNo, r.dueDate, r.paidOn, r.premium, r.commission, r.month, r.holderName, r.planNo, r.ppt, r.doc, r.statementId, r.syncId], evidence.receipts,
    ({ bill, row }) => {
      const o = row!;
      return [Number(o.policyNo), o.dueDate, o.paidOn, o.premium, o.commission, bill.month ?? monthOf(o.paidOn), o.holderName, o.planNo, o.ppt, o.doc, bill.id, syncId];
    },
    afterChunk
  );
  const isEmptied = and(
    eq(statements.kind, 'commissionBill'),
    eq(statements.isWhole, false),
    sql`${statements.id} not in (select ${r.statementId} from ${r})`
  )!;
  return {
    receipts: taken,
    statements: moved.length > 0 ? await take(db, statements, isEmptied) : [],
  };
}

export interface NumberedRun {
  number: number;
  run: PaidRun;
}

// prettier-ignore
export const writeRuns = (db: Db, runs: NumberedRun[], syncId: number | null, afterChunk?: AfterChunk) =>
  insertAll(
    db, [y.policyNo, y.fromDue, y.untilDue, y.source, y.knownOn, y.syncId, y.marked], runs,
    ({ number, run }) => [number, run.fromDue, run.untilDue, run.source, run.knownOn, syncId, run.terms && JSON.stringify(run.terms)],
    afterChunk
  );

/** Takes out the payments of these policies that lie at or past their FUP, and returns them. */
export const takeUnpaidRuns = (db: Db, numbers: number[]) =>
  take(
    db,
    y,
    sql`${y.policyNo} in ${valueList(numbers)}
      and ${y.fromDue} / 100 >= (select fup / 100 from policies where policies.policy_no = payments.policy_no)`
  );

/** Removes all that a sync stored here, and puts back what it took. */
export async function undoEvidence(db: Db, syncId: number, takings: SyncTakings | null) {
  const own = db
    .select({ id: statements.id })
    .from(statements)
    .where(eq(statements.syncId, syncId));
  if ((await own).length > 0) {
    await db.delete(l).where(sql`${l.statementId} in ${own}`);
    await db.delete(r).where(eq(r.syncId, syncId));
    await db.delete(statements).where(eq(statements.syncId, syncId));
  }
  await db.delete(y).where(eq(y.syncId, syncId));
  for (const [table, rows] of [
    [statements, takings?.statements],
    [r, takings?.receipts],
    [y, takings?.payments],
  ] as const)
    await insertAll(db, keptColumns(table), rows ?? [], (row) => row);
}

/** An id that no stored row of an earlier sync has. */
export async function nextSyncId(db: Db) {
  const [row] = await db.values<[number]>(
    sql`select 1 + max((select coalesce(max(${statements.syncId}), 0) from ${statements}), (select coalesce(max(${y.syncId}), 0) from ${y}))`
  );
  return row![0];
}
