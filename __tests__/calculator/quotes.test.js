import { calculateQuote } from '@/rules/calculator/premium';
import { quoteMessage } from '@/rules/calculator/quote-wording';
import { brochureDocument, quoteDocument } from '@/services/calculator/documents';
import { listPlans, loadPlanRates } from '@/services/calculator/plan-service';
import {
  deleteQuote,
  duplicateQuote,
  listQuotes,
  newQuote,
  saveQuote,
} from '@/services/calculator/quote-service';
import { fileOf, freshBook, TODAY } from '../support/book';

const SIGNATURE = 'Sample Agent\n90000 00000';
const REQUEST = { age: 30, term: 25, mode: 'YLY', basis: 'SA', inputAmount: 2_00_000_00 };

const quoteFor = async (name, request) =>
  newQuote(calculateQuote((await listPlans())[0], { ...REQUEST, ...request }), name, TODAY);
const saved = async () => (await listQuotes()).firstPage;
const loadRates = () => loadPlanRates(714, fileOf('Age,Term,Rate\n30,25,50'));

beforeEach(() => freshBook());

test('saving a quote twice keeps one', async () => {
  const quote = await quoteFor('Asha');
  await Promise.all([saveQuote(quote), saveQuote(quote)]);
  expect(await saved()).toMatchObject([quote]);
});

test('a saved quote and its copy keep their figures when the rates change', async () => {
  const quote = await quoteFor('Asha');
  await saveQuote(quote);
  await loadRates();
  expect((await quoteFor('')).installmentPremium).toBe(9800_00);

  await duplicateQuote((await saved())[0], ' Ravi ');
  const [copy, original] = await saved();
  expect(original).toMatchObject({ ...quote, installmentPremium: 8497_00, isIndicative: true });
  expect(copy).toMatchObject({ ...quote, id: copy.id, clientName: 'Ravi' });

  await deleteQuote(original.id);
  expect(await saved()).toEqual([copy]);
});

test('the message marks each figure from the bundled plan', async () => {
  const quote = await quoteFor('Asha', { mode: 'MLY', basis: 'Premium', inputAmount: 725_00 });
  const [heading, facts, caution, signature] = quoteMessage(quote, SIGNATURE).split('\n\n');
  expect(heading).toBe('Quote for Asha\nPlan 714 Endowment');
  expect(facts.split('\n')).toEqual([
    'Monthly premium (Indicative): ₹723.00',
    'Annual premium (Indicative): ₹8,676.00',
    'Sum assured (Indicative): ₹2,00,000.00',
    'Maturity value (Indicative, bonus not guaranteed): ₹4,00,000.00',
    'Age: 30',
    'Term: 25 years',
    'Premiums paid: For 25 years',
    'Quoted on: 06 Jan 2027',
  ]);
  expect(caution).toMatch(/bonus of ₹40 .* not guaranteed/);
  expect(signature).toBe(SIGNATURE);
});

test('with loaded rates, only what still rests on our assumptions is marked', async () => {
  await loadRates();
  const page = quoteDocument(await quoteFor('Asha'), SIGNATURE);
  expect(page).toContain('<span>Yearly premium</span><b>₹9,800.00</b>');
  expect(page.match(/[\w ]+\(Indicative/g)).toEqual([
    'Maturity value (Indicative',
    'Surrender and loan values (Indicative',
  ]);
});

test('the PDF holds every year, and keeps a name as text', async () => {
  const quote = await quoteFor('<b>Asha</b>');
  const page = quoteDocument(quote, SIGNATURE);
  const years = [...page.matchAll(/>(\d+)<\/td><td class="figure">₹/g)].map(([, year]) => +year);
  expect(years.sort((a, b) => a - b)).toEqual(quote.projection.map(({ year }) => year));
  expect(page).not.toContain('<b>Asha');
});

test('a brochure shows sample premiums from the rates in use', async () => {
  const [endowment, , limited] = await listPlans();
  expect(brochureDocument(endowment, SIGNATURE)).toMatch(/2,00,000.00 \(Indicative\)[^]*₹8,497.00/);
  expect(brochureDocument(limited, SIGNATURE)).toContain('For 10 of 16, 15 of 21, 16 of 25 years');
  await loadRates();
  expect(brochureDocument((await listPlans())[0], SIGNATURE)).toMatch(/2,00,000.00<[^]*₹9,800.00/);
});
