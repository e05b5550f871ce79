const { defineConfig } = require('@playwright/test');
const e2eConfig = require('../../playwright.config');

module.exports = defineConfig(e2eConfig, {
  testDir: '.',
  testMatch: '*.screenshots.js',
  globalSetup: [e2eConfig.globalSetup, require.resolve('../support/seedSetup')],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en', metadata: { colorSchemes: ['light', 'dark'] } },
    {
      name: 'fr',
      grep: /@fr/,
      metadata: { colorSchemes: ['light'] },
      use: { locale: 'fr-FR', viewport: { width: 320, height: 568 } },
    },
    {
      name: 'fr-large',
      grep: /@fr/,
      metadata: { colorSchemes: ['light'] },
      use: { locale: 'fr-FR', fontScale: 2 },
    },
  ],
});
