import { CAPTAIN_ROLE_ID } from '../../src/domain/catalog';
import { PALETTE } from '../../src/domain/palette';
import {
  buildEventCollections,
  buildParticipant,
  buildTeam,
  mergeCollections,
} from '../../test/builders';
import { getField, openApp, openTab, tapButton, tapDialogButton } from '../support/app';
import { test } from '../support/fixtures';
import { openTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

const LONGEST_TEAM_NAME = 'Wolverhampton Midnight Motorsport Works';
const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein-Bergdorff';

const TEAMS = [
  ['Apex Drifters', 'APX', ['Mika Tanaka', 'Kofi Mensah', 'Lena Vogel', 'Sam Ortiz']],
  ['Nova Racing', 'NVA', ['Zoë Laurent', 'Omar Haddad', 'Tess Byrne']],
  ['Red Raiders', 'RDR', ['Dev Rao', 'Yara Nasser', 'Finn Olsen']],
  ['Volt Collective', 'VLT', ['Ines Duarte', 'Jun Park']],
];

function buildTeamCollections([name, tag, memberNames], index) {
  const team = buildTeam(name, memberNames, { tag, color: PALETTE[index].color });
  team.members[0].roleId = CAPTAIN_ROLE_ID;
  const participants = memberNames.map(memberName =>
    buildParticipant(memberName, { gamerTag: `${memberName.split(' ')[0]}_${tag}` }),
  );
  return { teams: [team], participants };
}

test('Teams without data', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Teams');
  await captureScreen(page, 'teams-empty');

  await tapButton(page, 'New team');
  await captureScreen(page, 'team-editor-empty');

  await tapButton(page, 'Add members');
  await captureScreen(page, 'team-members-empty');
});

test('Teams with data', async ({ page }) => {
  const liveEvent = buildEventCollections({
    status: 'live',
    teams: { 'Nova Racing': ['Zoë Laurent', 'Omar Haddad'] },
  });
  await openApp(page, {
    collections: mergeCollections(...TEAMS.map(buildTeamCollections), liveEvent),
  });
  await openTab(page, 'Teams');
  await page.getByRole('radio', { name: 'Size' }).tap();
  await captureScreen(page, 'teams-full');

  await getField(page, 'Search teams').fill('Falcons');
  await captureScreen(page, 'teams-no-match');
  await tapButton(page, 'Show all');

  await openTeam(page, 'Apex Drifters');
  await captureScreen(page, 'team-editor-full');
  await tapButton(page, 'Delete team');
  await captureScreen(page, 'team-editor-delete');
  await tapDialogButton(page, 'Cancel');
  await tapButton(page, 'Close');

  await openTeam(page, 'Nova Racing');
  await getField(page, 'Name').fill('apex drifters');
  await tapButton(page, 'Save team');
  await captureScreen(page, 'team-editor-invalid');

  await tapButton(page, /^Omar Haddad, Member/);
  await captureScreen(page, 'team-member-role');
  await page.getByRole('radio', { name: 'Substitute' }).tap();

  await tapButton(page, 'Add members');
  await captureScreen(page, 'team-members-full');
  await getField(page, 'Search or type a new name').fill('Ra');
  await captureScreen(page, 'team-members-search');
});

test('Teams with the longest names', async ({ page }) => {
  await openApp(page, {
    collections: buildTeamCollections([LONGEST_TEAM_NAME, 'WMMWMW', [LONGEST_NAME]], 5),
  });
  await openTab(page, 'Teams');
  await captureScreen(page, 'teams-longest');

  await openTeam(page, LONGEST_TEAM_NAME);
  await page.getByRole('button', { name: /^Remove/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'team-editor-longest');
});
