import { useRef } from 'react';
import { useStore } from 'react-redux';
import { Sheet } from '../../../components/overlay/Sheet';
import { usesLaps } from '../../../domain/event';
import { ScoreEntryForm } from './ScoreEntryForm';
import { TimeEntryForm } from './TimeEntryForm';

/**
 * Enters times or scores from `cell` onward, advancing to `selectNextCell(state, cell)`.
 * `onClose` receives the cell that the sheet ended on.
 */
export function CellEntrySheet({ event, cell, selectNextCell, onClose }) {
  const store = useStore();
  const lastCellRef = useRef(cell);
  const handleClose = () => onClose(lastCellRef.current);

  function handleCellChange(nextCell) {
    lastCellRef.current = nextCell;
  }

  const EntryForm = usesLaps(event) ? TimeEntryForm : ScoreEntryForm;
  return (
    <Sheet
      accessibilityLabel={usesLaps(event) ? 'Time entry' : 'Score entry'}
      onClose={handleClose}
    >
      <EntryForm
        event={event}
        initialCell={cell}
        findNextCell={currentCell => selectNextCell(store.getState(), currentCell)}
        onCellChange={handleCellChange}
        onClose={handleClose}
      />
    </Sheet>
  );
}
