import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildLapTimes, TEST_NOW, toEntrantId } from '../../../../test/builders';
import { renderLiveControl } from '../../../../test/renderLiveControl';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

const RUNNING = { clockStartedAt: TEST_NOW - 67_500, lapStartedAt: TEST_NOW - 67_500 };

const getTile = name => getButton(new RegExp(`^${name}, P\\d`));

async function renderStopwatch(options) {
  const app = await renderLiveControl({ players: ['Ana', 'Ben'], ...options });
  await app.pressButtons('Stopwatch');
  return app;
}

/** Touches a tile, calls `onHold`, and releases. */
async function tapTile(name, onHold) {
  const gesture = createGestureController(`stopwatch-tap-${toEntrantId(name)}`);
  await act(async () => {
    gesture.begin();
    onHold?.();
    gesture.activate();
    gesture.end();
  });
}

/** Moves the clock on and waits for at least one tick of the display. */
async function advanceDisplay(clock, durationMs) {
  clock.advanceTime(durationMs);
  await act(() => new Promise(resolve => setTimeout(resolve, 150)));
}

describe('StopwatchView', () => {
  test('ticks the clock from clockStartedAt', async () => {
    const { services } = await renderStopwatch({ timing: { Ana: RUNNING } });
    await advanceDisplay(services.clock, 2000);
    expect(screen.getByRole('timer')).toHaveTextContent('01:09.5');
  });

  test('stops ticking while another screen is focused', async () => {
    const { user, services } = await renderStopwatch({ timing: { Ana: RUNNING } });
    await user.press(getButton('Screenshot'));
    await advanceDisplay(services.clock, 2000);
    expect(screen.getByRole('timer', { includeHiddenElements: true })).toHaveTextContent('01:07.5');
  });

  test('records the instant of touch-down, not of release', async () => {
    const { services } = await renderStopwatch({ timing: { Ana: RUNNING } });
    await tapTile('Ana', () => services.clock.advanceTime(300));
    expect(getTile('Ana')).toHaveAccessibleName(/last lap 01:07\.500/);
  });

  test('records a lap for the activate accessibility action', async () => {
    await renderStopwatch({ timing: { Ana: RUNNING } });
    await act(async () =>
      fireEvent(getTile('Ana'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
    );
    expect(getTile('Ana')).toHaveAccessibleName(/1 of 3 laps/);
  });

  test('triggers different haptics for a recorded and an ignored tap', async () => {
    const { services } = await renderStopwatch({ timing: { Ana: RUNNING } });
    await tapTile('Ana');
    await tapTile('Ana');
    expect(services.haptics.triggerHaptic.mock.calls).toEqual([['success'], ['error']]);
  });

  test('reports a double tap on the final lap instead of opening the entrant sheet', async () => {
    await renderStopwatch({ laps: 1, timing: { Ana: RUNNING } });
    await tapTile('Ana');
    await tapTile('Ana');
    expect(screen.getByText('Double tap ignored for Ana')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Ana' })).toBeNull();
  });

  test('opens the entrant sheet from a full tile', async () => {
    await renderStopwatch({ laps: 1, timing: { Ana: { lapTimes: buildLapTimes([67_500]) } } });
    await tapTile('Ana');
    expect(screen.getByRole('heading', { name: 'Ana' })).toBeOnTheScreen();
  });

  test('keeps the laps running when the Stop clock dialog is cancelled', async () => {
    const { user } = await renderStopwatch({ timing: { Ana: RUNNING } });
    await user.press(getButton('Stop clock'));
    await user.press(getButton('Keep running'));
    expect(getTile('Ana')).toHaveAccessibleName(/running/);
  });

  test('offers Finish event after Stop clock leaves a lapped entrant idle', async () => {
    const timing = { Ana: { lapTimes: buildLapTimes([67_500]) }, Ben: RUNNING };
    const { pressButtons } = await renderStopwatch({ laps: 1, timing });
    await pressButtons('Stop clock', 'Stop clock');
    expect(getButton('Finish event')).toBeOnTheScreen();
  });

  test('retries a failed lap with the instant of its tap', async () => {
    silenceErrorLog();
    const { user, services } = await renderStopwatch({ timing: { Ana: RUNNING } });
    services.database.injectFailure(1);
    await tapTile('Ana');
    services.clock.advanceTime(5000);
    await user.press(getButton('Save again'));
    expect(getTile('Ana')).toHaveAccessibleName(/last lap 01:07\.500/);
  });

  test('retries a failed Start all with the instant of the first press', async () => {
    silenceErrorLog();
    const { user, services } = await renderStopwatch();
    services.database.injectFailure(1);
    await user.press(getButton('Start all'));
    services.clock.advanceTime(5000);
    await user.press(getButton('Save again'));
    expect(screen.getByRole('timer')).toHaveTextContent('00:05.0');
  });
});
