import fc from 'fast-check';
import { parse } from 'papaparse';
import { changeBook } from '@/db/connection';
import { attachments } from '@/db/schema/attachments';
import { writeFacts } from '@/db/sync-table';
import { attachmentFiles } from '@/device/attachment-files';
import { formCellsOf, readTypedPolicy } from '@/rules/import/policy-cells';
import { sampleBook } from '@/rules/policies/sample-book';
import { statusOn } from '@/rules/policies/status';
import { viewAsCsv } from '@/services/policies/policy-export-service';
import { listPolicies } from '@/services/policies/policy-list-service';
import {
  deletePolicy,
  linkContact,
  loadPolicyDetail,
  savePolicy,
} from '@/services/policies/policy-service';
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
    maturity: (p) => p.maturityDate,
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
        const { listing, premium } = await listPolicies({ search: '', filter, sort }, today);
        const paged = [];
        while (paged.length < listing.count) paged.push(...(await listing.read(paged.length, 7)));
        expect(paged).toEqual(wanted);
        expect(premium).toBe(wanted.reduce((sum, p) => sum + p.installmentPremium, 0));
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
])('searching for %s', async (search, names) => {
  await importFile(
    csvOf(['José Núñez', "Mary D'Souza", '100% Das'].map((name) => ({ 'Holder Name': name })))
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

test('the form gives back any policy that it was opened with', () => {
  fc.assert(
    fc.property(
      anyPolicy,
      (policy) =>
        void expect(readTypedPolicy(formCellsOf(policy), TODAY).facts).toEqual({
          ...policy,
          statedFup: policy.fup ?? LAST_DAY,
        })
    )
  );
});

test('the sample book is valid on any day, and reaches nobody', () => {
  fc.assert(
    fc.property(anyDay(2026, 2032), (today) => {
      for (const policy of sampleBook(today)) {
        expect(readTypedPolicy(formCellsOf(policy), today).facts).toEqual({
          ...policy,
          statedFup: policy.fup ?? LAST_DAY,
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

test('a linked contact fills in a missing phone and never replaces one', async () => {
  await importFile(csvOf([{}, { Phone: '9000000001' }]));
  for (const policy of await allPolicies())
    await linkContact(policy, { id: '7', name: 'Asha', phones: ['100', '090000 00002'] });
  expect(await allPolicies()).toMatchObject([
    { contactName: 'Asha', phone: '+919000000002' },
    { contactId: '7', phone: '+919000000001' },
  ]);
});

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
