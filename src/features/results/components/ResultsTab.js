import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';
import { RANKING_METHODS } from '../../../domain/standingLabels';
import { hasManualOrder } from '../../../domain/standings';
import { spacing } from '../../../theme/tokens';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { selectEvent } from '../../events/eventsSlice';
import { formatEntrantCount, getResultsTitle } from '../resultLabels';
import { useResultRows } from '../useResultRows';
import { NoResultsState } from './NoResultsState';
import { ResultsList } from './ResultsList';

function hasResults(event, rows) {
  return (
    (event.status === 'finished' && rows.length > 0) ||
    hasManualOrder(rows) ||
    rows.some(row => row.lapCount > 0 || row.totalScore !== null)
  );
}

function ResultsTabContent({ eventId }) {
  const navigation = useNavigation();
  const event = useSelector(state => selectEvent(state, eventId));
  const rows = useResultRows(eventId);
  if (!hasResults(event, rows)) {
    return <NoResultsState event={event} />;
  }

  const header = (
    <Row style={styles.header}>
      <Fill>
        <AppText role="heading" variant="subtitle">
          {getResultsTitle(event)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatEntrantCount(event, rows.length)} · {RANKING_METHODS[event.rankingMethod].label}
        </AppText>
      </Fill>
      <Button
        label="Full results"
        trailingIcon="chevron-right"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Results', { eventId })}
      />
    </Row>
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
