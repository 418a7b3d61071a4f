import {
  buildEventCollections,
  buildLapTimes,
  buildParticipant,
  buildScores,
  buildTeam,
  mergeCollections,
  SCORE_EVENT_DETAILS,
} from './builders';

function buildStandaloneRecords() {
  return {
    categories: [{ id: 'rally', name: 'Rally', icon: 'car-sports', builtIn: false }],
    modes: [{ id: 'sprint', name: 'Sprint', usesLaps: true, builtIn: false }],
    roles: [
      { id: 'marshal', name: 'Marshal', scope: 'event', builtIn: false },
      { id: 'coach', name: 'Coach', scope: 'team', builtIn: false },
    ],
    customFields: [
      { id: 'track', label: 'Track', type: 'text', categoryId: null },
      { id: 'stages', label: 'Stages', type: 'number', categoryId: 'rally' },
      { id: 'assists', label: 'Assists', type: 'bool', categoryId: 'racing' },
    ],
    participants: [buildParticipant('Ana Ruiz', { gamerTag: 'anaR', contactNote: '07700 900123' })],
    teams: [
      buildTeam('Pit Crew', [], { members: [{ participantId: 'ana-ruiz', roleId: 'coach' }] }),
    ],
  };
}

function buildFinishedRace() {
  const [firstLap, ...laterLaps] = buildLapTimes([60_100, 67_000], [67_300, 79_400]);
  return buildEventCollections({
    status: 'finished',
    rounds: 2,
    laps: 2,
    maxParticipants: 8,
    visibility: 'private',
    notes: 'Doors at 18:30.\nBring your own controller.',
    customValues: { track: 'Harbour Loop', assists: 'false' },
    hosts: ['Ana Ruiz'],
    players: ['Zoë Laurent', 'Mika Tanaka', 'Kofi Mensah', 'Dev Rao'],
    timing: {
      'Zoë Laurent': { lapTimes: buildLapTimes([67_500, 66_400], [67_100, 67_200]) },
      'Mika Tanaka': { lapTimes: [{ ...firstLap, isInvalid: true }, ...laterLaps] },
      'Kofi Mensah': {
        lapTimes: buildLapTimes([68_000, 67_900], [68_100, 68_200]),
        penaltyMs: 5000,
        penaltyReason: 'Jump start',
      },
      'Dev Rao': { lapTimes: buildLapTimes([], [null, 70_000]), finishStatus: 'dnf' },
    },
  });
}

function buildLiveTeamQualifier() {
  return buildEventCollections({
    id: 'relay',
    name: 'Forest Relay',
    status: 'live',
    categoryId: 'rally',
    modeId: 'sprint',
    rankingMethod: 'bestLap',
    entrantType: 'team',
    rounds: 2,
    currentRound: 2,
    customValues: { stages: '7.5' },
    teams: { 'Apex Drifters': ['Mika Tanaka', 'Kofi Mensah'], 'Nova Racing': ['Zoë Laurent'] },
    timing: {
      'Apex Drifters': { lapTimes: buildLapTimes([91_000]), manualPosition: 4, penaltyMs: 2500 },
      'Nova Racing': { lapTimes: buildLapTimes([92_000]), manualPosition: 1 },
    },
  });
}

function buildFinishedCup() {
  return buildEventCollections({
    ...SCORE_EVENT_DETAILS,
    id: 'cup',
    status: 'finished',
    rounds: 3,
    pointsScheme: [3, 2, 1],
    players: ['Dev Rao', 'Ines Duarte'],
    timing: {
      'Dev Rao': { scores: buildScores(12, null, -2), tieBreakIndex: 1 },
      'Ines Duarte': { scores: buildScores(0, 10), tieBreakIndex: 0 },
    },
  });
}

/** Builds collections that fill every table: a race, a team event, a cup and an empty draft. */
export function buildCompleteCollections() {
  return mergeCollections(
    buildStandaloneRecords(),
    buildFinishedRace(),
    buildLiveTeamQualifier(),
    buildFinishedCup(),
    buildEventCollections({ id: 'draft', name: 'Spring Open 李明 🏁' }),
  );
}
