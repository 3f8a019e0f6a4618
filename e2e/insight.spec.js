const { test, expect, csvOf, fixture } = require('./support/app');

/** Each figure below can be worked out from these five policies. */
const SMALL_BOOK = csvOf([
  {
    'Holder Name': 'Asha New',
    DOC: '04/01/2027',
    FUP: '04/01/2028',
    'Sum Assured': '500000',
    Premium: '20000',
  },
  {
    'Holder Name': 'Bala Monthly',
    Mode: 'MLY',
    DOC: '15/05/2020',
    FUP: '15/12/2026',
    Premium: '1000.50',
  },
  { 'Holder Name': 'Charu Lapsed', 'Plan No': '814', DOC: '10/05/2019', FUP: '10/05/2026' },
  { 'Holder Name': 'Dev Unknown', DOC: '20/06/2026', FUP: '20/06/2027', 'Sum Assured': '' },
  { 'Holder Name': 'Esha Earlier', DOC: '01/12/2025', FUP: '01/12/2027', Premium: '4000' },
]);

async function openFromMore(app, book, row = 'Business insight') {
  await app.start();
  if (book) await app.importFile(book);
  await app.openTab('More');
  await app.tap(row);
}

async function choosePreset(app, name) {
  await app.tap(/^Dates/);
  await app.role('radio', name).click();
}

const tile = (app, label) =>
  app.id('insight-tile').filter({ hasText: new RegExp(`^${label}[^ ]`) });

test('a preset leads to a figure, its installments and a policy', async ({ app }) => {
  await openFromMore(app, SMALL_BOOK);
  await expect(app.id('row-name')).toHaveCount(13);
  await expect(tile(app, 'New policies')).toHaveText('New policies2+100%So far2Year earlier1');
  await expect(tile(app, 'Renewal premium collected')).toHaveText(
    'Renewal premium collected54.5%Not in yet₹10,000.50Year earlier100%'
  );
  await expect(app.text(/^A renewal is .* fell due\. 1 policy has no sum assured/)).toBeVisible();
  await app.audit('insight-small');

  await choosePreset(app, 'Last financial year');
  await app.tap('Total, Renewal premium: ₹21,006.00');
  await expect(app.text('13 installments on 2 policies')).toBeVisible();
  await expect
    .poll(() => app.rows('contribution'))
    .toEqual([
      expect.stringMatching(/^Bala Monthly.*12 installments₹12,006\.00/),
      expect.stringMatching(/^Charu Lapsed.*10 May 2025 · Year 7₹9,000\.00/),
    ]);
  await app.audit('insight-figure');
  await app.tap('Installments of Bala Monthly');
  await expect(app.text(/ · Year \d$/)).toHaveCount(12);
  await app.audit('insight-installments');
  await app.tap('Close');
  await app.tap(/^Charu Lapsed/);
  await expect(app.role('heading', 'Charu Lapsed')).toBeVisible();
});

test('an unpaid renewal leads to its quote, and the table follows an edit', async ({ app }) => {
  await openFromMore(app, SMALL_BOOK);
  await app.tap('Dec 2026, Unpaid renewals: 1');
  await app.audit('insight-unpaid');
  await app.tap('Quote for Bala Monthly');
  await expect(app.role('heading', 'Share due quote')).toBeVisible();
  await expect(app.text(/₹1,000\.50/).first()).toBeVisible();
  await app.tap('Close');

  await app.tap(/^Bala Monthly/);
  await app.tap(/^Edit/);
  await app.field(/^FUP/).fill('15/01/2027');
  await app.tap(/^Save/);
  await expect(app.button(/^Edit/)).toBeVisible();
  await app.tap('Back');
  await expect(app.text('Nothing in these dates')).toBeVisible();
  await app.audit('insight-figure-empty');
  await app.tap('Back');
  await expect(app.button('Dec 2026, Unpaid renewals: 0')).toBeVisible();
  await expect(app.button('Dec 2026, Renewal premium: ₹5,000.50')).toBeVisible();
});

