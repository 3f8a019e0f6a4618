import fc from 'fast-check';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { templateCsv } from '@/services/policies/policy-export-service';
import { allPolicies, csvOf, fileOf, freshBook, TODAY } from '../support/book';
import { rejectsAsCsv } from '../support/exports';
import { readFile, zipOf } from '../support/tables';

const THREE = csvOf([{}, {}, {}]);
const SHORT_HEADING = 'Policy No,Name,Pln/Tm,Mod,DOC,FUP,Premium';
const lines = (...rows) => `${rows.join('\n')}\n`;
const rowOf = (number, name, rest = '9000') =>
  `20000000${number},${name},714/20,Y,20/03/2020,03/2027,${rest}`;
const valuesOf = ({ policies }, field) => policies.map((policy) => policy[field]);

describe('rows', () => {
  test.each([
    ['', '9,500'],
    [',SA,Phone,Email', '9,500'],
    [',SA,Phone,Email', '1,20,000'],
    [',Phone,Email', '120,500'],
    [',Remarks,Email', '12,000'],
    [',SA,Phone,Email', '9500,2,00,000'],
  ])('under Premium%s, an unquoted %s rejects its row', async (more, amounts) => {
    expect(await readFile(lines(SHORT_HEADING + more, rowOf(1, 'Asha', amounts)))).toMatchObject({
      policies: [],
      rejected: [{ reason: expect.stringMatching(/comma/), cells: { installmentPremium: '' } }],
    });
  });

  test('a small premium may stand before a plan or a tax', async () => {
    const file = lines(
      'Policy No,Name,Mod,DOC,FUP,SA,Premium,Plan,Term',
      '200000001,Asha,M,20/03/2020,03/2027,100000,95,814,21'
    );
    expect(valuesOf(await readFile(file), 'installmentPremium')).toEqual([9500]);
    expect(
      (await readFile(lines(`${SHORT_HEADING},GST`, rowOf(1, 'Asha', '950,171')))).rejected
    ).toEqual([]);
  });

  test('a last row is rejected when it is cut, but not for omitting empty cells', async () => {
    expect((await readFile(THREE.slice(0, -5))).rejected).toMatchObject([
      { row: 4, reason: expect.stringMatching(/ends in the middle/) },
    ]);
    for (const end of ['', '\n'])
      expect((await readFile(THREE.slice(0, -3) + end)).policies).toHaveLength(3);
  });

  test('a row that is not UTF-8 is rejected and the others import', async () => {
    expect(
      await readFile(Buffer.from(csvOf([{ 'Holder Name': 'José' }, {}]), 'latin1'))
    ).toMatchObject({
      rejected: [{ row: 2, reason: expect.stringMatching(/CSV UTF-8/) }],
      policies: [{}],
    });
  });

  test('row numbers are a spreadsheet’s, across quoted line breaks and slices', async () => {
    const rows = Array.from({ length: 2000 }, () => ({ 'Holder Name': 'Two\nLines "quoted"' }));
    const { rejected, policies } = await readFile(
      `Title\n\n${csvOf([...rows, { Mode: 'weekly' }])}`
    );
    expect(policies).toHaveLength(2000);
    expect(rejected.map(({ row }) => row)).toEqual([2004]);
  });

  test('quotation marks typed in a name stay in it, and swallow no row', () => {
    const written = {
      '"Raju" Kumar': '"Raju" Kumar',
      '"Raju Kumar': '"Raju Kumar',
      'K "Raju" R': 'K "Raju" R',
      '"Rao, Asha"': 'Rao, Asha',
      '"A ""B"" C"': 'A "B" C',
      '"Two\nlines"': 'Two lines',
      Plain: 'Plain',
    };
    const names = fc.array(fc.constantFrom(...Object.keys(written)), {
      minLength: 1,
      maxLength: 9,
    });
    return fc.assert(
      fc.asyncProperty(names, async (typed) => {
        const read = await readFile(
          lines(SHORT_HEADING, ...typed.map((name, at) => rowOf(at, name)))
        );
        expect(valuesOf(read, 'holderName')).toEqual(typed.map((name) => written[name]));
      })
    );
  });

  test.each(['-do-', 'Do.', '"', '""""', '〃', "''", '- " -', '",,"', 'same as above'])(
    '%s repeats the cell above',
    async (ditto) => {
      const read = await readFile(
        lines(
          SHORT_HEADING,
          rowOf(1, 'Asha'),
          rowOf(2, ditto),
          rowOf(3, ditto),
          rowOf(4, 'Imran', ditto)
        )
      );
      expect(valuesOf(read, 'holderName')).toEqual(['Asha', 'Asha', 'Asha', 'Imran']);
      expect(valuesOf(read, 'installmentPremium')).toEqual(Array(4).fill(900000));
    }
  );

  test('a person with no number is rejected, and a footer skipped', async () => {
    const read = await readFile(
      lines(
        SHORT_HEADING,
        rowOf(1, 'Asha'),
        ',Page Smith,714/20,,20/03/2020,,',
        'Page 2 of 3',
        ',Page Total,,,,,9000',
        'Printed on,06/01/2027'
      )
    );
    expect(read.rejected).toMatchObject([{ holderName: 'Page Smith' }]);
    expect(read.table.skipped).toHaveLength(3);
  });

  test('a row of very many commas is passed over', async () => {
    expect((await readFile(`${THREE}${','.repeat(100_000)}x\n`)).policies).toHaveLength(3);
  });
});

