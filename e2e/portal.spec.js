const { asPdfs, inventedAgency } = require('../__tests__/support/invented-agency');
const { bill, list, REGISTERED } = require('../__tests__/support/portal-rows');
const { test, expect, csvOf } = require('./support/app');

/** From any tab, as far as the summary of these files, given by name. */
async function choose(app, files) {
  await app.openTab('Policies');
  await app.tap('Import and export');
  await app.tap('Import or sync');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a file');
  const picked = Object.entries(files).map(([name, buffer]) => ({
    name,
    mimeType: 'application/pdf',
    buffer,
  }));
  await (await chooser).setFiles(picked);
}

async function sync(app, files) {
  await choose(app, asPdfs(files));
  await app.tap('Confirm import');
  await app.tap('Done');
}

const card = (app, name) => app.id('policy-card').filter({ hasText: new RegExp(name, 'i') });

test('a list and its bills say who has paid, and any policy can be unticked', async ({ app }) => {
  const due = (no) => ({ no, fup: '09/2026' });
  const paid = (no, more) => ({ no, due: '10/09/2026', paid: '03/11/2026', ...more });
  await app.start();
  await app.importFile(
    csvOf([{ ...REGISTERED, 'Policy No': '200000009', 'Holder Name': 'Aditi Wagh' }])
  );
  await sync(app, [list('09/2026', [1, 2, 3, 4, 5].map(due)), list('10/2026', [1, 2, 3].map(due))]);

  await choose(
    app,
    asPdfs([
      list('11/2026', [due(1), due(4), due(6)]),
      bill('11/2026', 1, [paid(1), paid(5, { premium: -1000 }), paid(7)]),
    ])
  );
  await expect(app.id('import-file')).toHaveText([
    /Premium Due List, Nov 2026.*3 policies, ₹3,000\.00 due.*Adds up to its Grand Total/,
    /1st commission bill, Nov 2026.*₹50\.00 commission.*Adds up to its Grand Total/,
  ]);
  for (const count of ['New 1', 'Paid 1', 'Still unpaid 1', 'Reversed 1', 'Not in your book 1'])
    await expect(app.button(count)).toBeVisible();
  await app.audit('portal-summary');
  await app.tap('No longer listed 2');
  await app.role('checkbox', 'CLIENT 03 200000003').click();
  await expect(app.text('1 of 2 ticked')).toBeVisible();
  await app.audit('portal-unlisted');
  await app.openTab('May have paid 1');
  await app.tap('Tick all');
  await app.tap('Back');
  await app.tap('Confirm import');

  await app.openTab('Unpaid again 2');
  await expect(app.id('policy-card')).toHaveText([/CLIENT 0[45]/, /CLIENT 0[45]/]);
  await app.openTab('Not in book 1');
  await app.audit('portal-strangers');
  await app.tap('Add this policy');
  await expect(app.field('Policy number')).toHaveValue('200000007');
  await app.field(/^Term/).fill('21');
  await app.role('radio', 'Quarterly').click();
  await app.tap('Save');
  await expect(app.text(/10 Dec 2026/).first()).toBeVisible();
  await app.role('tab', /^Paid/).click();
  await expect(app.id('installment').first()).toHaveText(
    /10 Sep 2026.*Paid on 03 Nov 2026, as the bill showsCommission received: ₹50\.00/
  );
  await app.id('installment').last().scrollIntoViewIfNeeded();
  await app.audit('portal-installments');
  await app.tap('Back');
  await app.tap('Done');
  for (const [name, month] of Object.entries({
    '01': 'Dec',
    '02': 'Dec',
    '03': 'Sep',
    '04': 'Sep',
    Wagh: 'Dec',
  }))
    await expect(card(app, name === 'Wagh' ? name : `CLIENT ${name}`)).toContainText(
      `FUP 10 ${month} 2026`
    );

  await app.tap('Import and export');
  await app.tap('Import or sync');
  await expect(app.id('coverage-row').nth(2)).toHaveText('Nov 2026✓ In✓ InMissing');
  await app.audit('import-start');
});

