const { inventedBook } = require('../__tests__/support/invented-book');
const { test, expect, NOW } = require('./support/app');

test('50,000 policies import, search, filter, sort and scroll offline, and outlast a reload', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  const csv = inventedBook(50_000, 7, new Date(NOW));
  const rows = csv
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));
  const monthly = rows
    .filter((row) => row[8] === 'MLY')
    .sort((a, b) => b[10] - a[10] || a[0] - b[0]);
  const lastByName = rows.reduce((last, row) =>
    `${row[1].toLowerCase()} ${row[0]}` > `${last[1].toLowerCase()} ${last[0]}` ? row : last
  );
  await app.start();
  await app.openTab('Policies');
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await app.importFile(csv);
  await expect(app.text(/^50,000 policies/)).toBeVisible();
  await expect(app.id('match-totals')).toContainText('₹');
  await expect(app.id('match-totals')).toContainText('crore');
  const totals = await app.id('match-totals').textContent();
  await app.audit('policies-50000');

  const list = app.id('paged-list');
  const last = app.id('policy-card').filter({ hasText: lastByName[0] });
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await app.id('policy-card').count()).toBeLessThan(60);

  await last.click();
  await app.tap('Add a note');
  await app.fill({ 'Only you see these': 'Last one' });
  await app.tap('Save');
  await expect(app.button('Edit notes')).toBeVisible();
  await app.tap('Back');
  await expect(last).toBeInViewport();

  await app.search(`${rows[31_000][1]} ${rows[31_000][0].slice(1)}`);
  await expect(app.id('policy-card')).toHaveText([new RegExp(rows[31_000][0])]);
  await app.tap('Clear search');
  await app.tap('Filter');
  await app.role('checkbox', 'Monthly').click();
  await app.tap(`Show ${monthly.length.toLocaleString('en-IN')} policies`);
  await app.tap(/^Sort/);
  await app.role('radio', 'Premium high to low').click();
  await expect(app.id('policy-card').filter({ hasText: monthly[0][0] })).toBeInViewport();

  await context.setOffline(false);
  await page.reload();
  await app.openTab('Policies');
  await app.tap('Remove Monthly');
  await expect(app.text(/^50,000 policies/)).toBeVisible();
  await expect(app.id('match-totals')).toHaveText(totals);
});
