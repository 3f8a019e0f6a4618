import { strFromU8, unzipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { openFiles } from '@/services/import/tables/table-source';
import { Cancelled } from '@/utils/errors';
import { fixture } from '../support/book';
import { bill, dueList, rowsOf } from '../support/statements';
import { pickedFile, readFile, zipOf } from '../support/tables';

const HEADINGS = ['Policy No', 'Name', 'Plan', 'Mode', 'Premium', 'DOC', 'FUP'];
const day = (text) => new Date(`${text}T00:00:00Z`);
const rowOf = (at, name = `Client ${at}`, doc = day('2020-03-05')) => [
  200000000 + at,
  name,
  '714/20',
  'Yly',
  9000.5,
  doc,
  '03/2027',
];
const workbook = (sheets, options) =>
  writeXlsx({ sheets: sheets.map((sheet, at) => ({ name: `S${at + 1}`, ...sheet })), ...options });
const oneSheet = (rows, more) => workbook([{ rows: [HEADINGS, ...rows], ...more }]);

async function withParts(made, change) {
  const parts = Object.entries(unzipSync(await made)).map(([name, bytes]) => [
    name,
    change(name, strFromU8(bytes)),
  ]);
  return zipOf(Object.fromEntries(parts));
}

test('every sheet with policy numbers is read, with its own row numbers and any script', async () => {
  const rows = Array.from({ length: 700 }, (_, at) => rowOf(at, `रमेश <&> ${at}`));
  const read = await readFile(
    await workbook([
      { rows: [['Call on Monday']] },
      { name: 'A & B', rows: [['Title'], [], HEADINGS, ...rows] },
      { rows: [HEADINGS, rowOf(900).with(3, 'weekly')] },
    ]),
    { name: 'book' }
  );
  expect(read.policies.map(({ holderName }) => holderName)).toEqual(rows.map((row) => row[1]));
  expect(read.policies[0]).toMatchObject({
    installmentPremium: 900050,
    doc: 20200305,
    fup: 20270305,
  });
  expect(read.rows[0]).toMatchObject({ file: 'book, sheet A & B', row: 4 });
  expect(read.rejected).toMatchObject([{ file: 'book, sheet S3', row: 2 }]);
  expect(read.table.dateQuestion).toBeNull();
});

test('rows that a workbook does not number are counted on, all down a long sheet', async () => {
  const rows = Array.from({ length: 700 }, (_, at) => rowOf(at));
  const file = await withParts(oneSheet(rows), (_, xml) => xml.replace(/<row r="\d+"/g, '<row'));
  const read = await readFile(file);
  expect(read.rows.map(({ row, cells }) => [row, cells.holderName])).toEqual(
    rows.map((row, at) => [at + 2, row[1]])
  );
});

test('parts with prefixed tags and whole paths read the same', async () => {
  const file = await withParts(oneSheet([rowOf(1)]), (name, xml) =>
    /sheet1\.xml$|sharedStrings|workbook\.xml$/.test(name)
      ? xml.replace(/<(\/?)(?=[a-z])/g, '<$1x:')
      : xml.replaceAll('Target="worksheets', 'Target="/xl/worksheets')
  );
  expect((await readFile(file)).policies).toMatchObject([
    { holderName: 'Client 1', doc: 20200305 },
  ]);
});

test.each([
  ['1900', 43895],
  ['1904', 42433],
])(
  'a date shown as a bare number follows the %s calendar of its workbook',
  async (dateSystem, serial) => {
    const file = await workbook([{ rows: [HEADINGS, rowOf(1, 'Asha', serial)] }], { dateSystem });
    expect((await readFile(file)).policies).toMatchObject([{ doc: 20200305 }]);
  }
);

test('an old workbook says which calendar it has', async () => {
  const file = Buffer.from(fixture('portal/book.xls'));
  expect((await readFile(file)).table.spelling.countsFrom1904).toBe(false);
  file[file.indexOf('"\0\x02\0') + 4] = 1;
  expect((await readFile(file)).table.spelling.countsFrom1904).toBe(true);
});

test('a name merged down several rows belongs to each', async () => {
  const merges = [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }];
  const { policies } = await readFile(
    await oneSheet([rowOf(1, 'Asha'), rowOf(2, null), rowOf(3)], { merges })
  );
  expect(policies.map(({ holderName }) => holderName)).toEqual(['Asha', 'Asha', 'Client 3']);
});

test('dates that an American spreadsheet turned round are put back', async () => {
  const docsOf = async (docs) =>
    (await readFile(await oneSheet(docs.map((doc, at) => rowOf(at, 'Asha', doc))))).policies.map(
      ({ doc }) => doc
    );
  const converted = Array(5).fill(day('2020-05-03'));
  expect(await docsOf([...converted, '25/03/2020'])).toEqual([
    ...Array(5).fill(20200305),
    20200325,
  ]);
  expect((await docsOf([...converted, day('2020-05-13'), '25/03/2020']))[0]).toBe(20200503);
});

test('a statement with a sheet for each page is one statement', async () => {
  const [list, paid] = [dueList(), bill()];
  const pages = (table) => [
    { rows: table.titles.map((title) => [title]) },
    { rows: [table.headings, ...table.rows.slice(0, 8)] },
    { rows: table.rows.slice(8, 14) },
    { rows: rowsOf({ ...table, titles: [], rows: table.rows.slice(14) }) },
  ];
  for (const table of [list, paid]) {
    const read = await readFile(await workbook(pages(table)));
    expect(read).toMatchObject({
      rejected: [],
      tables: [{ rowCount: 20, statement: { isWhole: true } }],
    });
  }
});

test('a long sheet reports its progress, and can be cancelled midway', async () => {
  const file = pickedFile(await oneSheet(Array.from({ length: 1000 }, (_, at) => rowOf(at))));
  const shares = [];
  const pace = async (share) => {
    shares.push(share);
    if (share > 0.7) throw new Cancelled();
  };
  await expect(openFiles([file], pace)).rejects.toThrow(Cancelled);
  expect(shares.at(-1)).toBeLessThan(0.9);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

test.each([
  [
    'its end cut off',
    async () => (await oneSheet([rowOf(1)])).subarray(0, 900),
    /^book\.xlsx: .*damaged/,
  ],
  [
    'half a sheet',
    () =>
      withParts(oneSheet([rowOf(1), rowOf(2)]), (name, xml) =>
        /sheet1\.xml$/.test(name) ? xml.slice(0, xml.lastIndexOf('<row')) : xml
      ),
    /damaged/,
  ],
  ['half of an old one', () => fixture('portal/book.xls').subarray(0, 3000), /damaged/],
  [
    'a password',
    () => workbook([{ rows: [HEADINGS] }], { encryption: { password: 'x', spinCount: 1 } }),
    /password/,
  ],
  ['too many sheets', () => workbook(Array(201).fill({ rows: [] })), /200 sheets/],
  ['too many columns', () => oneSheet([Array(501).fill(1)]), /500 columns/],
  ['no cells', () => workbook([{ rows: [] }]), /empty/],
])('a workbook with %s is refused', async (_, make, message) => {
  await expect(readFile(await make(), { name: 'book.xlsx' })).rejects.toThrow(message);
});
