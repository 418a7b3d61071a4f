import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { DeferredContent } from '../../../components/DeferredContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { usesLaps } from '../../../domain/event';
import { GUTTER } from '../../../theme/tokens';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { selectEvent } from '../../events/eventsSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { RecordedValuesTable } from '../../timing/grid/RecordedValuesTable';
import { selectResultRows } from '../../timing/standingsSelectors';
import { ExportBar } from '../components/ExportBar';
import { NoResultsState } from '../components/NoResultsState';
import { ResultsList } from '../components/ResultsList';
import { ResultsMenu } from '../components/ResultsMenu';
import { Confetti } from '../podium/Confetti';
import { ReplayView } from '../replay/ReplayView';
import { getResultsTitle } from '../resultLabels';

function listSegments(event) {
  return [
    { value: 'results', label: 'Results' },
    { value: 'replay', label: 'Replay' },
    { value: 'values', label: usesLaps(event) ? 'Laps' : 'Scores' },
  ];
}

export function ResultsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const event = useSelector(state => selectEvent(state, eventId));
  const rows = useSelector(state => selectResultRows(state, eventId));
  const { formatDate } = useDateFormats();
  const isMotionReduced = useReducedMotion();
  const [segment, setSegment] = useState('results');
  const [isCelebrating, setIsCelebrating] = useState(
    Boolean(route.params.isCelebrating) && !isMotionReduced,
  );
  if (!event) {
    return <Screen />;
  }

  function handleSegmentChange(nextSegment) {
    // Otherwise the podium would rise again when its segment remounts.
    setIsCelebrating(false);
    setSegment(nextSegment);
  }

  const contentBySegment = {
    results:
      rows.length === 0 ? (
        <NoResultsState event={event} />
      ) : (
        <ResultsList event={event} rows={rows} isCelebrating={isCelebrating} />
      ),
    replay: <ReplayView event={event} onShowResults={() => setSegment('results')} />,
    values: <RecordedValuesTable eventId={eventId} />,
  };

  return (
    <Screen>
      <ScreenHeader
        title={event.name}
        subtitle={`${getResultsTitle(event)} · ${formatDate(event.startsAt)}`}
        onBack={navigation.goBack}
      >
        <ResultsMenu event={event} hasLapTimes={rows.some(row => row.lapCount > 0)} />
      </ScreenHeader>
      <SegmentedControl
        options={listSegments(event)}
        value={segment}
        onChange={handleSegmentChange}
        style={styles.segments}
      />
      <EventDataBoundary eventId={eventId}>
        <DeferredContent key={segment}>
          {contentBySegment[segment]}
          {isCelebrating && <Confetti onEnd={() => setIsCelebrating(false)} />}
        </DeferredContent>
        {segment !== 'replay' && <ExportBar eventId={eventId} />}
      </EventDataBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 10 },
});
