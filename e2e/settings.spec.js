import { buildEventCollections } from '../test/builders';
import {
  expectToast,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  restartApp,
  tapButton,
  tapDialogButton,
} from './support/app';
import { createEvent, getEventCard, openEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { enterNames } from './support/roster';

/** Adds an item in the open segment. `optionLabel` names the radio button to choose. */
async function addCatalogItem(page, { noun, name, optionLabel }) {
  await tapButton(page, `New ${noun}`);
  await getField(page, 'Name').fill(name);
  await page.getByRole('radio', { name: optionLabel }).tap();
  await tapButton(page, `Save ${noun}`);
  await expectToast(page, `${name} saved`);
}

test('an event uses a custom category, mode, role and field', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tapButton(page, /^Categories and modes/);
  await addCatalogItem(page, { noun: 'category', name: 'Drones', optionLabel: 'Drone' });
  await tapButton(page, 'Modes');
  await addCatalogItem(page, { noun: 'mode', name: 'Endurance', optionLabel: 'Uses laps' });
  await tapButton(page, 'Back');
  await tapButton(page, /^Roles and custom fields/);
  await addCatalogItem(page, { noun: 'role', name: 'Marshal', optionLabel: 'Event role' });
  await tapButton(page, 'Custom fields');
  await addCatalogItem(page, { noun: 'field', name: 'Course', optionLabel: 'Drones' });
  await tapButton(page, 'Back');

  await openTab(page, 'Home');
  await createEvent(page, {
    name: 'Rotor Rush',
    category: 'Drones',
    mode: 'Endurance',
    laps: 12,
    customValues: { Course: 'Car park' },
  });
  await tapButton(page, 'Add people');
  await page.getByRole('checkbox', { name: 'Marshal' }).tap();
  await enterNames(page, ['Jonas Weber']);

  await restartApp(page);
  await openEvent(page, 'Rotor Rush');
  await expect(getText(page, 'Drones · Endurance')).toBeVisible();
  await expect(getText(page, /12 laps/)).toBeVisible();
  await expect(getText(page, /Car park/)).toBeVisible();
  await expect(getButton(page, /^Jonas Weber/)).toContainText('Marshal');
});

test('an unused custom category is deleted after confirmation', async ({ page }) => {
  await openApp(page, {
    collections: { categories: [{ id: 'rhythm', name: 'Rhythm', icon: 'music', builtIn: false }] },
  });
  await openTab(page, 'Settings');
  await tapButton(page, /^Categories and modes/);
  await tapButton(page, 'Rhythm');

  await tapButton(page, 'Delete category');
  await tapDialogButton(page, 'Delete');

  await expectToast(page, 'Rhythm deleted');
  await expect(getButton(page, 'Rhythm')).toBeHidden();
});

test('the 12h time format applies to event cards', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections() });
  await openTab(page, 'Events');
  await expect(getEventCard(page, 'Friday Kart Cup')).toContainText('19:00');

  await openTab(page, 'Settings');
  await tapButton(page, '12h');
  await openTab(page, 'Events');

  await expect(getEventCard(page, 'Friday Kart Cup')).toContainText('7:00 PM');
});
