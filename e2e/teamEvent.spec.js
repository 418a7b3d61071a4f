import { buildParticipant, buildTeam } from '../test/builders';
import { dismissToast, expectToast, openApp, openTab, tapButton } from './support/app';
import { createEvent, startEvent } from './support/events';
import { test } from './support/fixtures';
import { finishEvent } from './support/positions';
import { expectResults } from './support/results';
import { fillRound } from './support/timing';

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
