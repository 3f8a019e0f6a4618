import { Directory, Paths } from 'expo-file-system';
import { adoptKey } from '@/services/backup/password-service';
import { deletePolicy } from '@/services/policies/policy-service';
import { allPolicies } from '../../support/book';
import { phone } from '../fakes/phone';
import { setAppState } from '../fakes/system';
import { app, until } from '../support/app';
import { startWithDue } from '../support/books';

const KEY = { salt: new Uint8Array(16), secret: new Uint8Array(32) };

async function openBackup() {
  const policy = await startWithDue({ prepare: () => adoptKey(KEY) });
  await app.open('Backup');
  return policy;
}

test('a closed share sheet or folder picker is no backup', async () => {
  await openBackup();
  await app.tap('Save to a folder');
  phone.closesShareSheet = true;
  await app.tap('Back up now');
  await app.see('Did the backup reach the other app?');
  await app.tap('No');
  await app.see(/No backup was saved/);
  await app.see('No backup yet');
});

test('a backup is saved to a folder, encrypted, and restored from it', async () => {
  const { id } = await openBackup();
  const folder = new Directory(Paths.bundle, 'Backups');
  folder.create({ overwrite: true });
  phone.folder = folder.uri;
  await app.tap('Save to a folder');
  await app.see(/^Last backup 06 Jan 2027/);
  const [saved] = folder.list();
  expect(saved.name).toMatch(/^agent-tracker-backup-2027-01-06-\d{6}\.atbackup$/);
  expect(new Directory(Paths.cache, 'outgoing').list()).toEqual([]);

  await deletePolicy(id);
  phone.picks = [{ name: saved.name, content: saved.bytesSync() }];
  await app.tap('Restore a backup');
  await app.control('Replace everything');
  app.audit('the preview');
  await app.tap('Replace everything');
  await app.see('Backup restored, with 1 policy.');
  expect(await allPolicies()).toHaveLength(1);
});

test('a password is set and a backup made in the background, and only its key is kept', async () => {
  await startWithDue();
  await app.open('Backup');
  await app.fill({ 'Backup password': 'mango train lamp', 'Password again': 'mango train lamp' });
  await app.control('Back up now');
  setAppState('background');
  await app.tap('Back up now');
  await until(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(Buffer.from(phone.sharedFiles[0].bytes).toString('latin1')).toMatch(/^ATBACKUP/);
  expect([...phone.secrets.values()]).toEqual([expect.not.stringContaining('mango')]);
});

test('Home asks for a backup after a week of unsaved work, until one is made', async () => {
  const PROMPT = /Over a week of work is only on this phone/;
  await startWithDue({ prepare: () => adoptKey(KEY) });
  expect(app.shows(PROMPT)).toBe(false);
  jest.setSystemTime(new Date(2027, 0, 13, 10));
  setAppState('active');
  await app.see(PROMPT);
  await app.tap('Back up', 'Back up now', 'Yes', 'Back');
  await app.see(/Meera · 13 Jan 2027/);
  expect(app.shows(PROMPT)).toBe(false);
});
