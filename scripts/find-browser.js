const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

/** Chrome or Chromium from CHROME_PATH, PATH or Playwright's own download, if there is one. */
exports.findBrowser = () => {
  if (process.env.CHROME_PATH) return process.env.CHROME_PATH;
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name))
  );
  return [...onPath, require('@playwright/test').chromium.executablePath()].find(existsSync);
};
