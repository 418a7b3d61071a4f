import { useSelector } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { EventActionBar } from '../detail/EventActionBar';
import { EventDetailHeader } from '../detail/EventDetailHeader';
import { EventDetailTabs } from '../detail/EventDetailTabs';
import { EventNotes } from '../detail/EventNotes';
import { useIsKeyboardOpen } from '../detail/useIsKeyboardOpen';
import { selectEvent } from '../eventsSlice';

export function EventDetailScreen({ route }) {
  const event = useSelector(state => selectEvent(state, route.params.eventId));
  // Above the keyboard there is only room for the roster's search field and its matches.
  const hasFullHeight = !useIsKeyboardOpen();

  // A deleted event's screen stays mounted until its closing transition ends.
  if (!event) {
    return <Screen />;
  }
  return (
    <Screen isFullBleed={hasFullHeight}>
      {hasFullHeight && <EventDetailHeader event={event} />}
      {hasFullHeight && <EventNotes event={event} />}
      <EventDetailTabs key={event.id} event={event} />
      {hasFullHeight && <EventActionBar event={event} />}
    </Screen>
  );
}
