import { buildEventCollections, buildLapTimes } from '../test/builders';
import { expectToast, openApp } from './support/app';
import { downloadSharedFile } from './support/backup';
import { createEvent, openResults, startEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { finishEvent } from './support/positions';
import { addPlayers } from './support/roster';
import { fillRound } from './support/timing';

// An A4 page without its 36 pt margins, in CSS pixels.
const PRINTABLE_AREA = { width: 697, height: 1027 };

/** Opens the report, which the preview shares as HTML, in a page the size of its printable area. */
async function openReport(browser, markup) {
  const reportPage = await browser.newPage({
    viewport: PRINTABLE_AREA,
    isMobile: false,
    offline: true,
  });
  await reportPage.setContent(markup);
  return reportPage;
}

test('acceptance 8: the flow from a new event to its PDF works offline', async ({
  page,
  context,
  browser,
}) => {
  await openApp(page);
  // A phone has its fonts installed with the app; the preview fetches each one on first use.
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await context.setOffline(true);

  await createEvent(page, { name: 'Friday Kart Cup', rounds: 1, laps: 1 });
  await addPlayers(page, ['Mika', 'Zoë', 'Kofi']);
  await startEvent(page);
  await fillRound(page, 'Mika', { lap: 1 }, ['108000', '107500', '109250']);
  await finishEvent(page);
  const { fileName, text } = await downloadSharedFile(page, 'Export PDF');

  await expectToast(page, 'PDF exported');
  expect(fileName).toBe('Friday-Kart-Cup-results.html');
  const reportPage = await openReport(browser, text);
  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText('Friday Kart Cup');
  await expect(reportPage.getByRole('row').nth(1).getByRole('cell')).toHaveText([
    '1',
    'Zoë',
    '1',
    '01:07.500',
    '01:07.500',
    '',
    '25',
  ]);
  await reportPage.close();
});

test('the report fits the page width with the longest names and times', async ({
  page,
  browser,
}) => {
  const name = 'W'.repeat(60);
  const players = ['M'.repeat(40), 'W'.repeat(40)];
  const timing = {
    [players[0]]: {
      lapTimes: buildLapTimes(Array(8).fill(5_999_998)),
      penaltyMs: 3_600_000,
      penaltyReason: name,
    },
  };
  const teams = { ['O'.repeat(40)]: players };
  await openApp(page, {
    collections: buildEventCollections({
      name,
      status: 'finished',
      laps: 8,
      notes: 'W'.repeat(500),
      teams,
      timing,
    }),
  });
  await openResults(page, name);

  const reportPage = await openReport(browser, (await downloadSharedFile(page, 'Export PDF')).text);

  await expect(reportPage.locator('html')).toHaveJSProperty('scrollWidth', PRINTABLE_AREA.width);
  await reportPage.close();
});
