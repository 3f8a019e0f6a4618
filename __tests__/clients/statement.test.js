import { changeBook } from '@/db/connection';
import { receipts } from '@/db/schema/statements';
import { sharePdf } from '@/device/printing';
import { loadClientPage } from '@/services/clients/client-page-service';
import { setClientLanguage } from '@/services/clients/client-service';
import { shareStatement } from '@/services/clients/statement-service';
import { acceptLanguage } from '@/services/messages/template-service';
import { csvOf, dump, freshBook, importFile, TODAY } from '../support/book';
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
  expect(text).toContain('Total 9 ₹13,000.00');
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

test('a premium that a bill shows is the one that was paid', async () => {
  const receipt = {
    dueDate: 20260910,
    paidOn: 20260912,
    commission: 1,
    month: 0,
    statementId: 1,
    syncId: 1,
  };
  await changeBook((db) =>
    db.insert(receipts).values({ ...receipt, policyNo: numberOf(3), premium: 4900_00 })
  );
  expect(await statement()).toContain('Total 9 ₹12,900.00');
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
