import { notifier } from '@/device/notifier';
import { cancelAlerts, scheduleAlerts } from '@/services/reminders/alert-service';
import { saveProfile } from '@/services/settings/profile-service';
import { csvOf, freshBook, importFile } from '../support/book';
import { AGENT, january } from './phone';

jest.mock('expo-notifications', () => require('./phone').fakeNotifications());

const Notifications = require('expo-notifications');

const { phone, scheduleNotificationAsync } = Notifications;
const GRANTED = phone.permission;
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

const alerts = () =>
  [...phone.waiting.values()]
    .map(({ trigger, content }) => ({ at: trigger.date, body: content.body }))
    .sort((a, b) => a.at - b.at);

beforeEach(async () => {
  phone.permission = GRANTED;
  phone.channels.clear();
  await cancelAlerts();
  jest.clearAllMocks();
  await freshBook();
  await saveProfile({ ...AGENT, leadDays: 1 });
  await importFile(csvOf([{ FUP: '08/01/2027', DOB: '09/01/1980' }]));
});

describe('the daily alert', () => {
  test('is scheduled for 30 days, each with its own counts and no name', async () => {
    await scheduleAlerts(january(6, 8));
    expect(alerts().slice(0, 4)).toEqual([
      { at: january(6, 9), body: 'No premiums due, maturities or birthdays today.' },
      { at: january(7, 9), body: '1 premium due' },
      { at: january(8, 9), body: '1 premium due (1 today)' },
      { at: january(9, 9), body: '1 premium due (1 overdue) · 1 birthday today' },
    ]);
    expect(alerts()).toHaveLength(30);
    expect(JSON.stringify([...phone.waiting])).not.toMatch(/Client|200000001/);
  });

  test('starts tomorrow once the time has passed', async () => {
    await scheduleAlerts(january(6, 9));
    expect(alerts().map(({ at }) => at)).toEqual(
      Array.from({ length: 30 }, (_, index) => january(7 + index, 9))
    );
  });

  test('is not given to the phone again while nothing changes', async () => {
    await Promise.all([scheduleAlerts(january(6)), scheduleAlerts(january(6))]);
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(30);
  });

  test('follows the book', async () => {
    await scheduleAlerts(january(6));
    await importFile(csvOf([{ FUP: '08/01/2028' }]));
    await scheduleAlerts(january(6));
    expect(alerts()[0].body).toMatch(/^No premiums due/);
    expect(alerts()).toHaveLength(30);
  });

  test('leaves none at the old time when the time changes', async () => {
    await saveProfile({ alertTime: '18:00' });
    await scheduleAlerts(january(6));
    await saveProfile({ alertTime: '07:30' });
    await scheduleAlerts(january(6));
    expect(alerts().map(({ at }) => at)).toEqual(
      Array.from({ length: 30 }, (_, index) => january(7 + index, 7, 30))
    );
  });

  test('that the phone is late in showing is not withdrawn', async () => {
    await scheduleAlerts(january(6, 8));
    await scheduleAlerts(january(6, 9, 1));
    expect(alerts()[0].at).toEqual(january(6, 9));
  });

  test('waits for permission', async () => {
    phone.permission = REFUSED;
    await scheduleAlerts(january(6));
    expect(alerts()).toEqual([]);
    phone.permission = GRANTED;
    await scheduleAlerts(january(6));
    expect(alerts()).toHaveLength(30);
  });

  test('is completed by the next run after the phone refused one', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));
    await expect(scheduleAlerts(january(6))).rejects.toThrow('Too many alarms');
    await scheduleAlerts(january(6));
    expect(alerts()).toHaveLength(30);
  });

  test('stays cancelled once all data is deleted, even if scheduling was under way', async () => {
    await Promise.all([scheduleAlerts(january(6)), cancelAlerts()]);
    expect(alerts()).toEqual([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    await freshBook();
    await scheduleAlerts(january(6));
    expect(alerts()).toEqual([]);
  });
});

describe('the phone’s notifier', () => {
  test('schedules by date, on a channel that exists', async () => {
    await notifier.schedule('one', january(7), 'Title', 'Body');
    expect(phone.waiting.get('one')).toMatchObject({
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'date', date: january(7), channelId: [...phone.channels][0] },
    });
    expect(phone.channels.size).toBe(1);
    await notifier.cancel('one');
    expect(alerts()).toEqual([]);
  });

  test('schedules nothing without permission', async () => {
    phone.permission = REFUSED;
    await notifier.schedule('one', january(7), 'Title', 'Body');
    expect(alerts()).toEqual([]);
  });

  test.each([
    ['iOS, not asked yet', 'undetermined', false, true, 'undetermined'],
    ['Android 13, not asked yet', 'denied', false, true, 'undetermined'],
    ['refused for good', 'denied', false, false, 'denied'],
    ['allowed, then switched off', 'denied', true, true, 'denied'],
    ['allowed', 'granted', true, true, 'granted'],
  ])('reads the permission: %s', async (_name, status, granted, canAskAgain, state) => {
    phone.permission = { status, granted, canAskAgain };
    expect(await notifier.permissionState()).toBe(state);
  });

  test('makes the channel before it asks', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () =>
      phone.channels.size > 0 ? GRANTED : REFUSED
    );
    expect(await notifier.requestPermission()).toBe('granted');
  });

  test('shows an alert while the app is in front', async () => {
    expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('reports the tap that started the app once, and later taps until stopped', () => {
    const listener = jest.fn();
    phone.lastTap = { actionIdentifier: 'default' };
    notifier.onTap(listener)();
    const stop = notifier.onTap(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    phone.tapListeners.forEach((tap) => tap());
    expect(listener).toHaveBeenCalledTimes(2);
    stop();
    expect(phone.tapListeners.size).toBe(0);
  });
});
