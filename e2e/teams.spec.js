import { buildEventCollections, buildParticipant, buildTeam } from '../test/builders';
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
import { expect, test } from './support/fixtures';
import { addTeamMembers, createTeam, getTeamCards, openTeam } from './support/teams';

// FlashList recycles its rows, so their order on screen is not their order in the document.
async function expectTeamCards(page, expectedLabels) {
  const listLabels = () =>
    getTeamCards(page).evaluateAll(cards =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(card => card.ariaLabel),
    );
  await expect.poll(listLabels).toEqual(expectedLabels);
}

async function tapSortChip(page, name) {
  await page.getByRole('radio', { name }).tap();
}

test('acceptance 7: teams sort by size descending and a search keeps matching names', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Teams');
  await createTeam(page, 'Apex Drifters', ['Mika']);
  await createTeam(page, 'Red Raiders', ['Dev', 'Yara', 'Finn']);
  await createTeam(page, 'Nova Racing', ['Zoë', 'Omar']);

  await tapSortChip(page, 'Size');
  await expectTeamCards(page, [
    'Red Raiders, 3 members',
    'Nova Racing, 2 members',
    'Apex Drifters, 1 member',
  ]);

  await getField(page, 'Search teams').fill('ra');
  await expectTeamCards(page, ['Red Raiders, 3 members', 'Nova Racing, 2 members']);
});

test('tapping the selected sort chip reverses the order', async ({ page }) => {
  await openApp(page, { collections: { teams: [buildTeam('Team 10'), buildTeam('Team 2')] } });
  await openTab(page, 'Teams');
  await expectTeamCards(page, ['Team 2, 0 members', 'Team 10, 0 members']);

  await tapSortChip(page, 'Name, A to Z');

  await expectTeamCards(page, ['Team 10, 0 members', 'Team 2, 0 members']);
});

test('a team’s color, members and roles survive a restart', async ({ page }) => {
  await openApp(page, {
    collections: { participants: [buildParticipant('Zoë Laurent')], teams: [buildTeam('Nova')] },
  });
  await openTab(page, 'Teams');
  await openTeam(page, 'Nova');
  await page.getByRole('radio', { name: 'Sand' }).tap();
  await addTeamMembers(page, ['zoë laurent', 'Omar Haddad']);
  await tapButton(page, /^Zoë Laurent, Member/);
  await page.getByRole('radio', { name: 'Captain' }).tap();
  await tapButton(page, 'Save team');
  await expectToast(page, '1 new participant added');

  await restartApp(page);
  await openTab(page, 'Teams');

  await tapButton(page, 'Nova, 2 members, captain Zoë Laurent');
  await expect(page.getByRole('radio', { name: 'Sand' })).toBeChecked();
  await expect(getButton(page, /^Omar Haddad, Member/)).toBeVisible();
});

test('deleting the only team confirms and returns to the empty state', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections({ teams: { Apex: ['Mika'] } }) });
  await openTab(page, 'Teams');
  await openTeam(page, 'Apex');

  await tapButton(page, 'Delete team');
  await expect(page.getByRole('alertdialog')).toContainText('It leaves Friday Kart Cup');
  await tapDialogButton(page, 'Delete');

  await expectToast(page, 'Apex deleted');
  await expect(getText(page, 'No teams yet')).toBeVisible();
});
