const { test, expect, csvOf } = require('./support/app');

const ASHA = { 'Holder Name': 'ASHA RAO', DOB: '14/09/1980', Phone: '9000000001' };
const FAMILY = csvOf([
  { ...ASHA, Mode: 'MLY', Premium: '1000', FUP: '10/12/2026' },
  { ...ASHA, 'Holder Name': 'Smt. Asha Rao', 'Plan No': '736', Term: '21', FUP: '10/03/2026' },
  { 'Holder Name': 'Vijay Rao (LA)', Phone: '9000000001', Mode: 'HLY', Premium: '5000' },
  { 'Holder Name': 'Asha Rao' },
  { 'Holder Name': 'Tanvi Kulkarni', Phone: '9000000002' },
]);

const vCards = (...contacts) =>
  contacts
    .map(([name, ...phones]) =>
      ['BEGIN:VCARD', `FN:${name}`, ...phones.map((phone) => `TEL:${phone}`), 'END:VCARD'].join(
        '\r\n'
      )
    )
    .join('\r\n');

async function openClient(app, search) {
  await app.tap('Clients');
  await app.search(search);
  await expect(app.id('client-row')).toHaveCount(1);
  await app.id('client-row').click();
}

test('a client’s screen shows the family, and shares its statement', async ({ app }) => {
  await app.start();
  await app.openTab('Policies');
  await app.tap('Clients');
  await expect(app.text('No clients yet')).toBeVisible();
  await app.audit('clients-empty');
  await app.tap('Back');
  await app.importFile(FAMILY);
  await app.tap('Clients');
  await expect(app.id('client-row')).toHaveCount(4);
  await app.audit('clients');
  await app.tap('Back');
  await openClient(app, '200000001');
  await expect(app.id('due-now')).toHaveText('Due now from the family₹1,000.00On 1 policy');
  await expect(app.id('policy-card')).toHaveCount(3);
  await expect(app.text('₹22,000.00')).toBeVisible();
  await app.audit('client');

  await app.tap('Family statement');
  await app.audit('family-statement');
  const statement = await app.printed('Share the PDF');
  expect(statement).toContain('Premiums paid in the financial year 2026-27');
  expect(statement).toContain('200000003');
  await expect(app.id('history-item')).toHaveText([/PDF/]);
  await app.id('likely-match').scrollIntoViewIfNeeded();
  await app.audit('client-middle');
  await app.button('Two different people').scrollIntoViewIfNeeded();
  await app.audit('client-end');
});

test('a typed phone outlives the old file, and can be picked or removed', async ({ app, page }) => {
  await app.start();
  await app.importFile(FAMILY);
  await app.search('90000 00002');
  await expect(app.id('policy-card')).toHaveText([/Tanvi/]);
  await app.id('policy-card').click();
  await app.id('client-card').click();
  await app.fill({ 'Mobile number': '123' });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText(/ten-digit/);
  await app.pickFile(
    'Pick from contacts',
    vCards(['Tanvi K', '9000000007', '9000000008']),
    't.vcf'
  );
  await app.role('radio', '90000 00008').click();
  await app.audit('phone-sheet');
  await app.tap('Save');
  await expect(app.text('Tanvi K')).toBeVisible();
  await page.reload();
  await app.importFile(FAMILY.replace('Tanvi Kulkarni,', 'Tanvi Kulkarni,01/02/1990'));
  await app.search('tanvi');
  await expect(app.id('policy-card')).toHaveText([/Tanvi/]);
  await app.id('policy-card').click();
  await expect(app.id('client-card')).toContainText('90000 00008');
  await app.id('client-card').click();
  await app.tap('Remove number');
  await expect(app.id('client-card')).toContainText('Add a phone number');
});

test('clients and families are joined, edited and parted', async ({ app }) => {
  await app.start();
  await app.importFile(FAMILY);
  await openClient(app, '200000001');
  await app.tap('Same person');
  await app.audit('same-person');
  await app.tap('Join them');
  await expect(app.text('3 policies · family of 2')).toBeVisible();

  await app.tap('Add to the family');
  await app.audit('join-family');
  await app.tap('Tanvi Kulkarni');
  await app.tap('Add');
  await expect(app.text('3 policies · family of 3')).toBeVisible();

  await app.tap('Two different people');
  await app.tap('Make a separate client');
  await expect(app.role('alert')).toHaveText(/Tick the policies/);
  await app.role('checkbox', /^200000002/).click();
  await app.audit('part-client');
  await app.tap('Make a separate client');
  await expect(app.text('2 policies · family of 4')).toBeVisible();
  await expect(app.id('likely-match')).toHaveCount(0);

  await app.tap('Edit client');
  await app.fill({ Name: 'Asha Patil', 'Date of birth': '31/02/1980' });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText(/not a day/);
  await app.audit('client-edit');
  await app.fill({ 'Date of birth': '28/02/1980' });
  await app.tap('Save');
  await expect(app.role('heading', 'Asha Patil')).toBeVisible();
  await app.tap('Take out of the family');
  await app.tap('Take out');
  await expect(app.text('2 policies')).toBeVisible();
});

test('phone numbers are found in the contacts, and saved only when confirmed', async ({ app }) => {
  await app.start();
  const names = ['ASHA RAO-LA', 'Imran Khan', 'Ramesh Kumar Sharma', 'Uma Das', 'Nobody Known'];
  await app.importFile(csvOf(names.map((name) => ({ 'Holder Name': name }))));
  await app.tap('Clients');
  await app.tap('Find phone numbers');
  await app.pickFile('Choose a contacts file', 'Name,Phone', 'contacts.csv');
  await expect(app.role('alert')).toHaveText(/contacts.csv holds no contacts/);
  await app.audit('find-phones-start');
  const contacts = vCards(
    ['Rao Asha LIC', '9000000001'],
    ['Imran Khan', '+91 90000 00002'],
    ['R K Sharma', '9000000003'],
    ['Uma Das', '9000000004', '9000000005']
  );
  await app.pickFile('Choose a contacts file', contacts, 'contacts.vcf');
  await app.tap('Tick 2');
  await app.audit('find-phones');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save 2 numbers');
  await expect(app.text('3 clients without one')).toBeVisible();
  await app.role('checkbox', 'Uma Das, 90000 00005').click();
  await app.audit('find-phones-check');
  await app.tap('Save 1 number');
  await expect(app.text('2 clients without one')).toBeVisible();
  await app.tap('Back');
  await expect
    .poll(() => app.rows('client-row'))
    .toEqual(
      [/00001/, /00002/, /No phone/, /No phone/, /00005/].map((text) => expect.stringMatching(text))
    );
});
