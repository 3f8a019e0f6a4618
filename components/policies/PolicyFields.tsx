import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LABELS } from '@/constants/fields';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import type { Field, PolicyCells } from '@/types/import-types';
import { MODES, STATUSES, type PolicyFacts } from '@/types/policy-types';
import { ChipChoice, DayField, FormField, Panel } from '../kit';

const STATED = ['', ...STATUSES.filter((status) => status !== 'InForce')] as const;

export function PolicyFields({ control }: { control: Control<PolicyCells, unknown, PolicyFacts> }) {
  const field = (name: Field, isOptional = false) => ({
    control,
    name,
    label: `${FIELD_LABELS[name]}${isOptional ? ' (optional)' : ''}`,
  });
  const chips = <Value extends string>(
    name: Field,
    options: readonly Value[],
    labelOf: (option: Value) => string
  ) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) => (
        <ChipChoice
          label={FIELD_LABELS[name]}
          options={options}
          labelOf={labelOf}
          chosen={value as Value}
          onPick={onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
  return (
    <>
      <Panel title="Policy">
        <FormField {...field('policyNo')} inputMode="numeric" />
        <FormField {...field('holderName')} autoCapitalize="words" autoCorrect={false} />
        <View className="flex-row gap-2">
          <FormField {...field('planNo')} inputMode="numeric" className="flex-1" />
          <FormField {...field('term')} inputMode="numeric" className="flex-1" />
        </View>
        <FormField
          {...field('ppt', true)}
          inputMode="numeric"
          hint="Years of paying. Blank means the whole term."
        />
        {chips('mode', MODES, (mode) => MODE_LABELS[mode])}
        <FormField
          {...field('installmentPremium')}
          inputMode="decimal"
          placeholder="₹"
          hint="One installment."
        />
        <FormField {...field('sumAssured', true)} inputMode="decimal" placeholder="₹" />
      </Panel>
      <Panel title="Dates">
        <FormField {...field('doc')} as={DayField} hint="Date of commencement." />
        <FormField {...field('fup')} as={DayField} hint="First unpaid premium, or “Fully paid”." />
        <FormField
          {...field('maturityDate', true)}
          as={DayField}
          hint="Blank means DOC plus the term."
        />
        {chips('statedStatus', STATED, (status) =>
          status ? STATUS_LABELS[status] : 'From the dates'
        )}
      </Panel>
      <Panel title="Holder">
        <FormField {...field('phone', true)} inputMode="tel" />
        <FormField
          {...field('email', true)}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField {...field('dob', true)} as={DayField} />
      </Panel>
    </>
  );
}
