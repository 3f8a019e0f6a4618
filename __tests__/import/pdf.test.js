import fc from 'fast-check';
import { Cancelled } from '@/utils/errors';
import { layOut, pdfOf, print } from '../support/printer';
import { bill, dueList, reordered } from '../support/statements';
import { readFile } from '../support/tables';

const some = (...values) => fc.constantFrom(...values);
const printed = (table, style) => print(layOut(table, style), style);
const LIST = dueList({ count: 14 });

const anyStyle = fc
  .record({
    font: some('Helvetica', 'Courier'),
    size: some(5, 7, 9),
    strings: some('cell', 'cell', 'row', 'loose', 'piped', 'character'),
    names: some('top', 'middle', 'bottom', 'over'),
    headings: some('left', 'centre', 'right'),
    wrapsHeadings: fc.boolean(),
    repeatsHeadings: fc.boolean(),
    padding: some(1, 3, 8),
    turns: some(0, 0, 1, 2, 3),
    hasCommas: fc.boolean(),
    seed: fc.nat(500),
  })
  // Spaces line a second line up with its cell only in a typewriter font.
  .map((style) =>
    style.strings === 'row' && style.font !== 'Courier' ? { ...style, names: 'over' } : style
  );
const anyOrder = (width) => fc.shuffledSubarray([...Array(width).keys()], { minLength: width });

test('a due list reads the same however it is printed, in any order of columns', () =>
  fc.assert(
    fc.asyncProperty(anyStyle, fc.option(anyOrder(13), { freq: 2 }), async (style, order) => {
      const list = dueList({ ...style, count: 14 });
      const table = order ? reordered(list, order) : list;
      const read = await readFile(printed(table, style));
      expect(read.rows.map(({ raw }) => raw)).toEqual(table.rows);
      expect(read.table.statement).toMatchObject({ isWhole: true, agentCode: 'LIC0123407B' });
    }),
    { numRuns: 60 }
  ));

test('so does a bill', () =>
  fc.assert(
    fc.asyncProperty(anyStyle, async (style) => {
      const table = bill({ ...style, count: 14 });
      const { receipts, statement } = (await readFile(printed(table, style))).table;
      expect(receipts.map(({ holderName, policyNo }) => [holderName, policyNo])).toEqual(
        table.rows.map((row) => row.slice(1, 3))
      );
      expect(statement).toMatchObject({ isWhole: true, commission: table.commission, tax: 138_00 });
    }),
    { numRuns: 30 }
  ));

test('a name that a page’s end cuts is joined again', async () => {
  const pages = layOut({
    ...LIST,
    rows: LIST.rows.with(11, LIST.rows[11].with(2, 'NANDINI VENKATESWARA OVERLEAF')),
  });
  const [[x, , text]] = pages[0].splice(
    pages[0].findIndex((drawn) => drawn[2] === 'OVERLEAF'),
    1
  );
  const moved = pages[1].map(([left, y, rest]) => [left, y < 570 ? y - 11 : y, rest]);
  const { rows } = await readFile(print([pages[0], [...moved, [x, 559, text]]]));
  expect(rows.slice(11, 13).map(({ cells }) => cells.holderName)).toEqual([
    'NANDINI VENKATESWARA OVERLEAF',
    LIST.rows[12][2],
  ]);
});

test('any other table is read by its headings, with its empty cells in place', async () => {
  const table = {
    titles: ['My register'],
    headings: [
      'Policy No.',
      'Holder Name',
      'Nominee Name',
      'Sum Ass.',
      'Premium',
      'Premium (+Tax)',
      'Mode',
      'D.O.C.',
      'Mobile No.',
    ],
    rows: [
      [
        '200000001',
        'Asha Rao',
        '',
        '1,00,000',
        'Rs. 950',
        '990',
        'Qly NACH',
        '17 Jul 2019',
        '90000 00001',
      ],
      ['200000002', 'Y M Rao', 'Ravi Rao', '', '12,000', '', 'Y', '17/07/****', ''],
      ['20000003', 'Imran Khan', 'Zoya', '200000', '', '4100', 'M', '18/07/2019', '9000000003'],
    ],
  };
  for (const headings of ['left', 'centre', 'right']) {
    const read = await readFile(printed(table, { headings, wrapsHeadings: headings === 'centre' }));
    expect(read.rows.map(({ raw }) => raw)).toEqual(table.rows);
    expect(read.table.layouts[0].fields.slice(2, 6)).toEqual([
      null,
      'sumAssured',
      'installmentPremium',
      null,
    ]);
  }
});

test('merged PDFs give each statement, and a list with nobody on it is whole', async () => {
  const tables = [LIST, bill({ count: 3 }), dueList({ count: 0, month: '01/2027' })];
  const read = await readFile(print(tables.flatMap((table) => layOut(table))));
  expect(
    read.tables.map(({ kind, rowCount, statement }) => [kind, rowCount, statement.isWhole])
  ).toEqual([
    ['dueList', 14, true],
    ['commissionBill', 3, true],
    ['dueList', 0, true],
  ]);
});

test.each([
  ['wraps', () => layOut({ ...LIST, totals: LIST.totals[0].split(/ (?=\S+$)/) })],
  [
    'follows its figures',
    () =>
      layOut({ ...LIST, totals: [`${LIST.premium / 100} ${LIST.commission / 100} Grand Total`] }),
  ],
  ['is in the summary too', () => layOut({ ...LIST, titles: [...LIST.titles, ...LIST.totals] })],
  [
    'is on every page',
    () => layOut(LIST).map((page, at) => (at > 0 ? page : [...page, [20, 60, LIST.totals[0]]])),
  ],
])('a Grand Total that %s still proves the list', async (_, pages) => {
  expect((await readFile(print(pages()))).tables).toMatchObject([
    { rowCount: 14, statement: { isWhole: true } },
  ]);
});

const changed = (row, column, cell) => ({
  ...LIST,
  rows: LIST.rows.with(row, LIST.rows[row].with(column, cell)),
});

test.each([
  ['its last page lost', () => print(layOut(LIST).slice(0, 1)), /^list\.pdf: .*no Grand Total/],
  ['its first page lost', () => print(layOut(LIST).slice(1)), /not its Grand Total/],
  ['a gap in its serial numbers', () => printed(changed(3, 0, '5')), /5 stands where 4 should/],
  ['a wrong commission', () => printed(changed(3, 12, '1.00')), /commission adds up to/],
  ['its end cut off', () => printed(LIST).subarray(0, -200), /damaged or incomplete/],
  ['a damaged page', () => printed(LIST).fill(7, 600, 640), /damaged or incomplete/],
  ['only a scanner’s watermark', () => print([[[20, 20, 'Scanned with a phone']]]), /scan/],
  [
    'no table',
    () => print([[[20, 500, 'Dear agent, your commission for December will follow shortly.']]]),
    /PDF has no table/,
  ],
  ['too many pages', () => pdfOf(Array(1001).fill('')), /1,000 pages/],
  [
    'a page that unpacks without end',
    () => pdfOf([' '.repeat(5 * 2 ** 20)]),
    /page unpacks to more than 4 MB/,
  ],
])('a PDF with %s is refused', async (_, make, message) => {
  await expect(readFile(make(), { name: 'list.pdf' })).rejects.toThrow(message);
});

test('Cancel stops the reading', async () => {
  await expect(readFile(printed(LIST), { watch: { signal: { aborted: true } } })).rejects.toThrow(
    Cancelled
  );
});
