const { test, expect, csvOf, fixture } = require('./support/app');

const Phone = '9000012345';
const BOOK = csvOf([
  { Phone, FUP: '06/01/2027', DOB: '07/01/1980' },
  {
    Phone,
    'Holder Name': 'Venkata Lakshmi Narasimha Subrahmanyam Chakravarthy',
    Premium: '1234567.50',
    FUP: '20/12/2026',
    DOB: '06/01/1975',
  },
  { FUP: '07/01/2027' },
  { Phone, Mode: 'SGL', DOC: '02/01/2007', FUP: '' },
  { FUP: '06/07/2026' },
  { DOC: '02/01/2027', FUP: '02/01/2028' },
]);

/** Stands in for the browser's notifications, whose question the agent answers with `answer`. */
const fakeNotifications = (page, answer) =>
  page.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (window.Notification.permission = answer);
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { title, body }));
      }
    };
  }, answer);

test('an empty book', async ({ app }) => {
  await app.start();
  await expect(app.button('Import policies')).toBeVisible();
  await expect(app.id('ad-slot')).toBeVisible();
  await app.audit('home-empty');
  await app.openTab('Reminders');
  await expect(app.text('No dues or maturities today')).toBeVisible();
  await app.audit('reminders-empty');
  await app.tap('SMS outbox');
  await expect(app.text('Auto-SMS is off')).toBeVisible();
  await app.audit('outbox-off');
  await app.tap('Back');
  await app.openTab('Home');
  await app.tap('Try a sample book');
  await expect(app.button('Remove samples')).toBeVisible();
  await app.audit('home-samples');
});

test('each tile of Home opens its list', async ({ app }) => {
  await app.start();
  await app.importFile(BOOK);
  await app.openTab('Home');
  await expect(app.button('Premium due 4 ₹12,61,567.50')).toBeVisible();
  await app.audit('home');
  for (const [button, heading] of [
    [/^Premium due/, /^Premium Due$/i],
    [/^New business 1 ₹2,00,000.00/, 'New business'],
    ['Changed since last sync', 'Changed since last sync'],
    ['Sync your book', /^Import/],
  ]) {
    await app.tap(button);
    await expect(app.role('heading', heading)).toBeVisible();
    await app.tap('Back');
  }
  await app.tap(/^Lapsed 0/);
  await expect(app.text('No lapsed policies')).toBeVisible();
  await app.audit('lapsed-empty');
  await app.tap('Back');

  // Also when the agent has left Reminders on another list.
  for (let visit = 0; visit < 2; visit++) {
    await app.tap(/^Birthdays today 1/);
    await expect(app.id('reminder-card')).toHaveText([/^Venkata.*Birthday/]);
    await app.openTab('Overdue/Matured 3');
    await app.openTab('Home');
  }
  await app.openTab('Reminders');
  await expect(app.id('reminder-card')).toHaveCount(3);
});

const links = async (app) => (await app.openedLinks()).map(decodeURIComponent);

test('Home lists today’s people, each two taps from WhatsApp', async ({ app }) => {
  await app.start();
  await app.importFile(
    csvOf([{ Phone, FUP: '09/12/2026' }, ...Array(6).fill({ FUP: '06/01/2027' }), {}])
  );
  await app.openTab('Home');
  await expect(app.id('today-row')).toHaveCount(5);
  await app.tap('See all 7');
  await expect(app.id('due-card').first()).toBeVisible();
  await app.tap('Back');

  await app.importFile(csvOf([{ Phone, FUP: '09/12/2026' }, ...Array(4).fill({})]));
  await app.openTab('Home');
  await expect(app.id('today-row')).toHaveCount(3);
  await app.button('Sync your book').scrollIntoViewIfNeeded();
  await expect(app.text(/due list for Jan 2027 .* have not been imported/)).toBeVisible();
  await app.audit('home-today');
  await app.tap(/^Client 01.*Grace ends in 2 days/);
  await app.tap('WhatsApp');
  await expect.poll(() => links(app)).toEqual([expect.stringMatching(/919000012345.*200000001/s)]);
  await app.tap('Close');
  await expect(app.button(/^Client 01.*WhatsApp today/)).toBeVisible();
});

