import fc from 'fast-check';
import { FIELDS } from '@/constants/fields';
import { readBook } from '@/db/connection';
import { readFacts } from '@/db/sync-table';
import { setClientPhone } from '@/services/clients/client-service';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { PAYERS } from '@/types/policy-types';
import { anyBook } from '../support/arbitraries';
import { allPolicies, csvOf, fileOf, freshBook, importFile, TODAY } from '../support/book';
import { viewAsCsv } from '../support/exports';
import { anySpelling } from '../support/spellings';

const anyBookWithPayers = fc
  .tuple(anyBook(8), fc.nat(2))
  .map(([book, first]) =>
    book.map((policy, at) => ({ ...policy, paidBy: PAYERS[(first + at) % 3] }))
  );

const factsOf = (policies) =>
  policies
    .map((policy) => Object.fromEntries(FIELDS.map((field) => [field, policy[field]])))
    .sort((a, b) => a.policyNo - b.policyNo);

test('any book, in any mix of spellings, reads back the same', () =>
  fc.assert(
    fc.asyncProperty(anyBookWithPayers, anySpelling, async (book, spell) => {
      await freshBook();
      const plan = await importFile(await spell(book));
      expect([...plan.rejected, ...plan.warnings]).toEqual([]);
      const numbers = book.map(({ policyNo }) => Number(policyNo));
      const stored = await readBook((db) => readFacts(db, numbers));
      expect(factsOf([...stored.values()])).toEqual(factsOf(book));
    }),
    { numRuns: 100 }
  ));

test('an export imports again unchanged, into the same book or an empty one', () =>
  fc.assert(
    fc.asyncProperty(anyBookWithPayers, anySpelling, async (book, spell) => {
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
    { numRuns: Number(process.env.RUNS ?? 150) }
  );
});

test('an export keeps what is not known, Closed, who pays and the details, and names the plan', async () => {
  await freshBook();
  const file = csvOf([
    { 'Plan No': '149', Term: '72', Mode: 'Qly NACH', 'Group Code': 'G1', Nominee: '=Ravi' },
    { Status: 'Death claim', FUP: '', 'Group Code': '', Nominee: '' },
  ]);
  const [{ key }] = (await planImport(fileOf(file), TODAY)).layouts;
  await commitImport(await planImport(fileOf(file), TODAY, { [key]: { 16: 'detail' } }));
  const csv = await viewAsCsv({ search: '', filter: {}, sort: 'name' }, TODAY);
  expect(csv).toMatch(/Plan name,Status today,Nominee\r\n.*Bank \(NACH\),G1,Jeevan Anand,In force/);

  await freshBook();
  await importFile(csv);
  expect(await allPolicies()).toMatchObject([
    {
      pptSource: 'unknown',
      maturityDate: null,
      paidBy: 'bank',
      familyCode: 'G1',
      details: { Nominee: '=Ravi' },
    },
    { status: 'Closed', statedFup: null, details: null },
  ]);
});

test('an export has the phone that is in use', async () => {
  await freshBook();
  await importFile(csvOf([{ Phone: '9000000001' }]));
  await setClientPhone((await allPolicies())[0].clientId, '+919000000002');
  expect(await viewAsCsv({ search: '', filter: {}, sort: 'name' }, TODAY)).toContain('90000 00002');
});
