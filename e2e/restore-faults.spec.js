const { isDeepStrictEqual } = require('node:util');
const fc = require('fast-check');
const { test, expect, csvOf, App } = require('./support/app');
const { chooseBackup, contentsOf, openFromMore, plainBackup } = require('./support/backup');

const SEED = Number(process.env.SEED ?? 20270106);

/** Two backups of one size that differ in every policy. Ends on the Backup screen, with the second. */
async function twoBooks(app) {
  const sync = (Premium) => app.importFile(csvOf(Array(1500).fill({ Premium })));
  await app.start({ now: null });
  await sync(1000);
  const books = [];
  for (const premium of [2000, 3000]) {
    if (books.length > 0) await app.tap('Back');
    await sync(premium);
    await openFromMore(app, 'Backup and restore');
    const zip = await plainBackup(app);
    books.push({ zip, contents: contentsOf(zip) });
  }
  return books;
}

/**
 * Lets only this many more of SQLite's writes reach the disk, which is then exactly as a kill at
 * that moment would leave it. A timer could not hit the few milliseconds of a commit.
 */
async function stopDiskAfter(page, allowed) {
  const [worker] = page.workers();
  await worker.evaluate((most) => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    globalThis.writes = 0;
    for (const name of ['write', 'truncate']) {
      const real = prototype[name];
      prototype[name] = function (...args) {
        if (++globalThis.writes > most) throw new Error('The app was closed');
        return real.apply(this, args);
      };
    }
  }, allowed);
  return () => worker.evaluate(() => globalThis.writes);
}

async function restore(app, zip) {
  await chooseBackup(app, zip);
  await app.tap('Replace everything');
  await app
    .text(/^Backup restored/)
    .or(app.role('alert'))
    .waitFor();
}

/** Which of these books the app holds, to the last row, or -1 for none of them. */
async function bookHeld(app, books) {
  const held = contentsOf(await plainBackup(app));
  return books.findIndex(({ contents }) => isDeepStrictEqual(contents, held));
}

test('closed at 20 random moments in a restore, the app opens one whole book', async ({
  app: first,
  context,
}) => {
  test.slow();
  let app = first;
  const books = await twoBooks(app);
  const countWrites = await stopDiskAfter(app.page, Infinity);
  await restore(app, books[0].zip);
  const writes = await countWrites();
  await app.tap('Dismiss');

  let held = 0;
  const outcomes = new Set();
  // Twenty moments among the writes, then one after the last.
  const percents = [...fc.sample(fc.noBias(fc.nat(100)), { seed: SEED, numRuns: 20 }), 200];
  for (const percent of percents) {
    const moment = Math.round((writes * percent) / 100);
    await stopDiskAfter(app.page, moment);
    await restore(app, books[1 - held].zip);
    await app.page.close();

    app = new App(await context.newPage());
    await app.page.goto('/');
    await openFromMore(app, 'Backup and restore');
    const now = await bookHeld(app, books);
    expect(now, `closed after write ${moment} of ${writes}`).not.toBe(-1);
    outcomes.add(now === held ? 'kept' : 'restored');
    held = now;
  }
  expect(outcomes).toEqual(new Set(['kept', 'restored']));
});

test('a full disk keeps the old book, and a double tap then restores once', async ({
  app,
  page,
  context,
  baseURL: origin,
}) => {
  const books = await twoBooks(app);
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await chooseBackup(app, books[0].zip);
  await app.tap('Replace everything');
  await expect(app.role('alert')).toHaveText(/storage may be full.*Nothing was changed/);
  await app.audit('restore-full-disk');
  await app.tap('Cancel');
  expect(await bookHeld(app, books)).toBe(1);

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await chooseBackup(app, books[0].zip);
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    window.restores = 0;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (/drop table "policies"/.test(message.data?.source)) window.restores += 1;
      postMessage.call(this, message, ...rest);
    };
  });
  await app.button('Replace everything').dblclick();
  await expect(app.text('Backup restored, with 1,500 policies.')).toBeVisible();
  await app.tap('Dismiss');
  expect(await bookHeld(app, books)).toBe(0);
  expect(await page.evaluate(() => window.restores)).toBe(1);
});
