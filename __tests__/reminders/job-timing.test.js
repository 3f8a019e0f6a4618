import { scheduleAlerts } from '@/services/reminders/alert-service';
import { useBookStore } from '@/stores/book-store';
import { followDailyJob, useDailyJobStore } from '@/stores/daily-job-store';
import { january } from './phone';

jest.mock('expo-notifications', () => require('./phone').fakeNotifications());
jest.mock('@/services/reminders/alert-service', () => ({ scheduleAlerts: jest.fn() }));
jest.mock('@/services/startup-service', () => ({}));

const MINUTE = 60_000;
const wait = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const write = () => useBookStore.setState(({ revision }) => ({ revision: revision + 1 }));

let stop;

beforeEach(async () => {
  jest.useFakeTimers({ now: january(6, 8) });
  scheduleAlerts.mockReset().mockResolvedValue();
  useBookStore.setState({ isOpen: false });
  stop = followDailyJob();
  await wait(MINUTE);
});
afterEach(() => stop());

test('the job runs when the book opens, then not until the alert time', async () => {
  expect(scheduleAlerts).not.toHaveBeenCalled();
  useBookStore.setState({ isOpen: true });
  await wait(58 * MINUTE);
  expect(scheduleAlerts).toHaveBeenCalledTimes(1);
  expect(useDailyJobStore.getState().runDay).toBe(20270105);
  await wait(60 * MINUTE);
  expect(useDailyJobStore.getState().runDay).toBe(20270106);
  expect(scheduleAlerts).toHaveBeenCalledTimes(2);
  expect(scheduleAlerts.mock.lastCall[0].toTimeString()).toMatch(/^09:00/);
});

test('a burst of changes makes one run', async () => {
  useBookStore.setState({ isOpen: true });
  for (let change = 0; change < 10; change++) {
    write();
    await wait(200);
  }
  await wait(MINUTE);
  expect(scheduleAlerts).toHaveBeenCalledTimes(1);
});

test('a failed run is shown, and tried again the next minute', async () => {
  scheduleAlerts.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  useBookStore.setState({ isOpen: true });
  await wait(MINUTE / 2);
  expect(useDailyJobStore.getState().error).toMatch(/storage may be full/);
  await wait(MINUTE);
  expect(useDailyJobStore.getState().error).toBeNull();
});
