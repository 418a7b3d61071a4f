import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Fill } from '../../../components/Fill';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { GUTTER, spacing } from '../../../theme/tokens';
import { useNow } from '../../shell/useNow';
import { EventList } from '../components/EventList';
import { EventSortMenu } from '../components/EventSortMenu';
import { PinnedLiveEvents } from '../components/PinnedLiveEvents';
import { selectSegmentEvents } from '../eventSelectors';
import { selectEventCount } from '../eventsSlice';

const SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function getEmptyStateProps(segment, hasEvents) {
  if (segment === 'past') {
    return {
      icon: 'history',
      title: 'No past events yet',
      message: 'Events move here once they finish, are cancelled or pass their start time.',
    };
  }
  return hasEvents
    ? {
        icon: 'calendar-blank-outline',
        title: 'No upcoming events',
        message: 'Your earlier events are under Past. Ready for the next one?',
      }
    : { title: 'No events yet', message: 'Set up a race, a qualifying session or a cup night.' };
}

/** The segment is a route parameter, so that Home can open either one. */
export function EventsScreen({ navigation, route }) {
  const segment = route.params?.segment ?? 'upcoming';
  const [sortKey, setSortKey] = useState('date');
  const now = useNow();
  const hasEvents = useSelector(state => selectEventCount(state) > 0);
  const segmentEvents = useSelector(
    state => selectSegmentEvents(state, { segment, sortKey, now }),
    shallowEqual,
  );

  const openEditor = () => navigation.navigate('EventEditor');

  return (
    <Screen>
      <TabHeader title="Events">
        {hasEvents && <EventSortMenu sortKey={sortKey} onChange={setSortKey} />}
      </TabHeader>
      <PinnedLiveEvents />
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      <Fill testID={`${segment}-events`}>
        {segmentEvents.length === 0 ? (
          <EmptyState {...getEmptyStateProps(segment, hasEvents)}>
            <Button label="New event" icon="plus" onPress={openEditor} />
          </EmptyState>
        ) : (
          <EventList scrollResetKey={`${segment}:${sortKey}`} events={segmentEvents} />
        )}
      </Fill>
      {segmentEvents.length > 0 && <FloatingAddButton label="New event" onPress={openEditor} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
