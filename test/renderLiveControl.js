import { screen } from '@testing-library/react-native';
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

  async function pressButtons(...names) {
    for (const name of names) {
      await app.user.press(await screen.findByRole('button', { name }));
    }
  }

  return { ...app, pressButtons };
}
