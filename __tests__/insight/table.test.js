import fc from 'fast-check';
import { changeBook } from '@/db/connection';
import { commissionRates } from '@/db/schema/rates';
import { writeFacts } from '@/db/sync-table';
import { MEASURES } from '@/rules/insight/measures';
import { listBehindFigure } from '@/services/insight/figure-service';
import { loadInsight } from '@/services/insight/table-service';
import { addDays } from '@/utils/days';
import { anyBook, anyDay, anyPolicy } from '../support/arbitraries';
import { csvOf, freshBook, importFile, TODAY } from '../support/book';

const NAMES = Object.keys(MEASURES);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const added = (list) =>
  Object.fromEntries(NAMES.map((name) => [name, sum(list.map((figures) => figures[name]))]));
const totalsOf = async (range, filter = {}) => (await loadInsight(range, filter, TODAY)).totals;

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

async function store(book) {
  await freshBook();
  await changeBook((db) => writeFacts(db, book, {}));
}

const forAnyBook = (arbitraries, check) =>
  fc.assert(
    fc.asyncProperty(anyBook(), ...arbitraries, async (book, ...values) => {
      await store(book);
      await check(...values);
    }),
    { numRuns: 25 }
  );

test('the totals equal the sum of the months, and of the financial years', () =>
  forAnyBook([anyRange, anyFilter], async (range, filter) => {
    const { months, years, totals } = await loadInsight(range, filter, TODAY);
    for (const rows of [months, years ?? months])
      expect(added(rows.map((row) => row.figures))).toEqual(totals);
  }));

test('two adjoining ranges add up to their union', () =>
  forAnyBook([anyDays(3), anyFilter], async ([from, cut, to], filter) => {
    const halves = [
      await totalsOf({ from, to: cut }, filter),
      await totalsOf({ from: addDays(cut, 1), to }, filter),
    ];
    expect(added(halves)).toEqual(await totalsOf({ from, to }, filter));
  }));

test('each drill-down adds up to its cell, earliest first', () =>
  forAnyBook([anyRange, anyFilter, fc.nat()], async (range, filter, pick) => {
    const { months, totals } = await loadInsight(range, filter, TODAY);
    for (const row of [months[pick % months.length], { range, figures: totals }]) {
      for (const measure of NAMES) {
        const { total, money, entries, listing } = await listBehindFigure(
          { measure, range: row.range, filter },
          TODAY
        );
        const rows = await listing.read(0, listing.count);
        const amounts = rows.flatMap((found) => found.entries.map(({ amount }) => amount));
        expect([total, sum(rows.map(({ share }) => share))]).toEqual([
          row.figures[measure],
          row.figures[measure],
        ]);
        expect([amounts.length, sum(amounts)]).toEqual([entries, money]);
        const firstDates = rows.map((found) => found.entries[0].date);
        expect(firstDates).toEqual(firstDates.toSorted((a, b) => a - b));
      }
    }
  }));

test('each side of the comparison equals a table of its own dates', () =>
  forAnyBook([anyRange], async (range) => {
    const { comparison } = await loadInsight(range, {}, TODAY);
    expect(comparison === null).toBe(range.from > TODAY);
    for (const side of Object.values(comparison ?? {}))
      expect(side.figures).toEqual(await totalsOf(side.range));
  }));

test('a book of several chunks counts every policy once', async () => {
  const [policy] = fc.sample(anyPolicy, 1);
  const numbers = [
    1,
    ...Array.from({ length: 13_000 }, (_, index) => 500_000_000 + index),
    999_999_999,
  ];
  await store(numbers.map((number) => ({ ...policy, policyNo: String(number).padStart(9, '0') })));
  const { range, totals } = await loadInsight('allTime', {}, TODAY);
  expect(totals.newPolicies).toBe(numbers.length);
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
    const { totals, comparison, book } = await loadInsight('thisYear', {}, TODAY);
    expect(totals).toMatchObject({ renewals: 1, unpaidRenewals: 1 });
    expect(comparison).toMatchObject({
      soFar: { range: { from: 20260401, to: TODAY }, figures: { renewals: 1, unpaidRenewals: 0 } },
      yearEarlier: { range: { from: 20250401, to: 20260106 }, figures: { newPolicies: 1 } },
    });
    expect(book).toEqual({ policies: 2, withoutSumAssured: 1 });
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
