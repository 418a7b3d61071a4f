import { screen } from '@testing-library/react-native';
import { buildParticipant } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';

const getSearchField = () => screen.getByLabelText('Search by name or gamer tag');

function renderParticipants() {
  const participants = [
    buildParticipant('Mika', { gamerTag: 'slipstream' }),
    buildParticipant('Ines'),
  ];
  return renderApp({ collections: { participants }, route: { name: 'Participants' } });
}

test('a search matches gamerTag', async () => {
  const { user } = await renderParticipants();

  await user.paste(getSearchField(), 'SLIP');

  expect(screen.getByText(/^(Mika|Ines)$/)).toHaveTextContent('Mika');
});

test('"Show all" clears a search without matches', async () => {
  const { user } = await renderParticipants();
  await user.paste(getSearchField(), 'Quinn');

  await user.press(getButton('Show all'));

  expect(screen.getByText('Ines')).toBeOnTheScreen();
});

test('a deleted participant leaves the list', async () => {
  const { user } = await renderParticipants();
  await user.press(getButton(/Ines/));
  await user.press(getButton('Delete participant'));

  await user.press(getButton('Delete'));

  expect(await screen.findByText('Ines deleted')).toBeOnTheScreen();
  expect(screen.getByText(/^(Mika|Ines)$/)).toHaveTextContent('Mika');
});
