import keyBy from 'lodash/keyBy';
import { isClosed } from '../event';
import { reviseEvent } from '../reviseEvent';
import { putRosterMembers } from '../roster';

/**
 * Applies a planRosterImport result as one batch, or throws the RuleError that refuses all of it.
 * Returns `{ participants, teams, events }`, each a list of `{ before, after }`.
 *
 * The entrants of `otherEventDataList` receive the gamer tags that saved participants gain.
 */
export function applyRosterImport(eventData, plan, { directory, otherEventDataList }) {
  const participants = plan.items
    .map(item => ({ before: item.savedParticipant ?? null, after: item.participant }))
    .filter(({ before, after }) => before !== after);
  const changedParticipantsById = keyBy(
    participants.map(({ after }) => after),
    'id',
  );
  const newTeams = plan.teamItems.filter(({ isNew }) => isNew).map(({ team }) => team);
  const nextDirectory = {
    participants: { ...directory.participants, ...changedParticipantsById },
    teams: { ...directory.teams, ...keyBy(newTeams, 'id') },
  };

  const members = plan.items.map(item => item.member);
  const otherEvents = otherEventDataList
    .filter(({ event }) => !isClosed(event))
    .filter(({ entrants }) =>
      entrants.some(entrant => entrant.participantId in changedParticipantsById),
    )
    .map(before => ({ before, after: reviseEvent(before, {}, nextDirectory) }));
  return {
    participants,
    teams: newTeams.map(after => ({ before: null, after })),
    events: [
      { before: eventData, after: putRosterMembers(eventData, members, nextDirectory) },
      ...otherEvents,
    ],
  };
}
