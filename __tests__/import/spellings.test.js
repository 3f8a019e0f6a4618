import fc from 'fast-check';
import { FIELDS } from '@/constants/fields';
import { readBook } from '@/db/connection';
import { readFacts } from '@/db/sync-table';
import { planImport } from '@/services/import/plan-service';
import { viewAsCsv } from '@/services/policies/policy-export-service';
import { anyBook } from '../support/arbitraries';
import { allPolicies, csvOf, fileOf, freshBook, importFile, TODAY } from '../support/book';
import { anySpelling } from '../support/spellings';

const factsOf = (policies) =>
  policies
    .map((policy) => Object.fromEntries(FIELDS.map((field) => [field, policy[field]])))
    .sort((a, b) => a.policyNo - b.policyNo);

test('any book, in any mix of spellings, reads back the same', () =>
  fc.assert(
    fc.asyncProperty(anyBook(8), anySpelling, async (book, spell) => {
      await freshBook();
      const plan = await importFile(await spell(book));
      expect([...plan.rejected, ...plan.warnings]).toEqual([]);
      const numbers = book.map(({ policyNo }) => Number(policyNo));
      const stored = await readBook((db) => readFacts(db, numbers));
      expect(factsOf([...stored.values()])).toEqual(factsOf(book));
    }),
    { numRuns: 200 }
  ));

test('an export imports again unchanged, into the same book or an empty one', () =>
  fc.assert(
    fc.asyncProperty(anyBook(8), anySpelling, async (book, spell) => {
      await freshBook();
      await importFile(await spell(book));
      const csv = await viewAsCsv({ search: '', filter: {}, sort: 'fup' }, TODAY);
      expect((await importFile(csv)).accepted.unchanged).toHaveLength(book.length);
      await freshBook();
      await importFile(csv);
      expect(factsOf(await allPolicies())).toEqual(factsOf(book));
    }),
    { numRuns: 40 }
  ));

test('importing any file twice changes nothing the second time', () => {
  const some = (...values) => fc.constantFrom(...values);
  const rows = fc.array(
    fc.record({
      'Policy No': some('200000001', '200000002'),
      'Holder Name': some('Asha', 'Imran', ''),
      Phone: some('', '9000000001', '9000000002', '12'),
      Term: some('20', '20', '7', ''),
      PPT: some('', '', '7', '10'),
      Mode: some('YLY', 'YLY', 'MLY', 'SGL', ''),
      Premium: some('9000', '9100', ''),
      DOC: some('10/03/2020', '10/03/2020', '31/01/2019', ''),
      FUP: some('10/03/2026', '11/03/2027', '03/2027', '99/9999', ''),
      'Maturity Date': some('', '', '10/03/2041'),
      Status: some('', '', 'Lapsed', 'In force'),
    }),
    { minLength: 1, maxLength: 4 }
  );
  return fc.assert(
    fc.asyncProperty(rows, rows, fc.boolean(), async (earlier, file, takesOlderFup) => {
      await freshBook();
      await importFile(csvOf(earlier));
      await importFile(csvOf(file), TODAY, takesOlderFup);
      const once = factsOf(await allPolicies());
      await importFile(csvOf(file), TODAY, takesOlderFup);
      expect(factsOf(await allPolicies())).toEqual(once);
    }),
    { numRuns: Number(process.env.RUNS ?? 300) }
  );
});

describe('single cells', () => {
  beforeAll(() => freshBook());
  const read = (row) => planImport(fileOf(csvOf([row, { DOC: '25/03/2020' }])), TODAY);

  test.each([
    [{ DOB: '07-May-81' }, { dob: 19810507 }],
    [{ DOB: '07/01/27' }, { dob: 19270107 }],
    [{ DOC: 'Tuesday, 10th March 2020' }, { doc: 20200310 }],
    [
      { DOC: '10032020', FUP: '20270310' },
      { doc: 20200310, fup: 20270310 },
    ],
    [{ DOC: '31/08/2019', FUP: 'Feb-27', Mode: 'Mly' }, { fup: 20270228 }],
    [{ DOC: '10/03/2000', FUP: '' }, { fup: null }],
    [
      { Premium: '17009.650000000001', 'Sum Assured': '2.5 lakh' },
      { installmentPremium: 1700965, sumAssured: 25000000 },
    ],
    [
      { DOC: '१०/०३/२०२०', Premium: '₹ ৯,০০০' },
      { doc: 20200310, installmentPremium: 900000 },
    ],
    [{ 'Sum Assured': '0' }, { sumAssured: null }],
    [{ Phone: '9100000001' }, { phone: '+919100000001' }],
    [{ Phone: '+971 50 000 0000' }, { phone: '+971500000000' }],
    [{ Phone: '011-2000000 / 9000000001' }, { phone: '+919000000001' }],
    [{ 'Plan No': '814 - New Endowment' }, { planNo: 814 }],
    [{ 'Policy No': '012345678' }, { policyNo: '012345678' }],
    [{ 'Holder Name': 'Total Das' }, { holderName: 'Total Das' }],
  ])('%j reads as %j', async (row, wanted) => {
    const plan = await read(row);
    expect(plan.rejected).toEqual([]);
    expect(plan.preview[0]).toMatchObject(wanted);
  });

  test.each([
    [{ 'Policy No': '12345678' }, /leading zero/],
    [{ 'Policy No': '1.23E+08' }, /spreadsheet/],
    [{ 'Holder Name': '???? ?????' }, /CSV UTF-8/],
    [{ DOC: '03/25/2020' }, /month before the day/],
    [{ DOC: '03/2020' }, /has no day/],
    [{ DOC: '29/02/2021' }, /not a day in the calendar/],
    [{ DOC: '2020-03-09T18:30:00.000Z' }, /either of two days/],
    [{ FUP: '10/03/19' }, /before DOC/],
    [{ FUP: '10/03/2072' }, /after the end of the term/],
    [{ Premium: '9.000' }, /thousands or a decimal/],
    [{ Premium: '90,00' }, /comma in an odd place/],
    [{ Premium: '9000.555' }, /more than two decimals/],
    [{ Premium: '(9,000)' }, /below zero/],
    [{ Premium: '0' }, /more than zero/],
    [{ 'Sum Assured': '1.25E+05' }, /spreadsheet/],
    [{ 'Plan No': '814/21' }, /disagrees/],
    [{ PPT: '25' }, /longer than the term/],
    [{ Status: 'Death claim' }, /not one of/],
  ])('%j is rejected', async (row, reason) => {
    expect((await read(row)).rejected).toMatchObject([
      { row: 2, reason: expect.stringMatching(reason) },
    ]);
  });
});