test('Home says which of the portal’s files is not in', async ({ app }) => {
  await app.start();
  await app.importFile(fixture('portal/due-list.pdf'), 'list.pdf');
  await app.openTab('Home');
  await app.audit('home-missing');
  await app.tap(/^The .*commission bill of Dec 2026 ha(s|ve) not been imported/);
  await expect(app.role('heading', /^Import/)).toBeVisible();
});

test('what is forwarded by hand leaves the outbox', async ({ app }) => {
  await app.start({ autoSms: true });
  await app.importFile(BOOK);
  await app.openTab('Reminders');
  await app.openTab('Overdue/Matured 3');
  await expect(app.button('4 SMS waiting for you')).toBeVisible();
  await app.audit('reminders-overdue');
  await app.tap(/^Forward to Venkata/);
  await app.tap('SMS');
  await expect.poll(app.openedLinks).toHaveLength(1);
  await app.tap('Close');
  await app.tap('Forward to Client 04');
  await expect(app.field('Message')).toHaveValue(/^[^₹]*02 Jan 2027[^₹]*$/);
  await app.audit('forward-maturity');
  await app.tap('WhatsApp');
  await expect.poll(app.openedLinks).toHaveLength(2);
  await app.tap('Close');
  await app.openTab('Birthday 2');
  await expect(app.id('reminder-card')).toHaveText([/^Venkata.*SMS today/]);
  await app.audit('reminders-birthdays');
  await app.tap(/^Forward to Venkata/);
  await app.tap('WhatsApp');
  await expect
    .poll(() => links(app))
    .toEqual([
      expect.stringMatching(/^sms:\+919000012345.*12,34,567\.50/s),
      expect.stringMatching(/919000012345.*200000004/s),
      expect.stringMatching(/919000012345.*Venkata.*Happy birthday!/s),
    ]);
  await app.tap('Close');
  await app.tap('1 SMS waiting for you');
  await expect(app.id('reminder-card')).toHaveText([/^Client 01Due/]);
});

test('an early greeting says so, asks for a phone and can be edited', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf([{ DOB: '09/01/1980' }]));
  await app.openTab('Reminders');
  await app.openTab('Birthday 1');
  await app.openTab('Upcoming 1');
  await app.tap('Forward to Client 01');
  await expect(app.field('Message')).toHaveValue(/09 Jan/);
  await expect(app.field('Message')).not.toHaveValue(/Happy birthday!/);
  await app.fill({ Message: 'Best wishes for Saturday' });
  await app.tap('WhatsApp');
  await app.field(/phone|mobile/i).fill(Phone);
  await app.tap(/^Save/);
  await expect(app.button('Change phone')).toBeVisible();
  await app.tap('WhatsApp');
  await expect.poll(() => links(app)).toEqual([expect.stringMatching(/919000012345.*Saturday$/)]);
  await app.audit('forward-birthday');
  await app.tap('Close');
  await expect(app.id('reminder-card')).toHaveText([/WhatsApp today/]);
});

