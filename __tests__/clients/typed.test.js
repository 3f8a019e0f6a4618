import {
  findDisagreements,
  reopenDisagreements,
  settleDisagreements,
} from '@/db/client-disagreements';
import { changeBook, readBook } from '@/db/connection';
import { clientTexts, readClientTexts } from '@/rules/clients/client-form';
import { formCellsOf, readTypedPolicy } from '@/rules/import/policy-cells';
import { formDoubts, formFaults } from '@/rules/policies/form-checks';
import { linkContact, saveClient, setClientPhone } from '@/services/clients/client-service';
import { undoLastSync } from '@/services/import/undo-service';
import { savePolicy } from '@/services/policies/policy-form-service';
import { addSampleBook, removeSampleBook } from '@/services/policies/sample-service';
import { allPolicies, csvOf, dump, freshBook, importFile, TODAY } from '../support/book';
import { clientAt, holder, numberOf, people, phoneOf, policyAt, write } from './support';

const [P1, P2, P3] = [1, 2, 3].map(phoneOf);
const ASHA = { 'Holder Name': 'Asha Rao', DOB: '14/09/1980', Phone: '9000000001' };

let book;
beforeEach(async () => {
  book = await freshBook();
});

const typedInto = (policy, cells) =>
  readTypedPolicy({ ...formCellsOf(policy), ...cells }, TODAY, policy).facts;
const edit = (policy, cells) => savePolicy(typedInto(policy, cells), policy.id);

test('a form that is saved untouched writes nothing', async () => {
  await importFile(csvOf([ASHA]));
  const before = dump(book);
  await edit(await policyAt(1), {});
  expect(dump(book)).toEqual(before);
});

test('only what the agent changed is safe from files', async () => {
  await importFile(csvOf([ASHA, ASHA]));
  await edit(await policyAt(1), { phone: '90000 00002', statedStatus: 'Surrendered' });
  expect((await policyAt(1)).typed).toEqual({ statedStatus: null });
  await importFile(csvOf([{ ...ASHA, Phone: '9000000003', DOB: '15/09/1980' }, ASHA]));
  expect(await allPolicies()).toMatchObject([
    { phone: P2, dob: 19800915 },
    { phone: P2, dob: 19800915 },
  ]);
});

test('the old file puts back no phone, name or status', async () => {
  await importFile(csvOf([{ ...ASHA, Status: 'In force' }]));
  const typed = { holderName: 'Asha Patil', statedStatus: 'Surrendered' };
  await edit(await policyAt(1), { ...typed, phone: '9000000002' });
  await importFile(csvOf([{ ...ASHA, Status: 'In force' }, {}]));
  expect(await policyAt(1)).toMatchObject({ ...typed, phone: P2 });
  await undoLastSync();
  expect(await allPolicies()).toMatchObject([{ ...typed, phone: P2 }]);
});

test('a phones-only file joins namesakes until it is undone, and a typed phone outlives an undo', async () => {
  const names = csvOf([{ 'Holder Name': 'Asha Rao' }, { 'Holder Name': 'ASHA RAO-LA' }]);
  await importFile(names);
  await setClientPhone(await clientAt(1), P1);
  await undoLastSync();
  await importFile(names);
  await importFile('Policy No,Phone\n200000002,9000000001');
  expect(await people()).toEqual([[1, 2]]);
  await undoLastSync();
  expect(await allPolicies()).toMatchObject([{ phone: P1 }, { phone: null }]);
});

test('a mended spelling stays with the client, and another person’s name leaves', async () => {
  await importFile(csvOf([ASHA, ASHA, ASHA]));
  await edit(await policyAt(1), { holderName: 'Asha K Rao' });
  await edit(await policyAt(2), { holderName: 'Vijay Rao', phone: '9000000002' });
  expect(await people()).toEqual([[1, 3], [2]]);
  expect([(await policyAt(2)).phone, (await policyAt(3)).phone]).toEqual([P2, P1]);
});

test('a corrected policy number takes the typed phone along', async () => {
  const id = await savePolicy(holder(1, 'Asha Rao', { phone: P1 }));
  await edit(await policyAt(1), { policyNo: numberOf(2) });
  await write(holder(1, 'Vijay Rao'), holder(2, 'Asha Rao', { phone: P2 }));
  expect(await allPolicies()).toMatchObject([{ id, phone: P1 }, { phone: null }]);
});

