import type { Day, Mode, Paise, PremiumTerms } from '@/types/policy-types';
import { addDays } from '@/utils/days';
import { commissionOn, type RateCard } from './commission';
import { eachUnpaid, unpaidInstallments } from './installments';

export interface Owed {
  installments: number;
  premium: Paise;
  commission: Paise;
}

/** The unpaid installments dated `until` or earlier. On a lapsed policy, its commission is lost. */
export function owedUntil(policy: PremiumTerms, until: Day, rates: RateCard): Owed {
  const owed = { installments: 0, premium: 0, commission: 0 };
  eachUnpaid(policy, policy.doc, until, (_date, policyYear) => {
    owed.installments += 1;
    owed.premium += policy.installmentPremium;
    owed.commission += commissionOn(policy, policyYear, rates);
  });
  return owed;
}

/** What is due is the installment at FUP, plus every later one dated today or earlier. */
const dueUntil = (policy: PremiumTerms, today: Day) => Math.max(policy.fup ?? today, today);

export const amountDue = (policy: PremiumTerms, today: Day, rates: RateCard) =>
  owedUntil(policy, dueUntil(policy, today), rates);

export const dueInstallments = (policy: PremiumTerms, today: Day) =>
  unpaidInstallments(policy, dueUntil(policy, today));

export const graceDays = (mode: Mode) => (mode === 'MLY' ? 15 : 30);

export const lastDayOfGrace = (fup: Day, mode: Mode): Day => addDays(fup, graceDays(mode));
