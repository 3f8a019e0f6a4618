import { and, count, eq, gte, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { clientColumns, isInBookSql } from '@/db/client-table';
import { readBook } from '@/db/connection';
import { searchSql } from '@/db/policy-sql';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { whyLikelySame } from '@/rules/clients/likely';
import type { Client } from '@/types/client-types';
import { openListing } from '@/utils/listing';

const [c, p] = [clients, policies];
const MOST_MATCHES = 5;
/** A name written another way is looked for among those that start with the same letters. */
const KEY_START = 4;

/** One of a client's policies, to tell namesakes apart. */
const rowColumns = {
  ...clientColumns,
  policyNo:
    sql`(select min(own.policy_no) from policies own where own.client_id = clients.id)`.mapWith(
      p.policyNo
    ),
};

export type ClientRow = Client & { policyNo: string };

/** Clients who may be this same person, each with the reason. */
export const listLikelyMatches = (id: number) =>
  readBook(async (db) => {
    const own = await db.select().from(c).where(eq(c.id, id)).get();
    if (!own) return [];
    const start = own.personKey.slice(0, KEY_START);
    const startsAlike = and(gte(c.personKey, start), lt(c.personKey, `${start}\uffff`));
    const mayShareDob = sql`coalesce(${c.dob} = ${own.dob}, true)`;
    const near = await db
      .select({ ...rowColumns, partings: c.partings })
      .from(c)
      .where(
        and(
          or(
            and(eq(c.personKey, own.personKey), mayShareDob),
            own.dob === null ? undefined : and(startsAlike, eq(c.dob, own.dob)),
            own.familyId === null ? undefined : eq(c.familyId, own.familyId)
          ),
          ne(c.id, id),
          isInBookSql
        )
      )
      .orderBy(sql`${c.dob} = ${own.dob} desc`, sql`${c.phone} = ${own.phone} desc`, c.id)
      .limit(10 * MOST_MATCHES);
    return near
      .flatMap(({ partings, ...client }) => {
        const isParted = partings?.some((mark) => own.partings?.includes(mark));
        const why = !isParted && whyLikelySame(own, client);
        return why ? [{ client: client as ClientRow, why }] : [];
      })
      .slice(0, MOST_MATCHES);
  });

/** The clients whose name, policy number or phone matches a search, in name order. */
export async function listClients(search: string, lacksPhone: boolean) {
  const found = searchSql(search);
  const matching = and(
    isInBookSql,
    found && sql`${c.id} in (select ${p.clientId} from ${p} where ${found})`
  );
  const [counts] = await readBook((db) =>
    db
      .select({ all: count(), withPhone: count(c.phone) })
      .from(c)
      .where(matching)
  );
  const { all, withPhone } = counts!;
  const listing = await openListing<ClientRow>(
    JSON.stringify([search, lacksPhone]),
    lacksPhone ? all - withPhone : all,
    (offset, limit) =>
      readBook((db) =>
        db
          .select(rowColumns)
          .from(c)
          .where(and(matching, lacksPhone ? isNull(c.phone) : undefined))
          .orderBy(c.personKey, c.id)
          .limit(limit)
          .offset(offset)
      )
  );
  return { all, withoutPhone: all - withPhone, listing };
}
