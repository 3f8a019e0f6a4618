import type { Day, Installment, Month, Paise, PolicyFacts } from '@/types/policy-types';
import type { PaidRun } from '@/types/statement-types';
import type { Evidence, HeldListing } from '@/types/sync-types';
import { addMonths, dateOf, dayIn, monthOf } from '@/utils/days';
import { listedMonth } from '../import/sync/listed-terms';
import { standingReceipts } from '../import/sync/receipts';
import { closingMonth, isFupUnknown, paidUntil, STEP_MONTHS } from './installments';

// A policy holds only its present mode and premium. What it paid before a change is pieced together
// from the bills, lists and payments that recorded an installment, and from the terms that it once had.

export interface PaidPremium extends Installment {
  /** Null stands for all that fell from `date` to `lastDate`, where the mode changed on an unknown day. */
  amount: Paise | null;
  lastDate: Day;
  /** Nothing confirms the amount, which is that of a neighbouring installment. */
  isEstimate: boolean;
}

interface Terms {
  premium: Paise;
  /** The months that one premium pays for. */
  step: number;
}

interface Recorded extends Terms {
  month: Month;
  source: 'bill' | 'list' | 'book';
}

const STEPS = [1, 3, 6, 12];
/** A mode's rebate or loading moves the yearly premium by less than this share. */
const MODE_SPREAD = 0.1;

const isSame = (a: Terms, b: Terms) => a.premium === b.premium && a.step === b.step;

/** The step of the mode in which `billed` would be the premium of a policy that now pays `premium`. */
export const stepOfPremium = (billed: Paise, premium: Paise, step: number) =>
  STEPS.find((other) => Math.abs((billed * step) / (premium * other) - 1) <= MODE_SPREAD);

/**
 * The last installment paid before a change of mode or premium, to be kept. New terms at the same FUP
 * are a correction, unless they are the same cover in another mode.
 */
export function formerTerms(before: PolicyFacts, after: PolicyFacts, today: Day): PaidRun[] {
  const { doc, fup, mode, installmentPremium: amount } = before;
  if (fup === null || (mode === after.mode && amount === after.installmentPremium)) return [];
  const [step, newStep] = [STEP_MONTHS[mode], STEP_MONTHS[after.mode]];
  const moved = paidUntil(after) - monthOf(fup);
  const isNewMode =
    step !== newStep && stepOfPremium(amount, after.installmentPremium, newStep) === step;
  if (doc !== after.doc || after.mode === 'SGL' || moved < (isNewMode ? 0 : 1)) return [];
  const fromDue = addMonths(fup, -step);
  return [{ fromDue, untilDue: fup, source: 'terms', knownOn: today, terms: { amount, mode } }];
}

/** What the book held as paid and then what the lists asked for, the weakest word first. */
function statedInstallments(policy: PolicyFacts, evidence: Evidence) {
  const { formerTerms: former = [], runs, listings } = evidence;
  const found: Recorded[] = [];
  const add = (first: Day, count: number, terms: Omit<Recorded, 'month'>) => {
    for (let at = 0; at < count; at++)
      found.push({ ...terms, month: monthOf(first) + at * terms.step });
  };
  for (const { fromDue, untilDue, terms } of [...former, ...runs]) {
    if (!terms) continue;
    const step = STEP_MONTHS[terms.mode];
    const months = Math.min(monthOf(untilDue), closingMonth(policy)) - monthOf(fromDue);
    const count = Math.ceil(months / step);
    add(fromDue, count, { premium: Math.round(terms.amount / count), step, source: 'book' });
  }
  const age = (row: HeldListing) => listedMonth(row) - (row.list.isSuperseded ? 0.5 : 0);
  for (const { fup, mode, premium, dueCount } of [...listings].sort((a, b) => age(a) - age(b))) {
    if (fup && mode && premium)
      add(fup, dueCount ?? 1, { premium, step: STEP_MONTHS[mode], source: 'list' });
  }
  return found;
}

