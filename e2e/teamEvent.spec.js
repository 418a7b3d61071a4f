import { buildParticipant, buildTeam } from '../test/builders';
import {
  dismissToast,
  expectToast,
  openApp,
  openTab,
  tapButton,
  tapDialogButton,
} from './support/app';
import { createEvent, startEvent } from './support/events';
import { test } from './support/fixtures';
import { dragEntrant, finishEvent, openFinishReview, openPositions } from './support/positions';
import { expectResults } from './support/results';
import { getTile, openStopwatch, recordLap } from './support/stopwatch';
import { enterLapTime, fillRound, openLiveControl } from './support/timing';

// In name order, which is the order in which "Select all" links the teams.
const SCORES_BY_TEAM_NAME = {
  Apex: [9, 13],
  Blaze: [13, 4],
  Comet: [5, 6],
  Drift: [13, 13],
  Echo: [2, 7],
  Frost: [11, 13],
  Ghost: [8, 8],
  Havoc: [1, 3],
};

function buildTeamCollections() {
  const teamNames = Object.keys(SCORES_BY_TEAM_NAME);
  const listMemberNames = teamName => [`${teamName} Lead`, `${teamName} Wing`];
  return {
    participants: teamNames.flatMap(listMemberNames).map(name => buildParticipant(name)),
    teams: teamNames.map(name => buildTeam(name, listMemberNames(name))),
  };
}

async function enterRoundScores(page, round) {
  const scores = Object.values(SCORES_BY_TEAM_NAME).map(teamScores => teamScores[round - 1]);
  await fillRound(page, 'Apex', { round }, scores);
}

test('an 8-team cup runs from linking teams to results by score', async ({ page }) => {
  await openApp(page, { collections: buildTeamCollections() });
  await createEvent(page, { name: 'Frag Cup', category: 'FPS', rounds: 2, whoCompetes: 'Teams' });

  await dismissToast(page);
  await openTab(page, 'Teams');
  await tapButton(page, 'Link teams');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Link 8 teams');
  await expectToast(page, '16 players added to the roster');

  await startEvent(page);
  await enterRoundScores(page, 1);
  await tapButton(page, 'Next round');
  await enterRoundScores(page, 2);
  await finishEvent(page);

  await expectResults(page, [
    { name: 'Drift', medal: 'gold', points: 25 },
    { name: 'Frost', medal: 'silver', points: 18 },
    { name: 'Apex', medal: 'bronze', points: 15 },
    { name: 'Blaze', medal: null, points: 12 },
    { name: 'Ghost', medal: null, points: 10 },
    { name: 'Comet', medal: null, points: 8 },
    { name: 'Echo', medal: null, points: 6 },
    { name: 'Havoc', medal: null, points: 4 },
  ]);
});

test('a team race runs through the grid, stopwatch, positions and Finish review', async ({
  page,
}) => {
  const teams = { Apex: ['Ana', 'Bo'], Blaze: ['Cy'], Comet: ['Dev'], Drift: ['Eli'] };
  await openLiveControl(page, { entrantType: 'team', teams, laps: 1 });
  await enterLapTime(page, 'Apex', { lap: 1 }, '01:07.500');
  await enterLapTime(page, 'Blaze', { lap: 1 }, '01:07.500');

  await openStopwatch(page);
  await getTile(page, 'Comet').tap();
  await expectToast(page, 'Clock started for Comet');
  await recordLap(page, 'Comet', 70_000);

  await openPositions(page);
  await dragEntrant(page, 'Blaze', 'Apex');
  await expectToast(page, 'Blaze moved to P1');

  await openFinishReview(page);
  await tapButton(page, /Drift has no times/);
  await tapDialogButton(page, 'Mark as did not start');
  await tapButton(page, 'Finish');

  await expectResults(page, [
    { name: 'Blaze', medal: 'gold', points: 25 },
    { name: 'Apex', medal: 'silver', points: 18 },
    { name: 'Comet', medal: 'bronze', points: 15 },
    { name: 'Drift', medal: null, points: 0 },
  ]);
});
