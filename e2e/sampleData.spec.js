import { getButton, getText, openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

test('the sample data button is hidden at phone width', async ({ page }) => {
  await openApp(page);

  await expect(getButton(page, 'Load sample data')).toBeHidden();
});

test('sample data loaded in a wide window shows at once and after a restart', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openApp(page);

  await tapButton(page, 'Load sample data');

  await expect(getText(page, 'Neon Kart Cup')).toBeVisible();
  await restartApp(page);
  await expect(getText(page, 'Neon Kart Cup')).toBeVisible();
});
