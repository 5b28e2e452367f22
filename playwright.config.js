const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./test/support/findChromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  // The development build reports React's warnings, and any console error fails a test.
  metadata: { buildMode: 'development' },
  globalSetup: require.resolve('./test/support/buildBrowserApp'),
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
