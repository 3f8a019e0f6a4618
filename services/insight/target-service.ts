import { eq } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { targets } from '@/db/schema/targets';
import { presetRange } from '@/rules/insight/periods';
import { targetAddress } from '@/rules/insight/targets';
import { TARGETS, type Target, type Targets } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import { sumFigure } from './figure-service';

export type TargetYear = 'thisYear' | 'calendarYear';

const readTargets = (db: Db, year: DayRange): Promise<Targets | undefined> =>
  db.select().from(targets).where(eq(targets.firstDay, year.from)).get();

/** The financial year, unless the agent has targets only for the calendar year. */
async function readUsualYear(db: Db, today: Day): Promise<TargetYear> {
  const has = (kind: TargetYear) => readTargets(db, presetRange(kind, today));
  return !(await has('thisYear')) && (await has('calendarYear')) ? 'calendarYear' : 'thisYear';
}

/** A year's targets, and what has been done towards each. */
export async function loadTargets(chosen: TargetYear | null, today: Day) {
  const kind = chosen ?? (await readBook((db) => readUsualYear(db, today)));
  const range = presetRange(kind, today);
  const sumOf = (name: Target) => sumFigure(targetAddress(name, range), today);
  const commission = await sumOf('firstYearCommission');
  const done: Record<Target, number> = {
    policies: (await sumOf('policies')).total,
    lives: (await sumOf('lives')).total,
    firstYearPremium: (await sumOf('firstYearPremium')).total,
    firstYearCommission: commission.total,
  };
  const { estimated, hasSamples } = commission;
  const set = await readBook((db) => readTargets(db, range));
  return { kind, range, today, hasSamples, done, estimated: estimated ?? 0, targets: set ?? null };
}

export type YearTargets = Awaited<ReturnType<typeof loadTargets>>;

export const saveTargets = (year: DayRange, chosen: Targets) =>
  changeBook(async (db) => {
    await db.delete(targets).where(eq(targets.firstDay, year.from));
    if (TARGETS.some((name) => chosen[name] !== null))
      await db.insert(targets).values({ ...chosen, firstDay: year.from });
  });
