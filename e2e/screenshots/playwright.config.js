const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const SMALL_VIEWPORT = { width: 360, height: 640 };

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.js',
  outputDir: '../../build/playwright',
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'dark' },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'small', use: { viewport: SMALL_VIEWPORT } },
    { name: 'large', use: { colorScheme: 'light', viewport: { width: 430, height: 932 } } },
    { name: 'large-text', use: { viewport: SMALL_VIEWPORT }, metadata: { fontScale: 1.3 } },
  ],
});
