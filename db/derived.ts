import { sql } from 'drizzle-orm';
import { withFup } from '@/rules/policies/installments';
import { chunksOf } from '@/utils/pacing';
import { BULK_ROWS, readOrdered } from './bulk';
import { settleClients } from './client-placing';
import type { Db } from './connection';
import { derivedColumns, readRateCard } from './policy-table';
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
  const settings = sql.raw(
    DERIVED.map((name, at) => `${p[name].name} = value ->> ${at + 1}`).join()
  );
  for (const chunk of chunksOf(numbers, BULK_ROWS)) {
    const rows = Array.from(await readFacts(db, chunk), ([number, stored]) => {
      const facts = withFup(stored, stored.statedFup);
      const derived = { ...derivedColumns(facts, rates), fup: facts.fup };
      return [number, ...DERIVED.map((name) => derived[name])];
    });
    await db.run(
      sql`update ${p} set ${settings} from json_each(${JSON.stringify(rows)}) where ${p.policyNo} = value ->> 0`
    );
  }
  await settleClients(db, numbers);
}
