import { readBook, type Db } from '@/db/connection';
import type { DueRow, DueView } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import type { Listing } from '@/types/query-types';
import { PAGE_SIZE } from '@/utils/listing';
import { readChased, readChasedPolicy } from './chased-policies';
import { readList, totalsOf, type DueEntry } from './due-entries';
import { readDueView } from './due-view';

export const loadDueTotals = (today: Day, leadDays: number, list: DueView['list'] = 'Due') =>
  readBook(async (db) => totalsOf(await readList[list](db, today, leadDays)));

export const loadChasedPolicy = (id: string, today: Day) =>
  readBook((db) => readChasedPolicy(db, id, today));

async function readRows(
  db: Db,
  entries: DueEntry[],
  whole: readonly DueEntry[],
  today: Day
): Promise<DueRow[]> {
  const byNumber = new Map(entries.map((entry) => [entry.number, entry]));
  const byClient = new Map(entries.map(({ clientId }) => [clientId, [] as DueEntry[]]));
  for (const entry of whole) byClient.get(entry.clientId)?.push(entry);
  return (await readChased(db, [...byNumber.keys()], today)).flatMap((policy) => {
    const owed = byNumber.get(Number(policy.policyNo))!;
    // A later page can be read just after a payment, before the list has been read again.
    return policy.fup === owed.fup
      ? { policy, owed, ofClient: totalsOf(byClient.get(owed.clientId)!) }
      : [];
  });
}

/** Premium Due or Lapsed: totals, segment counts and a list that is read in pages. */
export const listDues = (view: DueView, today: Day, leadDays: number) =>
  readBook(async (db) => {
    const { entries, counts, totals } = await readDueView(db, view, today, leadDays);
    const whole = await readList[view.list](db, today, leadDays);
    const listing: Listing<DueRow> = {
      key: JSON.stringify(view),
      count: entries.length,
      firstPage: await readRows(db, entries.slice(0, PAGE_SIZE), whole, today),
      read: (offset, limit) =>
        readBook((later) => readRows(later, entries.slice(offset, offset + limit), whole, today)),
    };
    return { view, totals, counts, listing };
  });
