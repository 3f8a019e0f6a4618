import { runDailyJob } from '@/services/reminders/daily-job-service';
import { useBookStore } from '@/stores/book-store';
import { followDailyJob, useDailyJobStore } from '@/stores/daily-job-store';
import { january } from './phone';

jest.mock('expo-notifications', () => require('./phone').fakeNotifications());
jest.mock('@/services/reminders/daily-job-service', () => ({ runDailyJob: jest.fn() }));
jest.mock('@/services/startup-service', () => ({}));

const MINUTE = 60_000;
const wait = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const write = () => useBookStore.setState(({ revision }) => ({ revision: revision + 1 }));

let stop;

beforeEach(async () => {
  jest.useFakeTimers({ now: january(6, 8) });
  runDailyJob.mockReset().mockResolvedValue();
  useBookStore.setState({ isOpen: false });
  stop = followDailyJob();
  await wait(MINUTE);
});
afterEach(() => stop());

test('the job runs when the book opens, then not until the alert time', async () => {
  expect(runDailyJob).not.toHaveBeenCalled();
  useBookStore.setState({ isOpen: true });
  await wait(58 * MINUTE);
  expect(runDailyJob).toHaveBeenCalledTimes(1);
  await wait(60 * MINUTE);
  expect(runDailyJob).toHaveBeenCalledTimes(2);
  expect(runDailyJob.mock.lastCall[0].toTimeString()).toMatch(/^09:00/);
});

test('a burst of changes makes one run', async () => {
  useBookStore.setState({ isOpen: true });
  for (let change = 0; change < 10; change++) {
    write();
    await wait(200);
  }
  await wait(MINUTE);
  expect(runDailyJob).toHaveBeenCalledTimes(1);
});

test('a failed run is shown, and tried again the next minute', async () => {
  runDailyJob.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  useBookStore.setState({ isOpen: true });
  await wait(MINUTE / 2);
  expect(useDailyJobStore.getState().error).toMatch(/storage may be full/);
  await wait(MINUTE);
  expect(useDailyJobStore.getState().error).toBeNull();
});
