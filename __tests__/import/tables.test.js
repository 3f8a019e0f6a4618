import JSZip from 'jszip';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { rejectsAsCsv, templateCsv } from '@/services/policies/policy-export-service';
import { allPolicies, csvOf, fileOf, freshBook, importFile, TODAY } from '../support/book';

const plan = (content, choices) => planImport(fileOf(content), TODAY, choices);
const zipOf = (files, compression = 'DEFLATE') =>
  Object.entries(files)
    .reduce((zip, [name, content]) => zip.file(name, content), new JSZip())
    .generateAsync({ type: 'nodebuffer', compression });
const THREE = csvOf([{}, {}, {}]);
const SHORT_HEADING = 'Policy No,Name,Pln/Tm,Mod,DOC,FUP,Premium';

beforeEach(() => freshBook());

describe('damaged rows', () => {
  test('an unquoted comma rejects its row, and does not become a premium of ₹9', async () => {
    const { rejected, accepted } = await plan(
      `${SHORT_HEADING}\n200000001,Asha,714/20,Y,10/03/2020,03/2027,9,000\n`
    );
    expect(accepted.new).toEqual([]);
    expect(rejected).toMatchObject([
      { reason: expect.stringMatching(/more cells/), cells: { installmentPremium: '' } },
    ]);
  });

  test('a file cut off in its last row rejects that row', async () => {
    expect((await plan(THREE.slice(0, -5))).rejected).toMatchObject([
      { row: 4, reason: expect.stringMatching(/ends in the middle/) },
    ]);
  });

  test('a row that is not UTF-8 is rejected and the others import', async () => {
    const { rejected, accepted } = await plan(
      Buffer.from(csvOf([{ 'Holder Name': 'José' }, {}]), 'latin1')
    );
    expect(rejected).toMatchObject([{ row: 2, reason: expect.stringMatching(/CSV UTF-8/) }]);
    expect(accepted.new).toHaveLength(1);
  });

  test('row numbers are a spreadsheet’s, across quoted line breaks and slices', async () => {
    const rows = Array.from({ length: 6000 }, () => ({ 'Holder Name': 'Two\nLines "quoted"' }));
    const { rejected, accepted } = await plan(`Title\n\n${csvOf([...rows, { Mode: 'weekly' }])}`);
    expect(accepted.new).toHaveLength(6000);
    expect(rejected.map(({ row }) => row)).toEqual([6004]);
  });
});

describe('whole tables', () => {
  test('FUPs that a spreadsheet moved to the 1st are read as months', async () => {
    const { preview, remarks } = await plan(THREE.replaceAll('10/03/2027', '01/03/2027'));
    expect(preview.map(({ fup }) => fup)).toEqual([20270310, 20270310, 20270310]);
    expect(remarks).toHaveLength(1);
  });

  test('a second list with its own order of columns is read by its own headings', async () => {
    const { accepted } = await plan(
      `${THREE}\n${SHORT_HEADING}\n200000009,Asha,714/20,Y,10/03/2020,03/2027,77\n`
    );
    expect(accepted.new.map(({ after }) => after.installmentPremium)).toEqual([
      900000, 900000, 900000, 7700,
    ]);
  });

  test('200.000 is two lakh only in a file that writes decimal commas', async () => {
    const file = (premium) =>
      `${SHORT_HEADING},SA`.replaceAll(',', ';') +
      `\n200000001;Asha;714/20;Y;10.03.2020;03.2027;${premium};200.000\n`;
    expect((await plan(file('1.234,50'))).preview).toMatchObject([
      { sumAssured: 20000000, installmentPremium: 123450 },
    ]);
    expect((await plan(file('1234'))).rejected).toHaveLength(1);
  });

  test('an assigned column is remembered for files of the same layout', async () => {
    const file = THREE.replace('Policy No', 'Bima Sankhya');
    const { layout } = await plan(file).catch((error) => error);
    await commitImport(await plan(file, { [layout.key]: { 0: 'policyNo' } }));
    expect((await plan(file)).accepted.unchanged).toHaveLength(3);
  });

  test('saved rejects can be mended and imported, and the template filled in', async () => {
    const { rejected } = await importFile(csvOf([{ Mode: 'weekly', 'Holder Name': '=1+1' }]));
    expect(rejectsAsCsv(rejected)).toContain(`"'=1+1"`);
    await importFile(rejectsAsCsv(rejected).replace('weekly', 'Qly'));
    await importFile(`${templateCsv()}200000002,Asha,,,,714,20,,Y,,500,10/03/2020,03/2027,,\n`);
    expect(await allPolicies()).toMatchObject([
      { holderName: '=1+1', mode: 'QLY' },
      { holderName: 'Asha' },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    ['an xlsx', () => zipOf({ '[Content_Types].xml': '<x/>' }), /Excel workbook.*Save As/],
    ['an xls', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /Excel workbook/],
    ['a web page', () => '<html><table>', /web page/],
    ['UTF-16 without its mark', () => Buffer.from(THREE, 'utf16le'), /not CSV text/],
    ['only blank cells', () => '\uFEFF,,,\r\n \r\n', /empty/],
    ['only headings', () => `${SHORT_HEADING}\n`, /no policies/],
    ['no headings', () => THREE.slice(THREE.indexOf('\n')), /no heading row/],
    ['two premium columns', () => THREE.replace('Sum Assured', 'Premium'), /Two columns/],
    [
      'an unclosed quotation mark',
      () => THREE.replace('Client 02', '"Client 02'),
      /Row 3 has a quotation mark/,
    ],
    ['a zip without a CSV', () => zipOf({ 'list.pdf': '%PDF' }), /no CSV/],
    [
      'a zip with another table',
      () => zipOf({ 'a.csv': THREE, 'b.csv': 'Payee,Amount\nShop,1\n' }),
      /^b\.csv: .*no policy numbers/,
    ],
    [
      'a zip with one digit changed',
      async () =>
        Buffer.from(
          (await zipOf({ 'a.csv': THREE }, 'STORE')).toString('latin1').replace('9000', '9900'),
          'latin1'
        ),
      /damaged/,
    ],
    [
      '201 zip entries',
      () => zipOf(Object.fromEntries(Array.from({ length: 201 }, (_, n) => [`${n}.csv`, THREE]))),
      /200 entries/,
    ],
    ['200,001 rows', () => `${SHORT_HEADING}\n${'200000001,A\n'.repeat(200_001)}`, /2,00,000 rows/],
    ['millions of blank lines', () => THREE + '\n'.repeat(2e6), /lines/],
  ])('%s', async (_, make, message) => {
    await expect(plan(await make())).rejects.toThrow(message);
  });

  test('a file over 50 MB is refused before it is read', async () => {
    const read = jest.fn();
    await expect(
      planImport({ name: 'a.csv', size: 50 * 2 ** 20 + 1, read }, TODAY)
    ).rejects.toThrow(/50 MB/);
    expect(read).not.toHaveBeenCalled();
  });

  test('a zip is measured while it unpacks, whatever size it claims', async () => {
    const zip = await zipOf({ 'a.csv': new Uint8Array(101 * 2 ** 20) });
    zip.writeUInt32LE(10, zip.lastIndexOf('PK\x01\x02') + 24);
    await expect(plan(zip)).rejects.toThrow(/100 MB/);
  });
});
