import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FailedState, Page, TapShield } from '@/components/kit';
import { CrashGuard } from '@/components/kit/CrashGuard';
import { ToastHost } from '@/components/kit/ToastHost';
import { OpeningBook } from '@/components/OpeningBook';
import { fetchLateScripts } from '@/device/late-scripts';
import { startBook, useBookStore } from '@/stores/book-store';
import { followDailyJob } from '@/stores/daily-job-store';
import { followUnsavedWork } from '@/stores/unsaved-work-store';
import { OnboardingScreen } from './OnboardingScreen';
import { RootNavigator } from './RootNavigator';

function BookGate() {
  const isOpen = useBookStore((state) => state.isOpen);
  const error = useBookStore((state) => state.error);
  const hasProfile = useBookStore((state) => state.profile.name !== '');
  // Home does this once it is drawn. A new install has nothing else to wait for.
  useEffect(() => (isOpen && !hasProfile ? fetchLateScripts() : undefined), [isOpen, hasProfile]);
  if (isOpen && !error) return hasProfile ? <RootNavigator /> : <OnboardingScreen />;
  return (
    <Page title="Agent Tracker">
      {error ? (
        <FailedState title="The book could not be opened" message={error} onRetry={startBook} />
      ) : (
        <OpeningBook />
      )}
    </Page>
  );
}

export function AppRoot() {
  useEffect(() => void startBook(), []);
  useEffect(() => followDailyJob(), []);
  useEffect(() => followUnsavedWork(), []);
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <CrashGuard>
        <BookGate />
      </CrashGuard>
      <ToastHost />
      <TapShield />
    </SafeAreaProvider>
  );
}
