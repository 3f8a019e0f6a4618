import { min, sql, type SQL } from 'drizzle-orm';
import { keptRead, readBook, type Db } from '@/db/connection';
import { filterSql } from '@/db/policy-sql';
import { readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { entryWalker } from '@/rules/insight/entries';
import { openLedger } from '@/rules/insight/ledger';
import { needsOf, RECEIVED, VIEWS } from '@/rules/insight/measures';
import {
  passedPart,
  presetRange,
  rangeProblem,
  splitRange,
  yearEarlier,
} from '@/rules/insight/periods';
import {
  MEASURES,
  type InsightTable,
  type InsightView,
  type Measure,
  type Period,
} from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { AgentError } from '@/utils/errors';
import { scanBook } from './book-scan';
import { readBillCover, readIncome } from './income-service';

const MOST_UNFOLDED_MONTHS = 24;
/** An import removes the samples, so they are never in a book larger than this. */
const LARGEST_SAMPLE_BOOK = 1000;

async function readRange(db: Db, period: Period, today: Day): Promise<DayRange> {
  if (typeof period !== 'string') {
    const problem = rangeProblem(period);
    if (problem) throw new AgentError(problem);
    return period;
  }
  if (period !== 'allTime') return presetRange(period, today);
  const [first] = await db.select({ doc: min(policies.doc) }).from(policies);
  return presetRange(period, today, first?.doc ?? today);
}

/** Whether any policy meets `where`, and whether the book holds samples. */
export async function readBookState(db: Db, where?: SQL) {
  const [row] = await db.values<[number, number]>(sql`select
    exists (select 1 from ${policies} where ${where ?? sql`true`}),
    exists (select 1 from (select ${policies.isSample} from ${policies} limit ${LARGEST_SAMPLE_BOOK}) where is_sample)`);
  return { hasPolicies: row![0] === 1, hasSamples: row![1] === 1 };
}

/** The month table of these measures, with its totals and their comparison, from one pass. */
async function readInsight(
  db: Db,
  period: Period,
  filter: PolicyFilter,
  today: Day,
  measures: readonly Measure[]
): Promise<InsightTable> {
  const range = await readRange(db, period, today);
  const soFar = passedPart(range, today);
  const earlier = soFar && yearEarlier(soFar);
  const span = { from: (earlier ?? range).from, to: range.to };
  const needs = needsOf(measures);
  const where = filterSql(filter, today);
  const { enter, figuresOf } = openLedger(span);

  const { hasPolicies, hasSamples } = await readBookState(db, where);
  const walk = { range: span, needs, today, rates: await readRateCard(db) };
  await scanBook(db, walk, where, entryWalker(walk, enter));
  const income = needs.received ? await readIncome(db, span, filter, today) : [];
  for (const { day, commission } of income) enter(RECEIVED, day, 0, 0, commission);
  const coverOf = needs.received ? await readBillCover(db, span, today) : null;

  const summed = (part: DayRange) => ({
    range: part,
    figures: figuresOf(part, measures),
    bills: coverOf?.(part) ?? null,
  });
  const rowsBy = (unit: 'month' | 'year') =>
    splitRange(range, unit).map((row) => ({ ...row, ...summed(row.range) }));
  const months = rowsBy('month');
  return {
    range,
    filter,
    today,
    months,
    years: months.length > MOST_UNFOLDED_MONTHS ? rowsBy('year') : null,
    total: summed(range),
    soFar: soFar && summed(soFar),
    yearEarlier: earlier && summed(earlier),
    isEmpty: !hasPolicies && income.length === 0,
    hasSamples,
  };
}

export const loadInsight = (
  period: Period,
  filter: PolicyFilter,
  today: Day,
  measures: readonly Measure[] = MEASURES
) => readBook((db) => readInsight(db, period, filter, today, measures));

/** One for each view, so that going back to a view costs nothing. */
const keptViews: Partial<Record<InsightView, typeof readInsight>> = {};

/** Only what one view of the table shows. */
export async function loadView(
  view: InsightView,
  period: Period,
  filter: PolicyFilter,
  today: Day
) {
  const read = (keptViews[view] ??= keptRead(readInsight));
  const measures = [...VIEWS[view].columns, ...VIEWS[view].others];
  return { view, ...(await readBook((db) => read(db, period, filter, today, measures))) };
}

export type ViewTable = Awaited<ReturnType<typeof loadView>>;
