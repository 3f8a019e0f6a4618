import { View } from 'react-native';
import { MODE_LABELS } from '@/constants/labels';
import type { CalculatorForm } from '@/hooks/useCalculatorForm';
import { pptFor } from '@/rules/calculator/plans';
import { BASIS_LABELS, formatYears, planTitle, quoteWords } from '@/rules/calculator/quote-wording';
import { BASES, type Plan } from '@/types/quote-types';
import { Notice, Panel, TextField } from '../kit';
import { ChoiceGrid } from './ChoiceGrid';

export const CLIENT_NAME_FIELD = {
  label: 'Client name (optional)',
  maxLength: 80,
  autoCapitalize: 'words',
} as const;

const YEARS_FIELD = { className: 'flex-1', keyboardType: 'number-pad', maxLength: 3 } as const;

/** Only a limited-premium plan has a PPT to choose, and each of its PPTs goes with one term. */
function TermFields({ draft: { plan, terms, form, problems, change } }: { draft: CalculatorForm }) {
  const paying = plan.pptRule === 'term' ? '. PPT is the same.' : '';
  return (
    <>
      <View className="flex-row gap-3">
        <TextField
          {...YEARS_FIELD}
          label="Age"
          hint={`${plan.minAge} to ${plan.maxAge}, at the nearer birthday`}
          error={problems.age}
          value={form.age}
          onChangeText={(age) => change({ age })}
        />
        <TextField
          {...YEARS_FIELD}
          label="Term in years"
          hint={formatYears(terms) + paying}
          error={problems.term}
          value={form.term}
          onChangeText={(term) => change({ term })}
        />
      </View>
      {typeof plan.pptRule === 'object' && (
        <ChoiceGrid
          label="PPT"
          options={terms}
          labelOf={(term) => `${pptFor(plan, term)} years`}
          chosen={Number(form.term)}
          onPick={(term) => change({ term: String(term) })}
        />
      )}
    </>
  );
}

export function CalculatorFields({ plans, draft }: { plans: Plan[]; draft: CalculatorForm }) {
  const { plan, modes, form, problems, figures, change } = draft;
  const amountName =
    form.basis === 'Premium' ? `${MODE_LABELS[form.mode]} premium` : BASIS_LABELS[form.basis];
  return (
    <Panel>
      <ChoiceGrid
        isPaired
        label="Plan"
        options={plans.map(({ planNo }) => planNo)}
        labelOf={(planNo) => planTitle({ planNo })}
        chosen={plan.planNo}
        onPick={(planNo) => change({ planNo })}
      />
      <TermFields draft={draft} />
      <ChoiceGrid
        label="Mode"
        options={modes}
        labelOf={(mode) => MODE_LABELS[mode]}
        chosen={form.mode}
        onPick={(mode) => change({ mode })}
      />
      <ChoiceGrid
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
        onChangeText={draft.typeAmount}
      />
      <Notice tone="warn" message={figures && quoteWords(figures).shortfall} />
      <TextField
        {...CLIENT_NAME_FIELD}
        value={form.clientName}
        onChangeText={(clientName) => change({ clientName })}
      />
    </Panel>
  );
}
