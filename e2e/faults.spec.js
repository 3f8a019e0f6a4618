const { inventedBook, seededRandom } = require('../__tests__/support/invented-book');
const { test, expect, App, NOW, csvOf } = require('./support/app');
const { tapDatabase } = require('./support/database');

const sql = (page, statements) => page.evaluate((text) => window.sqlite.exec(text), statements);
const BEFORE = inventedBook(300, 1, new Date(NOW));
const LARGER = inventedBook(8000, 2, new Date(NOW));

async function exported(app) {
  await app.openTab('Policies');
  await expect(app.id('policy-card').first()).toBeVisible();
  await app.tap('Import and export');
  return String(await app.download('Export this view'));
}

test.beforeEach(({ page }) => tapDatabase(page));

test('closed at 20 random moments of an import, the book is the old one or the new one', async ({
  app,
  page,
}) => {
  test.setTimeout(600_000);
  await app.start();
  await app.importFile(BEFORE);
  const old = await exported(app);
  await app.chooseImport(LARGER);
  await expect(app.button('Confirm import')).toBeVisible();
  await page.evaluate(() => {
    window.sqlite.onStatement = (source) => {
      if (source === 'COMMIT') window.committedAt ??= performance.now();
      else if (source.startsWith('BEGIN')) window.begunAt ??= performance.now();
    };
  });
  await app.tap('Confirm import');
  await app.tap('Done');
  const span = await page.evaluate(() => window.committedAt - window.begunAt);
  const whole = await exported(app);

  const random = seededRandom(20270106);
  let found = whole;
  let interrupted = 0;
  for (let attempt = 0; attempt < 20; attempt++) {
    if (found === whole) {
      await app.tap('Import and export');
      await app.tap('Changed since last sync');
      await app.tap('Undo this sync');
      await app.tap('Undo sync');
      await app.tap('Done');
    }
    await app.chooseImport(LARGER);
    // A small cache makes SQLite write to the file before the commit, as a larger import would.
    await sql(page, 'pragma cache_size = 20');
    const reloaded = page.waitForEvent('load');
    await page.evaluate(
      (wait) => {
        window.sqlite.onStatement = (source) => {
          if (!source.startsWith('BEGIN')) return;
          window.sqlite.onStatement = undefined;
          setTimeout(() => location.reload(), wait);
        };
      },
      random() * span * 1.2
    );
    await app.button('Confirm import').dispatchEvent('click');
    await reloaded;
    found = await exported(app);
    expect(found === old || found === whole, `attempt ${attempt}`).toBe(true);
    if (found === old) interrupted++;
  }
  expect(interrupted).toBeGreaterThan(0);
});

test('Cancel while saving leaves the book as it was', async ({ app, page }) => {
  await app.start();
  await app.importFile(BEFORE);
  const old = await exported(app);
  await app.chooseImport(LARGER);
  await page.evaluate(() => {
    window.sqlite.onStatement = (source) => {
      if (source.startsWith('insert into "policies"'))
        document.querySelector('[aria-label=Cancel]').click();
    };
  });
  await app.tap('Confirm import');
  await app.tap('Back');
  expect(await exported(app)).toBe(old);
});

test('a full disk gets a clear message, loses nothing, and the import can be tried again', async ({
  app,
  page,
}) => {
  await app.start();
  await app.importFile(BEFORE);
  await app.chooseImport(LARGER);
  await sql(page, 'pragma max_page_count = 80');
  await app.tap('Confirm import');
  await expect(app.role('alert')).toContainText(/storage may be full.*Nothing was changed/);
  await app.audit('import-disk-full');
  await sql(page, 'pragma max_page_count = 100000');
  await app.tap('Confirm import');
  await expect(app.role('tab', 'New 8,000')).toBeVisible();
  await app.tap('Done');
  await expect(app.text(/^8,300 policies/)).toBeVisible();
});

test('a list that cannot be read says so and can be tried again', async ({ app, page }) => {
  await app.start();
  await app.importFile(csvOf([{}]));
  await expect(app.id('policy-card')).toHaveCount(1);
  await sql(page, 'alter table policies rename to elsewhere');
  await app.search('client');
  await expect(app.text('This could not be loaded')).toBeVisible();
  await app.audit('policies-failing');
  await sql(page, 'alter table elsewhere rename to policies');
  await app.tap('Try again');
  await expect(app.id('policy-card')).toHaveCount(1);
});

test('a screen that fails to draw offers a retry', async ({ app, page }) => {
  await app.start();
  await app.importFile(csvOf([{}]));
  await expect(app.id('policy-card')).toHaveCount(1);
  await sql(page, "update policies set base_status = 'Unheard of'");
  await app.search('client');
  await expect(app.text('This screen could not be shown')).toBeVisible();
  await app.audit('crash');
  await sql(page, "update policies set base_status = 'InForce'");
  await app.tap('Try again');
  await app.openTab('Policies');
  await expect(app.id('policy-card')).toHaveCount(1);
});

test('a book from a newer version is refused', async ({ app, page }) => {
  await app.start();
  await sql(page, 'pragma user_version = 999');
  await page.reload();
  await expect(app.text(/saved by a newer version/)).toBeVisible();
  await app.audit('newer-book');
});

test('a second tab says that the book is open elsewhere, and opens it once the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  await app.importFile(csvOf([{}]));
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.text(/open in another tab/)).toBeVisible();
  await page.close();
  await second.tap('Try again');
  await second.openTab('Policies');
  await expect(second.id('policy-card')).toHaveCount(1);
});

for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Asia/Kolkata', '+05:30'],
  ['Pacific/Kiritimati', '+14:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('dates stay as written, and an open list rolls over at local midnight', async ({
      app,
      page,
    }) => {
      await app.start({ now: `2027-01-06T23:50:00${offset}` });
      await app.importFile(
        csvOf([{ DOB: '34699', DOC: '2020-07-06T00:00:00Z', FUP: '06/07/2026' }])
      );
      await expect(app.text(/Synced 06 Jan 2027/)).toBeVisible();
      await expect(app.id('policy-card')).toHaveText(/In force.*FUP 06 Jul 2026/);
      await page.clock.fastForward('11:00');
      await expect(app.id('policy-card')).toHaveText(/Lapsed.*FUP 06 Jul 2026/);
      await app.id('policy-card').click();
      await expect(app.text('31 Dec 1994')).toBeVisible();
    });
  });
}
