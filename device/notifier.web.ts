import type { Notifier, PermissionState } from '@/types/notifier-types';
import { AgentError } from '@/utils/errors';
import { onClockTick } from './clock';

const waiting = new Map<string, { date: Date; title: string; body: string }>();
const tapListeners = new Set<() => void>();

// One tag for all, so that after days of sleep only the latest stays on screen.
onClockTick(() =>
  waiting.forEach(({ date, title, body }, id) => {
    if (date.getTime() > Date.now()) return;
    waiting.delete(id);
    new Notification(title, { body, tag: 'daily-alert' }).onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener());
    };
  })
);

const stateOf = (permission: NotificationPermission): PermissionState =>
  permission === 'default' ? 'undetermined' : permission;

/** A browser can only notify while the app's tab is open. */
export const notifier: Notifier = {
  async schedule(id, date, title, body) {
    if ((await notifier.permissionState()) === 'granted') waiting.set(id, { date, title, body });
  },
  cancel: async (id) => void waiting.delete(id),
  cancelAll: async () => waiting.clear(),
  permissionState: async () =>
    'Notification' in window ? stateOf(Notification.permission) : 'denied',
  requestPermission: async () =>
    'Notification' in window ? stateOf(await Notification.requestPermission()) : 'denied',
  async openSettings() {
    throw new AgentError('Allow notifications in the browser’s settings for this site.');
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
