const { test, expect, csvOf } = require('./support/app');
const { chooseLanguage, pagesOf } = require('./support/paper');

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

const card = (app, name) => app.id('due-card').filter({ hasText: name });
const holders = async (app) => (await app.rows('due-card')).map((row) => row.split(' ')[0]);

async function share(app, name) {
  await app.search(name);
  await app.tap(new RegExp(`^Share quote: ${name}`));
}

const lastLink = async (app) => (await app.openedLinks()).at(-1);

test('each channel gets the exact text and address', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const row = dueOn('11/01/2027', NAME, { Phone, Email: 'a+b@example.com' });
  await openDues(app, [row], { 'Contact line': SIGNATURE });
  const subject = 'Premium due: 200000001';
  const send = async (button, said) => {
    await app.tap(button);
    await expect(app.role('status')).toHaveText(said);
  };

  await app.tap(/^Share quote/);
  const text = await app.field('Message').inputValue();
  for (const part of ['A&B #1+ <b>{amount} रमेश', 'Total: ₹9,000.00', SIGNATURE])
    expect(text).toContain(part);
  await send('WhatsApp', 'Shared on WhatsApp today');
  await app.tap('WhatsApp');
  await expect(app.text('You have just sent this message.')).toBeVisible();
  await app.audit('quote-repeat');
  await send('SMS', 'Shared by SMS today');
  await send('Email', 'Shared by email today');
  const encode = encodeURIComponent;
  expect(await app.openedLinks()).toEqual([
    `https://wa.me/919000012345?text=${encode(text)}`,
    `sms:+919000012345?body=${encode(text.replaceAll('₹', 'Rs.'))}`,
    `mailto:a%2Bb@example.com?subject=${encode(subject)}&body=${encode(text.replaceAll('\n', '\r\n'))}`,
  ]);
  await send('Copy', 'Copied. Not counted as sent yet.');
  await send('I sent it', 'Copied to share today');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await page.evaluate(() => {
    navigator.share = async (data) => void (window.shared = data);
  });
  await send('Other apps', 'Shared in another app today');
  expect(await page.evaluate(() => window.shared)).toEqual({ title: subject, text });
  const printed = await app.printed('PDF');
  expect(printed).toContain('A&#38;B #1+ &#60;b&#62;{amount} रमेश');
  expect(printed).not.toMatch(/commission/i);
  await expect(app.role('status')).toHaveText('Shared as a PDF today');
  await send('It did not go', 'Shared in another app today');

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
  await expect(app.id('history-item')).toHaveCount(5);
  await expect(app.id('history-item').last()).toHaveText(/^Shared on WhatsApp06 Jan 2027, 10:/);
  await app.tap('Add to the history');
  await app.fill({ 'What happened': 'Will come to the office' });
  await app.tap('Save');
  await expect(app.id('history-item').first()).toContainText('Will come to the office');
  await app.id('history-item').first().scrollIntoViewIfNeeded();
  await app.audit('detail-shared');
});

