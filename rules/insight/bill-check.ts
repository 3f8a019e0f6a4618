import type { RatedRow } from '@/types/bill-types';
import type { Day, Month, Paise } from '@/types/policy-types';
import { addMonths, dateOf, monthOf } from '@/utils/days';
import { commissionAt, rateFor, type RateCard } from '../policies/commission';
import { billedYear, BILLS_A_MONTH } from './receipts';

const TOLERANCE: Paise = 100;
const LAST_DATE_OF_FIRST_BILL = 15;

/**
 * The commission that a row should carry, where it is more than ₹1 from what it does. It is worked
 * out on the row's own premium, so a later change of premium raises nothing.
 */
export function differenceOf(row: RatedRow, rates: RateCard) {
  const basisPoints = rateFor(row, billedYear(row.doc, row.dueDate), rates);
  const commission = Math.sign(row.premium) * commissionAt(Math.abs(row.premium), basisPoints);
  return Math.abs(commission - row.commission) > TOLERANCE ? { commission, basisPoints } : null;
}

/** Bills numbered on from one month to the next, so that they subtract. */
export const billNumber = (month: Month, batch: number) => month * BILLS_A_MONTH + batch - 1;

const billFor = (day: Day) =>
  billNumber(monthOf(day), dateOf(day) > LAST_DATE_OF_FIRST_BILL ? 2 : 1);

/**
 * Whether the book holds every bill that could carry an installment's commission: from a month before
 * it fell due, since premiums are paid early, to the second bill after it was known to be paid.
 */
export function holdsBillsFor(dueDate: Day, paidBy: Day, held: ReadonlySet<number>) {
  const last = billFor(Math.max(dueDate, paidBy)) + 1;
  for (let bill = billFor(addMonths(dueDate, -1)); bill <= last; bill++)
    if (!held.has(bill)) return false;
  return true;
}
