import fc from 'fast-check';
import { BUNDLED_PLANS, rateFor, termsAt, withRates } from '@/rules/calculator/plans';
import { calculateQuote } from '@/rules/calculator/premium';
import { readQuoteForm } from '@/rules/calculator/quote-form';

const PLANS = BUNDLED_PLANS.map((plan) => withRates(plan));
const planOf = (planNo) => PLANS.find((plan) => plan.planNo === planNo);
const STEP = 5000_00;

const quote = (planNo, request) =>
  calculateQuote(planOf(planNo), {
    ...{ age: 30, term: 25, mode: 'YLY', basis: 'SA', inputAmount: 2_00_000_00 },
    ...request,
  });

const OFFERS = PLANS.flatMap((plan) =>
  plan.rates.flatMap(({ age, term }) => plan.modes.map(({ mode }) => ({ plan, age, term, mode })))
);
const price = ({ plan, ...offer }, basis, inputAmount) =>
  calculateQuote(plan, { ...offer, basis, inputAmount });

describe('the bundled rates', () => {
  const SAMPLES = [
    [714, [15, 25, 35], [14543, 8369, 5949], [14592, 8497, 6213], [14847, 8987, 6958], []],
    [
      715,
      [15, 25, 35],
      [16229, 9339, 6517],
      [16885, 9810, 6968],
      [18012, 10711, 7918],
      [19914, 12397],
    ],
    [
      736,
      [16, 21, 25],
      [17718, 11623, 9908],
      [17767, 11701, 10025],
      [18012, 12054, 10476],
      [18855, 13083, 11682],
    ],
    [
      717,
      [10, 15, 25],
      [77985, 66775, 50255],
      [78010, 66865, 50695],
      [78180, 67335, 52340],
      [78800, 68800, 56160],
    ],
  ].map(([planNo, terms, ...rows]) => ({ planNo, terms, rows }));

  test.each(SAMPLES)(
    'give plan $planNo’s sample premiums to the rupee',
    ({ planNo, terms, rows }) => {
      const single = planNo === 717 && { mode: 'SGL', inputAmount: 1_00_000_00 };
      const premiums = rows.map((row, index) =>
        row.map((_, column) => {
          const request = { age: 20 + 10 * index, term: terms[column], ...single };
          return quote(planNo, request).installmentPremium / 100;
        })
      );
      expect(premiums).toEqual(rows);
    }
  );

  test('never fall with age, and always fall with a longer term', () => {
    const faults = PLANS.flatMap((plan) =>
      plan.rates.filter(({ age, term, rate }) => {
        const longer = plan.terms.find((other) => other > term);
        return (
          rateFor(plan, age + 1, term)?.rate < rate || rateFor(plan, age, longer)?.rate >= rate
        );
      })
    );
    expect(faults).toEqual([]);
  });

  test('are interpolated in age and in 1 / term', () => {
    expect(rateFor(planOf(714), 35, 15)?.rate).toBe(75_10);
    // 74.45 × 3/8 + 43.35 × 5/8
    expect(rateFor(planOf(714), 30, 20)?.rate).toBe(55_01);
  });

  test('cover ages 18 to 50, maturing by 75', () => {
    expect(PLANS.map(({ minAge, maxAge }) => [minAge, maxAge])).toEqual(Array(4).fill([18, 50]));
    expect(termsAt(planOf(714), 50).at(-1)).toBe(25);
  });
});

