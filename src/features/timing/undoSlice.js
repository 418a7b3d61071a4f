import { createSlice } from '@reduxjs/toolkit';
import { collectionsLoaded } from '../../store/dataActions';

// Undo steps keyed by event id, oldest first. The history is not stored in the database.
const undoSlice = createSlice({
  name: 'undo',
  initialState: {},
  reducers: {
    undoStepPushed(state, { payload: { eventId, step } }) {
      state[eventId] ??= [];
      state[eventId].push(step);
    },
    undoStepPopped(state, { payload: eventId }) {
      state[eventId]?.pop();
    },
    undoHistoryCleared(state, { payload: eventId }) {
      delete state[eventId];
    },
  },
  extraReducers: builder => {
    builder.addCase(collectionsLoaded, () => ({}));
  },
});

export const undoReducer = undoSlice.reducer;
export const { undoStepPushed, undoStepPopped, undoHistoryCleared } = undoSlice.actions;

export const selectLastUndoStep = (state, eventId) => state.undo[eventId]?.at(-1);
export const selectUndoStepCount = (state, eventId) => state.undo[eventId]?.length ?? 0;
export const selectCanUndo = (state, eventId) => selectUndoStepCount(state, eventId) > 0;
