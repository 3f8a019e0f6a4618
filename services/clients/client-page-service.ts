import { eq, notInArray, sql } from 'drizzle-orm';
import { readFamily } from '@/db/client-table';
import { readBook, type Db } from '@/db/connection';
import { selectPolicies } from '@/db/policy-rows';
import { inFamilySql, statusSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { familyFigures } from '@/rules/clients/family-figures';
import { OWING_STATUSES } from '@/rules/policies/status';
import type { Day, Policy } from '@/types/policy-types';

const p = policies;

/** Those that owe soonest come first. */
export const readFamilyPolicies = (db: Db, id: number, today: Day): Promise<Policy[]> =>
  selectPolicies(
    db,
    today,
    sql`where ${inFamilySql(id)}
      order by ${notInArray(statusSql(today), [...OWING_STATUSES])}, ${p.fup} nulls last, ${p.policyNo}`
  );

/** Null once the client has no policy, or has been joined to another. */
export const loadClientPage = (id: number, today: Day, leadDays: number) =>
  readBook(async (db) => {
    const [client, ...relatives] = await readFamily(db, id);
    if (client?.id !== id) return null;
    const all = await readFamilyPolicies(db, id, today);
    const filePhones = await db
      .selectDistinct({ phone: p.phone })
      .from(p)
      .where(eq(p.clientId, id));
    return {
      client,
      relatives,
      policies: all,
      ownPolicies: all.filter(({ clientId }) => clientId === id),
      figures: familyFigures(all, today, leadDays),
      /** Other numbers that files give for this client. */
      otherPhones: filePhones.flatMap(({ phone }) =>
        phone === null || phone === client.phone ? [] : phone
      ),
    };
  });

export type ClientPage = NonNullable<Awaited<ReturnType<typeof loadClientPage>>>;