describe('whole tables', () => {
  test('a FUP that a spreadsheet moved to the 1st takes the day of the row’s DOC, or the book’s', async () => {
    const { policies: book, table } = await readFile(
      csvOf([{ DOC: '20/03/2020', FUP: '01/03/2027' }])
    );
    expect(book).toMatchObject([{ fup: 20270320 }]);
    expect(table.remarks).toHaveLength(1);
    const later = await readFile('Policy No,FUP\n200000001,01/03/2028\n', { book });
    expect(later).toMatchObject({ policies: [{ fup: 20280320 }], table: { dateQuestion: null } });
  });

  test('a second list with its own order of columns is read by its own headings', async () => {
    const read = await readFile(lines(THREE, SHORT_HEADING, rowOf(9, 'Asha', '77')));
    expect(valuesOf(read, 'installmentPremium')).toEqual([900000, 900000, 900000, 7700]);
  });

  test('200.000 is two lakh only in a file that writes decimal commas', async () => {
    const file = (premium) =>
      lines(
        `${SHORT_HEADING},SA`.replaceAll(',', ';'),
        `200000001;Asha;714/20;Y;10.03.2020;03.2027;${premium};200.000`
      );
    expect((await readFile(file('1.234,50'))).policies).toMatchObject([
      { sumAssured: 20000000, installmentPremium: 123450 },
    ]);
    expect((await readFile(file('1234'))).rejected).toHaveLength(1);
  });

  test('an assigned column is remembered for files of the same layout', async () => {
    await freshBook();
    const plan = (choices) =>
      planImport(fileOf(THREE.replace('Policy No', 'Bima Sankhya')), TODAY, choices);
    const { layout } = await plan().catch((error) => error);
    await commitImport(await plan({ [layout.key]: { 0: 'policyNo' } }));
    expect((await plan()).accepted.unchanged).toHaveLength(3);
    expect(await allPolicies()).toHaveLength(3);
  });

  test('kept columns add to a policy’s details, and a blank erases none', async () => {
    const keep = async (row, book) => {
      const { key } = (await readFile(csvOf([row]))).table.layouts[0];
      return (
        await readFile(csvOf([row]), { book, choices: { [key]: { 15: 'detail', 16: 'detail' } } })
      ).policies;
    };
    const book = await keep({ Nominee: 'Ravi', Address: 'Pune' });
    expect((await keep({ Nominee: '', Address: 'Nashik' }, book))[0].details).toEqual({
      Nominee: 'Ravi',
      Address: 'Nashik',
    });
    expect((await keep({ Nominee: 'Ravi', Address: '-' }, book))[0].details).toBe(book[0].details);
  });

  test('a zip’s other tables and entries are passed over, at any depth', async () => {
    const inner = zipOf({ 'b.csv': lines(SHORT_HEADING, rowOf(9, 'Asha')) });
    const read = await readFile(
      zipOf({
        'a.csv': THREE,
        'in.zip': inner,
        'summary.csv': 'Item,Value\nCover,123456789\n',
        'photo.jpg': '\0',
        '__MACOSX/._a.csv': '\0',
      })
    );
    expect(read.tables.map(({ name }) => name)).toEqual(['a.csv', 'in.zip/b.csv']);
    expect(read.remarks).toEqual([expect.stringContaining('summary.csv')]);
  });
});

