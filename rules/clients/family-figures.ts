import type { Day, Paise, Policy } from '@/types/policy-types';
import { addDays } from '@/utils/days';
import { dueOf, takesPremiums } from '../due/dues';
import { STEP_MONTHS } from '../policies/installments';

const sum = (policies: readonly Policy[], amountOf: (policy: Policy) => Paise) =>
  policies.reduce((total, policy) => total + amountOf(policy), 0);

/** The totals of some policies. Cover and premium count only those in force. */
export function familyFigures(policies: readonly Policy[], today: Day, leadDays: number) {
  const horizon = addDays(today, leadDays);
  const inForce = policies.filter(({ status }) => status === 'InForce');
  const paying = inForce.filter(takesPremiums);
  const due = paying.filter(({ fup }) => fup! <= horizon);
  const lapsed = policies.filter((policy) => policy.status === 'Lapsed' && takesPremiums(policy));
  const owed = (policy: Policy) => dueOf(policy, today).total;
  return {
    cover: sum(inForce, ({ sumAssured }) => sumAssured ?? 0),
    inForceCount: inForce.length,
    /** Policies in force whose sum assured is not known, and so is missing from `cover`. */
    unknownCovers: inForce.filter(({ sumAssured }) => sumAssured === null).length,
    yearlyPremium: sum(paying, (one) => (one.installmentPremium * 12) / STEP_MONTHS[one.mode]),
    dueNow: sum(due, owed),
    due,
    arrears: sum(
      lapsed.filter(({ fup }) => fup! <= today),
      owed
    ),
  };
}

export type FamilyFigures = ReturnType<typeof familyFigures>;
