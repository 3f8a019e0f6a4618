import { and, desc, eq, ne } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { isDueSql } from '@/db/policy-sql';
import { editPolicy, readPolicy } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { quoteShares } from '@/db/schema/activity';
import { policies } from '@/db/schema/policies';
import { dueOf, takesPremiums } from '@/rules/due/dues';
import { readPhone } from '@/rules/import/cells/contact';
import { Problem } from '@/rules/import/cells/problem';
import { wordNotice, type WordedNotice } from '@/rules/messages/due-notice';
import type { DueNotice, DueNoticeChoice } from '@/types/due-types';
import type { Channel } from '@/types/message-types';
import type { Day, Policy } from '@/types/policy-types';
import { addDays } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { readTemplates } from '../messages/template-service';
import { readPolicyPage } from '../policies/policy-list-service';

/** Eight policies in all keep the PDF to one page. */
const MOST_FAMILY = 7;
const SHARES_SHOWN = 20;

export async function readDueNotice(db: Db, policy: Policy, today: Day): Promise<DueNotice> {
  const [profile, templates] = [await readProfile(db), await readTemplates(db)];
  const alone = { policy, profile, templates, today, family: [], familyLeftOut: 0 };
  if (policy.phone === null || policy.status !== 'InForce') return alone;
  const isFamily = and(
    eq(policies.phone, policy.phone),
    ne(policies.id, policy.id),
    isDueSql(today, addDays(today, profile.leadDays))
  );
  const family = await readPolicyPage(db, isFamily, 'fup', today, 0, MOST_FAMILY);
  const familyLeftOut =
    family.length < MOST_FAMILY ? 0 : (await db.$count(policies, isFamily)) - MOST_FAMILY;
  return { ...alone, family, familyLeftOut };
}

/** Null once the policy has been deleted. */
export const loadDueNotice = (policyId: string, today: Day) =>
  readBook(async (db) => {
    const policy = await readPolicy(db, policyId, today);
    return policy ? readDueNotice(db, policy, today) : null;
  });

/** Throws unless the book, read again now, still gives the words and the address on screen. */
export async function confirmNotice(shown: WordedNotice, choice: DueNoticeChoice, today: Day) {
  const quote = await loadDueNotice(shown.policies[0]!.id, today);
  const gist = ({ message, total }: WordedNotice) => JSON.stringify([message, total]);
  if (!quote || !takesPremiums(quote.policy) || gist(wordNotice(quote, choice)) !== gist(shown)) {
    throw new AgentError('This policy has just changed. Check the quote, then send it again.');
  }
}

export const recordShare = ({ policies: shared, total, today }: WordedNotice, channel: Channel) =>
  changeBook((db) =>
    db.insert(quoteShares).values(
      shared.map((policy) => ({
        policyId: policy.id,
        channel,
        sharedAt: Date.now(),
        fup: policy.fup!,
        amount: total === null ? null : dueOf(policy, today).total,
      }))
    )
  );

/** A policy's latest shares, newest first. */
export const listShares = (policyId: string) =>
  readBook((db) =>
    db
      .select()
      .from(quoteShares)
      .where(eq(quoteShares.policyId, policyId))
      .orderBy(desc(quoteShares.sharedAt), desc(quoteShares.id))
      .limit(SHARES_SHOWN)
  );

export async function savePhone(policyId: string, typed: string) {
  const phone = readPhone(typed);
  if (phone instanceof Problem) {
    throw new AgentError('Enter a ten-digit mobile number, or + and a country code for abroad.');
  }
  await changeBook((db) => editPolicy(db, policyId, { phone }));
}
