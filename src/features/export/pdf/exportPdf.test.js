import { buildCompleteCollections } from '../../../../test/buildCompleteCollections';
import { EVENT_ID } from '../../../../test/builders';
import { createTestStore } from '../../../../test/createTestStore';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { selectToast } from '../../../store/toastSlice';
import { exportPdf } from './exportPdf';

test.each([
  ['finished', EVENT_ID, 'Friday-Kart-Cup-results.pdf'],
  ['live', 'relay', 'Forest-Relay-provisional-results.pdf'],
])('shares the report of a %s event under its name', async (status, eventId, fileName) => {
  const { store, services } = await createTestStore({ collections: buildCompleteCollections() });

  await store.dispatch(exportPdf(eventId));

  expect(services.sharing.shareFiles).toHaveBeenCalledWith({
    uris: [`file:///cache/${fileName}`],
    mimeType: 'application/pdf',
  });
});

test('shows an error toast and shares nothing when the conversion fails', async () => {
  silenceErrorLog();
  const { store, services } = await createTestStore({ collections: buildCompleteCollections() });
  services.pdf.createPdf.mockRejectedValue(new Error('generatePDF timed out'));

  await store.dispatch(exportPdf(EVENT_ID));

  expect(selectToast(store.getState()).message).toMatch(/^Couldn’t create the PDF/);
  expect(services.sharing.shareFiles).not.toHaveBeenCalled();
});
