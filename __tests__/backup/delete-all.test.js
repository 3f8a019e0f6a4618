import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { clearFileCopies } from '@/device/file-sharing';
import { notifier } from '@/device/notifier';
import { adoptKey, loadBackupKey } from '@/services/backup/password-service';
import { loadProfile } from '@/services/settings/profile-service';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import { useToastStore } from '@/stores/toast-store';
import { deleteAllData } from '@/stores/whole-book-actions';
import { freshBook } from '../support/book';
import { bookOf, everything, makeBackup, restore } from './support';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@/device/file-sharing', () => ({ clearFileCopies: jest.fn() }));
jest.mock('@/device/notifier', () => ({ notifier: { cancelAll: jest.fn(async () => {}) } }));

let folder;
let driver;

beforeEach(async () => {
  jest.clearAllMocks();
  folder = mkdtempSync(join(tmpdir(), 'delete-all-'));
  driver = await bookOf('Meera', 400, join(folder, 'book.db'));
});

afterEach(() => {
  driver.database.close();
  rmSync(folder, { recursive: true });
});

const filesNaming = (text) =>
  readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(text));

test('leaves a new book, with no files, preferences, alerts or password', async () => {
  changeView({ search: 'Meera client' });
  await adoptKey({ salt: new Uint8Array(16), secret: new Uint8Array(32) });
  await deleteAllData();
  expect(await loadProfile()).toEqual(PROFILE_DEFAULTS);
  expect(everything(driver)).toEqual(everything(await freshBook()));
  expect(usePolicyView.getState().search).toBe('');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await loadBackupKey()).toBeNull();
  expect(clearFileCopies).toHaveBeenCalled();
  expect(notifier.cancelAll).toHaveBeenCalled();
});

test('leaves no name in the database’s free pages or its log', async () => {
  driver.database.pragma('wal_checkpoint');
  expect(filesNaming('Meera client')).toEqual(['book.db', 'book.db-wal']);
  await deleteAllData();
  expect(filesNaming('Meera')).toEqual([]);
});

test('goes on past a step that fails, says so and offers it again', async () => {
  notifier.cancelAll.mockRejectedValueOnce(new Error('busy'));
  await deleteAllData();
  const { message, action } = useToastStore.getState().toast;
  expect(message).toMatch(/could not be removed/);
  await loadProfile();
  expect(filesNaming('Meera')).toEqual([]);
  expect(everything(driver).files).toEqual({});
  await action.run();
  expect(notifier.cancelAll).toHaveBeenCalledTimes(2);
  expect(useToastStore.getState().toast).toBeNull();
});

test('is undone by a backup', async () => {
  const before = everything(driver);
  const backup = await makeBackup();
  await deleteAllData();
  await restore(backup);
  expect(everything(driver)).toEqual(before);
});