test('the list filters, exports, and takes payments back', async ({ app }) => {
  await openDues(app);
  const totals = app.id('due-totals');
  await expect(totals).toContainText('on 4 policies₹1,39,045.00Commission ₹6,952.25');
  await expect(card(app, 'Joseph')).toContainText(
    /₹1,24,500\.00.*New Endowment.*Due todayNot shared yet/s
  );
  await app.audit('due-list');
  await app.tap('Sort, filter');
  await app.role('radio', 'Largest amount').click();
  await app.role('checkbox', 'No phone').click();
  await app.audit('due-filters');
  await app.tap('Show 1 policy');
  await expect(app.id('due-card')).toHaveText([/^Imran.*9 days lateGrace ends in 21 days/s]);
  await app.tap('Remove No phone');
  await expect.poll(() => holders(app)).toEqual(expect.arrayContaining(['Joseph', 'Venkat']));
  await app.tap('Export this list');
  await app.audit('due-export');
  expect(await pagesOf(app.page, await app.printed('PDF to carry'), 'due-list')).toBe(1);

  await app.search('iyer');
  await expect(totals).toContainText('on 2 policies₹12,045.00');
  await expect(card(app, 'Meena')).toContainText(
    '3 monthly installments · 66 days lateLapses on 02 May'
  );
  await app.tap('Export this list');
  expect(String(await app.download('CSV for a spreadsheet')).match(/^2\d+/gm)).toEqual([
    '200000004',
    '200000001',
  ]);
  await app.openTab('Today 0');
  await expect(app.text('No due policy matches')).toBeVisible();
  await app.audit('due-no-match');
  await app.tap('Show all dues');

  await app.search('meena');
  await app.tap(/^Mark paid: Meena/);
  await app.tap('One installment fewer');
  await app.audit('mark-paid');
  await app.button('Mark ₹2,030.00 paid').dblclick();
  await expect(totals).toContainText('₹1,015.00');
  await app.audit('marked-paid');
  await app.tap('Undo');
  await expect(totals).toContainText('₹3,045.00');

  await app.tap(/^Mark paid: Meena/);
  await app.tap('Mark ₹3,045.00 paid');
  await app.tap('Say thanks');
  await app.audit('thanks');
  await app.button('WhatsApp').dblclick();
  await expect(app.role('status')).toHaveText('Shared on WhatsApp today');
  expect((await app.openedLinks()).map(decodeURIComponent)).toEqual([
    expect.stringContaining('₹3,045.00'),
  ]);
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
  await expect(app.role('status')).toHaveText('Shared by SMS today');
  await app.tap('Change phone');
  await app.tap('Remove number');
  await expect(app.text('No phone number · no email')).toBeVisible();
  await app.tap('Close');

  await share(app, 'Meena');
  await expect(app.field('Message')).not.toHaveValue(/Venkat/);
  await app.audit('quote');
  await app.role('switch', 'Family quote').click();
  await expect(app.field('Message')).toHaveValue(/Venkat[^]*₹12,045\.00/);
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

  await app.fill({ Message: `${await app.field('Message').inputValue()}\nSee you Sunday` });
  await app.role('checkbox', /Venkat/).click();
  await app.tap('Use the new message');
  await expect(app.field('Message')).toHaveValue(/Total: ₹13,060\.00[^]*See you Sunday$/);
  await expect(app.button('WhatsApp')).toBeEnabled();
});

test('a death claim is shown on the client’s other policies, which a round passes over', async ({
  app,
}) => {
  const om = (FUP, more) => dueOn(FUP, 'Om Shah', { Phone, ...more });
  await openDues(app, [om('16/01/2027'), om('16/05/2027', { Status: 'Death Claim' })]);
  await expect(app.id('due-card')).toContainText('Death claim on another policy');
  await share(app, 'Om');
  await expect(app.text(/^Om Shah has a death claim/)).toBeVisible();
  await app.audit('quote-death-claim');
  await app.tap('Close');
  await app.tap('Send one by one');
  await expect(app.text('Nobody is left to send to')).toBeVisible();
  await app.audit('round-death-claim');
});

test('a family’s quote goes as a PDF or a picture, in the client’s language', async ({ app }) => {
  const names = ['लक्ष्मी श्रीवास्तव', 'Venkata Subramaniam Ramakrishnan Iyer'];
  const rows = Array.from({ length: 10 }, (_, index) =>
    dueOn('06/07/2026', names[index % 2], { Mode: 'MLY', Premium: 12500, Phone })
  );
  await openDues(app, rows);
  await app.tap(/^Share quote: .*200000001/);
  await chooseLanguage(app, 'Language', 'Hindi');
  await app.role('switch', 'Family quote').click();
  await expect(app.id('quote-total')).toHaveText('₹7,00,000.00');
  await app.audit('quote-large-family');
  expect(await app.printed('PDF')).toContain('₹7,00,000.00');
  await app.tap('Close');

  await app.tap('Send one by one');
  await expect(app.id('quote-total')).toHaveText('₹1,75,000.00');
  await app.tap('Image card');
  await app.audit('card-sheet');
  const png = await app.download('Share image');
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  await expect(app.text('Nobody is left to send to')).toBeVisible();
  await app.tap('Done');
  await app.tap(/^Share quote: .*200000001/);
  await expect(app.button(/^Language: Hindi/)).toBeVisible();
});

