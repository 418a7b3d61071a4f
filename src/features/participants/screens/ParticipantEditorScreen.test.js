import { screen } from '@testing-library/react-native';
import { buildEventCollections, EVENT_ID } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

const getNameField = () => screen.getByLabelText('Display name');

function renderEditor(params, status) {
  return renderApp({
    collections: buildEventCollections({ players: ['Mika', 'Ines'], status }),
    route: { name: 'ParticipantEditor', params },
  });
}

test('an empty displayName shows an inline error', async () => {
  const { user } = await renderEditor();

  await user.press(getButton('Save participant'));

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('a repeated displayName shows a hint', async () => {
  const { user } = await renderEditor();

  await user.paste(getNameField(), 'Mika');

  expect(screen.getByText(/^Someone else has this name/)).toBeOnTheScreen();
});

test('a saved participant appears on the Participants screen', async () => {
  const { user } = await renderApp({ route: { name: 'Participants' } });
  await user.press(getButton('New participant'));
  await user.paste(getNameField(), 'Sam');

  await user.press(getButton('Save participant'));

  expect(screen.getByText('Sam')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  silenceErrorLog();
  const { user, services } = await renderEditor();
  await user.paste(getNameField(), 'Sam');
  services.database.injectFailure();

  await user.press(getButton('Save participant'));

  expect(getNameField()).toHaveDisplayValue('Sam');
});

test('closing a changed form asks first', async () => {
  const { user } = await renderEditor();
  await user.paste(getNameField(), 'Sam');

  await user.press(getButton('Close'));

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('saving a live entrant without the player role asks first', async () => {
  const { user } = await renderEditor({ participantId: 'mika', eventId: EVENT_ID }, 'live');
  await user.press(screen.getByRole('checkbox', { name: 'Player' }));
  await user.press(screen.getByRole('checkbox', { name: 'Host' }));

  await user.press(getButton('Save participant'));

  expect(screen.getByText('Remove Mika?')).toBeOnTheScreen();
});

test('Delete is disabled while the participant is in a live event', async () => {
  await renderEditor({ participantId: 'mika' }, 'live');

  expect(getButton('Delete participant')).toBeDisabled();
});
