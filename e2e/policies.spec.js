const { test, expect, csvOf, fixture } = require('./support/app');

const BOOK = fixture('books/book.csv');
const count = (app, text) => expect(app.text(new RegExp(`^${text} · `))).toBeVisible();

test('onboarding checks each field, and is not shown again', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.button('I am an insurance agent')).toBeVisible();
  await app.audit('onboarding-welcome');
  await app.tap('I am an insurance agent');
  await app.fill({ 'Agent code': '0000000A', 'Reminder lead days': '61' });
  await app.tap('Continue');
  await expect(app.role('alert')).toHaveText([/your name/, /contact line/, /0 to 60/]);
  await app.audit('onboarding-errors');
  await app.fill({
    'Your name': 'Sample Agent',
    'Contact line': '90000 00000',
    'Reminder lead days': '0',
  });
  await app.tap('Continue');
  await app.audit('onboarding-alerts');
  await app.tap('Allow notifications');
  await expect(app.button('Import policies')).toBeVisible();
  await page.reload();
  await expect(app.button('Import policies')).toBeVisible();
});

test('search, filter and sort narrow the totals, and survive a restart', async ({ app, page }) => {
  await app.start();
  await app.importFile(BOOK);
  await count(app, '600 policies');
  await app.audit('policies');
  await app.search('nobody at all');
  await expect(app.text('No policy matches')).toBeVisible();
  await app.audit('policies-no-match');
  await app.tap('Clear search and filters');

  await app.tap('Filter');
  await app.fill({ 'FUP from': '01/04/2027', 'FUP to': '31/03/2027' });
  await expect(app.role('alert')).toHaveText('This is before the start date.');
  await expect(app.button('Fix the marked field')).toBeDisabled();
  await app.audit('filter-reversed');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('FUP: This month');
  await expect(app.field('FUP to')).toHaveValue('31/01/2027');
  await app.fill({ 'FUP to': '31/03/2027', 'Sum assured min': '2 lakh', 'Commission max': '500' });
  const wanted = JSON.parse(fixture('books/cases.json')).find(({ name }) =>
    name.includes('fupFrom')
  ).expect.policies;
  await app.tap(`Show ${wanted.length} policies`);
  await app.tap(/^Sort/);
  await app.audit('sort');
  await app.role('radio', 'FUP old to new').click();
  await page.reload();
  await app.openTab('Policies');
  await count(app, `${wanted.length} policies`);
  await expect.poll(async () => (await app.rows('policy-card'))[0]).toContain(wanted[0].policyNo);
  await app.search(wanted[5].policyNo.slice(2));
  await count(app, '1 policy');
  await app.tap('Clear search');
  for (const part of [/^Remove FUP/, /^Remove Sum assured/, /^Remove Commission/])
    await app.tap(part);
  await count(app, '600 policies');
});

test('a filter set is saved, applied, renamed, updated and deleted', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf([{ Mode: 'MLY', Premium: '500' }, {}, {}]));
  await app.tap('Filter');
  await app.role('checkbox', 'Monthly').click();
  await app.tap('Show 1 policy');
  await expect(app.id('match-totals')).toHaveText(
    'Yearly premium in force₹6,000.00Sum assured₹2.00 lakh'
  );
  await app.id('match-totals').click();
  await expect(app.id('match-totals')).toContainText('₹2,00,000.00');
  await app.tap('Saved filters');
  await app.tap('Save this view');
  await app.fill({ Name: 'Small' });
  await app.tap('Save');
  await app.tap('Rename Small');
  await app.fill({ Name: 'Mine' });
  await app.tap('Save');
  await expect(app.button('Update Mine')).toBeVisible();
  await app.audit('saved-filters');
  await app.tap('Close');
  await app.tap('Remove Monthly');
  await count(app, '3 policies');
  await app.tap('Mine');
  await count(app, '1 policy');

  await app.tap('Remove Monthly');
  await app.tap('Saved filters');
  await app.tap('Apply Mine');
  await app.tap('Remove Monthly');
  await app.tap('Saved filters');
  await app.tap('Update Mine');
  await app.tap('Update');
  await expect(app.text('Holder name A–Z')).toBeVisible();
  await app.tap('Delete Mine');
  await app.tap('Delete');
  await expect(app.text('Mine')).toHaveCount(0);
});

test('closing the filter keeps its ticks, and a period moves with the calendar', async ({
  app,
  page,
}) => {
  await app.start();
  const monthly = { Mode: 'Mly NACH', 'Plan No': '736', Term: '21' };
  await app.importFile(
    csvOf([{ ...monthly, FUP: '10/01/2027' }, { ...monthly, FUP: '10/02/2027' }, {}])
  );
  await app.tap('Filter');
  await app.role('checkbox', 'Bank (NACH)').click();
  await app.tap('FUP: This month');
  await app.role('checkbox', '736 Jeevan Labh').click();
  await app.audit('filter-plans');
  await app.tap('Close');
  await expect(app.id('policy-card')).toHaveText([/200000001.*Paid by: Bank/]);
  await app.audit('policies-filtered');
  await page.clock.setSystemTime(new Date('2027-02-02T10:00:00+05:30'));
  await page.reload();
  await app.openTab('Policies');
  await expect(app.id('policy-card')).toHaveText([/200000002/]);
});