test('a round takes one tap a client, and is picked up from the record', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openDues(app);
  await app.tap('Send one by one');
  await expect(app.text('4 clients to go · 0 sent')).toBeVisible();
  await app.tap('Copy');
  await expect(app.role('status')).toHaveText('Copied. Not counted as sent yet.');
  await app.tap('Email');
  await expect(app.role('status')).toHaveText('Opened with no address. Not counted as sent yet.');
  await expect(app.text('To Joseph Thomas')).toBeVisible();
  await app.button('WhatsApp').dblclick();
  await expect(app.text('To Venkat Iyer')).toBeVisible();
  expect((await app.openedLinks()).slice(1)).toEqual([
    expect.stringMatching(/^https:\/\/wa\.me\/919000054321\?text=Dear%20Joseph/),
  ]);
  await app.audit('round');
  await app.tap('Previous');
  await expect(app.role('status')).toHaveText('Shared on WhatsApp today');
  await app.audit('round-previous');
  await app.tap('Next');

  await expect(app.text('To Venkat Iyer')).toBeVisible();
  await page.evaluate(() => void (window.open = () => null));
  await app.tap('WhatsApp');
  await expect(app.role('alert')).toContainText('WhatsApp could not be opened');
  await expect(app.text('3 clients to go · 1 sent')).toBeVisible();
  await app.tap('Skip');
  await expect(app.text('To Meena Iyer')).toBeVisible();

  await page.reload();
  await app.tap(/^Premium due/);
  await app.tap('Send one by one');
  await expect(app.text('To Meena Iyer')).toBeVisible();
  await app.tap('WhatsApp');
  await expect(app.text('To Imran Khan')).toBeVisible();
  await app.tap('Outcome');
  await app.tap('Tomorrow');
  await expect(app.text('Nobody is left to send to')).toBeVisible();
  await app.audit('round-done');
  await app.tap('Go through the skipped');
  await expect(app.text('To Venkat Iyer')).toBeVisible();
  await app.audit('round-toast');
});

test('a call is asked about after a restart, and its promise rests and then leads', async ({
  app,
  page,
}) => {
  await openDues(app);
  await app.tap(/^Call: Joseph/);
  await expect(app.role('heading', 'How did the call go?')).toBeVisible();
  await expect.poll(() => lastLink(app)).toBe('tel:+919000054321');
  await page.reload();
  await app.fill({ 'On another day': '15/01/2026' });
  await app.tap('Promised for 15 Jan 2026');
  await expect(app.role('alert')).toContainText('Choose a day from today');
  await app.fill({ 'On another day': '10/02/2027' });
  await expect(app.text('Grace ends first, on 05 Feb.')).toBeVisible();
  await app.fill({ 'On another day': '8' });
  await app.audit('call-outcome');
  await app.tap('Promised for 08 Jan 2027');
  await app.tap('Dismiss');
  await app.tap(/^Premium due/);
  await expect.poll(async () => (await holders(app))[0]).toBe('Venkat');
  await expect(app.id('due-totals')).toContainText('on 4 policies');

  await app.tap(/^Call: Venkat/);
  await app.tap('No answer');
  await expect(card(app, 'Venkat')).toContainText('Not shared yet · No answer today');
  await app.tap(/^Call: Imran/);
  await app.fill({ 'Mobile number': '9000022222' });
  await app.tap('Save');
  await app.tap('I did not call');
  expect(await lastLink(app)).toBe('tel:+919000022222');
  await expect(card(app, 'Imran')).not.toContainText('Called');
  await page.clock.fastForward(48 * 3600_000);
  await expect.poll(async () => (await holders(app))[0]).toBe('Joseph');
  await expect(card(app, 'Joseph')).toContainText('Promised for today');
  await app.audit('due-promised');
  await app.tap(/^Outcome: Joseph/);
  await app.audit('outcome');
  await app.tap('Paid');
  await app.tap('Mark ₹1,24,500.00 paid');
  await expect(app.id('due-totals')).toContainText('on 3 policies');
});

test('Lapsed shows arrears, and has search, export and a round', async ({ app }) => {
  await app.start();
  await app.importFile(
    csvOf([
      ...BOOK,
      dueOn('10/03/2025', 'Older Client', { Mode: 'QLY', Premium: 2000 }),
      { 'Holder Name': 'Stopped Client', Status: 'Lapsed', FUP: '' },
    ])
  );
  await app.openTab('Home');
  await app.tap(/^Lapsed/);
  await expect(app.id('lapsed-totals')).toHaveText(
    'Commission lost₹1,250.00On arrears of ₹25,000.00, in 3 policies'
  );
  await app.audit('lapsed-list');
  await app.search('older');
  await expect(app.id('lapsed-card')).toHaveText([
    /^Older Client₹16,000\.00.*8 quarterly installments/s,
  ]);
  await app.tap('Clear search');
  await app.tap('Export this list');
  expect(await pagesOf(app.page, await app.printed('PDF to carry'), 'lapsed-list')).toBe(1);
  await app.tap('Send one by one');
  await expect(app.field('Message')).toHaveValue(/^Dear Lapsed Client[^₹]*revive[^₹]*$/);
  await app.audit('round-lapsed');
  await app.tap('WhatsApp');
  await expect(app.text('To Older Client')).toBeVisible();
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
