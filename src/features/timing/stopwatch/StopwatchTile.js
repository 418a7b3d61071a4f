import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { getLapHighlight } from '../../../domain/lapHighlight';
import { findLastLap, getClockState, isRepeatTap } from '../../../domain/stopwatch';
import { useServices } from '../../../services/ServicesContext';
import { selectFastestLapMs } from '../standingsSelectors';
import { useStanding } from '../useStanding';
import { recordStopwatchTap } from './stopwatchThunks';
import { formatTileLabel } from './tileContent';
import { TileFace } from './TileFace';
import { useSaveInstant } from './useSaveInstant';
import { useTileGesture } from './useTileGesture';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Show laps, penalty and status' },
];
const ACCESSIBILITY_HINTS = { idle: 'Starts their lap', running: 'Records their lap' };

function EntrantTile({ event, standing, onEntrantPress }) {
  const saveInstant = useSaveInstant();
  const { clock } = useServices();
  const { id: eventId, currentRound: round } = event;
  const clockState = getClockState(standing, event);
  const lastLap = findLastLap(standing, round);
  const highlight = useSelector(state =>
    lastLap ? getLapHighlight(lastLap, standing, selectFastestLapMs(state, eventId)) : null,
  );
  const timing = { clockState, lastLap, highlight };

  const openEntrant = () => onEntrantPress(standing.id);

  async function handleTap(instant) {
    const hasLapsLeft = clockState === 'idle' || clockState === 'running';
    // A double tap on the final lap must not cover the other tiles with a sheet.
    if (!hasLapsLeft && !isRepeatTap(standing, instant)) {
      openEntrant();
      return;
    }
    await saveInstant(recordStopwatchTap({ eventId, entrantId: standing.id, round, instant }));
  }

  const { gesture, isPressed } = useTileGesture({
    testID: `stopwatch-tap-${standing.id}`,
    onTap: handleTap,
    onLongPress: openEntrant,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={formatTileLabel(standing, event.laps, timing)}
        accessibilityHint={ACCESSIBILITY_HINTS[clockState]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? handleTap(clock.getNow()) : openEntrant()
        }
      >
        <TileFace event={event} standing={standing} timing={timing} isPressed={isPressed} />
      </View>
    </GestureDetector>
  );
}

/** Selects its own standing, so a recorded lap re-renders only the tiles that it changes. */
export const StopwatchTile = memo(function StopwatchTile({ event, entrantId, onEntrantPress }) {
  const standing = useStanding(event.id, entrantId);
  return standing ? (
    <EntrantTile event={event} standing={standing} onEntrantPress={onEntrantPress} />
  ) : null;
});
