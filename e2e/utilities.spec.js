const { test, expect, csvOf, fixture } = require('./support/app');

const PORTAL = 'https://portal.test/login';

/** Opens Client 02's utilities, with the portal and the enquiry number set to stand-ins. */
async function openUtilities(app) {
  await app.start();
  await app.importFile(csvOf([{}, { Phone: '9000012345' }]));
  await app.openTab('More');
  await app.tap('Settings');
  await app.fill({ 'Portal address': PORTAL, 'Enquiry number': '00000' });
  await app.tap('Save');
  await app.tap('Dismiss');
  await app.tap('Back');
  await app.tap('Online utilities');
  await app.search('000002');
  await expect(app.id('policy-card')).toHaveCount(1);
  await app.tap(/^Client 02/);
}

test('the portal opens with the number copied, and its result is kept', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route(PORTAL, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Stand-in portal</h1><p>Loan: 12,000</p>' })
  );
  await openUtilities(app);
  await app.role('radio', 'Loan values').click();
  await app.audit('utilities');
  await app.tap('Ask by SMS');
  await app.tap('Open portal');
  await expect.poll(app.openedLinks).toEqual(['sms:00000?body=ASKLIC%20200000002%20LOAN', PORTAL]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('200000002');
  await app.tap('Dismiss');

  const portal = await context.newPage();
  await portal.goto(PORTAL);
  const screenshot = await portal.screenshot();
  await portal.close();
  await app.pickFile('Attach a file', screenshot, 'shot.png', 'image/png');
  await app.tap('Loan values');
  await expect(app.role('img', 'Loan values')).toBeVisible();
  await app.audit('attachment-picture');
  const box = () => app.role('img', 'Loan values').boundingBox();
  const whole = await box();
  await app.tap('Zoom in');
  await expect.poll(async () => (await box()).width).toBe(2 * whole.width);
  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(350, 250, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await box()).x).toBe(whole.x);
  await app.tap('Zoom out');
  await expect.poll(box).toEqual(whole);
  expect(await app.download('Share')).toEqual(screenshot);
  expect(await app.printed('Print')).toContain(screenshot.toString('base64'));
  await app.tap('Delete this file');
  await app.tap('Delete');
  await expect(app.text(/^None yet/)).toBeVisible();
});

test('a status enquiry can be forwarded for the client to send', async ({ app }) => {
  await openUtilities(app);
  await app.role('radio', 'Policy status').click();
  await app.tap('Forward to the client');
  await app.audit('forward-enquiry');
  await app.tap('WhatsApp');
  await expect
    .poll(async () => (await app.openedLinks()).map(decodeURIComponent))
    .toEqual([expect.stringMatching(/919000012345.*00000.*ASKLIC 200000002 PREMIUM/s)]);
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Back');
  await app.openTab('Policies');
  await app.tap(/^Client 02/);
  await expect(app.text(/WhatsApp today/)).toBeVisible();
});

test('a PDF outlives a restart, and other files are refused', async ({ app, page }) => {
  const pdf = fixture('imports/refuse-document.pdf');
  await openUtilities(app);
  await app.pickFile('Attach a file', 'plain words', 'notes.pdf', 'application/pdf');
  await expect(app.text(/^Only a PDF or a PNG/)).toBeVisible();
  await app.audit('utilities-refused');
  await app.pickFile('Attach a file', pdf, 'statement.pdf', 'application/pdf');
  await expect(app.text(/^PDF · 06 Jan 2027/)).toBeVisible();

  await page.reload();
  await app.openTab('Policies');
  await app.tap(/^Client 02/);
  await app.tap('1 saved result');
  await app.tap('Premium-paid statement');
  await app.tap('View PDF');
  await app.audit('attachment-pdf');
  const [address] = await app.openedLinks();
  expect(await page.evaluate(async (url) => (await fetch(url)).text(), address)).toBe(String(pdf));
  expect(await app.download('Share')).toEqual(pdf);
});
