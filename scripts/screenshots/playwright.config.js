const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.js',
  metadata: { buildMode: 'production' },
};
