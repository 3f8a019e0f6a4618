const { test, expect } = require('./support/app');
const { amountOf, fillCalculator, openQuote } = require('./support/calculator');
const { chooseLanguage, LANGUAGES, pagesOf } = require('./support/paper');

test('the form offers what the plan allows, and says why it cannot calculate', async ({ app }) => {
  await app.start();
  await app.openTab('Calculator');
  await expect(app.field('Sum assured (₹)')).toBeInViewport({ ratio: 1 });
  await app.audit('calculator-empty');
  await fillCalculator(app, { age: '51', term: '35' });
  await expect(app.role('alert')).toHaveText('Plan 714 takes ages 18 to 50, in whole years.');
  await expect(app.button('Calculate')).toBeDisabled();
  await app.fill({ Age: '45' });
  await expect(app.role('alert')).toHaveText('Age 45 takes terms of 15 to 30 years.');

  await app.role('radio', '717 Single Premium Endowment').click();
  await expect(app.role('radiogroup', 'Mode')).toHaveText('ModeSingle');
  await app.role('radio', '736 Jeevan Labh').click();
  await app.role('radio', '16 years').click();
  await expect(app.field('Term in years')).toHaveValue('25');
  await app.role('radio', 'Maturity value').click();
  await expect(app.field('Maturity value (₹)')).toHaveValue('');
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
  await expect(app.role('row').last()).toHaveText('30, 25₹8,497.00₹9,800.00');
  await expect(app.button('Save 1 rate')).toBeDisabled();
  await app.role('switch', /^I have checked/).click();
  await app.audit('rates-doubted');
  await app.tap('Save 1 rate');
  await expect(app.text('Term 25')).toBeVisible();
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
  await app.tap('Rename Ravi Rao');
  await app.fill({ 'Client name (optional)': 'Ravi K Rao' });
  await app.tap('Save');
  await app.search('ravi k');
  await expect(app.id('quote-card')).toHaveCount(1);
  await app.tap('Rework Ravi K Rao');
  await app.audit('quote-rework');
  await app.tap('Calculate');
  await expect(amountOf(app, 'Yearly premium')).toHaveText('₹9,800.00');
  await app.tap('Back');
  await app.tap('Back');
  await app.search('');
  await app.tap('Delete Asha Rao');
  await app.tap('Delete');
  await expect(app.id('quote-card')).toHaveText([/^Ravi K Rao[^]*₹8,497\.00/]);
  await app.tap('Delete Ravi K Rao');
  await app.tap('Delete');
  await expect(app.text('No saved quotes')).toBeVisible();
  await app.audit('saved-quotes-empty');

  await app.tap('Open the calculator');
  await app.tap('Plan rates');
  await app.tap('Use bundled rates for 714');
  await app.tap('Remove my rates');
  await expect(app.text('None')).toHaveCount(4);
});

test('another plan’s table cannot be saved, and a second file keeps the first', async ({ app }) => {
  await app.start();
  await app.openTab('Calculator');
  await app.tap('Plan rates');
  const grid = 'Age,15,25\n30,74.45,43.35\n40,75.75,45.85';
  await app.pickFile('Load rates for 717', grid);
  await expect(app.role('alert')).toContainText('looks like the table of plan 714 New Endowment');
  await expect(app.button(/^Save/)).toHaveCount(0);
  await app.audit('rates-impossible');
  await app.tap('Keep my rates as they are');

  await app.pickFile('Load rates for 714', grid);
  await app.tap('Save 4 rates');
  await app.pickFile('Load rates for 714', 'Age,Term,Rate\n31,25,43.60');
  await expect(amountOf(app, 'Yours that stay')).toHaveText('4');
  await app.audit('rates-preview');
  await app.tap('Save 1 rate');
  await expect(amountOf(app, 'Age 30, 40')).toHaveText('Term 15, 25');
  await app.audit('rates-loaded');
  expect(String(await app.download('Get the template for 714'))).toContain('\n30,74.45,,');
});

test('the longest quote and brochure fit one page in every language', async ({ app, page }) => {
  test.slow();
  await app.start();
  await fillCalculator(app, { term: '35', mode: 'Monthly', amount: '150000', name: 'Asha Rao' });
  await expect(app.text(/^This cover cannot be bought/)).toBeVisible();
  await app.tap('Calculate');
  await expect(app.role('alert')).toContainText('minimum sum assured of this plan is ₹2,00,000.00');
  await app.audit('quote-below-minimum');
  for (const [code, name] of Object.entries(LANGUAGES)) {
    await chooseLanguage(app, 'Share in', name);
    const printed = await app.printed('PDF');
    expect(printed).toContain(`lang="${code}"`);
    expect(await pagesOf(page, printed, `quote-${code}`), code).toBe(1);
  }
  await app.tap('Back');
  await app.openTab('More');
  await app.tap('Brochures');
  for (const [code, name] of Object.entries(LANGUAGES)) {
    await chooseLanguage(app, 'Print in', name);
    expect(await pagesOf(page, await app.printed('PDF 715'), `brochure-${code}`), code).toBe(1);
  }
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
