import kebabCase from 'lodash/kebabCase';
import keyBy from 'lodash/keyBy';
import mergeWith from 'lodash/mergeWith';
import unionBy from 'lodash/unionBy';
import { HOST_ROLE_ID, MEMBER_ROLE_ID } from '../src/domain/catalog';
import { INITIAL_TIMING_FIELDS } from '../src/domain/entrant';
import { createEventData, createRosterMember } from '../src/domain/event';
import { markCancelled, markFinished, markLive } from '../src/domain/eventStatus';
import { getStableColor } from '../src/domain/palette';
import { reviseEvent } from '../src/domain/reviseEvent';
import { DEFAULT_SETTINGS } from '../src/domain/settings';

export const TEST_NOW = Date.parse('2027-01-15T18:24:00.000Z');
export const EVENT_ID = 'event';

export const EVENT_DETAILS = {
  name: 'Friday Kart Cup',
  categoryId: 'racing',
  modeId: 'race',
  rounds: 1,
  laps: 3,
  rankingMethod: 'totalTime',
  startsAt: '2027-01-15T19:00:00.000Z',
  maxParticipants: null,
  visibility: 'public',
  entrantType: 'participant',
  notes: '',
  customValues: {},
};

/** The details that turn a built event into a lapless shooter cup. */
export const SCORE_EVENT_DETAILS = {
  name: 'Winter Frag Night',
  categoryId: 'fps',
  modeId: 'custom',
  laps: 0,
  rankingMethod: 'totalScore',
};

/** Returns the id that the builders give a participant or team named `name`. */
export function toRecordId(name) {
  return kebabCase(name);
}

export function toEntrantId(name, eventId = EVENT_ID) {
  return `${eventId}:${toRecordId(name)}`;
}

export function buildParticipant(displayName, fields) {
  return { id: toRecordId(displayName), displayName, gamerTag: '', contactNote: '', ...fields };
}

export function buildTeam(name, memberNames = [], fields = {}) {
  const id = toRecordId(name);
  const members = memberNames.map(memberName => ({
    participantId: toRecordId(memberName),
    roleId: MEMBER_ROLE_ID,
  }));
  return {
    id,
    name,
    color: getStableColor(id),
    tag: name.slice(0, 3).toUpperCase(),
    members,
    ...fields,
  };
}

/** Builds lap times from one array of milliseconds per round. A null leaves its cell empty. */
export function buildLapTimes(...roundsMs) {
  return roundsMs.flatMap((lapsMs, roundIndex) =>
    lapsMs
      .map((ms, lapIndex) => ({ round: roundIndex + 1, lap: lapIndex + 1, ms, isInvalid: false }))
      .filter(({ ms }) => ms !== null),
  );
}

export function buildScores(...scores) {
  return scores
    .map((score, index) => ({ round: index + 1, score }))
    .filter(({ score }) => score !== null);
}

/** Builds a standalone entrant whose id is `name`, for tests of pure ranking functions. */
export function buildEntrant(name, fields) {
  return { id: name, name, ...INITIAL_TIMING_FIELDS, ...fields };
}

const CLOSING_TRANSITIONS = { finished: markFinished, cancelled: markCancelled };

/**
 * Builds the collections of one event through the app's own rules.
 *
 * - `players` and `hosts` are names; `teams` maps a team's name to its players' names.
 * - `timing` maps an entrant's name to entrant fields, such as `lapTimes` or `finishStatus`.
 * - `status` is live, finished or cancelled. Without it the event is a draft or ready.
 * - Every other option is an event field.
 */
export function buildEventCollections({
  id = EVENT_ID,
  status,
  players = [],
  hosts = [],
  teams: playersByTeamName = {},
  timing = {},
  ...eventFields
} = {}) {
  const teams = Object.entries(playersByTeamName).map(([name, names]) => buildTeam(name, names));
  const participants = [...hosts, ...players, ...Object.values(playersByTeamName).flat()].map(
    name => buildParticipant(name),
  );
  const roster = [
    ...hosts.map(name => ({ participantId: toRecordId(name), roleIds: [HOST_ROLE_ID] })),
    ...players.map(name => ({ participantId: toRecordId(name) })),
    ...teams.flatMap(team =>
      team.members.map(({ participantId }) => ({ participantId, teamId: team.id })),
    ),
  ].map(createRosterMember);

  const draft = createEventData(id, EVENT_DETAILS, TEST_NOW);
  const directory = { participants: keyBy(participants, 'id'), teams: keyBy(teams, 'id') };
  let eventData = reviseEvent(
    draft,
    { ...eventFields, roster, teamIds: teams.map(team => team.id) },
    directory,
  );
  if (status) {
    const { event, entrants } = markLive(
      eventData,
      eventFields.pointsScheme ?? DEFAULT_SETTINGS.pointsScheme,
    );
    const liveData = {
      event,
      entrants: entrants.map(entrant => ({ ...entrant, ...timing[entrant.name] })),
    };
    eventData = CLOSING_TRANSITIONS[status]?.(liveData) ?? liveData;
  }
  return { participants, teams, events: [eventData] };
}

/** Builds `{ event, entrants }` from the options of buildEventCollections. */
export function buildEventData(options) {
  return buildEventCollections(options).events[0];
}

/** Concatenates collections. Of two records with one id, the first is kept. */
export function mergeCollections(...collectionsList) {
  return mergeWith({}, ...collectionsList, (first, second) =>
    unionBy(first, second, record => record.id ?? record.event.id),
  );
}
