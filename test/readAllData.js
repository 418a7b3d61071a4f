import { createRepository } from '../src/database/createRepository';

/** Resolves every collection in `database` with its lap times, read through a new repository. */
export async function readAllData(database) {
  const repository = createRepository(database);
  const collections = await repository.loadCollections();
  const events = await Promise.all(
    collections.events.map(async ({ event, entrants }) => {
      const lapTimesByEntrantId = await repository.listLapTimes(event.id);
      return {
        event,
        entrants: entrants.map(entrant => ({
          ...entrant,
          lapTimes: lapTimesByEntrantId[entrant.id] ?? [],
        })),
      };
    }),
  );
  return { ...collections, events };
}
