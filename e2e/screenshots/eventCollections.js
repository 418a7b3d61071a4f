import {
  buildEventCollections,
  buildLapTimes,
  mergeCollections,
  SCORE_EVENT_DETAILS,
} from '../../test/builders';

export const LONGEST_EVENT_NAME = 'Northern Hemisphere Endurance Karting Championship Showdown!';
const LONGEST_PLAYER_NAME = 'Maximiliane Wolkenstein-Rodenegg-Okonkwo';

const TEAMS = {
  'Apex Drifters': ['Mika Tanaka', 'Kofi Mensah'],
  'Nova Racing': ['Zoë Laurent'],
  'Red Raiders': ['Dev Rao'],
};
const TIMING = {
  'Mika Tanaka': { lapTimes: buildLapTimes([67_912, 66_204]) },
  'Zoë Laurent': { lapTimes: buildLapTimes([67_480, 67_133]) },
  'Dev Rao': { lapTimes: buildLapTimes([68_350, 67_902]) },
  'Kofi Mensah': { lapTimes: buildLapTimes([68_644]) },
};
const CUSTOM_FIELDS = [
  { id: 'track', label: 'Track', type: 'text', categoryId: 'racing' },
  { id: 'entry-fee', label: 'Entry fee', type: 'number', categoryId: null },
  { id: 'streamed', label: 'Streamed', type: 'bool', categoryId: null },
];

export const FINISHED_EVENT_COLLECTIONS = buildEventCollections({
  id: 'finished',
  name: 'New Year Sprint',
  status: 'finished',
  startsAt: '2027-01-02T15:00:00.000Z',
  laps: 2,
  teams: TEAMS,
  timing: TIMING,
});

/** Events in every status. */
export const SEASON_COLLECTIONS = mergeCollections(
  { customFields: CUSTOM_FIELDS },
  FINISHED_EVENT_COLLECTIONS,
  buildEventCollections({
    status: 'live',
    startsAt: '2027-01-15T18:00:00.000Z',
    rounds: 3,
    laps: 5,
    maxParticipants: 8,
    hosts: ['Ravi Costa'],
    teams: TEAMS,
    timing: TIMING,
  }),
  buildEventCollections({
    id: 'shooter',
    ...SCORE_EVENT_DETAILS,
    startsAt: '2027-01-16T18:00:00.000Z',
    maxParticipants: 20,
    teams: TEAMS,
  }),
  buildEventCollections({
    id: 'qualifying',
    name: 'GT3 Hot Lap Shootout',
    modeId: 'qualifying',
    rankingMethod: 'bestLap',
    startsAt: '2027-01-22T19:30:00.000Z',
    maxParticipants: 24,
    visibility: 'private',
    notes: 'Doors open at 19:00.\nBring your own wheel if you have one.',
    customValues: { track: 'Spa-Francorchamps', 'entry-fee': '5', streamed: 'true' },
    teams: TEAMS,
  }),
  buildEventCollections({
    id: 'draft',
    ...SCORE_EVENT_DETAILS,
    name: 'Campus Arena Clash',
    categoryId: 'moba',
    startsAt: '2027-02-06T13:00:00.000Z',
  }),
  buildEventCollections({
    id: 'cancelled',
    ...SCORE_EVENT_DETAILS,
    name: 'Empire Builders Open',
    categoryId: 'strategy',
    status: 'cancelled',
    startsAt: '2026-12-12T11:00:00.000Z',
    teams: TEAMS,
  }),
);

export const LIVE_HEAT_COLLECTIONS = mergeCollections(
  ...[...'ABCDE'].map(letter =>
    buildEventCollections({
      id: `heat-${letter}`,
      name: `Heat ${letter}`,
      status: 'live',
      teams: TEAMS,
    }),
  ),
);

const LONGEST_EVENT_OPTIONS = {
  name: LONGEST_EVENT_NAME,
  categoryId: 'long-category',
  modeId: 'long-mode',
  rounds: 50,
  laps: 200,
  maxParticipants: 512,
  visibility: 'private',
  notes: 'Briefing in the main hall. '.repeat(18).trim(),
  players: [LONGEST_PLAYER_NAME, 'Zoë Laurent', 'Dev Rao'],
};

export const LONGEST_NAME_COLLECTIONS = mergeCollections(
  {
    categories: [{ id: 'long-category', name: 'Rhythm and Dance Championships', icon: 'music' }],
    modes: [{ id: 'long-mode', name: 'Double Elimination Time Attack', usesLaps: true }],
  },
  buildEventCollections({ ...LONGEST_EVENT_OPTIONS, startsAt: '2028-11-29T22:30:00.000Z' }),
  buildEventCollections({
    ...LONGEST_EVENT_OPTIONS,
    id: 'live',
    status: 'live',
    startsAt: '2027-01-15T18:00:00.000Z',
    timing: { ...TIMING, [LONGEST_PLAYER_NAME]: { lapTimes: buildLapTimes([2e6, 2e6]) } },
  }),
);
