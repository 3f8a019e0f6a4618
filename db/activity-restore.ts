import { getTableColumns, sql } from 'drizzle-orm';
import type { Db } from './connection';
import { activity } from './schema/activity';

// A restore swaps the whole book, but what this phone has sent since the backup was still sent.
// Both steps belong in the restore's transaction.

const { id, clientId, ...carried } = getTableColumns(activity);
const CARRIED = sql.raw(
  Object.values(carried)
    .map(({ name }) => name)
    .join()
);

/** Before the tables are dropped. Client ids differ between books, so a policy stands for each. */
export async function setActivityAside(db: Db) {
  await db.run(sql`create temp table kept_activity as select a.*,
    (select json_group_array(policy_no) from policies where client_id = a.client_id) as held
    from activity a`);
}

/**
 * Once the restored book is on the latest schema. A row that both have keeps this phone's outcome.
 * One whose policy the backup lacks is kept under no client, and shows again when the policy is back.
 */
export async function mergeActivityBack(db: Db) {
  const isSame = sql`a.policy_no is k.policy_no and a.event is k.event and a.event_date is k.event_date
    and a.at = k.at and a.kind = k.kind and a.channel is k.channel`;
  await db.run(sql`delete from activity where id in
    (select a.id from kept_activity k cross join activity a indexed by activity_event on ${isSame})`);
  await db.run(sql`insert into activity (client_id, ${CARRIED}) select coalesce(
      (select client_id from policies where policy_no = k.policy_no),
      (select client_id from json_each(k.held) join policies on policy_no = value),
      0) as client, ${CARRIED}
    from kept_activity k where client > 0 or policy_no is not null order by k.id`);
  await db.run(sql`drop table kept_activity`);
}
