import { withFup } from '@/rules/policies/installments';
import { loadUndoablePayment, markPaid, undoPayment } from '@/services/policies/payment-service';
import { savePolicy } from '@/services/policies/policy-form-service';
import { loadPolicy, saveNotes } from '@/services/policies/policy-service';
import { bookOf, dues } from '../due/support';
import { csvOf, importFile, TODAY } from '../support/book';

const MONTHLY = { Mode: 'MLY', Premium: 500, DOC: '31/01/2022', FUP: '30/11/2026' };
const now = ({ id }) => loadPolicy(id, TODAY);
const pay = (policy, count = 1) => markPaid(policy.id, policy.fup, count, TODAY);

test.each([
  [1, 20261231],
  [3, 20270228],
  [4, 20270331],
  [182, null],
])('%i installments move FUP to %p, and undo moves it back', async (count, fup) => {
  const [policy] = await bookOf([MONTHLY]);
  const payment = await pay(policy, count);
  expect([(await now(policy)).fup, payment.amount]).toEqual([fup, count * 500_00]);
  await undoPayment(payment);
  expect(await now(policy)).toMatchObject({ fup: policy.fup, commission: policy.commission });
});

test('paying one at a time keeps FUP’s day through a short month, and so does undoing it', async () => {
  const [policy] = await bookOf([{ ...MONTHLY, DOC: '15/01/2022', FUP: '30/01/2027' }]);
  const first = await pay(policy);
  const second = await pay(await now(policy));
  expect([first.fup, second.fup]).toEqual([20270228, 20270330]);
  await undoPayment(second);
  expect((await pay(await now(policy), 2)).fup).toBe(20270430);
});

test.each([0, 1.5, 183])('%p installments are refused', async (count) => {
  const [policy] = await bookOf([MONTHLY]);
  await expect(pay(policy, count)).rejects.toThrow('from 1 to 182');
});

test('a double tap pays once, and a double undo undoes once', async () => {
  const [policy] = await bookOf([MONTHLY]);
  const [first, second] = await Promise.allSettled([pay(policy), pay(policy)]);
  expect(second.reason.message).toMatch('nothing was marked');
  const later = await pay(await now(policy));
  await expect(undoPayment(first.value)).rejects.toThrow('left as it is');
  await Promise.allSettled([undoPayment(later), undoPayment(later)]);
  expect((await now(policy)).fup).toBe(20261231);
  expect((await loadUndoablePayment(policy.id)).id).toBe(first.value.id);
});

test('a payment revives a policy stated as lapsed, and undo restores that', async () => {
  const [policy] = await bookOf([{ ...MONTHLY, Status: 'Lapsed' }]);
  const payment = await pay(policy, 2);
  expect((await now(policy)).status).toBe('InForce');
  await undoPayment(payment);
  expect((await now(policy)).status).toBe('Lapsed');
});

test('a surrendered policy takes no payment', async () => {
  const [policy] = await bookOf([{ ...MONTHLY, Status: 'Surrendered' }]);
  await expect(pay(policy)).rejects.toThrow('nothing was marked');
});

test('undo keeps a later note, and never overwrites a later FUP', async () => {
  const [policy] = await bookOf([MONTHLY]);
  const payment = await pay(policy);
  await saveNotes(policy.id, 'Cash');
  await undoPayment(payment);
  expect(await now(policy)).toMatchObject({ fup: policy.fup, notes: 'Cash' });
  const again = await pay(policy);
  await savePolicy(withFup(policy, 20270331), policy.id);
  await expect(undoPayment(again)).rejects.toThrow('left as it is');
  expect((await now(policy)).fup).toBe(20270331);
});

test.each(['31/12/2026', '30/11/2026'])(
  'a sync that says FUP %s neither repeats the payment nor loses it',
  async (FUP) => {
    const [policy] = await bookOf([MONTHLY]);
    const payment = await pay(policy);
    const plan = await importFile(csvOf([{ ...MONTHLY, FUP }]));
    expect(plan.accepted.paid).toEqual([]);
    await expect(undoPayment(payment)).rejects.toThrow('changed or synced');
    expect((await dues()).totals).toMatchObject({ count: 1, premium: 500_00 });
  }
);
