import fc from 'fast-check';
import { parse } from 'papaparse';
import { changeBook } from '@/db/connection';
import { attachments } from '@/db/schema/attachments';
import { writeFacts } from '@/db/sync-table';
import { attachmentFiles } from '@/device/attachment-files';
import { formCellsOf, readTypedPolicy } from '@/rules/import/policy-cells';
import { formatLargeMoney } from '@/rules/policies/policy-text';
import { sampleBook } from '@/rules/policies/sample-book';
import { formatShownFields } from '@/rules/policies/shown-fields';
import { statusOn } from '@/rules/policies/status';
import { savePolicy } from '@/services/policies/policy-form-service';
import { listPolicies, loadMatchTotals } from '@/services/policies/policy-list-service';
import { deletePolicy, loadPolicyDetail } from '@/services/policies/policy-service';
import {
  deleteSavedFilter,
  listSavedFilters,
  saveFilter,
} from '@/services/policies/saved-filter-service';
import { STATUSES } from '@/types/policy-types';
import { SORTS } from '@/types/query-types';
import { LAST_DAY } from '@/utils/days';
import { anyBook, anyDay, anyPolicy } from '../support/arbitraries';
import { allPolicies, csvOf, dump, freshBook, importFile, TODAY } from '../support/book';
import { viewAsCsv } from '../support/exports';

let book;
beforeEach(async () => {
  book = await freshBook();
});

test('every sort and filter, read in pages, agrees with doing it by hand', () => {
  const keys = {
    name: (p) => p.holderName.toLowerCase(),
    fup: (p) => p.fup ?? Infinity,
    newest: (p) => -p.doc,
    commission: (p) => -p.commission,
    premium: (p) => -p.installmentPremium,
    sumAssured: (p) => -(p.sumAssured ?? -Infinity),
    maturity: (p) => p.maturityDate ?? Infinity,
  };
  const filters = fc.record(
    {
      statuses: fc.subarray([...STATUSES], { minLength: 1 }),
      plans: fc.constant([714, 736]),
      fupTo: anyDay(2026, 2027),
      saMin: fc.nat(),
    },
    { requiredKeys: [] }
  );
  return fc.assert(
    fc.asyncProperty(
      anyBook(),
      filters,
      fc.constantFrom(...SORTS),
      anyDay(2026, 2029),
      async (facts, filter, sort, today) => {
        await freshBook();
        await changeBook((db) => writeFacts(db, facts, {}));
        const key = keys[sort];
        const wanted = (await allPolicies(today))
          .filter((p) => filter.statuses?.includes(statusOn(p, today)) ?? true)
          .filter((p) => filter.plans?.includes(p.planNo) ?? true)
          .filter((p) => !filter.fupTo || (p.fup ?? Infinity) <= filter.fupTo)
          .filter((p) => filter.saMin === undefined || (p.sumAssured ?? -1) >= filter.saMin)
          .sort((a, b) => (key(a) === key(b) ? a.policyNo - b.policyNo : key(a) < key(b) ? -1 : 1));
        const { listing } = await listPolicies({ search: '', filter, sort }, today);
        const paged = [];
        while (paged.length < listing.count) paged.push(...(await listing.read(paged.length, 7)));
        expect(paged).toEqual(wanted);
        const paying = wanted.filter((p) => p.status === 'InForce' && p.fup !== null);
        const perYear = { YLY: 1, LTD: 1, HLY: 2, QLY: 4, MLY: 12 };
        expect(await loadMatchTotals({ search: '', filter }, today)).toEqual({
          count: wanted.length,
          sumAssured: wanted.reduce((sum, p) => sum + p.sumAssured, 0),
          yearlyPremium: paying.reduce((sum, p) => sum + p.installmentPremium * perYear[p.mode], 0),
        });
      }
    )
  );
});

test.each([
  ['NUNEZ jose', ['José Núñez']],
  ['núñez 0001', ['José Núñez']],
  ['d’souza', ["Mary D'Souza"]],
  ['%', ['100% Das']],
  ['_', []],
  ["' or 1=1 --", []],
  ['200 000 003', ['100% Das']],
  ['200-000-003', ['100% Das']],
  ['+91 90000 00002', ["Mary D'Souza"]],
  ['9000000002', ["Mary D'Souza"]],
  ['900000000', []],
])('searching for %s', async (search, names) => {
  await importFile(
    csvOf(
      ['José Núñez', "Mary D'Souza", '100% Das'].map((name, at) => ({
        'Holder Name': name,
        Phone: `900000000${at + 1}`,
      }))
    )
  );
  expect((await allPolicies(TODAY, { search })).map(({ holderName }) => holderName)).toEqual(names);
});

test('no exported cell runs as a formula', async () => {
  const names = ['=cmd|x', '+1', '-2 Das', '@sum', "'=kept"];
  for (const [index, holderName] of names.entries()) {
    await savePolicy({ ...sampleBook(TODAY)[index], holderName, phone: '+971500000000' });
  }
  const csv = await viewAsCsv({ search: '', filter: {}, sort: 'name' }, TODAY);
  expect(
    parse(csv)
      .data.flat()
      .filter((cell) => /^[=+\-@]/.test(cell))
  ).toEqual([]);
  expect((await importFile(csv)).accepted.unchanged).toHaveLength(names.length);
});

