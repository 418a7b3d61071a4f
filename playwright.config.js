const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./e2e/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4391);
const baseURL = `http://127.0.0.1:${port}`;
const VITE_OPTIONS = '--config dev/vite.config.mjs --mode development --logLevel error';

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  // Touch gestures have real time limits, which a stalled machine can exceed.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
  // A development build keeps React's warnings, which the tests treat as failures.
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${port} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    timeout: 240_000,
  },
});