describe('the three bases', () => {
  test('a round trip returns the sum assured for every plan, age, term and mode', () => {
    const steps = fc.sample(fc.integer({ min: 1, max: 200_000 }), OFFERS.length);
    const faults = OFFERS.filter((offer, index) =>
      [1, 40, steps[index]].some((count) => {
        const { installmentPremium } = price(offer, 'SA', count * STEP);
        return price(offer, 'Premium', installmentPremium).sumAssured !== count * STEP;
      })
    );
    expect(OFFERS.length).toBeGreaterThan(5000);
    expect(faults.map(({ plan, ...offer }) => ({ planNo: plan.planNo, ...offer }))).toEqual([]);
  });

  const anyOffer = fc.nat(OFFERS.length - 1).map((index) => OFFERS[index]);
  const anyAmount = fc.integer({ min: 0, max: 20_00_000_00 });

  test('a premium buys the largest step of cover that it pays for', () => {
    fc.assert(
      fc.property(anyOffer, anyAmount, (offer, budget) => {
        const { sumAssured, installmentPremium } = price(offer, 'Premium', budget);
        expect(sumAssured % STEP).toBe(0);
        expect(installmentPremium).toBeLessThanOrEqual(budget);
        expect(price(offer, 'SA', sumAssured + STEP).installmentPremium).toBeGreaterThan(budget);
      }),
      { numRuns: 500 }
    );
  });

  test('a maturity value is reached by the smallest whole-rupee sum assured', () => {
    fc.assert(
      fc.property(anyOffer, anyAmount, (offer, rupees) => {
        const goal = (rupees + 1) * 100;
        const { sumAssured, maturityValue } = price(offer, 'Maturity', goal);
        expect(maturityValue).toBeGreaterThanOrEqual(goal);
        expect(price(offer, 'SA', sumAssured - 100).maturityValue).toBeLessThan(goal);
      })
    );
    expect(quote(714, { basis: 'Maturity', inputAmount: 10_00_000_00 }).sumAssured).toBe(
      5_00_000_00
    );
  });

  test.each([
    ['YLY', 8497, 8497],
    ['HLY', 4292, 8584],
    ['QLY', 2168, 8672],
    ['MLY', 723, 8676],
  ])('%s takes its mode factor and rounds half up', (mode, installment, annual) => {
    expect(quote(714, { mode })).toMatchObject({
      installmentPremium: installment * 100,
      annualPremium: annual * 100,
    });
  });

  test('₹100 crore of cover is priced exactly', () => {
    expect(quote(717, { mode: 'SGL', inputAmount: 100_00_00_000_00 }).installmentPremium).toBe(
      50_69_50_000_00
    );
  });
});

describe('surrender and loan', () => {
  const valuesAt = ({ projection }, years) =>
    years.map((year) => [projection[year - 1].surrender, projection[year - 1].loan]);

  test('start after three years and rise to 90% of the premiums paid', () => {
    expect(valuesAt(quote(714), [2, 3, 7, 23, 24, 25])).toEqual([
      [0, 0],
      [8921_85, 8029_67],
      [29_739_50, 26_765_55],
      [1_71_295_27, 1_54_165_74],
      [1_83_535_20, 1_65_181_68],
      [1_91_182_50, 1_72_064_25],
    ]);
  });

  test('count no premium after the PPT', () => {
    expect(valuesAt(quote(736), [25])).toEqual([[1_44_360_00, 1_29_924_00]]);
    expect(valuesAt(quote(717, { mode: 'SGL' }), [2, 3, 4, 25]).map(([value]) => value)).toEqual([
      0, 76_042_50, 91_251_00, 91_251_00,
    ]);
  });
});

describe('the form', () => {
  const read = (typed) =>
    readQuoteForm(planOf(714), {
      ...{ age: '30', term: '25', mode: 'YLY', basis: 'SA', amount: '2,00,000' },
      ...typed,
    });

  test('gives figures once it is complete, and no complaint about a blank', () => {
    expect(read({}).figures.installmentPremium).toBe(8497_00);
    for (const blank of [{ age: ' ' }, { term: '' }, { amount: '' }]) {
      expect(read(blank)).toEqual({ terms: expect.any(Array), problems: {} });
    }
  });

  test.each([
    [{ age: '17' }, { age: 'Plan 714 takes ages 18 to 50, in whole years.' }],
    [{ age: '51' }, { age: 'Plan 714 takes ages 18 to 50, in whole years.' }],
    [{ age: '3.5' }, { age: 'Plan 714 takes ages 18 to 50, in whole years.' }],
    [{ age: '45', term: '35' }, { term: 'Age 45 takes terms of 15 to 30 years.' }],
    [{ age: '', term: 'x' }, { term: 'Plan 714 takes terms of 15 to 35 years.' }],
    [{ amount: 'lots' }, { amount: 'That is not an amount.' }],
    [{ amount: '4999' }, { amount: 'That is too small for any cover. Enter at least ₹5,000.00.' }],
    [
      { basis: 'Premium', amount: '211' },
      { amount: 'That is too small for any cover. Enter at least ₹212.00.' },
    ],
    [
      { basis: 'Maturity', amount: '0' },
      { amount: 'That is too small for any cover. Enter at least ₹10,000.00.' },
    ],
    [
      { basis: 'Premium', amount: '99 crore' },
      { amount: 'The sum assured would be more than ₹100 crore.' },
    ],
  ])('refuses %j', (typed, problems) => {
    expect(read(typed)).toEqual({ terms: expect.any(Array), problems });
  });
});
