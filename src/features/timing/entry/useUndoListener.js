import { useEffect } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { selectUndoStepCount } from '../undoSlice';

/** Calls `onUndo` after each undo in the event, without re-rendering on other changes. */
export function useUndoListener(eventId, onUndo) {
  const store = useStore();
  const handleUndo = useLatestCallback(onUndo);
  useEffect(() => {
    let stepCount = selectUndoStepCount(store.getState(), eventId);
    return store.subscribe(() => {
      const previousStepCount = stepCount;
      stepCount = selectUndoStepCount(store.getState(), eventId);
      if (stepCount < previousStepCount) {
        handleUndo();
      }
    });
  }, [eventId, handleUndo, store]);
}
