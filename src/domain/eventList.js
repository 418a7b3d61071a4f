import orderBy from 'lodash/orderBy';
import { countPlayers, isUpcoming } from './event';
import { sortByName } from './text';

// Each sort is stable and receives the events in date order, which therefore breaks its ties.
const SORT_FUNCTIONS = {
  date: events => events,
  name: sortByName,
  playerCount: events => orderBy(events, countPlayers, 'desc'),
};

/**
 * Returns the events of `segment` (upcoming or past) sorted by `sortKey` (date, name or
 * playerCount). Dates ascend for upcoming events and descend for past events.
 */
export function listSegmentEvents(events, { segment, sortKey = 'date', now }) {
  const isUpcomingSegment = segment === 'upcoming';
  const eventsByDate = orderBy(
    events.filter(event => isUpcoming(event, now) === isUpcomingSegment),
    event => Date.parse(event.startsAt),
    isUpcomingSegment ? 'asc' : 'desc',
  );
  return SORT_FUNCTIONS[sortKey](eventsByDate);
}
