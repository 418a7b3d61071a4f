import { RuleError } from '../domain/RuleError';
import { changesCommitted } from './dataActions';
import { reportError } from './toastSlice';

export const DELETE_FAILURE_MESSAGE = 'Couldn’t delete. Nothing was changed, so try again.';
export const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Nothing was changed, so try again.';

/**
 * Returns a thunk creator for `write(payload, context)`. Writes run one at a time, checks included,
 * so `write` must not await another write thunk.
 *
 * The thunk never rejects: it resolves `{ isSuccess: true, value }`, or shows an error toast and
 * resolves `{ isSuccess: false, isRefusal }`, where a refusal is a RuleError.
 */
export function createWriteThunk(write, failureMessage = SAVE_FAILURE_MESSAGE) {
  return payload =>
    (dispatch, getState, { services, repository, writeMutex }) => {
      async function commitChanges(changes) {
        await repository.saveChanges(changes);
        dispatch(changesCommitted(changes));
      }

      return writeMutex.runExclusive(async () => {
        const now = services.clock.getNow();
        const context = { dispatch, getState, services, repository, commitChanges, now };
        try {
          return { isSuccess: true, value: await write(payload, context) };
        } catch (error) {
          dispatch(reportError(error, failureMessage));
          return { isSuccess: false, isRefusal: error instanceof RuleError };
        }
      });
    };
}
