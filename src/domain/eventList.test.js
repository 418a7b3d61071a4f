import { buildEventData, TEST_NOW } from '../../test/builders';
import { listSegmentEvents } from './eventList';

function buildEvent(name, date, options) {
  return buildEventData({ name, startsAt: `${date}T12:00:00.000Z`, ...options }).event;
}

const EVENTS = [
  buildEvent('Cup 2', '2027-03-01', { players: ['Mika'], hosts: ['Ravi', 'Ines'] }),
  buildEvent('arena', '2027-04-01', { players: ['Mika', 'Zoë'] }),
  buildEvent('Cup 10', '2027-02-01', { players: ['Mika'] }),
  buildEvent('Last year', '2026-06-01'),
  buildEvent('Yesterday', '2027-01-14'),
  buildEvent('Called off', '2027-05-01', { players: ['Mika', 'Zoë'], status: 'cancelled' }),
];

function listNames(segment, sortKey) {
  return listSegmentEvents(EVENTS, { segment, sortKey, now: TEST_NOW }).map(event => event.name);
}

test('upcoming events sort by ascending date', () => {
  expect(listNames('upcoming', 'date')).toEqual(['Cup 10', 'Cup 2', 'arena']);
});

test('past events sort by descending date', () => {
  expect(listNames('past', 'date')).toEqual(['Called off', 'Yesterday', 'Last year']);
});

test('the name sort is numeric and case-insensitive', () => {
  expect(listNames('upcoming', 'name')).toEqual(['arena', 'Cup 2', 'Cup 10']);
});

test('the playerCount sort descends and breaks ties by date', () => {
  expect(listNames('upcoming', 'playerCount')).toEqual(['arena', 'Cup 10', 'Cup 2']);
});
