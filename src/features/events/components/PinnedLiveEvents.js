import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LiveChip } from '../../../components/LiveChip';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectLiveEvents } from '../eventSelectors';

const ROW_HEIGHT = 46;
// The half row shows that the list scrolls.
const MAX_VISIBLE_ROWS = 2.5;

const LiveEventRow = memo(function LiveEventRow({ event }) {
  const navigation = useNavigation();
  return (
    <Card
      isHighlighted
      accessibilityLabel={`Resume ${event.name}`}
      onPress={() => navigation.navigate('LiveControl', { eventId: event.id })}
      contentStyle={styles.row}
    >
      <LiveChip />
      <AppText variant="subtitle" numberOfLines={1} style={styles.name}>
        {event.name}
      </AppText>
      <AppText weight="semiBold" color="accentText">
        Resume
      </AppText>
    </Card>
  );
});

export function PinnedLiveEvents() {
  const liveEvents = useSelector(selectLiveEvents, shallowEqual);
  if (liveEvents.length === 0) {
    return null;
  }
  // Unlike VirtualList, a FlatList takes the height of its rows.
  return (
    <FlatList
      data={liveEvents}
      renderItem={({ item }) => <LiveEventRow event={item} />}
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_VISIBLE_ROWS * (ROW_HEIGHT + spacing.sm),
    marginBottom: spacing.sm,
  },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  name: { flex: 1 },
});
