import { createSelector } from '@reduxjs/toolkit';
import { hasReference } from '../../domain/eventReferences';
import { selectEvents } from '../events/eventsSlice';
import { selectTeams } from '../teams/teamsSlice';

export const selectTeamNamesByParticipantId = createSelector([selectTeams], teams => {
  const teamNamesById = {};
  for (const team of teams) {
    for (const { participantId } of team.members) {
      teamNamesById[participantId] ??= [];
      teamNamesById[participantId].push(team.name);
    }
  }
  return teamNamesById;
});

/** Returns the events whose roster has `participantId`. */
export const selectParticipantEvents = createSelector(
  [selectEvents, (state, participantId) => participantId],
  (events, participantId) => events.filter(event => hasReference(event, { participantId })),
);
