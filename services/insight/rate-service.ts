import { and, eq, sql } from 'drizzle-orm';
import { valueList } from '@/db/bulk';
import { changeBook, readBook, type Db } from '@/db/connection';
import { readRates, refreshCommissions } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { commissionRates } from '@/db/schema/rates';
import { bandsProblem, tableTitle, withOffer, type RateTable } from '@/rules/insight/rate-bands';
import type { RateOffer } from '@/types/bill-types';
import { AgentError } from '@/utils/errors';

type TableName = Pick<RateTable, 'planNo' | 'soldFrom'>;

const isOfTable = ({ planNo, soldFrom = null }: TableName) =>
  and(sql`${commissionRates.planNo} is ${planNo}`, sql`${commissionRates.soldFrom} is ${soldFrom}`);

/** The default rates, then each plan's own, oldest sale first. */
async function readRateTables(db: Db) {
  const tables = new Map<string, RateTable>();
  for (const { planNo, soldFrom = null, fromYear, toYear, basisPoints } of await readRates(db)) {
    const key = `${planNo} ${soldFrom}`;
    if (!tables.has(key)) tables.set(key, { planNo, soldFrom, bands: [] });
    tables.get(key)!.bands.push({ fromYear, toYear, basisPoints });
  }
  return [...tables.values()].sort(
    (a, b) => (a.planNo ?? 0) - (b.planNo ?? 0) || (a.soldFrom ?? 0) - (b.soldFrom ?? 0)
  );
}

export const listRateTables = () => readBook(readRateTables);

const insertTable = (db: Db, { planNo, soldFrom, bands }: RateTable) =>
  db.insert(commissionRates).values(bands.map((band) => ({ ...band, planNo, soldFrom })));

/** With `isNew`, it refuses to replace rates that the plan already has. */
export async function saveRates(table: RateTable, isNew = false) {
  const problem = bandsProblem(table.bands);
  if (problem) throw new AgentError(problem);
  await changeBook(async (db) => {
    if (isNew && (await db.$count(commissionRates, isOfTable(table))) > 0) {
      throw new AgentError(`${tableTitle(table)} already has its own rates. Edit those instead.`);
    }
    await db.delete(commissionRates).where(isOfTable(table));
    await insertTable(db, table);
    await refreshCommissions(db);
  });
}

/** A plan goes back to its earlier rates or the defaults, and the defaults to the bundled ones. */
export const resetRates = (table: TableName) =>
  changeBook(async (db) => {
    await db.delete(commissionRates).where(isOfTable(table));
    await refreshCommissions(db);
  });

/** Makes each offer its plan's rate, and the own rate of the policies whose due list disagreed. */
export const takeOffers = (offers: readonly RateOffer[]) =>
  changeBook(async (db) => {
    for (const offer of offers) {
      const tables = await readRateTables(db);
      const own = tables.filter(({ planNo }) => planNo === offer.planNo);
      await db.delete(commissionRates).where(eq(commissionRates.planNo, offer.planNo));
      for (const table of withOffer(own, tables[0]!.bands, offer)) await insertTable(db, table);
      await db
        .update(policies)
        .set({ [offer.band]: offer.basisPoints })
        .where(sql`${policies.policyNo} in ${valueList(offer.policyNos)}`);
    }
    await refreshCommissions(db);
  });
