import { checkBills } from '@/services/insight/bill-service';
import { takeOffers } from '@/services/insight/rate-service';
import { loadInsight } from '@/services/insight/table-service';
import { listUnbilled } from '@/services/insight/unbilled-service';
import { freshBook, importFiles, TODAY } from '../support/book';
import { asCsvs, inventedAgency } from '../support/invented-agency';
import { sum } from './support';

test.each([1, 2, 3])('an honest agency’s files raise nothing that stays, seed %d', async (seed) => {
  const { files } = inventedAgency({ size: 150, seed });
  await freshBook();
  await importFiles(asCsvs(files), TODAY);
  await takeOffers((await checkBills()).offers);

  const { bills, offers } = await checkBills();
  expect(bills).toHaveLength(24);
  expect([bills.flatMap(({ found }) => found.differences), offers]).toEqual([[], []]);
  expect((await listUnbilled(TODAY)).listing.firstPage).toEqual([]);
  const { total } = await loadInsight({ from: 20260101, to: 20261231 }, {}, TODAY);
  const billed = files.filter(({ kind }) => kind === 'commissionBill');
  expect(total.figures.commissionReceived).toBe(sum(billed.map(({ commission }) => commission)));
  expect(total.bills).toEqual({ held: 24, wanted: 24, hasUntitled: false });
});
