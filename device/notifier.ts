import * as Notifications from 'expo-notifications';
import type { Notifier, PermissionState } from '@/types/notifier-types';

const CHANNEL = 'daily-alert';

export const notifier: Notifier = {
  async schedule(id, date, title, body) {
    if ((await notifier.permissionState()) !== 'granted') return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  permissionState: async () =>
    (await Notifications.getPermissionsAsync()).status as PermissionState,
  async requestPermission() {
    // Android 13 shows its question only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Daily alert',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).status as PermissionState;
  },
};
