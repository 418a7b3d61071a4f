import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import {
  buildEventCollections,
  buildLapTimes,
  buildScores,
  EVENT_ID,
  SCORE_EVENT_DETAILS,
} from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';

const LIVE_RACE = {
  status: 'live',
  timing: { Mika: { lapTimes: buildLapTimes([60_000, 61_000]) } },
};

async function renderRoster(options) {
  const { user, services } = await renderApp({
    collections: buildEventCollections({ players: ['Mika', 'Zoë'], ...options }),
    route: { name: 'EventDetail', params: { eventId: EVENT_ID } },
  });
  await user.press(screen.getByRole('tab', { name: 'Roster' }));
  return { user, services };
}

async function requestRemoval(options) {
  const { user } = await renderRoster(options);
  await user.press(getButton('Options for Mika'));
  await user.press(getButton('Remove from roster'));
  return { user };
}

test('a row shows the role and the team tag', async () => {
  await renderRoster({ teams: { Volt: ['Ines'] } });

  expect(getButton(/^Ines/)).toHaveTextContent(/PlayerVOL$/);
});

test('Remove before the start needs no confirmation', async () => {
  await requestRemoval();

  expect(screen.getByText('Mika removed')).toBeOnTheScreen();
});

test('a name changed through "Edit details" shows on the roster', async () => {
  const { user } = await renderRoster();
  await user.press(getButton('Options for Mika'));
  await user.press(getButton('Edit details'));
  await user.paste(screen.getByLabelText('Display name'), 'Mika T');

  await user.press(getButton('Save participant'));

  expect(getButton('Options for Mika T')).toBeOnTheScreen();
});

test('the member sheet sets inviteStatus to confirmed', async () => {
  const { user } = await renderRoster();
  await user.press(getButton('Options for Mika'));

  await user.press(getButton('Confirmed'));

  expect(screen.getByText('Mika marked as confirmed')).toBeOnTheScreen();
});

test('the member sheet of a cancelled event sends no invite', async () => {
  const { user } = await renderRoster({ status: 'cancelled' });

  await user.press(getButton('Options for Mika'));

  expect(screen.queryByText('Send invite')).not.toBeOnTheScreen();
});

test('a role chip saves on the second tap from the roster', async () => {
  const { user } = await renderRoster();

  await user.press(getButton('Options for Mika'));
  await user.press(screen.getByRole('checkbox', { name: 'Host' }));

  expect(screen.getByText('Host role given to Mika')).toBeOnTheScreen();
});

test('a team beyond the chips saves on the third tap from the roster', async () => {
  const teams = Object.fromEntries(range(1, 8).map(number => [`Team ${number}`, []]));
  const { user } = await renderRoster({ teams });

  await user.press(getButton('Options for Mika'));
  await user.press(getButton('All teams'));
  await user.press(screen.getByRole('radio', { name: /^Team 6/ }));

  expect(screen.getByText('Mika joined Team 6')).toBeOnTheScreen();
});

test('search on a long roster ignores case and accents', async () => {
  const players = [...range(10).map(index => `Driver ${index}`), 'Zoë'];
  const { user } = await renderRoster({ players });

  await user.paste(screen.getByLabelText('Search roster'), 'ZOE');

  expect(getButton(/^Options for/)).toHaveAccessibleName('Options for Zoë');
});

test('an unknown share outcome asks before marking the invite as sent', async () => {
  const { user, services } = await renderRoster();
  services.sharing.shareText.mockResolvedValue('unknown');

  await user.press(getButton('Invite Mika'));
  expect(screen.getByText('Did you send the invite?')).toBeOnTheScreen();
  await user.press(getButton('Yes, mark as invited'));

  expect(screen.getByText('Invited')).toBeOnTheScreen();
});

test('removing a live entrant names the lap time count', async () => {
  await requestRemoval(LIVE_RACE);

  expect(screen.getByText(/deletes 2 lap times/)).toBeOnTheScreen();
});

test('removing a live entrant of a score event names the score count', async () => {
  const timing = { Mika: { scores: buildScores(7) } };
  await requestRemoval({ ...SCORE_EVENT_DETAILS, status: 'live', timing });

  expect(screen.getByText(/deletes 1 score\./)).toBeOnTheScreen();
});

test('Remove takes a live entrant off the roster', async () => {
  const { user } = await requestRemoval(LIVE_RACE);

  await user.press(screen.getByLabelText('Remove'));

  expect(screen.getByText('1 player')).toBeOnTheScreen();
});

test('"Mark as did not finish" sets DNF and keeps the roster member', async () => {
  const { user } = await requestRemoval(LIVE_RACE);

  await user.press(getButton('Mark as did not finish'));

  expect(screen.getByText('Mika marked DNF')).toBeOnTheScreen();
  expect(screen.getByText('2 players')).toBeOnTheScreen();
});

test('a finished event refuses to remove an entrant and says why', async () => {
  await requestRemoval({ ...LIVE_RACE, status: 'finished' });

  expect(screen.getByText('Reopen the event to change who competes')).toBeOnTheScreen();
});
