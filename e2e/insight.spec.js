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

const showView = (app, name) => app.role('tab', name).click();

/** A bill as a CSV, which has no title. Each row is a name, a policy's last digit, and the rest. */
const billOf = (rows) =>
  [
    'S.No,PH Name,PolicyNo,Pln/Tm,DueDt,Risk Date,Adj.Date,Premium,Commn.',
    ...rows.map(([name, digit, rest], index) => `${index + 1},${name},20000000${digit},${rest}`),
  ].join('\n');

test('a preset leads to a figure, its installments and a policy', async ({ app }) => {
  await openFromMore(app, SMALL_BOOK);
  await expect(app.id('row-name')).toHaveCount(13);
  await expect(app.id('comparison').first()).toHaveText('New policies+100%2was 1');
  await expect(app.button('1 policy in these dates has no sum assured')).toBeVisible();
  await app.audit('insight-small');
  await showView(app, 'Collection');
  await expect(app.id('insight-hero')).toHaveText(
    'Renewal premium collected54.5%₹10,000.50 is not in yet'
  );
  await expect(app.button(/^Persistency by count/)).toContainText('100%0 of 1 unpaid');
  await showView(app, 'Commission');
  await expect(app.id('insight-hero')).toContainText('All of it is estimated from rates');
  await expect(app.button('Dec 2026, Commission received: no bill')).toHaveText('no bill');
  await app.audit('insight-no-bills');
  await app.tap('Total, Commission received: no bill');
  await expect(app.button('Import bills')).toBeVisible();
  await app.tap('Back');
  await showView(app, 'Business');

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
  await showView(app, 'Collection');
  await app.tap('Dec 2026, Unpaid renewals: 1');
  await app.audit('insight-unpaid');
  await app.tap('Share: Bala Monthly');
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
  await app.fill({ To: '31/06/2026' });
  await app.tap('Show these dates');
  await expect(app.role('alert')).toHaveText('31/06/2026 is not a day in the calendar.');
  await app.fill({ From: '11/05/2026', To: '10/05/2026' });
  await app.tap('Show these dates');
  await expect(app.role('alert')).toHaveText('The end date is before the start date.');
  await app.audit('insight-dates');
  await app.fill({ From: '10/05/2026', To: '30/06/2026' });
  await app.tap('Show these dates');
  await expect(app.id('row-name')).toHaveText(['May 2026 part', 'Jun 2026', 'Total']);

  await app.tap('Filter');
  await app.role('checkbox', /^814 /).click();
  await app.role('checkbox', 'Monthly').click();
  await app.audit('insight-filter');
  await app.tap('Show figures');
  await expect(app.text('No policy matches')).toBeVisible();
  await app.tap('Filter');
  await app.role('checkbox', /^814 /).click();
  await app.tap('Show figures');
  await expect(app.button('Total, Renewal premium: ₹2,001.00')).toBeVisible();
  await app.audit('insight-narrowed');

  await app.tap('Export');
  await app.audit('insight-export');
  expect(String(await app.download('Export as CSV'))).toContain(
    'Total (Monthly),10/05/2026,30/06/2026,0,0.00,2,2001.00,0.00,100.04,0,0.00'
  );
  await app.tap('Export');
  const report = await app.printed('Export as PDF');
  expect(report).toContain('10 May 2026 to 30 Jun 2026 · Monthly');
  expect(report).toContain('₹2,001.00');
});

test('each view fits 320 px with its headings and totals in sight, and long ranges fold', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openFromMore(app, fixture('books/book.csv'));
  const whole = { ratio: 0.99 };
  for (const [view, last] of [
    ['Business', 'Renewal premium'],
    ['Collection', 'Unpaid premium'],
    ['Commission', 'Commission still expected'],
  ]) {
    await showView(app, view);
    await expect(app.button(new RegExp(`^Total, ${last}`))).toBeInViewport(whole);
    expect((await app.id('row-name').last().locator('..').boundingBox()).height).toBeLessThan(50);
  }
  await choosePreset(app, 'All time');
  await app.tap('Months of 2026–27');
  await app.id('row-name').filter({ hasText: 'Mar 2027' }).scrollIntoViewIfNeeded();
  await expect(app.id('table-header')).toBeInViewport(whole);
  await expect(app.id('comparison')).toHaveCount(0);
  await app.audit('insight-all-time');
});

