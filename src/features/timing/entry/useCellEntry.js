import { useCallback, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { useExclusiveHandler } from '../../../components/useExclusiveHandler';
import { isCellFilled } from '../../../domain/cells';
import { useServices } from '../../../services/ServicesContext';
import { useConfirmRetry } from '../useConfirmRetry';
import { useStanding } from '../useStanding';
import { useUndoListener } from './useUndoListener';

/**
 * The state of an entry sheet: its current cell, the typed input, and its validation error.
 * An input is an object with `text`.
 *
 * - `changeInput(input, text)` returns the input after an edit.
 * - `parseInput(input)` returns `{ value }` or `{ error }`.
 * - `saveValue(cell, value)` resolves a write thunk's result.
 * - `findNextCell(cell)` returns the cell to advance to, or null to close the sheet.
 */
export function useCellEntry({
  eventId,
  initialCell,
  inputRef,
  emptyInput,
  changeInput,
  parseInput,
  saveValue,
  findNextCell,
  onCellChange,
  onClose,
}) {
  const { haptics } = useServices();
  const confirmRetry = useConfirmRetry();
  const [entry, setEntry] = useState({ cell: initialCell, input: emptyInput, error: null });
  // Two keys can be released between renders, so handlers read the entry from this ref.
  const entryRef = useRef(entry);
  const savedCellRef = useRef(null);

  const standing = useStanding(eventId, entry.cell.entrantId);
  const isFilled = isCellFilled(standing, entry.cell);
  const hasInput = entry.input.text !== '';
  useSheetDismissGuard(hasInput);

  function updateEntry(fields) {
    entryRef.current = { ...entryRef.current, error: null, ...fields };
    setEntry(entryRef.current);
  }

  function editText(getNewText) {
    const { input } = entryRef.current;
    updateEntry({ input: changeInput(input, getNewText(input.text)) });
  }

  function openCell(cell, input = emptyInput) {
    updateEntry({ cell, input });
    onCellChange(cell);
  }

  function skipCell() {
    const nextCell = findNextCell(entryRef.current.cell);
    return nextCell ? openCell(nextCell) : onClose();
  }

  async function saveInput(nextCell) {
    const { cell, input } = entryRef.current;
    const { value, error } = parseInput(input);
    if (error) {
      haptics.triggerHaptic('error');
      updateEntry({ error });
      return;
    }
    // The next cell opens before the commit, so that a digit typed during the write is not lost.
    if (nextCell) {
      openCell(nextCell);
    }
    const { isSuccess } = await saveValue(cell, value);
    haptics.triggerHaptic(isSuccess ? 'success' : 'error');
    if (!isSuccess) {
      openCell(cell, input);
      // A dialog interrupts the typing, which would otherwise put the next value in the failed cell.
      const message = `What you typed for ${standing.name} is still here.`;
      if (await confirmRetry({ message, cancelLabel: 'Keep editing' })) {
        await saveInput(nextCell);
      }
    } else if (nextCell) {
      savedCellRef.current = cell;
    } else {
      onClose();
    }
  }

  const saveAndClose = useExclusiveHandler(() => saveInput(null));

  function saveAndAdvance() {
    const { cell, input } = entryRef.current;
    if (isFilled && input.text === '') {
      return skipCell();
    }
    const nextCell = findNextCell(cell);
    return nextCell ? saveInput(nextCell) : saveAndClose();
  }

  // An undone value is usually retyped at once, and must not go to the cell after it.
  useUndoListener(eventId, () => {
    if (savedCellRef.current && !hasInput) {
      openCell(savedCellRef.current);
    }
  });

  return {
    ...entry,
    standing,
    isFilled,
    hasInput,
    editText: useLatestCallback(editText),
    focusInput: useCallback(() => inputRef.current.focus(), [inputRef]),
    saveAndAdvance: useLatestCallback(saveAndAdvance),
    saveAndClose: useLatestCallback(saveAndClose),
    skipCell: useLatestCallback(skipCell),
    closeSheet: onClose,
  };
}
