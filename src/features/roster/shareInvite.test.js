import {
  buildEventCollections,
  buildParticipant,
  EVENT_ID,
  mergeCollections,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { selectToast } from '../../store/toastSlice';
import { selectEvent } from '../events/eventsSlice';
import { setInviteStatus } from './rosterThunks';
import { shareInvite } from './shareInvite';

const MEMBER = { eventId: EVENT_ID, participantId: 'mika' };

async function inviteMika({ shareText = async () => 'shared', confirmSent, inviteStatus } = {}) {
  const collections = mergeCollections(
    { participants: [buildParticipant('Mika', { contactNote: 'Owes the entry fee' })] },
    buildEventCollections({ teams: { Apex: ['Mika'] }, notes: 'Bring a headset.' }),
  );
  const { store, services } = await createTestStore({ collections });
  services.sharing.shareText.mockImplementation(shareText);
  if (inviteStatus) {
    await store.dispatch(setInviteStatus({ ...MEMBER, inviteStatus }));
  }
  await store.dispatch(shareInvite({ ...MEMBER, confirmSent }));
  return {
    text: services.sharing.shareText.mock.calls[0][0],
    inviteStatus: selectEvent(store.getState(), EVENT_ID).roster[0].inviteStatus,
    toastMessage: selectToast(store.getState()).message,
  };
}

test('the invite has the start with its UTC offset, the format, role, team and notes', async () => {
  expect((await inviteMika()).text.split('\n').filter(Boolean)).toEqual([
    'Hi Mika, you’re invited to Friday Kart Cup!',
    'When: Fri 15 Jan 2027, 19:00 (UTC+00:00)',
    'Format: Racing, 1 round × 3 laps',
    'Role: Player',
    'Team: Apex',
    'Bring a headset.',
    'Reply to let me know if you can make it.',
  ]);
});

test('the invite omits contactNote', async () => {
  expect((await inviteMika()).text).not.toContain('entry fee');
});

test('a completed share marks the participant as invited', async () => {
  expect(await inviteMika()).toMatchObject({
    inviteStatus: 'invited',
    toastMessage: 'Mika marked as invited',
  });
});

test('a dismissed share keeps inviteStatus', async () => {
  expect(await inviteMika({ shareText: async () => 'dismissed' })).toMatchObject({
    inviteStatus: 'none',
    toastMessage: 'Invite not sent',
  });
});

test('a failed share keeps inviteStatus', async () => {
  silenceErrorLog();
  const shareText = () => Promise.reject(new Error('E_UNABLE_TO_OPEN_DIALOG'));

  expect(await inviteMika({ shareText })).toMatchObject({
    inviteStatus: 'none',
    toastMessage: 'Couldn’t share the invite. Try again.',
  });
});

test.each([
  [true, 'invited'],
  [false, 'none'],
])('an unknown outcome with confirmSent %s leaves inviteStatus %s', async (isSent, expected) => {
  const options = { shareText: async () => 'unknown', confirmSent: async () => isSent };

  expect((await inviteMika(options)).inviteStatus).toBe(expected);
});

test('a repeated invite keeps a confirmed inviteStatus', async () => {
  expect((await inviteMika({ inviteStatus: 'confirmed' })).inviteStatus).toBe('confirmed');
});
