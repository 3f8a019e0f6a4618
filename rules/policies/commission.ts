import type { CommissionRate, Paise, PolicyFacts, PremiumTerms } from '@/types/policy-types';
import { policyYearOn } from './installments';

/** The rate, in hundredths of a percent, for a plan in a policy year. */
export type RateCard = (planNo: number, policyYear: number) => number;

/** A plan's own rates win over the defaults. */
export function makeRateCard(rates: readonly CommissionRate[]): RateCard {
  const known = new Map<number, number[]>();
  const find = (planNo: number | null, year: number) =>
    rates.find(
      (rate) => rate.planNo === planNo && rate.fromYear <= year && year <= (rate.toYear ?? year)
    )?.basisPoints;
  return (planNo, year) => {
    let byYear = known.get(planNo);
    if (!byYear) known.set(planNo, (byYear = []));
    return (byYear[year] ??= find(planNo, year) ?? find(null, year) ?? 0);
  };
}

/** Commission on one installment, rounded half up to the paisa. */
export const commissionOn = (
  policy: Pick<PremiumTerms, 'planNo' | 'installmentPremium'>,
  policyYear: number,
  rates: RateCard
): Paise =>
  Math.floor((policy.installmentPremium * rates(policy.planNo, policyYear) + 5000) / 10_000);

/** Commission on the installment at FUP, for as long as the policy has not matured. */
export function commissionAtFup(
  policy: PremiumTerms & Pick<PolicyFacts, 'statedStatus'>,
  rates: RateCard
): Paise {
  const { fup, statedStatus } = policy;
  if (fup === null || (statedStatus !== null && statedStatus !== 'Lapsed')) return 0;
  return commissionOn(policy, policyYearOn(policy.doc, fup), rates);
}
