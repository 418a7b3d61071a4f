import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';
import { listReplayRows } from '../../../domain/replay';
import { GUTTER, spacing } from '../../../theme/tokens';
import { createChartData, MAX_CHART_STEPS } from './createChartData';
import { PlaybackBar } from './PlaybackBar';
import { PositionChart } from './PositionChart';
import { ReplayStandings } from './ReplayStandings';
import { StepSlider } from './StepSlider';
import { usePlayback } from './usePlayback';

const MIN_TALL_WINDOW_HEIGHT = 760;
const CHART_POSITION_COUNTS = { tall: 8, short: 5 };

function LastStepChip({ status }) {
  return status === 'finished' ? (
    <Chip label="Final" tone="accent" icon="flag-checkered" />
  ) : (
    <Chip label="Provisional" tone="warning" />
  );
}

export function ReplayPlayer({ event, replay }) {
  const { height: windowHeight } = useWindowDimensions();
  const playback = usePlayback(replay.stepNumbers.length);
  const { stepIndex, lastIndex, selectStep } = playback;
  const [highlightedId, setHighlightedId] = useState(() => replay.getOrder(lastIndex)[0]);

  const rows = useMemo(() => listReplayRows(replay, stepIndex), [replay, stepIndex]);
  const maxPositions =
    CHART_POSITION_COUNTS[windowHeight < MIN_TALL_WINDOW_HEIGHT ? 'short' : 'tall'];
  const chart = createChartData({ replay, rows, stepIndex, highlightedId, maxPositions });
  const stepName = `${replay.stepUnit} ${replay.stepNumbers[stepIndex]}`;
  const hasSlider = replay.stepNumbers.length > MAX_CHART_STEPS;

  return (
    <>
      <Fill style={styles.body}>
        <PositionChart
          replay={replay}
          chart={chart}
          stepIndex={stepIndex}
          highlightedId={highlightedId}
          onStepPress={selectStep}
        />
        {hasSlider && (
          <StepSlider
            stepIndex={stepIndex}
            lastIndex={lastIndex}
            valueText={stepName}
            onChange={selectStep}
          />
        )}
        <Row style={[styles.titleRow, !hasSlider && styles.titleRowBelowChart]}>
          <AppText
            role="heading"
            aria-live="polite"
            variant="subtitle"
            isTabular
            style={styles.title}
          >
            Standings after {stepName}
          </AppText>
          {stepIndex === lastIndex && <LastStepChip status={event.status} />}
        </Row>
        <ReplayStandings
          rows={rows}
          rankingMethod={event.rankingMethod}
          highlightedId={highlightedId}
          onEntrantPress={setHighlightedId}
        />
      </Fill>
      <PlaybackBar playback={playback} stepUnit={replay.stepUnit} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  titleRow: { minHeight: spacing.xl, marginBottom: spacing.sm },
  titleRowBelowChart: { marginTop: spacing.md },
  title: { flex: 1 },
});
