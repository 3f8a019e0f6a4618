import { eq, sql } from 'drizzle-orm';
import { readTuples } from '@/db/bulk';
import { readBook } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { readPolicies, readRateCard } from '@/db/policy-table';
import { policies } from '@/db/schema/policies';
import { owedUntil } from '@/rules/due/dues';
import type { Day, Mode, Paise, Policy } from '@/types/policy-types';
import { wholeMonths } from '@/utils/days';
import { openListing } from '@/utils/listing';
import { chunksOf, pacer } from '@/utils/pacing';

export interface LapsedPolicy {
  policy: Policy;
  monthsUnpaid: number;
  lostCommission: Paise;
}

type Terms = [policyNo: number, fup: Day, planNo: number, Paise, Mode, ppt: number, doc: Day];

/** The lapsed policies and the commission lost on them. The latest to lapse, the likeliest to revive, come first. */
export async function listLapsed(today: Day) {
  const p = policies;
  const { rows, rates } = await readBook(async (db) => ({
    rates: await readRateCard(db),
    rows: await readTuples<Terms>(
      db,
      [p.policyNo, p.fup, p.planNo, p.installmentPremium, p.mode, p.ppt, p.doc],
      sql`from ${p} where ${eq(statusSql(today), 'Lapsed')}`
    ),
  }));
  rows.sort((a, b) => b[1] - a[1] || a[0] - b[0]);

  let lostCommission = 0;
  const pace = pacer();
  for (const chunk of chunksOf(rows, 500)) {
    for (const [, fup, planNo, installmentPremium, mode, ppt, doc] of chunk) {
      const terms = { fup, planNo, installmentPremium, mode, ppt, doc };
      lostCommission += owedUntil(terms, today, rates).commission;
    }
    await pace(0);
  }

  const listing = await openListing<LapsedPolicy>('lapsed', rows.length, async (offset, limit) => {
    const numbers = rows.slice(offset, offset + limit).map(([policyNo]) => policyNo);
    return (await readBook((db) => readPolicies(db, numbers, today))).map((policy) => ({
      policy,
      // A policy can be stated as Lapsed before its FUP has come.
      monthsUnpaid: Math.max(0, wholeMonths(policy.fup ?? today, today)),
      lostCommission: owedUntil(policy, today, rates).commission,
    }));
  });
  return { count: rows.length, lostCommission, listing };
}
