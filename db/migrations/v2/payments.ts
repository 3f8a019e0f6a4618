import type { SqlDriver } from '../../driver';

const markedOn = "cast(strftime('%Y%m%d', m.marked_at / 1000, 'unixepoch', 'localtime') as integer)";

/** Each Mark paid becomes a payment, up to the FUP that its stamp holds, and stays undoable. */
export const carryPayments = (driver: SqlDriver) =>
  driver.exec(`
    insert into payments (policy_no, from_due, until_due, source, known_on, marked)
    select p.policy_no, m.fup_before, coalesce(m.stamp ->> '$[0].fup', 99991231), 'agent', ${markedOn},
      json_object('markedAt', m.marked_at, 'amount', m.amount, 'statedBefore', m.stated_before, 'stamp', m.stamp)
    from v1_marked_payments m join v1_policies p on p.id = m.policy_id order by m.marked_at`);
