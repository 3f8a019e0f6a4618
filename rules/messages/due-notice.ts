import type { DueNotice, DueNoticeChoice } from '@/types/due-types';
import type { Outgoing } from '@/types/message-types';
import { composeFamilyMessage, composeMessage, composeSubject, totalDue } from './messages';
import { asSms } from './sms';

/** The policies that a quote covers, its total and its message, for what the agent has chosen. */
export function wordNotice(quote: DueNotice, { language, familyIds }: DueNoticeChoice) {
  const { policy, today } = quote;
  const context = { ...quote, profile: { ...quote.profile, language } };
  const policies = [policy, ...quote.family.filter(({ id }) => familyIds.includes(id))];
  const text =
    policies.length > 1
      ? composeFamilyMessage(policies, context)
      : composeMessage('Due', policy, context, 'text');
  const message: Outgoing = {
    text,
    sms: asSms(text, language),
    subject: composeSubject('Due', policies, context),
    phone: policy.phone,
    email: policy.email,
  };
  const total = policy.status === 'Lapsed' ? null : totalDue(policies, today);
  return { policies, total, message, profile: context.profile, today };
}

export type WordedNotice = ReturnType<typeof wordNotice>;
