import { eq, isNotNull, sql } from 'drizzle-orm';
import DEFAULT_RATES from '@/constants/commission-rates.json';
import { commissionAtFup, makeRateCard, type RateCard } from '@/rules/policies/commission';
import { foldLowerCase } from '@/rules/policies/search';
import { statusTimeline } from '@/rules/policies/status';
import type {
  CommissionRate,
  Day,
  Paise,
  Policy,
  PolicyFacts,
  StoredPolicy,
} from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { valueList } from './bulk';
import type { Db } from './connection';
import { selectPolicies } from './policy-rows';
import { storedColumns } from './policy-sql';
import { readTerms } from './policy-terms';
import { policies } from './schema/policies';
import { commissionRates } from './schema/rates';

export async function readRates(db: Db): Promise<CommissionRate[]> {
  const own = await db.select().from(commissionRates).orderBy(commissionRates.fromYear);
  return own.some((rate) => rate.planNo === null) ? own : [...DEFAULT_RATES, ...own];
}

export const readRateCard = async (db: Db) => makeRateCard(await readRates(db));

/** The columns that are worked out from a policy's facts. Every write of the facts includes them. */
export function derivedColumns(facts: PolicyFacts, rates: RateCard) {
  const { baseStatus, lapsedAfter, maturedAfter } = statusTimeline(facts);
  const nameKey = facts.holderName.toLowerCase();
  return {
    searchText: `${foldLowerCase(nameKey)} ${facts.policyNo}`,
    nameKey,
    baseStatus,
    lapsedAfter,
    maturedAfter,
    commissionAtFup: commissionAtFup(facts, rates),
  };
}

export async function readPolicy(db: Db, id: string, today: Day): Promise<Policy | undefined> {
  return (await selectPolicies(db, today, sql`where ${eq(policies.id, id)}`))[0];
}

/** The policies with these numbers, in the order given. */
export async function readPolicies(
  db: Db,
  numbers: readonly (number | string)[],
  today: Day
): Promise<Policy[]> {
  const wanted = numbers.map(Number);
  const rows = await selectPolicies(
    db,
    today,
    sql`where ${policies.policyNo} in ${valueList(wanted)}`
  );
  const byNumber = new Map(rows.map((row) => [Number(row.policyNo), row]));
  return wanted.flatMap((number) => byNumber.get(number) ?? []);
}

/** Applies a change that the agent made by hand. */
export async function editPolicy(db: Db, id: string, change: Partial<StoredPolicy>) {
  const stored = await db.select(storedColumns).from(policies).where(eq(policies.id, id)).get();
  if (!stored) throw new AgentError('That policy is no longer in the book.');
  const derived = derivedColumns({ ...stored, ...change }, await readRateCard(db));
  await db
    .update(policies)
    .set({ ...change, ...derived, isHandEdited: true, updatedAt: Date.now() })
    .where(eq(policies.id, id));
}

/** Brings every policy's stored commission in line with the rates. Call it when they change. */
export async function refreshCommissions(db: Db) {
  const rates = await readRateCard(db);
  const p = policies;
  const rows = await readTerms<[Paise, PolicyFacts['statedStatus']]>(db, isNotNull(p.fup), [
    p.commissionAtFup,
    p.statedStatus,
  ]);
  const changed = rows.flatMap((terms) => {
    const now = commissionAtFup({ ...terms, statedStatus: terms.more[1] }, rates);
    return now === terms.more[0] ? [] : [[terms.number, now]];
  });
  await db.run(
    sql`update ${p} set commission_at_fup = value ->> 1 from json_each(${JSON.stringify(changed)}) where ${p.policyNo} = value ->> 0`
  );
}
