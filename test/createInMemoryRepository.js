import { createRepository } from '../src/database/createRepository';
import { createInMemoryDatabase } from './createInMemoryDatabase';

/** Returns the app's repository over a new in-memory database that holds `collections`. */
export async function createInMemoryRepository(collections = {}) {
  const database = await createInMemoryDatabase();
  const repository = createRepository(database);
  await repository.replaceAllData(collections);
  return { database, repository };
}
