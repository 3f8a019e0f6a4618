import { and, ne, sql } from 'drizzle-orm';
import { NEXT_DUE, wasSentLatelySql } from '@/db/activity-sql';
import { readClient } from '@/db/client-table';
import { readBook, type Db } from '@/db/connection';
import { inFamilySql } from '@/db/policy-sql';
import { readPolicy } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { policies } from '@/db/schema/policies';
import { dueLetter } from '@/rules/due/due-letter';
import { canBeChased, listOf } from '@/rules/due/dues';
import { wordNotice } from '@/rules/messages/due-notice';
import { unpaidInstallments, withFup } from '@/rules/policies/installments';
import type { Letter } from '@/types/activity-types';
import type { ChasedPolicy, DueNotice } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { LAST_DAY } from '@/utils/days';
import { readTemplates } from '../messages/template-service';
import { readLetter } from '../reminders/letter-service';
import { readChased, readChasedPolicy } from './chased-policies';
import { listSql } from './due-entries';

/** Of a larger family, those still to be sent are listed, so that every one has its turn. */
const MOST_LISTED = 24;

async function readFamilyDues(db: Db, policy: ChasedPolicy, today: Day, leadDays: number) {
  if (!canBeChased(policy)) return [];
  const { policyNo, clientId } = policies;
  const rows = await db
    .select({ policyNo })
    .from(policies)
    .where(
      and(
        inFamilySql(policy.clientId),
        ne(policyNo, policy.policyNo),
        listSql(listOf(policy), today, leadDays)
      )
    )
    .orderBy(wasSentLatelySql(NEXT_DUE, today), sql`${clientId} <> ${policy.clientId}`, policyNo)
    .limit(MOST_LISTED);
  const family = await readChased(
    db,
    rows.map((row) => row.policyNo),
    today
  );
  return family.sort(
    (a, b) => (a.fup ?? 0) - (b.fup ?? 0) || Number(a.policyNo) - Number(b.policyNo)
  );
}

export async function readDueNotice(db: Db, policy: ChasedPolicy, today: Day): Promise<DueNotice> {
  const [profile, templates, client] = await Promise.all([
    readProfile(db),
    readTemplates(db),
    readClient(db, policy.clientId),
  ]);
  const family = await readFamilyDues(db, policy, today, profile.leadDays);
  const getsFamilyMessage = client?.getsFamilyMessage ?? false;
  return { policy, profile, templates, today, family, getsFamilyMessage };
}

/** Null once the policy has been deleted. */
export const loadDueNotice = (policyId: string, today: Day) =>
  readBook(async (db) => {
    const policy = await readChasedPolicy(db, policyId, today);
    return policy && readDueNotice(db, policy, today);
  });

export interface DueSubject {
  policyId: string;
  familyIds: readonly string[];
}

export async function composeDue(db: Db, { policyId, familyIds }: DueSubject, today: Day) {
  const policy = await readChasedPolicy(db, policyId, today);
  if (!policy || !canBeChased(policy)) return null;
  return dueLetter(wordNotice(await readDueNotice(db, policy, today), { familyIds }));
}

/** A payment, by the FUP that it started from. */
export interface ThanksSubject {
  policyId: string;
  fupBefore: Day;
}

/** Null once the payment has been taken back. */
export async function composeThanks(
  db: Db,
  { policyId, fupBefore }: ThanksSubject,
  today: Day
): Promise<Letter | null> {
  const policy = await readPolicy(db, policyId, today);
  if (!policy) return null;
  const paid = unpaidInstallments(withFup(policy, fupBefore))
    .map(({ date }) => date)
    .filter((date) => date < (policy.fup ?? LAST_DAY));
  if (paid.length === 0) return null;
  const { clientId, policyNo, installmentPremium } = policy;
  const amount = paid.length * installmentPremium;
  const about = { clientId, policyNo, event: 'Thanks' as const, eventDate: fupBefore, amount };
  return readLetter(db, { kind: 'Thanks', policy, paid }, about, today);
}
