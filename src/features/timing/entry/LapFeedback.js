import { useEffect, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { findLapTime } from '../../../domain/lapEdits';
import { formatDelta, formatDuration, MS_PER_HOUR } from '../../../domain/lapTime';

const TYPING_PAUSE_MS = 350;

function OutlierChip({ kind }) {
  // Every time is too fast until its last digit is typed, so that flag waits for a pause.
  const [isVisible, setIsVisible] = useState(kind === 'slow');
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), TYPING_PAUSE_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible && <Chip tone="warning" icon="alert-outline" label={`Unusually ${kind}`} />;
}

function PaceChip({ ms, bestLapMs, fastestLapMs }) {
  if (fastestLapMs !== null && ms < fastestLapMs) {
    return <Chip tone="fastestLap" label={`${formatDelta(ms - fastestLapMs)} · Fastest lap`} />;
  }
  if (bestLapMs !== null && ms < bestLapMs) {
    return <Chip tone="success" label={`${formatDelta(ms - bestLapMs)} · Personal best`} />;
  }
  return null;
}

function describeContext(lapTimes, cell, hasInput) {
  const savedLapTime = findLapTime(lapTimes, cell);
  if (savedLapTime && hasInput) {
    return `Replaces ${formatDuration(savedLapTime.ms)}`;
  }
  if (savedLapTime) {
    // The display counts up to 99 minutes, whereas the grid shows hours.
    const hasHours = savedLapTime.ms >= MS_PER_HOUR;
    return `Type to replace ${hasHours ? formatDuration(savedLapTime.ms) : 'this time'}`;
  }
  const previousLapTime = findLapTime(lapTimes, { round: cell.round, lap: cell.lap - 1 });
  return previousLapTime
    ? `Last lap ${formatDuration(previousLapTime.ms)}`
    : 'Type 107500 for 01:07.500';
}

/** The line under the time display. `ms` is the typed time, or undefined while it is not valid. */
export function LapFeedback({ standing, cell, hasInput, ms, outlierKind, fastestLapMs }) {
  const isInvalid = findLapTime(standing.lapTimes, cell)?.isInvalid;
  return (
    <>
      <AppText variant="caption" color="textMuted" isTabular>
        {describeContext(standing.lapTimes, cell, hasInput)}
      </AppText>
      {isInvalid && <Chip tone="error" label="Invalid lap" />}
      {outlierKind && <OutlierChip key={ms} kind={outlierKind} />}
      {ms !== undefined && !outlierKind && !isInvalid && (
        <PaceChip ms={ms} bestLapMs={standing.bestLapMs} fastestLapMs={fastestLapMs} />
      )}
    </>
  );
}
