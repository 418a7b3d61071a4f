/** Returns `{ counts, liveEventNames }`. `events` holds event records or packed events. */
export function summarizeCollections(collections) {
  const { categories, modes, roles, customFields, participants, teams, events } = collections;
  const catalogItems = [...categories, ...modes, ...roles, ...customFields];
  return {
    counts: {
      events: events.length,
      participants: participants.length,
      teams: teams.length,
      customItems: catalogItems.filter(item => !item.builtIn).length,
    },
    liveEventNames: events.filter(event => event.status === 'live').map(event => event.name),
  };
}
