import bundled from '@/constants/plans.json';
import type { BundledPlan, Plan, PlanRate } from '@/types/quote-types';

export const BUNDLED_PLANS = bundled as BundledPlan[];

/** The first of the two anchors around a value, or of the nearest two where it lies outside. */
const spanOf = (anchors: number[], value: number) =>
  anchors.slice(1, -1).filter((anchor) => anchor < value).length;

/** Straight in age, and in 1 / term: a saving spread over twice the years costs about half. */
export function estimateRate({ anchors }: BundledPlan, age: number, term: number) {
  const { ages, terms, rates } = anchors;
  const [row, column] = [spanOf(ages, age), spanOf(terms, term)];
  const [young, old] = [ages[row]!, ages[row + 1]!];
  const [short, long] = [terms[column]!, terms[column + 1]!];
  const atAge = (at: number) =>
    rates[row]![at]! * (old - age) + rates[row + 1]![at]! * (age - young);
  const weighted =
    atAge(column) * short * (long - term) + atAge(column + 1) * long * (term - short);
  return Math.round(weighted / ((old - young) * (long - short) * term));
}

function bundledRates(plan: BundledPlan): PlanRate[] {
  const { minAge, maxAge, maxMaturityAge, terms } = plan;
  return Array.from({ length: maxAge - minAge + 1 }, (_, index) => minAge + index).flatMap((age) =>
    terms
      .filter((term) => age + term <= maxMaturityAge)
      .map((term) => ({ age, term, rate: estimateRate(plan, age, term) }))
  );
}

export const termsOf = (rates: PlanRate[]) =>
  [...new Set(rates.map(({ term }) => term))].sort((a, b) => a - b);

export const rateKey = ({ age, term }: Omit<PlanRate, 'rate'>) => age * 1000 + term;

/** Both sets of rates, by age and term. The later set wins where they meet. */
export const overlay = <Rate extends PlanRate>(earlier: Rate[], later: Rate[]) =>
  [...new Map([...earlier, ...later].map((rate) => [rateKey(rate), rate])).values()].sort(
    (a, b) => rateKey(a) - rateKey(b)
  );

export const offered = <Rate extends PlanRate>(rates: Rate[]) =>
  rates.filter(({ rate }) => rate > 0);

/** The plan with the agent's rates, and with the bundled ones wherever those say nothing. */
export function withRates(plan: BundledPlan, loaded: PlanRate[] = []): Plan {
  const marked = (rates: PlanRate[], isIndicative: boolean) =>
    rates.map(({ age, term, rate }) => ({ age, term, rate, isIndicative }));
  const rates = offered(overlay(marked(bundledRates(plan), true), marked(loaded, false)));
  const [minAge, maxAge] = [rates[0]!.age, rates.at(-1)!.age];
  return { ...plan, rates, loaded, minAge, maxAge, terms: termsOf(rates) };
}

export const bundledPlan = (planNo: number) => BUNDLED_PLANS.find((plan) => plan.planNo === planNo);

export const termsAt = (plan: Plan, age: number) =>
  termsOf(plan.rates.filter((rate) => rate.age === age));

export const rateFor = (plan: Plan, age: number, term: number) =>
  plan.rates.find((rate) => rate.age === age && rate.term === term);

/** Undefined for a term that a limited-premium plan does not have. */
export function pptFor({ pptRule }: Pick<Plan, 'pptRule'>, term: number) {
  if (pptRule === 'term') return term;
  return pptRule === 'single' ? 1 : pptRule[term];
}
