import { StyleSheet, View } from 'react-native';
import { listPodiumRows } from '../../../domain/results';
import { spacing } from '../../../theme/tokens';
import { PodiumColumn } from './PodiumColumn';
import { PodiumGlow } from './PodiumGlow';

/** Shows the rows that have a medal, and nothing when there is none. */
export function Podium({ rows, isTeam, isRising }) {
  const medalRows = rows.filter(row => row.medal);
  if (medalRows.length === 0) {
    return null;
  }
  const medalLabels = medalRows.map(row => `${row.medal} ${row.name}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Podium: ${medalLabels.join(', ')}`}
      style={styles.podium}
    >
      <PodiumGlow />
      {listPodiumRows(rows).map(row => (
        <PodiumColumn key={row.medal} row={row} isTeam={isTeam} isRising={isRising} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    overflow: 'hidden',
  },
});
