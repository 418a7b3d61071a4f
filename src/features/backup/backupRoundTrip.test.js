import fc from 'fast-check';
import uniqueId from 'lodash/uniqueId';
import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { operationArbitrary, runOperation } from '../../../test/arbitraryOperations';
import { backUpToText, restoreFromText } from '../../../test/backupSteps';
import { buildCompleteCollections } from '../../../test/buildCompleteCollections';
import { EVENT_ID, TEST_NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/createFakeServices';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { readAllData } from '../../../test/readAllData';
import { parseRosterCsv } from '../../domain/csv/parseRosterCsv';
import { selectToast } from '../../store/toastSlice';
import { cancelEvent, finishEvent, reopenEvent } from '../events/eventStatusThunks';
import { importSheet } from '../import/importThunks';
import { deleteParticipant } from '../participants/participantThunks';
import { removeEntrant, unlinkTeam } from '../roster/rosterThunks';
import { selectSettings } from '../settings/settingsSlice';
import { deleteTeam } from '../teams/teamThunks';
import { eraseAllData } from './replaceDataThunks';

async function expectLosslessRoundTrip({ store, services }) {
  const expectedData = await readAllData(services.database);
  const expectedSettings = {
    ...selectSettings(store.getState()),
    lastBackupAt: new Date(TEST_NOW).toISOString(),
  };

  const text = await backUpToText({ store, services });
  await store.dispatch(eraseAllData());
  await restoreFromText({ store, services }, text);

  expect(selectToast(store.getState())).toEqual({ tone: 'success', message: 'Backup restored' });
  expect(await readAllData(services.database)).toEqual(expectedData);
  expect(await services.settingsStorage.readSettings()).toEqual(expectedSettings);
}

test('backup, erase and restore returns identical data after any sequence of operations', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 150, size: 'max' });
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const app = await createTestStore({ collections: buildCompleteCollections() });
      for (const operation of operations) {
        await runOperation(app.store, operation);
      }
      await expectLosslessRoundTrip(app);
    }),
    { seed: 20270115, numRuns: 60 },
  );
});

const finishRelay = finishEvent({ eventId: 'relay' });
const deleteWinner = deleteParticipant({ participantId: 'zoe-laurent' });
const importRoster = importSheet({
  eventId: 'draft',
  kind: 'roster',
  sheet: parseRosterCsv('Name,Team,Role\nŁukasz,李明 Racing,Captain\nDev Rao,Pit Crew,Marshal'),
  getNewId: () => uniqueId('imported-'),
});

test.each([
  ['an entrant whose participant was deleted', [finishRelay, deleteWinner]],
  ['an entrant whose team was deleted', [finishRelay, deleteTeam({ teamId: 'nova-racing' })]],
  [
    'a reopened event with a deleted entrant',
    [finishRelay, deleteWinner, reopenEvent({ eventId: EVENT_ID })],
  ],
  [
    'an entrant whose emptied team was unlinked',
    [finishRelay, deleteWinner, unlinkTeam({ eventId: 'relay', teamId: 'nova-racing' })],
  ],
  [
    'a live event with one entrant',
    [removeEntrant({ eventId: 'relay', entrantId: 'relay:nova-racing' })],
  ],
  ['an imported roster', [importRoster]],
  ['a cancelled draft with an empty pointsScheme', [cancelEvent({ eventId: 'draft' })]],
])('the round trip keeps %s', async (description, thunks) => {
  const app = await createTestStore({ collections: buildCompleteCollections() });
  for (const thunk of thunks) {
    expect(await app.store.dispatch(thunk)).toMatchObject({ isSuccess: true });
  }

  await expectLosslessRoundTrip(app);
});

test('the round trip keeps the sample data', async () => {
  const services = await createFakeServices();
  await loadSampleData(services);

  await expectLosslessRoundTrip({ store: await loadStore(services), services });
});
