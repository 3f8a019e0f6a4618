import fc from 'fast-check';
import { parse } from 'papaparse';
import { changeBook } from '@/db/connection';
import { writeFacts } from '@/db/sync-table';
import { inspectDue } from '@/scripts/inspect/due';
import { dueListCsv, dueListReport, MOST_PRINTED } from '@/services/due/due-document-service';
import { recordShare } from '@/services/due/due-notice-service';
import { loadDueTotals } from '@/services/due/due-service';
import { loadRoundStep } from '@/services/due/round-service';
import { markPaid } from '@/services/policies/payment-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { DUE_STAGES } from '@/types/due-types';
import { anyBook } from '../support/arbitraries';
import { casesOf, freshBook, importFile, TODAY } from '../support/book';
import { ALL, bookOf, dueOn, dues, quoteOf } from './support';

test.each(casesOf('books', 'due:'))('$name', async ({ contents, today, lead, expect: wanted }) => {
  await freshBook();
  await importFile(contents[0], today);
  expect(await inspectDue(today, lead)).toEqual(wanted.due);
});

const paise = (text) => Number(text.replace(/\D/g, ''));
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

test('the quotes, as clients read them, add up to the list’s total, and so do the segments', () =>
  fc.assert(
    fc.asyncProperty(anyBook(), async (book) => {
      await freshBook();
      await changeBook((db) => writeFacts(db, book, {}));
      const { totals, listing, counts } = await dues();
      const stated = [];
      for (const { policy, due } of await listing.read(0, listing.count)) {
        const { text } = (await quoteOf(policy)).message;
        const total = paise(/^Total: (.*)$/m.exec(text)[1]);
        const lines = [...text.matchAll(/^\d\d \w{3} \d{4}: (.*)$/gm)];
        expect([sum(lines.map((line) => paise(line[1]))), due.total]).toEqual([total, total]);
        stated.push(total);
      }
      expect([stated.length, sum(stated)]).toEqual([totals.count, totals.premium]);
      expect(await loadDueTotals(TODAY, 15)).toEqual(totals);
      const parts = await Promise.all(DUE_STAGES.map((segment) => dues({ segment })));
      expect(parts.map((part) => part.totals.count)).toEqual(DUE_STAGES.map((key) => counts[key]));
      expect(sum(parts.map((part) => part.totals.commission))).toBe(totals.commission);
    }),
    { numRuns: 40 }
  ));

test.each([
  ['07/01/2027', 'YLY', 'Upcoming'],
  ['06/01/2027', 'YLY', 'Today'],
  ['05/01/2027', 'YLY', 'InGrace'],
  ['07/12/2026', 'YLY', 'InGrace'],
  ['06/12/2026', 'YLY', 'PastGrace'],
  ['22/12/2026', 'MLY', 'InGrace'],
  ['21/12/2026', 'MLY', 'PastGrace'],
])('FUP %s in mode %s is %s', async (fup, Mode, segment) => {
  await bookOf([dueOn(fup, { Mode })]);
  expect((await dues({ segment })).listing.firstPage).toMatchObject([{ due: { stage: segment } }]);
});

test('totals and counts follow the search, and later pages keep the order', async () => {
  await bookOf(
    Array.from({ length: 45 }, (_, index) => dueOn(index % 2 ? '01/01/2027' : '10/01/2027'))
  );
  const { listing } = await dues();
  const rows = [...listing.firstPage, ...(await listing.read(40, 40))];
  const order = rows.map(({ policy }) => `${policy.fup} ${policy.policyNo}`);
  expect(order).toEqual([...new Set(order)].sort());
  expect(order).toHaveLength(45);
  expect(await dues({ search: '44 client' })).toMatchObject({
    totals: { count: 1, premium: 9000_00, commission: 450_00 },
    counts: { All: 1, InGrace: 1, Upcoming: 0 },
  });
});

test('a row counts as shared only for the premium that is now due', async () => {
  const [policy] = await bookOf([dueOn('01/12/2026', { Mode: 'MLY' })]);
  const sharedAt = async () => (await dues()).listing.firstPage[0].sharedAt;
  await recordShare(await quoteOf(policy), 'SMS');
  expect(await sharedAt()).toBeGreaterThan(0);
  await markPaid(policy.id, policy.fup, 1, TODAY);
  expect(await sharedAt()).toBeNull();
});

describe('exports', () => {
  const ROW = dueOn('01/12/2026', {
    'Holder Name': '=<b>Rao</b>',
    Mode: 'MLY',
    Premium: '1234.50',
    Phone: '9000012345',
  });

  test('the CSV holds the list’s figures, and no formula', async () => {
    await bookOf([ROW, dueOn('10/01/2027')]);
    const csv = await dueListCsv({ ...ALL, segment: 'PastGrace' }, TODAY);
    expect(parse(csv.trim()).data.slice(1).join()).toBe(
      "200000001,'=<b>Rao</b>,90000 12345,714,MLY,01/12/2026,16/12/2026,Past grace,1234.50,2,2469.00,123.44"
    );
  });

  test('the PDF keeps names as text and leaves commission out', async () => {
    await bookOf([ROW]);
    const page = await dueListReport(ALL, TODAY);
    expect(page).toContain('=&#60;b&#62;Rao');
    expect(page).toContain('₹2,469.00');
    expect(page).not.toMatch(/commission|123\.46/i);
  });

  test('sample policies are marked', async () => {
    await freshBook();
    await addSampleBook(TODAY);
    const { count } = (await dues()).totals;
    expect((await dueListCsv(ALL, TODAY)).match(/\(sample\)/g)).toHaveLength(count);
    expect((await dueListReport(ALL, TODAY)).match(/\(sample\)/g)).toHaveLength(count);
  });

  test('a list too long for a PDF is refused', async () => {
    await bookOf(Array.from({ length: MOST_PRINTED + 1 }, () => dueOn('10/01/2027')));
    await expect(dueListReport(ALL, TODAY)).rejects.toThrow('up to 2,000 policies');
  });
});

test('one by one keeps its place as policies are paid, and passes over those shared', async () => {
  const book = await bookOf(['01', '02', '03', '04'].map((date) => dueOn(`${date}/01/2027`)));
  const step = (place, isPast = true) =>
    loadRoundStep('All', { search: '', startedAt: 0, place, isPast }, TODAY);
  const first = await step('');
  expect(first).toMatchObject({ position: 1, count: 4, previousPlace: null });
  await markPaid(book[0].id, book[0].fup, 1, TODAY);
  await recordShare(await quoteOf(book[1]), 'WhatsApp');
  const next = await step(first.stop.place);
  expect(next).toMatchObject({ position: 2, count: 3, shared: 1 });
  expect(next.stop.quote.policy.id).toBe(book[2].id);
  expect((await step(next.previousPlace, false)).stop.quote.policy.id).toBe(book[1].id);
  expect((await step((await step(next.stop.place)).stop.place)).stop).toBeNull();
});
