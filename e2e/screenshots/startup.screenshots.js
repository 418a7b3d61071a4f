import { getText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('loading', async ({ page }) => {
  // A request that never completes keeps the database from opening.
  await page.addInitScript(() => {
    indexedDB.open = () => ({});
  });
  await page.goto('/');
  await expect(getText(page, 'Loading your events')).toBeVisible();
  await captureScreen(page, 'startup-loading');
});

test('database error', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Injected open failure');
    };
  });
  await page.goto('/');
  await expect(getText(page, 'Couldn’t open your data')).toBeVisible();
  await captureScreen(page, 'startup-database-error');
});
