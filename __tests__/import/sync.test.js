import fc from 'fast-check';
import { withTickToggled } from '@/rules/import/sync/ticks';
import { inspectMonths } from '@/scripts/inspect/months';
import { loadChangeCounts, loadRejects } from '@/services/import/changes-service';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { previewUndo, undoLastSync } from '@/services/import/undo-service';
import { saveNotes } from '@/services/policies/policy-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { loadProfile } from '@/services/settings/profile-service';
import { Cancelled, explain } from '@/utils/errors';
import {
  allPolicies,
  csvOf,
  dump,
  fileOf,
  freshBook,
  importFile,
  importFiles,
  ticksOf,
  TODAY,
} from '../support/book';
import { rejectsAsCsv } from '../support/exports';

let book;
beforeEach(async () => {
  book = await freshBook();
});

async function sync(before, after, takesOlderFup) {
  await importFile(csvOf([before]));
  const { accepted, rejected } = await importFile(csvOf([after]), TODAY, takesOlderFup);
  const outcome =
    rejected.length > 0
      ? 'rejected'
      : Object.keys(accepted).find((key) => accepted[key].length > 0);
  return { outcome, ...(await allPolicies())[0] };
}

test.each([
  [
    'a payment clears a stated Lapsed',
    { Status: 'Lapsed' },
    { FUP: '10/03/2028' },
    { outcome: 'paid', status: 'InForce' },
  ],
  [
    'unless the row states it again',
    { Status: 'Lapsed' },
    { FUP: '10/03/2028', Status: 'Lapsed' },
    { status: 'Lapsed' },
  ],
  [
    'a blank status leaves a stated one',
    { Status: 'Lapsed' },
    {},
    { outcome: 'unchanged', status: 'Lapsed' },
  ],
  [
    'the last payment counts as paid',
    { PPT: '8' },
    { FUP: '99/9999' },
    { outcome: 'paid', fup: null, ppt: 8 },
  ],
  [
    'an old file keeps FUP and status but brings its phone',
    {},
    { FUP: '10/03/2026', Status: 'Lapsed', Phone: '9000000001' },
    { outcome: 'olderFup', fup: 20270310, status: 'InForce', phone: '+919000000001' },
  ],
  [
    'an old file does not reopen a paid policy',
    { FUP: '99/9999' },
    {},
    { outcome: 'olderFup', fup: null },
  ],
  [
    'an old file keeps the mode and premium that go with the later FUP',
    { Premium: '14000' },
    { FUP: '10/11/2026', Mode: 'MLY', Premium: '1200' },
    { outcome: 'olderFup', mode: 'YLY', installmentPremium: 14000_00 },
  ],
  [
    'but it does tell of a death claim',
    {},
    { FUP: '10/03/2026', Status: 'Death Claim' },
    { outcome: 'olderFup', status: 'Closed', commission: 0 },
  ],
  [
    'a corrected DOC reopens a policy that the wrong one settled',
    { DOC: '10/03/2010', PPT: '15' },
    { PPT: '15' },
    { outcome: 'edited', fup: 20270310 },
  ],
  [
    'even one that had no FUP',
    { DOC: '10/03/2010', PPT: '17', FUP: '' },
    { PPT: '17', FUP: '10/03/2026' },
    { outcome: 'edited', fup: 20260310 },
  ],
  [
    'a FUP that was not known is no payment',
    { Status: 'Lapsed', FUP: '' },
    { FUP: '10/03/2024' },
    { outcome: 'edited', fup: 20240310, statedStatus: 'Lapsed' },
  ],
  [
    'a longer PPT reopens a paid policy',
    { PPT: '7' },
    { PPT: '15' },
    { outcome: 'edited', fup: 20270310 },
  ],
  [
    'a month agrees with the stored day in it',
    { FUP: '09/03/2027' },
    { FUP: '03/2027' },
    { outcome: 'unchanged' },
  ],
  [
    'a new term moves the PPT and maturity that followed it',
    {},
    { Term: '25' },
    { ppt: 25, maturityDate: 20450310 },
  ],
  [
    'a new mode needs its premium',
    {},
    { Mode: 'MLY', Premium: '' },
    { outcome: 'rejected', mode: 'YLY' },
  ],
  [
    'an unusable phone leaves the stored one',
    { Phone: '9000000001' },
    { Phone: '9.19E+11' },
    { outcome: 'unchanged', phone: '+919000000001' },
  ],
])('%s', async (_, before, after, wanted) =>
  expect(await sync(before, after)).toMatchObject(wanted)
);

