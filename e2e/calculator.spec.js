const { test, expect } = require('./support/app');
const { amountOf, fillCalculator, openQuote } = require('./support/calculator');

test('the form offers what the plan allows, and says why it cannot calculate', async ({ app }) => {
  await app.start();
  await app.openTab('Calculator');
  await app.audit('calculator-empty');
  await fillCalculator(app, { age: '51', term: '35' });
  await expect(app.role('alert')).toHaveText('Plan 714 takes ages 18 to 50, in whole years.');
  await expect(app.button('Calculate')).toBeDisabled();
  await app.fill({ Age: '45' });
  await expect(app.role('alert')).toHaveText(/^A term of 35 years is not offered at age 45/);
  await expect(app.role('radio', '31')).toHaveCount(0);

  await app.role('radio', '717 Single premium').click();
  await expect(app.role('radiogroup', 'Mode')).toHaveText('ModeSingle');
  await app.role('radio', '736 Limited premium').click();
  await app.role('radio', '16 years').click();
  await expect(app.role('radio', '25')).toBeChecked();
  await app.role('radio', 'Maturity value').click();
  await app.fill({ Age: '30', 'Maturity value (₹)': '100' });
  await expect(app.role('alert')).toHaveText(/^That is too small for any cover/);
  await expect(app.button('Calculate')).toBeDisabled();
  await app.audit('calculator-refusing');

  await app.fill({ 'Maturity value (₹)': '4,20,000' });
  await app.tap('Calculate');
  await expect(amountOf(app, 'Yearly premium (Indicative)')).toHaveText('₹10,025.00');
  await expect(app.role('row').last()).toHaveText('25₹1,44,360.00₹1,29,924.00');
  await app.audit('quote');
});

test('a quote is shared, saved once, kept through new rates, copied and deleted', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await app.start();
  await openQuote(app, { name: 'Asha Rao' });
  await app.tap('Share');
  expect(await page.evaluate(() => window.sharedText)).toContain(
    'Yearly premium (Indicative): ₹8,497.00'
  );
  await app.button('Save quote').dblclick();
  await expect(app.button('Saved')).toBeDisabled();
  await app.tap('Back');

  await app.tap('Plan rates');
  await app.pickFile('Load rates for 714', 'Age,Term,Rate\n30,25,fifty');
  await expect(
    app.text('No rates were loaded. Row 2: Rate “fifty” is not an amount.')
  ).toBeVisible();
  await app.audit('rates-refused');
  await app.pickFile('Load rates for 714', 'Plan 714\nRate;Age;Term\n50,00;30;25');
  await expect(app.text('1 of yours')).toBeVisible();
  await app.tap('Dismiss');
  await app.tap('Back');
  await app.tap('Calculate');
  await expect(amountOf(app, 'Yearly premium')).toHaveText('₹9,800.00');
  await app.tap('Back');

  await app.tap('Saved quotes');
  await expect(app.id('quote-card')).toHaveText([/^Asha Rao[^]*\(Indicative\)₹8,497\.00/]);
  await app.tap('Duplicate Asha Rao');
  await app.fill({ 'Client name (optional)': 'Ravi Rao' });
  await app.audit('quote-duplicate');
  await app.tap('Save');
  await expect(app.id('quote-card')).toHaveCount(2);
  await app.audit('saved-quotes');
  await app.tap('Delete Asha Rao');
  await app.tap('Delete');
  await expect(app.id('quote-card')).toHaveText([/^Ravi Rao[^]*₹8,497\.00/]);
  await app.tap('Delete Ravi Rao');
  await app.tap('Delete');
  await expect(app.text('No saved quotes')).toBeVisible();
  await app.audit('saved-quotes-empty');

  await app.tap('Open the calculator');
  await app.tap('Plan rates');
  await app.tap('Use bundled rates for 714');
  await app.tap('Remove my rates');
  await expect(app.text('Bundled (Indicative)')).toHaveCount(4);
});

test('each plan has a brochure', async ({ app }) => {
  await app.start();
  await app.openTab('More');
  await app.tap('Brochures');
  for (const planNo of [714, 715, 736, 717]) {
    expect(await app.printed(`Print ${planNo}`)).toMatch(
      new RegExp(`Plan ${planNo}[^]*Sample Agent`)
    );
  }
  expect(await app.printed('PDF 715')).toContain('₹9,810.00');
  await app.audit('brochures');
});
