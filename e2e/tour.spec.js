const { test, expect, fixture } = require('./support/app');
const { openQuote } = require('./support/calculator');
const { tapDatabase } = require('./support/database');

const BOOK = fixture('books/book.csv');

/** The rows of More whose screens read the policies. */
const READERS = [
  'Premium due',
  'Lapsed policies',
  'Business insight',
  'Targets',
  'Clients',
  'NB plotter',
  'Changed since last sync',
  'SMS outbox',
  'Online utilities',
];
const OTHERS = [
  'Import or sync',
  'Find phone numbers',
  'Check my bill',
  'Backup and restore',
  'Saved quotes',
  'Brochures',
  'Commission rates',
  'Message templates',
  'Settings',
];

test('every screen, in dark mode, asks nothing of any other address', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const origins = new Set();
  context.on(
    'request',
    (request) => /^(data|about):/.test(request.url()) || origins.add(new URL(request.url()).origin)
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  const look = async (name) => {
    await expect(app.role('progressbar', 'Loading')).toHaveCount(0);
    await app.audit(`dark-${name.toLowerCase().replaceAll(' ', '-')}`);
  };
  const visit = async (name, open, inside) => {
    await (open ? open() : app.tap(name));
    await look(name);
    await inside?.();
    await app.tap('Back');
  };

  await app.start({ autoSms: true });
  await app.chooseImport(BOOK);
  await look('Summary');
  await visit('New 600');
  await app.tap('Confirm import');
  await app.tap('Done');
  await visit(
    'Policy',
    () => app.id('policy-card').first().click(),
    () => visit('Edit')
  );
  for (const tab of ['Home', 'Policies', 'Reminders', 'Calculator', 'More']) {
    await app.openTab(tab);
    await look(tab);
  }
  const deeper = {
    'Premium due': () => visit('Send one by one'),
    'Business insight': () => visit('Figure', () => app.tap(/^Total, Renewals/)),
    'Online utilities': async () => {
      await app.id('policy-card').first().click();
      await app.pickFile('Attach a file', await page.screenshot(), 'shot.png', 'image/png');
      await visit('Premium-paid statement');
      await app.tap('Back');
    },
  };
  for (const row of [...READERS, ...OTHERS]) await visit(row, undefined, deeper[row]);
  await visit(
    'Quote',
    () => openQuote(app),
    () => visit('Post with selfie')
  );
  await visit('Plan rates');
  expect([...origins]).toEqual([baseURL]);
});

test('every screen that cannot read the book says so, and offers to try again', async ({
  app,
  page,
}) => {
  await tapDatabase(page);
  await app.start();
  await app.importFile(BOOK);
  await expect(app.id('policy-card').first()).toBeVisible();
  await page.evaluate(() => window.sqlite.exec('alter table policies rename to elsewhere'));
  await page.reload();
  const fails = async (name) => {
    await expect(app.text('This could not be loaded')).toBeVisible();
    await expect(app.button('Try again')).toBeVisible();
    await app.audit(`failing-${name.toLowerCase().replaceAll(' ', '-')}`);
  };
  for (const tab of ['Home', 'Reminders']) {
    await app.openTab(tab);
    await fails(tab);
  }
  await app.openTab('More');
  for (const row of READERS) {
    await app.tap(row);
    await fails(row);
    await app.tap('Back');
  }
});
