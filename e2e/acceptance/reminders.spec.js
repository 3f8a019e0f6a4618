const { test, expect, csvOf } = require('../support/app');

test('6. Reminder buckets', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf(['05/01/2027', '06/01/2027', '09/01/2027'].map((FUP) => ({ FUP }))));
  await app.openTab('Reminders');
  for (const [tab, row] of [
    ['Overdue/Matured 1', /^Client 01Overdue05 Jan 2027.*₹9,000\.00/],
    ['Today 1', /^Client 02Due06 Jan 2027/],
    ['Upcoming 1', /^Client 03Due09 Jan 2027/],
  ]) {
    await app.openTab(tab);
    await expect(app.id('reminder-card')).toHaveText([row]);
  }
});

test('7. Auto-SMS sends once', async ({ app, page }) => {
  await app.start({ autoSms: true });
  await app.importFile(csvOf([{ FUP: '10/01/2027', Phone: '9000012345' }]));
  await app.openTab('Reminders');
  await app.tap('1 SMS waiting for you');
  await app.tap('Send');
  await app.tap('Yes, sent');
  await expect(app.role('tab', 'Sent 1')).toBeVisible();

  // The job runs again at the next alert time. A second due, new tomorrow, shows that it has.
  await app.tap('Back');
  await app.importFile(csvOf([{ 'Policy No': '200000002', FUP: '22/01/2027' }]));
  await page.clock.fastForward('24:00:00');
  await app.openTab('Reminders');
  await app.tap('SMS outbox');
  await expect(app.role('tab', 'No phone 1')).toBeVisible();
  await expect(app.role('tab', 'Queued 0')).toBeVisible();
  await app.openTab('Sent 1');
  await expect(app.id('reminder-card')).toHaveText([/200000001.*SMS sent 06 Jan 2027/]);
  expect(await app.openedLinks()).toEqual([expect.stringMatching(/^sms:\+919000012345\?body=/)]);
});

test('9. Lapse', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf([{ DOC: '06/05/2020', FUP: '06/05/2026' }, {}]));
  await app.openTab('Home');
  await app.tap(/^Lapsed 1/);
  // One installment of ₹9,000 in policy year 7, at 5%.
  await expect(app.id('lapsed-card')).toHaveText([/^Client 01.*8 months unpaid₹450\.00 lost/s]);
  await expect(app.text('₹450.00')).toBeVisible();
  await app.audit('lapsed');
  await app.tap('Invite Client 01 to revive');
  await expect(app.role('textbox').first()).toHaveValue(/reviv/);
});

test('11. Birthday', async ({ app }) => {
  await app.start();
  await app.importFile(csvOf([{ DOB: '06/01/1980' }, { DOB: '08/01/1990' }]));
  await app.openTab('Reminders');
  await app.openTab('Birthday 2');
  await expect(app.role('tab', 'Today 1')).toHaveAttribute('aria-selected', 'true');
  await expect(app.id('reminder-card')).toHaveText([/^Client 01Birthday06 Jan 2027 · Turns 47/]);
  await app.openTab('Upcoming 1');
  await expect(app.id('reminder-card')).toHaveText([/^Client 02Birthday08 Jan 2027/]);
});
