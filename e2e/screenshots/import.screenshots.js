import range from 'lodash/range';
import {
  buildEventCollections,
  buildLapTimes,
  buildParticipant,
  buildTeam,
  mergeCollections,
} from '../../test/builders';
import { getButton, getText, openApp, tapButton } from '../support/app';
import { openEvent, resumeEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { chooseSheetFile, createSheetFile, previewPastedLines } from '../support/import';
import { captureScreen } from './captureScreen';

const LONGEST_EVENT_NAME = 'The International Winter Endurance Championship Grand Finals';
const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein-Hausenber';
const LONGEST_TEAM_NAME = 'Scuderia Internazionale Motorsport Works';

async function capturePreview(page, name) {
  await expect(page.getByRole('group', { name: /^Skipped/ })).toBeVisible();
  await captureScreen(page, name);
}

async function scrollPreview(page) {
  await page.getByRole('group', { name: /^Skipped/ }).hover();
  await page.mouse.wheel(0, 600);
}

test('roster import', async ({ page }) => {
  const collections = mergeCollections(
    buildEventCollections({ players: ['Dev Rao', 'Ravi Costa'], maxParticipants: 8 }),
    { participants: [buildParticipant('Mika Tanaka')], teams: [buildTeam('Apex')] },
  );
  await openApp(page, { collections });
  await openEvent(page, 'Friday Kart Cup');
  await tapButton(page, 'Import roster');
  await captureScreen(page, 'import-roster-empty');

  await chooseSheetFile(page, createSheetFile('roster.csv', Buffer.from('Zoë', 'latin1')));
  await expect(getText(page, /isn’t UTF-8/)).toBeVisible();
  await previewPastedLines(page, ['Team,Role', 'Apex,Host']);
  await captureScreen(page, 'import-roster-errors');

  await previewPastedLines(page, [
    'Timestamp,Name,Gamer tag,Team,Role',
    '18:02,Zoë Laurent,zoomz,Nova Racing,Player',
    '18:09,Łukasz Wójcik,007,Apex,Player',
    '18:11,Mika Tanaka,mika,Apex,Player',
    '18:20,Sam Okoro,sam,,Coach',
    '18:24,Ravi Costa,,,Host / Caster',
    '18:31,Dev Rao,,,Player',
  ]);
  await capturePreview(page, 'import-roster-preview');
  await scrollPreview(page);
  await captureScreen(page, 'import-roster-preview-scrolled');

  await page.mouse.wheel(0, -600);
  await tapButton(page, 'Edit');
  await previewPastedLines(
    page,
    range(1, 11).map(number => `Guest ${number}`),
  );
  await capturePreview(page, 'import-roster-over-cap');
});

test('lap time import', async ({ page }) => {
  const collections = buildEventCollections({
    status: 'live',
    rounds: 3,
    laps: 4,
    players: ['Zoë Laurent', 'Dev Rao', 'Mika Tanaka'],
    timing: { 'Dev Rao': { lapTimes: buildLapTimes([68_350, 69_000]) } },
  });
  await openApp(page, { collections });
  await resumeEvent(page);
  await tapButton(page, 'Import lap times');
  await captureScreen(page, 'import-laps-empty');

  const lines = [
    'Kart;Driver;Lap 1;Lap 2;Lap 3;Lap 4',
    '4;Zoë Laurent;1:07,5;1:06,391;2:19,31;1:06,8',
    '9;Dev Rao;1:08,35;1:07,902;1:7,5;1:07,1',
    '2;Mika Tanaka;1:06,9;1:06,204;1:06,5;1:06,72',
    '7;Sam Okoro;1:09,1;1:08,73;1:09,2;1:08,9',
  ];
  await chooseSheetFile(page, createSheetFile('kart-timing.csv', lines.join('\n')));
  await capturePreview(page, 'import-laps-preview');
  await scrollPreview(page);
  await captureScreen(page, 'import-laps-preview-scrolled');

  await page.mouse.wheel(0, -600);
  await tapButton(page, 'Change');
  await previewPastedLines(page, ['Name,Round,Lap,Time', 'Dev Rao,1,1,68.35']);
  await expect(getButton(page, 'Import')).toBeDisabled();
  await captureScreen(page, 'import-laps-unchanged');
});

test('import with the longest names', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections({ name: LONGEST_EVENT_NAME }) });
  await openEvent(page, LONGEST_EVENT_NAME);
  await tapButton(page, 'Import roster');
  const lines = [
    'Name,Gamer tag,Team,Role,Email address,Dietary requirements',
    `${LONGEST_NAME},${'W'.repeat(30)},${LONGEST_TEAM_NAME},Player/Host/Caster/Organizer`,
    `${LONGEST_NAME}gerdorff`,
  ];
  await chooseSheetFile(page, createSheetFile(`${LONGEST_EVENT_NAME}.csv`, lines.join('\n')));
  await capturePreview(page, 'import-longest-names');
});
