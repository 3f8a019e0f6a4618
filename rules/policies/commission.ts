import type {
  CommissionRate,
  Day,
  InsurerRates,
  Paise,
  PolicyFacts,
  PremiumTerms,
} from '@/types/policy-types';
import { policyYearOn } from './installments';
import { isStatedOwing } from './status';

/** The rate, in hundredths of a percent, in a policy year, for a plan sold on `doc`. */
export type RateCard = (planNo: number, policyYear: number, doc: Day) => number;

/** A plan's own rates win over the defaults, and of those the latest that had begun by DOC. */
export function makeRateCard(rates: readonly CommissionRate[]): RateCard {
  const latestFirst = [...rates].sort((a, b) => (b.soldFrom ?? 0) - (a.soldFrom ?? 0));
  const known = new Map<number, CommissionRate[][]>();
  const find = (planNo: number | null, year: number) =>
    latestFirst.filter(
      (rate) => rate.planNo === planNo && rate.fromYear <= year && year <= (rate.toYear ?? year)
    );
  return (planNo, year, doc) => {
    let byYear = known.get(planNo);
    if (!byYear) known.set(planNo, (byYear = []));
    const choices = (byYear[year] ??= [...find(planNo, year), ...find(null, year)]);
    let index = 0;
    while ((choices[index]?.soldFrom ?? 0) > doc) index++;
    return choices[index]?.basisPoints ?? 0;
  };
}

/** The insurer sets one rate for year 1, one for years 2 and 3, and one from year 4 on. */
export const bandOf = (policyYear: number): keyof InsurerRates =>
  policyYear === 1 ? 'firstYearRate' : policyYear <= 3 ? 'earlyRate' : 'laterRate';

export const BAND_YEARS = {
  firstYearRate: { fromYear: 1, toYear: 1 },
  earlyRate: { fromYear: 2, toYear: 3 },
  laterRate: { fromYear: 4, toYear: null },
};

/** The insurer's own rate for a policy wins over the rate card's. */
export const rateFor = (
  policy: InsurerRates & Pick<PremiumTerms, 'planNo' | 'doc'>,
  policyYear: number,
  rates: RateCard
) => policy[bandOf(policyYear)] ?? rates(policy.planNo, policyYear, policy.doc);

/** Rounded down to the paisa, as the insurer does. */
export const commissionAt = (premium: Paise, basisPoints: number): Paise =>
  Math.floor((premium * basisPoints) / 10_000);

/** Commission on one installment. */
export const commissionOn = (
  policy: InsurerRates & Pick<PremiumTerms, 'planNo' | 'doc' | 'installmentPremium'>,
  policyYear: number,
  rates: RateCard
): Paise => commissionAt(policy.installmentPremium, rateFor(policy, policyYear, rates));

/** Commission on the installment at FUP, for as long as the policy has not matured. */
export function commissionAtFup(
  policy: PremiumTerms & Pick<PolicyFacts, 'statedStatus'>,
  rates: RateCard
): Paise {
  const { fup, statedStatus } = policy;
  if (fup === null || !isStatedOwing(statedStatus)) return 0;
  return commissionOn(policy, policyYearOn(policy.doc, fup), rates);
}
