import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';
import { usesLaps } from '../../../domain/event';
import { GUTTER } from '../../../theme/tokens';
import { selectEvent } from '../../events/eventsSlice';
import { selectResultRows } from '../standingsSelectors';
import { GridFooter } from './GridFooter';
import { RoundChips } from './RoundChips';
import { ValueGrid } from './ValueGrid';

/** An event's laps or scores, read-only and in the order of its results. */
export function RecordedValuesTable({ eventId }) {
  const event = useSelector(state => selectEvent(state, eventId));
  const resultRows = useSelector(state => selectResultRows(state, eventId));
  const [round, setRound] = useState(1);
  return (
    <Fill>
      {usesLaps(event) && event.rounds > 1 && (
        <Row style={styles.toolbar}>
          <RoundChips roundCount={event.rounds} value={round} onChange={setRound} />
        </Row>
      )}
      <ValueGrid event={event} entrantIds={resultRows.map(row => row.id)} round={round} />
      {usesLaps(event) && <GridFooter eventId={eventId} round={round} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
