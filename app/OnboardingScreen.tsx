import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { ActionButton, BlankState, Notice, Page, Panel, Txt } from '@/components/kit';
import { ProfileFields } from '@/components/settings/ProfileFields';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { notifier } from '@/device/notifier';
import { useAction } from '@/hooks/useAction';
import { profileFields } from '@/rules/settings/profile';
import { saveProfile } from '@/services/settings/profile-service';

type Step = 'welcome' | 'profile' | 'alerts';

export function OnboardingScreen() {
  const [step, setStep] = useState<Step>('welcome');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFields),
    defaultValues: { ...PROFILE_DEFAULTS, leadDays: String(PROFILE_DEFAULTS.leadDays) },
  });
  const finish = useAction(async (wantsAlerts: boolean) => {
    if (wantsAlerts) await notifier.requestPermission();
    await handleSubmit((profile) => saveProfile(profile))();
  });

  if (step === 'welcome') {
    return (
      <Page
        title="Agent Tracker"
        subtitle="Step 1 of 3"
        footer={
          <>
            <ActionButton label="I am an insurance agent" onPress={() => setStep('profile')} />
            <RestoreButton look="plain" />
          </>
        }>
        <BlankState
          icon="shield-checkmark-outline"
          title="Your whole book, on your phone"
          hint="See who owes what, send the reminder and follow your business. It works offline, and client data leaves this phone only when you send it."
        />
        <Notice message="This app is for life-insurance agents and corporate agents. It is not for policyholders." />
      </Page>
    );
  }
  if (step === 'profile') {
    return (
      <Page
        title="About you"
        subtitle="Step 2 of 3"
        footer={<ActionButton label="Continue" onPress={handleSubmit(() => setStep('alerts'))} />}>
        <Panel>
          <Txt colour="muted">
            Your name and contact line sign every message. You can change all of this in Settings.
          </Txt>
          <ProfileFields control={control} />
        </Panel>
      </Page>
    );
  }
  return (
    <Page
      title="Daily alert"
      subtitle="Step 3 of 3"
      footer={
        <>
          <Notice tone="bad" message={finish.error} />
          <ActionButton
            label="Allow notifications"
            isBusy={finish.isBusy}
            onPress={() => finish.run(true)}
          />
          <ActionButton look="plain" label="Not now" onPress={() => finish.run(false)} />
        </>
      }>
      <BlankState
        icon="notifications-outline"
        title="One alert each morning"
        hint="It counts the day’s dues, maturities and birthdays. It never shows a client’s name."
      />
    </Page>
  );
}
