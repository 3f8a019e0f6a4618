const { version } = require('../package.json');
const { test, expect, csvOf, fixture } = require('./support/app');
const { chooseBackup, contentsOf, openFromMore } = require('./support/backup');

test('Settings refuses bad values, asks before losing typing, and keeps what is saved', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openTab('More');
  await app.audit('more');
  await app.tap('Settings');
  await expect(app.text(`Agent Tracker, version ${version}`)).toBeVisible();
  await expect(app.field('Alert time')).toHaveValue('09:00');
  await expect(app.text(/needs your tap/)).toBeVisible();
  await app.audit('settings');

  await app.fill({
    'Alert time': '25:00',
    'Portal address': 'http://portal.example',
    'Loan enquiry': 'LOAN',
  });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText([
    'Enter a 24-hour time, such as 09:00.',
    'Enter a web address that starts with https://',
    'Put {policyNo} where the policy number goes.',
    /Check the marked fields/,
  ]);
  await app.audit('settings-errors');
  await app.tap('Back');
  await app.tap('Keep editing');

  const saved = {
    'Your name': 'Meera Nair',
    'Reminder lead days': '30',
    'Alert time': '07:30',
    'Portal address': 'https://portal.example/login',
    'Enquiry number': '56767877',
    'Loan enquiry': 'LOAN {policyNo}',
  };
  await app.fill({ ...saved, 'Alert time': '7.30' });
  await app.role('radio', 'Hindi').click();
  await app.role('switch', 'Auto-SMS').click();
  await app.tap('Save');
  await expect(app.text('Settings saved.')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/Meera Nair/)).toBeVisible();

  await page.reload();
  await openFromMore(app, 'Settings');
  for (const [name, value] of Object.entries(saved)) {
    await expect(app.field(name)).toHaveValue(value);
  }
  await expect(app.role('radio', 'Hindi')).toBeChecked();
  await expect(app.role('switch', 'Auto-SMS')).toBeChecked();
});

/** Whether any of the browser's files for the app holds this text. */
const isOnDisk = (page, text) =>
  page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    }
    return JSON.stringify(localStorage).includes(wanted);
  }, text);

test('backup, delete all and restore give back identical data', async ({ app, page }) => {
  await app.start();
  await app.importFile(csvOf(Array.from({ length: 300 }, () => ({}))));
  await app.search('Client 12');
  await openFromMore(app, 'Settings');
  await app.tap('Backup and restore');
  await expect(app.text('300')).toBeVisible();
  await app.audit('backup');
  const backup = await app.download('Back up now');
  await app.tap('Back');

  await app.tap('Delete all data');
  await app.audit('delete-all');
  await app.tap('Cancel');
  expect(await isOnDisk(page, 'Client 12')).toBe(true);
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await expect(app.button('I am an insurance agent')).toBeVisible();
  await expect(async () => expect(await isOnDisk(page, 'Client 12')).toBe(false)).toPass();
  await app.audit('deleted');

  await page.reload();
  await chooseBackup(app, backup);
  await expect(app.role('listitem', 'Policies: 0 now, 300 after restoring')).toBeVisible();
  await app.tap('Replace everything');
  await expect(app.text('Backup restored, with 300 policies.')).toBeVisible();
  await app.tap('Dismiss');
  await openFromMore(app, 'Backup and restore');
  expect(await contentsOf(await app.download('Back up now'))).toEqual(await contentsOf(backup));
});

test('a wrong file and a cancelled preview change nothing', async ({ app }) => {
  await app.start();
  await openFromMore(app, 'Backup and restore');
  const empty = await app.download('Back up now');
  await app.tap('Back');
  await app.importFile(csvOf([{}, {}]));
  await openFromMore(app, 'Backup and restore');
  const before = await contentsOf(await app.download('Back up now'));

  await chooseBackup(app, fixture('imports/same-two-files.zip'));
  await expect(app.role('alert')).toHaveText(/not an Agent Tracker backup/);
  await app.audit('restore-refused');
  await chooseBackup(app, empty.subarray(0, -40));
  await expect(app.role('alert')).toHaveText(/damaged or incomplete/);
  await chooseBackup(app, empty);
  await expect(app.role('listitem', 'Policies: 2 now, 0 after restoring')).toBeVisible();
  await app.audit('restore-preview');
  await app.tap('Cancel');
  expect(await contentsOf(await app.download('Back up now'))).toEqual(before);
});
