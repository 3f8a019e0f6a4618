import type { Day, Month } from '@/types/policy-types';
import type { BillPeriod, Statement } from '@/types/statement-types';
import { dateOf, monthOf } from '@/utils/days';
import { formatMonth } from '@/utils/format';

type Dated = Pick<Statement, 'kind' | 'month' | 'batch'>;

/** Bills are drawn on the 15th and at the month's end, and take a few days to reach the portal. */
const DAYS_TO_APPEAR = 3;
const MONTHS_SHOWN = 13;

function latestBill(today: Day): BillPeriod {
  const month = monthOf(today);
  if (dateOf(today) >= 15 + DAYS_TO_APPEAR) return { month, batch: 1 };
  return { month: month - 1, batch: dateOf(today) >= DAYS_TO_APPEAR ? 2 : 1 };
}

const hasList = (held: readonly Dated[], month: Month) =>
  held.some((file) => file.kind === 'dueList' && file.month === month);

/** A bill whose title names no batch is for its whole month. */
const hasBill = (held: readonly Dated[], { month, batch }: BillPeriod) =>
  held.some(
    (file) =>
      file.kind === 'commissionBill' && file.month === month && (file.batch ?? batch) === batch
  );

export const formatBatch = (batch: number) => (batch === 1 ? '1st' : '2nd');

/** Which of this month's due list and the latest bill are not in, with a sentence that says so. */
export function missingFiles(held: readonly Dated[], today: Day) {
  const list = hasList(held, monthOf(today)) ? null : monthOf(today);
  const bill = hasBill(held, latestBill(today)) ? null : latestBill(today);
  const names = [
    list !== null && `due list for ${formatMonth(list)}`,
    bill && `${formatBatch(bill.batch)} commission bill of ${formatMonth(bill.month)}`,
  ].filter(Boolean);
  const verb = names.length > 1 ? 'have' : 'has';
  const message =
    names.length > 0 ? `The ${names.join(' and the ')} ${verb} not been imported.` : null;
  return { list, bill, message };
}

/** `coming` is a bill that the portal does not have yet. */
export type FileState = 'in' | 'missing' | 'coming';

/** This month and the twelve before, newest first, each with its due list and its two bills. */
export function coverage(held: readonly Dated[], today: Day) {
  const latest = latestBill(today);
  const billState = (month: Month, batch: number): FileState => {
    if (hasBill(held, { month, batch })) return 'in';
    return month * 2 + batch > latest.month * 2 + latest.batch ? 'coming' : 'missing';
  };
  return Array.from({ length: MONTHS_SHOWN }, (_, back) => {
    const month = monthOf(today) - back;
    const list: FileState = hasList(held, month) ? 'in' : 'missing';
    return { month, list, bills: [billState(month, 1), billState(month, 2)] as const };
  });
}
