import type { InsightPolicy, Measure } from '@/types/insight-types';
import type { Day, DayRange, Paise } from '@/types/policy-types';
import { addMonths, dateOf, dayIn, monthOf } from '@/utils/days';
import { stageReader } from '../due/dues';
import { commissionOn, type RateCard } from '../policies/commission';
import {
  closingDay,
  eachPaid,
  eachUnpaid,
  isFupUnknown,
  STEP_MONTHS,
} from '../policies/installments';
import { stepOfPremium } from '../policies/paid-premiums';
import * as Kind from './measures';
import { billedYear } from './receipts';

export type EntryVisit = (
  kind: number,
  date: Day,
  policyYear: number,
  amount: Paise,
  commission: Paise
) => void;

/** What a walk covers. Entries that `needs` does not ask for are left out. */
export interface Walk {
  range: DayRange;
  needs: Kind.Needs;
  rates: RateCard;
  today: Day;
}

/**
 * The receipt that stands for the installment due on `date`: one due before the next installment, or
 * an earlier one that, by its size, was paid in a longer mode which reaches this far.
 */
function receiptFor({ receipts, mode, installmentPremium }: InsightPolicy, date: Day) {
  const month = monthOf(date);
  const step = STEP_MONTHS[mode];
  for (let index = 0; index < receipts.length; index++) {
    const receipt = receipts[index]!;
    const { dueDate, premium } = receipt;
    const months = monthOf(dueDate) - month;
    if (premium <= 0 || months >= step) continue;
    if (months >= 0) return receipt;
    if (premium <= installmentPremium) continue;
    if (months + (stepOfPremium(premium, installmentPremium, step) ?? 0) >= step) return receipt;
  }
}

/** With no FUP the first installment is taken as paid, but not once a bill has reversed it. */
const isCancelled = (policy: InsightPolicy) =>
  isFupUnknown(policy) &&
  policy.receipts.some(
    ({ dueDate, premium }) => premium < 0 && monthOf(dueDate) === monthOf(policy.doc)
  );

/**
 * Returns a function that visits a policy's entries, in no order. Its closures are made once, so a
 * walk allocates nothing.
 */
export function entryWalker({ range: { from, to }, needs, rates, today }: Walk, visit: EntryVisit) {
  const stageOf = stageReader(today);
  let policy: InsightPolicy;
  let ratedYear = 0;
  let commission = 0;

  function visitEstimate(kind: number, date: Day, policyYear: number) {
    if (needs.commission && policyYear !== ratedYear) {
      ratedYear = policyYear;
      commission = commissionOn(policy, policyYear, rates);
    }
    visit(kind, date, policyYear, policy.installmentPremium, commission);
  }

  function visitPaid(date: Day, policyYear: number) {
    if (policy.receipts.length > 0 && (receiptFor(policy, date) || isCancelled(policy))) return;
    const kind = policyYear === 1 ? Kind.FIRST_ESTIMATED : Kind.RENEWAL_ESTIMATED;
    visitEstimate(kind, date, policyYear);
  }

  /**
   * A receipt at the book's premium is the book's installment, whatever day its bill gives. One at
   * another premium may be from before a change of mode, so off the schedule it keeps its own date.
   */
  function visitReceipts() {
    const { doc, fup, mode, receipts, installmentPremium } = policy;
    const first = monthOf(doc);
    const step = STEP_MONTHS[mode];
    const paidBefore = monthOf(fup ?? closingDay(policy));
    let taken = -1;
    for (let index = 0; index < receipts.length; index++) {
      const receipt = receipts[index]!;
      const age = monthOf(receipt.dueDate) - first;
      const slot = first + age - (age % step);
      if (receipt.premium <= 0 || age < 0 || slot >= paidBefore) continue;
      const isUsual = receipt.premium === installmentPremium;
      if (isUsual && slot === taken) continue;
      if (isUsual) taken = slot;
      const date = isUsual || age % step === 0 ? dayIn(slot, dateOf(doc)) : receipt.dueDate;
      if (date < from || date > to) continue;
      const kind = age < 12 ? Kind.FIRST_BILLED : Kind.RENEWAL_BILLED;
      visit(kind, date, billedYear(doc, date), receipt.premium, receipt.commission);
    }
  }

  function visitUnpaid(date: Day, policyYear: number) {
    if (policy.status === 'InForce')
      visitEstimate(policyYear === 1 ? Kind.FIRST_UNPAID : Kind.RENEWAL_UNPAID, date, policyYear);
    else if (policyYear > 1) visitEstimate(Kind.RENEWAL_LAPSED, date, policyYear);
  }

  function visitAnniversary() {
    const { doc, fup, mode, ppt, status } = policy;
    const date = addMonths(doc, 12);
    if (date < from || date > to || mode === 'SGL' || ppt < 2) return;
    if (stageOf(date, mode) !== 'PastGrace') return;
    const receipt = receiptFor(policy, date);
    const isPaid =
      fup === null ? !isFupUnknown(policy) || receipt !== undefined : monthOf(fup) > monthOf(date);
    // A death claim or a cancellation is no failure to pay.
    if (!isPaid && status === 'Closed') return;
    const premium = (isPaid && receipt?.premium) || policy.installmentPremium;
    const step = STEP_MONTHS[mode];
    const months = stepOfPremium(premium, policy.installmentPremium, step) ?? step;
    const kind = isPaid ? Kind.ANNIVERSARY_PAID : Kind.ANNIVERSARY_UNPAID;
    visit(kind, date, 2, (premium * 12) / months, 0);
  }

  return (next: InsightPolicy) => {
    policy = next;
    ratedYear = 0;
    const { doc, fup, sumAssured, status } = next;
    if (needs.starts && doc >= from && doc <= to)
      visit(sumAssured === null ? Kind.START_WITHOUT_SUM : Kind.START, doc, 1, sumAssured ?? 0, 0);
    if (needs.firstYear || needs.renewals) {
      eachPaid(next, from, to, visitPaid);
      if (next.receipts.length > 0) visitReceipts();
    }
    // An in-force policy owes all its unpaid installments, a lapsed one those up to today.
    if (needs.unpaid && fup !== null && (status === 'InForce' || status === 'Lapsed'))
      eachUnpaid(next, from, status === 'Lapsed' && today < to ? today : to, visitUnpaid);
    if (needs.anniversaries) visitAnniversary();
  };
}

/** As `entryWalker`, for the entries behind one figure. Their shares add up to it. */
export function shareWalker(
  measure: Measure,
  walk: Walk,
  visit: (date: Day, policyYear: number, share: number, money: Paise, isBilled: boolean) => void
) {
  const { kinds, part } = Kind.DEFINITIONS[measure];
  const isCounted = Array.from({ length: Kind.KINDS }, (_, kind) => kinds.includes(kind));
  return entryWalker(walk, (kind, date, policyYear, amount, commission) => {
    if (!isCounted[kind]) return;
    const money = part === Kind.COMMISSION ? commission : amount;
    const isBilled = kind === Kind.FIRST_BILLED || kind === Kind.RENEWAL_BILLED;
    visit(date, policyYear, part === Kind.COUNT ? 1 : money, money, isBilled);
  });
}
