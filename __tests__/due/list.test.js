import fc from 'fast-check';
import { parse } from 'papaparse';
import { changeBook } from '@/db/connection';
import { writeFacts } from '@/db/sync-table';
import { formatSyncAge, oldSyncWarning } from '@/rules/due/due-text';
import { urgencyOf } from '@/rules/due/urgency';
import { inspectDue } from '@/scripts/inspect/due';
import { inspectLapsed } from '@/scripts/inspect/lapsed';
import { dueListReport, MOST_PRINTED } from '@/services/due/due-document-service';
import { loadDueTotals } from '@/services/due/due-service';
import { markPaid } from '@/services/policies/payment-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { DUE_STAGES } from '@/types/due-types';
import { addDays, toDate } from '@/utils/days';
import { anyBook } from '../support/arbitraries';
import { allPolicies, casesOf, freshBook, importFile, TODAY } from '../support/book';
import { dueListCsv } from '../support/exports';
import { ALL, bookOf, dueOn, dues, namesIn, quoteOf, sendQuote, setDay } from './support';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
beforeEach(() => setDay(TODAY));

const LAPSED = { ...ALL, list: 'Lapsed' };
const named = (name, FUP, more) => dueOn(FUP, { 'Holder Name': name, ...more });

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
      for (const { policy, owed } of await listing.read(0, listing.count)) {
        const { text } = (await quoteOf(policy)).message;
        const total = paise(/^Total: (.*)$/m.exec(text)[1]);
        const lines = [...text.matchAll(/^\d\d \w{3} \d{4}: (.*)$/gm)];
        expect([sum(lines.map((line) => paise(line[1]))), owed.premium]).toEqual([total, total]);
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
  ['11/01/2027', 'YLY', 'Upcoming', 'Due in 5 days'],
  ['07/01/2027', 'YLY', 'Upcoming', 'Due tomorrow'],
  ['06/01/2027', 'YLY', 'Today', 'Due today'],
  ['05/01/2027', 'YLY', 'InGrace', 'Grace ends in 29 days'],
  ['09/12/2026', 'YLY', 'InGrace', 'Grace ends in 2 days'],
  ['07/12/2026', 'YLY', 'InGrace', 'Grace ends today'],
  ['06/12/2026', 'YLY', 'PastGrace', 'Lapses on 07 Jun'],
  ['22/12/2026', 'MLY', 'InGrace', 'Grace ends today'],
  ['21/12/2026', 'MLY', 'PastGrace', 'Lapses on 22 Jun'],
])('FUP %s in mode %s is %s: %s', async (fup, Mode, segment, label) => {
  await bookOf([dueOn(fup, { Mode })]);
  const { firstPage } = (await dues({ segment })).listing;
  expect(firstPage.map(({ policy }) => urgencyOf(policy, TODAY).label)).toEqual([label]);
});

test('a policy lapses on the day that its row named', async () => {
  const [policy] = await bookOf([dueOn('09/07/2026')]);
  expect(urgencyOf(policy, TODAY).label).toBe('Lapses on 10 Jan');
  expect(await allPolicies(20270109)).toMatchObject([{ status: 'InForce' }]);
  expect(await allPolicies(20270110)).toMatchObject([{ status: 'Lapsed' }]);
});

test('the list sorts and filters, and its totals follow', async () => {
  const Phone = '9000012345';
  const book = await bookOf([
    named('Lapsing', '09/07/2026', { Premium: 1000, Phone }),
    named('Late', '01/10/2026', { Premium: 3000, Mode: 'MLY', Phone: '9000054321' }),
    named('Grace', '09/12/2026', { Premium: 5000 }),
    named('Bank', '06/01/2027', { Premium: 2000, Mode: 'NACH' }),
    named('Fresh', '15/01/2027', { Premium: 4000, Mode: 'QLY', DOC: '15/10/2026' }),
  ]);
  expect(await namesIn()).toEqual(['Bank', 'Grace', 'Lapsing', 'Fresh', 'Late']);
  expect(await namesIn({ sort: 'amount' })).toEqual(['Late', 'Grace', 'Fresh', 'Bank', 'Lapsing']);
  expect(await namesIn({ sort: 'oldest' })).toEqual(['Lapsing', 'Late', 'Grace', 'Bank', 'Fresh']);
  await sendQuote(await quoteOf(book[0]));
  const only = (...filters) => namesIn({ filters });
  expect(await only('Urgent')).toEqual(['Grace', 'Lapsing']);
  expect(await only('NotContacted', 'Urgent')).toEqual(['Grace']);
  expect(await only('NoPhone')).toEqual(['Bank', 'Grace', 'Fresh']);
  expect(await only('FirstYear')).toEqual(['Fresh']);
  expect(await only('bank', 'salary')).toEqual(['Bank']);
  expect(await dues({ filters: ['NoPhone', 'self'] })).toMatchObject({
    totals: { count: 2, premium: 9000_00, commission: 250_00 + 1000_00 },
    counts: { All: 2, InGrace: 1, Upcoming: 1, Today: 0 },
  });
});

