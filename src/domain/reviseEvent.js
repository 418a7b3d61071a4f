import intersection from 'lodash/intersection';
import isMatch from 'lodash/isMatch';
import max from 'lodash/max';
import omit from 'lodash/omit';
import xor from 'lodash/xor';
import { INITIAL_TIMING_FIELDS } from './entrant';
import { countPlayers, isBeforeStart, isClosed, isPlayer } from './event';
import { MAX_ENTRANTS, MIN_ENTRANTS } from './limits';
import { getStableColor } from './palette';
import { RuleError } from './RuleError';

/** Returns the id of the participant or team behind `entrant`, or null once that is deleted. */
export function getSourceId(entrant) {
  return entrant.participantId ?? entrant.teamId;
}

/** Returns the ids of the players, or in a team event of the linked teams that have a player. */
function listSourceIds(event) {
  const players = event.roster.filter(isPlayer);
  if (event.entrantType === 'participant') {
    return players.map(player => player.participantId);
  }
  const playerTeamIds = new Set(players.map(player => player.teamId));
  return event.teamIds.filter(teamId => playerTeamIds.has(teamId));
}

/** Returns a Map from each source id to the fields that its entrant copies from the source. */
function mapEntrantProfiles(event, { participants, teams }) {
  const teamIdsByParticipantId = new Map(
    event.roster.map(member => [member.participantId, member.teamId]),
  );

  function createTeamProfile(teamId) {
    const { name, tag, color } = teams[teamId];
    return { participantId: null, teamId, name, gamerTag: '', tag, color };
  }

  function createPlayerProfile(participantId) {
    const { displayName, gamerTag } = participants[participantId];
    const team = teams[teamIdsByParticipantId.get(participantId)];
    const color = team?.color ?? getStableColor(participantId);
    return {
      participantId,
      teamId: null,
      name: displayName,
      gamerTag,
      tag: team?.tag ?? '',
      color,
    };
  }

  const createProfile = event.entrantType === 'team' ? createTeamProfile : createPlayerProfile;
  return new Map(listSourceIds(event).map(sourceId => [sourceId, createProfile(sourceId)]));
}

function listUnassignedIds({ roster }) {
  return roster.filter(member => member.teamId === null).map(member => member.participantId);
}

/** Returns `entrant` with the fields of `profile`, keeping its identity if it already has them. */
function applyProfile(entrant, profile = {}) {
  return isMatch(entrant, profile) ? entrant : { ...entrant, ...profile };
}

function synchronizeEntrants(previousData, event, directory) {
  const profiles = mapEntrantProfiles(event, directory);
  // Only what this revision removes is dropped, so an entrant whose participant, team or players
  // were deleted while the event was finished survives Reopen.
  const droppedIds = new Set([
    ...listSourceIds(previousData.event).filter(sourceId => !profiles.has(sourceId)),
    ...previousData.event.teamIds.filter(teamId => !event.teamIds.includes(teamId)),
  ]);
  // A player who stays without a team keeps their tag and colour, which after Reopen can be those
  // of a team that was deleted while the event was finished.
  const unassignedIds = new Set(
    intersection(listUnassignedIds(previousData.event), listUnassignedIds(event)),
  );
  const keptEntrants = previousData.entrants
    .filter(entrant => !droppedIds.has(getSourceId(entrant)))
    .map(entrant => {
      const profile = profiles.get(getSourceId(entrant));
      const isUnassigned = unassignedIds.has(entrant.participantId);
      return applyProfile(entrant, isUnassigned ? omit(profile, 'tag', 'color') : profile);
    });

  const keptIds = new Set(keptEntrants.map(getSourceId));
  const lastManualPosition = max(keptEntrants.map(entrant => entrant.manualPosition));
  const addedEntrants = [...profiles]
    .filter(([sourceId]) => !keptIds.has(sourceId))
    .map(([sourceId, profile], index) => ({
      id: `${event.id}:${sourceId}`,
      ...profile,
      ...INITIAL_TIMING_FIELDS,
      manualPosition: lastManualPosition ? lastManualPosition + index + 1 : null,
    }));
  return [...keptEntrants, ...addedEntrants];
}

function assertSameEntrants(previousEvent, event) {
  if (xor(listSourceIds(previousEvent), listSourceIds(event)).length > 0) {
    throw new RuleError(
      event.status === 'finished'
        ? 'Reopen the event to change who competes'
        : 'This event is cancelled. Duplicate it to change who competes.',
    );
  }
}

function clearTieBreak(entrant) {
  return entrant.tieBreakIndex === null ? entrant : { ...entrant, tieBreakIndex: null };
}

/**
 * Applies `fields` (details, `roster`, `teamIds`) to an event, enforces the participant cap, and
 * derives the entrants and the draft or ready status. Every roster change goes through here.
 *
 * `directory` is `{ participants, teams }`, each keyed by id, as they are after the change.
 */
export function reviseEvent(eventData, fields, directory) {
  const event = { ...eventData.event, ...fields };
  if (event.maxParticipants !== null && countPlayers(event) > event.maxParticipants) {
    throw new RuleError('Participant limit reached');
  }
  if (isClosed(event)) {
    assertSameEntrants(eventData.event, event);
    return { ...eventData, event };
  }

  const entrants = synchronizeEntrants(eventData, event, directory);
  if (entrants.length > MAX_ENTRANTS) {
    throw new RuleError(`An event can have at most ${MAX_ENTRANTS} entrants`);
  }
  if (isBeforeStart(event)) {
    event.status = entrants.length >= MIN_ENTRANTS ? 'ready' : 'draft';
  }
  const hasSameRanking = event.rankingMethod === eventData.event.rankingMethod;
  return { event, entrants: hasSameRanking ? entrants : entrants.map(clearTieBreak) };
}
