import { createSlice } from '@reduxjs/toolkit';
import { RuleError } from '../domain/RuleError';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** The payload is `{ message, tone, detail, action }`; ToastHost lists the action types. */
    toastShown: (state, { payload }) => ({ tone: 'success', ...payload }),
    toastDismissed: () => null,
  },
});

export const toastReducer = toastSlice.reducer;
export const { toastShown, toastDismissed } = toastSlice.actions;
export const selectToast = state => state.toast;

/** Shows a RuleError's own message. Logs any other error and shows `failureMessage` for it. */
export function reportError(error, failureMessage) {
  return dispatch => {
    const isRefusal = error instanceof RuleError;
    if (!isRefusal) {
      console.error(error);
    }
    dispatch(toastShown({ tone: 'error', message: isRefusal ? error.message : failureMessage }));
  };
}
