import { useDispatch } from 'react-redux';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { formatNameList } from '../../../domain/text';
import { keepTieOrder } from '../positions/positionThunks';
import { markDidNotStart } from './finishThunks';

const KEEP_ACTION = { label: 'Keep this order', value: 'keep', variant: 'secondary' };

function createDialogContent({ unrecorded, hasRecordedValues }) {
  if (!hasRecordedValues) {
    return {
      message: 'Drag everyone into their finishing order, or award the medals in the order shown.',
      actions: [{ label: 'Order by hand', value: 'reorder' }, KEEP_ACTION],
    };
  }
  const nameList = formatNameList(unrecorded.map(({ name, position }) => `${name} (P${position})`));
  return {
    message: `${nameList} can still earn points and a medal. Marked as did not start, they rank last and earn neither.`,
    actions: [{ label: 'Mark as did not start', value: 'dns' }, KEEP_ACTION],
  };
}

/** Returns a function that asks, under `title`, what to do with the review's unrecorded entrants. */
export function useUnrecordedDecision({ eventId, review, onOpenPositions }) {
  const dispatch = useDispatch();
  const { chooseAction } = useDialogs();

  return async function decideUnrecorded(title) {
    const content = createDialogContent(review);
    const choice = await chooseAction({ icon: 'account-question-outline', title, ...content });
    const payload = { eventId, entrantIds: review.unrecorded.map(standing => standing.id) };
    if (choice === 'keep') {
      await dispatch(keepTieOrder(payload));
    } else if (choice === 'dns') {
      await dispatch(markDidNotStart(payload));
    } else if (choice === 'reorder') {
      onOpenPositions();
    }
  };
}
