const { test, expect, csvOf } = require('../support/app');

test('10. Offline utilities', async ({ app, context }) => {
  await app.start();
  await app.importFile(csvOf([{}, {}]));
  await context.setOffline(true);
  await app.openTab('More');
  await app.tap('Online utilities');
  await expect(app.text('Needs internet.')).toBeVisible();
  await app.audit('utilities-picker-offline');
  await app.tap(/^Client 01/);
  await expect(app.button('Open portal')).toBeDisabled();
  await expect(app.text('Needs internet.')).toBeVisible();
  await app.audit('utilities-offline');

  await app.tap('Back');
  await app.tap('Back');
  await app.openTab('Policies');
  await app.search('client 02');
  await expect(app.id('policy-card')).toHaveText([/^Client 02/]);
});
