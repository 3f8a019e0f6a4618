import { sql } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { readRates, refreshCommissions } from '@/db/policy-table';
import { commissionRates } from '@/db/schema/rates';
import { bandsProblem, type RateBand } from '@/rules/insight/rate-bands';
import { AgentError } from '@/utils/errors';

export interface RateTable {
  /** Null for the default rates. */
  planNo: number | null;
  bands: RateBand[];
}

const ofPlan = (planNo: number | null) => sql`${commissionRates.planNo} is ${planNo}`;

/** The default rates, then each plan's own. */
export const listRateTables = () =>
  readBook(async (db): Promise<RateTable[]> => {
    const rates = await readRates(db);
    return [...new Set(rates.map(({ planNo }) => planNo))]
      .sort((a, b) => (a ?? 0) - (b ?? 0))
      .map((planNo) => ({ planNo, bands: rates.filter((rate) => rate.planNo === planNo) }));
  });

async function writeRates(db: Db, { planNo, bands }: RateTable) {
  await db.delete(commissionRates).where(ofPlan(planNo));
  if (bands.length > 0) {
    await db.insert(commissionRates).values(bands.map((band) => ({ ...band, planNo })));
  }
  await refreshCommissions(db);
}

/** With `isNew`, it refuses to replace rates that the plan already has. */
export async function saveRates(table: RateTable, isNew = false) {
  const problem = bandsProblem(table.bands);
  if (problem) throw new AgentError(problem);
  await changeBook(async (db) => {
    if (isNew && (await db.$count(commissionRates, ofPlan(table.planNo))) > 0) {
      throw new AgentError(`Plan ${table.planNo} already has its own rates. Edit those instead.`);
    }
    await writeRates(db, table);
  });
}

/** A plan goes back to the default rates, and the default rates to the bundled ones. */
export const resetRates = (planNo: number | null) =>
  changeBook((db) => writeRates(db, { planNo, bands: [] }));
