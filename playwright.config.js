const { defineConfig } = require('@playwright/test');
const { findBrowser } = require('./scripts/find-browser');

const port = process.env.E2E_PORT ?? '4748';

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 780 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: { command: `node bin/serve.mjs --port ${port}`, url: `http://127.0.0.1:${port}` },
});
