import type { BundledPlan, Plan, PlanRate, RateLoading } from '@/types/quote-types';
import { BUNDLED_PLANS, estimateRate, offered, overlay, rateFor, rateKey } from './plans';
import { samplePremium } from './premium';

// A file's rates are held against the published samples, not against rates loaded earlier, which
// may themselves be wrong. A gap is the larger of two rates over the smaller.

/** The nearest two plans, 714 and 715, are about this far apart. */
const DOUBTFUL_GAP = 1.1;
/** No revision halves or doubles a premium. Another plan's table or a slipped decimal point does. */
const IMPOSSIBLE_GAP = 2;
const LOOKALIKE_GAP = 1.03;
const SAMPLES_SHOWN = 5;

function gapOf(plan: BundledPlan, { age, term, rate }: PlanRate) {
  const estimate = Math.max(1, estimateRate(plan, age, term));
  return Math.max(rate / estimate, estimate / rate);
}

export const isImpossible = (plan: BundledPlan, rate: PlanRate) =>
  gapOf(plan, rate) > IMPOSSIBLE_GAP;

const usualGap = (plan: BundledPlan, rates: PlanRate[]) =>
  rates.map((rate) => gapOf(plan, rate)).sort((a, b) => a - b)[Math.floor(rates.length / 2)]!;

/** The number of another plan whose published samples these rates fit, where this plan's do not. */
function lookalikeOf(plan: Plan, rates: PlanRate[]) {
  if (usualGap(plan, rates) <= LOOKALIKE_GAP) return null;
  return BUNDLED_PLANS.find((other) => usualGap(other, rates) <= LOOKALIKE_GAP)?.planNo ?? null;
}

/** A few rates from end to end of the file, with the one that is furthest off. */
function samplesOf(rates: PlanRate[], worst: PlanRate) {
  const spread = Array.from(
    { length: SAMPLES_SHOWN },
    (_, index) => rates[Math.round((index * (rates.length - 1)) / (SAMPLES_SHOWN - 1))]!
  );
  return overlay(spread, [worst]);
}

/** What loading a file would do to a plan. At least one of its rates must be above zero. */
export function rateChange(plan: Plan, fromFile: PlanRate[], loading: RateLoading) {
  const rates = offered(overlay([], fromFile));
  const before = new Map(plan.loaded.map((old) => [rateKey(old), old.rate]));
  const inFile = new Set(fromFile.map(rateKey));
  const worst = rates.reduce((a, b) => (gapOf(plan, b) > gapOf(plan, a) ? b : a));
  const doubtful = rates.filter((rate) => gapOf(plan, rate) > DOUBTFUL_GAP).length;
  const lookalike = lookalikeOf(plan, rates);
  const known = rates.filter((rate) => before.has(rateKey(rate)));
  const leftOut = offered(plan.loaded).filter((old) => !inFile.has(rateKey(old))).length;
  return {
    verdict: isImpossible(plan, worst) ? 'refuse' : doubtful > 0 || lookalike ? 'ask' : 'fine',
    lookalike,
    doubtful,
    count: rates.length,
    added: rates.length - known.length,
    changed: known.filter((rate) => before.get(rateKey(rate)) !== rate.rate).length,
    notOffered: fromFile.length - rates.length,
    kept: loading === 'add' ? leftOut : 0,
    removed: loading === 'add' ? 0 : leftOut,
    worst: {
      ...worst,
      premium: samplePremium(plan, worst),
      expected: samplePremium(plan, { ...worst, rate: estimateRate(plan, worst.age, worst.term) }),
    },
    samples: samplesOf(rates, worst).map((rate) => {
      const old = rateFor(plan, rate.age, rate.term);
      return {
        ...rate,
        before: old ? samplePremium(plan, old) : null,
        after: samplePremium(plan, rate),
        isFar: gapOf(plan, rate) > DOUBTFUL_GAP,
      };
    }),
  } as const;
}

export type RateChange = ReturnType<typeof rateChange>;
