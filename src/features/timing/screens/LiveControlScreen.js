import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { useServices } from '../../../services/ServicesContext';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { selectEvent } from '../../events/eventsSlice';
import { LiveHeader } from '../components/LiveHeader';
import { LiveViews } from '../components/LiveViews';
import { selectEntrants } from '../entrantsSlice';

export function LiveControlScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { keepAwake } = useServices();
  const event = useSelector(state => selectEvent(state, eventId));
  const hasEntrants = useSelector(state => selectEntrants(state, eventId).length > 0);

  useFocusEffect(
    useCallback(() => {
      keepAwake.activateKeepAwake();
      return () => keepAwake.deactivateKeepAwake();
    }, [keepAwake]),
  );

  return (
    <Screen>
      {event && <LiveHeader event={event} />}
      <EventDataBoundary eventId={eventId}>
        {hasEntrants ? (
          <LiveViews
            event={event}
            onFinished={() => navigation.replace('Results', { eventId, isCelebrating: true })}
          />
        ) : (
          <EmptyState
            icon="account-group-outline"
            title="Nobody is competing"
            message="Add players to carry on with this event."
          >
            <Button
              label="Add people"
              icon="account-plus-outline"
              onPress={() => navigation.navigate('AddParticipants', { eventId })}
            />
          </EmptyState>
        )}
      </EventDataBoundary>
    </Screen>
  );
}
