const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
  },
});