test('a second download of a list asks which is newer only when the files cannot tell', async ({
  app,
}) => {
  const september = (...numbers) => [
    list(
      '09/2026',
      numbers.map((no) => ({ no, fup: '09/2026' }))
    ),
  ];
  await app.start();
  await sync(app, september(1, 2, 3));
  await choose(app, asPdfs(september(3)));
  await app.text(/The one chosen now is taken as the newer: between them, 2 paid/).waitFor();
  await app.audit('portal-newer-list');
  await app.tap('Confirm import');
  await app.tap('Done');

  await choose(app, asPdfs(september(1, 3)));
  await expect(app.text(/Unpaid on this one, paid on the other: CLIENT 01/)).toBeVisible();
  await expect(app.button('Confirm import')).toBeDisabled();
  await app.audit('portal-which-list');
  await app.role('radio', 'The one chosen now').click();
  await expect(app.button('Still unpaid 1')).toBeVisible();
  await app.tap('Confirm import');
  await app.tap('Done');
  await expect(card(app, 'CLIENT 01')).toContainText('FUP 10 Sep 2026');
  await expect(card(app, 'CLIENT 02')).toContainText('FUP 10 Dec 2026');
});

test('a change of mode leaves earlier installments as they were paid', async ({ app }) => {
  const billed = (month) => bill(month, 1, [{ due: `10/${month}`, paid: `12/${month}` }]);
  await app.start();
  await app.importFile(csvOf([{ ...REGISTERED, Mode: 'MLY', Premium: 340, FUP: '10/01/2027' }]));
  await sync(app, [billed('03/2026'), billed('06/2026')]);
  await app.id('policy-card').click();
  await app.role('tab', /^Paid/).click();
  await expect(app.id('installment')).toHaveText([
    /10 Dec 2026.*≈ ₹340\.00/,
    /10 Sep 2026.*Not known.*to 10 Nov 2026 is not on record/,
    /10 Jun 2026.*₹1,000\.00Paid on 12 Jun 2026/,
    /10 Mar 2026.*₹1,000\.00Paid on 12 Mar 2026/,
  ]);
  await app.button('Show more').scrollIntoViewIfNeeded();
  await app.audit('installments-changed-mode');
});

test('a year of PDFs for 5,000 policies goes in offline, and is whole after a reload', async ({
  app,
  page,
  context,
}) => {
  test.setTimeout(600_000);
  const { files, truth } = inventedAgency({ size: 5000, seed: 11 });
  const pdfs = asPdfs(files);
  const count = Object.keys(truth).length.toLocaleString('en-IN');
  await app.start();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await choose(app, pdfs);
  await expect(app.role('progressbar')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Back');
  await choose(app, pdfs);
  await expect(app.button(`New ${count}`)).toBeVisible({ timeout: 480_000 });
  await expect(app.id('import-file')).toHaveText([/12 Premium Due Lists/, /24 commission bills/]);
  await app.audit('portal-year');
  await app.tap('Confirm import');
  await app.button('Done').click({ timeout: 120_000 });

  await context.setOffline(false);
  await page.reload();
  await app.openTab('Policies');
  await expect(app.id('match-totals')).toContainText('Sum assuredNot known');
  await app.tap('Import and export');
  const exported = String(await app.download(/^Export/))
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  const column = exported[0].indexOf('FUP');
  const dayOf = (cell) => (/^\d/.test(cell) ? Number(cell.split('/').reverse().join('')) : null);
  expect(
    Object.fromEntries(
      exported.slice(1).map((row) => [row[0].replace(/\D/g, ''), dayOf(row[column])])
    )
  ).toEqual(
    Object.fromEntries(Object.entries(truth).map(([policyNo, { fup }]) => [policyNo, fup]))
  );
});
