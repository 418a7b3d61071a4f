import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { buildEventCollections, EVENT_ID } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { MAX_CSV_BYTES } from '../../../domain/limits';

function renderImport(options) {
  return renderApp({
    collections: buildEventCollections(options),
    route: { name: 'Import', params: { eventId: EVENT_ID, kind: 'roster' } },
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function previewText(user, text) {
  fireEvent.changeText(screen.getByLabelText('Or paste text'), text);
  await pressButton(user, 'Preview import');
  await screen.findByText('Pasted text');
}

test.each([
  [{ status: 'tooLarge' }, /over the 5 MB limit/],
  [{ status: 'notUtf8' }, /Save As, then “CSV UTF-8”/],
  [{ status: 'picked', fileName: 'a.csv', text: 'Team,Role\nNova,Host' }, /find a Name column/],
])('the picker result %j shows its cause', async (result, expectedMessage) => {
  const { services, user } = await renderImport();
  services.documentPicker.pickTextFile.mockResolvedValue(result);
  await pressButton(user, 'Choose a file');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the preview says when gamer tags become the names', async () => {
  const { user } = await renderImport();
  await previewText(user, 'Seed,GamerTag\n1,zoomz');
  expect(screen.getByText(/gamer tags become the names/)).toBeOnTheScreen();
});

test('a cancelled picker leaves the screen unchanged', async () => {
  const { services, user } = await renderImport();
  const initialTextCount = screen.getAllByText(/./).length;
  await pressButton(user, 'Choose a file');
  expect(services.documentPicker.pickTextFile).toHaveBeenCalledWith({ maxBytes: MAX_CSV_BYTES });
  expect(screen.getAllByText(/./)).toHaveLength(initialTextCount);
});

test('an unreadable file shows an error toast', async () => {
  silenceErrorLog();
  const { services, user } = await renderImport();
  services.documentPicker.pickTextFile.mockRejectedValue(new Error('Read failed'));
  await pressButton(user, 'Choose a file');
  expect(await screen.findByText(/Couldn’t read that file/)).toBeOnTheScreen();
});

test('a batch over the cap disables Import and names the limit', async () => {
  const { user } = await renderImport({ maxParticipants: 2 });
  await previewText(user, 'Zoë\nDev\nSam');
  expect(screen.getByText(/3 players and the limit is 2/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('Edit returns to the pasted text', async () => {
  const { user } = await renderImport();
  await previewText(user, 'Zoë');
  await pressButton(user, 'Edit');
  expect(screen.getByLabelText('Or paste text')).toHaveDisplayValue('Zoë');
});

test('Close asks before discarding a preview', async () => {
  const { user } = await renderImport();
  await previewText(user, 'Zoë');
  await pressButton(user, 'Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a failed write keeps the preview', async () => {
  silenceErrorLog();
  const { services, user } = await renderImport();
  await previewText(user, 'Zoë');
  services.database.injectFailure();
  await pressButton(user, 'Import 1 person');
  expect(await screen.findByText(/Couldn’t import/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeEnabled();
});

test('the preview of 500 rows mounts only a window of them', async () => {
  const { user } = await renderImport();
  await previewText(
    user,
    range(500)
      .map(index => `Guest ${index}`)
      .join('\n'),
  );
  expect((await screen.findAllByText(/^Guest/)).length).toBeLessThan(50);
});