describe('dates that read both ways', () => {
  const fileWith = (...rows) => csvOf(rows.map(([Mode, DOC, FUP]) => ({ Mode, DOC, FUP })));
  const YEARLY = fileWith(['Y', '05/03/2020', '05/03/2027']);

  test('are settled by FUP lying on DOC’s schedule', async () => {
    expect(await readFile(fileWith(['Q', '05/03/2020', '05/12/2026']))).toMatchObject({
      policies: [{ doc: 20200305 }],
      table: { dateQuestion: null, remarks: [] },
    });
    expect(
      await readFile(fileWith(['Q', '03/05/2020', '12/05/2026'], ['H', '02/07/2021', '08/07/2026']))
    ).toMatchObject({
      policies: [{ doc: 20200305, fup: 20261205 }, { doc: 20210207 }],
      table: { dateQuestion: null, remarks: [expect.stringMatching(/month first/)] },
    });
  });

  test.each([
    ['2020-03-05', 20270305],
    ['2020-05-03', 20270503],
  ])('are settled by a DOC of %s in the book', async (doc, fup) => {
    const { policies: book } = await readFile(fileWith(['Y', doc, doc.replace('2020', '2026')]));
    expect(await readFile(YEARLY, { book })).toMatchObject({
      policies: [{ fup }],
      table: { dateQuestion: null },
    });
  });

  test('are otherwise asked about, and follow the answer', async () => {
    const { dateQuestion } = (await readFile(YEARLY)).table;
    expect(dateQuestion).toMatchObject({
      example: '05/03/2020',
      dayFirst: 20200305,
      monthFirst: 20200503,
    });
    const answered = await readFile(YEARLY, { dateOrders: { [dateQuestion.table]: 'monthFirst' } });
    expect(answered.policies).toMatchObject([{ doc: 20200503, fup: 20270503 }]);
  });

  test('are not turned round by one slip', async () => {
    const { policies, table } = await readFile(fileWith(['M', '05/03/2020', '07/03/2027']));
    expect([policies[0].doc, table.dateQuestion.example]).toEqual([20200305, '05/03/2020']);
  });
});

describe('the rejects file', () => {
  const saved = async (content, options) =>
    rejectsAsCsv((await readFile(content, options)).rejected);

  test('can be mended and imported, as can the template', async () => {
    const file = await saved(csvOf([{ Mode: 'weekly', 'Holder Name': '=1+1' }]));
    expect(file).toContain(`"'=1+1"`);
    expect((await readFile(file.replace('weekly', 'Qly'))).policies).toMatchObject([
      { holderName: '=1+1', mode: 'QLY' },
    ]);
    const filled = await readFile(
      `${templateCsv()}200000002,Asha,,,,714,20,,Y,,500,10/03/2020,03/2027,,\n`
    );
    expect(valuesOf(filled, 'holderName')).toEqual(['Asha']);
  });

  test('takes a row whose unreadable characters have been mended, and no other', async () => {
    const file = await saved(Buffer.from(csvOf([{ 'Holder Name': 'José' }]), 'latin1'));
    expect((await readFile(file)).rejected).toHaveLength(1);
    expect(valuesOf(await readFile(file.replace('Jos\uFFFD', 'José')), 'holderName')).toEqual([
      'José',
    ]);
  });

  test('rejects again a row with a stray comma that was left as it is', async () => {
    const { policies: book } = await readFile(THREE);
    const file = await saved(lines(SHORT_HEADING, rowOf(1, 'Asha', '9,500')));
    expect((await readFile(file, { book })).rejected).toMatchObject([
      { reason: expect.stringMatching(/Original row/) },
    ]);
  });

  test('reads a FUP on the 1st as a month, whatever its other rows hold', async () => {
    const file = await saved(csvOf([{ Mode: 'weekly', FUP: '03/2028' }, { Mode: 'weekly' }]));
    const mended = file.replaceAll('weekly', 'Yly').replace('03/2028', '01/03/2028');
    expect(valuesOf(await readFile(mended), 'fup')).toEqual([20280310, 20270310]);
  });
});

