const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { test, expect, csvOf } = require('./support/app');

const NAME = 'A&B #1+ <b>{amount} रमेश';
const SIGNATURE = 'R&D #2 + <b>{name}';
const Phone = '9000012345';

const dueOn = (FUP, name, more) => ({
  FUP,
  DOC: FUP.replace(/\d{4}$/, (year) => year - 7),
  'Holder Name': name,
  ...more,
});

const BOOK = [
  dueOn('01/11/2026', 'Meena Iyer', { Mode: 'MLY', Premium: 1015, Phone }),
  dueOn('28/12/2026', 'Imran Khan', { Mode: 'QLY', Premium: 2500 }),
  dueOn('06/01/2027', 'Joseph Thomas', { Premium: 124500, Phone: '9000054321' }),
  dueOn('11/01/2027', 'Venkat Iyer', { Premium: 9000, Phone }),
  dueOn('10/03/2026', 'Lapsed Client', { Phone: '9000011111' }),
  { 'Holder Name': 'Single Client', Mode: 'SGL', FUP: '' },
];

async function openDues(app, rows = BOOK, profile = {}) {
  await app.start({ profile });
  await app.importFile(csvOf(rows));
  await app.openTab('Home');
  await app.tap(/^Premium due/);
}

const share = (app, name) => app.tap(new RegExp(`^Share quote: ${name}`));
const lastLink = async (app) => (await app.openedLinks()).at(-1);
const keep = (name, bytes) =>
  process.env.SHOTS && writeFileSync(join(process.env.SHOTS, name), bytes);

/** Prints a document as the browser would, and counts its pages. */
async function pagesOf(app, html, name) {
  const sheet = await app.page.context().newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();
  keep(`${name}.pdf`, pdf);
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('each channel gets the exact text and address', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const row = dueOn('11/01/2027', NAME, { Phone, Email: 'a+b@example.com' });
  await openDues(app, [row], { 'Contact line': SIGNATURE });
  const text = `Dear ${NAME},
A reminder of the premium on your policy 200000001, due 11 Jan 2027.
Plan 714/20, Yearly
11 Jan 2027: ₹9,000.00
Total: ₹9,000.00
Please pay by the due date. The last day of grace is 10 Feb 2027.
Thank you,
Sample Agent
${SIGNATURE}`;
  const subject = 'Premium due: 200000001';
  const send = async (button, said) => {
    await app.tap(button);
    await expect(app.role('status')).toHaveText(said);
  };

  await app.tap(/^Share quote/);
  await send('WhatsApp', 'Shared on WhatsApp');
  await send('SMS', 'Shared by SMS');
  await send('Email', 'Shared by email');
  const encode = encodeURIComponent;
  expect(await app.openedLinks()).toEqual([
    `https://wa.me/919000012345?text=${encode(text)}`,
    `sms:+919000012345?body=${encode(text.replaceAll('₹', 'Rs.'))}`,
    `mailto:a%2Bb@example.com?subject=${encode(subject)}&body=${encode(text.replaceAll('\n', '\r\n'))}`,
  ]);
  await send('Copy', 'Copied to share');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await page.evaluate(() => {
    navigator.share = async (data) => void (window.shared = data);
  });
  await send('Other apps', 'Shared in another app');
  expect(await page.evaluate(() => window.shared)).toEqual({ title: subject, text });
  const printed = await app.printed('PDF');
  expect(printed).toContain('A&#38;B #1+ &#60;b&#62;{amount} रमेश');
  expect(printed).not.toMatch(/commission/i);
  await expect(app.role('status')).toHaveText('Shared as a PDF');

  await page.evaluate(() => {
    window.open = () => null;
  });
  await app.tap('WhatsApp');
  await expect(app.role('alert')).toContainText(
    'WhatsApp could not be opened. Try Other apps or Copy.'
  );
  await app.audit('quote-failing');
  await app.tap('Close');
  await expect(app.id('due-card')).toContainText('Shared today');
  await app.id('due-card').getByText(NAME).click();
  await expect(app.id('share-record')).toHaveCount(6);
  await expect(app.id('share-record').last()).toHaveText(/^Shared on WhatsApp06 Jan 2027, 10:/);
  await app.audit('detail-shared');
});

