import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { Notifier, PermissionState } from '@/types/notifier-types';

const CHANNEL = 'daily-alert';

// Without a handler, a notification that fires while the app is in front is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Daily alert',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** Android 13 gives the status "denied" before it has ever asked, so the status is no guide. */
function stateOf(permission: Notifications.NotificationPermissionsStatus): PermissionState {
  if (permission.status === 'granted') return 'granted';
  return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  async schedule(id, date, title, body) {
    if ((await notifier.permissionState()) !== 'granted') return;
    // Permission can be there without the app having asked for it.
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its question only once a channel exists.
    await createChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },
  openSettings,
  onTap(listener) {
    const report = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) report();
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
