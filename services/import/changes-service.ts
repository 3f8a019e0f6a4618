import { eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { readOrdered, valueList } from '@/db/bulk';
import { readBook, type Db } from '@/db/connection';
import { policies } from '@/db/schema/policies';
import { receipts } from '@/db/schema/statements';
import { lastSync, syncChanges, syncRejects } from '@/db/schema/sync';
import { readRejects } from '@/db/undo-table';
import type { Day } from '@/types/policy-types';
import type { Stranger } from '@/types/sync-types';
import { openListing } from '@/utils/listing';
import { listPoliciesWhere } from '../policies/policy-list-service';

const c = syncChanges;
const isUnpaidAgain = sql`${policies.id} in (select ${c.policyId} from ${c} where ${c.outcome} in ('stillUnpaid', 'reversed'))`;

const CHANGES = {
  All: or(ne(policies.changeFlag, 'None'), isUnpaidAgain)!,
  New: eq(policies.changeFlag, 'New'),
  Paid: eq(policies.changeFlag, 'Paid'),
  Unpaid: isUnpaidAgain,
} satisfies Record<string, SQL>;

export type ChangeKind = keyof typeof CHANGES;

/** The policies that the last sync added, found paid, or found unpaid after all. */
export const listChanges = async (kind: ChangeKind, today: Day) =>
  (await listPoliciesWhere(kind, CHANGES[kind], 'name', today)).listing;

const r = receipts;
const FROM_STRANGERS = sql`from (select distinct ${r.policyNo} from ${r}) where policy_no not in (select ${policies.policyNo} from ${policies})`;

const readStrangerNumbers = (db: Db) =>
  readOrdered<number>(db, sql`policy_no`, FROM_STRANGERS, sql`policy_no`);

export const loadChangeCounts = () =>
  readBook(async (db) => ({
    added: await db.$count(policies, CHANGES.New),
    paid: await db.$count(policies, CHANGES.Paid),
    unpaid: await db.$count(policies, CHANGES.Unpaid),
    notInBook: (await readStrangerNumbers(db)).length,
    rejected: await db.$count(syncRejects),
    canUndo: (await db.$count(lastSync)) > 0,
  }));

/** Each policy that any bill has paid on and that is still not in the book, as its latest row has it. */
export async function listStrangers() {
  const numbers = await readBook(readStrangerNumbers);
  const { policyNo, holderName, planNo, ppt, doc } = r;
  return openListing<Stranger>('strangers', numbers.length, (offset, limit) =>
    readBook((db) =>
      db
        .select({
          ...{ policyNo, holderName, planNo, ppt, doc },
          // SQLite takes the other columns from the row that has the maximum.
          dueDate: sql<Day>`max(${r.dueDate})`,
          premium: sql<number>`abs(${r.premium})`,
        })
        .from(r)
        .where(sql`${policyNo} in ${valueList(numbers.slice(offset, offset + limit))}`)
        .groupBy(policyNo)
        .orderBy(policyNo)
    )
  );
}

export const loadRejects = (offset?: number, limit?: number) =>
  readBook((db) => readRejects(db, offset, limit));

export const listRejects = async () =>
  openListing('rejects', await readBook((db) => db.$count(syncRejects)), loadRejects);
