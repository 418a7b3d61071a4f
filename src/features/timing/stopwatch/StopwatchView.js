import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Fill } from '../../../components/Fill';
import { NoMatchState } from '../../../components/NoMatchState';
import { useToastClearance } from '../../../components/overlay/ToastOffsetContext';
import { VirtualList } from '../../../components/VirtualList';
import { GUTTER } from '../../../theme/tokens';
import { selectEvent } from '../../events/eventsSlice';
import { selectMatchingEntrantIds } from '../grid/gridSelectors';
import { StopwatchActions } from './StopwatchActions';
import { StopwatchHeader } from './StopwatchHeader';
import { StopwatchTile } from './StopwatchTile';

const TILE_GAP = 10;

/** One tile an entrant, in roster order. `roundActions` shows once the round can end. */
export function StopwatchView({ eventId, roundActions, onEntrantPress }) {
  const event = useSelector(state => selectEvent(state, eventId));
  const [query, setQuery] = useState('');
  const entrantIds = useSelector(state => selectMatchingEntrantIds(state, eventId, query));

  const isFocused = useIsFocused();
  const [controlsHeight, setControlsHeight] = useState(null);
  useToastClearance(isFocused ? controlsHeight : null);

  const renderTile = useCallback(
    ({ item: entrantId }) => (
      <View style={styles.cell}>
        <StopwatchTile event={event} entrantId={entrantId} onEntrantPress={onEntrantPress} />
      </View>
    ),
    [event, onEntrantPress],
  );

  return (
    <>
      <StopwatchHeader event={event} query={query} onQueryChange={setQuery} />
      <Fill onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
        {entrantIds.length === 0 ? (
          <Fill>
            <NoMatchState query={query} onClear={() => setQuery('')} />
          </Fill>
        ) : (
          <VirtualList
            data={entrantIds}
            keyExtractor={entrantId => entrantId}
            renderItem={renderTile}
            numColumns={2}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.tiles}
          />
        )}
        <StopwatchActions eventId={eventId} roundActions={roundActions} />
      </Fill>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: GUTTER - TILE_GAP / 2 },
  cell: { paddingHorizontal: TILE_GAP / 2, paddingBottom: TILE_GAP },
});
