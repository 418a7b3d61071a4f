import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { selectEvent } from '../../events/eventsSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { ResultsList } from '../components/ResultsList';
import { ResultsMenu } from '../components/ResultsMenu';
import { Confetti } from '../podium/Confetti';
import { getResultsTitle } from '../resultLabels';
import { useResultRows } from '../useResultRows';

export function ResultsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const event = useSelector(state => selectEvent(state, eventId));
  const rows = useResultRows(eventId);
  const { formatDate } = useDateFormats();
  const isMotionReduced = useReducedMotion();
  const [isCelebrating, setIsCelebrating] = useState(
    Boolean(route.params.isCelebrating) && !isMotionReduced,
  );
  if (!event) {
    return <Screen />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={event.name}
        subtitle={`${getResultsTitle(event)} · ${formatDate(event.startsAt)}`}
        onBack={navigation.goBack}
      >
        <ResultsMenu event={event} />
      </ScreenHeader>
      <EventDataBoundary eventId={eventId}>
        <ResultsList event={event} rows={rows} isCelebrating={isCelebrating} />
      </EventDataBoundary>
      {isCelebrating && <Confetti onEnd={() => setIsCelebrating(false)} />}
    </Screen>
  );
}
