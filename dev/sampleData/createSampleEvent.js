import mapKeys from 'lodash/mapKeys';
import moment from 'moment';
import { cancelEvent, finishEvent, startEvent } from '../../src/features/events/eventStatusThunks';
import { saveEvent } from '../../src/features/events/eventThunks';
import { addToRoster, setInviteStatus } from '../../src/features/roster/rosterThunks';
import { recordSampleRounds } from './recordSampleRounds';
import { SAMPLE_TEAMS } from './sampleDirectory';

const DEFAULT_DETAILS = {
  rounds: 1,
  laps: 0,
  rankingMethod: 'totalScore',
  maxParticipants: null,
  visibility: 'public',
  entrantType: 'participant',
  notes: '',
};

const UNSTARTED_INVITE_STATUSES = ['confirmed', 'confirmed', 'invited', 'confirmed', 'none'];

function hasStarted({ status }) {
  return status === 'live' || status === 'finished';
}

function getStartsAt(start, now) {
  const currentHour = moment(now).startOf('hour');
  return (
    start ? currentHour.add(start.dayOffset, 'days').hour(start.hour) : currentHour
  ).toISOString();
}

function createDetails(
  { details, category, mode = 'Custom', customValues, start },
  { findId, now },
) {
  return {
    ...DEFAULT_DETAILS,
    ...details,
    categoryId: findId('categories', category),
    modeId: findId('modes', mode),
    customValues: mapKeys(customValues, (value, label) => findId('customFields', label)),
    startsAt: getStartsAt(start, now),
  };
}

function listRosterMembers({ staff = {}, entrants }, findId) {
  const staffMembers = Object.entries(staff).map(([name, roleNames]) => ({
    participantId: findId('participants', name),
    roleIds: roleNames.map(roleName => findId('eventRoles', roleName)),
  }));
  const players = entrants
    .flatMap(({ name }) => SAMPLE_TEAMS.find(team => team.name === name)?.members ?? [name])
    .map(name => ({
      participantId: findId('participants', name),
      teamId: findId('teams', SAMPLE_TEAMS.find(team => team.members.includes(name)).name),
    }));
  return [...staffMembers, ...players];
}

/**
 * Creates one event and runs it to its `status`. `sample` refers to every record by name:
 *
 * - `details` holds event fields, and `customValues` is keyed by field label.
 * - `start` is `{ dayOffset, hour }` from today. Without it, the event starts in the current hour.
 * - `staff` maps a participant to their roles.
 * - `entrants` lists participants or teams in the format of recordSampleRounds.
 */
export async function createSampleEvent(sample, context) {
  const { runThunk, findId } = context;
  const { event } = await runThunk(saveEvent({ details: createDetails(sample, context) }));
  const eventId = event.id;

  for (const [index, member] of listRosterMembers(sample, findId).entries()) {
    const inviteStatus = hasStarted(sample)
      ? 'confirmed'
      : UNSTARTED_INVITE_STATUSES[index % UNSTARTED_INVITE_STATUSES.length];
    await runThunk(addToRoster({ eventId, ...member }));
    await runThunk(setInviteStatus({ eventId, participantId: member.participantId, inviteStatus }));
  }

  if (hasStarted(sample)) {
    const eventData = await runThunk(startEvent({ eventId }));
    await recordSampleRounds(eventData, sample.entrants, runThunk);
  }
  if (sample.status === 'finished') {
    await runThunk(finishEvent({ eventId }));
  }
  if (sample.status === 'cancelled') {
    await runThunk(cancelEvent({ eventId }));
  }
}
