import { changeBook } from '@/db/connection';
import { writeFacts } from '@/db/sync-table';
import { persistency } from '@/rules/insight/comparison';
import { coverNote, knownFigure } from '@/rules/insight/wording';
import { listBehindFigure } from '@/services/insight/figure-service';
import { saveRates } from '@/services/insight/rate-service';
import { loadInsight, loadView } from '@/services/insight/table-service';
import { monthOf } from '@/utils/days';
import { TODAY } from '../support/book';
import { policyOf, rowOf, storeBill, storeBook } from './support';

const YEAR = { from: 20260101, to: 20261231 };
const [MARCH, APRIL] = [monthOf(20260301), monthOf(20260401)];
const figuresOf = async (range = YEAR, filter = {}) =>
  (await loadInsight(range, filter, TODAY)).total.figures;

describe('an installment with a receipt', () => {
  const [billed, unbilled] = [policyOf(1), policyOf(2)];

  test('keeps its premium and commission when the book’s change', async () => {
    await storeBook([billed, unbilled]);
    await storeBill(MARCH, 1, [rowOf(billed, 20260310, 499_00)]);
    const raised = [billed, unbilled].map((policy) => ({
      ...policy,
      installmentPremium: 20_000_00,
    }));
    await changeBook((db) => writeFacts(db, raised, {}));
    await saveRates({ planNo: null, bands: [{ fromYear: 1, toYear: null, basisPoints: 100 }] });
    const { total } = await loadView('business', YEAR, {}, TODAY);
    expect(total.figures).toMatchObject({ renewals: 2, renewalPremium: 30_000_00 });
    expect(await figuresOf()).toMatchObject({ commission: 699_00, estimatedCommission: 200_00 });
  });

  test.each([
    ['on another day of the month', [[20260328, 499_00]], 499_00, 0],
    ['a month off the book’s schedule', [[20260410, 499_00]], 499_00, 0],
    [
      'reversed and paid again',
      [
        [20260310, 499_00],
        [20260310, -499_00, 20260320],
        [20260310, 498_00, 20260425],
      ],
      498_00,
      0,
    ],
    [
      'paid twice with the reversal’s bill missing',
      [
        [20260310, 499_00],
        [20260310, 498_00, 20260425],
      ],
      498_00,
      0,
    ],
    [
      'reversed, though the book has it paid',
      [
        [20260310, 499_00],
        [20260310, -499_00, 20260320],
      ],
      500_00,
      500_00,
    ],
  ])('%s counts once', async (_, rows, commission, estimatedCommission) => {
    await storeBook([billed]);
    const paid = rows.map(([due, amount, paidOn = due]) => rowOf(billed, due, amount, { paidOn }));
    await storeBill(null, null, paid);
    expect(await figuresOf()).toMatchObject({ renewals: 1, commission, estimatedCommission });
  });

  test('paid monthly before a change to yearly stays monthly', async () => {
    await storeBook([billed]);
    const dues = [20260310, 20260410, 20260510];
    await storeBill(
      null,
      null,
      dues.map((due) => rowOf(billed, due, 45_00, { premium: 900_00 }))
    );
    const { months } = await loadView('business', YEAR, {}, TODAY);
    expect(months.slice(1, 6).map(({ figures }) => figures.renewalPremium)).toEqual([
      0, 900_00, 900_00, 900_00, 0,
    ]);
  });

  test('paid yearly before a change to quarterly covers its four quarters', async () => {
    const quarterly = policyOf(1, { mode: 'QLY', installmentPremium: 2550_00, fup: 20270610 });
    await storeBook([quarterly]);
    await storeBill(MARCH, 1, [rowOf(quarterly, 20260310, 500_00, { premium: 10_000_00 })]);
    expect(await figuresOf()).toMatchObject({ renewalPremium: 10_000_00, commission: 500_00 });
    const { total } = await loadView('business', { from: 20260401, to: 20270331 }, {}, TODAY);
    expect(total.figures.renewalPremium).toBe(2550_00);
  });

  test('whose reversal cancelled the policy earns nothing', async () => {
    const closed = policyOf(1, { doc: 20260310, fup: null, statedStatus: 'Closed' });
    await storeBook([closed]);
    const reversal = rowOf(closed, 20260310, -2500_00, { paidOn: 20260320 });
    await storeBill(null, null, [rowOf(closed, 20260310, 2500_00), reversal]);
    expect(await figuresOf()).toMatchObject({ newPolicies: 1, firstYearPremium: 0, commission: 0 });
  });
});