describe('refusals', () => {
  const nested = (depth) =>
    depth === 0 ? zipOf({ 'a.csv': THREE }) : zipOf({ 'in.zip': nested(depth - 1) });

  test.each([
    ['a Word document', () => zipOf({ '[Content_Types].xml': '<x/>' }), /not an Excel workbook/],
    ['a web page', () => '<html><table>', /web page/],
    ['a photo', () => Buffer.from('ffd8ffe000104a464946', 'hex'), /photo/],
    ['UTF-16 without its mark', () => Buffer.from(THREE, 'utf16le'), /not CSV text/],
    ['only blank cells', () => '\uFEFF,,,\r\n \r\n', /^book\.csv: The file is empty/],
    ['only headings', () => `${SHORT_HEADING}\n`, /no policies/],
    ['no headings', () => THREE.slice(THREE.indexOf('\n')), /no heading row/],
    ['two premium columns', () => THREE.replace('Sum Assured', 'Premium'), /Two columns/],
    ['a zip without a table', () => zipOf({ 'a.jpg': 'x' }), /no CSV, workbook or PDF/],
    [
      'a zip with a damaged PDF',
      () => zipOf({ 'a.csv': THREE, 'b.pdf': '%PDF-1.4' }),
      /^b\.pdf: .*damaged/,
    ],
    [
      'a zip with one digit changed',
      () =>
        Buffer.from(
          zipOf({ 'a.csv': THREE }, 0).toString('latin1').replace('9000', '9900'),
          'latin1'
        ),
      /damaged/,
    ],
    [
      '201 zip entries',
      () => zipOf(Object.fromEntries(Array.from({ length: 201 }, (_, n) => [`${n}.csv`, THREE]))),
      /200 entries/,
    ],
    ['zips without end', () => nested(5), /5 zips inside/],
    ['200,001 rows', () => `${SHORT_HEADING}\n${'200000001,A\n'.repeat(200_001)}`, /2,00,000 rows/],
    [
      '200,002 rows in two files',
      () => {
        const half = `${SHORT_HEADING}\n${'200000001,A\n'.repeat(100_001)}`;
        return zipOf({ 'a.csv': half, 'b.csv': half }, 1);
      },
      /b\.csv.*2,00,000 rows.*a few months at a time/,
    ],
    ['millions of blank lines', () => THREE + '\n'.repeat(2e6), /lines/],
    [
      'a long cell',
      () => THREE.replace('Client 02', 'x'.repeat(40_000)),
      /Row 3 has a cell of more than 32,767/,
    ],
    [
      'a quoted cell of 5 MB',
      () => THREE.replace('Client 02', `"${'x '.repeat(2.5e6)}"`),
      /Row 3 has a cell of more/,
    ],
  ])('%s', async (_, make, message) => {
    await expect(readFile(make())).rejects.toThrow(message);
  });

  test('a file over 50 MB is refused before it is read', async () => {
    const read = jest.fn();
    await expect(
      planImport({ name: 'a.csv', size: 50 * 2 ** 20 + 1, read }, TODAY)
    ).rejects.toThrow(/^a\.csv.*50 MB/);
    expect(read).not.toHaveBeenCalled();
  });

  test('zips inside a zip count towards one limit', async () => {
    const claiming = (megabytes) => {
      const zip = zipOf({ 'a.jpg': 'x' });
      zip.writeUInt32LE(megabytes * 2 ** 20, zip.lastIndexOf('PK\x01\x02') + 24);
      return zip;
    };
    await expect(readFile(zipOf({ 'a.zip': claiming(60), 'b.zip': claiming(60) }))).rejects.toThrow(
      /100 MB/
    );
  });
});
