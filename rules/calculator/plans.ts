import bundled from '@/constants/plans.json';
import type { BundledPlan, Plan, PlanRate } from '@/types/quote-types';

export const BUNDLED_PLANS = bundled as BundledPlan[];

/** The first of the two anchors around a value, or of the nearest two where it lies outside. */
const spanOf = (anchors: number[], value: number) =>
  anchors.slice(1, -1).filter((anchor) => anchor < value).length;

/** Straight in age, and in 1 / term: a saving spread over twice the years costs about half. */
function interpolate({ ages, terms, rates }: BundledPlan['anchors'], age: number, term: number) {
  const [row, column] = [spanOf(ages, age), spanOf(terms, term)];
  const [young, old] = [ages[row]!, ages[row + 1]!];
  const [short, long] = [terms[column]!, terms[column + 1]!];
  const atAge = (at: number) =>
    rates[row]![at]! * (old - age) + rates[row + 1]![at]! * (age - young);
  const weighted =
    atAge(column) * short * (long - term) + atAge(column + 1) * long * (term - short);
  return Math.round(weighted / ((old - young) * (long - short) * term));
}

function bundledRates({ minAge, maxAge, maxMaturityAge, terms, anchors }: BundledPlan): PlanRate[] {
  return Array.from({ length: maxAge - minAge + 1 }, (_, index) => minAge + index).flatMap((age) =>
    terms
      .filter((term) => age + term <= maxMaturityAge)
      .map((term) => ({ age, term, rate: interpolate(anchors, age, term) }))
  );
}

const termsOf = (rates: PlanRate[]) =>
  [...new Set(rates.map(({ term }) => term))].sort((a, b) => a - b);

/** The plan with the agent's rates, or with the bundled ones when there are none. */
export function withRates(plan: BundledPlan, loaded: PlanRate[] = []): Plan {
  const isIndicative = loaded.length === 0;
  const rates = isIndicative ? bundledRates(plan) : loaded;
  const ages = rates.map(({ age }) => age);
  const [minAge, maxAge] = [Math.min(...ages), Math.max(...ages)];
  return { ...plan, rates, isIndicative, minAge, maxAge, terms: termsOf(rates) };
}

export const termsAt = (plan: Plan, age: number) =>
  termsOf(plan.rates.filter((rate) => rate.age === age));

export const rateFor = (plan: Plan, age: number, term: number) =>
  plan.rates.find((rate) => rate.age === age && rate.term === term)?.rate;

/** Undefined for a term that a limited-premium plan does not have. */
export function pptFor({ pptRule }: Pick<Plan, 'pptRule'>, term: number) {
  if (pptRule === 'term') return term;
  return pptRule === 'single' ? 1 : pptRule[term];
}