describe('commission received', () => {
  const [own, stranger] = [policyOf(1), policyOf(9, { planNo: 814 })];
  const received = async (range, filter = {}) =>
    (await loadView('commission', range, filter, TODAY)).months.map((row) => [
      knownFigure('commissionReceived', row),
      coverNote(row.bills),
    ]);

  beforeAll(async () => {
    await storeBook([own]);
    await storeBill(MARCH, 1, [rowOf(own, 20260310, 500_00, { paidOn: 20260227 })]);
    await storeBill(MARCH, 2, [rowOf(stranger, 20260320, 70_00)]);
    await storeBill(APRIL, 1, [rowOf(own, 20260310, -500_00, { paidOn: 20260402 })]);
    await storeBill(APRIL + 1, 2, []);
    await storeBill(null, null, [rowOf(own, 20260310, 500_00, { paidOn: 20260611 })]);
  });

  test('is in its bill’s month, unknown with no bill, and says when a bill is missing', async () =>
    expect(await received({ from: 20260201, to: 20260630 })).toEqual([
      [null, null],
      [570_00, null],
      [-500_00, '1 of 2'],
      [0, '1 of 2'],
      [500_00, 'no title'],
    ]));

  test('is cut by the day of payment where the range cuts a month', async () => {
    expect(await received({ from: 20260301, to: 20260319 })).toEqual([[500_00, null]]);
    expect(await received({ from: 20260320, to: 20260331 })).toEqual([[70_00, null]]);
  });

  test.each([
    [{ plans: [714] }, 500_00],
    [{ plans: [814] }, 70_00],
    [{ modes: ['YLY'] }, 500_00],
  ])('under %j a policy not in the book passes only by its plan', async (filter, amount) =>
    expect(await received({ from: 20260301, to: 20260331 }, filter)).toEqual([[amount, null]])
  );
});

test('commission is expected on an in-force policy, at the insurer’s rate where it gave one', async () => {
  await storeBook([
    policyOf(1, { doc: 20261010, mode: 'QLY', fup: 20270110, firstYearRate: 2000 }),
    policyOf(2, { doc: 20200110, fup: 20270110 }),
    policyOf(3, { doc: 20200510, fup: 20260510 }),
    policyOf(4, { statedStatus: 'Closed' }),
    policyOf(5, { statedStatus: 'Lapsed', fup: null }),
  ]);
  expect(await figuresOf('thisYear')).toMatchObject({
    firstYearCommission: 2000_00,
    expectedCommission: 2500_00,
    unpaidRenewals: 2,
  });
});

test('persistency counts first anniversaries that are past grace', async () => {
  const doc = 20250610;
  await storeBook([
    policyOf(1, { doc, fup: 20270610, installmentPremium: 30_000_00 }),
    policyOf(2, { doc, fup: 20260710, mode: 'MLY', installmentPremium: 1000_00 }),
    policyOf(3, { doc, fup: 20260610 }),
    policyOf(4, { doc, fup: null, statedStatus: 'Surrendered' }),
    policyOf(5, { doc: 20251206, fup: 20261206 }),
    // Still in grace, a single premium, a death claim, and an anniversary before the range.
    policyOf(6, { doc: 20251207, fup: 20261207 }),
    policyOf(7, { doc, fup: null, mode: 'SGL', ppt: 1 }),
    policyOf(8, { doc, fup: 20260610, statedStatus: 'Closed' }),
    policyOf(9, { doc: 20241231, fup: 20251231 }),
  ]);
  expect(persistency(await figuresOf())).toEqual({ byCount: 40, byPremium: 58.3 });
  const address = { measure: 'unpaidAnniversaries', range: YEAR, filter: {} };
  const { listing } = await listBehindFigure(address, TODAY);
  expect(listing.firstPage.map(({ policy }) => policy.holderName)).toEqual([
    'Client 3',
    'Client 4',
    'Client 5',
  ]);
});
