import { expect } from '@playwright/test';
import { TEST_NOW } from '../../test/builders';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';

// Runs in the page. Stores the file if given, and resolves after every earlier write has completed.
function runStorageTransaction(databaseBase64) {
  return new Promise(resolve => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      if (databaseBase64) {
        const fileBytes = Uint8Array.from(atob(databaseBase64), character =>
          character.charCodeAt(0),
        );
        transaction.objectStore('keyval').put(fileBytes, 'lapcrown.db');
      }
      transaction.oncomplete = () => resolve();
    };
  });
}

async function seedStorage(page, collections, settings) {
  const { database } = await createInMemoryRepository(collections);
  await page.route(
    '**/blank',
    route => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(runStorageTransaction, Buffer.from(database.exportFile()).toString('base64'));
  await page.evaluate(
    text => localStorage.setItem('lapcrown.settings', text),
    JSON.stringify(settings),
  );
}

/** Opens the preview on Home with its clock running from TEST_NOW, empty unless given data. */
export async function openApp(page, { collections, settings = null } = {}) {
  if (collections || settings) {
    await seedStorage(page, collections, settings);
  }
  // Only Date.now is shifted: Playwright's own clock also replaces timers and animation frames.
  await page.addInitScript(baseOffsetMs => {
    const getSystemNow = Date.now;
    Date.now = () => getSystemNow() + baseOffsetMs + Number(sessionStorage.getItem('advancedMs'));
  }, TEST_NOW - Date.now());
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Moves the page's wall clock forward. The offset survives a reload. */
export async function advanceClock(page, durationMs) {
  await page.evaluate(
    ms => sessionStorage.setItem('advancedMs', Number(sessionStorage.getItem('advancedMs')) + ms),
    durationMs,
  );
}

/** Restarts the app after the preview has copied its database to IndexedDB. */
export async function restartApp(page) {
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 10)));
  await page.evaluate(runStorageTransaction, null);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Locates a button by its exact label, or by a pattern, within a page or locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Locates text on the focused screen. Screens beneath it stay mounted but hidden. */
export function getText(scope, text) {
  return scope
    .getByText(text, { exact: true })
    .locator('visible=true')
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]');
}

export async function tapButton(scope, name) {
  await getButton(scope, name).tap();
}

export async function tapDialogButton(page, name) {
  await tapButton(page.getByRole('alertdialog'), name);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).tap();
}

export async function expectToast(page, text) {
  await expect(page.getByRole('status')).toContainText(text);
}

export async function dismissToast(page) {
  await page
    .getByRole('status')
    .getByRole('button')
    .first()
    .evaluateAll(([button]) => button?.click());
}