test('the list filters, exports, and takes payments back', async ({ app }) => {
  await openDues(app);
  const totals = app.id('due-totals');
  await expect(totals).toContainText('on 4 policies₹1,39,045.00Commission ₹6,952.25');
  await expect(app.id('due-card').filter({ hasText: 'Meena' })).toContainText(
    '₹3,045.0066 days late3 installments · Not shared yet'
  );
  await app.audit('due-list');
  await app.tap('Export this list');
  await app.audit('due-export');
  expect(await pagesOf(app, await app.printed('PDF to carry'), 'due-list')).toBe(1);

  await app.search('iyer');
  await expect(totals).toContainText('on 2 policies₹12,045.00');
  await app.tap('Export this list');
  expect(String(await app.download('CSV for a spreadsheet')).match(/^2\d+/gm)).toEqual([
    '200000001',
    '200000004',
  ]);
  await app.openTab('Today 0');
  await expect(app.text('No due policy matches')).toBeVisible();
  await app.audit('due-no-match');
  await app.tap('Show all dues');

  await app.tap(/^Mark paid: Meena/);
  await app.tap('One installment fewer');
  await app.audit('mark-paid');
  await app.button('Mark ₹2,030.00 paid').dblclick();
  await expect(totals).toContainText('₹1,37,015.00');
  await app.tap('Undo');
  await expect(totals).toContainText('₹1,39,045.00');
});

test('a quote is edited, addressed, joined and kept current', async ({ app, page }) => {
  await openDues(app);
  await share(app, 'Imran');
  await app.tap('WhatsApp');
  await app.fill({ 'Mobile number': '12345' });
  await app.tap('Save');
  await expect(app.role('alert')).toContainText('ten-digit');
  await app.audit('quote-phone');
  await app.fill({ 'Mobile number': '090000 22222' });
  await app.tap('Save');
  await expect(app.text('90000 22222 · no email')).toBeVisible();
  await app.fill({ Message: 'Please pay ₹2,500.00' });
  await expect(app.text('By SMS: 1 part.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('SMS');
  await expect
    .poll(() => lastLink(app))
    .toBe('sms:+919000022222?body=Please%20pay%20Rs.2%2C500.00');
  await expect(app.role('status')).toHaveText('Shared by SMS');
  await app.tap('Close');

  await share(app, 'Meena');
  await expect(app.field('Message')).not.toHaveValue(/Venkat/);
  await app.audit('quote');
  await app.role('switch', 'Family quote').click();
  await expect(app.field('Message')).toHaveValue(/Venkat[^]*all policies: ₹12,045\.00/);
  await app.audit('quote-family');
  await app.role('checkbox', /Venkat/).click();
  await app.fill({ Message: 'Please pay ₹3,045.00' });
  await page.clock.fastForward((26 * 24 * 3600_000) / 2);
  await page.clock.fastForward((26 * 24 * 3600_000) / 2);
  await expect(app.text(/last sync was 26 days ago/)).toBeVisible();
  await expect(app.id('quote-total')).toHaveText('₹4,060.00');
  await expect(app.button('WhatsApp')).toBeDisabled();
  await app.audit('quote-outdated');
  await app.tap('Use the new message');
  await expect(app.field('Message')).toHaveValue(/Total: ₹4,060\.00/);
});

test('the PDF is one page and the card is a picture, in both languages', async ({ app }) => {
  const names = ['लक्ष्मी श्रीवास्तव', 'Venkata Subramaniam Ramakrishnan Iyer'];
  const rows = Array.from({ length: 9 }, (_, index) =>
    dueOn('06/07/2026', names[index % 2], { Mode: 'MLY', Premium: 12500, Phone })
  );
  await openDues(app, rows);
  await app.tap(/^Share quote: .*200000001/);
  for (const [tab, language] of [
    ['English', 'en'],
    ['हिन्दी', 'hi'],
  ]) {
    await app.openTab(tab);
    expect(await pagesOf(app, await app.printed('PDF'), `quote-${language}`)).toBe(1);
    await app.tap('Image card');
    await app.audit(`card-sheet-${language}`);
    const png = await app.download('Share image');
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    expect(png.readUInt32BE(20)).toBeGreaterThan(400);
    keep(`card-${language}.png`, png);
    await app.role('switch', 'Family quote').click();
    expect(await pagesOf(app, await app.printed('PDF'), `family-${language}`)).toBe(1);
    await app.role('switch', 'Family quote').click();
  }
});

test('one by one sends, skips and resumes after a restart', async ({ app, page }) => {
  await openDues(app);
  await app.tap('Send one by one');
  await app.role('switch', 'Family quote').click();
  await app.tap('WhatsApp');
  await expect(app.text('To Imran Khan')).toBeVisible();
  await app.audit('round');
  await app.tap('Skip');
  await expect(app.text('3 of 4 · 2 shared')).toBeVisible();
  await page.reload();
  await app.tap(/^Premium due/);
  await app.tap('Resume sending one by one');
  await expect(app.text('To Joseph Thomas')).toBeVisible();
  await app.tap('WhatsApp');
  await expect(app.text('3 shared, 1 skipped.')).toBeVisible();
  expect(await lastLink(app)).toMatch(/^https:\/\/wa\.me\/919000054321\?text=Dear%20Joseph/);
  await app.audit('round-done');
  await app.tap('Done');
  await expect(app.button('Send one by one')).toBeVisible();
});

test('a policy’s detail invites a revival, or has nothing to quote', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf(BOOK));
  await app.text('Lapsed Client').click();
  await app.tap('Share due quote');
  await expect(app.field('Message')).toHaveValue(/^[^₹]*revive[^₹]*$/);
  await app.audit('quote-lapsed');
  await app.tap('Close');
  await app.tap('Mark paid');
  await app.tap('Mark ₹9,000.00 paid');
  await expect(app.text('In force')).toBeVisible();
  await app.audit('detail-paid');
  await app.tap('Undo this payment');
  await expect(app.text('Lapsed')).toBeVisible();
  await app.tap('Back');
  await app.text('Single Client').click();
  await app.tap('Share due quote');
  await expect(app.text('This policy is fully paid, so no premium is due.')).toBeVisible();
  await app.audit('quote-nothing');
});

