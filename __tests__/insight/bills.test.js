import fc from 'fast-check';
import { changeBook } from '@/db/connection';
import { payments } from '@/db/schema/payments';
import { policies } from '@/db/schema/policies';
import { listings, statements } from '@/db/schema/statements';
import { commissionAt } from '@/rules/policies/commission';
import { checkBills, loadBill } from '@/services/insight/bill-service';
import { listRateTables, takeOffers } from '@/services/insight/rate-service';
import { listUnbilled } from '@/services/insight/unbilled-service';
import { addMonths, monthOf, toDate } from '@/utils/days';
import { TODAY } from '../support/book';
import { paidInstallments } from '../support/installments';
import { policyOf, rowOf, storeBill, storeBills, storeBook } from './support';

const MARCH = monthOf(20260301);

async function differences() {
  const { bills } = await checkBills();
  const lists = await Promise.all(bills.map(({ id }) => loadBill(id)));
  return (
    await Promise.all(lists.map(({ differences: { read, count } }) => read(0, count)))
  ).flat();
}
const takeAll = async () => takeOffers((await checkBills()).offers);

test('a bill lists what differs by more than ₹1, its reversals and its strangers', async () => {
  const book = [1, 2, 3, 4].map((number) => policyOf(number));
  const listed = policyOf(5, { laterRate: 400 });
  await storeBook([...book, listed]);
  const rows = [
    rowOf(book[0], 20260310, 499_00),
    rowOf(book[1], 20260310, 498_99),
    rowOf(book[2], 20260310, 600_00, { premium: 12_000_00 }),
    rowOf(book[3], 20260310, -500_00),
    rowOf(listed, 20260310, 400_00),
    rowOf(policyOf(9), 20260310, 500_00),
  ];
  const id = await storeBill(MARCH, 1, rows, { tax: 40_00, net: 1957_99 });
  await storeBill(MARCH, 2, [rowOf(book[3], 20260310, 500_00, { paidOn: 20260325 })]);
  expect(await loadBill(id)).toMatchObject({
    bill: { commission: 1997_99, tax: 40_00, net: 1957_99, rows: 6, short: 1_01, over: 0 },
    differences: { firstPage: [{ holderName: 'Client 2', expected: { commission: 500_00 } }] },
    reversals: { firstPage: [{ holderName: 'Client 4', repaidOn: 20260325 }] },
    notInBook: { firstPage: [{ policyNo: '200000009', holderName: 'Client 9', policyId: null }] },
  });
  expect((await checkBills()).offers).toEqual([]);
});

test('a bill’s day just before the anniversary earns the new year’s rate', async () => {
  const policy = policyOf(1, { doc: 20250330, fup: 20270330 });
  await storeBook([policy]);
  await storeBill(MARCH, 2, [rowOf(policy, 20260328, 750_00)]);
  expect(await differences()).toEqual([]);
});

test('a first-year rate that changed with the date of sale is offered from that date', async () => {
  const docs = [20250810, 20250920, 20251005, 20251110];
  const book = docs.map((doc, index) => policyOf(index, { doc, fup: addMonths(doc, 12) }));
  await storeBook(book);
  const rows = book.map((one) => rowOf(one, one.doc, one.doc < 20251001 ? 2500_00 : 2000_00));
  await storeBill(null, null, rows);
  expect((await checkBills()).offers).toMatchObject([
    { band: 'firstYearRate', basisPoints: 2000, soldFrom: 20251001, soldBefore: null, clears: 2 },
  ]);
  await takeAll();
  expect(await differences()).toEqual([]);
  expect((await listRateTables()).map(({ soldFrom }) => soldFrom)).toEqual([null, 20251001]);
});

test('a lone short row is no rate where the policy’s due list says otherwise', async () => {
  const [short, other] = [policyOf(1, { laterRate: 500 }), policyOf(2, { planNo: 814 })];
  await storeBook([short, other]);
  await storeBill(MARCH, 1, [rowOf(short, 20260310, 250_00), rowOf(other, 20260310, 500_00)]);
  expect((await checkBills()).offers).toEqual([]);
});

test('a plan’s only row is offered as a rate, and until then counts as short', async () => {
  const policy = policyOf(1);
  await storeBook([policy]);
  await storeBill(MARCH, 1, [rowOf(policy, 20260310, 250_00)]);
  expect(await checkBills()).toMatchObject({ bills: [{ short: 250_00 }], offers: [{ rows: 1 }] });
});