test('Home’s new business opens its policies, and leaves the tab’s own search alone', async ({
  app,
}) => {
  await app.start();
  await app.importFile(
    csvOf([
      { DOC: '04/01/2027', FUP: '04/01/2028' },
      { DOC: '20/03/2020', FUP: '20/03/2027' },
    ])
  );
  await app.search('200000002');
  await app.openTab('Home');
  await app.tap(/New business/);
  await expect(app.id('policy-card')).toHaveText([/200000001.*DOC 04 Jan 2027/]);
  await app.audit('new-business');
  await app.tap('Back');
  await app.openTab('Policies');
  await expect(app.id('policy-card')).toHaveText([/200000002/]);
});

test('a policy is added, edited, noted and deleted by hand', async ({ app }) => {
  await app.start();
  await app.openTab('Policies');
  await app.tap('Add a policy');
  await app.fill({
    'Policy number': '12345',
    'Holder name': 'Asha <b>Rao</b>',
    Plan: '714',
    Term: '20',
    Premium: '1,200.50',
    DOC: '31/08/2019',
    FUP: '11/2026',
    'Phone (optional)': '123',
  });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText([
    /not nine digits/,
    /Mode is missing/,
    /ten-digit/,
    /marked fields/,
  ]);
  await app.audit('policy-form-errors');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.role('radio', 'Monthly').click();
  await app.fill({ 'Policy number': '012345678', 'Phone (optional)': '90000 00001' });
  await app.button('Save').dblclick();
  await expect(app.role('heading', 'Asha <b>Rao</b>')).toBeVisible();
  await expect(app.id('policy-hero')).toContainText(
    /2 monthly premiums unpaid₹2,401.00.*37 days late/
  );
  await expect(app.id('client-card')).toContainText('90000 00001');
  await app.audit('policy-detail');

  await app.tap('Add a note');
  await app.fill({ 'Only you see these': 'Call after six' });
  await app.tap('Save');
  await expect(app.button('Edit notes')).toBeVisible();
  await app.audit('policy-detail-lower');
  await app.tap('Edit');
  await app.fill({ Premium: '1300', FUP: '15/12/2026' });
  await app.role('radio', 'Bank (NACH)').click();
  await app.tap('Save');
  await expect(app.text(/The nearest is 31 Dec 2026/)).toBeVisible();
  await app.audit('policy-form-doubt');
  await app.tap('Save it as it is');
  await expect(app.text('Bank (NACH)')).toBeVisible();
  await expect(app.text('Call after six')).toBeVisible();
  await app.tap('Back');
  await expect(app.id('policy-card')).toHaveText([/012345678.*₹1,300\.00/]);

  await app.id('policy-card').click();
  await app.tap('Delete policy');
  await app.audit('policy-delete');
  await app.tap('Delete');
  await expect(app.text('No policies yet — import your file.')).toBeVisible();
});

test('the sample book is marked, and goes in one tap', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.start();
  await app.openTab('Policies');
  await app.tap('Try a sample book');
  await count(app, '48 policies');
  await expect(app.id('policy-card').first()).toContainText('Sample');
  await app.audit('policies-samples-dark');
  await app.tap('Remove samples');
  await expect(app.button('Import policies')).toBeVisible();
});

test('the exported view imports again unchanged', async ({ app }) => {
  await app.start();
  await app.importFile(BOOK);
  await app.search('417');
  await count(app, '5 policies');
  await app.tap('Import and export');
  await app.audit('book-menu');
  await app.chooseImport(await app.download('Export this view'));
  await expect(app.button('Unchanged 5')).toBeVisible();
  await expect(app.text(/Not recognised/)).toHaveCount(0);
});

test('spoken digits find a policy, and only on-device recognition is used', async ({
  app,
  page,
}) => {
  await app.start();
  await app.importFile(csvOf([{ 'Policy No': '120078999' }, {}]));
  const fakeSpeech = (availability) =>
    page.evaluate((answer) => {
      window.SpeechRecognition = class {
        static available = async ({ processLocally }) => (processLocally ? answer : 'available');
        abort() {}
        start() {
          this.onresult({
            results: [[{ transcript: this.processLocally ? 'two double zero 7 8' : 'sent away' }]],
          });
          this.onend();
        }
      };
    }, availability);
  await fakeSpeech('downloadable');
  await app.tap('Search by voice');
  await expect(app.text(/not available here\. Type to search/)).toBeVisible();
  await fakeSpeech('available');
  await app.tap('Search by voice');
  await expect(app.role('searchbox')).toHaveValue('20078');
  await expect(app.id('policy-card')).toHaveText([/120078999/]);
});
