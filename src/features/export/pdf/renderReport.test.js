import { buildCompleteCollections } from '../../../../test/buildCompleteCollections';
import {
  buildEventCollections,
  buildLapTimes,
  SCORE_EVENT_DETAILS,
} from '../../../../test/builders';
import { renderTestReport } from '../../../../test/renderTestReport';
import { SPECIAL_NAMES } from '../../../../test/specialNames';

const players = ['Lena', 'Sam'];

function renderFinishedRace(settings) {
  return renderTestReport(buildCompleteCollections(), settings);
}

function renderEvent(options) {
  return renderTestReport(buildEventCollections(options));
}

test.each([
  ['start with its UTC offset', 'Fri 15 Jan 2027, 19:00 (UTC+00:00)'],
  ['category, mode and format', 'Racing · Race Format 2 rounds × 2 laps'],
  ['custom values', 'Track Harbour Loop Assists No'],
  ['notes', 'Doors at 18:30.'],
  ['winner on the podium', 'Zoë Laurent 1 04:28.200 · 25 pts'],
])('prints the %s', async (description, expectedText) => {
  expect((await renderFinishedRace()).text).toContain(expectedText);
});

test('follows the 12h time format', async () => {
  expect((await renderFinishedRace({ timeFormat: '12h' })).text).toContain('7:00 PM (UTC+00:00)');
});

test('prints the results with penalties, reasons and statuses', async () => {
  const [resultsTable] = (await renderFinishedRace()).tables;

  expect(resultsTable).toEqual([
    ['Pos', 'Entrant', 'Laps', 'Best lap', 'Total time', 'Gap', 'Pts'],
    ['1', 'Zoë Laurent', '4', '01:06.400', '04:28.200', '', '25'],
    ['2', 'Mika Tanaka', '4', '01:07.000', '04:33.800', '+5.600', '18'],
    ['3', 'Kofi Mensah +5 s penalty Jump start', '4', '01:07.900', '04:37.200', '+9.000', '15'],
    ['4', 'Dev Rao DNF', '1', '01:10.000', '01:10.000', '+3 laps', '12'],
  ]);
});

test('marks the first three positions with medals', async () => {
  const { markup } = await renderFinishedRace();

  expect(markup.match(/\w+(?= medal")/g)).toEqual(['gold', 'silver', 'bronze']);
});

test('prints the roster with roles', async () => {
  const [, rosterTable] = (await renderFinishedRace()).tables;

  expect(rosterTable).toContainEqual(['Ana Ruiz', 'anaR', 'Host']);
});

test('omits contact notes', async () => {
  expect((await renderFinishedRace()).markup).not.toContain('07700 900123');
});

test('refers to no external resource', async () => {
  expect((await renderFinishedRace()).markup).not.toMatch(
    /https?:|src=|href=|@import|url\((?!'data:)/,
  );
});

test('prints each team with its members and their team roles', async () => {
  const { text } = await renderEvent({ teams: { Apex: ['Lena', 'Sam'], Nova: ['Ines'] } });

  expect(text).toContain('Apex APE Lena Member Sam Member Nova NOV Ines Member');
});

test.each(['live', 'cancelled'])('a %s event is provisional, without medals', async status => {
  const timing = { Lena: { lapTimes: buildLapTimes([67_500]) } };

  const { markup, text } = await renderEvent({ status, players, timing });

  expect(text).toContain('Provisional');
  expect(markup).not.toMatch(/class="(podium|medal)/);
});

test('a cancelled event has no points column or points scheme', async () => {
  const timing = { Lena: { lapTimes: buildLapTimes([67_500]) } };

  const { text } = await renderEvent({ status: 'cancelled', players, timing });

  expect(text).not.toMatch(/Pts|Points by position/);
});

test('a finished event is not provisional', async () => {
  expect((await renderFinishedRace()).text).not.toContain('Provisional');
});

test('omits a stored penalty under bestLap', async () => {
  const timing = { Lena: { penaltyMs: 5000, penaltyReason: 'Jump start' } };

  const { text } = await renderEvent({ status: 'live', rankingMethod: 'bestLap', players, timing });

  expect(text).not.toMatch(/penalt|Jump start/);
});

test('a manual order without scores is labelled and has no value columns', async () => {
  const timing = { Lena: { manualPosition: 2 }, Sam: { manualPosition: 1 } };

  const { text } = await renderEvent({ ...SCORE_EVENT_DETAILS, status: 'live', players, timing });

  expect(text).toContain('Order set by the organizer. Pos Entrant Pts 1 Sam 25 2 Lena 18');
});

describe('user text', () => {
  /** Renders the finished race with `text` in every free-text field that the report prints. */
  function renderWithUserText(text) {
    const textFields = [
      'name',
      'displayName',
      'gamerTag',
      'label',
      'notes',
      'penaltyReason',
      'track',
    ];
    const replaceText = (key, value) => (textFields.includes(key) ? text : value);
    const { teams, events, ...otherCollections } = buildCompleteCollections();
    events[0].event.teamIds = [teams[0].id];
    events[0].event.roster[0].teamId = teams[0].id;
    const collections = { ...otherCollections, teams: [teams[0]], events: [events[0]] };
    return renderTestReport(JSON.parse(JSON.stringify(collections, replaceText)));
  }

  test.each([...SPECIAL_NAMES, '</style></title><script>'])('%s stays text', async name => {
    const plainReport = await renderWithUserText('PLAIN');

    const { markup, text } = await renderWithUserText(name);

    expect(markup.match(/<\/?\w+/g)).toEqual(plainReport.markup.match(/<\/?\w+/g));
    expect(text.split(name)).toHaveLength(plainReport.text.split('PLAIN').length);
  });
});
