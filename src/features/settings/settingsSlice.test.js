import { buildEventCollections, EVENT_ID } from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { selectToast } from '../../store/toastSlice';
import { selectEvent } from '../events/eventsSlice';
import { startEvent } from '../events/eventStatusThunks';
import { saveSettings, selectSettings } from './settingsSlice';

const POINTS_SCHEME = [3, 2, 1];
const PAYLOAD = { fields: { pointsScheme: POINTS_SCHEME }, message: 'Default points saved' };

function createEventStore(status) {
  return createTestStore({
    collections: buildEventCollections({ status, players: ['Mika', 'Zoe'] }),
  });
}

test('saveSettings persists the given fields over the other settings', async () => {
  const { store, services } = await createTestStore();

  await store.dispatch(saveSettings(PAYLOAD));

  expect(selectSettings((await loadStore(services)).getState())).toEqual({
    ...DEFAULT_SETTINGS,
    pointsScheme: POINTS_SCHEME,
  });
});

test('saveSettings keeps the settings and shows an error when the write fails', async () => {
  silenceErrorLog();
  const { store, services } = await createTestStore();
  services.settingsStorage.writeSettings.mockRejectedValue(new Error('Disk full'));

  await store.dispatch(saveSettings(PAYLOAD));

  expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  expect(selectToast(store.getState()).tone).toBe('error');
});

test('an event takes the default pointsScheme at Start', async () => {
  const { store } = await createEventStore();
  await store.dispatch(saveSettings(PAYLOAD));

  await store.dispatch(startEvent({ eventId: EVENT_ID }));

  expect(selectEvent(store.getState(), EVENT_ID).pointsScheme).toEqual(POINTS_SCHEME);
});

test('changing the default pointsScheme leaves a started event unchanged', async () => {
  const { store } = await createEventStore('live');

  await store.dispatch(saveSettings(PAYLOAD));

  expect(selectEvent(store.getState(), EVENT_ID).pointsScheme).toEqual(
    DEFAULT_SETTINGS.pointsScheme,
  );
});