test('rates and templates are edited, and the list and quote follow', async ({ app }) => {
  await openDues(app, [BOOK[3]]);
  await app.tap(/at your rates/);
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
  await expect(app.role('group', 'Plan 714')).toContainText('Year 4 onward6.5%');
  await app.audit('rates');
  await app.tap('Back');
  await expect(app.id('due-totals')).toContainText('Commission ₹585.00');
  await app.tap('Back');

  await app.openTab('More');
  await app.tap('Message templates');
  await app.audit('templates');
  await app.tap('Due message, English');
  await app.audit('template');
  await app.fill({ Template: 'Hi {nam}' });
  await expect(app.role('alert')).toContainText('{nam} is not a placeholder');
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Reset');
  await expect(app.id('template-preview')).toContainText('Dear Asha Rao');
  await app.fill({ Template: 'Hi {name}, pay ' });
  await app.tap('Insert {amount}');
  await expect(app.id('template-preview')).toHaveText('Hi Asha Rao, pay ₹2,500.00');
  await app.tap('Save');
  await expect(app.text('Your own wording')).toBeVisible();
  await app.tap('Back');
  await app.tap('Premium due');
  await share(app, 'Venkat');
  await expect(app.field('Message')).toHaveValue('Hi Venkat Iyer, pay ₹9,000.00');
});

test('an empty book and a sample book say what they are', async ({ app }) => {
  await app.start();
  await app.openTab('More');
  await app.tap('Premium due');
  await expect(app.button('Import policies')).toBeVisible();
  await app.audit('due-empty');
  await app.tap('Try a sample book');
  await expect(app.id('due-card').first()).toContainText('Sample');
  await app
    .button(/^Share quote/)
    .first()
    .click();
  await expect(app.field('Message')).toHaveValue(/^SAMPLE/);
});
