const { test, expect, csvOf } = require('./support/app');

async function startWithDue(app) {
  await app.start();
  await app.importFile(csvOf([{ DOC: '06/01/2020', FUP: '06/01/2027', Premium: '4321' }]));
}

/** Runs in the page: waits for the first drawing of Home, and keeps its text. */
function atFirstHome(tab) {
  new MutationObserver((_, observer) => {
    if (!document.body?.textContent.includes('To collect by')) return;
    observer.disconnect();
    window.firstHome = document.body.textContent;
    if (tab) document.querySelector(`[role=tab][aria-label=${tab}]`).click();
  }).observe(document, { subtree: true, childList: true });
}

test('Home is first drawn with its figures, and its icons follow', async ({ app, page }) => {
  await startWithDue(app);
  await page.addInitScript(atFirstHome);
  await page.reload();
  await expect(app.id('today-row')).toHaveCount(1);
  expect(await page.evaluate(() => window.firstHome)).toContain('₹4,321.00');
  const fonts = () => [...document.fonts].map(({ family, status }) => `${family} ${status}`);
  await expect.poll(() => page.evaluate(fonts)).toContain('ionicons loaded');
});

test('an agent who leaves Home at once finds it whole on return', async ({ app, page }) => {
  await startWithDue(app);
  await page.addInitScript(atFirstHome, 'Policies');
  await page.reload();
  await expect(app.id('policy-card')).toHaveCount(1);
  await app.openTab('Home');
  await expect(app.id('today-row')).toHaveCount(1);
  await expect(app.button('Sync your book')).toBeVisible();
});
