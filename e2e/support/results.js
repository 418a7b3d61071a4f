import { expect } from '@playwright/test';
import sortBy from 'lodash/sortBy';
import { buildEventCollections } from '../../test/builders';
import { expectToast, getText, openApp, openTab, tapButton, tapDialogButton } from './app';
import { openEvent, openResults } from './events';

/** Starts the app with one finished event, built from `options`, and opens its Results. */
export async function openFinishedResults(page, options) {
  const collections = buildEventCollections({ ...options, status: 'finished' });
  await openApp(page, { collections });
  await openResults(page, collections.events[0].event.name);
}

/** Starts the app with one event, built from `options`, and opens Event Detail's Results tab. */
export async function openResultsTab(page, options) {
  const collections = buildEventCollections(options);
  await openApp(page, { collections });
  await openEvent(page, collections.events[0].event.name);
  await openTab(page, 'Results');
}

// Runs in the page. Scrolls through the virtualized table and collects each row that it mounts.
async function collectRows(listElement) {
  const namesByLabel = new Map();
  const initialScrollTop = listElement.scrollTop;
  for (let offset = 0; offset < listElement.scrollHeight; offset += listElement.clientHeight / 2) {
    listElement.scrollTop = offset;
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 120));
    for (const row of listElement.querySelectorAll('[data-testid="result-row"]')) {
      const name = row.querySelector('[data-testid="result-name"]').textContent;
      namesByLabel.set(row.getAttribute('aria-label'), name);
    }
  }
  listElement.scrollTop = initialScrollTop;
  return [...namesByLabel];
}

function getResultRows(page) {
  return page.getByRole('group').and(page.getByTestId('result-row'));
}

function parsePoints(label) {
  const match = / ([\d,]+) points?$/.exec(label);
  return match && Number(match[1].replace(',', ''));
}

/** Locates the mounted row of the entrant `name` in the focused screen's results table. */
export function getResultRow(page, name) {
  return getResultRows(page).filter({ has: page.getByText(name, { exact: true }) });
}

/**
 * Reads the results table of Results or Event Detail as `[{ position, name, medal, points, label }]`.
 * `medal` is gold, silver, bronze or null, and `label` is the row's accessibility label.
 */
export async function readResults(page) {
  const list = page.getByTestId('results-list').filter({ has: getResultRows(page) });
  const rows = (await list.evaluate(collectRows)).map(([label, name]) => ({
    position: Number(/^Position (\d+)/.exec(label)[1]),
    name,
    medal: /^Position \d+, (gold|silver|bronze) medal/.exec(label)?.[1] ?? null,
    points: parsePoints(label),
    label,
  }));
  return rows.sort((first, second) => first.position - second.position);
}

/** Expects one table row per item of `expectedRows`, each with the fields that the item lists. */
export async function expectResults(page, expectedRows) {
  await expect.poll(() => readResults(page)).toMatchObject(expectedRows);
}

export async function expectResultOrder(page, expectedNames) {
  await expectResults(
    page,
    expectedNames.map(name => ({ name })),
  );
}

/** Expects the rows of any view to be drawn in the order of `expectedNames`, top to bottom. */
export async function expectVerticalOrder(page, expectedNames) {
  async function readOrder() {
    // A name's last match is its row: the podium precedes the table.
    const boxes = await Promise.all(
      expectedNames.map(async name => ({
        name,
        ...(await getText(page, name).last().boundingBox()),
      })),
    );
    return sortBy(boxes, 'y').map(box => box.name);
  }
  await expect.poll(readOrder).toEqual(expectedNames);
}

export async function chooseResultsAction(page, label) {
  await tapButton(page, 'Results actions');
  await tapButton(page, new RegExp(`^${label}`));
}

/** Reopens the event from Results, which leads to Live Control. */
export async function reopenEvent(page) {
  await chooseResultsAction(page, 'Reopen event');
  await tapDialogButton(page, 'Reopen');
  await expectToast(page, 'Event reopened');
}
