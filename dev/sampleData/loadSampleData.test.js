import uniq from 'lodash/uniq';
import { createRepository } from '../../src/database/createRepository';
import { buildEventCollections, buildTeam, mergeCollections } from '../../test/builders';
import { createFakeServices } from '../../test/createFakeServices';
import { loadSampleData } from './loadSampleData';

function readCollections(services) {
  return createRepository(services.database).loadCollections();
}

describe('loadSampleData on an empty database', () => {
  let services;
  let collections;

  beforeAll(async () => {
    services = await createFakeServices();
    await loadSampleData(services);
    collections = await readCollections(services);
  });

  test.each([
    ['status', ['cancelled', 'draft', 'finished', 'live', 'ready']],
    ['rankingMethod', ['bestLap', 'totalScore', 'totalTime']],
    ['entrantType', ['participant', 'team']],
  ])('creates an event of every %s', (field, expectedValues) => {
    expect(uniq(collections.events.map(({ event }) => event[field])).sort()).toEqual(
      expectedValues,
    );
  });

  test('creates an event in every category', () => {
    expect(new Set(collections.events.map(({ event }) => event.categoryId))).toEqual(
      new Set(collections.categories.map(category => category.id)),
    );
  });

  test('changes nothing on a second call', async () => {
    await loadSampleData(services);

    expect(await readCollections(services)).toEqual(collections);
  });
});

test('loadSampleData keeps existing records, including one with a sample name', async () => {
  const services = await createFakeServices({
    collections: mergeCollections(buildEventCollections({ players: ['Mika Tanaka', 'Ada'] }), {
      teams: [buildTeam('nova racing')],
    }),
  });
  const before = await readCollections(services);

  await loadSampleData(services);

  expect(await readCollections(services)).toMatchObject({
    participants: expect.arrayContaining(before.participants),
    teams: expect.arrayContaining(before.teams),
    events: expect.arrayContaining(before.events),
  });
});
