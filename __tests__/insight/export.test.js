import { parse } from 'papaparse';
import { billsAsReport } from '@/services/insight/bill-export-service';
import { MOST_PDF_ROWS } from '@/services/insight/document-parts';
import { insightAsReport } from '@/services/insight/export-service';
import { figureAsReport } from '@/services/insight/figure-export-service';
import { listBehindFigure } from '@/services/insight/figure-service';
import { listIncome } from '@/services/insight/income-service';
import { loadInsight } from '@/services/insight/table-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { monthOf } from '@/utils/days';
import { freshBook, TODAY } from '../support/book';
import { billsAsCsv, figureAsCsv, incomeAsCsv, insightAsCsv } from '../support/exports';
import { policyOf, rowOf, storeBill, storeBook } from './support';

const AGENT = { name: '<b>Asha</b>', agentCode: '1A' };
const RANGE = { from: 20240305, to: 20270331 };
const recordsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true }).data;

describe('a policy with a short payment that was then reversed', () => {
  const policy = policyOf(1, { doc: 20240310, installmentPremium: 9000_55, holderName: '=A <i>B' });
  let table;
  beforeAll(async () => {
    await storeBook([policy]);
    await storeBill(monthOf(20250301), 1, [rowOf(policy, 20250310, 600_00)]);
    await storeBill(monthOf(20260301), 2, [rowOf(policy, 20260310, -675_04, { paidOn: 20260320 })]);
    table = await loadInsight(RANGE, { plans: [714] }, TODAY);
  });

  test('the CSV has every month of a folded range, to the paisa', async () => {
    const rows = recordsOf(await insightAsCsv(table));
    expect(rows).toHaveLength(37 + 1);
    expect(Object.keys(rows[0]).slice(0, 11).join()).toBe(
      'Month,From,To,New policies,Sum assured,Renewals,Renewal premium,First-year premium,Commission,Unpaid renewals,Unpaid premium'
    );
    expect([rows[0], rows[24], rows[37]]).toMatchObject([
      {
        Month: 'Mar 2024 (part)',
        From: '05/03/2024',
        Commission: '2250.13',
        'Commission received': 'no bill',
      },
      { 'Commission received': '-675.04', Bills: '1 of 2 bills' },
      {
        Month: expect.stringMatching(/^Total \(.*714/),
        Commission: '3525.17',
        'Estimated commission': '2925.17',
      },
    ]);
  });

  test("the report has years, months and the notes, and keeps the agent's name as text", () => {
    const report = insightAsReport(table, AGENT);
    for (const words of ['2023–24 (part)', '₹18,001.10', 'no bill', '₹2,925.17 of it is estimated'])
      expect(report).toContain(words);
    expect(report).not.toMatch(/<b>Asha|Sample book/);
  });

  test('a figure exports one row for each installment, with its source', async () => {
    const address = { measure: 'renewalCommission', range: RANGE, filter: {} };
    const behind = await listBehindFigure(address, TODAY);
    expect(recordsOf(await figureAsCsv(address, behind))).toMatchObject([
      { 'Holder Name': "'=A <i>B", 'Due date': '10/03/2025', Commission: '600.00', From: 'Bill' },
      { 'Due date': '10/03/2026', Commission: '675.04', From: 'Rates' },
    ]);
    expect(await figureAsReport(address, behind, AGENT)).not.toContain('<i>');
    const income = recordsOf(await incomeAsCsv(await listIncome(address, TODAY)));
    expect(income.map(({ Commission }) => Commission)).toEqual(['600.00', '-675.04']);
  });

  test('the check of the bills exports each finding', async () => {
    expect(recordsOf(await billsAsCsv(null, TODAY))).toMatchObject([
      {
        Finding: 'Differences',
        Bill: 'Mar 2025, 1st bill',
        Expected: '675.04',
        Difference: '-75.04',
      },
      { Finding: 'Reversals', Bill: 'Mar 2026, 2nd bill', Premium: '-9000.55' },
    ]);
    const report = await billsAsReport(null, AGENT, TODAY);
    for (const words of ['more than ₹1 (1)', '-₹75.04', 'Reversals (1)'])
      expect(report).toContain(words);
    expect(report).not.toContain('<i>');
  });
});

test('a long list is cut in its PDF, which says so, and whole in its CSV', async () => {
  const book = Array.from({ length: 30 }, (_, index) => policyOf(index, { mode: 'MLY' }));
  await storeBook(book);
  const address = { measure: 'renewals', range: { from: 20200101, to: 20271231 }, filter: {} };
  const behind = await listBehindFigure(address, TODAY);
  expect(behind.total).toBeGreaterThan(MOST_PDF_ROWS);
  expect(recordsOf(await figureAsCsv(address, behind))).toHaveLength(behind.total);
  expect(await figureAsReport(address, behind, AGENT)).toContain('Only the first 2,000 rows');
});

test('the sample book is marked in both files', async () => {
  await freshBook();
  await addSampleBook(TODAY);
  const table = await loadInsight('thisYear', {}, TODAY);
  for (const file of [insightAsReport(table, AGENT), await insightAsCsv(table)])
    expect(file).toContain('Sample book');
});