/** A bill prints no mode, so that is told from the premium's size and from how often it was paid. */
function billedInstallments({ receipts }: Evidence, present: Terms, stated: readonly Recorded[]) {
  const paid = [...standingReceipts(receipts)].filter(([, { premium }]) => premium > 0);
  return paid.map(([month, { premium }]): Recorded => {
    const possible = STEPS.filter((step) =>
      paid.every(([other, row]) => row.premium !== premium || (other - month) % step === 0)
    );
    const known = [present, ...stated].findLast((terms) => terms.premium === premium);
    const likely = [stepOfPremium(premium, present.premium, present.step), present.step];
    const step = known?.step ?? likely.find((one) => possible.includes(one!)) ?? possible.at(-1)!;
    return { month, premium, step, source: 'bill' };
  });
}

/** Oldest first. A later word replaces any that it overlaps, but a bill's row always stands. */
function recordedInstallments(policy: PolicyFacts, evidence: Evidence, present: Terms) {
  const stated = statedInstallments(policy, evidence);
  let kept: Recorded[] = [];
  for (const next of [...stated, ...billedInstallments(evidence, present, stated)]) {
    const isApart = ({ month, step }: Recorded) =>
      month + step <= next.month || next.month + next.step <= month;
    kept = [...kept.filter((one) => one.source === 'bill' || isApart(one)), next];
  }
  return kept.filter(({ month }) => month >= monthOf(policy.doc)).sort((a, b) => a.month - b.month);
}

/** The months in which the mode can have changed, for both schedules to fit from `from` to `until`. */
function changeMonths(from: Month, until: Month, before: Terms, after: Terms) {
  const months: Month[] = [];
  for (let month = from; month <= until; month += before.step)
    if ((until - month) % after.step === 0) months.push(month);
  return months;
}

/** A policy's paid installments, oldest first, each on the terms of its own day. */
export function paidPremiums(policy: PolicyFacts, evidence: Evidence): PaidPremium[] {
  const { doc, mode, installmentPremium } = policy;
  const [first, end] = [monthOf(doc), paidUntil(policy)];
  const firstReceipt = standingReceipts(evidence.receipts).get(first);
  if (isFupUnknown(policy) && firstReceipt && firstReceipt.premium < 0) return [];

  const present = { premium: installmentPremium, step: STEP_MONTHS[mode] };
  const recorded = recordedInstallments(policy, evidence, present);
  const isConfirmed = (one: Recorded) =>
    isSame(one, present) || recorded.some((row) => row.source !== 'book' && isSame(row, one));
  const paid: PaidPremium[] = [];
  const add = (month: Month, amount: Paise | null, isEstimate: boolean, last = month) =>
    paid.push({
      date: dayIn(month, dateOf(doc)),
      lastDate: dayIn(last, dateOf(doc)),
      policyYear: Math.floor((month - first) / 12) + 1,
      amount,
      isEstimate,
    });
  const addEach = (from: Month, until: Month, { premium, step }: Terms, isEstimate: boolean) => {
    // The book's FUP need not be on DOC's schedule. A recorded installment never overlaps another.
    for (let month = from; month + (until === end ? 1 : step) <= until; month += step)
      add(month, premium, isEstimate);
  };

  /** Fills the months that nothing records, between two terms that are known. */
  function bridge(from: Month, until: Month, before: Terms | undefined, after: Terms) {
    if (from >= until) return;
    if (!before) return addEach(from, until, after, mode !== 'SGL');
    if (before.step === after.step) return addEach(from, until, before, !isSame(before, after));
    const months = changeMonths(from, until, before, after);
    const [earliest, latest] = [months[0] ?? from, months.at(-1) ?? until];
    addEach(from, earliest, before, true);
    const last = Math.max(earliest, latest - Math.min(before.step, after.step));
    if (earliest < latest) add(earliest, null, true, last);
    addEach(latest, until, after, true);
  }

  let from = first;
  let before: Terms | undefined;
  for (const one of recorded) {
    // What a list asked for cannot have been paid if FUP lies within it.
    const isOvertaken = one.source !== 'bill' && one.month + one.step > end;
    if (one.month >= end || (isOvertaken && one.step !== present.step)) continue;
    bridge(from, one.month, before, one);
    add(one.month, one.premium, !isConfirmed(one));
    [from, before] = [one.month + one.step, one];
  }
  bridge(from, end, before, recorded.find(({ month }) => month === end) ?? present);
  return paid;
}
