const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const phoneSizes = require('./dev/phoneSizes.json');
const { getChromiumLaunchOptions } = require('./dev/previewServer/chromium');

// Workers inherit the id. Playwright empties outputDir, so overlapping runs each need their own.
process.env.TEST_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  testDir: 'tests/e2e',
  outputDir: path.join(__dirname, 'test-results', process.env.TEST_RUN_ID),
  globalSetup: require.resolve('./tests/support/browser/globalSetup'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 180000,
  expect: { timeout: 30000 },
  use: {
    actionTimeout: 30000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Los_Angeles',
    viewport: phoneSizes[390],
  },
});
