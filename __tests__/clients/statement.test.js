import { readBook } from '@/db/connection';
import { readFacts } from '@/db/sync-table';
import { sharePdf } from '@/device/printing';
import { loadClientPage } from '@/services/clients/client-page-service';
import { setClientLanguage } from '@/services/clients/client-service';
import { shareStatement } from '@/services/clients/statement-service';
import { undoLastSync } from '@/services/import/undo-service';
import { acceptLanguage } from '@/services/messages/template-service';
import { markPaid } from '@/services/policies/payment-service';
import { savePolicy } from '@/services/policies/policy-form-service';
import {
  allPolicies,
  csvOf,
  dump,
  freshBook,
  importFile,
  importFiles,
  TODAY,
} from '../support/book';
import { bill, list, named, REGISTERED } from '../support/portal-rows';
import { clientAt, numberOf } from './support';

jest.mock('@/device/printing', () => ({ sharePdf: jest.fn() }));

const YEAR = { from: 20260401, to: 20270331 };

let book;
beforeEach(async () => {
  book = await freshBook();
  sharePdf.mockReset().mockResolvedValue();
  const asha = { 'Holder Name': 'ASHA <b>RAO', Phone: '9000000001' };
  const vijay = { 'Holder Name': 'Vijay Rao (LA)', Phone: '9000000001' };
  await importFile(
    csvOf([
      { ...asha, Mode: 'MLY', Premium: '1000', FUP: '10/12/2026' },
      { ...asha, Premium: '9000', FUP: '10/03/2026' },
      { ...vijay, Mode: 'HLY', Premium: '5000', FUP: '10/03/2027', 'Sum Assured': '500000' },
      { ...vijay, Premium: '7000', FUP: '10/03/2027', Status: 'Surrendered' },
      { 'Holder Name': 'Imran Khan', Phone: '9000000002' },
    ])
  );
});

/** The statement's text, a line for each row. */
async function statement(memberPlaces = [1, 3]) {
  const memberIds = await Promise.all(memberPlaces.map(clientAt));
  await shareStatement({ clientId: await clientAt(1), memberIds, year: YEAR }, TODAY);
  return sharePdf.mock.lastCall[1]
    .replace(/[^]*<body>/, '')
    .replace(/<\/(tr|h2)>/g, '\n')
    .replace(/(<[^>]+>)+/g, ' ');
}

test('a family’s figures count the policies in force, and its arrears apart', async () => {
  const page = await loadClientPage(await clientAt(1), TODAY, 15);
  expect(page.policies.map(({ policyNo }) => policyNo)).toEqual([2, 1, 3, 4].map(numberOf));
  expect(page.figures).toMatchObject({
    cover: 7_00_000_00,
    yearlyPremium: 22_000_00,
    dueNow: 1000_00,
    arrears: 9000_00,
  });
});

test('the statement lists the family’s premiums, is recorded, and shows no commission', async () => {
  const text = await statement();
  expect(text).toMatch(
    /Mar 2027 .*200000001 ₹1,000.00\s+10 Mar · Vijay Rao · 200000003 ₹5,000.00 ₹6,000.00/
  );
  expect(text).toContain('Total ₹22,000.00');
  expect(text).toContain('Total 9 ≈ ₹13,000.00');
  expect(text).toContain('premium-paid certificate');
  expect(text).not.toMatch(/commission|Imran|200000004|\(LA\)/i);
  expect(sharePdf.mock.lastCall[1]).not.toMatch(/<b>rao/i);
  expect(dump(book).activity).toMatchObject([
    { event: 'Statement', channel: 'PDF', policy_no: null },
  ]);
});

test('it leaves out whoever is unticked, and anyone outside the family', async () => {
  expect(await statement([1, 5])).not.toMatch(/Vijay|Imran/);
  await expect(statement([])).rejects.toThrow('Tick at least one person.');
});

