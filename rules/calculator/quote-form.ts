import type { Mode, Paise } from '@/types/policy-types';
import type { Basis, Plan, QuoteFigures, QuoteRequest } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { readAmount } from '../import/cells/amounts';
import { Problem } from '../import/cells/problem';
import { tidyCell } from '../import/cells/text';
import { rateFor, termsAt } from './plans';
import { calculateQuote, COVER_STEP } from './premium';
import { formatYears } from './quote-wording';
import { isImpossible } from './rate-change';

const MOST_COVER: Paise = 100_00_00_000_00;

export interface QuoteForm {
  age: string;
  term: string;
  mode: Mode;
  basis: Basis;
  amount: string;
}

export interface QuoteReading {
  /** The terms to offer: those of the age, once it is known. */
  terms: number[];
  /** A field that is still blank has none. */
  problems: { age?: string; term?: string; amount?: string };
  figures?: QuoteFigures;
}

function ageProblem(plan: Plan, typed: string) {
  const age = /^\d+$/.test(typed) ? Number(typed) : NaN;
  if (!(age >= plan.minAge && age <= plan.maxAge))
    return `Plan ${plan.planNo} takes ages ${plan.minAge} to ${plan.maxAge}, in whole years.`;
  if (termsAt(plan, age).length === 0) return `The rates you loaded have none for age ${age}.`;
}

function termProblem(plan: Plan, terms: number[], age: number | null, typed: string) {
  const term = terms.find((offered) => String(offered) === typed);
  if (term === undefined)
    return `${age === null ? `Plan ${plan.planNo}` : `Age ${age}`} takes terms of ${formatYears(terms)} years.`;
  if (age !== null && isImpossible(plan, rateFor(plan, age, term)!))
    return `Your rate for this age and term cannot be plan ${plan.planNo}’s. Load its rates again in Plan rates.`;
}

function coverProblem(plan: Plan, request: QuoteRequest, figures: QuoteFigures) {
  if (figures.sumAssured > MOST_COVER) return 'The sum assured would be more than ₹100 crore.';
  if (figures.sumAssured >= COVER_STEP && figures.installmentPremium > 0) return undefined;
  const least = calculateQuote(plan, { ...request, basis: 'SA', inputAmount: COVER_STEP });
  const amount = {
    SA: COVER_STEP,
    Maturity: least.maturityValue,
    Premium: least.installmentPremium,
  }[request.basis];
  const advice = amount > request.inputAmount ? `at least ${formatMoney(amount)}` : 'more';
  return `That is too small for any cover. Enter ${advice}.`;
}

/** Checks what has been typed so far, and works out the quote once all of it is good. */
export function readQuoteForm(plan: Plan, form: QuoteForm): QuoteReading {
  const [typedAge, typedTerm] = [tidyCell(form.age), tidyCell(form.term)];
  const typedAmount = tidyCell(form.amount);
  const problems: QuoteReading['problems'] = {};
  if (typedAge) problems.age = ageProblem(plan, typedAge);
  const age = typedAge && !problems.age ? Number(typedAge) : null;

  const { mode, basis } = form;
  const terms = age === null ? plan.terms : termsAt(plan, age);
  if (typedTerm) problems.term = termProblem(plan, terms, age, typedTerm);

  const inputAmount = typedAmount ? readAmount(typedAmount) : null;
  if (inputAmount instanceof Problem)
    return { terms, problems: { ...problems, amount: `That ${inputAmount.why}.` } };
  if (age === null || !typedTerm || inputAmount === null || problems.term)
    return { terms, problems };

  const request = { age, term: Number(typedTerm), mode, basis, inputAmount };
  const figures = calculateQuote(plan, request);
  const amount = coverProblem(plan, request, figures);
  return amount ? { terms, problems: { amount } } : { terms, problems, figures };
}
