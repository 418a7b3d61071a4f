import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { GUTTER } from '../../../theme/tokens';
import { EntrantSearch } from '../components/EntrantSearch';
import { useIsLargeField } from '../useIsLargeField';
import { ElapsedTime } from './ElapsedTime';
import { useClockSummary } from './useClockSummary';

// A toast with its bottom margin fits over the instructions, so it hides neither clock nor tiles.
const INSTRUCTIONS_HEIGHT = 56;

function getInstructions({ idleCount, runningCount, fullCount }, round) {
  if (runningCount > 0) {
    const counts = { running: runningCount, finished: fullCount, waiting: idleCount };
    return {
      title: 'Tap each entrant as they cross the line',
      detail: Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([label, count]) => `${count} ${label}`)
        .join(' · '),
    };
  }
  return idleCount > 0
    ? {
        title: 'Start all, or tap one entrant at a time',
        detail: 'Hold a tile for laps, penalty and status',
      }
    : { title: `Round ${round} is complete`, detail: 'Tap an entrant to check their laps' };
}

export function StopwatchHeader({ event, query, onQueryChange }) {
  const summary = useClockSummary(event.id);
  const isLargeField = useIsLargeField(event.id);
  const [isSearching, setIsSearching] = useState(false);
  const { title, detail } = getInstructions(summary, event.currentRound);

  return (
    <View style={styles.header}>
      <Row style={styles.clockRow}>
        <ElapsedTime startedAt={summary.startedAt} variant={isSearching ? 'title' : 'display'} />
        {isSearching && (
          <EntrantSearch
            query={query}
            onQueryChange={onQueryChange}
            onClose={() => setIsSearching(false)}
          />
        )}
        {isLargeField && !isSearching && (
          <IconButton
            variant="round"
            icon="magnify"
            label="Search"
            onPress={() => setIsSearching(true)}
            style={styles.searchButton}
          />
        )}
      </Row>
      <View style={styles.instructions}>
        <AppText weight="medium" isCentered numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered isTabular numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  clockRow: { height: 72, marginVertical: -6, justifyContent: 'center' },
  searchButton: { position: 'absolute', right: 0 },
  instructions: { height: INSTRUCTIONS_HEIGHT, justifyContent: 'center', gap: 2, paddingBottom: 6 },
});
