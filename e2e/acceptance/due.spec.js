const { test, expect, csvOf } = require('../support/app');

test('5. Due totals', async ({ app }) => {
  await app.start();
  await app.importFile(
    csvOf([1000, 2000].map((Premium) => ({ Premium, DOC: '11/01/2020', FUP: '11/01/2027' })))
  );
  await app.openTab('Home');
  await app.tap(/^Premium due/);
  await expect(app.id('due-totals')).toContainText(
    'Premium to collect on 2 policies₹3,000.00Commission ₹150.00 at your rates'
  );
  await expect(app.id('due-card')).toHaveCount(2);
});
