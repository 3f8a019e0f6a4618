const { test, expect, csvOf } = require('./support/app');

async function openPolicy(app, count = 1) {
  await app.start();
  await app.importFile(csvOf(Array.from({ length: count }, () => ({}))));
  await app.id('policy-card').first().click();
}

/** Two taps on one spot, whatever comes to lie there meanwhile. */
async function doubleTap({ page }, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(100);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('the second half of a double tap reaches nothing beneath', async ({ app, page }) => {
  await openPolicy(app, 12);
  // With the clock held, both taps fall within a double tap's time on any machine.
  const held = async (control) => {
    await control.click({ trial: true });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    await doubleTap(app, control);
    await page.clock.resume();
  };
  await held(app.button('Delete policy'));
  await expect(app.text('Delete this policy?')).toBeVisible();
  await held(app.button('Delete'));
  await expect(app.text(/^11 policies/)).toBeVisible();
  await expect(app.role('tab', 'Policies')).toHaveAttribute('aria-selected', 'true');
});

test('a question over a sheet shares its layer, and Escape closes only the question', async ({
  app,
  page,
}) => {
  await openPolicy(app);
  await app.tap('Add a note');
  await app.fill({ 'Only you see these': 'Call after six' });
  const layers = () => page.locator('body > div:has([aria-modal=true])').count();
  await app.tap('Close');
  await expect(app.text('Discard your changes?')).toBeVisible();
  expect(await layers()).toBe(1);
  await app.audit('discard-over-sheet');
  await page.keyboard.press('Escape');
  await expect(app.field('Only you see these')).toHaveValue('Call after six');
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.button('Add a note')).toBeVisible();
  expect(await layers()).toBe(0);
});

test('a first load that was cut short does not keep the book shut', async ({ app, page }) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await folder.getFileHandle('first-of-six', { create: true });
  });
  await app.start();
  await app.importFile(csvOf([{}]));
  await page.reload();
  await app.openTab('Policies');
  await expect(app.id('policy-card')).toHaveCount(1);
});

for (const isKept of [true, false]) {
  test(`a browser that ${isKept ? 'keeps' : 'may clear'} the book`, async ({ app, page }) => {
    await page.addInitScript((answer) => (navigator.storage.persist = async () => answer), isKept);
    await app.start();
    await app.openTab('More');
    await app.audit(`more-${isKept ? 'kept' : 'not-kept'}`);
    await expect(app.text(/may clear your book/)).toHaveCount(isKept ? 0 : 1);
  });
}
