import { buildEventCollections, buildParticipant, buildTeam } from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { selectToast } from '../../store/toastSlice';
import { selectCatalog } from './catalogSelectors';
import { deleteCatalogItem, saveCatalogItem } from './catalogThunks';

const ITEM_ID = 'item';
const FIELDS = {
  categories: { name: 'Rhythm', icon: 'music' },
  modes: { name: 'Endurance', usesLaps: true },
  roles: { name: 'Marshal', scope: 'event' },
  customFields: { label: 'Track', type: 'text', categoryId: 'racing' },
};
const COLLECTIONS = Object.keys(FIELDS);

function buildEventWithRole() {
  const collections = buildEventCollections({ hosts: ['Ravi'] });
  collections.events[0].event.roster[0].roleIds = [ITEM_ID];
  return collections;
}

const REFERRING_EVENTS = {
  categories: buildEventCollections({ categoryId: ITEM_ID }),
  modes: buildEventCollections({ modeId: ITEM_ID }),
  roles: buildEventWithRole(),
  customFields: buildEventCollections({ customValues: { [ITEM_ID]: 'Harbour Loop' } }),
};

/** Returns a store that holds the collection's item as ITEM_ID, with functions that act on it. */
async function createCatalogStore(collection, otherCollections) {
  const { store, services } = await createTestStore({
    collections: { [collection]: [{ id: ITEM_ID, ...FIELDS[collection] }], ...otherCollections },
  });
  return {
    saveItem: (itemId, fields) =>
      store.dispatch(
        saveCatalogItem({ collection, itemId, fields: { ...FIELDS[collection], ...fields } }),
      ),
    deleteItem: itemId => store.dispatch(deleteCatalogItem({ collection, itemId })),
    getToast: () => selectToast(store.getState()),
    async readItem() {
      const items = selectCatalog((await loadStore(services)).getState())[collection];
      return items.find(item => item.id === ITEM_ID);
    },
  };
}

describe.each(COLLECTIONS)('%s', collection => {
  const name = FIELDS[collection].name ?? FIELDS[collection].label;
  const nameProperty = collection === 'customFields' ? 'label' : 'name';

  test('saveCatalogItem stores a new item and confirms it', async () => {
    const { saveItem, readItem, getToast } = await createCatalogStore(collection, {
      [collection]: [],
    });

    const { value: item } = await saveItem(ITEM_ID);

    expect(await readItem()).toEqual({ ...item, ...FIELDS[collection] });
    expect(getToast()).toEqual({ tone: 'success', message: `${name} saved` });
  });

  test('saveCatalogItem renames an item in use', async () => {
    const { saveItem, readItem } = await createCatalogStore(
      collection,
      REFERRING_EVENTS[collection],
    );

    await saveItem(ITEM_ID, { [nameProperty]: 'Renamed' });

    expect(await readItem()).toHaveProperty(nameProperty, 'Renamed');
  });

  test('saveCatalogItem refuses a duplicate name, ignoring case and outer spaces', async () => {
    const { saveItem, getToast } = await createCatalogStore(collection);

    await saveItem('second-item', { [nameProperty]: ` ${name.toUpperCase()} ` });

    expect(getToast().message).toMatch(/^There is already a \w+ with this name$/);
  });

  test('deleteCatalogItem deletes an unused item and confirms it', async () => {
    const { deleteItem, readItem, getToast } = await createCatalogStore(collection);

    await deleteItem(ITEM_ID);

    expect(await readItem()).toBeUndefined();
    expect(getToast()).toEqual({ tone: 'success', message: `${name} deleted` });
  });

  test('deleteCatalogItem refuses an item that an event refers to', async () => {
    const { deleteItem, readItem, getToast } = await createCatalogStore(
      collection,
      REFERRING_EVENTS[collection],
    );

    await deleteItem(ITEM_ID);

    expect(await readItem()).toBeDefined();
    expect(getToast()).toEqual({
      tone: 'error',
      message: `You can’t delete ${name} while Friday Kart Cup uses it`,
    });
  });
});

test.each([
  ['categories', 'racing'],
  ['modes', 'race'],
  ['roles', 'substitute'],
])('deleteCatalogItem refuses the built-in %s item %s', async (collection, itemId) => {
  const { deleteItem, getToast } = await createCatalogStore(collection);

  await deleteItem(itemId);

  expect(getToast().message).toMatch(/is built in/);
});

test('saveCatalogItem refuses to change a built-in item', async () => {
  const { saveItem, getToast } = await createCatalogStore('modes');

  await saveItem('race', { name: 'Sprint' });

  expect(getToast().message).toMatch(/^Race is built in/);
});

test('deleteCatalogItem refuses a category that a custom field refers to', async () => {
  const { deleteItem, getToast } = await createCatalogStore('categories', {
    customFields: [{ id: 'song', label: 'Song', type: 'text', categoryId: ITEM_ID }],
  });

  await deleteItem(ITEM_ID);

  expect(getToast().message).toBe('You can’t delete Rhythm while the Song field uses it');
});

test('deleteCatalogItem refuses a role that a team member has', async () => {
  const { deleteItem, getToast } = await createCatalogStore('roles', {
    roles: [{ id: ITEM_ID, name: 'Coach', scope: 'team' }],
    participants: [buildParticipant('Mika')],
    teams: [buildTeam('Apex', [], { members: [{ participantId: 'mika', roleId: ITEM_ID }] })],
  });

  await deleteItem(ITEM_ID);

  expect(getToast().message).toBe('You can’t delete Coach while Apex uses it');
});

describe.each([
  ['modes', { usesLaps: false }],
  ['roles', { scope: 'team' }],
  ['customFields', { type: 'number' }],
  ['customFields', { categoryId: 'fps' }],
])('saveCatalogItem changing %s to %j', (collection, fields) => {
  test('succeeds while the item is unused', async () => {
    const { saveItem, readItem } = await createCatalogStore(collection);

    await saveItem(ITEM_ID, fields);

    expect(await readItem()).toMatchObject(fields);
  });

  test('is refused while an event refers to the item', async () => {
    const { saveItem, readItem, getToast } = await createCatalogStore(
      collection,
      REFERRING_EVENTS[collection],
    );

    await saveItem(ITEM_ID, fields);

    expect(await readItem()).toMatchObject(FIELDS[collection]);
    expect(getToast().message).toMatch(/^You can’t .* while Friday Kart Cup uses it$/);
  });
});

test('saveCatalogItem extends a field in use to all categories', async () => {
  const { saveItem, readItem } = await createCatalogStore(
    'customFields',
    REFERRING_EVENTS.customFields,
  );

  await saveItem(ITEM_ID, { categoryId: null });

  expect(await readItem()).toHaveProperty('categoryId', null);
});

test.each([
  ['roles', { scope: 'team' }, true],
  ['customFields', { categoryId: 'fps' }, true],
  ['customFields', { categoryId: null }, false],
])('reusing a name in %s with %j has isSuccess %s', async (collection, fields, isSuccess) => {
  const { saveItem } = await createCatalogStore(collection);

  expect(await saveItem('second-item', fields)).toMatchObject({ isSuccess });
});
