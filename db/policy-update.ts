import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { RateCard } from '@/rules/policies/commission';
import type { PolicyFacts } from '@/types/policy-types';
import { literal } from './bulk';
import type { Db } from './connection';
import { derivedColumns } from './policy-table';
import { policies } from './schema/policies';

// prettier-ignore
const PAYING = [
  'statedFup', 'fup', 'statedStatus', 'mode', 'installmentPremium', 'firstYearRate', 'earlyRate', 'laterRate',
] as const;
const FOLLOWING = ['baseStatus', 'lapsedAfter', 'maturedAfter', 'commissionAtFup'] as const;

/**
 * Sets only these columns, which spares the indexes of the others, and only on policies where one of
 * them differs. Each row is a policy's number and then its raw values.
 */
export async function updateColumns(db: Db, columns: SQLiteColumn[], rows: unknown[][]) {
  if (rows.length === 0) return;
  const names = sql.raw(columns.map(({ name }) => name).join());
  const values = sql.raw(columns.map((_, at) => `column${at + 2}`).join());
  const given = sql.raw(rows.map((row) => row.map(literal).join()).join('),('));
  await db.run(
    sql`update ${policies} set (${names}) = (${values}) from (values (${given}))
      where ${policies.policyNo} = column1 and (${names}) is not (${values})`
  );
}

/** Whether a change is only to what a policy pays, and so leaves it with its client. */
export const isPayingChange = (change: Partial<PolicyFacts>) =>
  Object.keys(change).every((name) => (PAYING as readonly string[]).includes(name));

/** Saves policies in the book that have had only such changes. It takes half the time of `writeFacts`. */
export function writePaying(db: Db, changed: readonly PolicyFacts[], rates: RateCard) {
  const updatedAt = Date.now();
  const rows = changed.map((facts) => {
    const derived = derivedColumns(facts, rates);
    const row: unknown[] = [Number(facts.policyNo), updatedAt];
    return row.concat(
      PAYING.map((name) => facts[name]),
      FOLLOWING.map((name) => derived[name])
    );
  });
  const names = ['updatedAt', ...PAYING, ...FOLLOWING] as const;
  return updateColumns(
    db,
    names.map((name) => policies[name]),
    rows
  );
}
