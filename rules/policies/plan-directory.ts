import DIRECTORY from '@/constants/plan-directory.json';
import type { Day, Mode, PolicyFacts } from '@/types/policy-types';
import { addMonths } from '@/utils/days';
import { withFup } from './installments';

// The directory is model-compiled from the third-party source that each entry names. The names follow
// indsure/ensuredV1-FE. The insurer's brochures were not seen.

interface ListedPlan {
  name: string;
  kind?: string;
  /** `chosen` is picked by the buyer, so it cannot be derived. */
  ppt?:
    | 'term'
    | 'single'
    | 'chosen'
    | { years?: number; shorterBy?: number; byTerm?: Record<string, number> };
  /** Survival benefits: the percent of the sum assured, by the anniversary that pays it. */
  benefits?: Record<string, number>;
}

const PLANS = DIRECTORY as Partial<Record<string, ListedPlan>>;

/** Its printed term is its cover to age 100, and it matures when its premiums end. */
const JEEVAN_ANAND = 149;

export const planName = (planNo: number) => PLANS[planNo]?.name ?? null;

export const survivalBenefits = (planNo: number) =>
  Object.entries(PLANS[planNo]?.benefits ?? {}).map(([year, percent]) => ({
    year: Number(year),
    percent,
  }));

/** Term and health plans end with no sum assured to claim. */
export const isCoverOnly = (planNo: number) =>
  ['term', 'health'].includes(PLANS[planNo]?.kind ?? '');

export const printsCoverAsTerm = (planNo: number) => planNo === JEEVAN_ANAND;

type PayingTerm = Pick<PolicyFacts, 'ppt' | 'pptSource'>;

/** The PPT of a policy for which neither the agent nor a file has given one. */
export function defaultPpt(planNo: number, term: number, mode: Mode): PayingTerm {
  if (mode === 'SGL') return { ppt: 1, pptSource: 'plan' };
  const rule = PLANS[planNo]?.ppt;
  if (rule === 'chosen') return { ppt: term, pptSource: 'unknown' };
  const years =
    typeof rule === 'object'
      ? (rule.years ?? rule.byTerm?.[term] ?? term - (rule.shorterBy ?? 0))
      : term;
  return years > 0 && years < term
    ? { ppt: years, pptSource: 'plan' }
    : { ppt: term, pptSource: 'term' };
}

/** The maturity date of a policy for which neither the agent nor a file has given one. */
export function defaultMaturity(
  policy: PayingTerm & Pick<PolicyFacts, 'planNo' | 'mode' | 'term' | 'doc'>
): Day | null {
  const { planNo, mode, term, doc, ppt, pptSource } = policy;
  if (!printsCoverAsTerm(planNo) || mode === 'SGL') return addMonths(doc, term * 12);
  return pptSource === 'unknown' ? null : addMonths(doc, ppt * 12);
}

export const isPptGiven = ({ pptSource }: PayingTerm) =>
  pptSource === 'agent' || pptSource === 'file';

/** A policy with another term or PPT. A PPT and a maturity date that only followed go on following. */
export function withTerms(policy: PolicyFacts, change: Partial<PolicyFacts>): PolicyFacts {
  const changed = { ...policy, ...change };
  const { planNo, term, mode, ppt, statedFup } = changed;
  if (ppt > term || (change.ppt === undefined && !isPptGiven(changed)))
    Object.assign(changed, defaultPpt(planNo, term, mode));
  if (change.maturityDate === undefined && policy.maturityDate === defaultMaturity(policy))
    changed.maturityDate = defaultMaturity(changed);
  return withFup(changed, statedFup);
}

/** A longer term on plan 149 is its cover to age 100, which no one pays premiums for. */
export const LONGEST_PAYING_TERM = 40;
