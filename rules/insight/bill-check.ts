import type { Expectation, RatedRow, RateOffer } from '@/types/bill-types';
import type { Day, Month, Paise } from '@/types/policy-types';
import { addMonths, dateOf, monthOf } from '@/utils/days';
import { bandOf, commissionAt, rateFor, type RateCard } from '../policies/commission';
import { billedYear, BILLS_A_MONTH } from './receipts';

const TOLERANCE: Paise = 100;
const LAST_DATE_OF_FIRST_BILL = 15;

function differenceAt(row: RatedRow, basisPoints: number): Expectation | null {
  const commission = Math.sign(row.premium) * commissionAt(Math.abs(row.premium), basisPoints);
  if (Math.abs(commission - row.commission) <= TOLERANCE) return null;
  return { commission, basisPoints, planRate: null };
}

/**
 * The commission that a row should carry, where it is more than ₹1 from what it does. It is worked
 * out on the row's own premium, so a later change of premium raises nothing.
 */
export const differenceOf = (row: RatedRow, rates: RateCard) =>
  differenceAt(row, rateFor(row, billedYear(row.doc, row.dueDate), rates));

/**
 * Returns a function that looks at a difference again in the light of the offers, so that an agent
 * whose rates are merely out of date is not told that they were paid short.
 */
export function explainer(all: readonly RateOffer[]) {
  // One row at a rate that nothing else pays could as well be a short payment.
  const offers = all.filter(
    (offer) =>
      offer.rows > 1 ||
      all.some((other) => other !== offer && other.basisPoints === offer.basisPoints)
  );
  const corrected = offers.map(({ policyNos }) => new Set(policyNos));
  return (row: RatedRow, difference: Expectation): Expectation => {
    const band = bandOf(billedYear(row.doc, row.dueDate));
    const offer = offers.find(
      (found, index) =>
        found.planNo === row.planNo &&
        found.band === band &&
        row.doc >= (found.soldFrom ?? 0) &&
        row.doc < (found.soldBefore ?? Infinity) &&
        (row[band] === null || corrected[index]!.has(row.policyNo))
    );
    if (!offer) return difference;
    return differenceAt(row, offer.basisPoints) ?? { ...difference, planRate: offer.basisPoints };
  };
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
