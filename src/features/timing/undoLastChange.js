import { applyUndoStep } from '../../domain/undo';
import { createWriteThunk } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { loadEventData } from '../events/loadEventData';
import { selectLastUndoStep, undoStepPopped } from './undoSlice';

export const undoLastChange = createWriteThunk(
  async ({ eventId }, { dispatch, getState, commitChanges }) => {
    const step = selectLastUndoStep(getState(), eventId);
    if (!step) {
      dispatch(toastShown({ tone: 'info', message: 'Nothing to undo' }));
      return;
    }
    const before = await dispatch(loadEventData(eventId));
    await commitChanges([{ collection: 'events', before, after: applyUndoStep(before, step) }]);
    dispatch(undoStepPopped(eventId));
    dispatch(toastShown({ tone: 'info', message: `Undid ${step.description}` }));
  },
);
