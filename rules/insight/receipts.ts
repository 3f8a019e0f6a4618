import type { BillCover, BilledAmounts } from '@/types/insight-types';
import type { Day, DayRange, Month } from '@/types/policy-types';
import { dayIn, monthOf } from '@/utils/days';
import { standingReceipts } from '../import/sync/receipts';

/** Of one policy's rows, in order of due date, the one that decides each installment. */
export function decidingReceipts(rows: BilledAmounts[]) {
  // Most policies have one row for each, and are spared the work.
  for (let index = 1; index < rows.length; index++)
    if (monthOf(rows[index]!.dueDate) === monthOf(rows[index - 1]!.dueDate))
      return [...standingReceipts(rows).values()];
  return rows;
}

/** Counted in months, so that a bill's day just before the anniversary is in the new year too. */
export const billedYear = (doc: Day, dueDate: Day) =>
  Math.max(1, Math.floor((monthOf(dueDate) - monthOf(doc)) / 12) + 1);

/** The day on which a row is income: the day it was paid, kept within its bill's month. */
export const incomeDay = (month: Month, paidOn: Day): Day =>
  Math.min(Math.max(paidOn, dayIn(month, 1)), dayIn(month, 31));

export const BILLS_A_MONTH = 2;

/** `titled` counts each month's bills, and `withRows` holds the months that any row is income of. */
export function billCover(
  { from, to }: DayRange,
  titled: ReadonlyMap<Month, number>,
  withRows: ReadonlySet<Month>,
  today: Day
): BillCover {
  const cover = { held: 0, wanted: 0, hasUntitled: false };
  for (let month = monthOf(from); month <= monthOf(to); month++) {
    const held = titled.get(month) ?? 0;
    cover.held += held;
    cover.hasUntitled ||= held === 0 && withRows.has(month);
    if (month < monthOf(today) || held > 0 || withRows.has(month)) cover.wanted += BILLS_A_MONTH;
  }
  return cover;
}

export const hasBill = (cover: BillCover | null) =>
  cover !== null && (cover.held > 0 || cover.hasUntitled);
