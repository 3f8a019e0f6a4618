/** The test's clock: a day of January 2027, at a time of day. */
export const january = (date, hours = 10, minutes = 0) => new Date(2027, 0, date, hours, minutes);

export const AGENT = { agentCode: 'A1', name: 'Sample Agent', signature: '90000 00000' };

/** Stands in for expo-notifications, and keeps what a phone would keep. */
export function fakeNotifications() {
  const phone = {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    waiting: new Map(),
    channels: new Set(),
    tapListeners: new Set(),
    lastTap: null,
    handler: null,
  };
  return {
    __esModule: true,
    phone,
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (handler) => (phone.handler = handler),
    setNotificationChannelAsync: async (id) => phone.channels.add(id),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(async () => phone.permission),
    scheduleNotificationAsync: jest.fn(async (request) => {
      phone.waiting.set(request.identifier, request);
    }),
    cancelScheduledNotificationAsync: async (id) => void phone.waiting.delete(id),
    cancelAllScheduledNotificationsAsync: async () => phone.waiting.clear(),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      phone.tapListeners.add(listener);
      return { remove: () => phone.tapListeners.delete(listener) };
    },
  };
}
