import { eq, sql } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { receipts, statements } from '@/db/schema/statements';
import { loadInsight } from '@/services/insight/table-service';
import { COLUMNS } from '@/types/insight-types';
import type { Day, DayRange, Paise } from '@/types/policy-types';
import { toIsoDay } from '@/utils/days';

const readReceived = () =>
  readBook(async (db) => {
    const billed = await db
      .select({ month: statements.month, sum: sql<Paise>`0` })
      .from(statements)
      .where(eq(statements.kind, 'commissionBill'));
    const paid = await db
      .select({ month: receipts.month, sum: sql<Paise>`sum(${receipts.commission})` })
      .from(receipts)
      .groupBy(receipts.month);
    return new Map([...billed, ...paid].map(({ month, sum }) => [month, sum]));
  });

export async function inspectMonths(range: DayRange, today: Day) {
  const { months } = await loadInsight(range, {}, today);
  const received = await readReceived();
  return months.map((row) => ({
    month: toIsoDay(row.range.from).slice(0, 7),
    ...Object.fromEntries(COLUMNS.map((column) => [column, row.figures[column]])),
    commissionReceived: received.get(row.month) ?? null,
  }));
}
