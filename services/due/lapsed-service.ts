import { eq } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { readPolicies, readRateCard } from '@/db/policy-table';
import { readTerms } from '@/db/policy-terms';
import { owedUntil } from '@/rules/due/dues';
import type { Day, Paise, Policy } from '@/types/policy-types';
import { wholeMonths } from '@/utils/days';
import { openListing } from '@/utils/listing';
import { chunksOf, pacer } from '@/utils/pacing';

export interface LapsedPolicy {
  policy: Policy;
  monthsUnpaid: number;
  lostCommission: Paise;
}

/** The lapsed policies and the commission lost on them. The latest to lapse, the likeliest to revive, come first. */
export async function listLapsed(today: Day) {
  const { rows, rates } = await readBook(async (db) => ({
    rates: await readRateCard(db),
    rows: await readTerms(db, eq(statusSql(today), 'Lapsed')),
  }));
  rows.sort((a, b) => (b.fup ?? 0) - (a.fup ?? 0) || a.number - b.number);

  let lostCommission = 0;
  const pace = pacer();
  for (const chunk of chunksOf(rows, 500)) {
    for (const terms of chunk) lostCommission += owedUntil(terms, today, rates).commission;
    await pace(0);
  }

  const listing = await openListing<LapsedPolicy>('lapsed', rows.length, async (offset, limit) => {
    const numbers = rows.slice(offset, offset + limit).map(({ number }) => number);
    return (await readBook((db) => readPolicies(db, numbers, today))).map((policy) => ({
      policy,
      // A policy can be stated as Lapsed before its FUP has come.
      monthsUnpaid: Math.max(0, wholeMonths(policy.fup ?? today, today)),
      lostCommission: owedUntil(policy, today, rates).commission,
    }));
  });
  return { count: rows.length, lostCommission, listing };
}
