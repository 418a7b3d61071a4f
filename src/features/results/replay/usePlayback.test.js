import { act, renderHook } from '@testing-library/react-native';
import { usePlayback } from './usePlayback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPlayback(stepCount) {
  const { result } = renderHook(() => usePlayback(stepCount));
  act(() => result.current.togglePlayback());
  return result;
}

function runStepTimer() {
  act(() => jest.runOnlyPendingTimers());
}

describe('usePlayback', () => {
  test('advances one step per timer', () => {
    const result = startPlayback(3);

    runStepTimer();

    expect(result.current).toMatchObject({ stepIndex: 1, isPlaying: true });
  });

  test('stops at the last step', () => {
    const result = startPlayback(2);

    runStepTimer();

    expect(result.current).toMatchObject({ stepIndex: 1, isPlaying: false });
  });

  test('restarts from the first step when toggled at the last', () => {
    const result = startPlayback(2);
    runStepTimer();

    act(() => result.current.togglePlayback());

    expect(result.current).toMatchObject({ stepIndex: 0, isPlaying: true });
  });

  test('pauses when toggled during playback', () => {
    const result = startPlayback(3);

    act(() => result.current.togglePlayback());
    runStepTimer();

    expect(result.current).toMatchObject({ stepIndex: 0, isPlaying: false });
  });

  test('pauses when a step is selected', () => {
    const result = startPlayback(5);

    act(() => result.current.selectStep(2));
    runStepTimer();

    expect(result.current).toMatchObject({ stepIndex: 2, isPlaying: false });
  });
});
