import { withTerms } from '@/rules/policies/plan-directory';
import { setClientPhone } from '@/services/clients/client-service';
import { undoLastSync } from '@/services/import/undo-service';
import { markPaid } from '@/services/policies/payment-service';
import { savePolicy } from '@/services/policies/policy-form-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { FIELDS } from '@/constants/fields';
import { allPolicies, csvOf, freshBook, importFile, importFiles, TODAY } from '../support/book';
import { bill, list, named, REGISTERED } from '../support/portal-rows';

beforeEach(() => freshBook());

const first = async () => (await allPolicies())[0];
const FACTS = [...FIELDS, 'statedFup', 'pptSource', 'details'];

/** Changes the first policy as the form does. */
async function type(change) {
  const policy = await first();
  const facts = Object.fromEntries(FACTS.map((name) => [name, policy[name]]));
  await savePolicy(
    withTerms(facts, { ...change, ...(change.ppt && { pptSource: 'agent' }) }),
    policy.id
  );
}

const FILE = csvOf([
  { Phone: '9000000001', DOB: '14/09/1980', PPT: 15, Status: 'In force', 'Paid by': 'Client' },
]);

describe.each([
  ['holderName', 'Asha Rao', 'Client 01'],
  ['term', 25, 20],
  ['ppt', 12, 15],
  ['statedStatus', 'Surrendered', null],
  ['paidBy', 'bank', 'self'],
  ['phone', '+919000000002', '+919000000001'],
  ['dob', 19810101, 19800914],
])('a typed %s', (field, typed, inFile) => {
  beforeEach(async () => {
    await importFile(FILE);
    await type({ [field]: typed });
  });

  test('stays, and the difference is raised once', async () => {
    const before = await first();
    expect((await importFile(FILE)).disagreements).toMatchObject([{ field }]);
    const again = await importFile(FILE);
    expect([again.disagreements, again.accepted.unchanged.length]).toEqual([[], 1]);
    expect(await first()).toMatchObject({ ...before, typed: (await first()).typed });
  });

  test('gives way when the agent takes the file’s, and undo brings it back', async () => {
    const { maturityDate } = await first();
    await importFiles({ 'book.csv': FILE }, TODAY, { disagreements: true });
    expect(await first()).toMatchObject({ [field]: inFile, maturityDate: 20400310 });
    await undoLastSync();
    expect(await first()).toMatchObject({ [field]: typed, maturityDate });
    expect((await importFile(FILE)).disagreements).toMatchObject([{ field }]);
  });

  test('outlasts an undo of the sync that added its policy, and a re-import', async () => {
    await undoLastSync();
    await importFile(FILE);
    expect((await first())[field]).toBe(typed);
  });
});

test('a bill does not replace a typed PPT, nor a list’s capitals a name', async () => {
  await importFile(csvOf([{ 'Plan No': 814, Term: 21 }]));
  await type({ ppt: 12 });
  const files = [
    list('12/2026', [{ mode: 'Yly', fup: '03/2027' }]),
    bill('12/2026', 1, [{ due: '10/03/2026', paid: '01/12/2026' }]),
  ];
  expect((await importFiles(named(...files))).disagreements).toMatchObject([
    { field: 'ppt', inFile: { ppt: 21 } },
  ]);
  expect(await first()).toMatchObject({ ppt: 12, holderName: 'Client 01' });
});

test('a payment clears a typed Lapsed without a question', async () => {
  await importFile(csvOf([{}]));
  await type({ statedStatus: 'Lapsed' });
  expect(
    (await importFile(csvOf([{ FUP: '10/03/2028', Status: 'In force' }]))).disagreements
  ).toEqual([]);
  expect((await first()).status).toBe('InForce');
});

test('a phone typed for a due list’s client is there after undo and a re-import', async () => {
  const files = named(list('12/2026', [{ fup: '12/2026' }]));
  await importFiles(files);
  await setClientPhone((await first()).clientId, '+919000000002');
  await undoLastSync();
  expect(await allPolicies()).toEqual([]);
  await importFiles(files);
  expect((await first()).phone).toBe('+919000000002');
});

test('undo leaves what the agent has changed since, and takes back the rest', async () => {
  await importFile(csvOf([{}]));
  await importFile(
    csvOf([{ Mode: 'HLY', Premium: 4600, FUP: '10/09/2027', 'Sum Assured': 300000 }])
  );
  await type({ installmentPremium: 4700_00 });
  await markPaid((await first()).id, 20270910, 1, TODAY);
  await undoLastSync();
  expect(await first()).toMatchObject({
    mode: 'HLY',
    installmentPremium: 4700_00,
    fup: 20280310,
    sumAssured: 200000_00,
  });
});

test('a sample that was edited into a client outlasts the first import', async () => {
  await addSampleBook(TODAY);
  await type({ holderName: 'Zubin Wagh' });
  await importFile(csvOf([{}]));
  expect((await allPolicies()).map(({ holderName }) => holderName)).toEqual([
    'Client 01',
    'Zubin Wagh',
  ]);
});

describe('a register older than the due lists', () => {
  const registered = (Mode) => importFile(csvOf([{ ...REGISTERED, Mode, FUP: '10/06/2026' }]));
  beforeEach(() => importFiles(named(list('09/2026', [{ fup: '09/2026', mode: 'Mly' }]))));

  test.each([
    ['NACH', 'bank'],
    ['SSS', 'salary'],
    ['Qly NACH', 'self'],
  ])('with the mode %s leaves it paid by %s', async (mode, paidBy) => {
    await registered(mode);
    expect(await first()).toMatchObject({ paidBy, mode: 'MLY', fup: 20260910 });
  });

  test('does not bring back a mandate that the agent has ended', async () => {
    await registered('NACH');
    await type({ paidBy: 'self' });
    expect((await registered('NACH')).disagreements).toMatchObject([{ field: 'paidBy' }]);
    expect(await first()).toMatchObject({ paidBy: 'self' });
  });
});
