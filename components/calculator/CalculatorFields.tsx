import { MODE_LABELS } from '@/constants/labels';
import type { CalculatorForm } from '@/hooks/useCalculatorForm';
import { pptFor } from '@/rules/calculator/plans';
import { BASIS_LABELS, planTitle } from '@/rules/calculator/quote-wording';
import { BASES, type Plan } from '@/types/quote-types';
import { ChipChoice, FactLine, Panel, TextField } from '../kit';

export const CLIENT_NAME_FIELD = {
  label: 'Client name (optional)',
  maxLength: 80,
  autoCapitalize: 'words',
} as const;

/** Only a limited-premium plan has a PPT to choose, and each of its PPTs goes with one term. */
function PptChoice({ draft: { plan, terms, form, change } }: { draft: CalculatorForm }) {
  if (typeof plan.pptRule === 'string')
    return (
      <FactLine label="PPT" value={plan.pptRule === 'term' ? 'Same as the term' : 'One premium'} />
    );
  return (
    <ChipChoice
      label="PPT"
      options={terms}
      labelOf={(term) => `${pptFor(plan, term)} years`}
      chosen={form.term}
      onPick={(term) => change({ term })}
    />
  );
}

export function CalculatorFields({ plans, draft }: { plans: Plan[]; draft: CalculatorForm }) {
  const { plan, modes, terms, form, problems, change } = draft;
  const planOf = (planNo: number) => plans.find((other) => other.planNo === planNo)!;
  const pickPlan = (planNo: number) =>
    change({ planNo, term: planOf(planNo).terms.find((term) => term === form.term) ?? null });
  const amountName =
    form.basis === 'Premium' ? `${MODE_LABELS[form.mode]} premium` : BASIS_LABELS[form.basis];
  return (
    <>
      <Panel>
        <ChipChoice
          label="Plan"
          options={plans.map(({ planNo }) => planNo)}
          labelOf={(planNo) => planTitle(planOf(planNo))}
          chosen={plan.planNo}
          onPick={pickPlan}
        />
        <TextField
          label="Age"
          keyboardType="number-pad"
          maxLength={3}
          hint={`${plan.minAge} to ${plan.maxAge}, at the nearer birthday`}
          error={problems.age}
          value={form.age}
          onChangeText={(age) => change({ age })}
        />
        <ChipChoice
          label="Term in years"
          options={terms}
          chosen={form.term}
          error={problems.term}
          onPick={(term) => change({ term })}
        />
        <PptChoice draft={draft} />
        <ChipChoice
          label="Mode"
          options={modes}
          labelOf={(mode) => MODE_LABELS[mode]}
          chosen={form.mode}
          onPick={(mode) => change({ mode })}
        />
      </Panel>
      <Panel>
        <ChipChoice
          label="Calculate from"
          options={BASES}
          labelOf={(basis) => BASIS_LABELS[basis]}
          chosen={form.basis}
          onPick={(basis) => change({ basis })}
        />
        <TextField
          label={`${amountName} (₹)`}
          keyboardType="decimal-pad"
          maxLength={20}
          error={problems.amount}
          value={form.amount}
          onChangeText={(amount) => change({ amount })}
        />
        <TextField
          {...CLIENT_NAME_FIELD}
          value={form.clientName}
          onChangeText={(clientName) => change({ clientName })}
        />
      </Panel>
    </>
  );
}
