import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildEventCollections, buildParticipant } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

function renderEditor({ teamId, collections } = {}) {
  return renderApp({
    tab: 'Teams',
    route: { name: 'TeamEditor', params: { teamId } },
    collections,
  });
}

test('the tag follows the typed name', async () => {
  const { user } = await renderEditor();

  await user.type(screen.getByLabelText('Name'), 'Volt');

  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('VOL');
});

test('an edited tag no longer follows the name', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Tag'), 'VLT');

  await user.type(screen.getByLabelText('Name'), 'Volt');

  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('VLT');
});

test('a duplicate name shows an inline error', async () => {
  const { user } = await renderEditor({
    collections: buildEventCollections({ teams: { Apex: [] } }),
  });
  await user.paste(screen.getByLabelText('Name'), ' APEX ');

  await user.press(getButton('Save team'));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You already have a team with this name',
  );
});

test('a failed save keeps the typed name', async () => {
  silenceErrorLog();
  const { user, services } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Volt');
  services.database.injectFailure();

  await user.press(getButton('Save team'));

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Volt');
});

test('closing after a member change asks first', async () => {
  const { user } = await renderEditor({
    teamId: 'apex',
    collections: buildEventCollections({ teams: { Apex: ['Mika'] } }),
  });
  await user.press(getButton('Remove Mika'));

  await user.press(getButton('Close'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('Delete is disabled with the reason while the team is in a live event', async () => {
  await renderEditor({
    teamId: 'apex',
    collections: buildEventCollections({ status: 'live', teams: { Apex: ['Mika', 'Kofi'] } }),
  });

  expect(getButton('Delete team')).toBeDisabled();
  expect(screen.getByText(/while Friday Kart Cup is live/)).toBeOnTheScreen();
});

test('the member picker mounts a window of 5,000 participants', async () => {
  const participants = times(5000, index => buildParticipant(`Player ${index}`));
  const { user } = await renderEditor({ collections: { participants } });

  await user.press(getButton('Add members'));

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(40);
});

test('Done in the member picker adds a typed name that matches nobody', async () => {
  const { user } = await renderEditor();
  await user.press(getButton('Add members'));
  await user.paste(screen.getByLabelText('Search or type a new name'), 'Mika');

  await user.press(getButton('Done'));

  expect(getButton('Remove Mika')).toBeOnTheScreen();
});

test('Done in the member picker does not add a search text as a name', async () => {
  const { user } = await renderEditor({
    collections: { participants: [buildParticipant('Mika')] },
  });
  await user.press(getButton('Add members'));
  await user.paste(screen.getByLabelText('Search or type a new name'), 'Mi');

  await user.press(getButton('Done'));

  expect(screen.getByText('No members yet')).toBeOnTheScreen();
});

test('a member can take a custom team role', async () => {
  const roles = [{ id: 'coach', name: 'Coach', scope: 'team', builtIn: false }];
  const { user } = await renderEditor({
    teamId: 'apex',
    collections: { ...buildEventCollections({ teams: { Apex: ['Mika'] } }), roles },
  });
  await user.press(getButton(/^Mika, Member/));

  await user.press(screen.getByRole('radio', { name: /Coach/ }));

  expect(getButton(/^Mika, Coach/)).toBeOnTheScreen();
});
