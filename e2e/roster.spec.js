import { buildEventCollections, buildLapTimes, EVENT_DETAILS } from '../test/builders';
import {
  dismissToast,
  expectToast,
  getButton,
  getField,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapDialogButton,
} from './support/app';
import { createEvent, openEvent, openResults } from './support/events';
import { expect, test } from './support/fixtures';
import { expectResultOrder, readResults, reopenEvent } from './support/results';
import { addPlayers, openMemberSheet, openParticipants } from './support/roster';
import { openTeam } from './support/teams';
import { getCell } from './support/timing';

const TWELVE_NAMES = [
  'Mika Tanaka',
  'Zoë Laurent',
  'Dev Rao',
  'Ines Duarte',
  'Kofi Mensah',
  'Lena Fischer',
  'Sam',
  'Samu',
  'Ana Silva',
  'Jonas Berg',
  'Noor Haddad',
  'Tom Becker',
];

const RACE_OPTIONS = {
  teams: { Apex: ['Mika'], Nova: ['Ines'] },
  timing: {
    Mika: { lapTimes: buildLapTimes([60_000, 61_000]) },
    Ines: { lapTimes: buildLapTimes([62_000, 63_000]) },
  },
};

test('acceptance 3: a third player is refused at a cap of 2', async ({ page }) => {
  await openApp(page);
  await createEvent(page, { name: 'Duel', maxParticipants: 2 });
  await addPlayers(page, ['Mika', 'Ines']);

  await tapButton(page, 'Add people');
  await getField(page, 'Name').fill('Sam');
  await tapButton(page, /^Add “Sam”/);

  await expectToast(page, 'Participant limit reached');
  await tapButton(page, 'Done');
  await expect(getText(page, '2 of 2 players')).toBeVisible();
  await expect(getButton(page, 'Options for Sam')).toBeHidden();
});

test('12 names typed without a delay are all stored', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections() });
  await openEvent(page, EVENT_DETAILS.name);
  await tapButton(page, 'Add people');
  await expect(getField(page, 'Name')).toBeFocused();

  await page.keyboard.type(`${TWELVE_NAMES.join('\n')}\n`);

  await expectToast(page, 'Tom Becker added');
  await restartApp(page);
  await openEvent(page, EVENT_DETAILS.name);
  await expect(getText(page, '12 players')).toBeVisible();
  for (const name of TWELVE_NAMES) {
    await getField(page, 'Search roster').fill(name);
    await expect(getButton(page, `Options for ${name}`)).toBeVisible();
  }
});

test('a team change takes two taps from the roster', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections(RACE_OPTIONS) });
  await openEvent(page, EVENT_DETAILS.name);

  await openMemberSheet(page, 'Mika');
  await page.getByRole('radio', { name: 'Nova' }).tap();

  await expectToast(page, 'Mika joined Nova');
});

test('deleting a past winner and their team leaves the results unchanged', async ({ page }) => {
  const collections = buildEventCollections({ ...RACE_OPTIONS, status: 'finished' });
  await openApp(page, { collections });
  await openResults(page, EVENT_DETAILS.name);
  await expectResultOrder(page, ['Mika', 'Ines']);
  const expectedResults = await readResults(page);

  await restartApp(page);
  await openParticipants(page);
  await tapButton(page, /^Mika/);
  await tapButton(page, 'Delete participant');
  await tapDialogButton(page, 'Delete');
  await expectToast(page, 'Mika deleted');
  await dismissToast(page);
  await tapButton(page, 'Back');
  await openTeam(page, 'Apex');
  await tapButton(page, 'Delete team');
  await tapDialogButton(page, /^Delete/);
  await expectToast(page, 'Apex deleted');

  await restartApp(page);
  await openResults(page, EVENT_DETAILS.name);
  await expect.poll(() => readResults(page)).toEqual(expectedResults);
  await reopenEvent(page);
  await expect(getCell(page, 'Mika', { lap: 2 })).toContainText('01:01.000');
});
