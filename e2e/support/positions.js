import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { getButton, tapButton } from './app';
import { dragVertically, getCenter } from './touch';

export function getFinishReview(page) {
  return page.getByRole('dialog', { name: /^Finish .*\?$/ });
}

export async function openFinishReview(page) {
  await tapButton(page, 'Finish event');
  await expect(getFinishReview(page)).toBeVisible();
}

/** Finishes an event without unresolved ties from Live Control, which opens Results. */
export async function finishEvent(page) {
  await openFinishReview(page);
  await tapButton(getFinishReview(page), 'Finish');
  await expect(getFinishReview(page)).toBeHidden();
}

export async function openPositions(page) {
  await tapButton(page, 'Positions');
  await expect(getButton(page, 'Auto-order')).toBeVisible();
}

export function getPositionRow(page, name) {
  return getButton(page, new RegExp(`^P\\d+, ${escapeRegExp(name)}, `));
}

export function getDragHandle(page, name) {
  return getPositionRow(page, name).locator('..').getByTestId('drag-handle');
}

/** Drags an entrant's row by its handle onto the row of `targetName`. */
export async function dragEntrant(page, name, targetName) {
  const start = await getCenter(getPositionRow(page, name));
  const target = await getCenter(getPositionRow(page, targetName));
  await dragVertically(page, getDragHandle(page, name), target.y - start.y);
}

/** Expects the first rows of the position editor to be `names`, numbered from P1. */
export async function expectPositions(page, names) {
  for (const [index, name] of names.entries()) {
    await expect(getButton(page, /^P\d+, /).nth(index)).toHaveAccessibleName(
      new RegExp(`^P${index + 1}, ${escapeRegExp(name)}, `),
    );
  }
}
