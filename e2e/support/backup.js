const JSZip = require('jszip');

/** From any tab. */
async function openFromMore(app, row) {
  await app.openTab('More');
  await app.tap(row);
}

/** Every table's rows and every attachment in a backup, by path. */
async function contentsOf(backup) {
  const zip = await JSZip.loadAsync(backup);
  const entries = zip.filter((path) => path !== 'backup.json');
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.name, await entry.async('string')]))
  );
}

/** As far as the preview or the refusal. */
const chooseBackup = (app, backup) => app.pickFile('Restore a backup', backup, 'backup.zip');

module.exports = { openFromMore, contentsOf, chooseBackup };
