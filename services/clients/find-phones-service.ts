import { and, isNull, sql } from 'drizzle-orm';
import { BULK_ROWS, readTuples, valueList } from '@/db/bulk';
import { regroupClients } from '@/db/client-regrouping';
import { pinPolicies } from '@/db/client-rows';
import { isInBookSql } from '@/db/client-table';
import { changeBook, readBook, type Db } from '@/db/connection';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { ContactIndex } from '@/rules/clients/contact-matching';
import { addTo } from '@/rules/clients/linking';
import { personKey } from '@/rules/clients/person';
import type { ContactMatch, PhoneContact, PhoneProposal } from '@/types/contact-types';
import { chunksOf, pacer, type Watch } from '@/utils/pacing';

const [c, p] = [clients, policies];
const NAMES_AT_ONCE = 50;

/** A sample must reach nobody, so it is offered no real person's number. */
const lacksPhoneSql = and(
  isInBookSql,
  isNull(c.phone),
  sql`${c.id} not in (select client_id from ${p} where is_sample)`
)!;

export const countWithoutPhone = () => readBook((db) => db.$count(c, lacksPhoneSql));

const readWithoutPhone = (db: Db, afterId: number) =>
  readTuples<[id: number, name: string, key: string, policyNo: number, planNo: number]>(
    db,
    [sql`id`, sql`name`, sql`person_key`, sql`policy_no`, sql`plan_no`],
    sql`from (select ${c.id}, ${c.name}, ${c.personKey}, min(${p.policyNo}) as policy_no, ${p.planNo}
      from ${c} cross join ${p} on ${p.clientId} = ${c.id}
      where ${lacksPhoneSql} and ${c.id} > ${afterId} group by ${c.id} order by ${c.id} limit ${BULK_ROWS})`
  );

/** The numbers that clients of these names already have, each as its name's key and the number. */
async function readNamesakePhones(db: Db, keys: string[]) {
  const rows = await readTuples<[key: string, phone: string]>(
    db,
    [c.personKey, c.phone],
    sql`from ${c} where ${c.personKey} in ${valueList(keys)} and ${c.phone} is not null and ${isInBookSql}`
  );
  return new Set(rows.map((row) => row.join(' ')));
}

/**
 * Numbers for the clients who have none, in name order. Nothing is saved. `sure` have one number, from
 * a contact of the same name that no other client was offered and no namesake has.
 */
export async function proposePhones(contacts: readonly PhoneContact[], watch?: Watch) {
  const pace = pacer(watch);
  const index = new ContactIndex();
  for (const chunk of chunksOf(contacts, NAMES_AT_ONCE)) {
    chunk.forEach((contact) => index.add(contact));
    await pace(0);
  }
  const wanted = await countWithoutPhone();
  const known = new Map<string, ContactMatch[]>();
  const byName = new Map<string, PhoneProposal[]>();
  const offers = new Map<string, number>();
  const offerKey = ({ phone, isSameName }: ContactMatch) => `${phone} ${isSameName}`;
  for (let afterId = 0, done = 0; ;) {
    const rows = await readBook((db) => readWithoutPhone(db, afterId));
    if (rows.length === 0) break;
    for (const row of rows) {
      if (++done % NAMES_AT_ONCE === 0) await pace(done / wanted);
      afterId = Math.max(afterId, row[0]);
      if (!known.has(row[1])) known.set(row[1], index.matches(row[1]));
      const matches = known.get(row[1])!;
      if (!matches[0]) continue;
      const policyNo = p.policyNo.mapFromDriverValue(row[3]) as string;
      const proposal = {
        clientId: row[0],
        name: row[1],
        policyNo,
        planNo: row[4],
        matches,
        rivals: 0,
      };
      addTo(byName, row[2], proposal);
      offers.set(offerKey(matches[0]), (offers.get(offerKey(matches[0])) ?? 0) + 1);
    }
  }
  const found = { sure: [] as PhoneProposal[], unsure: [] as PhoneProposal[] };
  for (const chunk of chunksOf([...byName.keys()].sort(), BULK_ROWS)) {
    const taken = await readBook((db) => readNamesakePhones(db, chunk));
    for (const proposal of chunk.flatMap((key) => byName.get(key)!)) {
      const best = proposal.matches[0]!;
      const holding = taken.has(`${personKey(proposal.name)} ${best.phone}`) ? 1 : 0;
      const sameNamed = best.isSameName
        ? 0
        : (offers.get(offerKey({ ...best, isSameName: true })) ?? 0);
      proposal.rivals = offers.get(offerKey(best))! + sameNamed + holding - 1;
      const isSure = best.isSameName && proposal.matches.length === 1 && proposal.rivals === 0;
      found[isSure ? 'sure' : 'unsure'].push(proposal);
    }
    await pace(1);
  }
  return found;
}

export type PhoneProposals = Awaited<ReturnType<typeof proposePhones>>;

/** Saves the numbers that the agent confirmed, as typed. A client who has one by now keeps it. */
export const confirmPhones = (confirmed: ReadonlyMap<number, ContactMatch>) =>
  changeBook(async (db) => {
    const ids: number[] = [];
    for (const chunk of chunksOf([...confirmed], BULK_ROWS)) {
      const rows = chunk.map(([id, match]) => [
        id,
        match.phone,
        match.contactId,
        match.contactName,
      ]);
      const saved = await db.values<[number]>(
        sql`update ${c} set phone = value ->> 1, is_phone_typed = true, contact_id = value ->> 2, contact_name = value ->> 3
          from json_each(${JSON.stringify(rows)}) where ${c.id} = value ->> 0 and ${lacksPhoneSql} returning id`
      );
      saved.forEach((row) => ids.push(row[0]));
    }
    await pinPolicies(db, sql`${p.clientId} in ${valueList(ids)}`);
    await regroupClients(db, ids);
    return ids.length;
  });
