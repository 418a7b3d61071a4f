import { expect } from '@playwright/test';
import { getButton, tapButton } from './app';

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
