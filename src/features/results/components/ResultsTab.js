import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Fill } from '../../../components/Fill';
import { hasRecordedValues } from '../../../domain/results';
import { RANKING_METHODS } from '../../../domain/standingLabels';
import { hasManualOrder } from '../../../domain/standings';
import { spacing } from '../../../theme/tokens';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { selectEvent } from '../../events/eventsSlice';
import { TabSummary } from '../../roster/components/TabSummary';
import { formatEntrantCount, getResultsTitle } from '../resultLabels';
import { useResultRows } from '../useResultRows';
import { NoResultsState } from './NoResultsState';
import { ResultsList } from './ResultsList';

function hasResults(event, rows) {
  return (
    (event.status === 'finished' && rows.length > 0) ||
    hasManualOrder(rows) ||
    hasRecordedValues(rows)
  );
}

function ResultsTabContent({ eventId }) {
  const navigation = useNavigation();
  const event = useSelector(state => selectEvent(state, eventId));
  const rows = useResultRows(eventId);
  if (!hasResults(event, rows)) {
    return <NoResultsState event={event} />;
  }

  // A finished event has the same action in Event Detail's action bar.
  const hasResultsButton = event.status !== 'finished';
  const header = (
    <View style={styles.header}>
      <TabSummary
        title={getResultsTitle(event)}
        caption={`${formatEntrantCount(event, rows.length)} · ${RANKING_METHODS[event.rankingMethod].label}`}
      >
        {hasResultsButton && (
          <Button
            label="Full results"
            trailingIcon="chevron-right"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Results', { eventId }, { pop: true })}
          />
        )}
      </TabSummary>
    </View>
  );
  return <ResultsList event={event} rows={rows} header={header} />;
}

export function ResultsTab({ eventId }) {
  return (
    <Fill>
      <EventDataBoundary eventId={eventId}>
        <ResultsTabContent eventId={eventId} />
      </EventDataBoundary>
    </Fill>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
