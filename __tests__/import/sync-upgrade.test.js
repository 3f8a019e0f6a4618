import { connect } from '@/db/connection';
import { STEPS } from '@/db/migrations/steps';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import {
  countCorrections,
  dismissCorrections,
  listCorrections,
} from '@/services/import/correction-service';
import { undoLastSync } from '@/services/import/undo-service';
import { loadUndoablePayment, undoPayment } from '@/services/policies/payment-service';
import { allPolicies, csvOf, importFile } from '../support/book';

const PLAIN = {
  dob: null,
  phone: null,
  email: null,
  planNo: 814,
  term: 16,
  ppt: 16,
  mode: 'YLY',
  sumAssured: null,
  installmentPremium: 900000,
  doc: 20160310,
  fup: 20270310,
  maturityDate: 20320310,
  statedStatus: null,
};
const snake = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Opens a book of schema 1 with these policies. `before` is what the last sync found. */
async function upgraded(policies, more = {}) {
  const driver = openNodeDriver();
  await driver.exec(`${STEPS[0]}; pragma user_version = 1`);
  const insert = (table, row) =>
    driver.database
      .prepare(
        `insert into ${table} (${Object.keys(row).map(snake)}) values (${Object.keys(row).map(() => '?')})`
      )
      .run(Object.values(row));
  policies.forEach(({ before, ...own }, index) => {
    const named = { ...PLAIN, policyNo: 200000001 + index, holderName: `Client 0${index + 1}` };
    const unread = {
      searchText: '',
      nameKey: '',
      baseStatus: 'InForce',
      commissionAtFup: 0,
      updatedAt: 1,
    };
    insert('policies', { ...named, ...unread, id: `id${index}`, ...own });
    if (before)
      insert('sync_changes', {
        policyId: `id${index}`,
        before: JSON.stringify({ ...named, ...before }),
      });
  });
  insert('last_sync', { id: 1, fileName: 'old.csv', previouslyNew: '[]', previouslyPaid: '[]' });
  for (const [table, row] of Object.entries(more)) insert(table, row);
  await connect(driver);
  return allPolicies();
}

const ANAND = { planNo: 149, term: 72, ppt: 72, maturityDate: 20880310 };

test.each([
  [
    'a PPT that the plan cannot have',
    { planNo: 836 },
    { ppt: 10, pptSource: 'plan', fup: null },
    1,
  ],
  [
    'even on an edited policy',
    { planNo: 836, isHandEdited: 1 },
    { ppt: 10, typed: { holderName: null, term: null } },
    1,
  ],
  ['a PPT that the plan can have', {}, { ppt: 16, pptSource: 'term', fup: 20270310 }, 0],
  ['a PPT of its own', { planNo: 836, ppt: 12 }, { ppt: 12, pptSource: 'file' }, 0],
  ['a typed PPT', { planNo: 836, ppt: 12, isHandEdited: 1 }, { ppt: 12, pptSource: 'agent' }, 0],
  ['a single premium', { mode: 'SGL', ppt: 1, fup: null }, { ppt: 1, fup: null }, 0],
  ['plan 149 to age 100', ANAND, { pptSource: 'unknown', maturityDate: null, fup: 20270310 }, 1],
  ['plan 149 with its PPT', { ...ANAND, ppt: 20 }, { ppt: 20, maturityDate: 20360310 }, 1],
  [
    'plan 149 with its own maturity',
    { ...ANAND, maturityDate: 20410310 },
    { maturityDate: 20410310 },
    0,
  ],
  ['plan 149 with its real term', { planNo: 149 }, { ppt: 16, maturityDate: 20320310 }, 0],
  [
    'lapsed with no FUP',
    { fup: null, statedStatus: 'Lapsed' },
    { statedFup: null, status: 'Lapsed' },
    0,
  ],
  ['surrendered with no FUP', { fup: null, statedStatus: 'Surrendered' }, { statedFup: null }, 0],
  ['paid-up with no FUP', { fup: null, statedStatus: 'PaidUp' }, { statedFup: 99991231 }, 0],
  [
    'a sample that was only tried',
    { policyNo: 1, holderName: 'Asha Rao', isSample: 1, isHandEdited: 1 },
    { isSample: true },
    0,
  ],
  [
    'a sample made into a client',
    { policyNo: 1, isSample: 1, isHandEdited: 1 },
    { isSample: false },
    0,
  ],
])('%s', async (_, old, wanted, corrections) => {
  expect(await upgraded([old])).toMatchObject([wanted]);
  expect(await countCorrections()).toBe(corrections);
});

test('the agent is told once which policies changed', async () => {
  await upgraded([{}, { planNo: 836 }]);
  expect((await listCorrections()).firstPage).toMatchObject([
    { holderName: 'Client 02', pptBefore: 16, ppt: 10 },
  ]);
  await dismissCorrections();
  expect(await countCorrections()).toBe(0);
});

test('what was edited by hand survives the next file', async () => {
  await upgraded([{ holderName: 'Asha Rao', statedStatus: 'Surrendered', isHandEdited: 1 }]);
  const plan = await importFile(csvOf([{ Status: 'In force' }]));
  expect(plan.disagreements.map(({ field }) => field)).toEqual([
    'holderName',
    'term',
    'statedStatus',
  ]);
  expect(await allPolicies()).toMatchObject([
    { holderName: 'Asha Rao', term: 16, status: 'Surrendered' },
  ]);
});

test('the last sync can still be undone, without bringing a wrong PPT back', async () => {
  await upgraded([
    { changeFlag: 'New' },
    { changeFlag: 'Paid', planNo: 836, fup: 20250310, before: { planNo: 836, fup: 20240310 } },
    { installmentPremium: 5, isHandEdited: 1, before: {} },
  ]);
  await undoLastSync();
  expect(await allPolicies()).toMatchObject([
    { holderName: 'Client 02', fup: 20240310, ppt: 10, changeFlag: 'None' },
    { holderName: 'Client 03', installmentPremium: 5 },
  ]);
});

test('so can a payment that was marked', async () => {
  const state = { mode: 'YLY', ppt: 16, doc: 20160310, fup: 20270310, statedStatus: null };
  const marked = {
    id: 'm',
    policyId: 'id0',
    markedAt: 1.79e12,
    amount: 900000,
    fupBefore: 20260310,
  };
  await upgraded([{}], {
    marked_payments: { ...marked, statedBefore: 'Lapsed', stamp: JSON.stringify([state, null]) },
  });
  await undoPayment(await loadUndoablePayment('id0'));
  expect(await allPolicies()).toMatchObject([{ fup: 20260310, statedStatus: 'Lapsed' }]);
});
