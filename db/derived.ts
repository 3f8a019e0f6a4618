import { sql } from 'drizzle-orm';
import { withFup } from '@/rules/policies/installments';
import { chunksOf } from '@/utils/pacing';
import { readingAhead } from '@/utils/read-ahead';
import { BULK_ROWS, readOrdered } from './bulk';
import { settleClients } from './client-placing';
import type { Db } from './connection';
import { derivedColumns, readRateCard } from './policy-table';
import { updateColumns } from './policy-update';
import { policies } from './schema/policies';
import { readFacts } from './sync-table';

const DERIVED = [
  'fup',
  'searchText',
  'nameKey',
  'baseStatus',
  'lapsedAfter',
  'maturedAfter',
  'commissionAtFup',
] as const;

/** Works out again all that is stored only for speed. It ends every upgrade, so a rule can change. */
export async function rebuildDerived(db: Db) {
  const p = policies;
  const numbers = await readOrdered<number>(db, p.policyNo, sql`from ${p}`, sql`${p.policyNo}`);
  if (numbers.length === 0) return;
  const rates = await readRateCard(db);
  const columns = DERIVED.map((name) => p[name]);
  for await (const found of readingAhead(chunksOf(numbers, BULK_ROWS), (chunk) =>
    readFacts(db, chunk)
  )) {
    const rows = Array.from(found, ([number, stored]) => {
      const facts = withFup(stored, stored.statedFup);
      const derived = { ...derivedColumns(facts, rates), fup: facts.fup };
      return [number, ...DERIVED.map((name) => derived[name])];
    });
    await updateColumns(db, columns, rows);
  }
  await settleClients(db, numbers);
}
