import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Fill } from '../../../components/Fill';
import { NoMatchState } from '../../../components/NoMatchState';
import { filterEntrants } from '../../../domain/entrantSearch';
import { countRanked, findRecordedTies, UNRANKED_LAST_MESSAGE } from '../../../domain/ordering';
import { hasManualOrder, isRanked } from '../../../domain/standings';
import { toastShown } from '../../../store/toastSlice';
import { selectEvent } from '../../events/eventsSlice';
import { selectStandings } from '../standingsSelectors';
import { MoveSheet } from './MoveSheet';
import { POSITION_ROW_HEIGHT, PositionRow } from './PositionRow';
import { moveEntrant } from './positionThunks';
import { PositionToolbar } from './PositionToolbar';
import { ReorderableList } from './ReorderableList';
import { TieBanner } from './TieBanner';

/** The live standings, reordered by dragging a row or by tapping it for "Move to position". */
export function PositionEditor({ eventId, onEntrantPress }) {
  const dispatch = useDispatch();
  const event = useSelector(state => selectEvent(state, eventId));
  const standings = useSelector(state => selectStandings(state, eventId));
  const [query, setQuery] = useState('');
  const [movingId, setMovingId] = useState(null);

  const entrantIds = filterEntrants(standings, query).map(standing => standing.id);
  const isFiltered = entrantIds.length < standings.length;
  const ties = findRecordedTies(standings, event.rankingMethod);
  const lastPosition = countRanked(standings);
  const movingStanding = standings.find(standing => standing.id === movingId);

  const handleRowPress = useCallback(
    standing => (isRanked(standing) ? setMovingId(standing.id) : onEntrantPress(standing.id)),
    [onEntrantPress],
  );

  // An index in a filtered list is not a position, so its rows have no drag handle.
  const renderRow = useCallback(
    ({ id, isDragging, onDragStart }) => (
      <PositionRow
        event={event}
        entrantId={id}
        isDragging={isDragging}
        onDragStart={isFiltered ? undefined : onDragStart}
        onPress={handleRowPress}
      />
    ),
    [event, handleRowPress, isFiltered],
  );

  function handleDrop(entrantId, index) {
    const position = Math.min(index + 1, lastPosition);
    return dispatch(
      standings[position - 1].id === entrantId
        ? toastShown({ tone: 'info', message: UNRANKED_LAST_MESSAGE })
        : moveEntrant({ eventId, entrantId, position }),
    );
  }

  return (
    <Fill>
      <PositionToolbar
        event={event}
        isManual={hasManualOrder(standings)}
        query={query}
        onQueryChange={setQuery}
      />
      {ties.length > 0 && <TieBanner eventId={eventId} ties={ties} />}
      {entrantIds.length === 0 ? (
        <NoMatchState query={query} onClear={() => setQuery('')} />
      ) : (
        <ReorderableList
          ids={entrantIds}
          rowHeight={POSITION_ROW_HEIGHT}
          renderRow={renderRow}
          onMove={handleDrop}
        />
      )}
      {movingStanding && (
        <MoveSheet
          event={event}
          standing={movingStanding}
          lastPosition={lastPosition}
          onEntrantPress={onEntrantPress}
          onClose={() => setMovingId(null)}
        />
      )}
    </Fill>
  );
}