test('totals and counts follow the search, and later pages keep the order', async () => {
  await bookOf(
    Array.from({ length: 45 }, (_, index) => dueOn(index % 2 ? '01/01/2027' : '10/01/2027'))
  );
  const { listing } = await dues({ sort: 'oldest' });
  const rows = [...listing.firstPage, ...(await listing.read(listing.firstPage.length, 45))];
  const order = rows.map(({ policy }) => `${policy.fup} ${policy.policyNo}`);
  expect(order).toEqual([...new Set(order)].sort());
  expect(order).toHaveLength(45);
  expect(await dues({ search: '44 client' })).toMatchObject({
    totals: { count: 1, premium: 9000_00, commission: 450_00 },
    counts: { All: 1, InGrace: 1, Upcoming: 0 },
  });
});

test('a row counts as shared only while it owes what the quote listed', async () => {
  const [policy] = await bookOf([dueOn('15/11/2026', { Mode: 'MLY', Phone: '9000012345' })]);
  const lastSent = async () => (await dues()).listing.firstPage[0].policy.lastSent;
  await sendQuote(await quoteOf(policy));
  await markPaid(policy.id, 20261115, 1, TODAY);
  expect(await lastSent()).toMatchObject({ channel: 'WhatsApp', amount: 18000_00 });
  await markPaid(policy.id, 20261215, 1, TODAY);
  expect(await lastSent()).toBeNull();
});

test('a sync dated by a clock that ran ahead is not called fresh', () => {
  const at = (days) => toDate(addDays(TODAY, days)).getTime();
  expect(formatSyncAge(at(0), TODAY)).toBe('Synced today');
  expect(formatSyncAge(at(365), TODAY)).toBe('Synced on 06 Jan 2028');
  expect(oldSyncWarning(at(365), TODAY)).toContain('Check the phone’s clock');
  expect(oldSyncWarning(at(-7), TODAY)).toBeNull();
  expect(oldSyncWarning(at(-8), TODAY)).toContain('8 days ago');
});

describe('lapsed policies', () => {
  test.each(casesOf('books', 'lapsed:'))('$name', async ({ contents, today, expect: wanted }) => {
    await freshBook();
    await importFile(contents[0], today);
    expect(await inspectLapsed(today)).toEqual(wanted.lapsed);
    const rows = await (await dues(LAPSED, today)).listing.read(0, 1000);
    expect(sum(rows.map(({ owed }) => owed.commission))).toBe(wanted.lapsed.lostCommission);
  });

  const BOOK = [
    named('Asha', '07/05/2026', { Mode: 'HLY', Premium: '1000', DOC: '07/11/2025' }),
    named('Early', '10/03/2027', { Status: 'Lapsed' }),
    named('Old', '10/03/2024'),
    { 'Holder Name': 'Unknown', Status: 'Lapsed', FUP: '' },
  ];

  test('have arrears, and lose each installment’s own commission', async () => {
    await bookOf(BOOK);
    expect((await dues(LAPSED)).listing.firstPage).toMatchObject([
      { policy: { holderName: 'Early' }, owed: { premium: 0, commission: 0 } },
      { policy: { holderName: 'Asha' }, owed: { premium: 2000_00, commission: 250_00 + 75_00 } },
      { policy: { holderName: 'Old' }, owed: { premium: 27000_00 } },
      { policy: { holderName: 'Unknown', fup: null } },
    ]);
  });

  test('show what their client owes in all, whichever of them is searched for', async () => {
    const DOB = '01/02/1980';
    await bookOf([
      { ...BOOK[0], DOB },
      named('Asha', '10/03/2026', { DOB }),
      named('Asha', '10/01/2027', { DOB }),
    ]);
    expect((await dues({ ...LAPSED, search: '200000001' })).listing.firstPage).toMatchObject([
      { owed: { premium: 2000_00 }, ofClient: { count: 2, premium: 11000_00 } },
    ]);
  });

  test('are searched, sorted and exported', async () => {
    await bookOf(BOOK);
    expect(await namesIn({ ...LAPSED, search: 'ash' })).toEqual(['Asha']);
    expect((await namesIn({ ...LAPSED, sort: 'amount' })).slice(0, 2)).toEqual(['Old', 'Asha']);
    const { data } = parse((await dueListCsv(LAPSED, TODAY)).trim(), { header: true });
    expect(data[1]).toMatchObject({
      'Months unpaid': '7',
      Arrears: '2000.00',
      'Commission lost': '325.00',
    });
    expect(data[3]).toMatchObject({ FUP: '', Arrears: '' });
    const page = await dueListReport(LAPSED, TODAY);
    expect(page).toContain('₹29,000.00');
    expect(page).not.toMatch(/commission|325\.00|null|false/i);
  });
});

describe('exports', () => {
  const ROW = named('=<b>Rao</b>', '01/12/2026', {
    Mode: 'MLY',
    Premium: '1234.50',
    Phone: '9000012345',
  });

  test('the CSV holds the list’s figures, and no formula', async () => {
    await bookOf([ROW, dueOn('10/01/2027')]);
    const csv = await dueListCsv({ ...ALL, segment: 'PastGrace' }, TODAY);
    expect(parse(csv.trim()).data.slice(1).join()).toBe(
      "200000001,'=<b>Rao</b>,90000 12345,New Endowment 714/20,MLY,01/12/2026,16/12/2026,Past grace,1234.50,2,2469.00,123.44,The client,"
    );
  });

  test('the PDF keeps names as text and leaves commission out', async () => {
    await bookOf([ROW]);
    const page = await dueListReport(ALL, TODAY);
    expect(page).toContain('=&#60;b&#62;Rao');
    expect(page).toContain('₹2,469.00');
    expect(page).not.toMatch(/commission|123\.44/i);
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
