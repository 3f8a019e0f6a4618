const { test, expect } = require('../support/app');
const { amountOf, openQuote } = require('../support/calculator');
const { pagesOf } = require('../support/paper');

test('8. Calculator round trip', async ({ app }) => {
  await app.start();
  await openQuote(app, { age: '37', term: '21', mode: 'Quarterly', amount: '735000' });
  const premium = await amountOf(app, 'Quarterly premium (Indicative)').textContent();
  await app.tap('Back');
  await app.role('radio', 'Target premium').click();
  await app.fill({ 'Quarterly premium (₹)': premium });
  await app.tap('Calculate');
  await expect(amountOf(app, 'Sum assured (Indicative)')).toHaveText('₹7,35,000.00');
  await expect(amountOf(app, 'Quarterly premium (Indicative)')).toHaveText(premium);
});

test('12. Saved quote', async ({ app, page }) => {
  await app.start();
  await openQuote(app, { name: 'Asha Rao' });
  await app.tap('Save quote');
  await expect(app.button('Saved')).toBeVisible();

  await page.reload();
  await app.openTab('More');
  await app.tap('Saved quotes');
  await app.tap(/^Asha Rao/);
  await expect(amountOf(app, 'Yearly premium (Indicative)')).toHaveText('₹8,497.00');
  const printed = await app.printed('PDF');
  expect(printed).toMatch(/Quote for Asha Rao[^]*Yearly premium \(Indicative\)[^]*₹8,497\.00/);
  expect(await pagesOf(page, printed)).toBe(1);
});