test('typed dates, a filter and the exports', async ({ app }) => {
  await openFromMore(app, SMALL_BOOK);
  await app.tap(/^Dates/);
  await app.fill({ From: '11/05/2026', To: '10/05/2026' });
  await app.tap('Show these dates');
  await expect(app.role('alert')).toHaveText('The end date is before the start date.');
  await app.audit('insight-dates');
  await app.fill({ From: '10/05/2026', To: '30/06/2026' });
  await app.tap('Show these dates');
  await expect(app.id('row-name')).toHaveText(['May 2026part', 'Jun 2026', 'Total']);

  await app.tap('Filter');
  await app.role('checkbox', '814').click();
  await app.role('checkbox', 'Monthly').click();
  await app.audit('insight-filter');
  await app.tap('Show figures');
  await expect(app.text('No policy matches')).toBeVisible();
  await app.tap('Filter');
  await app.role('checkbox', '814').click();
  await app.tap('Show figures');
  await expect(app.button('Total, Renewal premium: ₹2,001.00')).toBeVisible();
  await app.audit('insight-narrowed');

  await app.tap('Export');
  await app.audit('insight-export');
  expect(String(await app.download('Export as CSV'))).toContain(
    'Total (Monthly),10/05/2026,30/06/2026,0,0.00,2,2001.00,0.00,100.06,0,0.00'
  );
  await app.tap('Export');
  const report = await app.printed('Export as PDF');
  expect(report).toContain('10 May 2026 to 30 Jun 2026 · Monthly');
  expect(report).toContain('₹2,001.00');
});

test('the month column, header and totals stay in view, and long ranges fold', async ({
  app,
  page,
}) => {
  await openFromMore(app, fixture('books/book.csv'));
  const whole = { ratio: 0.99 };
  await expect(app.button(/^Total, Renewal premium/)).toBeInViewport(whole);
  await app.audit('insight');
  await choosePreset(app, 'All time');
  await expect(app.button('Months of 2026–27')).toBeVisible();
  await app.audit('insight-all-time');
  await app.tap('Months of 2026–27');
  await app.tap('More columns');
  await app.id('row-name').filter({ hasText: 'Mar 2027' }).scrollIntoViewIfNeeded();

  const heading = app.id('table-header').getByText('Commission');
  const cell = app.button('Apr 2026, Commission: ₹74,853.10');
  const total = app.button(/^Total, Commission/);
  for (const part of [heading, cell, total, app.text('Apr 2026')])
    await expect(part).toBeInViewport(whole);
  await app.audit('insight-scrolled');

  await cell.hover();
  await page.mouse.wheel(-1000, 0);
  await expect(app.button(/^Total, New policies: 600$/)).toBeInViewport(whole);
  await expect(app.button('More columns')).toBeVisible();
  await expect(heading).not.toBeInViewport();
});

test("Home's new business is one tap from its policies", async ({ app }) => {
  await app.start();
  await app.importFile(SMALL_BOOK);
  await app.openTab('Home');
  await app.tap(/New business/);
  await expect(app.button('Dates: Jan 2027')).toBeVisible();
  await app.audit('insight-month');
  await app.tap('Jan 2027, New policies: 1');
  await expect(app.id('contribution')).toHaveText([/^Asha New.*DOC 04 Jan 2027₹5,00,000\.00/]);
});

test('an empty book offers the import', async ({ app }) => {
  await openFromMore(app);
  await expect(app.button('Import policies')).toBeVisible();
  await expect(app.button('Export')).toBeDisabled();
  await app.audit('insight-empty');
});

test('the NB plotter draws each metric, or says that it cannot', async ({ app }) => {
  await openFromMore(app, fixture('books/book.csv'), 'NB plotter');
  await expect(app.role('img', 'Line chart of Sum assured by month')).toContainText(/Apr\s2026/);
  await app.audit('plotter');
  await choosePreset(app, 'All time');
  await app.role('tab', 'Commission').click();
  await expect(app.role('img', 'Line chart of First-year commission by month')).not.toContainText(
    /May/
  );
  await app.audit('plotter-all-time');
  await choosePreset(app, 'This quarter');
  await expect(app.text('Not enough data to plot')).toBeVisible();
  await app.audit('plotter-empty');
});

test('a saved filter narrows the table, which follows Mark paid', async ({ app }) => {
  await app.start();
  await app.importFile(SMALL_BOOK);
  await app.tap('Filter');
  await app.role('checkbox', 'Monthly').click();
  await app.tap('Show 1 policy');
  await app.tap('Saved filters');
  await app.tap('Save this view');
  await app.fill({ Name: 'Mine' });
  await app.tap('Save');
  await expect(app.button('Update Mine')).toBeVisible();
  await app.tap('Close');

  await app.openTab('More');
  await app.tap('Business insight');
  await app.tap(/^Filter/);
  await app.role('radio', 'Mine').click();
  await app.tap('Show figures');
  await expect(app.button('Dec 2026, Renewal premium: ₹0.00')).toBeVisible();
  await app.tap('Dec 2026, Unpaid renewals: 1');
  await app.tap(/^Bala Monthly/);
  await app.tap('Mark paid');
  await app.tap('Mark ₹1,000.50 paid');
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button('Dec 2026, Renewal premium: ₹1,000.50')).toBeVisible();
});
