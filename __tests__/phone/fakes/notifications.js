import { askPermission, emitter, permission, phone } from './phone';
import { isAndroid } from './system';

const IOS_KEEPS = 64;

export const alertTaps = emitter();
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler() {}
export const setNotificationChannelAsync = async () => void (phone.hasChannel = isAndroid);

/** Android 13 says "denied" before it has asked, and asks only once a channel exists. */
export async function getPermissionsAsync() {
  const now = permission('notifications');
  return isAndroid && now.status === 'undetermined' ? { ...now, status: 'denied' } : now;
}
export async function requestPermissionsAsync() {
  if (!isAndroid || phone.hasChannel) await askPermission('notifications');
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (!isAndroid && phone.alerts.size === IOS_KEEPS && !phone.alerts.has(identifier)) return;
  phone.alerts.set(identifier, { ...content, ...trigger });
}
export const cancelScheduledNotificationAsync = async (id) => void phone.alerts.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.alerts.clear();
export async function dismissAllNotificationsAsync() {}

export const getLastNotificationResponse = () => null;
export function clearLastNotificationResponse() {}
export const addNotificationResponseReceivedListener = (listener) =>
  alertTaps.addListener('tap', listener);
