import { sql, type SQL } from 'drizzle-orm';
import {
  familiesOf,
  MOST_ON_A_CODE,
  MOST_ON_A_PHONE,
  namesOnJoiningPhones,
  ownNumbers,
} from '@/rules/clients/families';
import type { Holder } from '@/rules/clients/grouping';
import { readTuples, valueList } from './bulk';
import type { Db } from './connection';

export async function readOwnNumbers(db: Db) {
  const [row] = await db.values<[string]>(sql`select signature from profile`);
  return ownNumbers(row?.[0] ?? '');
}

/** The numbers that make no two of these holders one client: the agent's, and an office's. */
export async function readCommonNumbers(db: Db, holders: readonly Holder[]) {
  const common = await readOwnNumbers(db);
  const names = namesOnJoiningPhones(holders);
  if (names.size === 0) return common;
  const inBook = await readTuples<[string, string]>(
    db,
    [sql`phone`, sql`person_key`],
    sql`from clients where policy_count > 0 and phone in ${valueList([...names.keys()])}`
  );
  inBook.forEach((row) => names.get(row[0])!.push(row[1]));
  names.forEach((keys, phone) => {
    if (keys.length > MOST_ON_A_PHONE && new Set(keys).size > MOST_ON_A_PHONE) common.push(phone);
  });
  return common;
}

/** Clients who have changed, with the phones and families that they had and have. */
export interface FamilyChange {
  ids: readonly number[];
  phones?: readonly string[];
  families?: readonly number[];
}

/** Everyone whose family a change can reach: whoever shares a link with it, and their families. */
const reachSql = ({ ids, phones = [], families = [] }: FamilyChange) => sql`
  with changed as (select * from clients where id in ${valueList(ids)}),
  near as (
    select id, family_id from clients where id in (select id from changed)
      or phone in (select phone from changed union select * from ${valueList(phones)})
      or chosen_family in (select chosen_family from changed)
      or id in (select client_id from policies where family_code is not null and upper(family_code) in
        (select upper(family_code) from policies where client_id in (select id from changed))))
  select id from near union select id from clients
    where family_id in (select family_id from near union select * from ${valueList(families)})`;

/** Works out the families again: all of them, or only those that a small change can reach. */
export async function settleFamilies(db: Db, change?: FamilyChange) {
  const reach = change && valueList((await db.values<[number]>(reachSql(change))).flat());
  const inReach: SQL = reach ? sql`id in ${reach}` : sql`true`;
  const sharing = (link: SQL, rows: SQL, most: number) => sql`
    select json_group_array(id) as ids from ${rows}
      ${reach ? sql`and ${link} in (select ${link} from ${rows} and ${inReach})` : sql``}
    group by ${link} having count(*) between 2 and ${most}`;
  const phones = sql`clients where policy_count > 0 and not stands_apart and phone is not null
    and phone not in ${valueList(await readOwnNumbers(db))}`;
  const codes = sql`(select distinct c.id, upper(p.family_code) as code from policies p
    cross join clients c on c.id = p.client_id where p.family_code is not null and not stands_apart) where true`;
  const chosen = sql`clients where policy_count > 0 and chosen_family is not null`;
  const [groups] = await db.values<[string]>(sql`select json_group_array(json(ids)) from (
    ${sharing(sql`phone`, phones, MOST_ON_A_PHONE)} union all
    ${sharing(sql`code`, codes, MOST_ON_A_CODE)} union all
    ${sharing(sql`chosen_family`, chosen, Number.MAX_SAFE_INTEGER)})`);
  const families: Map<number, number | null> = familiesOf(JSON.parse(groups![0]));
  const stored = await readTuples<[number, number]>(
    db,
    [sql`id`, sql`family_id`],
    sql`from clients where family_id is not null and ${inReach}`
  );
  for (const row of stored) {
    if (families.get(row[0]) === row[1]) families.delete(row[0]);
    else if (!families.has(row[0])) families.set(row[0], null);
  }
  if (families.size === 0) return;
  await db.run(
    sql`update clients set family_id = value ->> 1 from json_each(${JSON.stringify([...families])}) where clients.id = value ->> 0`
  );
}
