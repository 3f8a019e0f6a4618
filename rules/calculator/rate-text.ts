import type { Plan } from '@/types/quote-types';
import { formatCount, formatCounted, formatDecimal, formatMoney } from '@/utils/format';
import { offered, overlay, termsOf } from './plans';
import { formatYears, planTitle } from './quote-wording';
import type { RateChange } from './rate-change';

/** Why a file's rates are doubted or refused, or null. */
export function rateDoubt(plan: Plan, { verdict, lookalike, doubtful, count, worst }: RateChange) {
  if (verdict === 'fine') return null;
  return [
    verdict === 'refuse'
      ? `These cannot all be plan ${plan.planNo}’s rates.`
      : doubtful > 0 &&
        `More than 10% from the published samples: ${formatCount(doubtful)} of ${formatCounted(count, 'rate')}.`,
    `At age ${worst.age}, term ${worst.term}, the rate ${formatDecimal(worst.rate)} gives ${formatMoney(worst.premium)}, where the samples give about ${formatMoney(worst.expected)}.`,
    lookalike
      ? `The file looks like the table of plan ${planTitle({ planNo: lookalike })}.`
      : 'Check the file’s plan and its decimal points.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The agent's rates of a plan: each set of terms, with the ages that have it. */
export function loadedSpans({ loaded }: Plan) {
  const rates = offered(overlay([], loaded));
  const agesByTerms = new Map<string, number[]>();
  for (const age of new Set(rates.map((rate) => rate.age))) {
    const terms = formatYears(termsOf(rates.filter((rate) => rate.age === age)));
    agesByTerms.set(terms, [...(agesByTerms.get(terms) ?? []), age]);
  }
  return [...agesByTerms].map(([terms, ages]) => ({ ages: formatYears(ages), terms }));
}

/**
 * A grid to fill in, ages down and terms across, with the agent's rates so far. It leaves the
 * estimates out: loaded back, they would lose their "Indicative" mark.
 */
export function rateGrid(plan: Plan) {
  const cell = (age: number, term: number) => {
    const own = plan.loaded.find((rate) => rate.age === age && rate.term === term);
    return !own ? '' : own.rate === 0 ? 'NA' : formatDecimal(own.rate);
  };
  const ages = Array.from({ length: plan.maxAge - plan.minAge + 1 }, (_, at) => plan.minAge + at);
  return [
    [`Plan ${planTitle(plan)}`],
    ['Age / Term', ...plan.terms],
    ...ages.map((age) => [age, ...plan.terms.map((term) => cell(age, term))]),
  ];
}
