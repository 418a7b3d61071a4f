import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { selectEvent } from '../../events/eventsSlice';
import { selectResultRows } from '../../timing/standingsSelectors';
import { PosterPreview } from '../poster/PosterPreview';

export function ScreenshotScreen({ navigation, route }) {
  const { eventId } = route.params;
  const event = useSelector(state => selectEvent(state, eventId));
  const rows = useSelector(state => selectResultRows(state, eventId));
  return (
    <Screen>
      <ScreenHeader title="Screenshot" isModal onBack={navigation.goBack} />
      <EventDataBoundary eventId={eventId}>
        {rows.length > 0 ? (
          <PosterPreview event={event} rows={rows} />
        ) : (
          <EmptyState
            icon="camera-outline"
            title="Nothing to show yet"
            message="Add an entrant to this event, then take the screenshot."
          >
            <Button label="Back to the event" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </EventDataBoundary>
    </Screen>
  );
}
