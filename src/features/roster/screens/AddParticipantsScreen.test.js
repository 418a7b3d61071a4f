import { screen } from '@testing-library/react-native';
import {
  buildEventCollections,
  buildParticipant,
  EVENT_ID,
  mergeCollections,
} from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

function renderScreen(options) {
  return renderApp({
    collections: mergeCollections(buildEventCollections(options), {
      participants: [buildParticipant('Sam')],
    }),
    route: { name: 'AddParticipants', params: { eventId: EVENT_ID } },
  });
}

function submitName(user, name) {
  return user.type(screen.getByLabelText('Name'), name, { submitEditing: true });
}

test('a tapped participant is added as a player', async () => {
  const { user } = await renderScreen();

  await user.press(getButton('Add Sam'));

  expect(screen.getByText(/^1 player ·/)).toBeOnTheScreen();
});

test('a typed name takes the selected roles', async () => {
  const { user } = await renderScreen();

  await user.press(screen.getByRole('checkbox', { name: 'Caster' }));
  await submitName(user, 'Dev');

  expect(await screen.findByText('Player, Caster')).toBeOnTheScreen();
});

test('a team event preselects its first linked team', async () => {
  const { user } = await renderScreen({ entrantType: 'team', teams: { Apex: [] } });

  await user.press(getButton('Add Sam'));

  expect(screen.getByText('Player · Apex')).toBeOnTheScreen();
});

test('a name that is already on the roster is pointed out while typing', async () => {
  const { user } = await renderScreen({ players: ['Mika'] });

  await user.paste(screen.getByLabelText('Name'), 'mika');

  expect(screen.getByText('Someone with this name is already on the roster')).toBeOnTheScreen();
});

test('Retry adds a name whose write failed', async () => {
  silenceErrorLog();
  const { user, services } = await renderScreen();
  services.database.injectFailure();
  await submitName(user, 'Dev');

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Dev added')).toBeOnTheScreen();
});

test('Done asks before discarding a typed name', async () => {
  const { user } = await renderScreen();
  await user.paste(screen.getByLabelText('Name'), 'Dev');

  await user.press(getButton('Done'));

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
