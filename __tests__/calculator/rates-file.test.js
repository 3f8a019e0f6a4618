import fc from 'fast-check';
import { readQuoteForm } from '@/rules/calculator/quote-form';
import { listPlans, loadPlanRates, restoreBundledRates } from '@/services/calculator/plan-service';
import { fileOf, freshBook } from '../support/book';

const CLEAN = 'Age,Term,Rate\n30,20,54.50\n30,25,43\n55,12,101.05\n';
const RATES = [
  [30, 20, 54_50],
  [30, 25, 43_00],
  [55, 12, 101_05],
];

const planOf = async (planNo) => (await listPlans()).find((plan) => plan.planNo === planNo);
const ratesOf = async (planNo) =>
  (await planOf(planNo)).rates.map(({ age, term, rate }) => [age, term, rate]).sort();

beforeEach(() => freshBook());

test.each([
  ['a clean file', CLEAN],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['semicolons and decimal commas', '"Age";"Term";"Rate"\n30;20;54,50\n30;25;43\n55;12;"101,05"'],
  [
    'titles, repeated headings, blank lines and notes',
    'Rates by age and term,,\n"Printed 6 Jan, 2027"\n\nAge,Term,Rate\n30,20,54.50\n,,\nAge,Term,Rate\n30,25,43\n55,12,101.05\nTotal,,198.55\nNote: before rebates\n',
  ],
  [
    'other headings in another order',
    'S.No,"Rate per 1,000 SA",Policy Term (yrs),Agent,Age at entry,\n1,₹ 54.5,20 years,x,30,\n2, 43.00 ,25,x,30.0,\n3,Rs. 101.05,12,x,55,',
  ],
  [
    'dashes for what is not offered, and a repeated row',
    `${CLEAN}55,25,-\n55,30,N/A\n30,25,43.00\n`,
  ],
  [
    'several plans',
    'Plan,Age,Term,Rate\n715,30,20,60\n714,30,20,54.5\n714,30,25,43\n714,55,12,101.05',
  ],
])('reads %s', async (_, content) => {
  await loadPlanRates(714, fileOf(content));
  expect(await ratesOf(714)).toEqual(RATES);
});

test('reads any table, in any column order and with any delimiter', async () => {
  const years = fc.integer({ min: 1, max: 99 });
  const table = fc.uniqueArray(fc.tuple(years, years, fc.integer({ min: 1, max: 2000_00 })), {
    minLength: 1,
    selector: ([age, term]) => `${age} ${term}`,
  });
  const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(table, order, fc.constantFrom(...',;\t|'), async (rates, columns, mark) => {
      const rows = [
        ['Age', 'Term', 'Rate'],
        ...rates.map(([age, term, rate]) => [age, term, rate / 100]),
      ];
      const text = rows.map((row) => columns.map((at) => row[at]).join(mark)).join('\n');
      await loadPlanRates(714, fileOf(text));
      expect(await ratesOf(714)).toEqual([...rates].sort());
    }),
    { numRuns: 40 }
  );
});

test.each(
  [
    ['', /needs a heading row with Age, Term and Rate/],
    ['Age,15,20\n30,74.45,55.01', /needs a heading row/],
    ['Age,Term,Rate\n', /no rates for plan 714/],
    ['Plan,Age,Term,Rate\n715,30,20,60', /no rates for plan 714/],
    ['Age,Term,Rate male,Rate female\n30,20,54,53', /^Row 1: “Rate male” and “Rate female”/],
    [`Rates\n\n${CLEAN}31,20,abc`, /^Row 7: Rate “abc” is not an amount/],
    [`${CLEAN}31,20,`, /^Row 5: Rate is missing/],
    [`${CLEAN},20,55`, /^Row 5: Age is missing/],
    [`${CLEAN},,55`, /^Row 5: Age is missing/],
    [`${CLEAN}thirty,twenty,55`, /^Row 5: Age “thirty”/],
    [`${CLEAN}31-35,20,55`, /^Row 5: Age “31-35”/],
    [`${CLEAN}31,20,55,50`, /^Row 5: it has more cells than there are headings/],
    [`${CLEAN}31,20,0`, /^Row 5: Rate “0” is not a premium for ₹1,000/],
    [`${CLEAN}31,20,5450`, /^Row 5: Rate “5450” is not a premium for ₹1,000/],
    [`${CLEAN}30,20,54.55`, /^Row 5: age 30 with term 20 has a different rate in row 2/],
    [`${CLEAN}31,20,"55`, /^Row 5 has a quotation mark/],
    ['%PDF-1.7', /This is a PDF/],
    [CLEAN.repeat(30_000), /larger than 1 MB/],
  ].map(([content, message]) => ({ content, message }))
)('refuses with $message and keeps the earlier rates', async ({ content, message }) => {
  await loadPlanRates(714, fileOf(CLEAN));
  await expect(loadPlanRates(714, fileOf(content))).rejects.toThrow(message);
  expect(await ratesOf(714)).toEqual(RATES);
});

test('a limited-premium plan takes only its own terms', async () => {
  await expect(loadPlanRates(736, fileOf(CLEAN))).rejects.toThrow(
    'Row 2: Term “20” is not one of plan 736’s terms: 16, 21, 25.'
  );
});

test('loaded rates replace the bundled ones of their plan, until they are removed', async () => {
  const bundled = await listPlans();
  await loadPlanRates(714, fileOf(CLEAN));
  const [loaded, ...others] = await listPlans();
  expect(others).toEqual(bundled.slice(1));
  expect(loaded).toMatchObject({
    isIndicative: false,
    minAge: 30,
    maxAge: 55,
    terms: [12, 20, 25],
  });

  const form = { age: '30', term: 20, mode: 'YLY', basis: 'SA', amount: '100000' };
  expect(readQuoteForm(loaded, form).figures.installmentPremium).toBe(5341_00);
  expect(readQuoteForm(loaded, { ...form, age: '40' }).problems).toEqual({
    age: 'The rates you loaded have none for age 40.',
  });

  await restoreBundledRates(714);
  expect(await listPlans()).toEqual(bundled);
});