test('persistency opens the unpaid anniversaries, ready to chase', async ({ app }) => {
  const sold = { DOC: '10/10/2025' };
  const book = [
    { ...sold, FUP: '10/10/2027', Premium: '27000' },
    { ...sold, FUP: '10/10/2026', 'Holder Name': 'Farah Late' },
  ];
  await openFromMore(app, csvOf(book));
  await showView(app, 'Collection');
  await expect(app.button(/^By premium/)).toContainText('75%');
  await app.tap(/^Persistency by count 50%/);
  await expect(app.id('contribution')).toHaveText([/^Farah Late.*10 Oct 2026.*₹9,000\.00/]);
  await app.audit('insight-persistency');
  await app.tap('Export');
  expect(String(await app.download('Export as CSV'))).toContain('200000002,Farah Late');
  await app.tap('Share: Farah Late');
  await expect(app.role('heading', 'Share due quote')).toBeVisible();
});

test('a bill is checked, its rates are taken, and the short row goes to the branch', async ({
  app,
}) => {
  await app.start();
  const terms = { DOC: '10/12/2020', FUP: '10/12/2026' };
  await app.importFile(
    csvOf([terms, terms, terms, { ...terms, 'Plan No': '873' }, { ...terms, 'Plan No': '873' }])
  );
  const paid = (plan, commission) =>
    `${plan}-20,10/12/2026,10/12/2020,12/12/2026,9000.00,${commission}`;
  await app.importFile(
    billOf([
      ['Client 01', 1, paid(714, '450.00')],
      ['Client 02', 2, paid(714, '400.00')],
      ['Client 03', 3, paid(714, '450.00')],
      ['Client 04', 4, paid(873, '315.00')],
      ['Client 05', 5, paid(873, '315.00')],
      ['Zoya Khan', 9, paid(714, '450.00')],
    ])
  );
  await app.openTab('More');
  await app.tap('Business insight');
  await showView(app, 'Commission');
  await app.tap('Dec 2026, Commission received: ₹2,380.00 (no title)');
  await expect(app.text('A bill with no title · 6 rows')).toBeVisible();
  await app.audit('insight-income');
  await app.tap('Back');

  await app.tap('Check my bill');
  await expect(app.text('1 row differs · 2 rows at other rates')).toBeVisible();
  await app.tap('See the rates');
  await expect(app.id('rate-offer')).toHaveText([/^873 .*Year 4 onward2 rows pay 3\.5%/]);
  await app.audit('bill-rates');
  await app.tap('Use 3.5%');
  await expect(app.text('1 row differs')).toBeVisible();
  await app.role('tab', 'Bills 1').click();
  await app.audit('bills');
  await app.tap(/^Bill with no title/);
  await expect(app.id('bill-row')).toHaveText([
    /^Client 02.*Expected at 5%₹450\.00Short by₹50\.00/,
  ]);
  await app.audit('bill');
  await app.tap('Export');
  expect(await app.printed('Export as PDF')).toMatch(/200000002.*-₹50\.00.*Zoya Khan/s);
});

test('targets are typed, followed and kept', async ({ app, page }) => {
  await openFromMore(app, SMALL_BOOK);
  await app.tap('Targets');
  await app.audit('targets-none');
  await app.tap('Set targets');
  await app.fill({ Policies: '8.5', Lives: '2', 'First-year premium (₹)': '35,000' });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('Enter a whole number, such as 60.');
  await app.audit('targets-edit');
  await app.fill({ Policies: '9' });
  await app.tap('Save');
  await expect(app.id('target')).toHaveText([
    /^PoliciesBehind2 of 9.*for 3 months3/,
    /^LivesReached/,
    /On course₹29,000\.00 of ₹35,000\.00.*₹2,000\.00/,
    /No target.*₹7,250\.00/,
  ]);
  await app.audit('targets');
  await page.reload();
  await app.openTab('More');
  await app.tap('Business insight');
  await app.tap('Targets');
  await app.tap(/^Lives Reached/);
  await expect(app.id('contribution')).toHaveCount(2);
});

