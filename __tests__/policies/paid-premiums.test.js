import fc from 'fast-check';
import { STEP_MONTHS } from '@/rules/policies/installments';
import { formerTerms, paidPremiums } from '@/rules/policies/paid-premiums';
import { dayIn, monthOf } from '@/utils/days';
import { anyPolicy } from '../support/arbitraries';
import { paidInstallments } from '../support/installments';

const FIRST = monthOf(20200310);
const FACTORS = { YLY: 0.98, HLY: 0.99 / 2, QLY: 1 / 4, MLY: 1 / 12 };
const anyMode = fc.constantFrom(...Object.keys(FACTORS));
const sources = (...kinds) => fc.array(fc.constantFrom(...kinds), { minLength: 72, maxLength: 72 });

/** A policy whose mode changed on an anniversary, and a record of each installment from `kept`. */
function lived([before, after], years, laterYears, kept) {
  const truth = [];
  const end = FIRST + 12 * (years + laterYears);
  const premiumIn = (mode) => Math.round(12_000 * FACTORS[mode]) * 100;
  for (let month = FIRST; month < end;) {
    const mode = month < FIRST + 12 * years ? before : after;
    truth.push({ date: dayIn(month, 10), amount: premiumIn(mode), mode });
    month += STEP_MONTHS[mode];
  }
  const evidence = { listings: [], receipts: [], runs: [] };
  truth.forEach(({ date, amount, mode }, at) => {
    const list = { month: monthOf(date) };
    const untilDue = dayIn(monthOf(date) + STEP_MONTHS[mode], 10);
    if (kept[at] === 'bill')
      evidence.receipts.push({ dueDate: date, paidOn: date, premium: amount });
    if (kept[at] === 'list') evidence.listings.push({ fup: date, mode, premium: amount, list });
    if (kept[at] === 'agent')
      evidence.runs.push({ fromDue: date, untilDue, terms: { amount, mode } });
  });
  const [fup, changed] = [dayIn(end, 10), dayIn(FIRST + 12 * years, 10)];
  const policyAt = (mode, fup) => ({
    doc: 20200310,
    ppt: 20,
    mode,
    installmentPremium: premiumIn(mode),
    fup,
    statedFup: fup,
  });
  // A change of which the book has no trace at all cannot be known.
  const hasTrace = truth.some(({ date }, at) => date < changed && kept[at]);
  if (!hasTrace)
    evidence.formerTerms = formerTerms(policyAt(before, changed), policyAt(after, fup), fup);
  const paid = paidPremiums(policyAt(after, fup), evidence);
  return { paid, truth: truth.map(({ date, amount }) => ({ date, amount })) };
}

const anyLife = (...kinds) =>
  fc
    .tuple(
      fc.tuple(anyMode, anyMode),
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 0, max: 3 }),
      sources(...kinds)
    )
    .map((life) => lived(...life));

test('with no record, they are the schedule’s installments at the present premium', () =>
  fc.assert(
    fc.property(anyPolicy, (policy) => {
      const amount = policy.installmentPremium;
      const scheduled = paidInstallments(policy).map((one) => ({ ...one, amount }));
      expect(paidPremiums(policy, { listings: [], receipts: [], runs: [] })).toMatchObject(
        scheduled
      );
    })
  ));

test('with a record of each, they are what was paid through any change of mode', () =>
  fc.assert(
    fc.property(anyLife('bill', 'list', 'agent'), ({ paid, truth }) => {
      expect(paid).toMatchObject(truth);
    })
  ));

test('with records missing, no year’s total is wrong without being marked', () =>
  fc.assert(
    fc.property(anyLife('bill', 'list', 'agent', null, null, null), ({ paid, truth }) => {
      for (let year = 2019; year <= 2026; year++) {
        const [from, to] = [year * 10_000 + 401, year * 10_000 + 10_331];
        const within = ({ date, lastDate = date }) => lastDate >= from && date <= to;
        const shown = paid.filter(within);
        if (!shown.some(({ isEstimate }) => isEstimate))
          expect(shown).toMatchObject(truth.filter(within));
      }
    }),
    { numRuns: 2000 }
  ));
