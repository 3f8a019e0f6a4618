import { sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { FIELDS } from '@/constants/fields';
import type { ChangeFlag, PolicyFacts, TypedFields } from '@/types/policy-types';
import type { BookFacts } from '@/types/sync-types';
import { insertRows, readTuples, valueList } from './bulk';
import { writeWithClients } from './client-placing';
import type { Db } from './connection';
import { derivedColumns, readRateCard } from './policy-table';
import { policies } from './schema/policies';
import { statements } from './schema/statements';

/** `stamp` differs whenever a policy or a statement has been added, changed or deleted. */
export async function readBookStamp(db: Db) {
  const [sums] = await db.values(
    sql`select count(*), total(${policies.updatedAt} % 1000000007), total(${policies.fup}),
      (select total(${statements.digest} + ${statements.id}) from ${statements}) from ${policies}`
  );
  return { stamp: String(sums), isEmpty: sums![0] === 0 };
}

// prettier-ignore
const FACTS = [
  ...FIELDS, 'statedFup', 'pptSource', 'details', 'firstYearRate', 'earlyRate', 'laterRate', 'typed',
] as const;

/** The stored facts of these policies by number, among those that meet `where`. */
export async function readFacts(db: Db, numbers: number[], where: SQL = sql`true`) {
  const tuples = await readTuples(
    db,
    FACTS.map((field) => policies[field]),
    sql`from ${policies} where ${policies.policyNo} in ${valueList(numbers)} and ${where}`
  );
  const found = new Map<number, BookFacts>();
  for (const tuple of tuples) {
    const facts: Record<string, unknown> = {};
    FACTS.forEach((field, index) => (facts[field] = tuple[index]));
    facts.details &&= JSON.parse(facts.details as string);
    facts.typed &&= JSON.parse(facts.typed as string);
    const number = facts.policyNo as number;
    facts.policyNo = policies.policyNo.mapFromDriverValue(number);
    found.set(number, facts as unknown as BookFacts);
  }
  return found;
}

const p = policies;

// prettier-ignore
const WRITTEN = [
  p.policyNo, p.id, p.clientId, p.holderName, p.dob, p.phone, p.email, p.planNo, p.term, p.ppt, p.mode,
  p.sumAssured, p.installmentPremium, p.doc, p.fup, p.maturityDate, p.statedStatus,
  p.statedFup, p.pptSource, p.paidBy, p.familyCode, p.details, p.firstYearRate, p.earlyRate, p.laterRate,
  p.searchText, p.nameKey, p.baseStatus, p.lapsedAfter, p.maturedAfter, p.commissionAtFup,
  p.isSample, p.updatedAt, p.changeFlag,
];

/** A policy that is already there keeps its number, id, client and notes, and any stronger flag. */
const OVERWRITE = sql.raw(
  `on conflict (policy_no) do update set ${WRITTEN.slice(3, -1).map(({ name }) => `${name} = excluded.${name}`)},
    change_flag = iif(change_flag = 'None', excluded.change_flag, change_flag)`
);

/** Adds policies, or overwrites the facts of those whose numbers are in the book. `flags` has one for each. */
export async function writeFacts(
  db: Db,
  facts: readonly PolicyFacts[],
  { flags, isSample = false }: { flags?: readonly ChangeFlag[]; isSample?: boolean },
  afterChunk?: (rows: number) => Promise<void>
) {
  if (facts.length === 0) return [];
  const rates = await readRateCard(db);
  const updatedAt = Date.now();
  // One random UUID serves the whole batch, with each policy's number as its last digits. In key
  // order, the table and its index of ids then only ever grow at their ends.
  const idStart = randomUUID().slice(0, -9);
  const order = numberOrder(facts);
  const items = order.map((index) => facts[index]!);
  const valuesOf = (f: PolicyFacts, clientId: number, changeFlag: ChangeFlag = 'None') => {
    const d = derivedColumns(f, rates);
    // prettier-ignore
    return [
      Number(f.policyNo), idStart + f.policyNo, clientId, f.holderName, f.dob, f.phone, f.email, f.planNo, f.term, f.ppt, f.mode,
      f.sumAssured, f.installmentPremium, f.doc, f.fup, f.maturityDate, f.statedStatus,
      f.statedFup, f.pptSource, f.paidBy, f.familyCode, f.details && JSON.stringify(f.details), f.firstYearRate, f.earlyRate, f.laterRate,
      d.searchText, d.nameKey, d.baseStatus, d.lapsedAfter, d.maturedAfter, d.commissionAtFup,
      isSample, updatedAt, changeFlag,
    ];
  };
  return writeWithClients(db, items, (clientIds) => {
    let at = -1;
    return insertRows(db, {
      table: p,
      columns: WRITTEN,
      items,
      valuesOf: (one) => valuesOf(one, clientIds[++at]!, flags?.[order[at]!]),
      onConflict: OVERWRITE,
      afterChunk,
    });
  });
}

/** Saves which fields of each policy are typed, and what files have said of them. */
export async function writeTyped(db: Db, typed: Map<string, TypedFields | null>) {
  if (typed.size === 0) return;
  const rows = Array.from(typed, ([policyNo, fields]) => [Number(policyNo), fields]);
  await db.run(
    sql`update ${p} set typed = value ->> 1 from json_each(${JSON.stringify(rows)}) where ${p.policyNo} = value ->> 0`
  );
}

/** The indexes by policy number. A typed array sorts without calling back, which matters on Hermes. */
function numberOrder(facts: readonly PolicyFacts[]) {
  const places = 2 ** 20;
  const keys = new Float64Array(facts.map(({ policyNo }, index) => +policyNo * places + index));
  keys.sort();
  return facts.map((_, at) => keys[at]! % places);
}
