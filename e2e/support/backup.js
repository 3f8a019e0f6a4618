const { strFromU8, unzipSync } = require('fflate');

/** From any tab. */
async function openFromMore(app, row) {
  await app.openTab('More');
  await app.tap(row);
}

/** On the Backup screen: a backup with no password, which the app does not count as made. */
async function plainBackup(app) {
  const choice = app.role('switch', 'Without a password');
  if (!(await choice.isChecked())) await choice.click();
  const zip = await app.download('Back up now');
  await app.tap('No');
  return zip;
}

/** Every attachment and every table's rows in a plain backup, by path. A restore dates the profile. */
const contentsOf = (backup) =>
  Object.fromEntries(
    Object.entries(unzipSync(backup))
      .filter(([path]) => path !== 'backup.json' && !path.startsWith('tables/profile/'))
      .map(([path, bytes]) => [path, strFromU8(bytes)])
  );

/** As far as the preview, the password or the refusal. */
const chooseBackup = (app, backup) => app.pickFile('Restore a backup', backup, 'backup.zip');

module.exports = { openFromMore, plainBackup, contentsOf, chooseBackup };
