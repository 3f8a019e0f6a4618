import type { Day, Installment, Mode, Month, Schedule } from '@/types/policy-types';
import { dateOf, dayIn, isMonthEnd, LAST_DAY, monthOf, wholeMonths } from '@/utils/days';

/** Months between installments. A single premium never takes a second step. */
export const STEP_MONTHS: Record<Mode, number> = {
  YLY: 12,
  HLY: 6,
  QLY: 3,
  MLY: 1,
  LTD: 12,
  SGL: 12,
};

type Paying = Pick<Schedule, 'mode' | 'ppt' | 'doc'>;
type Visit = (date: Day, policyYear: number) => void;

/** The first month in which no premium falls any more. */
export const closingMonth = ({ mode, doc, ppt }: Paying): Month =>
  monthOf(doc) + (mode === 'SGL' ? 1 : ppt) * 12;

/** The FUP that a fully paid policy would have. */
export const closingDay = (policy: Paying): Day => dayIn(closingMonth(policy), dateOf(policy.doc));

export const lastInstallmentDay = (policy: Paying): Day =>
  dayIn(closingMonth(policy) - STEP_MONTHS[policy.mode], dateOf(policy.doc));

/** The `fup` that a stated FUP leaves: null when nothing is owed any more. */
export const fupOrSettled = (policy: Paying, fup: Day | null): Day | null =>
  fup === null || policy.mode === 'SGL' || monthOf(fup) >= closingMonth(policy) ? null : fup;

/** A policy with another FUP. Set FUP only through this, which keeps the two in step. */
export const withFup = <Terms extends Paying>(policy: Terms, statedFup: Day | null) => ({
  ...policy,
  statedFup,
  fup: fupOrSettled(policy, statedFup),
});

/** A stopped policy can come with no FUP. Only its first installment is then known to be paid. */
export const isFupUnknown = ({ mode, statedFup }: Pick<Schedule, 'mode' | 'statedFup'>) =>
  statedFup === null && mode !== 'SGL';

export const policyYearOn = (doc: Day, day: Day) => Math.floor(wholeMonths(doc, day) / 12) + 1;

/** A FUP clamped to a short month goes back to its own date, or DOC's, in the months that follow. */
const unpaidDate = ({ doc, fupDate }: Pick<Schedule, 'doc' | 'fupDate'>, fup: Day) =>
  isMonthEnd(fup) ? Math.max(dateOf(fup), fupDate ?? dateOf(doc)) : dateOf(fup);

function walk(
  policy: Paying,
  first: Month,
  date: number,
  end: Month,
  from: Day,
  to: Day,
  visit: Visit
) {
  const step = STEP_MONTHS[policy.mode];
  const skipped = Math.max(0, Math.ceil((monthOf(from) - first) / step));
  const stop = Math.min(end, monthOf(to) + 1);
  const docMonth = monthOf(policy.doc);
  const keepsDocDate = date === dateOf(policy.doc);
  for (let month = first + skipped * step; month < stop; month += step) {
    const day = dayIn(month, date);
    if (day < from || day > to) continue;
    visit(day, keepsDocDate ? (((month - docMonth) / 12) | 0) + 1 : policyYearOn(policy.doc, day));
  }
}

/** Every installment before this month is paid. */
export const paidUntil = (policy: Schedule): Month =>
  policy.fup !== null
    ? monthOf(policy.fup)
    : isFupUnknown(policy)
      ? monthOf(policy.doc) + 1
      : closingMonth(policy);

/** Visits the paid installments dated `from` to `to`, oldest first, without building a list. */
export function eachPaid(policy: Schedule, from: Day, to: Day, visit: Visit) {
  walk(policy, monthOf(policy.doc), dateOf(policy.doc), paidUntil(policy), from, to, visit);
}

/** Visits the unpaid installments dated `from` to `to`, oldest first, without building a list. */
export function eachUnpaid(policy: Schedule, from: Day, to: Day, visit: Visit) {
  const { fup } = policy;
  if (fup !== null)
    walk(policy, monthOf(fup), unpaidDate(policy, fup), closingMonth(policy), from, to, visit);
}

export function unpaidInstallments(policy: Schedule, until: Day = LAST_DAY) {
  const found: Installment[] = [];
  eachUnpaid(policy, policy.doc, until, (date, policyYear) => found.push({ date, policyYear }));
  return found;
}

/** The FUP once `count` more installments are paid: null when that settles the policy. */
export const fupAfterPaying = (policy: Schedule, count: number): Day | null =>
  unpaidInstallments(policy)[count]?.date ?? null;

/** FUP moved to another month on the same schedule. It goes no further than "fully paid". */
export function movedFup(policy: Schedule, month: Month) {
  const date = policy.fup === null ? dateOf(policy.doc) : unpaidDate(policy, policy.fup);
  const statedFup = month < closingMonth(policy) ? dayIn(month, date) : closingDay(policy);
  const isLost = date !== unpaidDate({ doc: policy.doc }, statedFup) && isMonthEnd(statedFup);
  return { statedFup, fup: fupOrSettled(policy, statedFup), fupDate: isLost ? date : null };
}
