import { eq } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { planRates } from '@/db/schema/quotes';
import { BUNDLED_PLANS, bundledPlan, overlay, withRates } from '@/rules/calculator/plans';
import { rateChange } from '@/rules/calculator/rate-change';
import { rateDoubt } from '@/rules/calculator/rate-text';
import type { BundledPlan, Plan, PlanRate, RateLoading } from '@/types/quote-types';
import { AgentError } from '@/utils/errors';
import { chunksOf } from '@/utils/pacing';

async function readPlan(db: Db, plan: BundledPlan) {
  const { planNo, age, term, rate } = planRates;
  const loaded = db.select({ age, term, rate }).from(planRates).where(eq(planNo, plan.planNo));
  return withRates(plan, await loaded);
}

export const listPlans = (): Promise<Plan[]> =>
  readBook((db) => Promise.all(BUNDLED_PLANS.map((plan) => readPlan(db, plan))));

const deleteRates = (db: Db, planNo: number) =>
  db.delete(planRates).where(eq(planRates.planNo, planNo));

/** Saves the rates of a file that the agent has previewed. It refuses any that cannot be the plan's. */
export const savePlanRates = (planNo: number, fromFile: PlanRate[], loading: RateLoading) =>
  changeBook(async (db) => {
    const plan = await readPlan(db, bundledPlan(planNo)!);
    const change = rateChange(plan, fromFile, loading);
    if (change.verdict === 'refuse') throw new AgentError(rateDoubt(plan, change)!);
    await deleteRates(db, planNo);
    for (const chunk of chunksOf(overlay(loading === 'add' ? plan.loaded : [], fromFile), 1000))
      await db.insert(planRates).values(chunk.map((rate) => ({ planNo, ...rate })));
  });

export const restoreBundledRates = (planNo: number) => changeBook((db) => deleteRates(db, planNo));
