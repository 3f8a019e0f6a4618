const { test, expect, csvOf } = require('../support/app');

const TEN = Array.from({ length: 10 }, () => ({}));

test('1. Empty start', async ({ app }) => {
  await app.start();
  await app.openTab('Policies');
  await expect(app.text('No policies yet — import your file.')).toBeVisible();
  await expect(app.button('Import policies')).toBeVisible();
  await app.audit('policies-empty');
});

test('2. Import summary', async ({ app }) => {
  await app.start();
  await app.chooseImport(csvOf([...TEN, { 'Policy No': '' }]));
  await expect(app.button('New 10')).toBeVisible();
  await expect(app.button('Rejected 1')).toBeVisible();
  await expect(app.id('import-row').first()).toHaveText(
    'Row 12 · Client 11Policy number is missing.'
  );
  await app.audit('import-summary');
});

test('3. Paid flag on re-sync', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf(TEN));
  await app.chooseImport(csvOf(TEN.with(3, { FUP: '10/03/2028' })));
  await app.answerDayFirst();
  await app.tap('Confirm import');
  await expect(app.role('heading', 'Changed since last sync')).toBeVisible();
  await expect(app.id('policy-card')).toHaveText([/^Client 04Paid.*FUP 10 Mar 2028/]);
  await app.audit('changes');
});

test('4. Filter and sort', async ({ app }) => {
  await app.start();
  const rows = [
    ['YLY', 9000],
    ['MLY', 500],
    ['QLY', 3000],
    ['MLY', 1500],
    ['MLY', 800],
  ];
  await app.importFile(csvOf(rows.map(([Mode, Premium]) => ({ Mode, Premium }))));
  await app.tap('Filter');
  await app.role('checkbox', 'Monthly').click();
  await app.audit('filter');
  await app.tap('Show 3 policies');
  await app.tap(/^Sort/);
  await app.role('radio', 'Premium high to low').click();
  await expect
    .poll(() => app.rows('policy-card'))
    .toEqual([
      expect.stringMatching(/Monthly.*₹1,500\.00/),
      expect.stringMatching(/Monthly.*₹800\.00/),
      expect.stringMatching(/Monthly.*₹500\.00/),
    ]);
  await app.audit('policies-filtered');
});
