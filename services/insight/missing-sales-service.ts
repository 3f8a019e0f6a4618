import { sql } from 'drizzle-orm';
import { readOrdered } from '@/db/bulk';
import { keptRead, readBook, type Db } from '@/db/connection';
import { policies } from '@/db/schema/policies';
import { receipts } from '@/db/schema/statements';
import type { DayRange } from '@/types/policy-types';
import { openListing } from '@/utils/listing';
import { loadBillRows } from './receipt-reads';

const [p, r] = [policies, receipts];

/** The latest row of each. A policy whose rows add up to nothing was cancelled. */
const readLatestRows = keptRead((db: Db, { from, to }: DayRange) =>
  readOrdered<number>(
    db,
    sql`id`,
    sql`from (
      select ${r.id}, ${r.doc}, max(${r.dueDate}) from ${r}
      where ${r.policyNo} in (
        select policy_no from (select distinct ${r.policyNo} from ${r}) billed
        where not exists (select 1 from ${p} where ${p.policyNo} = billed.policy_no)
      ) and ${r.doc} between ${from} and ${to}
      group by ${r.policyNo} having sum(${r.premium}) > 0)`,
    sql`doc, id`
  )
);

/**
 * Policies sold in the range that a bill names and the book lacks. A yearly one is on no due list
 * until its second premium, so a book built from the portal's files misses the newest business.
 */
export async function listMissingSales(range: DayRange) {
  const ids = await readBook((db) => readLatestRows(db, range));
  return openListing(JSON.stringify(range), ids.length, (offset, limit) =>
    loadBillRows(ids.slice(offset, offset + limit))
  );
}
