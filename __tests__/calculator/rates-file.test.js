import fc from 'fast-check';
import { writeXlsx } from 'hucre';
import { readRatesFile } from '@/services/calculator/rate-file-service';
import { fileOf } from '../support/book';

const CLEAN = 'Age,Term,Rate\n30,20,54.50\n30,25,43\n55,12,101.05\n';
const GRID = '30,,54.50,43\n55,101.05,,';
const OTHER = 'Age,Term,Rate\n30,20,60\n';
const RATES = [
  [30, 20, 54_50],
  [30, 25, 43_00],
  [55, 12, 101_05],
];

const read = async (content, name, planNo = 714) =>
  (await readRatesFile(planNo, fileOf(content, name)))
    .map(({ age, term, rate }) => [age, term, rate])
    .sort();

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
  ['a repeated row', `${CLEAN}30,25,43.00\n`],
  [
    'a column of plans',
    'Plan,Age,Term,Rate\n715,30,20,60\n714,30,20,54.5\n714,30,25,43\n714,55,12,101.05',
  ],
  [
    'plans under their titles',
    `Plan 715\n${OTHER}\n714 New Endowment\n${CLEAN}Table No. 914\n${OTHER}`,
  ],
  ['a grid', `Age,12,20,25\n${GRID}`],
  [
    'a grid with worded headings',
    `Plan 714 (was 914)\nAge \\ Term,Term 12,20 yrs,25 (25)\n${GRID}`,
  ],
  ['a grid with two rows of headings', `Age,Policy term,,\n,12,20,25\n${GRID}\nRates per 1000`],
  ['a grid in two blocks', 'Age,20,25\n30,54.5,43\n\nAge,12\n55,101.05'],
])('reads %s', async (_, content) => expect(await read(content)).toEqual(RATES));

test('reads the plan’s own sheet of a workbook', async () => {
  const sheets = [
    { name: 'Notes', rows: [['From the branch']] },
    {
      name: '715',
      rows: [
        ['Age', 20],
        [30, 60],
      ],
    },
    {
      name: 'Plan 714',
      rows: [
        ['Age', 12, 20, 25],
        [30, null, 54.5, 43],
        [55, 101.05],
      ],
    },
  ];
  const workbook = Buffer.from(await writeXlsx({ sheets }));
  expect(await read(workbook, 'rates.xlsx')).toEqual(RATES);
  await expect(read(workbook, 'rates.xlsx', 717)).rejects.toThrow(
    'holds plan 715 and 714, not plan 717'
  );
});

test('a dash says that an age cannot have a term', async () => {
  expect(await read('Age,20,25,30\n55,80,-,N/A')).toEqual([
    [55, 20, 80_00],
    [55, 25, 0],
    [55, 30, 0],
  ]);
});

test('reads any table, as a grid or as a list in any order, with any delimiter', async () => {
  const years = fc.integer({ min: 1, max: 99 });
  const table = fc.uniqueArray(fc.tuple(years, years, fc.integer({ min: 1, max: 2000_00 })), {
    minLength: 1,
    selector: ([age, term]) => `${age} ${term}`,
  });
  const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(table, order, fc.constantFrom(...',;\t|'), async (rates, columns, mark) => {
      const list = [
        ['Age', 'Term', 'Rate'],
        ...rates.map(([age, term, rate]) => [age, term, rate / 100]),
      ].map((row) => columns.map((at) => row[at]));
      const terms = [...new Set(rates.map(([, term]) => term))];
      const grid = [
        ['Age', ...terms],
        ...rates.map(([age, own, rate]) => [
          age,
          ...terms.map((term) => (term === own ? rate / 100 : '')),
        ]),
      ];
      for (const rows of [list, grid]) {
        expect(await read(rows.map((row) => row.join(mark)).join('\n'))).toEqual([...rates].sort());
      }
    }),
    { numRuns: 60 }
  );
});

test.each(
  [
    ['', /No rates were found/],
    ['Age,Term,Rate\n', /No rates were found/],
    ['Term,20,30\n15,74.2,74.45', /No rates were found/],
    ['Age,15,20\n30,,-', /no rates for plan 714/],
    ['Plan,Age,Term,Rate\n715,30,20,60', /holds plan 715, not plan 714/],
    [`New Jeevan Anand (715)\n${OTHER}`, /holds plan 715, not plan 714/],
    [CLEAN + OTHER, /^Row 6: age 30 with term 20 already has a different rate \(Row 2\)/],
    ['Age,Term,Rate male,Rate female\n30,20,54,53', /^Row 1: “Rate male” and “Rate female”/],
    [`Rates\n\n${CLEAN}31,20,abc`, /^Row 7: Rate “abc” is not an amount/],
    [`${CLEAN}31,20,`, /^Row 5: Rate is missing/],
    [`${CLEAN},20,55`, /^Row 5: Age is missing/],
    [`${CLEAN},,55`, /^Row 5: Age is missing/],
    [`${CLEAN}3O,,55`, /^Row 5: Age “3O”/],
    [`${CLEAN}3O,2O,5S`, /^Row 5: Age “3O”/],
    [`${CLEAN}thirty,,55`, /^Row 5: Age “thirty”/],
    [`${CLEAN}31-35,20,55`, /^Row 5: Age “31-35”/],
    ['Age,20,25\n30,54.5,43\n,55,44', /^Row 3: Age is missing/],
    ['Age,20,25\n30,54.5,4E', /^Row 2: Rate “4E”/],
    [`${CLEAN}31,20,55,50`, /^Row 5: it has more cells than there are headings/],
    [`${CLEAN}31,20,0`, /^Row 5: Rate “0” is not a premium for ₹1,000/],
    [`${CLEAN}31,20,5450`, /^Row 5: Rate “5450” is not a premium for ₹1,000/],
    [CLEAN.repeat(3000), /over 10,000 rows/],
    [CLEAN.repeat(30_000), /larger than 1 MB/],
  ].map(([content, message]) => ({ content, message }))
)('refuses with $message', ({ content, message }) =>
  expect(read(content)).rejects.toThrow(message)
);

test('a file that is named for another plan is refused', () =>
  expect(read(CLEAN, 'rates_715.csv')).rejects.toThrow('holds plan 715'));

test('a limited-premium plan takes only its own terms', () =>
  expect(read(CLEAN, 'rates.csv', 736)).rejects.toThrow(
    'Row 2: Term “20” is not one of plan 736’s terms: 16, 21, 25.'
  ));
