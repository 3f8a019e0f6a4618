import { Controller, type Control } from 'react-hook-form';
import type { Settings, TypedSettings } from '@/rules/settings/profile';
import { LANGUAGES, UTILITY_JOBS, type Language } from '@/types/profile-types';
import { ChipChoice, FormField, Panel, Txt } from '../kit';
import { ProfileFields } from './ProfileFields';
import { TimeField } from './TimeField';

const LANGUAGE_LABELS: Record<Language, string> = { en: 'English', hi: 'Hindi' };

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
            <ChipChoice<Language>
              label="Message language"
              options={LANGUAGES}
              labelOf={(language) => LANGUAGE_LABELS[language]}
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
