import { describeContact, leftOverNote } from '@/rules/clients/combining';
import { describeDetail } from '@/rules/clients/details';
import { ownNumbers } from '@/rules/clients/families';
import { addTo } from '@/rules/clients/linking';
import { personKey } from '@/rules/clients/person';
import { placeHolders, type Placed, type PlacedHolder } from '@/rules/clients/placing';
import { DETAILS } from '@/types/client-types';
import { fromMoment } from '@/utils/days';
import { chunksOf, pacer } from '@/utils/pacing';
import type { SqlDriver } from '../../driver';

const ROWS_AT_ONCE = 2500;

interface OldHolder extends PlacedHolder {
  isHandEdited: 0 | 1;
  updatedAt: number;
  contactId: string | null;
  contactName: string | null;
}

async function readNamesakes(driver: SqlDriver) {
  const namesakes = new Map<string, OldHolder[]>();
  for (let after = -1; ; ) {
    const [row] = await driver.query(
      `select json_group_array(json_object('number', policy_no, 'name', holder_name, 'doc', doc,
        'dob', dob, 'phone', phone, 'email', email, 'clientId', null, 'pin', null, 'before', null,
        'isHandEdited', is_hand_edited, 'updatedAt', updated_at, 'contactId', contact_id,
        'contactName', contact_name)), max(policy_no)
      from (select p.*, contact_id, contact_name from policies p join v1_policies using (policy_no)
        where policy_no > ? order by policy_no limit ${ROWS_AT_ONCE})`,
      [after]
    );
    if (row![1] === null) return namesakes;
    after = row![1] as number;
    for (const holder of JSON.parse(row![0] as string) as OldHolder[]) {
      addTo(namesakes, (holder.key = personKey(holder.name)), holder);
    }
  }
}

/**
 * Schema 1 noted only that a policy was edited, so all its details count as typed. The latest edit
 * wins, and a note keeps any other value or contact.
 */
function rowOf({ client, holders }: Placed) {
  const old = (holders as OldHolder[]).sort((a, b) => b.updatedAt - a.updatedAt);
  const edited = old.filter((holder) => holder.isHandEdited);
  const linked = old.filter((holder) => holder.contactId !== null);
  const leftOver = linked
    .filter(({ contactId }) => contactId !== linked[0]!.contactId)
    .map(({ contactName }) => describeContact(contactName));
  const typed = DETAILS.map((detail) => {
    const [value, ...others] = new Set(edited.flatMap((holder) => holder[detail] ?? []));
    others.forEach((other) => leftOver.push(describeDetail(detail, other)));
    return value;
  });
  return {
    ...client,
    typed,
    contactId: linked[0]?.contactId,
    contactName: linked[0]?.contactName,
    note: leftOverNote(client.name, [...new Set(leftOver)]),
    isHeld: linked.length > 0 || typed.some(Boolean),
    numbers: old.map(({ number }) => number),
  };
}

async function insertClients(driver: SqlDriver, placed: Placed[], now: number) {
  const rows = [JSON.stringify(placed.map(rowOf))];
  const details = DETAILS.map(
    (name, at) =>
      `coalesce(value ->> '$.typed[${at}]', value ->> '${name}'), value ->> '$.typed[${at}]' is not null`
  );
  await driver.query(
    `insert into clients (id, person_key, name, policy_count, contact_id, contact_name,
        dob, is_dob_typed, phone, is_phone_typed, email, is_email_typed)
      select value ->> 'id', value ->> 'key', value ->> 'name', value ->> 'policyCount',
        value ->> 'contactId', value ->> 'contactName', ${details} from json_each(?)`,
    rows
  );
  const owned = "json_each(?) client, json_each(client.value -> 'numbers') own";
  await driver.query(
    `update policies set client_id = client.value ->> 'id' from ${owned} where policy_no = own.value`,
    rows
  );
  await driver.query(
    `insert into client_pins (policy_no, client_id, holder_name)
      select policy_no, client_id, holder_name from ${owned} cross join policies on policy_no = own.value
      where client.value ->> 'isHeld'`,
    rows
  );
  await driver.query(
    `insert into activity (at, day, kind, client_id, note)
      select ${now}, ${fromMoment(now)}, 'Note', value ->> 'id', value ->> 'note' from json_each(?)
      where value ->> 'note' is not null`,
    rows
  );
}

/** Makes the clients. Their families are worked out with all else that is derived. */
export async function carryClients(driver: SqlDriver) {
  const [profile] = await driver.query('select signature from profile', []);
  let lastId = 0;
  const placing = { commonNumbers: ownNumbers(String(profile?.[0])), newId: () => ++lastId };
  const pace = pacer();
  for (const chunk of chunksOf([...(await readNamesakes(driver)).values()], ROWS_AT_ONCE / 10)) {
    const placed = chunk.flatMap((namesakes) => placeHolders(namesakes, [], placing));
    await insertClients(driver, placed, Date.now());
    await pace(0);
  }
}
