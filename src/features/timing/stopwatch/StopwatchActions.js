import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Fill } from '../../../components/Fill';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Row } from '../../../components/Row';
import { useServices } from '../../../services/ServicesContext';
import { startAllClocks } from './stopwatchThunks';
import { useClockSummary } from './useClockSummary';
import { useSaveInstant } from './useSaveInstant';
import { useStopClock } from './useStopClock';

export function StopwatchActions({ eventId, roundActions }) {
  const saveInstant = useSaveInstant();
  const { clock } = useServices();
  const { idleCount, runningCount, fullCount } = useClockSummary(eventId);
  const stopClock = useStopClock(eventId);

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
                onPress={() => saveInstant(startAllClocks({ eventId, instant: clock.getNow() }))}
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
