import fc from 'fast-check';
import { changeBook } from '@/db/connection';
import { commissionRates } from '@/db/schema/rates';
import { withFup } from '@/rules/policies/installments';
import { listBehindFigure } from '@/services/insight/figure-service';
import { listIncome } from '@/services/insight/income-service';
import { loadInsight, loadView } from '@/services/insight/table-service';
import { INSIGHT_VIEWS, MEASURES } from '@/types/insight-types';
import { addDays, dateOf, dayIn, monthOf } from '@/utils/days';
import { anyBook, anyDay, anyPolicy } from '../support/arbitraries';
import { csvOf, freshBook, importFile, TODAY } from '../support/book';
import { rowOf, storeBill, storeBook, sum } from './support';

const added = (list) =>
  Object.fromEntries(MEASURES.map((name) => [name, sum(list.map((figures) => figures[name]))]));
const totalsOf = async (range, filter = {}) =>
  (await loadInsight(range, filter, TODAY)).total.figures;

const anyDays = (count) =>
  fc
    .uniqueArray(fc.oneof(anyDay(2000, 2030), anyDay(2025, 2027)), {
      minLength: count,
      maxLength: count,
    })
    .map((days) => days.sort((a, b) => a - b));
const anyRange = anyDays(2).map(([from, to]) => ({ from, to }));
const anyFilter = fc.constantFrom(
  {},
  {},
  { plans: [714, 814] },
  { modes: ['MLY', 'LTD'] },
  { statuses: ['Lapsed'], saMin: 1 }
);

/** Rows on and off the schedule, at other premiums, reversed, and for policies not in the book. */
const anyRows = fc.array(
  fc.record({
    pick: fc.nat(),
    monthsBack: fc.integer({ min: -2, max: 14 }),
    date: fc.constantFrom(null, null, 1, 31),
    premium: fc.constantFrom(null, null, null, 777_00),
    sign: fc.constantFrom(1, 1, 1, -1),
    daysLate: fc.constantFrom(0, 0, 12, 45),
    isStranger: fc.constantFrom(false, false, false, true),
  }),
  { maxLength: 40, size: 'max' }
);

function billedRow(book, { pick, monthsBack, date, premium, sign, daysLate, isStranger }) {
  const policy = book[pick % Math.min(book.length, 6)];
  const month = monthOf(policy.fup ?? policy.doc) - monthsBack;
  const dueDate = dayIn(month, date ?? dateOf(policy.doc));
  return rowOf(policy, dueDate, sign * (1 + (pick % 500_00)), {
    paidOn: addDays(dueDate, daysLate),
    premium: sign * (premium ?? policy.installmentPremium),
    ...(isStranger && { policyNo: '000000000' }),
  });
}

const forAnyBook = (arbitraries, check) =>
  fc.assert(
    fc.asyncProperty(anyBook(), anyRows, ...arbitraries, async (book, drawn, ...values) => {
      const [first, ...rest] = book;
      await storeBook([withFup({ ...first, statedStatus: 'Lapsed' }, null), ...rest]);
      const rows = drawn.map((row) => billedRow(book, row));
      await storeBill(null, null, rows.slice(5));
      await storeBill(monthOf(20261101), 1, rows.slice(0, 5));
      await check(...values);
    }),
    { numRuns: 25 }
  );

test('the totals equal the sum of the months, and of the financial years', () =>
  forAnyBook([anyRange, anyFilter], async (range, filter) => {
    const { months, years, total } = await loadInsight(range, filter, TODAY);
    for (const rows of [months, years ?? months])
      expect(added(rows.map((row) => row.figures))).toEqual(total.figures);
  }));

test('two adjoining ranges add up to their union', () =>
  forAnyBook([anyDays(3), anyFilter], async ([from, cut, to], filter) => {
    const halves = [
      await totalsOf({ from, to: cut }, filter),
      await totalsOf({ from: addDays(cut, 1), to }, filter),
    ];
    expect(added(halves)).toEqual(await totalsOf({ from, to }, filter));
  }));

const allRows = (listing) => listing.read(0, listing.count);

