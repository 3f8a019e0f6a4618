import { create } from 'zustand';
import { onClockTick } from '@/device/clock';
import { notifier } from '@/device/notifier';
import { alertMoment, lastAlertDay } from '@/rules/reminders/alert-time';
import { runDailyJob } from '@/services/reminders/daily-job-service';
import type { PermissionState } from '@/types/notifier-types';
import { explain } from '@/utils/errors';
import { useBookStore } from './book-store';

/** Lets the screen that caused a change read the book first, and makes a burst of changes one run. */
const SETTLE_MS = 1000;

interface DailyJobState {
  permission: PermissionState | null;
  /** Why the last run failed. The job tries again each minute. */
  error: string | null;
}

export const useDailyJobStore = create<DailyJobState>(() => ({ permission: null, error: null }));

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
    runDailyJob(new Date()).then(
      () => setState({ error: null }),
      (error) => {
        lastInputs = undefined;
        setState({ error: explain(error) });
      }
    );

  function runIfChanged() {
    const { isOpen, revision, today, profile } = useBookStore.getState();
    // As a moment, so that a change of time zone also counts.
    const lastAlert = alertMoment(lastAlertDay(new Date(), profile.alertTime), profile.alertTime);
    const inputs = [revision, today, lastAlert.getTime(), getState().permission].join();
    if (!isOpen || inputs === lastInputs) return;
    lastInputs = inputs;
    clearTimeout(timer);
    timer = setTimeout(run, SETTLE_MS);
  }

  async function check() {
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