test('the switch takes the file’s older FUP', async () => {
  expect(await sync({}, { FUP: '10/03/2026' }, true)).toMatchObject({
    fup: 20260310,
    status: 'Lapsed',
  });
});

test('a stopped policy with no FUP has paid only its first premium', async () => {
  await importFile(csvOf([{ DOC: '10/03/2005', FUP: '', Status: 'Surrendered' }]));
  const months = await inspectMonths({ from: 20050101, to: 20081231 }, TODAY);
  expect(months.filter(({ commission }) => commission > 0)).toMatchObject([{ month: '2005-03' }]);
});

test('registers chosen together each add what they know, in either order', async () => {
  const files = {
    'paid.csv': csvOf([{ FUP: '10/03/2028' }]),
    'old.csv': csvOf([{ Email: 'a@example.com' }]),
    'phones.csv': 'Policy No,Mobile\n200000001,9000000001\n',
  };
  for (const entries of [Object.entries(files), Object.entries(files).reverse()]) {
    await freshBook();
    await importFile(csvOf([{}]));
    expect((await importFiles(Object.fromEntries(entries))).accepted.paid).toHaveLength(1);
    expect(await allPolicies()).toMatchObject([
      { fup: 20280310, email: 'a@example.com', phone: '+919000000001' },
    ]);
  }
});

test('an unticked policy stays as it is', async () => {
  await importFile(csvOf([{}, {}]));
  const plan = await planImport(fileOf(csvOf(Array(4).fill({ FUP: '10/03/2028' }))), TODAY);
  await commitImport(
    plan,
    withTickToggled(withTickToggled({}, 'paid', '200000001'), 'new', '200000003')
  );
  expect((await allPolicies()).map(({ policyNo, fup }) => [policyNo, fup])).toEqual([
    ['200000001', 20270310],
    ['200000002', 20280310],
    ['200000004', 20280310],
  ]);
});

test('a file that changes nothing only notes the day', async () => {
  await importFile(csvOf([{}, {}]));
  const { profile, ...before } = dump(book);
  jest.spyOn(Date, 'now').mockReturnValue(1);
  await importFile(csvOf([{}, {}]));
  jest.restoreAllMocks();
  expect(dump(book)).toEqual({ ...before, profile: expect.not.arrayContaining(profile) });
  await undoLastSync();
  expect(await allPolicies()).toEqual([]);
});

test('rejects outlast Confirm, and once mended they join that sync', async () => {
  await importFile(csvOf([{}]));
  await importFile(csvOf([{ FUP: '10/03/2028' }, { Premium: 'abc' }, { 'Policy No': '' }]));
  const saved = String(Buffer.from(await rejectsAsCsv(await loadRejects())));
  await importFile(saved.replace('abc', '500'));
  expect(await loadChangeCounts()).toMatchObject({ added: 1, paid: 1, rejected: 1 });
  await importFile(csvOf([{ FUP: '10/03/2028' }, { Premium: '500' }, {}]));
  expect(await loadChangeCounts()).toMatchObject({ added: 2, paid: 1, rejected: 0 });
  await undoLastSync();
  expect(await allPolicies()).toMatchObject([{ fup: 20270310, changeFlag: 'New' }]);
});

test('a sync keeps a policy’s id and notes', async () => {
  await importFile(csvOf([{}]));
  const [{ id }] = await allPolicies();
  await saveNotes(id, 'Call after six');
  await importFile(csvOf([{ Premium: '1' }]));
  expect(await allPolicies()).toMatchObject([
    { id, notes: 'Call after six', installmentPremium: 100 },
  ]);
});

