import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCompleteCollections } from '../../../../test/buildCompleteCollections';
import { EVENT_ID } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';

test('shows progress and is disabled until the conversion completes', async () => {
  const { services, user } = await renderApp({
    collections: buildCompleteCollections(),
    route: { name: 'Results', params: { eventId: EVENT_ID } },
  });
  let resolveConversion;
  services.pdf.createPdf.mockReturnValue(new Promise(resolve => (resolveConversion = resolve)));

  await user.press(await screen.findByRole('button', { name: 'Export PDF' }));
  await waitFor(() => expect(services.pdf.createPdf).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Building…' })).toBeDisabled();

  await act(async () => resolveConversion('file:///cache/report.pdf'));
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
});
