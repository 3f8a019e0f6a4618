import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { FIELDS } from '@/constants/fields';
import type { ChangeFlag, PolicyFacts } from '@/types/policy-types';
import { chunksOf } from '@/utils/pacing';
import { BULK_ROWS, insertRows, readTuples, valueList } from './bulk';
import type { Db } from './connection';
import { derivedColumns, readRateCard } from './policy-table';
import { policies } from './schema/policies';

/** Differs whenever a policy has been added, changed or deleted. */
export async function readBookStamp(db: Db) {
  return String(
    await db.values(
      sql`select count(*), total(${policies.updatedAt} % 1000000007), total(${policies.fup}) from ${policies}`
    )
  );
}

/** The stored facts of these policies by number, among those that meet `where`. */
export async function readFacts(db: Db, numbers: number[], where: SQL = sql`true`) {
  const tuples = await readTuples(
    db,
    FIELDS.map((field) => policies[field]),
    sql`from ${policies} where ${policies.policyNo} in ${valueList(numbers)} and ${where}`
  );
  const found = new Map<number, PolicyFacts>();
  for (const tuple of tuples) {
    const facts: Record<string, unknown> = {};
    FIELDS.forEach((field, index) => (facts[field] = tuple[index]));
    const number = facts.policyNo as number;
    facts.policyNo = policies.policyNo.mapFromDriverValue(number);
    found.set(number, facts as unknown as PolicyFacts);
  }
  return found;
}

const KEPT_BY_SYNC = ['policyNo', 'id', 'contactId', 'contactName', 'notes'];

const OVERWRITE = sql.raw(
  `on conflict (policy_no) do update set ${Object.entries(getTableColumns(policies))
    .filter(([key]) => !KEPT_BY_SYNC.includes(key))
    .map(([, { name }]) => `${name} = excluded.${name}`)
    .join(', ')}`
);

/** Adds policies, or overwrites the facts of those whose numbers are in the book. */
export async function writeFacts(
  db: Db,
  facts: readonly PolicyFacts[],
  marks: { changeFlag?: ChangeFlag; isSample?: boolean },
  afterChunk?: (rows: number) => Promise<void>
) {
  const rates = await readRateCard(db);
  const updatedAt = Date.now();
  // In key order the table only ever grows at its end.
  const sorted = [...facts].sort((a, b) => (a.policyNo < b.policyNo ? -1 : 1));
  for (const chunk of chunksOf(sorted, BULK_ROWS)) {
    const rows = chunk.map((policy) => ({
      ...policy,
      ...derivedColumns(policy, rates),
      ...marks,
      id: randomUUID(),
      updatedAt,
    }));
    await insertRows(db, policies, rows, OVERWRITE);
    await afterChunk?.(chunk.length);
  }
}
