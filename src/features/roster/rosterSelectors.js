import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { isClosed, isPlayer } from '../../domain/event';
import { formatPlayerCount } from '../../domain/eventLabels';
import { formatRoleCounts } from '../../domain/rosterLabels';
import { sortByName } from '../../domain/text';
import { selectEventRoles } from '../catalog/catalogSlice';
import { selectEvent } from '../events/eventsSlice';
import { selectParticipantsById } from '../participants/participantsSlice';
import { selectTeams, selectTeamsById } from '../teams/teamsSlice';

// Every exported selector takes (state, eventId), and returns an empty value for a deleted event.

const EMPTY_LIST = [];

const selectRoster = (state, eventId) => selectEvent(state, eventId)?.roster ?? EMPTY_LIST;
const selectTeamIds = (state, eventId) => selectEvent(state, eventId)?.teamIds ?? EMPTY_LIST;

/** Returns `[{ member, participant, team }]` in roster order, with the non-players first. */
export const selectRosterEntries = createSelector(
  [selectRoster, selectParticipantsById, selectTeamsById],
  (roster, participantsById, teamsById) => {
    const [players, nonPlayers] = partition(roster, isPlayer);
    return [...nonPlayers, ...players].map(member => ({
      member,
      participant: participantsById[member.participantId],
      team: teamsById[member.teamId],
    }));
  },
);

/** Returns what the Roster tab shows of the event itself, as primitives for a shallow comparison. */
export const selectRosterSummary = createSelector(
  [selectEvent, selectEventRoles],
  (event, roles) => {
    if (!event) {
      return {};
    }
    return {
      title: formatPlayerCount(event),
      caption: formatRoleCounts(event, roles) || 'No host',
      isEventClosed: isClosed(event),
      isTeamEvent: event.entrantType === 'team',
    };
  },
);

const selectLinkedTeams = createSelector([selectTeamIds, selectTeamsById], (teamIds, teamsById) =>
  teamIds.map(teamId => teamsById[teamId]),
);

export const selectUnlinkedTeams = createSelector(
  [selectTeamIds, selectTeams],
  (teamIds, teams) => {
    const linkedIds = new Set(teamIds);
    return sortByName(teams.filter(team => !linkedIds.has(team.id)));
  },
);

/** Returns every team, the linked ones first. Assigning a participant to a team links it. */
export const selectAssignableTeams = createSelector(
  [selectLinkedTeams, selectUnlinkedTeams],
  (linkedTeams, unlinkedTeams) => [...linkedTeams, ...unlinkedTeams],
);

/** Returns `[{ team, playerNames }]` for the linked teams. */
export const selectTeamEntries = createSelector(
  [selectLinkedTeams, selectRosterEntries],
  (teams, rosterEntries) => {
    const playerEntries = rosterEntries.filter(({ member }) => isPlayer(member));
    const entriesByTeamId = groupBy(playerEntries, ({ member }) => member.teamId);
    return teams.map(team => ({
      team,
      playerNames: (entriesByTeamId[team.id] ?? []).map(entry => entry.participant.displayName),
    }));
  },
);
