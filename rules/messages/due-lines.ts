import type { Addressee } from '@/types/message-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { formatMoney } from '@/utils/format';
import { dueOf } from '../due/dues';
import { cleanName, payerOf } from './names';
import type { Voice } from './voice';

// What the text, the PDF and the card of a due notice all say.

export const isCollected = ({ paidBy }: PolicyFacts) => paidBy !== 'self';

/**
 * The policies in a notice's total, and those listed apart from it. A client who pays some premiums
 * by hand is not asked for those that the bank or the employer hands over.
 */
export function splitByPayer<Held extends PolicyFacts>(policies: readonly Held[]) {
  const byHand = policies.filter((policy) => !isCollected(policy));
  return byHand.length > 0
    ? { counted: byHand, apart: policies.filter(isCollected) }
    : { counted: [...policies], apart: [] };
}

export const noticeTotal = (policies: readonly PolicyFacts[], today: Day) =>
  splitByPayer(policies).counted.reduce((sum, policy) => sum + dueOf(policy, today).total, 0);

/** Who a message about these policies greets: the payer of the first that names one. */
export function greeting(policies: readonly Addressee[], voice: Voice, today: Day) {
  const payers = policies.map((policy) => payerOf(policy, today));
  return (
    payers.find(({ name }) => name !== null)?.name ??
    voice.say('parentOf', { name: payers[0]!.assured })
  );
}

export function dueItem(policy: PolicyFacts, voice: Voice, today: Day) {
  const { stage, fup, dates, total, graceEnds } = dueOf(policy, today);
  const { paidBy } = policy;
  const phrase =
    paidBy === 'self'
      ? (`self${stage}` as const)
      : (`${paidBy}${stage === 'Upcoming' || stage === 'Today' ? 'Coming' : stage}` as const);
  return {
    policyNo: policy.policyNo,
    assured: cleanName(policy.holderName),
    plan: `${voice.plan(policy)}, ${voice.mode(policy.mode)}`,
    stage,
    fup,
    dates: dates.map(voice.day),
    premium: formatMoney(policy.installmentPremium),
    total: formatMoney(total),
    graceEnds: voice.day(graceEnds),
    sentence: voice.say(phrase, { date: voice.day(graceEnds) }),
  };
}

export type DueItem = ReturnType<typeof dueItem>;