test('a plan’s rates are edited, and the table follows', async ({ app }) => {
  await openFromMore(app, csvOf([{ FUP: '10/03/2027' }]));
  await showView(app, 'Commission');
  await app.tap('Commission rates');
  await app.tap('Add rates for a plan');
  await app.fill({ 'Plan number': '714', 'From year, row 3': '6', 'Rate %, row 3': '600' });
  await app.tap('Save');
  await expect(app.role('alert')).toContainText('from 0 to 100');
  await app.audit('rates-edit');
  await app.fill({ 'Rate %, row 3': '6.5' });
  await app.tap('Save');
  await expect(app.text('No rate covers years 4 to 5.')).toBeVisible();
  await app.fill({ 'From year, row 3': '4' });
  await app.tap('Save');
  await expect(app.role('group', /^714 New Endowment/)).toContainText('Year 4 onward6.5%');
  await app.audit('rates');
  await app.tap('Back');
  await expect(app.button('Mar 2027, Commission still expected: ₹585.00')).toBeVisible();
});

test('an empty book offers the import, and the samples are marked', async ({ app }) => {
  await openFromMore(app);
  await expect(app.button('Import policies')).toBeVisible();
  await expect(app.button('Export')).toBeDisabled();
  await app.audit('insight-empty');
  await app.tap('Try a sample book');
  await expect(app.text(/^This sample book is invented/)).toBeVisible();
});

test('the NB plotter draws each metric, or says that it cannot', async ({ app }) => {
  await openFromMore(app, fixture('books/book.csv'), 'NB plotter');
  await expect(app.role('img', 'Line chart of Sum assured by month')).toContainText(/2026/);
  await expect(app.role('img', /^Line chart/)).toContainText(/Jan\s2027/);
  await expect(app.id('plot-figure')).toContainText('Jan 2027 so far');
  await app.audit('plotter');
  await app.id('plot-area').click({ position: { x: 20, y: 100 } });
  await expect(app.id('plot-figure')).toHaveText(/^Apr 2026₹[\d,]+\.00$/);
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

test('the NB plotter says so when the policies have no sum assured', async ({ app }) => {
  const book = ['10/05/2026', '10/06/2026'].map((DOC) => ({
    DOC,
    FUP: DOC.replace('2026', '2027'),
    'Sum Assured': '',
  }));
  await openFromMore(app, csvOf(book), 'NB plotter');
  await expect(app.text(/^2 policies in these dates have no sum assured/)).toBeVisible();
  await app.role('tab', 'Premium').click();
  await expect(app.role('img', /^Line chart/)).toBeVisible();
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
  await showView(app, 'Collection');
  await app.tap('Dec 2026, Unpaid renewals: 1');
  await app.tap('Mark paid: Bala Monthly');
  await app.tap('Mark ₹1,000.50 paid');
  await app.tap('Back');
  await expect(app.button('Dec 2026, Renewal premium: ₹1,000.50')).toBeVisible();
});

test('a new policy that only a bill names is offered, and then counts', async ({ app }) => {
  await app.start();
  await app.importFile(SMALL_BOOK);
  await app.importFile(
    billOf([['Zoya Khan', 9, '714-20,20/11/2026,20/11/2026,20/11/2026,8000.00,1600.00']])
  );
  await app.openTab('More');
  await app.tap('Business insight');
  await app.tap(/^Not counted: 1 new policy/);
  await app.audit('insight-missing-sales');
  await app.tap('Add this policy');
  await app.field(/^Term/).fill('20');
  await app.role('radio', 'Yearly').click();
  await app.tap(/^Save/);
  await expect(app.button(/^Edit/)).toBeVisible();
  await app.tap('Back');
  await expect(app.text('They are all in your book')).toBeVisible();
  await app.tap('Back');
  await showView(app, 'Commission');
  await expect(app.button('Nov 2026, First-year commission: ₹1,600.00')).toBeVisible();
});
