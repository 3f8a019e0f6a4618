import { useState } from 'react';
import { readQuoteForm, type QuoteForm, type QuoteReading } from '@/rules/calculator/quote-form';
import type { Basis, Plan, Quote } from '@/types/quote-types';

type Typed = Omit<QuoteForm, 'amount'> & {
  planNo: number | null;
  clientName: string;
  /** Each basis has its own, since a sum assured must never be taken for a premium. */
  amounts: Partial<Record<Basis, string>>;
};

const BLANK: Typed = {
  planNo: null,
  clientName: '',
  age: '',
  term: '',
  mode: 'YLY',
  basis: 'SA',
  amounts: {},
};

const typedFrom = ({ planNo, clientName, age, term, mode, basis, inputAmount }: Quote): Typed => ({
  planNo,
  clientName,
  age: String(age),
  term: String(term),
  mode,
  basis,
  amounts: { [basis]: String(inputAmount / 100) },
});

/** Says why Calculate is off, since the field at fault may have scrolled out of sight. */
function nextStep(form: QuoteForm, { problems }: QuoteReading) {
  const problem = problems.age ?? problems.term ?? problems.amount;
  if (problem) return problem;
  if (!form.age.trim()) return 'Enter the age.';
  return form.term.trim() ? 'Enter the amount.' : 'Enter the term.';
}

/** The calculator's form, read afresh at every key. Undefined until the plans have loaded. */
export function useCalculatorForm(plans: Plan[] | undefined, start?: Quote) {
  const [typed, setTyped] = useState(start ? typedFrom(start) : BLANK);
  if (!plans) return undefined;
  const plan = plans.find(({ planNo }) => planNo === typed.planNo) ?? plans[0]!;
  const modes = plan.modes.map(({ mode }) => mode);
  const mode = modes.includes(typed.mode) ? typed.mode : modes[0]!;
  const form = { ...typed, mode, amount: typed.amounts[typed.basis] ?? '' };
  const reading = readQuoteForm(plan, form);
  const change = (fields: Partial<Typed>) => setTyped((before) => ({ ...before, ...fields }));
  return {
    ...reading,
    plan,
    modes,
    form,
    nextStep: nextStep(form, reading),
    change,
    typeAmount: (amount: string) =>
      change({ amounts: { ...typed.amounts, [typed.basis]: amount } }),
  };
}

export type CalculatorForm = NonNullable<ReturnType<typeof useCalculatorForm>>;
