import {
  buildEventCollections,
  buildParticipant,
  buildTeam,
  mergeCollections,
} from '../../test/builders';

export const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Bergdorff';
const LONG_TEAM_NAME = 'Northern Lights Endurance Racing Academy';

const INVITE_STATUSES = ['confirmed', 'confirmed', 'invited', 'none', 'confirmed', 'none'];

/** Builds a kart night with mixed roles and invite statuses, and two teams that are not linked. */
export function buildKartNight(options) {
  const collections = buildEventCollections({
    rounds: 3,
    laps: 5,
    maxParticipants: 8,
    visibility: 'private',
    hosts: ['Ravi Costa'],
    teams: {
      'Apex Drifters': ['Mika Tanaka', 'Kofi Mensah'],
      'Nova Racing': ['Zoë Laurent', 'Dev Rao'],
      'Volt Collective': ['Ines Duarte', 'Lena Fischer'],
    },
    ...options,
  });
  const { roster } = collections.events[0].event;
  roster[0].roleIds = [...roster[0].roleIds, 'caster'];
  roster.forEach((member, index) => {
    member.inviteStatus = INVITE_STATUSES[index % INVITE_STATUSES.length];
  });
  const otherCollections = {
    participants: [
      buildParticipant('Mika Tanaka', { gamerTag: 'apexmika', contactNote: 'Arrives at 18:30' }),
      buildParticipant('Sam Okafor', { gamerTag: 'slipstream' }),
      buildParticipant('Ana Silva'),
      buildParticipant('Jonas Berg', { gamerTag: 'icebreaker' }),
    ],
    teams: [
      buildTeam('Red Raiders', ['Sam Okafor', 'Ana Silva']),
      buildTeam('Polar Karts', ['Jonas Berg']),
    ],
  };
  return mergeCollections(otherCollections, collections);
}

/** Builds a team event with the longest names, many teams, and a roster long enough to search. */
export function buildCrowdedCup() {
  const numberedTeams = Array.from({ length: 10 }, (value, index) => [
    `Team ${index + 1}`,
    [`Driver ${index + 1}`],
  ]);
  return mergeCollections(
    { participants: [buildParticipant(LONG_NAME, { gamerTag: 'the_one_and_only_maximiliana99' })] },
    buildKartNight({
      entrantType: 'team',
      maxParticipants: 512,
      hosts: [],
      players: [LONG_NAME],
      teams: { [LONG_TEAM_NAME]: [], ...Object.fromEntries(numberedTeams) },
    }),
  );
}
