import { buildEventCollections } from '../../test/builders';
import { getField, openApp, openTab, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONGEST_NAME = 'Massively Multiplayer Showdown';

const CUSTOM_COLLECTIONS = {
  categories: [
    { id: 'royale', name: 'Battle royale', icon: 'parachute', builtIn: false },
    { id: 'longest', name: LONGEST_NAME, icon: 'shield-sword', builtIn: false },
  ],
  modes: [{ id: 'endurance', name: 'Endurance', usesLaps: true, builtIn: false }],
  roles: [
    { id: 'marshal', name: 'Marshal', scope: 'event', builtIn: false },
    { id: 'coach', name: 'Coach', scope: 'team', builtIn: false },
  ],
  customFields: [
    { id: 'track', label: 'Track', type: 'text', categoryId: 'racing' },
    { id: 'fee', label: 'Entry fee', type: 'number', categoryId: null },
    { id: 'longest', label: LONGEST_NAME, type: 'bool', categoryId: 'longest' },
  ],
  ...buildEventCollections({ modeId: 'endurance', customValues: { track: 'Harbour Loop' } }),
};

async function closeSheet(page) {
  await page.getByRole('button', { name: 'Close sheet' }).tap({ position: { x: 4, y: 4 } });
}

test('Settings without custom items', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await tapButton(page, /^Theme/);
  await captureScreen(page, 'settings-theme');
  await closeSheet(page);

  await tapButton(page, /^About/);
  await captureScreen(page, 'settings-about');
  await tapButton(page, 'Back');

  await tapButton(page, /^Categories and modes/);
  await captureScreen(page, 'catalog-categories-empty');
  await tapButton(page, 'Back');

  await tapButton(page, /^Roles and custom fields/);
  await tapButton(page, 'Custom fields');
  await captureScreen(page, 'catalog-fields-empty');
  await tapButton(page, 'Back');

  await tapButton(page, /^Default points/);
  await captureScreen(page, 'settings-points');
  await tapButton(page, 'Add position');
  await tapButton(page, 'Save points');
  await captureScreen(page, 'settings-points-invalid');
});

test('Categories and modes with custom items', async ({ page }) => {
  await openApp(page, { collections: CUSTOM_COLLECTIONS });
  await openTab(page, 'Settings');
  await tapButton(page, /^Categories and modes/);
  await captureScreen(page, 'catalog-categories-full');

  await tapButton(page, 'Battle royale');
  await captureScreen(page, 'catalog-category-editor');
  await closeSheet(page);

  await tapButton(page, 'Modes');
  await captureScreen(page, 'catalog-modes-full');
  await tapButton(page, /^Endurance/);
  await tapButton(page, 'Delete mode');
  await captureScreen(page, 'catalog-mode-in-use');
});

test('Roles and custom fields with custom items', async ({ page }) => {
  await openApp(page, { collections: CUSTOM_COLLECTIONS });
  await openTab(page, 'Settings');
  await tapButton(page, /^Roles and custom fields/);
  await tapButton(page, 'Custom fields');
  await captureScreen(page, 'catalog-fields-full');

  await tapButton(page, /^Entry fee/);
  await captureScreen(page, 'catalog-field-editor');
  await closeSheet(page);

  await tapButton(page, 'Roles');
  await captureScreen(page, 'catalog-roles-full');
  await tapButton(page, 'New role');
  await getField(page, 'Name').fill('host');
  await tapButton(page, 'Save role');
  await captureScreen(page, 'catalog-role-invalid');
});
