const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: __dirname,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
