import { Column, is, sql, type SQL } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';
import type { Day, Policy } from '@/types/policy-types';
import type { Db } from './connection';
import { policyColumns } from './policy-sql';
import { policies } from './schema/policies';

// drizzle's `select` spells out a policy's forty columns for every query, and checks the kind of
// every cell, which costs more than SQLite's answer. Here that is worked out once a day.

function shapeOn(today: Day) {
  const fields: Record<keyof Policy, Column | SQL> = policyColumns(today);
  const list = sql.join(Object.values(fields), sql`, `).inlineParams();
  return {
    today,
    list: sql.raw(new SQLiteAsyncDialect().sqlToQuery(list).sql),
    cells: Object.entries(fields).map(([key, field]) => ({
      key,
      column: is(field, Column) ? field : null,
    })),
  };
}

let shape: ReturnType<typeof shapeOn> | undefined;

/** Whole policies. `rest` starts at `where`. */
export async function selectPolicies(db: Db, today: Day, rest: SQL) {
  if (shape?.today !== today) shape = shapeOn(today);
  const { list, cells } = shape;
  const rows = await db.values<unknown[]>(sql`select ${list} from ${policies} ${rest}`);
  return rows.map((row) => {
    const policy: Record<string, unknown> = {};
    cells.forEach(({ key, column }, place) => {
      const value = row[place];
      policy[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return policy as unknown as Policy;
  });
}
