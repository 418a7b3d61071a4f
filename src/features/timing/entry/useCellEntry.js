import { useState } from 'react';
import { useStore } from 'react-redux';
import { useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { findNextEmptyCell } from '../../../domain/cells';
import { useServices } from '../../../services/ServicesContext';
import { selectEntryDirection, selectMatchingEventData } from '../grid/gridSelectors';

/**
 * The state of an entry sheet: its current cell, the typed input, and its validation error.
 *
 * - `parseInput(input)` returns `{ value }` or `{ error }`. An input is an object with `text`.
 * - `saveValue(cell, value)` resolves a write thunk's result.
 * - `query` limits the next cell to the entrants that the grid's search shows.
 */
export function useCellEntry({
  eventId,
  initialCell,
  query,
  emptyInput,
  parseInput,
  saveValue,
  onCellChange,
  onClose,
}) {
  const store = useStore();
  const { haptics } = useServices();
  const [entry, setEntry] = useState({ cell: initialCell, input: emptyInput, error: null });
  const hasInput = entry.input.text !== '';
  useSheetDismissGuard(hasInput);

  function findNextCell() {
    const state = store.getState();
    return findNextEmptyCell(
      selectMatchingEventData(state, eventId, query),
      entry.cell,
      selectEntryDirection(state),
    );
  }

  function openCellOrClose(cell) {
    if (cell) {
      setEntry({ cell, input: emptyInput, error: null });
      onCellChange(cell);
    } else {
      onClose();
    }
  }

  async function saveInput(nextCell) {
    const { value, error } = parseInput(entry.input);
    if (error) {
      haptics.triggerHaptic('error');
      setEntry({ ...entry, error });
      return;
    }
    // The next cell opens before the commit, so that a digit typed during the write is not lost.
    if (nextCell) {
      openCellOrClose(nextCell);
    }
    const { isSuccess } = await saveValue(entry.cell, value);
    haptics.triggerHaptic(isSuccess ? 'success' : 'error');
    if (!isSuccess) {
      setEntry(entry);
    } else if (!nextCell) {
      onClose();
    }
  }

  return {
    ...entry,
    hasInput,
    updateInput: update =>
      setEntry(current => ({ ...current, input: update(current.input), error: null })),
    saveAndClose: () => saveInput(null),
    saveAndAdvance: () => saveInput(findNextCell()),
    skipCell: () => openCellOrClose(findNextCell()),
    closeSheet: onClose,
  };
}