describe('the premiums paid in a year', () => {
  beforeEach(async () => {
    book = await freshBook();
  });
  // The policy dates from 10 March 2020.
  const sync = (...files) => importFiles(named(...files));
  const register = (Mode, Premium, FUP) =>
    importFile(csvOf([{ ...REGISTERED, Mode, Premium, FUP }]));
  const billed = (month, premium) =>
    bill(month, 1, [{ due: `10/${month}`, paid: `12/${month}`, premium }]);
  const listed = (month, mode, premium) => list(month, [{ fup: month, mode, premium }]);
  const total = async () => (await statement([1])).match(/Total \d[^\n]*/)?.[0].trim();

  test('are those of the bills, after a change from quarterly to yearly', async () => {
    await register('YLY', 3900, '10/03/2028');
    await sync(...['06/2026', '09/2026', '12/2026'].map((month) => billed(month, 1000)));
    await sync(billed('03/2027', 3900));
    expect(await total()).toBe('Total 4 ₹6,900.00');
    expect(await statement([1])).not.toMatch(/≈|\+/);
  });

  test('hold no quarter that a yearly premium covered', async () => {
    await register('QLY', 1000, '10/06/2027');
    await sync(billed('03/2026', 3900), billed('03/2027', 1000));
    expect(await total()).toBe('Total 1 ₹1,000.00');
  });

  test('are those of the due lists, where no bill is in', async () => {
    await sync(
      listed('06/2026', 'Qly', 1000),
      listed('09/2026', 'Hly', 1980),
      listed('03/2027', 'Hly', 1980)
    );
    expect(await total()).toBe('Total 2 ₹2,980.00');
  });

  test('are those that were marked paid, on the terms of that day', async () => {
    await register('QLY', 1000, '10/06/2026');
    await markPaid((await allPolicies())[0].id, 20260610, 3, TODAY);
    expect(await total()).toBe('Total 3 ₹3,000.00');
    await register('YLY', 3900, '10/03/2027');
    expect(await total()).toBe('Total 3 ≈ ₹3,000.00');
  });

  test('keep the mode that a register had before it changed, until that sync is undone', async () => {
    await register('QLY', 1000, '10/03/2027');
    await register('YLY', 3900, '10/03/2027');
    expect(await total()).toBe('Total 3 ≈ ₹3,000.00');
    await undoLastSync();
    expect([await total(), dump(book).payments]).toEqual(['Total 3 ≈ ₹3,000.00', []]);
  });

  test.each([
    ['keep the mode from before an edit', [['YLY', 3900]], '3 ≈ ₹3,000.00'],
    [
      'are the same once that edit is taken back',
      [
        ['YLY', 3900],
        ['QLY', 1000],
      ],
      '3 ≈ ₹3,000.00',
    ],
    ['follow a mistyped premium’s correction', [['QLY', 10_000]], '3 ≈ ₹30,000.00'],
  ])('%s', async (_name, edits, wanted) => {
    await register('QLY', 1000, '10/03/2027');
    for (const [mode, rupees] of edits) {
      const facts = (await readBook((db) => readFacts(db, [200000001]))).get(200000001);
      const { id } = (await allPolicies())[0];
      await savePolicy({ ...facts, mode, installmentPremium: rupees * 100 }, id);
    }
    expect(await total()).toBe(`Total ${wanted}`);
  });

  test('are certain between two records of the same terms', async () => {
    await register('QLY', 1000, '10/03/2027');
    await sync(billed('03/2026', 1000));
    expect(await total()).toBe('Total 3 ₹3,000.00');
  });

  test('are marked as worked out where nothing records them', async () => {
    await register('QLY', 1000, '10/03/2027');
    await sync(billed('12/2026', 950));
    expect(await total()).toBe('Total 3 ≈ ₹2,850.00');
    expect(await statement([1])).toContain('≈ Includes premiums');
  });

  test('are marked as incomplete where the mode changed on a day that is not known', async () => {
    await register('MLY', 340, '10/01/2027');
    await sync(listed('06/2026', 'Qly', 1000));
    expect(await total()).toBe('Total 2 + ≈ ₹1,340.00 +');
    expect(await statement([1])).toContain('+ The mode changed');
  });

  test('leave out a first premium that was reversed', async () => {
    const doc = '10/06/2026';
    await importFile(csvOf([{ ...REGISTERED, DOC: doc, FUP: '', Status: 'Closed' }]));
    await sync(bill('07/2026', 1, [{ doc, due: doc, paid: '02/07/2026', premium: -1000 }]));
    expect(await statement([1])).toMatch(/proof for tax\.\s+None/);
  });
});

test('another language gives the same amounts', async () => {
  const amounts = (text) => text.match(/₹[\d,.]+/g);
  const english = await statement();
  await acceptLanguage('ta');
  await setClientLanguage(await clientAt(1), 'ta');
  const tamil = await statement();
  expect(tamil).not.toContain('Family statement');
  expect(amounts(tamil)).toEqual(amounts(english));
});

test('one that could not be shared is not on record', async () => {
  sharePdf.mockRejectedValue(new Error('No space'));
  await expect(statement()).rejects.toThrow('No space');
  expect(dump(book).activity).toEqual([]);
});