const throughForm = (policy, today) => readTypedPolicy(formCellsOf(policy), today, policy).facts;

test('the form gives back any policy that it was opened with', () => {
  fc.assert(
    fc.property(anyPolicy, (any) => {
      const policy = { ...any, statedFup: any.fup ?? LAST_DAY, pptSource: 'file' };
      expect(throughForm(policy, TODAY)).toEqual(policy);
    })
  );
});

test('the sample book is valid on any day, and reaches nobody', () => {
  fc.assert(
    fc.property(anyDay(2026, 2032), (today) => {
      for (const policy of sampleBook(today)) {
        const statedFup = policy.mode === 'SGL' ? LAST_DAY : policy.statedFup;
        expect(throughForm(policy, today)).toEqual({
          ...policy,
          statedFup,
          phone: null,
          email: null,
        });
        expect(policy.doc).toBeLessThanOrEqual(today);
      }
    }),
    { numRuns: 30 }
  );
});

test('a number that is already in the book is refused', async () => {
  const [first, second] = sampleBook(TODAY);
  await savePolicy(first);
  const id = await savePolicy(second);
  await expect(savePolicy(first)).rejects.toThrow(/already in your book/);
  await expect(savePolicy({ ...second, policyNo: first.policyNo }, id)).rejects.toThrow(
    /already in your book/
  );
});

test('deleting a policy takes its attachments and their files, and no others', async () => {
  await importFile(csvOf([{}, {}]));
  const ids = (await allPolicies()).map(({ id }) => id);
  for (const id of ids) {
    await attachmentFiles.write(id, new Uint8Array(1));
    await changeBook((db) =>
      db.insert(attachments).values({
        id,
        policyId: id,
        type: 'Loan',
        fileName: id,
        mimeType: 'image/png',
        createdAt: 0,
      })
    );
  }
  await deletePolicy(ids[0]);
  expect(dump(book).attachments.map(({ id }) => id)).toEqual([ids[1]]);
  expect(await attachmentFiles.list()).toEqual([ids[1]]);
});

test('a holder’s other policies leave out a namesake', async () => {
  await importFile(
    csvOf(
      [
        ['Asha Rao', '01/01/1980'],
        ['ASHA RAO', '01/01/1980'],
        ['Asha Rao', '02/02/1990'],
      ].map(([name, DOB]) => ({ 'Holder Name': name, DOB }))
    )
  );
  const [{ id }] = await allPolicies();
  expect((await loadPolicyDetail(id, TODAY)).others.map(({ policyNo }) => policyNo)).toEqual([
    '200000002',
  ]);
});

test('a saved period moves with the calendar', async () => {
  await importFile(
    csvOf([
      { FUP: '10/01/2027', Mode: 'MLY' },
      { FUP: '10/02/2027', Mode: 'MLY' },
    ])
  );
  await saveFilter({ name: 'Now', filter: { fupPeriod: 'thisMonth' }, sort: 'name' });
  const [{ filter }] = await listSavedFilters();
  expect(await allPolicies(20270131, { filter })).toMatchObject([{ fup: 20270110 }]);
  expect(await allPolicies(20270201, { filter })).toMatchObject([{ fup: 20270210 }]);
});

test('policies are filtered by who pays, and a row shows what it is filtered by', async () => {
  await importFile(csvOf([{ Mode: 'Yly NACH' }, {}]));
  const view = { search: '', filter: { payers: ['bank'], saMin: 0 }, sort: 'newest' };
  const { listing, fields } = await listPolicies(view, TODAY);
  expect(listing.firstPage.map((policy) => formatShownFields(policy, fields))).toEqual([
    'DOC 10 Mar 2020 · Sum assured ₹2,00,000.00 · Paid by: Bank (NACH)',
  ]);
});

test.each([
  [99_999_99, '₹99,999.99'],
  [1_00_000_00, '₹1.00 lakh'],
  [99_99_999_99, '₹99.99 lakh'],
  [1234_56_78_900_00, '₹1,234.56 crore'],
])('%d paise in short is %s', (amount, text) => expect(formatLargeMoney(amount)).toBe(text));

test('saved filters keep distinct names', async () => {
  await saveFilter({ name: ' Monthly ', filter: { modes: ['MLY'] }, sort: 'premium' });
  await expect(saveFilter({ name: 'monthly', filter: {}, sort: 'name' })).rejects.toThrow(
    /already has that name/
  );
  const [saved] = await listSavedFilters();
  await saveFilter({ ...saved, name: 'MONTHLY' });
  expect(await listSavedFilters()).toEqual([
    { id: saved.id, name: 'MONTHLY', filter: { modes: ['MLY'] }, sort: 'premium' },
  ]);
  await deleteSavedFilter(saved.id);
  expect(await listSavedFilters()).toEqual([]);
});
