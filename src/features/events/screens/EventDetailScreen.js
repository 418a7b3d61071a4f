import { useSelector } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { useIsKeyboardOpen } from '../../../components/layout/useIsKeyboardOpen';
import { EventActionBar } from '../detail/EventActionBar';
import { EventDetailHeader } from '../detail/EventDetailHeader';
import { EventDetailTabs } from '../detail/EventDetailTabs';
import { EventNotes } from '../detail/EventNotes';

import { selectEvent } from '../eventsSlice';

export function EventDetailScreen({ navigation, route }) {
  const event = useSelector(state => selectEvent(state, route.params.eventId));
  const isKeyboardOpen = useIsKeyboardOpen();
  // Above the keyboard there is only room for the roster's search field and its matches.
  const hasFullHeight = !(isKeyboardOpen && navigation.isFocused());

  // A deleted event's screen stays mounted until its closing transition ends.
  if (!event) {
    return <Screen />;
  }
  return (
    <Screen isFullBleed={hasFullHeight}>
      {hasFullHeight && <EventDetailHeader event={event} />}
      {hasFullHeight && <EventNotes event={event} />}
      <EventDetailTabs key={event.id} eventId={event.id} isFinished={event.status === 'finished'} />
      {hasFullHeight && <EventActionBar event={event} />}
    </Screen>
  );
}
