import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EventDataBoundary } from '../components/EventDataBoundary';
import { EventForm } from '../editor/EventForm';

export function EventEditorScreen({ navigation, route }) {
  const eventId = route.params?.eventId;
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={eventId ? 'Edit event' : 'New event'}
        onBack={navigation.goBack}
      />
      {eventId ? (
        <EventDataBoundary eventId={eventId}>
          <EventForm eventId={eventId} onSaved={() => navigation.goBack()} />
        </EventDataBoundary>
      ) : (
        <EventForm onSaved={event => navigation.replace('EventDetail', { eventId: event.id })} />
      )}
    </Screen>
  );
}
