import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { IconAction, Txt } from '../kit';

const STEPS = [1, 2, 3];

function StepBar({ step }: { step: number }) {
  return (
    <View
      role="img"
      aria-label={`Step ${step} of ${STEPS.length}`}
      className="flex-row justify-center gap-1.5">
      {STEPS.map((each) => (
        <View
          key={each}
          className={`h-1 w-10 rounded-full bg-on-hero ${each > step ? 'opacity-30' : ''}`}
        />
      ))}
    </View>
  );
}

interface Props {
  step: number;
  title: string;
  subtitle: string;
  /** A picture above the title. */
  mark?: ReactNode;
  /** Also answers Android's Back. */
  onBack?(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** A step of onboarding: a white sheet that rises over the gradient. */
export function OnboardingFrame({ step, title, subtitle, mark, onBack, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [onBack]);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.card }}>
      <LinearGradient
        colors={[palette['hero-from'], palette['hero-to']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ paddingTop: insets.top, paddingBottom: 24 }}>
        <View className="min-h-14 flex-row items-center px-1">
          <View className="w-11">
            {onBack && (
              <IconAction icon="arrow-back" label="Back" colour="on-hero" onPress={onBack} />
            )}
          </View>
          <View className="mr-11 flex-1">
            <StepBar step={step} />
          </View>
        </View>
        <View className="items-center gap-1 px-6 pb-5">
          {mark}
          <Txt role="heading" kind="title" colour="on-hero" className="text-center">
            {title}
          </Txt>
          <Txt colour="on-hero-soft" className="text-center">
            {subtitle}
          </Txt>
        </View>
      </LinearGradient>
      <View
        className="-mt-6 flex-1 overflow-hidden rounded-t-3xl bg-card"
        style={{ paddingBottom: insets.bottom }}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-4 p-5">
          {children}
        </ScrollView>
        <View className="gap-1 px-5 pb-3 pt-2">{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}
