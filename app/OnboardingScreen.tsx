import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { ActionButton, Notice, Txt } from '@/components/kit';
import { AlertPreview } from '@/components/onboarding/AlertPreview';
import { OnboardingFrame } from '@/components/onboarding/OnboardingFrame';
import { AppMark, WelcomePoints } from '@/components/onboarding/Welcome';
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
      <OnboardingFrame
        key={step}
        step={1}
        mark={<AppMark />}
        title="Agent Tracker"
        subtitle="Your whole book, on your phone"
        footer={
          <>
            <ActionButton label="I am an insurance agent" onPress={() => setStep('profile')} />
            <RestoreButton look="plain" />
          </>
        }>
        <View className="grow justify-center gap-6">
          <WelcomePoints />
        </View>
        <Txt kind="small" colour="muted" className="text-center">
          For life-insurance agents and corporate agents, not for policyholders.
        </Txt>
      </OnboardingFrame>
    );
  }
  if (step === 'profile') {
    return (
      <OnboardingFrame
        key={step}
        step={2}
        title="About you"
        subtitle="You can change all of this in Settings."
        onBack={() => setStep('welcome')}
        footer={<ActionButton label="Continue" onPress={handleSubmit(() => setStep('alerts'))} />}>
        <ProfileFields control={control} />
      </OnboardingFrame>
    );
  }
  return (
    <OnboardingFrame
      key={step}
      step={3}
      title="Daily alert"
      subtitle="One notification each morning"
      onBack={() => setStep('profile')}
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
      <View className="grow justify-center gap-4">
        <AlertPreview />
        <Txt colour="muted" className="text-center">
          It counts the day’s dues, promises, maturities and birthdays. It never shows a client’s
          name.
        </Txt>
      </View>
    </OnboardingFrame>
  );
}
