import { loadAppData } from '../src/features/shell/loadAppData';
import { createStore } from '../src/store/createStore';
import { createFakeServices } from './createFakeServices';

/** Returns a new store loaded from `services`, as after a restart of the app. */
export async function loadStore(services) {
  const store = createStore(services);
  await store.dispatch(loadAppData());
  return store;
}

/** Returns `{ store, services }` for the options of createFakeServices. */
export async function createTestStore(options) {
  const services = await createFakeServices(options);
  return { store: await loadStore(services), services };
}
