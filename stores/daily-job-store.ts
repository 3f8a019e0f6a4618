import { create } from 'zustand';
import { onClockTick } from '@/device/clock';
import { notifier } from '@/device/notifier';
import { alertMoment, lastAlertDay } from '@/rules/reminders/alert-time';
import { scheduleAlerts } from '@/services/reminders/alert-service';
import type { PermissionState } from '@/types/notifier-types';
import type { Day } from '@/types/policy-types';
import { explain } from '@/utils/errors';
import { useBookStore } from './book-store';

/** Lets the screen that caused a change read the book first, and makes a burst of changes one run. */
const SETTLE_MS = 1000;

interface DailyJobState {
  /** The latest day whose alert time has come. The SMS queue is that run's. */
  runDay: Day;
  permission: PermissionState | null;
  /** Why the last run failed. The job tries again each minute. */
  error: string | null;
}

const currentRunDay = () => lastAlertDay(new Date(), useBookStore.getState().profile.alertTime);

export const useDailyJobStore = create<DailyJobState>(() => ({
  runDay: currentRunDay(),
  permission: null,
  error: null,
}));

export const useRunDay = () => useDailyJobStore((state) => state.runDay);

const { getState, setState } = useDailyJobStore;

export async function allowAlerts() {
  if (getState().permission === 'denied') await notifier.openSettings();
  else setState({ permission: await notifier.requestPermission() });
}

/**
 * Runs the daily job when the book opens, and again whenever anything that it depends on changes:
 * the book, the day, the alert time coming, the permission. Returns the function that stops it.
 */
export function followDailyJob() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastInputs: string | undefined;

  const run = () =>
    scheduleAlerts(new Date()).then(
      () => setState({ error: null }),
      (error) => {
        lastInputs = undefined;
        setState({ error: explain(error) });
      }
    );

  function runIfChanged() {
    const { isOpen, revision, today, profile } = useBookStore.getState();
    // As a moment, so that a change of time zone also counts.
    const lastAlert = alertMoment(getState().runDay, profile.alertTime);
    const inputs = [revision, today, lastAlert.getTime(), getState().permission].join();
    if (!isOpen || inputs === lastInputs) return;
    lastInputs = inputs;
    clearTimeout(timer);
    timer = setTimeout(run, SETTLE_MS);
  }

  async function check() {
    setState({ runDay: currentRunDay() });
    setState({ permission: await notifier.permissionState().catch(() => getState().permission) });
    runIfChanged();
  }

  void check();
  const stops = [
    onClockTick(check),
    useBookStore.subscribe(check),
    useDailyJobStore.subscribe((now, before) => {
      if (now.permission !== before.permission) runIfChanged();
    }),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
