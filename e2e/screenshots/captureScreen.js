import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const SETTLE_DURATION_MS = 350;

// Runs in the page. Imitates the phone's text size setting, which a browser does not have.
function scaleText(fontScale) {
  const unscaledSelector = '[aria-hidden="true"], [role="img"], [data-testid^="fixed-size"]';
  const elements = [...document.querySelectorAll('div[dir], h1, input, textarea')].filter(
    element => !element.closest(unscaledSelector),
  );
  for (const element of elements) {
    element.dataset.baseFontSize ??= parseFloat(getComputedStyle(element).fontSize);
    element.style.fontSize = `${element.dataset.baseFontSize * fontScale}px`;
  }
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 240)} ${node.failureSummary}`),
    );
}

/** Saves the screen as `<project>/<name>.png` and checks it with axe-core. */
export async function captureScreen(page, name) {
  const { name: projectName, metadata } = test.info().project;
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (metadata.fontScale) {
    await page.evaluate(scaleText, metadata.fontScale);
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`) });
  expect.soft(await listSeriousViolations(page), `axe-core findings on ${name}`).toEqual([]);
}
