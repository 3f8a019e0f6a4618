import type { Notifier, PermissionState } from '@/types/notifier-types';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const timers = new Map<string, ReturnType<typeof setTimeout>>();

const stateOf = (permission: NotificationPermission): PermissionState =>
  permission === 'default' ? 'undetermined' : permission;

/** A browser can only notify while the app's tab is open. */
export const notifier: Notifier = {
  async schedule(id, date, title, body) {
    await notifier.cancel(id);
    const wait = date.getTime() - Date.now();
    if ((await notifier.permissionState()) !== 'granted' || wait > LONGEST_TIMER_MS) return;
    timers.set(
      id,
      setTimeout(() => new Notification(title, { body, tag: id }), wait)
    );
  },
  cancel: async (id) => clearTimeout(timers.get(id)),
  permissionState: async () =>
    'Notification' in window ? stateOf(Notification.permission) : 'denied',
  requestPermission: async () =>
    'Notification' in window ? stateOf(await Notification.requestPermission()) : 'denied',
};
