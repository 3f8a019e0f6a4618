import { connect } from '@/db/connection';
import { runSteps } from '@/db/migrate';
import { STEPS } from '@/db/migrations/steps';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import { listHistory } from '@/services/messages/activity-service';
import { allPolicies, TODAY } from '../support/book';
import { round } from './support';

const at = (date, hours) => new Date(2027, 0, date, hours).getTime();

test('schema 1’s shares and SMS states become the log, and still hold a round back', async () => {
  const driver = openNodeDriver();
  await runSteps(driver, STEPS.slice(0, 1));
  await driver.exec(`
    pragma user_version = 1;
    insert into policies (policy_no, id, holder_name, name_key, search_text, installment_premium, doc, fup,
      maturity_date, base_status, commission_at_fup, mode, plan_no, term, ppt, updated_at)
    select 200000000 + value, value, 'Client ' || value, '', '', 900000, 20200110, 20270110,
      20400110, 'InForce', 0, 'YLY', 714, 20, 20, 1 from json_each('[1, 2, 3, 4, 5]');
    insert into quote_shares (policy_id, channel, shared_at, fup, amount) values
      ('1', 'PDF', ${at(4, 0)}, 20270110, 900000), ('1', 'WhatsApp', ${at(5, 23)}, 20270110, 900000);
    insert into sms_messages (policy_id, kind, event_date, state, tries, opened_at) values
      ('2', 'Due', 20270110, 'Sent', 1, ${at(3, 9)}), ('3', 'Due', 20270110, 'Unconfirmed', 0, ${at(6, 9)}),
      ('4', 'Due', 20270110, 'Failed', 3, ${at(5, 9)}), ('5', 'Due', 20270110, 'Queued', 0, null)`);
  await connect(driver);

  const histories = await Promise.all(
    (await allPolicies()).map((policy) => listHistory(policy, 9))
  );
  expect(histories).toMatchObject([
    [
      { channel: 'WhatsApp', day: 20270105, amount: 9000_00, eventDate: 20270110 },
      { channel: 'PDF', day: 20270104, delivery: 'Sent', isAutoSms: false },
    ],
    [{ delivery: 'Sent', isAutoSms: true }, { delivery: 'Failed' }],
    [{ delivery: 'Unconfirmed', day: TODAY }],
    [{ delivery: 'Failed' }],
    [],
  ]);
  expect(await driver.query("select count(*) from activity where delivery = 'Failed'", [])).toEqual(
    [[4]]
  );
  expect(await round()).toMatchObject({ waiting: 2, held: { Sent: 3 } });
});
