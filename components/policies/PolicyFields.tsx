import { Controller, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LABELS } from '@/constants/fields';
import { MODE_LABELS, PAYER_LABELS, STATUS_LABELS } from '@/constants/labels';
import { planName } from '@/rules/policies/plan-directory';
import type { Field, PolicyCells } from '@/types/import-types';
import { MODES, PAYERS, STATUSES, type PolicyFacts } from '@/types/policy-types';
import { PhoneField } from '../clients/PhoneField';
import { ChipChoice, DayField, FormField, Panel, Txt } from '../kit';

const STATED = ['', ...STATUSES.filter((status) => status !== 'InForce'), 'DeathClaim'] as const;

export function PolicyFields({ control }: { control: Control<PolicyCells, unknown, PolicyFacts> }) {
  const planNo = useWatch({ control, name: 'planNo' });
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
          <FormField
            {...field('planNo')}
            inputMode="numeric"
            className="flex-1"
            hint={planName(Number(planNo)) ?? undefined}
          />
          <FormField {...field('term')} inputMode="numeric" className="flex-1" />
        </View>
        <FormField
          {...field('ppt', true)}
          inputMode="numeric"
          hint="Years of paying. Blank follows the plan."
        />
        {chips('mode', MODES, (mode) => MODE_LABELS[mode])}
        {chips('paidBy', PAYERS, (payer) => PAYER_LABELS[payer])}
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
          hint="Blank follows the plan and term."
        />
        {chips('statedStatus', STATED, (status) =>
          status ? STATUS_LABELS[status] : 'From the dates'
        )}
      </Panel>
      <Panel title="Holder">
        <Txt colour="muted">These hold for all this client’s policies.</Txt>
        <FormField {...field('phone', true)} as={PhoneField} />
        <FormField
          {...field('email', true)}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField {...field('dob', true)} as={DayField} />
        <FormField
          {...field('familyCode', true)}
          autoCapitalize="characters"
          autoCorrect={false}
          hint="Clients who share one are a family."
        />
      </Panel>
    </>
  );
}
