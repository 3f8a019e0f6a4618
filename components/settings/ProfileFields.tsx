import { Controller, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { profileFields } from '@/rules/settings/profile';
import { FormField, ToggleRow } from '../kit';

type TypedProfile = z.input<typeof profileFields>;

/** The fields that onboarding and Settings share, for any form that includes them. */
export function ProfileFields<Values extends TypedProfile, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  // react-hook-form cannot see that a wider form has these names too.
  const control = props.control as unknown as Control<TypedProfile>;
  return (
    <>
      <FormField
        control={control}
        name="agentCode"
        label="Agent code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField control={control} name="name" label="Your name" autoCapitalize="words" />
      <FormField
        control={control}
        name="signature"
        label="Contact line"
        hint="Follows your name in messages: a phone number, for example."
      />
      <FormField
        control={control}
        name="leadDays"
        label="Reminder lead days"
        inputMode="numeric"
        hint="How many days ahead a premium counts as due, 0 to 60."
      />
      <Controller
        control={control}
        name="autoSms"
        render={({ field }) => (
          <ToggleRow
            label="Auto-SMS"
            hint="Gets reminder SMS ready each day. Each one opens in your SMS app and needs your tap to go."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
