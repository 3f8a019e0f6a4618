const { test, expect } = require('./support/app');
const { openQuote } = require('./support/calculator');
const { launchOptions } = require('../playwright.config').use;

// Chromium's test pattern stands in for the camera, and anything not granted is refused.
test.use({
  launchOptions: {
    ...launchOptions,
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  },
});

test('a refused camera is explained, and an allowed one makes a post', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  await openQuote(app, { name: 'Asha Rao' });
  await app.tap('Post with selfie');
  await expect(app.text('The camera is not allowed')).toBeVisible();
  await app.audit('selfie-refused');

  await context.grantPermissions(['camera']);
  await app.tap('Try again');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await app.audit('selfie-camera');
  await app.tap('Take selfie');
  const post = app.id('selfie-post');
  await expect(post).toHaveText(/Yearly premium \(Indicative\)₹8,497\.00[^]*Sample Agent/);
  await expect(post).not.toContainText('Asha');
  await expect(page.locator('video')).toHaveCount(0);
  await app.audit('selfie-preview');

  const picture = await app.download('Share picture');
  const { width, height } = await post.boundingBox();
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect([picture.readUInt32BE(16), picture.readUInt32BE(20)]).toEqual([width, height]);
});
