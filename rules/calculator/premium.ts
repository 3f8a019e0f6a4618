import type { Paise } from '@/types/policy-types';
import type {
  Plan,
  PlanRate,
  ProjectedYear,
  QuoteFigures,
  QuoteRequest,
} from '@/types/quote-types';
import { STEP_MONTHS } from '../policies/installments';
import { planName } from '../policies/plan-directory';
import { pptFor, rateFor } from './plans';

const RUPEE: Paise = 100;
export const COVER_STEP: Paise = 5000 * RUPEE;

// A sum assured times a rate passes 2^53, so these products are taken as big integers.

/** amount × times ÷ over, rounded half up. */
const share = (amount: number, times: number, over: number) =>
  Number((2n * BigInt(amount) * BigInt(times) + BigInt(over)) / (2n * BigInt(over)));

/** amount × times ÷ over, rounded up. */
const shareUp = (amount: number, times: number, over: number) =>
  Number((BigInt(amount) * BigInt(times) + BigInt(over) - 1n) / BigInt(over));

/** An installment in rupees is the sum assured in paise × times ÷ over. */
interface Tariff {
  times: number;
  over: number;
}

/** A premium rounds to the budget or less for as long as it stays below the next half rupee. */
function coverWithin(budget: Paise, { times, over }: Tariff): Paise {
  const halfRupees = 2 * Math.floor(budget / RUPEE) + 1;
  return (shareUp(halfRupees, over, 2 * COVER_STEP * times) - 1) * COVER_STEP;
}

/** In hundredths of a percent. */
function surrenderShare({ surrender }: Plan, term: number, year: number) {
  const { firstYear, earlyPercents, finalPercent, finalYears } = surrender;
  if (year < firstYear) return 0;
  const firstFinal = term - finalYears + 1;
  if (year >= firstFinal) return finalPercent * 100;
  const lastEarly = firstYear + earlyPercents.length - 1;
  const early = earlyPercents[Math.min(year, lastEarly) - firstYear]! * 100;
  if (year <= lastEarly) return early;
  return early + share(finalPercent * 100 - early, year - lastEarly, firstFinal - lastEarly);
}

function project(plan: Plan, term: number, ppt: number, annualPremium: Paise): ProjectedYear[] {
  return Array.from({ length: term }, (_, index) => {
    const year = index + 1;
    const paid = annualPremium * Math.min(year, ppt);
    const surrender = share(paid, surrenderShare(plan, term, year), 100_00);
    return { year, surrender, loan: share(surrender, plan.loanPercent, 100) };
  });
}

/** The plan must offer the request's age, term and mode. */
export function calculateQuote(plan: Plan, request: QuoteRequest): QuoteFigures {
  const { age, term, mode, basis, inputAmount } = request;
  const perYear = 12 / STEP_MONTHS[mode];
  const { percent } = plan.modes.find((offered) => offered.mode === mode)!;
  const { rate, isIndicative } = rateFor(plan, age, term)!;
  const tariff = {
    times: rate * percent,
    over: 1000 * RUPEE * 100 * perYear * RUPEE,
  };
  const maturityPerThousand = 1000 + plan.bonusPerThousand * term;
  const sumAssured = {
    SA: inputAmount,
    // Rounded up, so that the maturity value reaches the amount asked for.
    Maturity: shareUp(inputAmount, 1000, maturityPerThousand * RUPEE) * RUPEE,
    Premium: coverWithin(inputAmount, tariff),
  }[basis];
  const installmentPremium = share(sumAssured, tariff.times, tariff.over) * RUPEE;
  const annualPremium = installmentPremium * perYear;
  const ppt = pptFor(plan, term)!;
  return {
    ...request,
    planNo: plan.planNo,
    planName: planName(plan.planNo)!,
    ppt,
    sumAssured,
    installmentPremium,
    annualPremium,
    bonusPerThousand: plan.bonusPerThousand,
    maturityValue: share(sumAssured, maturityPerThousand, 1000),
    projection: project(plan, term, ppt, annualPremium),
    isIndicative,
  };
}

export const SAMPLE_COVER: Paise = 2_00_000_00;

/** What brochures and previews compare: the yearly or single premium for one sum assured. */
export function samplePremium(plan: Plan, rate: PlanRate) {
  const { mode } = plan.modes[0]!;
  const request = { ...rate, mode, basis: 'SA', inputAmount: SAMPLE_COVER } as const;
  return calculateQuote({ ...plan, rates: [{ ...rate, isIndicative: false }] }, request)
    .installmentPremium;
}
