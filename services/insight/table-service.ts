import { count, min, sql, type SQL } from 'drizzle-orm';
import { readBook, type Db } from '@/db/connection';
import { filterSql } from '@/db/policy-sql';
import { readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { openLedger } from '@/rules/insight/ledger';
import { entryWalker } from '@/rules/insight/measures';
import {
  passedPart,
  presetRange,
  rangeProblem,
  splitRange,
  yearEarlier,
} from '@/rules/insight/periods';
import type { InsightTable, Period } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { AgentError } from '@/utils/errors';
import { scanBook } from './book-scan';

const MOST_UNFOLDED_MONTHS = 24;

async function readRange(period: Period, today: Day): Promise<DayRange> {
  if (typeof period !== 'string') {
    const problem = rangeProblem(period);
    if (problem) throw new AgentError(problem);
    return period;
  }
  if (period !== 'allTime') return presetRange(period, today);
  const [first] = await readBook((db) => db.select({ doc: min(policies.doc) }).from(policies));
  return presetRange(period, today, first?.doc ?? today);
}

async function readBookCounts(db: Db, where: SQL | undefined) {
  const [counts] = await db
    .select({
      policies: count(),
      withoutSumAssured: sql<number>`count(*) - count(${policies.sumAssured})`,
    })
    .from(policies)
    .where(where);
  return counts!;
}

/** The month table with its totals and their comparison, from one pass over the book. */
export async function loadInsight(
  period: Period,
  filter: PolicyFilter,
  today: Day
): Promise<InsightTable> {
  const range = await readRange(period, today);
  const soFar = passedPart(range, today);
  const span = { from: soFar ? yearEarlier(soFar).from : range.from, to: range.to };
  const { enter, figuresOf } = openLedger(span);
  const where = filterSql(filter, today);
  const { visited, book } = await readBook(async (db) => {
    const walk = entryWalker(span, await readRateCard(db), enter);
    const scan = await scanBook(db, span, where, today, walk);
    return { ...scan, book: await readBookCounts(db, where) };
  });
  await visited;

  const summed = (part: DayRange) => ({ range: part, figures: figuresOf(part) });
  const rowsBy = (unit: 'month' | 'year') =>
    splitRange(range, unit).map((row) => ({ ...row, ...summed(row.range) }));
  const months = rowsBy('month');
  return {
    range,
    filter,
    today,
    months,
    years: months.length > MOST_UNFOLDED_MONTHS ? rowsBy('year') : null,
    totals: figuresOf(range),
    comparison: soFar && { soFar: summed(soFar), yearEarlier: summed(yearEarlier(soFar)) },
    book,
  };
}
