import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/CardSegment';
import { VirtualList } from '../../../components/VirtualList';
import { REPLAY_ROW_HEIGHT, ReplayRow } from './ReplayRow';

/** The rows of one step, scrolling inside a card that stays in place while they move. */
export function ReplayStandings({ rows, rankingMethod, highlightedId, onEntrantPress }) {
  return (
    <CardSegment
      isFirst
      isLast
      role="radiogroup"
      aria-label="Replay standings"
      style={[styles.card, { maxHeight: rows.length * REPLAY_ROW_HEIGHT + 1 }]}
    >
      <VirtualList
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item }) => (
          <ReplayRow
            row={item}
            leader={rows[0]}
            rankingMethod={rankingMethod}
            isHighlighted={item.id === highlightedId}
            onPress={onEntrantPress}
          />
        )}
        drawDistance={2 * REPLAY_ROW_HEIGHT}
        style={styles.list}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  // The card's border replaces the last row's separator.
  list: { marginBottom: -1 },
});
