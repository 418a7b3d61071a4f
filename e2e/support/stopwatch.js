import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { advanceClock, expectToast, getButton, tapButton } from './app';

export async function openStopwatch(page) {
  await tapButton(page, 'Stopwatch');
  await expect(page.getByRole('timer')).toBeVisible();
}

export function getTile(page, name) {
  return getButton(page, new RegExp(`^${escapeRegExp(name)}, P\\d+, `));
}

export async function startAll(page) {
  await tapButton(page, 'Start all');
  await expectToast(page, 'Clock started');
}

/** Moves the clock on by `elapsedMs`, then taps the entrant's tile. */
export async function recordLap(page, name, elapsedMs) {
  await advanceClock(page, elapsedMs);
  const previousLabel = await getTile(page, name).getAttribute('aria-label');
  await getTile(page, name).tap();
  await expect(getTile(page, name)).not.toHaveAccessibleName(previousLabel);
}
