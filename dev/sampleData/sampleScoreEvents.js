import { SAMPLE_TEAMS } from './sampleDirectory';

// createSampleEvent documents the format.

const STAFF = { 'Ravi Costa': ['Host'], 'Maya Brooks': ['Caster'] };
const TEAM_ENTRANTS = SAMPLE_TEAMS.map(({ name }) => ({ name }));

export const SAMPLE_SCORE_EVENTS = [
  {
    details: { name: 'Crosshair Team Cup', rounds: 3, entrantType: 'team', maxParticipants: 24 },
    category: 'FPS',
    mode: 'League night',
    customValues: { Streamed: 'true' },
    start: { dayOffset: -14, hour: 18 },
    status: 'finished',
    staff: STAFF,
    entrants: [
      { name: 'Apex Drifters', scores: [31, 24, 28] },
      { name: 'Nova Racing', scores: [22, 27, 19] },
      { name: 'Red Raiders', scores: [38, 35, 26] },
      { name: 'Volt Collective', scores: [29, 36, 41] },
      { name: 'Night Owls', scores: [33, 28, 30] },
      { name: 'Pixel Pirates', scores: [18, 25, 32] },
    ],
  },
  {
    details: { name: 'Grand Strategy Open', rounds: 3 },
    category: 'Strategy',
    start: { dayOffset: -23, hour: 12 },
    status: 'finished',
    staff: { 'Jonas Weber': ['Host'] },
    entrants: [
      { name: 'Amara Obi', scores: [3, 1, 3] },
      { name: 'Wen Zhao', scores: [3, 1, 1] },
      { name: 'Łukasz Wrona', scores: [0, 3, 1] },
      { name: 'Priya Nair', scores: [0, 0, 0] },
    ],
  },
  {
    details: { name: 'Couch Football Derby', rounds: 3, maxParticipants: 8 },
    category: 'Sports',
    start: { dayOffset: -3, hour: 16 },
    status: 'cancelled',
    entrants: [{ name: 'Sam Ortiz' }, { name: 'Theo Marsh' }, { name: 'Bea Santos' }],
  },
  {
    details: {
      name: 'Warehouse Frag Night',
      rounds: 5,
      entrantType: 'team',
      maxParticipants: 20,
      notes: 'Doors open an hour early for set-up. Bring a headset and a long network cable.',
    },
    category: 'FPS',
    customValues: { 'Entry fee': '8', Streamed: 'true' },
    start: { dayOffset: 1, hour: 18 },
    status: 'ready',
    staff: STAFF,
    entrants: TEAM_ENTRANTS.slice(0, 4),
  },
  {
    details: { name: 'King of the Cabinet', rounds: 3, maxParticipants: 16 },
    category: 'Fighting',
    start: { dayOffset: 12, hour: 20 },
    status: 'ready',
    staff: STAFF,
    entrants: [
      { name: 'Noor Aziz' },
      { name: 'Caleb Frost' },
      { name: 'Bea Santos' },
      { name: 'Wen Zhao' },
    ],
  },
  {
    details: { name: 'Last Squad Standing', rounds: 6, entrantType: 'team' },
    category: 'Battle royale',
    mode: 'League night',
    start: { dayOffset: 16, hour: 17 },
    status: 'ready',
    staff: STAFF,
    entrants: TEAM_ENTRANTS.slice(2),
  },
  {
    details: { name: 'Campus Arena Clash', rounds: 3, entrantType: 'team', maxParticipants: 40 },
    category: 'MOBA',
    start: { dayOffset: 22, hour: 13 },
    status: 'draft',
    entrants: TEAM_ENTRANTS.slice(0, 1),
  },
  {
    details: { name: 'Retro Arcade Marathon', rounds: 8 },
    category: 'Other',
    start: { dayOffset: 35, hour: 11 },
    status: 'draft',
    entrants: [],
  },
];