test('an edited sample is a real policy', async () => {
  await addSampleBook(TODAY);
  await edit((await allPolicies())[0], { holderName: 'Real Client', phone: '9000000001' });
  await removeSampleBook();
  await importFile(csvOf([{}]));
  expect(await allPolicies()).toMatchObject([
    {},
    { holderName: 'Real Client', phone: P1, isSample: false },
  ]);
  expect(dump(book).clients).toHaveLength(2);
});

test('a client’s name and details are said once', async () => {
  await importFile(csvOf([ASHA, ASHA]));
  const client = { ...(await policyAt(1)), name: 'Asha Rao' };
  const read = (texts) => readClientTexts({ ...clientTexts(client), ...texts }, client, 20200310);
  expect(
    Object.keys(read({ name: ' ', dob: '01/01/2021', phone: '12', email: 'x' }).errors)
  ).toHaveLength(4);
  await saveClient(client.clientId, read({ name: 'Asha Patil', phone: '' }).values);
  const wanted = {
    holderName: 'Asha Patil',
    typed: { holderName: null },
    phone: null,
    dob: 19800914,
  };
  expect(await allPolicies()).toMatchObject([wanted, wanted]);
  expect(dump(book).clients).toMatchObject([
    { name: 'Asha Patil', is_phone_typed: 1, is_dob_typed: 0 },
  ]);
});

test('a linked contact fills in a missing phone and never replaces one', async () => {
  await write(holder(1, 'Asha Rao'), holder(2, 'Vijay Rao', { phone: P1 }));
  for (const { clientId } of await allPolicies())
    await linkContact(clientId, { id: '7', name: 'Asha', phones: ['100', '090000 00002'] });
  expect(await allPolicies()).toMatchObject([
    { contactName: 'Asha', phone: P2 },
    { contactId: '7', phone: P1 },
  ]);
});

test('a disagreement is raised once, can be taken, and can be undone', async () => {
  const facts = [1, 2].map((place) => holder(place, 'Asha Rao', { phone: P1 }));
  await write(...facts);
  await setClientPhone(await clientAt(1), P2);
  const find = (phone) =>
    readBook((db) =>
      findDisagreements(
        db,
        facts.map((one) => ({ ...one, phone }))
      )
    );
  const old = await find(P1);
  expect(old).toEqual([
    { policyNo: numberOf(1), clientName: 'Asha Rao', field: 'phone', typed: P2, inFile: P1 },
  ]);
  await changeBook((db) => settleDisagreements(db, old, []));
  expect([await find(P1), await find(P2), await find(null)]).toEqual([[], [], []]);
  const before = dump(book);
  const fresh = await find(P3);
  await changeBook((db) => settleDisagreements(db, fresh, fresh));
  expect((await policyAt(2)).phone).toBe(P3);
  await changeBook((db) => reopenDisagreements(db, fresh));
  expect(dump(book)).toEqual(before);
});

describe('the form', () => {
  const stored = holder(1, 'Asha Rao', {
    doc: 20200310,
    fup: 20270310,
    statedFup: 20270310,
    maturityDate: 20400310,
  });

  test.each([
    [{ doc: '10/03/2062', fup: '10/03/2063' }, /more than a year ahead/],
    [{ maturityDate: '10/03/2025' }, /before FUP/],
    [{ dob: '01/01/2021' }, /after DOC/],
  ])('refuses %j', (cells, message) => {
    expect(formFaults(typedInto(stored, cells), TODAY, stored)).toMatchObject([
      { message: expect.stringMatching(message) },
    ]);
  });

  test.each([
    [{ doc: '10/01/2027', fup: '10/01/2028' }, /in the future/],
    [{ fup: '10/04/2027' }, /The nearest is 10 Mar 2027/],
    [{ fup: '10/03/2037' }, /more than two years ahead/],
    [{ fup: 'Fully paid' }, /premiums run until 10 Mar 2039/],
    [{ mode: 'MLY' }, /premium is still/],
  ])('asks about %j', (cells, message) => {
    expect(formDoubts(typedInto(stored, cells), TODAY, stored)).toMatchObject([
      { message: expect.stringMatching(message) },
    ]);
  });

  test('says nothing of an oddity that was there before', () => {
    const odd = { ...stored, fup: 20270415, statedFup: 20270415, dob: 20210101 };
    const facts = typedInto(odd, { phone: '9000000001' });
    expect([...formFaults(facts, TODAY, odd), ...formDoubts(facts, TODAY, odd)]).toEqual([]);
  });
});
