import keyBy from 'lodash/keyBy';
import { buildEventCollections, mergeCollections } from './builders';

/**
 * Returns `{ eventData, directory }` for the options of buildEventCollections.
 * `otherCollections` holds participants and teams that are saved but not in the event.
 */
export function buildRosterFixture(options, otherCollections = {}) {
  const { participants, teams, events } = mergeCollections(
    buildEventCollections(options),
    otherCollections,
  );
  const directory = { participants: keyBy(participants, 'id'), teams: keyBy(teams, 'id') };
  return { eventData: events[0], directory };
}

export function listEntrantNames({ entrants }) {
  return entrants.map(entrant => entrant.name);
}