test('each figure equals the sum of its rows, which come earliest first', () =>
  forAnyBook([anyRange, anyFilter, fc.nat()], async (range, filter, pick) => {
    const { months, total: whole } = await loadInsight(range, filter, TODAY);
    const busy = months.filter(({ figures }) => figures.commissionReceived || figures.commission);
    for (const row of [busy[pick % busy.length] ?? months[0], whole]) {
      const address = { range: row.range, filter };
      for (const measure of MEASURES.filter((name) => name !== 'commissionReceived')) {
        const behind = await listBehindFigure({ ...address, measure }, TODAY);
        const rows = await allRows(behind.listing);
        const amounts = rows.flatMap((found) => found.entries.map(({ amount }) => amount));
        expect([measure, behind.total, sum(rows.map(({ share }) => share))]).toEqual([
          measure,
          row.figures[measure],
          row.figures[measure],
        ]);
        expect([amounts.length, sum(amounts)]).toEqual([behind.entries, behind.money]);
        const firstDates = rows.map((found) => found.entries[0].date);
        expect(firstDates).toEqual(firstDates.toSorted((a, b) => a - b));
        if (measure === 'commission')
          expect(behind.estimated).toBe(row.figures.estimatedCommission);
      }
      const income = await listIncome(address, TODAY);
      const paid = (await allRows(income.listing)).map(({ commission }) => commission);
      expect([income.total, sum(paid)]).toEqual(Array(2).fill(row.figures.commissionReceived));
      expect(income.bills).toEqual(row.bills);
    }
  }));

test('each view, which reads only what it shows, agrees with the whole table', () =>
  forAnyBook([anyRange, anyFilter], async (range, filter) => {
    const { months } = await loadInsight(range, filter, TODAY);
    for (const view of INSIGHT_VIEWS) {
      const shown = (await loadView(view, range, filter, TODAY)).months;
      expect(months).toMatchObject(shown.map(({ figures }) => ({ figures })));
    }
    for (const { figures } of months)
      expect(figures.firstYearCommission + figures.renewalCommission).toBe(figures.commission);
  }));

test('each side of the comparison equals a table of its own dates, and they never overlap', () =>
  forAnyBook([anyRange], async (range) => {
    const { soFar, yearEarlier } = await loadInsight(range, {}, TODAY);
    expect(soFar === null).toBe(range.from > TODAY);
    expect(yearEarlier?.range.to ?? 0).toBeLessThan(range.from);
    for (const side of [soFar, yearEarlier].filter(Boolean))
      expect(side.figures).toEqual(await totalsOf(side.range));
  }));

test('a book of several chunks counts every policy once', async () => {
  const [policy] = fc.sample(anyPolicy, 1);
  const numbers = [
    1,
    ...Array.from({ length: 13_000 }, (_, index) => 500_000_000 + index),
    999_999_999,
  ];
  await storeBook(
    numbers.map((number) => ({ ...policy, policyNo: String(number).padStart(9, '0') }))
  );
  const { range, total } = await loadInsight('allTime', {}, TODAY);
  expect(total.figures.newPolicies).toBe(numbers.length);
  const { listing } = await listBehindFigure({ measure: 'newPolicies', range, filter: {} }, TODAY);
  const ends = [listing.firstPage[0], ...(await listing.read(numbers.length - 1, 40))];
  expect(ends.map((found) => found.policy.policyNo)).toEqual(['000000001', '999999999']);
}, 60_000);

describe('a small book', () => {
  beforeEach(async () => {
    await freshBook();
    await importFile(
      csvOf([
        { DOC: '06/01/2026', FUP: '06/01/2028' },
        { DOC: '07/01/2026', FUP: '07/01/2027', 'Plan No': '814', 'Sum Assured': '' },
      ])
    );
  });

  test('only the part of the year that has passed is compared', async () => {
    expect(await loadInsight('thisYear', {}, TODAY)).toMatchObject({
      total: { figures: { renewals: 1, unpaidRenewals: 1 } },
      soFar: { range: { from: 20260401, to: TODAY }, figures: { renewals: 1, unpaidRenewals: 0 } },
      yearEarlier: { range: { from: 20250401, to: 20260106 }, figures: { newPolicies: 1 } },
    });
    expect((await loadInsight('allTime', {}, TODAY)).yearEarlier).toBeNull();
  });

  test('a filter narrows the figures', async () => {
    expect(await totalsOf('allTime', { plans: [814] })).toMatchObject({
      newPolicies: 1,
      withoutSumAssured: 1,
      sumAssured: 0,
      renewals: 0,
    });
  });

  test("commission follows a plan's own rate", async () => {
    expect(await totalsOf('allTime')).toMatchObject({
      firstYearCommission: 4500_00,
      commission: 5175_00,
    });
    await changeBook((db) =>
      db.insert(commissionRates).values({ planNo: 814, fromYear: 1, toYear: 1, basisPoints: 1000 })
    );
    expect(await totalsOf('allTime')).toMatchObject({
      firstYearCommission: 3150_00,
      commission: 3825_00,
    });
  });

  test.each([
    [{ from: 20260402, to: 20260401 }, 'The end date is before the start date.'],
    [{ from: 19000101, to: 21991231 }, 'Choose a range of at most 100 years.'],
  ])('%j is refused', (range, message) => expect(totalsOf(range)).rejects.toThrow(message));
});
