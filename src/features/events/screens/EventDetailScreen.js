import { useSelector } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { EventActionBar } from '../detail/EventActionBar';
import { EventDetailHeader } from '../detail/EventDetailHeader';
import { EventDetailTabs } from '../detail/EventDetailTabs';
import { EventNotes } from '../detail/EventNotes';
import { selectEvent } from '../eventsSlice';

export function EventDetailScreen({ route }) {
  const event = useSelector(state => selectEvent(state, route.params.eventId));
  // A deleted event's screen stays mounted until its closing transition ends.
  if (!event) {
    return <Screen />;
  }
  return (
    <Screen isFullBleed>
      <EventDetailHeader event={event} />
      <EventNotes event={event} />
      <EventDetailTabs key={event.id} event={event} />
      <EventActionBar event={event} />
    </Screen>
  );
}