test('money coming can be searched and ticked off', async ({ app, page }) => {
  await app.start();
  await app.importFile(
    csvOf([
      { 'Plan No': '820', DOC: '10/03/2022' },
      { Mode: 'SGL', DOC: '12/01/2007', FUP: '' },
      { FUP: '08/01/2027' },
    ])
  );
  await app.openTab('Reminders');
  await app.openTab('Upcoming 3');
  await app.role('radio', 'Money coming').click();
  await expect(app.id('reminder-card')).toHaveCount(2);
  await app.audit('reminders-money');
  await app.search('client 200000001');
  await expect(app.id('reminder-card')).toHaveText([/^Client 01Survival benefit10 Mar 2027/]);
  await app.tap('Done for Client 01');
  await expect(app.text('No match in this list')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Done for Client 01');
  await expect(app.role('tab', 'Upcoming 0')).toBeVisible();
  await page.reload();
  await app.openTab('Reminders');
  await expect(app.role('tab', 'Upcoming 2')).toBeVisible();
});

test('Home and Reminders roll over at midnight', async ({ app, page }) => {
  await app.start();
  await app.importFile(BOOK);
  await app.openTab('Home');
  await expect(app.button(/^Lapsed 0/)).toBeVisible();
  await page.clock.fastForward('14:00:00');
  await expect(app.button(/^Lapsed 1/)).toBeVisible();
  await expect(app.text('Sample Agent · 07 Jan 2027')).toBeVisible();
  await app.openTab('Reminders');
  await expect(app.id('reminder-card')).toHaveText([/^Client 03/]);
  await page.clock.fastForward('24:00:00');
  await expect(app.text('No dues or maturities today')).toBeVisible();
  await expect(app.role('tab', 'Overdue/Matured 4')).toBeVisible();
});

test('with notifications refused, a banner shows and the lists work', async ({ app, page }) => {
  await fakeNotifications(page, 'denied');
  await app.start();
  await app.importFile(BOOK);
  await app.openTab('Reminders');
  await app.tap('Allow notifications');
  await app.tap('Open notification settings');
  await expect(app.text(/browser’s settings/)).toBeVisible();
  await expect(app.text(/^Notifications are off/)).toBeVisible();
  await expect(app.id('reminder-card')).toHaveText([/^Client 01/]);
  await app.audit('reminders-refused');

  await page.evaluate(() => (window.Notification.permission = 'granted'));
  await page.clock.fastForward('01:00');
  await expect(app.text(/^Notifications are off/)).toBeHidden();
});

test('at the alert time the job runs, and a tap on the alert opens Reminders', async ({
  app,
  page,
}) => {
  await fakeNotifications(page, 'granted');
  await app.start({ now: '2027-01-06T08:00:00+05:30', autoSms: true });
  await app.openTab('Reminders');
  await app.tap('Allow notifications');
  await app.importFile(BOOK);
  // The job waits a second after a change.
  await page.clock.runFor(2000);
  await app.openTab('Reminders');
  await app.tap('3 SMS waiting for you');
  await expect(app.role('tab', 'Queued 3')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(app.role('tab', 'Queued 4')).toBeVisible();
  expect(await page.evaluate(() => window.shown.map(({ body }) => body))).toEqual([
    '4 premiums due (1 today, 2 overdue) · 1 birthday today',
  ]);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(app.role('heading', 'Reminders')).toBeVisible();
});

test('the outbox warns before it sends from an old sync', async ({ app, page }) => {
  await app.start({ autoSms: true });
  await app.importFile(BOOK);
  await page.clock.fastForward(8 * 24 * 3600_000);
  await app.openTab('Reminders');
  await app.tap(/SMS waiting for you/);
  await expect(app.text(/last sync was 8 days ago/)).toBeVisible();
});

test('the outbox waits offline, can be stopped, and asks after a restart', async ({
  app,
  page,
  context,
}) => {
  await app.start({ autoSms: true });
  await app.importFile(BOOK);
  await app.openTab('Reminders');
  await app.tap('4 SMS waiting for you');
  await context.setOffline(true);
  await expect(app.button('Send 4, one by one')).toBeDisabled();
  await app.audit('outbox-offline');
  await context.setOffline(false);

  await app.tap('Send 4, one by one');
  await app.tap('Yes, sent');
  await expect(app.role('tab', 'Queued 2')).toBeVisible();
  await app.audit('outbox-asking');
  await app.tap('Stop after this one');
  await app.tap('Yes, sent');
  await app.tap('Send to Client 01');
  await app.tap('No, not sent');
  await app.tap('Send 2, one by one');
  await expect(app.text('Did you send the maturity SMS to Client 04?')).toBeVisible();
  await expect.poll(app.openedLinks).toHaveLength(4);

  await page.reload();
  await app.openTab('Reminders');
  await app.tap('2 SMS waiting for you');
  await app.tap('Yes, sent');
  await expect(app.role('tab', 'Sent 3')).toBeVisible();
  expect(await app.openedLinks()).toEqual([]);

  await page.evaluate(() => void (window.open = () => null));
  await app.tap('Send');
  await expect(app.role('alert')).toContainText('No SMS app');
  await app.openTab('Failed 1');
  await expect(app.id('reminder-card')).toHaveText([/^Client 01.*try 1 of 3/]);
  await app.audit('outbox-failed');
  await app.openTab('No phone 2');
  await expect(app.id('reminder-card')).toHaveText(Array(2).fill(/No phone number/));
  await app.audit('outbox-no-phone');
  await app.tap('Skip Client 05');
  await app.tap('Add phone for Client 03');
  await app.field(/phone|mobile/i).fill('9000054321');
  await app.tap(/^Save/);
  await expect(app.role('tab', 'No phone 0')).toBeVisible();
  await app.search('rao');
  await expect(app.role('tab', 'Queued 0')).toBeVisible();
  await app.tap('Clear search');
  await expect(app.role('tab', 'Queued 1')).toBeVisible();
});
