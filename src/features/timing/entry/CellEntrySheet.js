import { useRef } from 'react';
import { Sheet } from '../../../components/overlay/Sheet';
import { usesLaps } from '../../../domain/event';
import { ScoreEntryForm } from './ScoreEntryForm';
import { TimeEntryForm } from './TimeEntryForm';

/**
 * Enters times or scores from `cell` onward, among the entrants that match `query`.
 * `onClose` receives the cell that the sheet ended on.
 */
export function CellEntrySheet({ event, cell, query = '', onClose }) {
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
        query={query}
        onCellChange={handleCellChange}
        onClose={handleClose}
      />
    </Sheet>
  );
}
