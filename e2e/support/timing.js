import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { buildEventCollections } from '../../test/builders';
import { getButton, openApp, tapButton } from './app';
import { resumeEvent } from './events';

export function getSheet(page) {
  return page.getByRole('dialog');
}

function getButtonByPrefix(page, prefix) {
  return getButton(page, new RegExp(`^${escapeRegExp(prefix)}`));
}

/** Locates a grid cell. Omit `lap` in a score event. */
export function getCell(page, name, { round = 1, lap }) {
  return getButtonByPrefix(
    page.getByTestId('grid-columns'),
    `${name}, round ${round}, ${lap ? `lap ${lap},` : ''}`,
  );
}

/** Locates the grid's cell with an entrant's position, name and total. */
export function getEntrantCell(page, name) {
  return getButtonByPrefix(page.getByTestId('grid-rows'), `${name}, position `);
}

export async function tapDigits(page, digits) {
  for (const digit of digits) {
    await tapButton(getSheet(page), digit);
  }
}

/** Enters one time such as "01:07.500" through the text field, and closes the sheet. */
export async function enterLapTime(page, name, cell, timeText) {
  await getCell(page, name, cell).tap();
  await getSheet(page).getByRole('textbox').fill(timeText);
  await tapButton(getSheet(page), 'Save');
  await expect(getSheet(page)).toBeHidden();
}

/** Types each of `texts` and Enter, from the given cell until the round has no empty cell. */
export async function fillRound(page, name, cell, texts) {
  await getCell(page, name, cell).tap();
  await expect(getSheet(page).getByRole('textbox')).toBeFocused();
  for (const text of texts) {
    await page.keyboard.type(`${text}\n`);
  }
  await expect(getSheet(page)).toBeHidden();
}

export async function closeSheet(page) {
  await getButton(page, 'Close sheet').tap({ position: { x: 4, y: 4 } });
  await expect(getSheet(page)).toBeHidden();
}

export async function setEntrantStatus(page, name, statusCode) {
  await getEntrantCell(page, name).tap();
  await tapButton(getSheet(page), statusCode);
  await closeSheet(page);
}

/** Opens Live Control for a live event built from the options of buildEventCollections. */
export async function openLiveControl(page, eventOptions) {
  await openApp(page, { collections: buildEventCollections({ status: 'live', ...eventOptions }) });
  await resumeEvent(page);
}
