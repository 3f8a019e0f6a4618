import { Controller, type Control } from 'react-hook-form';
import type { Settings, TypedSettings } from '@/rules/settings/profile';
import { UTILITY_JOBS } from '@/types/profile-types';
import { FormField, Panel, Txt } from '../kit';
import { LanguageChooser } from '../messages/LanguageChooser';
import { ProfileFields } from './ProfileFields';
import { TimeField } from './TimeField';

export function SettingsFields({
  control,
}: {
  control: Control<TypedSettings, unknown, Settings>;
}) {
  return (
    <>
      <Panel title="You and your reminders">
        <ProfileFields control={control} />
        <FormField
          control={control}
          name="benefitLeadDays"
          label="Survival benefit lead days"
          inputMode="numeric"
          hint="How many days ahead a money-back payment is listed, 0 to 365."
        />
        <FormField
          control={control}
          name="alertTime"
          as={TimeField}
          label="Alert time"
          hint="When the daily alert comes, on the 24-hour clock."
        />
        <Controller
          control={control}
          name="language"
          render={({ field }) => (
            <LanguageChooser
              label="Message language"
              chosen={field.value}
              onPick={field.onChange}
            />
          )}
        />
      </Panel>
      <Panel title="Your insurer">
        <Txt colour="muted">
          Online utilities use these. Check them against what your insurer publishes.
        </Txt>
        <FormField
          control={control}
          name="portalUrl"
          label="Portal address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField control={control} name="enquiryNumber" label="Enquiry number" inputMode="tel" />
        {UTILITY_JOBS.map((job) => (
          <FormField
            key={job}
            control={control}
            name={`enquiryTexts.${job}`}
            label={`${job} enquiry`}
            autoCapitalize="none"
            autoCorrect={false}
          />
        ))}
        <Txt kind="small" colour="muted">
          Each enquiry goes by SMS, with the policy’s number in place of {'{policyNo}'}.
        </Txt>
      </Panel>
    </>
  );
}
