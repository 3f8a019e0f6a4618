import { BUNDLED_PLANS, bundledPlan, pptFor, withRates } from '@/rules/calculator/plans';
import { readQuoteForm } from '@/rules/calculator/quote-form';
import { rateChange } from '@/rules/calculator/rate-change';
import { loadedSpans, rateDoubt, rateGrid } from '@/rules/calculator/rate-text';
import { listPlans, restoreBundledRates, savePlanRates } from '@/services/calculator/plan-service';
import { readRatesFile } from '@/services/calculator/rate-file-service';
import { csvFile } from '@/utils/csv';
import { fileOf, freshBook } from '../support/book';

const ratesOf = (...rows) => rows.map(([age, term, rate]) => ({ age, term, rate }));
const FIRST = ratesOf([30, 20, 54_50], [30, 25, 43_00], [40, 35, 0], [55, 12, 101_05]);
const endowment = async () => (await listPlans())[0];
const read = (plan, age, term) =>
  readQuoteForm(plan, { age, term, mode: 'YLY', basis: 'SA', amount: '100000' });

beforeEach(() => freshBook());

test('each plan’s table passes for its own plan, a little revised too, and for no other', () => {
  const plans = BUNDLED_PLANS.map((plan) => withRates(plan));
  for (const plan of plans) {
    const revised = plan.rates.map((rate) => ({ ...rate, rate: Math.round(rate.rate * 1.04) }));
    expect(rateChange(plan, revised, 'add').verdict).toBe('fine');
    for (const { planNo, rates } of plans.filter((other) => other !== plan)) {
      const readable = rates.filter(({ term }) => pptFor(plan, term));
      const { verdict, lookalike } = rateChange(plan, readable, 'add');
      expect([verdict === 'fine', lookalike]).toEqual([false, planNo]);
    }
  }
});

test.each([
  [717, 43_35, 'gives ₹8,670.00, where the samples give about ₹1,01,390.00'],
  [714, 4_35, 'gives ₹853.00, where the samples give about ₹8,497.00'],
])('plan %i refuses the rate %i, and keeps what it had', async (planNo, rate, why) => {
  const before = await listPlans();
  await expect(savePlanRates(planNo, ratesOf([30, 25, rate]), 'add')).rejects.toThrow(why);
  expect(await listPlans()).toEqual(before);
});

test('one doubtful rate among many is questioned, and shown among the samples', () => {
  const plan = withRates(bundledPlan(714));
  const rates = plan.rates.map((rate) =>
    rate.age === 30 && rate.term === 25 ? { ...rate, rate: 53_35 } : rate
  );
  const change = rateChange(plan, rates, 'add');
  expect(change).toMatchObject({ verdict: 'ask', doubtful: 1, lookalike: null });
  expect(change.samples.filter(({ isFar }) => isFar)).toMatchObject([
    { before: 8497_00, after: 10457_00 },
  ]);
  expect(rateDoubt(plan, change)).toContain('At age 30, term 25, the rate 53.35');
});

test('an impossible rate that is already in the book prices nothing', () => {
  const { figures, problems } = read(
    withRates(bundledPlan(714), ratesOf([30, 25, 4_35])),
    '30',
    '25'
  );
  expect([figures, problems.term]).toEqual([
    undefined,
    expect.stringMatching(/cannot be plan 714’s/),
  ]);
});

test('only a quote from a loaded rate loses its mark, until the rates are removed', async () => {
  const bundled = await listPlans();
  await savePlanRates(714, FIRST, 'add');
  const [plan, ...others] = await listPlans();
  expect(others).toEqual(bundled.slice(1));
  expect(read(plan, '30', '20').figures).toMatchObject({
    installmentPremium: 5341_00,
    isIndicative: false,
  });
  expect(read(plan, '31', '20').figures.isIndicative).toBe(true);
  expect(read(plan, '40', '35').problems).toEqual({
    term: 'Age 40 takes terms of 15 to 34 years.',
  });
  expect(read(plan, '53', '').problems).toEqual({
    age: 'The rates you loaded have none for age 53.',
  });
  expect(loadedSpans(plan)).toEqual([
    { ages: '30', terms: '20, 25' },
    { ages: '55', terms: '12' },
  ]);
  await restoreBundledRates(714);
  expect(await listPlans()).toEqual(bundled);
});

test.each([
  ['add', { kept: 2, removed: 0 }, 5],
  ['replace', { kept: 0, removed: 2 }, 2],
])('a second file does what its preview says: %s', async (loading, counts, stored) => {
  await savePlanRates(714, FIRST, 'add');
  const second = ratesOf([30, 25, 44_00], [31, 25, 44_20]);
  expect(rateChange(await endowment(), second, loading)).toMatchObject({
    added: 1,
    changed: 1,
    ...counts,
  });
  await savePlanRates(714, second, loading);
  expect((await endowment()).loaded).toHaveLength(stored);
  expect((await endowment()).loaded).toEqual(expect.arrayContaining(second));
});

test('the template holds the agent’s rates and no estimate, and loads back', async () => {
  await savePlanRates(714, FIRST, 'add');
  const template = fileOf(csvFile(rateGrid(await endowment())));
  expect(await readRatesFile(714, template)).toEqual(FIRST);
  await expect(readRatesFile(715, template)).rejects.toThrow('holds plan 714');
});