describe('an invented agency', () => {
  /** Plan 873 pays one rate throughout, and the others' first year fell for sales from July 2025. */
  const trueRate = ({ planNo, doc }, year) =>
    planNo === 873 ? 350 : year === 1 ? (doc < 20250701 ? 2500 : 2000) : year <= 3 ? 750 : 500;

  /** Each plan sells a policy every month, so that every rate has two policies to vouch for it. */
  const anyAgency = fc.array(
    fc.record({
      mode: fc.constantFrom('MLY', 'QLY'),
      installmentPremium: fc.integer({ min: 300_00, max: 50_000_00 }),
      isListed: fc.boolean(),
    }),
    { minLength: 96, maxLength: 96 }
  );

  async function storeAgency(drawn, bend) {
    const book = drawn.map(({ isListed, ...terms }, index) => {
      const doc = addMonths(20220110, index >> 1);
      const policy = policyOf(index, {
        ...terms,
        planNo: index % 2 ? 873 : 714,
        doc,
        fup: addMonths(doc, 60),
      });
      // A list's row that spans two bands can leave a wrong remainder as the policy's own rate.
      return isListed
        ? {
            ...policy,
            firstYearRate: trueRate(policy, 1),
            earlyRate: policy.planNo === 873 ? 200 : 750,
          }
        : policy;
    });
    const rows = book.flatMap((policy) =>
      paidInstallments(policy, 20261231)
        .filter(({ date }) => date >= 20260101)
        .map(({ date, policyYear }) =>
          rowOf(policy, date, commissionAt(policy.installmentPremium, trueRate(policy, policyYear)))
        )
    );
    const bent = bend?.(rows);
    await storeBook(book);
    await storeBill(null, null, rows);
    return bent;
  }

  test('raises no difference that the offered rates do not clear', () =>
    fc.assert(
      fc.asyncProperty(anyAgency, async (drawn) => {
        await storeAgency(drawn);
        expect(await differences()).not.toEqual([]);
        expect((await checkBills()).bills).toMatchObject([{ unexplained: 0, short: 0, over: 0 }]);
        await takeAll();
        expect([await differences(), (await checkBills()).offers]).toEqual([[], []]);
      }),
      { numRuns: 10 }
    ));

  test('still shows one bent row once they are taken', () =>
    fc.assert(
      fc.asyncProperty(anyAgency, fc.nat(), fc.boolean(), async (drawn, pick, isHalved) => {
        const { policyNo, dueDate } = await storeAgency(drawn, (rows) => {
          const row = rows[pick % rows.length];
          row.commission = isHalved ? row.commission >> 1 : row.commission - 1_50;
          return row;
        });
        expect((await checkBills()).bills).toMatchObject([{ unexplained: 1, over: 0 }]);
        expect((await differences())[0]).toMatchObject({ policyNo, dueDate });
        await takeAll();
        expect(await differences()).toMatchObject([{ policyNo, dueDate }]);
      }),
      { numRuns: 25 }
    ));
});

describe('commission that never came', () => {
  const policy = policyOf(1, { doc: 20200510, fup: 20270510 });
  const unbilled = async () =>
    (await listUnbilled(TODAY)).listing.firstPage.map(({ dueDate, paidBy, commission }) => [
      dueDate,
      paidBy,
      commission,
    ]);

  async function store(book) {
    await storeBook(book);
    await changeBook((db) => db.update(policies).set({ updatedAt: toDate(TODAY).getTime() }));
  }
  const markPaid = (paidOn) =>
    changeBook((db) =>
      db.insert(payments).values({
        policyNo: policy.policyNo,
        fromDue: 20260510,
        untilDue: 20270510,
        source: 'agent',
        paidOn,
        knownOn: paidOn,
      })
    );

  test('is listed once two bills have followed the payment', async () => {
    await store([policy]);
    await markPaid(20260620);
    await storeBills(20260401, 20260630, []);
    expect(await unbilled()).toEqual([]);
    await storeBill(monthOf(20260701), 1, []);
    expect(await unbilled()).toEqual([[20260510, 20260620, 500_00]]);
    await storeBill(monthOf(20260701), 2, [rowOf(policy, 20260510, 500_00, { paidOn: 20260720 })]);
    expect(await unbilled()).toEqual([]);
  });

  test('is not claimed while a bill that could hold it is missing', async () => {
    await store([policy]);
    await markPaid(20260510);
    await storeBills(20260501, 20260930, []);
    expect(await unbilled()).toEqual([]);
  });

  test('is not claimed for a premium that may have been paid after the last bill', async () => {
    await store([policy]);
    await storeBills(20260101, 20261231, []);
    expect(await unbilled()).toEqual([]);
  });

  test('is not claimed for another agency code’s policy', async () => {
    await store([policy]);
    await markPaid(20260510);
    await storeBills(20260401, 20260630, []);
    await changeBook((db) => db.update(statements).set({ agentCode: 'A1' }));
    expect(await unbilled()).toHaveLength(1);
    const statementId = await storeBill(MARCH, null, [], { kind: 'dueList', agentCode: 'B2' });
    await changeBook((db) =>
      db.insert(listings).values({ policyNo: policy.policyNo, statementId })
    );
    expect(await unbilled()).toEqual([]);
  });

  test('is shown by a bill for the next installment', async () => {
    const monthly = { ...policyOf(1, { doc: 20200510, mode: 'MLY', fup: 20260710 }) };
    await store([monthly]);
    const rows = [20260410, 20260610].map((due) => rowOf(monthly, due, 500_00));
    await storeBills(20260401, 20260731, rows);
    expect(await unbilled()).toEqual([[20260510, 20260610, 500_00]]);
  });
});
