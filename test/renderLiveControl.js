import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEventCollections, EVENT_ID } from './builders';
import { renderApp } from './renderApp';

/** Renders Live Control for a live event built from the options of buildEventCollections. */
export async function renderLiveControl(eventOptions) {
  const collections = buildEventCollections({
    status: 'live',
    players: ['Ana', 'Bo'],
    ...eventOptions,
  });
  const app = await renderApp({
    collections,
    route: { name: 'LiveControl', params: { eventId: EVENT_ID } },
  });

  // A button built on a gesture has no press handler, so it is activated as a screen reader does.
  async function pressButton(button) {
    if (button.props.onAccessibilityAction) {
      const nativeEvent = { actionName: 'activate' };
      await act(async () => {
        fireEvent(button, 'accessibilityAction', { nativeEvent });
      });
    } else {
      await app.user.press(button);
    }
  }

  async function pressButtons(...names) {
    for (const name of names) {
      await pressButton(await screen.findByRole('button', { name }));
    }
  }

  return { ...app, pressButtons };
}
