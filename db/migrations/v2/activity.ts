import type { SqlDriver } from '../../driver';

/** Every share, and every automatic SMS whose composer was opened, goes into the one log. */
export const carryActivity = (driver: SqlDriver) =>
  driver.exec(`
    insert into activity (at, kind, client_id, policy_no, event, event_date, channel, delivery, amount)
    select s.shared_at, 'Message', p.client_id, p.policy_no, 'Due', s.fup, s.channel, 'Sent', s.amount
    from v1_quote_shares s join policies p on p.id = s.policy_id order by s.id;
    insert into activity (at, kind, client_id, policy_no, event, event_date, channel, delivery, is_auto_sms)
    select s.opened_at, 'Message', p.client_id, p.policy_no, s.kind, s.event_date, 'SMS', s.state, true
    from v1_sms_messages s join policies p on p.id = s.policy_id
    where s.state <> 'Queued' and s.opened_at is not null order by s.opened_at`);
