import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';

const TARGET_DURATION_MS = 20_000;
const MIN_STEP_DURATION_MS = 500;
const MAX_STEP_DURATION_MS = 1500;

/** Holds the current step of a replay, and advances it on a timer until the last step. */
export function usePlayback(stepCount) {
  const [playback, setPlayback] = useState({ stepIndex: 0, isPlaying: false });
  const lastIndex = stepCount - 1;
  const stepIndex = clamp(playback.stepIndex, 0, lastIndex);
  const isPlaying = playback.isPlaying && stepIndex < lastIndex;

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setPlayback({ stepIndex: stepIndex + 1, isPlaying: true }),
      clamp(TARGET_DURATION_MS / stepCount, MIN_STEP_DURATION_MS, MAX_STEP_DURATION_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [isPlaying, stepCount, stepIndex]);

  function selectStep(index) {
    setPlayback({ stepIndex: index, isPlaying: false });
  }

  function togglePlayback() {
    setPlayback({ stepIndex: stepIndex === lastIndex ? 0 : stepIndex, isPlaying: !isPlaying });
  }

  return { stepIndex, lastIndex, isPlaying, selectStep, togglePlayback };
}
