import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { shareInvite } from './shareInvite';

const SENT_QUESTION = {
  icon: 'send-outline',
  title: 'Did you send the invite?',
  message: 'Your phone doesn’t tell Lapcrown whether it went out.',
  confirmLabel: 'Yes, mark as invited',
  cancelLabel: 'Not sent',
};

/** Returns `sendInvite(participantId)`. */
export function useSendInvite(eventId) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  return useCallback(
    participantId => {
      const confirmSent = () => confirmAction(SENT_QUESTION);
      return dispatch(shareInvite({ eventId, participantId, confirmSent }));
    },
    [confirmAction, dispatch, eventId],
  );
}
