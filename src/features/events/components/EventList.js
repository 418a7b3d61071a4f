import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingAddButton';
import { VirtualList } from '../../../components/VirtualList';
import { GUTTER, spacing } from '../../../theme/tokens';
import { EventCard } from './EventCard';

const getEventKey = event => event.id;

function renderEvent({ item: event }) {
  return (
    <View style={styles.item}>
      <EventCard event={event} />
    </View>
  );
}

export function EventList({ events, scrollResetKey }) {
  return (
    <VirtualList
      scrollResetKey={scrollResetKey}
      data={events}
      keyExtractor={getEventKey}
      renderItem={renderEvent}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
