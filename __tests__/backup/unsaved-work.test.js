import { isBackupDue } from '@/rules/backup/unsaved-work';
import { loadOldestWork } from '@/services/backup/backup-service';
import { loadProfile, saveProfile } from '@/services/settings/profile-service';
import { followUnsavedWork, markBackedUp, useUnsavedWork } from '@/stores/unsaved-work-store';
import { csvOf, freshBook, importFile } from '../support/book';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const january = (date) => new Date(2027, 0, date, 10).getTime();
const setDate = (date) => jest.spyOn(Date, 'now').mockReturnValue(january(date));

const isDueOn = async (date) =>
  isBackupDue(
    {
      lastBackupAt: (await loadProfile()).lastBackupAt,
      changedAt: useUnsavedWork.getState().since,
      oldestWork: await loadOldestWork(),
    },
    20270100 + date
  );

let stop;
beforeEach(async () => {
  await freshBook();
  useUnsavedWork.setState({ since: null });
  stop = followUnsavedWork();
  setDate(1);
});
afterEach(() => stop());

test('a backup is asked for a week after the first work that none holds', async () => {
  expect(await isDueOn(31)).toBe(false);
  await importFile(csvOf([{}]));
  expect([await isDueOn(7), await isDueOn(8)]).toEqual([false, true]);

  await markBackedUp(january(8));
  await saveProfile({ leadDays: 20 });
  expect(await isDueOn(31)).toBe(false);

  setDate(12);
  await importFile(csvOf([{}, {}]));
  setDate(18);
  await importFile(csvOf([{}, {}, {}]));
  expect([await isDueOn(18), await isDueOn(19)]).toEqual([false, true]);
});

test('work done while a backup was on its way stays unsaved', async () => {
  setDate(2);
  await importFile(csvOf([{}]));
  await markBackedUp(january(1));
  expect(await isDueOn(9)).toBe(true);
});

test('a book from before backups were dated counts from its policies', async () => {
  await importFile(csvOf([{}]));
  useUnsavedWork.setState({ since: null });
  expect(await isDueOn(8)).toBe(true);
});
