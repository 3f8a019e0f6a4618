import { parse } from 'papaparse';
import { insightAsCsv, insightAsReport } from '@/services/insight/export-service';
import { loadInsight } from '@/services/insight/table-service';
import { csvOf, freshBook, importFile, TODAY } from '../support/book';

let table;
beforeAll(async () => {
  await freshBook();
  await importFile(csvOf([{ DOC: '10/03/2024', Premium: '9000.55' }]));
  table = await loadInsight({ from: 20240305, to: 20270331 }, { plans: [714] }, TODAY);
});

test('the CSV has every month of a folded range, to the paisa', () => {
  const { data } = parse(insightAsCsv(table), { skipEmptyLines: true });
  expect(data).toHaveLength(1 + 37 + 1);
  expect([data[0], data[1], data.at(-1)].map(String)).toEqual([
    'Month,From,To,New policies,Sum assured,Renewals,Renewal premium,First-year premium,Commission,Unpaid renewals,Unpaid premium',
    'Mar 2024 (part),05/03/2024,31/03/2024,1,200000.00,0,0.00,9000.55,2250.13,0,0.00',
    'Total (Plan 714),05/03/2024,31/03/2027,1,200000.00,2,18001.10,9000.55,3600.21,1,9000.55',
  ]);
});

test("the report has years, months and the notes, and keeps the agent's name as text", () => {
  const report = insightAsReport(table, { name: '<b>Asha</b>', agentCode: '1A' });
  for (const words of ['2023–24 (part)', 'Mar 2024 (part)', '₹18,001.10', 'Plan 714', 'fell due'])
    expect(report).toContain(words);
  expect(report).not.toContain('<b>Asha');
});
