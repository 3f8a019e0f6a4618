import type { SqlDriver } from '../../driver';

/**
 * Every share, and every automatic SMS whose composer was opened, goes into the one log. Schema 1
 * counted an SMS's failures, and each of them becomes a row.
 */
export const carryActivity = (driver: SqlDriver) =>
  driver.exec(`
    insert into activity (at, day, kind, client_id, policy_no, event, event_date, channel, delivery, is_auto_sms, amount)
    select at, strftime('%Y%m%d', at / 1000, 'unixepoch', 'localtime'), 'Message', p.client_id,
      p.policy_no, event, event_date, channel, delivery, is_auto_sms, amount
    from (
      select policy_id, shared_at as at, id as place, 'Due' as event, fup as event_date, channel,
        'Sent' as delivery, false as is_auto_sms, amount from v1_quote_shares
      union all select policy_id, opened_at, 0, kind, event_date, 'SMS', 'Failed', true, null
        from v1_sms_messages join json_each('[1, 2, 3]') on value <= tries
      union all select policy_id, opened_at, 1, kind, event_date, 'SMS', state, true, null
        from v1_sms_messages where state in ('Sent', 'Unconfirmed')
    ) join policies p on p.id = policy_id where at is not null order by at, place`);
