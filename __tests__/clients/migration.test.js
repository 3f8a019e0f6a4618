import { STEPS } from '@/db/migrations/steps';
import { connect } from '@/db/connection';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import { loadClientPage } from '@/services/clients/client-page-service';
import { allPolicies, dump, TODAY } from '../support/book';
import { families, holder, people, phoneOf, write } from './support';

/** Opens a book of schema 1 that holds these policies, numbered from 200000001. */
async function upgraded(...rows) {
  const driver = openNodeDriver();
  await driver.exec(`${STEPS[0]}; PRAGMA user_version = 1`);
  for (const [at, own] of rows.entries()) {
    // prettier-ignore
    const row = {
      policy_no: 200000001 + at, id: `id${at}`, holder_name: 'Asha Rao', dob: 19800914, search_text: '',
      name_key: '', installment_premium: 9000_00, doc: 20200310, fup: 20270310, maturity_date: 20400310,
      base_status: 'InForce', commission_at_fup: 0, mode: 'YLY', plan_no: 714, term: 20, ppt: 20,
      updated_at: at, ...own,
    };
    const marks = Object.keys(row).map(() => '?');
    await driver.query(
      `insert into policies (${Object.keys(row)}) values (${marks})`,
      Object.values(row)
    );
  }
  await connect(driver);
  return driver;
}

test('two phones and two contacts of one client are all kept', async () => {
  const edited = (place, name) => ({
    phone: phoneOf(place),
    is_hand_edited: 1,
    contact_id: name,
    contact_name: name,
  });
  const book = await upgraded(
    { ...edited(1, 'Asha office'), notes: 'Call after six' },
    { ...edited(2, 'Asha'), holder_name: 'Smt. ASHA RAO' },
    { phone: phoneOf(3) },
    { holder_name: 'Vijay Rao', dob: null, phone: phoneOf(2) }
  );
  expect([await people(), await families()]).toEqual([[[1, 2, 3], [4]], [[1, 2, 3, 4]]]);
  await write(holder(3, 'Asha Rao', { dob: 19800914, phone: phoneOf(9) }));
  const [first, third] = await allPolicies();
  expect(first).toMatchObject({ phone: phoneOf(2), contactName: 'Asha', notes: 'Call after six' });
  expect(third.phone).toBe(phoneOf(2));
  expect(dump(book).activity).toMatchObject([
    {
      client_id: first.clientId,
      note: expect.stringContaining('Linked contact Asha office; Phone 90000 00001'),
    },
  ]);
});

test('a second number that only a file gave shows on the client’s screen', async () => {
  await upgraded({ phone: phoneOf(1) }, { phone: phoneOf(2), is_hand_edited: 1 });
  const [{ clientId }] = await allPolicies();
  expect(await loadClientPage(clientId, TODAY, 15)).toMatchObject({
    client: { phone: phoneOf(2) },
    otherPhones: [phoneOf(1)],
  });
});

test('stand-in phones and birth dates join nobody and get no message', async () => {
  const standIns = { dob: 19000101, phone: '+919999999999' };
  await upgraded(
    standIns,
    { ...standIns, is_hand_edited: 1 },
    {
      ...standIns,
      holder_name: 'Vijay\n\u202eRao',
    }
  );
  expect(await families()).toEqual([[1], [2], [3]]);
  expect(await allPolicies()).toMatchObject(
    ['Asha Rao', 'Asha Rao', 'Vijay Rao'].map((holderName) => ({
      holderName,
      dob: null,
      phone: null,
    }))
  );
});