test('the first real import removes the samples, even one with the same number', async () => {
  await addSampleBook(TODAY);
  await importFile(csvOf([{ 'Policy No': '000000001' }]));
  expect(await allPolicies()).toMatchObject([
    { holderName: 'Client 01', isSample: false, changeFlag: 'New', dob: null },
  ]);
});

describe('an import that does not finish leaves the book exactly as it was', () => {
  let plan, before;
  beforeEach(async () => {
    await importFile(csvOf([{}, {}]));
    before = dump(book);
    plan = await planImport(
      fileOf(csvOf(Array.from({ length: 6000 }, () => ({ FUP: '10/03/2028' })))),
      TODAY
    );
  });

  test('when it is only read', () => expect(dump(book)).toEqual(before));

  test('when it is cancelled after some rows are written', async () => {
    const stopper = new AbortController();
    book.database.function('stop', () => stopper.abort() ?? 1);
    book.database.exec(
      'create temp trigger stop after insert on policies when new.policy_no = 200003000 begin select stop(); end'
    );
    await expect(commitImport(plan, {}, { signal: stopper.signal })).rejects.toThrow(Cancelled);
    expect(dump(book)).toEqual(before);
  });

  test('when the disk fills, and it goes through once there is room', async () => {
    book.database.pragma('max_page_count = 80');
    expect(await commitImport(plan).catch(explain)).toMatch(
      /storage may be full.*Nothing was changed/
    );
    expect(dump(book)).toEqual(before);
    book.database.pragma('max_page_count = 100000');
    await commitImport(plan);
    expect(await allPolicies()).toHaveLength(6000);
  });

  test('when the book changed after the file was read', async () => {
    await commitImport(plan);
    const saved = dump(book);
    await expect(commitImport(plan)).rejects.toThrow(/has changed since/);
    expect(dump(book)).toEqual(saved);
  });
});

describe('undo', () => {
  const state = async () => ({
    policies: (await allPolicies()).map(({ updatedAt, ...policy }) => policy),
    lastSyncAt: (await loadProfile()).lastSyncAt,
  });

  test('puts back the book, its flags and its sync time', () => {
    const rows = fc.array(
      fc.record({
        FUP: fc.constantFrom('03/2026', '03/2027', '99/9999'),
        Phone: fc.constantFrom('', '9000000001'),
        Status: fc.constantFrom('', 'Lapsed'),
      }),
      { minLength: 1, maxLength: 5 }
    );
    return fc.assert(
      fc.asyncProperty(
        rows,
        rows,
        rows,
        fc.boolean(),
        async (first, second, third, takesOlderFup) => {
          await freshBook();
          await importFile(csvOf(first));
          await importFile(csvOf(second));
          const before = await state();
          const plan = await planImport(fileOf(csvOf(third)), TODAY);
          fc.pre(await commitImport(plan, ticksOf({ olderFup: takesOlderFup })));
          await undoLastSync();
          expect(await state()).toEqual(before);
        }
      ),
      { numRuns: 60 }
    );
  });

  test('keeps and names the new policies that were worked on since, and works once', async () => {
    await importFile(csvOf([{}, {}]));
    await importFile(csvOf([{}, { Premium: '1' }, {}, {}]));
    for (const { id } of (await allPolicies()).slice(0, 3)) await saveNotes(id, 'Mine');
    expect(await previewUndo(TODAY)).toMatchObject({
      removed: 1,
      changed: 1,
      kept: 1,
      firstKept: [{ holderName: 'Client 03' }],
    });
    await undoLastSync();
    expect(await allPolicies()).toMatchObject([
      { notes: 'Mine' },
      { notes: 'Mine', installmentPremium: 900000 },
      { notes: 'Mine', changeFlag: 'None' },
    ]);
    await expect(undoLastSync()).rejects.toThrow(/no sync to undo/);
  });
});
