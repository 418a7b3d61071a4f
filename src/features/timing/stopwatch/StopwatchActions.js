import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Fill } from '../../../components/Fill';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Row } from '../../../components/Row';
import { useServices } from '../../../services/ServicesContext';
import { startAllClocks } from './stopwatchThunks';
import { useClockSummary } from './useClockSummary';
import { useStopClock } from './useStopClock';

export function StopwatchActions({ eventId, roundActions }) {
  const dispatch = useDispatch();
  const { clock, haptics } = useServices();
  const { idleCount, runningCount, fullCount } = useClockSummary(eventId);
  const stopClock = useStopClock(eventId);
  // The race is under way even if its start fails to save, so a retry reuses that instant.
  const [unsavedInstant, setUnsavedInstant] = useState(null);

  async function startAll(instant) {
    const { isSuccess } = await dispatch(startAllClocks({ eventId, instant }));
    haptics.triggerHaptic(isSuccess ? 'success' : 'error');
    setUnsavedInstant(isSuccess ? null : instant);
  }

  if (unsavedInstant !== null && idleCount > 0) {
    return (
      <ActionBar hint="The start wasn’t saved. Retry counts from your first tap.">
        <Button
          label="Discard start"
          variant="secondary"
          flex={1}
          onPress={() => setUnsavedInstant(null)}
        />
        <Button label="Retry" icon="refresh" flex={1} onPress={() => startAll(unsavedInstant)} />
      </ActionBar>
    );
  }

  // Lapped entrants are still waiting when the clock stops after the leaders have finished.
  const canEndRound = runningCount === 0 && (idleCount === 0 || fullCount > 0);
  return (
    <ActionBar>
      <Fill style={styles.rows}>
        {runningCount + idleCount > 0 && (
          <Row gap={10}>
            {runningCount > 0 && (
              <Button
                label="Stop clock"
                icon="stop"
                variant="secondary"
                flex={1}
                onPress={stopClock}
              />
            )}
            {idleCount > 0 && (
              <Button
                label="Start all"
                icon="play"
                variant={canEndRound ? 'secondary' : 'primary'}
                flex={1}
                onPress={() => startAll(clock.getNow())}
              />
            )}
          </Row>
        )}
        {canEndRound && <Row gap={10}>{roundActions}</Row>}
      </Fill>
      <DoubleTapGuard key={idleCount} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
});
