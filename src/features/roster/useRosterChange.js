import sumBy from 'lodash/sumBy';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { formatCount, formatNameList } from '../../domain/text';
import { setFinishStatus } from '../timing/entrantThunks';

const REMOVE_ACTION = { label: 'Remove', value: 'remove', variant: 'destructive' };
const DNF_ACTION = { label: 'Mark as did not finish', value: 'dnf', variant: 'primary' };

function describeLoss(entrants) {
  const lapTimeCount = sumBy(entrants, entrant => entrant.lapTimes.length);
  const scoreCount = sumBy(entrants, entrant => entrant.scores.length);
  if (lapTimeCount + scoreCount === 0) {
    return 'This takes them out of the standings. Nothing is recorded for them yet.';
  }
  const loss =
    scoreCount > 0 ? formatCount(scoreCount, 'score') : formatCount(lapTimeCount, 'lap time');
  return `This takes them out of the standings and deletes ${loss}. It can’t be undone.`;
}

/**
 * Returns `changeRoster(rosterThunk, payload)`, which resolves true if the change was saved.
 * Before it drops entrants of a live event it asks, and offers to mark them DNF instead.
 */
export function useRosterChange(eventId) {
  const dispatch = useDispatch();
  const { chooseAction } = useDialogs();

  return useCallback(
    async (rosterThunk, payload) => {
      const { isSuccess, value } = await dispatch(rosterThunk({ ...payload, eventId }));
      if (!isSuccess || value.unconfirmedDrops.length === 0) {
        return isSuccess;
      }

      const entrants = value.unconfirmedDrops;
      const competingEntrants = entrants.filter(entrant => entrant.finishStatus === 'classified');
      const choice = await chooseAction({
        icon: 'account-remove-outline',
        tone: 'error',
        title: `Remove ${formatNameList(entrants.map(entrant => entrant.name))}?`,
        message: describeLoss(entrants),
        actions: competingEntrants.length > 0 ? [DNF_ACTION, REMOVE_ACTION] : [REMOVE_ACTION],
      });
      if (choice === REMOVE_ACTION.value) {
        const outcome = await dispatch(rosterThunk({ ...payload, eventId, isDropConfirmed: true }));
        return outcome.isSuccess;
      }
      if (choice === DNF_ACTION.value) {
        for (const entrant of competingEntrants) {
          await dispatch(setFinishStatus({ eventId, entrantId: entrant.id, finishStatus: 'dnf' }));
        }
      }
      return false;
    },
    [chooseAction, dispatch, eventId],
  );
}
