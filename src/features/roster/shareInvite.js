import { formatInvite } from '../../domain/invite';
import { getRosterMember } from '../../domain/roster';
import { reportError, toastShown } from '../../store/toastSlice';
import { formatZonedDateTime } from '../../utils/dateFormats';
import { selectCategory, selectRolesById } from '../catalog/catalogSlice';
import { selectEvent } from '../events/eventsSlice';
import { selectParticipant } from '../participants/participantsSlice';
import { selectTimeFormat } from '../settings/settingsSlice';
import { selectTeam } from '../teams/teamsSlice';
import { setInviteStatus } from './rosterThunks';

function createInviteText(state, event, { participantId, roleIds, teamId }) {
  return formatInvite({
    event,
    startsAtText: formatZonedDateTime(event.startsAt, selectTimeFormat(state)),
    categoryName: selectCategory(state, event.categoryId).name,
    displayName: selectParticipant(state, participantId).displayName,
    roleNames: roleIds.map(roleId => selectRolesById(state)[roleId].name),
    teamName: selectTeam(state, teamId)?.name,
  });
}

/**
 * Opens the share sheet with an invite, and marks the participant as invited once it is sent.
 * `confirmSent()` resolves a boolean, and is called where the platform cannot report the outcome.
 */
export function shareInvite({ eventId, participantId, confirmSent }) {
  return async (dispatch, getState, { services }) => {
    try {
      const event = selectEvent(getState(), eventId);
      const member = getRosterMember(event, participantId);
      const status = await services.sharing.shareText(createInviteText(getState(), event, member));
      const isSent = status === 'shared' || (status === 'unknown' && (await confirmSent()));
      if (!isSent) {
        dispatch(toastShown({ tone: 'info', message: 'Invite not sent' }));
      } else if (member.inviteStatus === 'none') {
        await dispatch(setInviteStatus({ eventId, participantId, inviteStatus: 'invited' }));
      } else {
        dispatch(toastShown({ message: 'Invite sent again' }));
      }
    } catch (error) {
      dispatch(reportError(error, 'Couldn’t share the invite. Try again.'));
    }
  };
}
