import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { DeferredContent } from '../../../components/DeferredContent';
import { ActionBar } from '../../../components/layout/ActionBar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { findNextMissingCell } from '../../../domain/cells';
import { usesLaps } from '../../../domain/event';
import { countRunningLaps } from '../../../domain/stopwatch';
import { GUTTER } from '../../../theme/tokens';
import { getEventData } from '../../events/eventsSlice';
import { EntrantSheet } from '../entrant/EntrantSheet';
import { CellEntrySheet } from '../entry/CellEntrySheet';
import { FinishReviewSheet } from '../finish/FinishReviewSheet';
import { selectEntryDirection } from '../grid/gridSelectors';
import { GridView } from '../grid/GridView';
import { PositionEditor } from '../positions/PositionEditor';
import { StopwatchView } from '../stopwatch/StopwatchView';
import { RoundActions } from './RoundActions';

const POSITIONS_OPTION = { value: 'positions', label: 'Positions', icon: 'podium' };
const LAP_VIEW_OPTIONS = [
  { value: 'grid', label: 'Laps', icon: 'view-grid-outline' },
  { value: 'stopwatch', label: 'Stopwatch', icon: 'timer-outline' },
  POSITIONS_OPTION,
];
const SCORE_VIEW_OPTIONS = [
  { value: 'grid', label: 'Scores', icon: 'view-grid-outline' },
  POSITIONS_OPTION,
];

/** Live Control's three views, and the sheets that any of them can open. */
export function LiveViews({ event, onFinished }) {
  const store = useStore();
  const [view, setView] = useState(() =>
    countRunningLaps(getEventData(store.getState(), event.id)) > 0 ? 'stopwatch' : 'grid',
  );
  // null, { type: 'entrant', entrantId }, { type: 'cell', cell, returnSheet } or { type: 'review' }.
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);
  const openEntrant = useCallback(entrantId => setSheet({ type: 'entrant', entrantId }), []);
  const openCell = cell => setSheet({ type: 'cell', cell, returnSheet: sheet });

  function openPositions() {
    closeSheet();
    setView('positions');
  }

  const roundActions = (
    <RoundActions event={event} onFinishPress={() => setSheet({ type: 'review' })} />
  );
  return (
    <>
      <SegmentedControl
        options={usesLaps(event) ? LAP_VIEW_OPTIONS : SCORE_VIEW_OPTIONS}
        value={view}
        onChange={setView}
        style={styles.segments}
      />
      {view === 'grid' && (
        <DeferredContent>
          <GridView key={event.currentRound} event={event} onEntrantPress={openEntrant} />
        </DeferredContent>
      )}
      {view === 'positions' && (
        <DeferredContent>
          <PositionEditor eventId={event.id} onEntrantPress={openEntrant} />
        </DeferredContent>
      )}
      {view === 'stopwatch' ? (
        <StopwatchView
          eventId={event.id}
          roundActions={roundActions}
          onEntrantPress={openEntrant}
        />
      ) : (
        <ActionBar>{roundActions}</ActionBar>
      )}

      {sheet?.type === 'entrant' && (
        <EntrantSheet
          event={event}
          entrantId={sheet.entrantId}
          onCellPress={openCell}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'cell' && (
        <CellEntrySheet
          event={event}
          cell={sheet.cell}
          selectNextCell={(state, cell) =>
            findNextMissingCell(getEventData(state, event.id), cell, selectEntryDirection(state))
          }
          onClose={() => setSheet(sheet.returnSheet)}
        />
      )}
      {sheet?.type === 'review' && (
        <FinishReviewSheet
          eventId={event.id}
          onClose={closeSheet}
          onOpenCell={openCell}
          onOpenPositions={openPositions}
          onFinished={onFinished}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 10 },
});
