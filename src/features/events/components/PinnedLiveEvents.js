import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LiveChip } from '../../../components/LiveChip';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectLiveEvents } from '../eventSelectors';

const ROW_HEIGHT = 46;
// The half row shows that the list scrolls.
const MAX_VISIBLE_ROWS = 2.5;

export function PinnedLiveEvents() {
  const navigation = useNavigation();
  const liveEvents = useSelector(selectLiveEvents);
  if (liveEvents.length === 0) {
    return null;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {liveEvents.map(event => (
        <Card
          key={event.id}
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
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: MAX_VISIBLE_ROWS * (ROW_HEIGHT + spacing.sm) },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  name: { flex: 1 },
});
