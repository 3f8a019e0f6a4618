import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Later, TapShield } from '@/components/kit';
import { CrashGuard } from '@/components/kit/CrashGuard';
import { ToastHost } from '@/components/kit/ToastHost';
import { OpeningBook } from '@/components/OpeningBook';
import { fetchLateScripts } from '@/device/late-scripts';
import { useHasPassed } from '@/hooks/useHasPassed';
import { tidyFiles } from '@/services/startup-service';
import { useBookStore } from '@/stores/book-store';
import { followDailyJob } from '@/stores/daily-job-store';
import { followUnsavedWork } from '@/stores/unsaved-work-store';
import { OnboardingScreen } from './OnboardingScreen';
import { RootNavigator } from './RootNavigator';

/** Until then nothing is drawn, so a phone's splash screen gives way straight to Home's figures. */
const SPLASH_MS = 1500;

/** What the first screen does not wait for. */
function Chores() {
  useEffect(() => followDailyJob(), []);
  useEffect(() => followUnsavedWork(), []);
  useEffect(() => fetchLateScripts(), []);
  useEffect(() => tidyFiles(), []);
  return null;
}

function OpenBook() {
  const hasProfile = useBookStore((state) => state.profile.name !== '');
  return (
    <>
      {hasProfile ? <RootNavigator /> : <OnboardingScreen />}
      <Later>
        <Chores />
      </Later>
    </>
  );
}

export function AppRoot() {
  const isOpen = useBookStore((state) => state.isOpen);
  const error = useBookStore((state) => state.error);
  const isSlow = useHasPassed(SPLASH_MS);
  if (!isOpen && !error && !isSlow) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <CrashGuard>{isOpen && !error ? <OpenBook /> : <OpeningBook error={error} />}</CrashGuard>
      <ToastHost />
      <TapShield />
    </SafeAreaProvider>
  );
}
