const { test, expect, csvOf, fixture } = require('./support/app');
const { tapDatabase } = require('./support/database');

test('each count opens its rows, an older FUP can be taken, and the sync undone', async ({
  app,
}) => {
  await app.start();
  await app.importFile(fixture('imports/sync-1.csv'));
  await app.chooseImport(fixture('imports/sync-2.csv'), 'sync-2.csv');
  await app.answerDayFirst();
  await expect(app.button('Older FUP 1')).toBeVisible();
  await app.audit('import-resync');
  await app.tap('Edited 1');
  await expect(app.id('import-row')).toHaveText([
    /^Client 03200000003 · Row 4Premium₹9,000\.00 → ₹9,100\.00/,
  ]);
  await app.openTab('Older FUP 1');
  await expect(app.id('import-row')).toHaveText([/10 Mar 2027 → 10 Mar 2026/]);
  await app.audit('import-rows');
  await app.tap('Back');
  await app.role('switch', 'Take the file’s FUP instead').click();
  await app.button('Confirm import').dblclick();
  await app.tap('Done');
  const card = (name) => app.id('policy-card').filter({ hasText: name });
  await expect(card('Client 02')).toContainText('FUP 10 Mar 2026');

  await card('Client 03').click();
  await app.tap('Edit');
  await app.fill({ Premium: '9200' });
  await app.tap('Save');
  await expect(app.button('Edit')).toBeVisible();
  await app.tap('Back');
  await app.tap('Import and export');
  await app.tap('Changed since last sync');
  await app.tap('Undo this sync');
  await expect(
    app.text(/removes 1 policy that sync-2.csv added, and puts back 3 policies/)
  ).toBeVisible();
  await app.audit('import-undo');
  await app.tap('Undo sync');
  await expect(app.role('tab', 'New 5')).toBeVisible();
  await app.tap('Done');
  await expect(app.id('policy-card')).toHaveText(Array(5).fill(/FUP 10 Mar 2027/));
  await expect(card('Client 03')).toContainText('₹9,200.00');
});

test('a heading that is not recognised is assigned once', async ({ app }) => {
  const file = csvOf([{}, {}]).replace('Policy No', 'Bima Sankhya').replace('Premium', 'Kist');
  await app.start();
  await app.chooseImport(file);
  await expect(app.role('alert')).toContainText('No column is headed as the policy number');
  await app.audit('import-columns');
  await app.tap('Bima Sankhya: Not recognised');
  await app.audit('import-assign');
  await app.role('radio', 'Policy number').click();
  await expect(app.button('Rejected 2')).toBeVisible();
  await app.tap('Kist: Not recognised');
  await app.role('radio', 'Premium').click();
  await expect(app.button('New 2')).toBeVisible();
  await app.answerDayFirst();
  await app.tap('Confirm import');
  await app.tap('Done');
  await app.chooseImport(file);
  await expect(app.button('Unchanged 2')).toBeVisible();
});

test('refusals name their cause, and rejects and the template can be saved', async ({ app }) => {
  await app.start();
  await app.chooseImport(fixture('imports/refuse-document.pdf'), 'list.pdf');
  await expect(app.role('alert')).toContainText('list.pdf: The PDF is damaged');
  await app.audit('import-refused');
  expect(String(await app.download('Get a blank template'))).toMatch(
    /^\uFEFFPolicy number,Holder name,.*\r\n$/
  );
  await app.pickFile('Choose a file', fixture('imports/same-two-files.zip'), 'export.zip');
  await expect(app.button('New 14')).toBeVisible();
  await app.pickFile('Choose another file', fixture('imports/same-utf16-tabs.csv'), 'unicode.csv');
  await expect(app.text(/^unicode\.csv · nothing is saved/)).toBeVisible();
  await expect(app.button('New 14')).toBeVisible();
  await app.pickFile('Choose another file', fixture('imports/rejects.csv'));
  await app.tap('See all 8');
  await app.audit('import-rejects');
  expect(String(await app.download('Save rejects as CSV'))).toContain(
    'Premium “abc” is not an amount.'
  );
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.text('No policies yet — import your file.')).toBeVisible();
});

test('rejects can be seen and saved after Confirm', async ({ app }) => {
  await app.start();
  await app.chooseImport(csvOf([{}, { Premium: 'abc' }]));
  await app.answerDayFirst();
  await app.tap('Confirm import');
  await app.openTab('Rejected 1');
  await expect(app.id('import-row')).toHaveText([/Client 02Premium “abc” is not an amount/]);
  await app.audit('changes-rejects');
  expect(String(await app.download('Save rejects as CSV'))).toContain('Client 02');
});

test('dates that read two ways are asked about before Confirm', async ({ app }) => {
  await app.start();
  await app.chooseImport(csvOf([{ DOC: '04/03/2020', FUP: '04/03/2027' }]));
  await expect(app.button('Confirm import')).toBeDisabled();
  await app.audit('import-dates');
  await app.role('radio', /^03 Apr/).click();
  await app.tap('Confirm import');
  await expect(app.id('policy-card')).toHaveText([/FUP 03 Apr 2027/]);
});

test('a phone that the agent typed stays until they take the file’s', async ({ app }) => {
  const file = csvOf([{ Phone: '9000000001' }]);
  await app.start();
  await app.importFile(file);
  await app.id('policy-card').click();
  await app.tap('Edit');
  await app.fill({ 'Phone (optional)': '9000000002' });
  await app.tap('Save');
  await expect(app.button('Edit')).toBeVisible();
  await app.tap('Back');
  await app.chooseImport(file);
  await app.answerDayFirst();
  await app.tap('Compare them');
  await expect(app.id('import-row')).toHaveText([/You typed90000 00002The file has90000 00001/]);
  await app.audit('import-typed');
  await app.role('checkbox', 'Client 01 200000001, Phone').click();
  await app.tap('Back');
  await app.tap('Confirm import');
  await app.tap('Done');
  await app.id('policy-card').click();
  await expect(app.text(/90000 00001/).first()).toBeVisible();
});

test('Home says once which PPTs an upgrade corrected', async ({ app, page }) => {
  await tapDatabase(page);
  await app.start();
  await app.importFile(csvOf([{ 'Plan No': 736, Term: 21 }, {}]));
  await page.evaluate(() =>
    window.sqlite.exec(
      'insert into ppt_corrections select id, term from policies where plan_no = 736'
    )
  );
  await page.reload();
  await app.tap('See which');
  await expect(app.id('corrected-policy')).toHaveText([/Client 01.*PPT21 → 15 years/]);
  await app.audit('corrected-ppts');
  await app.tap('I have seen these');
  await expect(app.role('tab', 'Home')).toBeVisible();
  await expect(app.button('See which')).toBeHidden();
});
