import { screen } from '@testing-library/react-native';
import { buildEventCollections, EVENT_ID } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';

async function renderTeamsTab(options) {
  const { user } = await renderApp({
    collections: buildEventCollections({ entrantType: 'team', ...options }),
    route: { name: 'EventDetail', params: { eventId: EVENT_ID } },
  });
  await user.press(screen.getByRole('tab', { name: 'Teams' }));
  return { user };
}

test('a team created from the empty state is linked to the event', async () => {
  const { user } = await renderTeamsTab();
  await user.press(getButton('New team'));
  await user.paste(screen.getByLabelText('Name'), 'Volt');

  await user.press(getButton('Save team'));

  expect(await screen.findByRole('heading', { name: '1 team' })).toBeOnTheScreen();
});

test('a cancelled event does not offer a new team', async () => {
  await renderTeamsTab({ status: 'cancelled', teams: { Apex: ['Mika'], Nova: ['Ines'] } });

  expect(screen.getByRole('heading', { name: '2 teams' })).toBeOnTheScreen();
  expect(screen.queryByText('New team')).not.toBeOnTheScreen();
});

test('flags a team without a player in a team event', async () => {
  await renderTeamsTab({ teams: { Apex: [] } });

  expect(screen.getByText('Needs a player to compete')).toBeOnTheScreen();
});

test('assigns a roster member to a linked team', async () => {
  const { user } = await renderTeamsTab({ players: ['Mika'], teams: { Apex: [] } });

  await user.press(getButton(/Apex/));
  await user.press(getButton(/Assign participants/));
  await user.press(screen.getByRole('checkbox', { name: /Mika/ }));

  expect(screen.getByText('Mika joined Apex')).toBeOnTheScreen();
});

test('unlinking a live team entrant offers DNF', async () => {
  const teams = { Apex: ['Mika'], Nova: ['Ines'] };
  const { user } = await renderTeamsTab({ status: 'live', teams });

  await user.press(getButton(/Apex/));
  await user.press(getButton(/Unlink team/));

  expect(getButton('Mark as did not finish')).toBeOnTheScreen();
});
