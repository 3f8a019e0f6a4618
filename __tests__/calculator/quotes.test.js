import { calculateQuote } from '@/rules/calculator/premium';
import { quoteMessage } from '@/rules/calculator/quote-wording';
import { voiceOf } from '@/rules/messages/voice';
import { brochureDocument } from '@/services/calculator/brochure-document';
import { listPlans, savePlanRates } from '@/services/calculator/plan-service';
import { quoteDocument } from '@/services/calculator/quote-document';
import {
  deleteQuote,
  duplicateQuote,
  listQuotes,
  newQuote,
  renameQuote,
  saveQuote,
} from '@/services/calculator/quote-service';
import { LANGUAGES } from '@/types/language-types';
import { figuresOf } from '../messages/support';
import { freshBook, TODAY } from '../support/book';

const SIGNATURE = 'Sample Agent\n90000 00000';
const ENGLISH = voiceOf('en');
const REQUEST = { age: 30, term: 25, mode: 'YLY', basis: 'SA', inputAmount: 2_00_000_00 };

const quoteFor = async (name, request, planAt = 0) =>
  newQuote(calculateQuote((await listPlans())[planAt], { ...REQUEST, ...request }), name, TODAY);
const saved = async () => (await listQuotes()).firstPage;
const loadRates = () => savePlanRates(714, [{ age: 30, term: 25, rate: 50_00 }], 'add');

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
  const [heading, facts, caution, signature] = quoteMessage(quote, SIGNATURE, ENGLISH).split(
    '\n\n'
  );
  expect(heading).toBe('Quote for Asha\nPlan 714 New Endowment');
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
  const page = quoteDocument(await quoteFor('Asha'), SIGNATURE, ENGLISH);
  expect(page).toContain('<span>Yearly premium</span><b>₹9,800.00</b>');
  expect(page.match(/[\w ]+\(Indicative/g)).toEqual([
    'Maturity value (Indicative',
    'Surrender and loan values (Indicative',
  ]);
});

test('the PDF holds every year, and keeps a name as text', async () => {
  const quote = await quoteFor('<b>Asha</b>', { term: 35 });
  const page = quoteDocument(quote, SIGNATURE, ENGLISH);
  const years = [...page.matchAll(/>(\d+)<\/b><\/td><td class="figure">₹/g)].map(
    ([, year]) => +year
  );
  expect(years.sort((a, b) => a - b)).toEqual(quote.projection.map(({ year }) => year));
  expect(page).not.toContain('<b>Asha');
});

test('a brochure shows sample premiums from the rates in use', async () => {
  const [endowment, , limited] = await listPlans();
  expect(brochureDocument(endowment, SIGNATURE, ENGLISH)).toMatch(
    /2,00,000.00 \(Indicative\)[^]*₹8,497.00/
  );
  expect(brochureDocument(limited, SIGNATURE, ENGLISH)).toContain(
    '10 of 16 years, 15 of 21 years, 16 of 25 years'
  );
  await loadRates();
  const page = brochureDocument((await listPlans())[0], SIGNATURE, ENGLISH);
  expect(page).toMatch(/18 to 50[^]*\(\* Indicative\)[^]*>\* ₹14,592.00<[^]*>₹9,800.00</);
});

test.each([
  [0, 'YLY', 2_00_000_00, '₹2,00,000.00'],
  [1, 'YLY', 2_00_000_00, '₹2,00,000.00'],
  [2, 'YLY', 2_00_000_00, '₹2,00,000.00'],
  [3, 'SGL', 1_00_000_00, '₹1,00,000.00'],
])(
  'cover below the minimum of plan %i says so wherever it goes',
  async (planAt, mode, least, shown) => {
    for (const inputAmount of [least - 100, least]) {
      const quote = await quoteFor('', { mode, inputAmount }, planAt);
      for (const write of [quoteMessage, quoteDocument]) {
        const warning = `cannot be bought: the minimum sum assured of this plan is ${shown}`;
        expect(write(quote, SIGNATURE, ENGLISH).includes(warning)).toBe(inputAmount < least);
      }
    }
  }
);

test('a maturity value reads as it was asked for, and a yearly premium shows once', async () => {
  const quote = await quoteFor('', { basis: 'Maturity', inputAmount: 5_00_000_00, term: 20 });
  const text = quoteMessage(quote, SIGNATURE, ENGLISH);
  expect(text).toContain('not guaranteed): ₹5,00,000.00');
  expect(text.match(/premium \(/g)).toHaveLength(1);
});

test('saved quotes are renamed, and found by client or plan', async () => {
  const quote = await quoteFor('Asha');
  await saveQuote(quote);
  await saveQuote(await quoteFor('José 100%', {}, 2));
  await renameQuote(quote, ' Asha Rao ');
  const found = async (search) => (await listQuotes(search)).firstPage.map((q) => q.clientName);
  expect(await found('rao ASHA')).toEqual(['Asha Rao']);
  for (const search of ['jose', '%', '736', 'labh'])
    expect(await found(search)).toEqual(['José 100%']);
  expect(await found('asha 736')).toEqual([]);
});

test('a quote and a brochure give the same figures in every language', async () => {
  for (const [planAt, plan] of (await listPlans()).entries()) {
    const { mode } = plan.modes.at(-1);
    const quote = await quoteFor('Asha', { mode, inputAmount: 90_000_00 }, planAt);
    const [english, ...others] = LANGUAGES.map((language) => {
      const voice = voiceOf(language);
      const said = [quoteMessage, quoteDocument].map((write) => write(quote, SIGNATURE, voice));
      said.push(brochureDocument(plan, SIGNATURE, voice));
      said.forEach((text) => expect(text).toContain(voice.say('quoteNote')));
      return figuresOf(said.join(' '), language);
    });
    others.forEach((figures) => expect(figures).toEqual(english));
  }
});
