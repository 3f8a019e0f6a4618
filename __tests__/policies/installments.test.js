import fc from 'fast-check';
import DEFAULT_RATES from '@/constants/commission-rates.json';
import { commissionOn, makeRateCard } from '@/rules/policies/commission';
import {
  eachPaid,
  fupAfterPaying,
  fupOrSettled,
  policyYearOn,
  STEP_MONTHS,
  unpaidInstallments,
} from '@/rules/policies/installments';
import { statusOn } from '@/rules/policies/status';
import { addMonths } from '@/utils/days';
import { anyDay, anyPolicy } from '../support/arbitraries';
import { paidInstallments } from '../support/installments';

const dates = (installments) => installments.map(({ date }) => date);

test('a monthly policy from 31 January falls due on 28 February, then 31 March', () => {
  const policy = { mode: 'MLY', ppt: 10, doc: 20270131, fup: 20270228 };
  expect(dates(unpaidInstallments(policy, 20270430))).toEqual([20270228, 20270331, 20270430]);
});

test('a 29 February policy has its anniversary on 28 February', () => {
  expect(
    [20250227, 20250228, 20280228, 20280229].map((day) => policyYearOn(20240229, day))
  ).toEqual([1, 2, 4, 5]);
});

test('a FUP equal to DOC plus PPT owes nothing', () => {
  const policy = { mode: 'YLY', ppt: 10, doc: 20150310 };
  expect(fupOrSettled(policy, 20240310)).toBe(20240310);
  expect(fupOrSettled(policy, 20250301)).toBeNull();
});

test('paid and unpaid installments together are the whole schedule, each in its policy year', () => {
  fc.assert(
    fc.property(anyPolicy, (policy) => {
      const step = STEP_MONTHS[policy.mode];
      const whole = Array.from({ length: (policy.ppt * 12) / step }, (_, k) => ({
        date: addMonths(policy.doc, k * step),
        policyYear: Math.floor((k * step) / 12) + 1,
      }));
      expect([...paidInstallments(policy), ...unpaidInstallments(policy)]).toEqual(whole);
    })
  );
});

test('a range gives exactly the installments dated in it', () => {
  fc.assert(
    fc.property(anyPolicy, anyDay(), anyDay(), (policy, from, to) => {
      const seen = [];
      eachPaid(policy, from, to, (date) => seen.push(date));
      expect(seen).toEqual(
        dates(paidInstallments(policy)).filter((date) => date >= from && date <= to)
      );
    })
  );
});

test('paying one by one ends where paying together does', () => {
  fc.assert(
    fc.property(anyPolicy, fc.integer({ min: 1, max: 14 }), (policy, count) => {
      let fup = policy.fup;
      for (let paid = 0; paid < count; paid++) fup = fupAfterPaying({ ...policy, fup }, 1);
      expect(fup).toBe(fupAfterPaying(policy, count));
    })
  );
});

test('the status timeline agrees with the six rules, taken in order', () => {
  const byTheRules = ({ statedStatus, maturityDate, fup }, today) => {
    if (statedStatus === 'Surrendered' || statedStatus === 'Matured') return statedStatus;
    if (maturityDate < today) return 'Matured';
    if (statedStatus === 'PaidUp') return 'PaidUp';
    if (fup === null) return 'InForce';
    return statedStatus === 'Lapsed' || fup < addMonths(today, -6) ? 'Lapsed' : 'InForce';
  };
  fc.assert(
    fc.property(
      anyPolicy,
      anyDay(2026, 2027),
      (policy, today) => statusOn(policy, today) === byTheRules(policy, today)
    ),
    { numRuns: 5000 }
  );
  const endOfFebruary = { statedStatus: null, maturityDate: 20400101, fup: 20270228 };
  expect([20270831, 20270901].map((today) => statusOn(endOfFebruary, today))).toEqual([
    'InForce',
    'Lapsed',
  ]);
});

test('commission rounds down, and a plan’s own rates win', () => {
  const rates = makeRateCard([
    ...DEFAULT_RATES,
    { planNo: 717, fromYear: 1, toYear: 1, basisPoints: 200 },
  ]);
  const on = (planNo, installmentPremium, year) =>
    commissionOn({ planNo, installmentPremium }, year, rates);
  expect([on(714, 200020, 4), on(714, 200019, 4), on(714, 100000, 1), on(714, 100000, 3)]).toEqual([
    10001, 10000, 25000, 7500,
  ]);
  expect([on(717, 100000, 1), on(717, 100000, 2)]).toEqual([2000, 7500]);
});
