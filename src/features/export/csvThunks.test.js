import { buildEventCollections, buildLapTimes, EVENT_ID } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { selectToast } from '../../store/toastSlice';
import { exportLapTimesCsv, exportResultsCsv } from './csvThunks';

const CONTACT_NOTE = 'Call 555 0100';

function createEventStore(options) {
  const collections = buildEventCollections({
    status: 'finished',
    players: ['Zoë', 'Dev'],
    timing: { Zoë: { lapTimes: buildLapTimes([67_500]) } },
    ...options,
  });
  const participants = collections.participants.map(participant => ({
    ...participant,
    contactNote: CONTACT_NOTE,
  }));
  return createTestStore({ collections: { ...collections, participants } });
}

describe.each([
  ['exportResultsCsv', exportResultsCsv, 'results'],
  ['exportLapTimesCsv', exportLapTimesCsv, 'lap-times'],
])('%s', (thunkName, exportCsv, fileSuffix) => {
  test('shares a file named after the event', async () => {
    const { store, services } = await createEventStore({ name: 'a/b <Cup>' });
    await store.dispatch(exportCsv(EVENT_ID));
    expect(services.sharing.shareFiles).toHaveBeenCalledWith({
      uris: [`file:///cache/a-b-Cup-${fileSuffix}.csv`],
      mimeType: 'text/csv',
    });
  });

  test('marks the file of a live event provisional', async () => {
    const { store, services } = await createEventStore({ status: 'live' });
    await store.dispatch(exportCsv(EVENT_ID));
    expect(services.files.writeCacheFile).toHaveBeenCalledWith(
      `Friday-Kart-Cup-provisional-${fileSuffix}.csv`,
      expect.stringMatching(/Zoë.*01:07\.500.*Provisional/),
    );
  });

  test('omits contact notes', async () => {
    const { store, services } = await createEventStore();
    await store.dispatch(exportCsv(EVENT_ID));
    expect(services.files.writeCacheFile.mock.calls[0][1]).not.toContain(CONTACT_NOTE);
  });

  test('shows an error toast when the file cannot be written', async () => {
    silenceErrorLog();
    const { store, services } = await createEventStore();
    services.files.writeCacheFile.mockRejectedValue(new Error('Disk full'));
    await store.dispatch(exportCsv(EVENT_ID));
    expect(selectToast(store.getState())).toMatchObject({
      tone: 'error',
      message: 'Couldn’t create the CSV file. Try again.',
    });
  });
});
