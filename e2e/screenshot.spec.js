import { readFile } from 'node:fs/promises';
import { buildEventCollections } from '../test/builders';
import { expectToast, getButton, getText, openApp, tapButton } from './support/app';
import { resumeEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { buildLargeRace, KART_CUP } from './support/resultEvents';
import { openFinishedResults } from './support/results';

const PNG_WIDTH_OFFSET = 16;

async function openPoster(page, options) {
  await openFinishedResults(page, options);
  await tapButton(page, 'Screenshot');
}

async function openLivePoster(page, collections) {
  await openApp(page, { collections });
  await resumeEvent(page);
  await tapButton(page, 'Screenshot');
}

function getPoster(page) {
  return page.getByTestId('fixed-size-poster');
}

/** Returns an array that receives every later download. The preview saves and shares that way. */
function collectDownloads(page) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  return downloads;
}

async function expectFileNames(downloads, expectedNames) {
  await expect
    .poll(() => downloads.map(download => download.suggestedFilename()))
    .toEqual(expectedNames);
}

async function readDownload(download) {
  return readFile(await download.path());
}

test('acceptance 9: a denied photo permission shows a toast and offers sharing', async ({
  page,
}) => {
  await openPoster(page, KART_CUP);
  const downloads = collectDownloads(page);
  page.once('dialog', dialog => dialog.dismiss());

  await tapButton(page, 'Save to photos');

  await expectToast(page, 'needs permission to save to your photos');
  await expect(getButton(page.getByRole('status'), 'Settings')).toBeVisible();
  await tapButton(page, 'Share instead');
  await expectToast(page, 'Image shared');
  await expectFileNames(downloads, ['Friday-Kart-Cup-results.png']);
});

test('Save to photos stores a PNG of the unscaled poster', async ({ page }) => {
  await openPoster(page, KART_CUP);
  const downloadPromise = page.waitForEvent('download');
  page.once('dialog', dialog => dialog.accept());

  await tapButton(page, 'Save to photos');

  await expectToast(page, 'Saved to photos');
  const bytes = await readDownload(await downloadPromise);
  expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1200);
});

test('the pages of a large field show every entrant once and in order', async ({ page }) => {
  const race = buildLargeRace(45, 4);
  await openPoster(page, race);
  const names = [];

  for (const pageNumber of [1, 2, 3]) {
    if (pageNumber > 1) {
      await tapButton(page, 'Next image');
    }
    await expect(getText(page, `${pageNumber} of 3`)).toBeVisible();
    names.push(...(await getPoster(page).getByTestId('result-name').allTextContents()));
  }

  expect(names).toEqual(race.players);
});

test('Share all captures a different image for each page of a large field', async ({ page }) => {
  await openPoster(page, buildLargeRace(45, 4));
  const downloads = collectDownloads(page);

  await tapButton(page, 'Share all');

  await expectFileNames(
    downloads,
    [1, 2, 3].map(number => `Hot-Lap-Open-results-${number}-of-3.png`),
  );
  const images = await Promise.all(downloads.map(readDownload));
  expect(new Set(images.map(bytes => bytes.toString('base64'))).size).toBe(3);
});

test('the poster of a live event says Provisional and has no medal', async ({ page }) => {
  await openLivePoster(page, buildEventCollections({ ...KART_CUP, status: 'live' }));

  await expect(getPoster(page)).toContainText('Provisional results');
  await expect(getPoster(page).getByLabel(/gold/)).toHaveCount(0);
});

test('the poster contains no contact note', async ({ page }) => {
  const collections = buildEventCollections({ ...KART_CUP, status: 'live' });
  collections.participants[0].contactNote = 'mika@example.com';

  await openLivePoster(page, collections);

  await expect(getPoster(page)).toContainText('Mika Tanaka');
  await expect(getPoster(page)).not.toContainText('mika@example.com');
});
