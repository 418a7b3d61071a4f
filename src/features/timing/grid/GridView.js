import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { Fill } from '../../../components/Fill';
import { NoMatchState } from '../../../components/NoMatchState';
import { usesLaps } from '../../../domain/event';
import { CellEntrySheet } from '../entry/CellEntrySheet';
import { GridFooter } from './GridFooter';
import {
  selectMatchingEntrantIds,
  selectNextEmptyCell,
  selectSuggestedCell,
} from './gridSelectors';
import { GridToolbar } from './GridToolbar';
import { ValueGrid } from './ValueGrid';

/** Live Control's editable grid, which opens on the current round. */
export function GridView({ event, onEntrantPress }) {
  const store = useStore();
  const [round, setRound] = useState(event.currentRound);
  const [query, setQuery] = useState('');
  const entrantIds = useSelector(state => selectMatchingEntrantIds(state, event.id, query));
  const [openCell, setOpenCell] = useState(null);
  const suggestedCell = useSelector(state =>
    openCell ? null : selectSuggestedCell(state, event.id, query, round),
  );
  const [revealedCell, setRevealedCell] = useState(suggestedCell);

  const handleRoundChange = useCallback(
    nextRound => {
      setRound(nextRound);
      setRevealedCell(selectSuggestedCell(store.getState(), event.id, '', nextRound));
    },
    [event.id, store],
  );

  function handleSheetClose(lastCell) {
    setOpenCell(null);
    setRevealedCell(lastCell);
  }

  return (
    <Fill>
      <GridToolbar
        event={event}
        round={round}
        query={query}
        onRoundChange={handleRoundChange}
        onQueryChange={setQuery}
      />
      {entrantIds.length === 0 ? (
        <NoMatchState query={query} onClear={() => setQuery('')} />
      ) : (
        <>
          <ValueGrid
            event={event}
            entrantIds={entrantIds}
            round={round}
            suggestedCell={suggestedCell}
            revealedCell={revealedCell}
            onCellPress={setOpenCell}
            onEntrantPress={onEntrantPress}
          />
          {usesLaps(event) && <GridFooter eventId={event.id} round={round} />}
        </>
      )}
      {openCell && (
        <CellEntrySheet
          event={event}
          cell={openCell}
          selectNextCell={(state, cell) => selectNextEmptyCell(state, event.id, query, cell)}
          onClose={handleSheetClose}
        />
      )}
    </Fill>
  );
}
