import { placeHolders, type Holder } from '@/rules/clients/placing';
import type { SqlDriver } from '../../driver';

/** Makes the clients. Schema 1 noted only that a policy was edited, so its details count as typed. */
export async function carryClients(driver: SqlDriver) {
  const [json] = await driver.query(
    `select json_group_array(json_object('number', policy_no, 'holderName', holder_name, 'dob', dob,
      'phone', phone, 'email', email) order by is_hand_edited desc, policy_no) from v1_policies`,
    []
  );
  const holders = JSON.parse(json![0] as string) as (Holder & { number: number })[];
  const { ids, added } = placeHolders(holders, [], 1);
  await driver.query(
    `insert into clients (id, person_key, name, dob, phone, email)
      select value ->> 'id', value ->> 'personKey', value ->> 'name', value ->> 'dob',
        value ->> 'phone', value ->> 'email' from json_each(?)`,
    [JSON.stringify(added)]
  );
  await driver.query(
    'update policies set client_id = value ->> 1 from json_each(?) where policy_no = value ->> 0',
    [JSON.stringify(holders.map(({ number }, index) => [number, ids[index]]))]
  );
  await driver.exec(`
    update clients set is_dob_typed = old.dob is not null, is_phone_typed = old.phone is not null,
      is_email_typed = old.email is not null
    from policies p join v1_policies old using (policy_no)
    where p.client_id = clients.id and old.is_hand_edited;
    update clients set contact_id = old.contact_id, contact_name = old.contact_name
    from policies p join v1_policies old using (policy_no)
    where p.client_id = clients.id and old.contact_id is not null`);
}
