const {existsSync} = require('node:fs');
const path = require('node:path');

const {defineConfig} = require('@playwright/test');

/** Return CHROMIUM_PATH, or Chromium on the PATH. If neither exists, Playwright uses its own download. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 10_000},
  use: {
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'phone', use: {viewport: {width: 390, height: 844}}},
    {name: 'desktop', use: {viewport: {width: 1440, height: 900}}},
  ],
});
