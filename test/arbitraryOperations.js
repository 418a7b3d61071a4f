import fc from 'fast-check';
import { usesLaps } from '../src/domain/event';
import { MAX_LAP_MS, MAX_PENALTY_MS, MAX_SCORE } from '../src/domain/limits';
import { selectEventRoles } from '../src/features/catalog/catalogSlice';
import { saveCatalogItem } from '../src/features/catalog/catalogThunks';
import { selectEvents } from '../src/features/events/eventsSlice';
import * as statusThunks from '../src/features/events/eventStatusThunks';
import { duplicateEvent, saveEvent } from '../src/features/events/eventThunks';
import { selectParticipants } from '../src/features/participants/participantsSlice';
import { deleteParticipant, saveParticipant } from '../src/features/participants/participantThunks';
import * as rosterThunks from '../src/features/roster/rosterThunks';
import { saveSettings } from '../src/features/settings/settingsSlice';
import { selectTeams } from '../src/features/teams/teamsSlice';
import { deleteTeam, saveTeam } from '../src/features/teams/teamThunks';
import { selectEntrants } from '../src/features/timing/entrantsSlice';
import { setFinishStatus, setPenalty } from '../src/features/timing/entrantThunks';
import { saveLapTime, setLapValidity, splitLapTime } from '../src/features/timing/lapThunks';
import * as positionThunks from '../src/features/timing/positions/positionThunks';
import { saveScore } from '../src/features/timing/scoreThunks';
import { undoLastChange } from '../src/features/timing/undoLastChange';
import { EVENT_DETAILS } from './builders';
import { SPECIAL_NAMES } from './specialNames';

// Each function takes the result of createPayload and returns a thunk, or a falsy value when the
// record that it needs does not exist. A thunk ignores the payload fields that it does not use.
const TIMING_THUNK_CREATORS = {
  recordValue: payload => (payload.lap === null ? saveScore(payload) : saveLapTime(payload)),
  setLapValidity: payload => setLapValidity({ ...payload, isInvalid: true }),
  splitLapTime,
  setFinishStatus,
  setPenalty: payload => setPenalty({ ...payload, penaltyReason: payload.name }),
  moveEntrant: payload => positionThunks.moveEntrant({ ...payload, position: 1 }),
  keepTieOrder: positionThunks.keepTieOrder,
  setRankingMethod: positionThunks.setRankingMethod,
  undoLastChange,
};

const THUNK_CREATORS = {
  ...TIMING_THUNK_CREATORS,
  ...statusThunks,
  duplicateEvent,
  createEvent: ({ name, entrantType }) =>
    saveEvent({ details: { ...EVENT_DETAILS, name, entrantType } }),
  editEvent: ({ eventId, entrantType }) =>
    saveEvent({ eventId, details: { ...EVENT_DETAILS, rounds: 3, entrantType } }),
  addNewPlayer: ({ eventId, name }) => rosterThunks.addToRoster({ eventId, displayName: name }),
  addToRoster: payload => payload.participantId && rosterThunks.addToRoster(payload),
  toggleMemberRole: rosterThunks.toggleMemberRole,
  removeFromRoster: rosterThunks.removeFromRoster,
  removeEntrant: rosterThunks.removeEntrant,
  linkTeam: ({ eventId, teamId }) =>
    teamId && rosterThunks.linkTeams({ eventId, teamIds: [teamId] }),
  unlinkTeam: payload => payload.teamId && rosterThunks.unlinkTeam(payload),
  renameParticipant: ({ participantId, name }) =>
    saveParticipant({ participantId, fields: { displayName: name, contactNote: name } }),
  deleteParticipant,
  createTeam: ({ name, participantId }) =>
    participantId &&
    saveTeam({
      fields: { name, color: '#42E0B0', members: [{ participantId, roleId: 'captain' }] },
    }),
  deleteTeam,
  createRole: ({ name }) =>
    saveCatalogItem({ collection: 'roles', fields: { name, scope: 'event' } }),
  savePointsScheme: ({ score }) => saveSettings({ fields: { pointsScheme: [Math.abs(score)] } }),
};

// Short enough for every name field.
const nameArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_NAMES),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }).filter(name => name.trim() !== ''),
);

/** One action of an organizer. The app may refuse it, as it would on a screen. */
export const operationArbitrary = fc.record({
  type: fc.noBias(fc.constantFrom(...Object.keys(THUNK_CREATORS))),
  eventIndex: fc.nat(),
  recordIndex: fc.nat(),
  name: nameArbitrary,
  ms: fc.integer({ min: 1, max: MAX_LAP_MS }),
  score: fc.integer({ min: -MAX_SCORE, max: MAX_SCORE }),
  penaltyMs: fc.nat(MAX_PENALTY_MS),
  entrantType: fc.constantFrom('participant', 'team'),
  finishStatus: fc.constantFrom('classified', 'dnf', 'dns', 'dsq'),
  rankingMethod: fc.constantFrom('totalTime', 'bestLap'),
});

function listTargetEvents(state, type) {
  const liveEvents = selectEvents(state).filter(event => event.status === 'live');
  return type in TIMING_THUNK_CREATORS && liveEvents.length > 0 ? liveEvents : selectEvents(state);
}

/** Resolves the operation's indexes to records that exist in `state`. */
function createPayload({ type, eventIndex, recordIndex, ...values }, state) {
  const pickId = records => records[recordIndex % records.length]?.id;
  const events = listTargetEvents(state, type);
  const event = events[eventIndex % events.length];
  const entrants = selectEntrants(state, event.id);
  return {
    ...values,
    eventId: event.id,
    entrantId: pickId(entrants),
    entrantIds: entrants.map(entrant => entrant.id),
    participantId: pickId(selectParticipants(state)),
    teamId: pickId(selectTeams(state)),
    roleId: pickId(selectEventRoles(state)),
    round: (recordIndex % event.rounds) + 1,
    lap: usesLaps(event) ? (values.ms % event.laps) + 1 : null,
  };
}

export async function runOperation(store, operation) {
  const thunk = THUNK_CREATORS[operation.type](createPayload(operation, store.getState()));
  if (thunk) {
    await store.dispatch(thunk);
  }
}
