const { test, expect, csvOf, fixture } = require('./support/app');
const { chooseBackup, contentsOf, openFromMore, plainBackup } = require('./support/backup');

const PASSWORD = 'mango train lamp';

/** Whether any of the browser's files for the app holds this text. */
const isOnDisk = (page, text) =>
  page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    }
    return JSON.stringify(localStorage).includes(wanted);
  }, text);

test('an encrypted backup, delete all and its password give back identical data', async ({
  app,
  page,
}) => {
  await app.start();
  await app.importFile(csvOf(Array.from({ length: 300 }, () => ({}))));
  await app.search('Client 12');
  await openFromMore(app, 'Settings');
  await app.tap('Backup and restore');
  await expect(app.text('No backup yet')).toBeVisible();
  await app.audit('backup');

  await app.fill({ 'Backup password': PASSWORD, 'Password again': 'mango train' });
  await app.tap('Back up now');
  await expect(app.text('The two passwords differ.')).toBeVisible();
  await app.audit('backup-password-refused');
  await app.fill({ 'Password again': PASSWORD });
  const backup = await app.download('Back up now');
  expect(backup.toString('latin1')).toMatch(/^ATBACKUP/);
  await app.audit('backup-question');
  await app.tap('No');
  await expect(app.text('No backup yet')).toBeVisible();
  const contents = contentsOf(await plainBackup(app));
  await app.audit('backup-plain');

  await page.reload();
  await openFromMore(app, 'Settings');
  await app.tap('Backup and restore');
  expect((await app.download('Back up now')).toString('latin1')).toMatch(/^ATBACKUP/);
  await app.tap('Yes');
  await expect(app.text(/^Last backup 06 Jan 2027/)).toBeVisible();
  await app.audit('backup-saved');
  await chooseBackup(app, backup);
  await expect(app.button('Replace everything')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Back');

  await app.tap('Delete all data');
  await app.audit('delete-all');
  await app.tap('Cancel');
  expect(await isOnDisk(page, 'Client 12')).toBe(true);
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await expect(app.button('I am an insurance agent')).toBeVisible();
  await expect(async () => expect(await isOnDisk(page, 'Client 12')).toBe(false)).toPass();

  await page.reload();
  await chooseBackup(app, backup);
  await app.fill({ 'Backup password': 'mango train lump' });
  await app.tap('Unlock');
  await expect(app.role('alert')).toHaveText(/not this backup’s password/);
  await app.audit('restore-wrong-password');
  await app.fill({ 'Backup password': PASSWORD });
  await app.tap('Unlock');
  await expect(app.role('listitem', 'Policies: 0 now, 300 after restoring')).toBeVisible();
  await app.tap('Replace everything');
  await expect(app.text('Backup restored, with 300 policies.')).toBeVisible();
  await app.tap('Dismiss');
  await openFromMore(app, 'Backup and restore');
  await expect(app.text(/^Last backup 06 Jan 2027/)).toBeVisible();
  await expect(app.button('Change password')).toBeVisible();
  expect(contentsOf(await plainBackup(app))).toEqual(contents);
});

test('a wrong file and a cancelled preview change nothing', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.start();
  await openFromMore(app, 'Backup and restore');
  const empty = await plainBackup(app);
  await app.tap('Back');
  await app.importFile(csvOf([{}, {}]));
  await openFromMore(app, 'Backup and restore');
  const before = contentsOf(await plainBackup(app));

  for (const [file, message] of [
    [fixture('imports/same-two-files.zip'), /not an Agent Tracker backup/],
    [empty.subarray(0, -40), /damaged or incomplete/],
  ]) {
    await chooseBackup(app, file);
    await expect(app.role('alert')).toHaveText(message);
    await expect(app.role('alert')).toBeInViewport({ ratio: 1 });
    await app.audit('restore-refused');
    await app.tap('Cancel');
  }
  await chooseBackup(app, empty);
  await expect(app.role('listitem', 'Policies: 2 now, 0 after restoring')).toBeVisible();
  await app.audit('restore-preview');
  await app.tap('Cancel');
  expect(contentsOf(await plainBackup(app))).toEqual(before);
});

test('Home asks for a backup after a week of unsaved work, across restarts', async ({
  app,
  page,
}) => {
  await app.start();
  await app.importFile(csvOf([{}]));
  await page.clock.setSystemTime(new Date('2027-01-13T10:00:00+05:30'));
  await page.reload();
  await app.button('Back up').scrollIntoViewIfNeeded();
  await app.audit('home-backup-prompt');
  await app.tap('Back up');
  await app.role('switch', 'Without a password').click();
  await app.download('Back up now');
  await app.tap('Yes');
  await expect(app.text(/^Last backup 13 Jan 2027/)).toBeVisible();
  await page.reload();
  await expect(app.text(/^Synced/)).toBeVisible();
  await expect(app.button('Back up')).toHaveCount(0);
});
