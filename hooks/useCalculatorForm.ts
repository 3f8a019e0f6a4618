import { useState } from 'react';
import { readQuoteForm, type QuoteForm, type QuoteReading } from '@/rules/calculator/quote-form';
import type { Plan } from '@/types/quote-types';

type Typed = QuoteForm & { planNo: number | null; clientName: string };

const BLANK: Typed = {
  planNo: null,
  clientName: '',
  age: '',
  term: null,
  mode: 'YLY',
  basis: 'SA',
  amount: '',
};

/** Says why Calculate is off, since the field at fault may have scrolled out of sight. */
function nextStep(form: Typed, { problems }: QuoteReading) {
  const problem = problems.age ?? problems.term ?? problems.amount;
  if (problem) return problem;
  if (!form.age.trim()) return 'Enter the age.';
  return form.term === null ? 'Choose a term.' : 'Enter the amount.';
}

/** The calculator's form, read afresh at every key. Undefined until the plans have loaded. */
export function useCalculatorForm(plans: Plan[] | undefined) {
  const [typed, setTyped] = useState(BLANK);
  if (!plans) return undefined;
  const plan = plans.find(({ planNo }) => planNo === typed.planNo) ?? plans[0]!;
  const modes = plan.modes.map(({ mode }) => mode);
  const form = { ...typed, mode: modes.includes(typed.mode) ? typed.mode : modes[0]! };
  const reading = readQuoteForm(plan, form);
  return {
    ...reading,
    plan,
    modes,
    form,
    nextStep: nextStep(form, reading),
    change: (change: Partial<Typed>) => setTyped((before) => ({ ...before, ...change })),
  };
}

export type CalculatorForm = NonNullable<ReturnType<typeof useCalculatorForm>>;
