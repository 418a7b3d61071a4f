import times from 'lodash/times';
import { buildCompleteCollections } from '../../../../test/buildCompleteCollections';
import {
  buildEventCollections,
  buildLapTimes,
  buildScores,
  SCORE_EVENT_DETAILS,
} from '../../../../test/builders';
import { renderTestReport } from '../../../../test/renderTestReport';

/** Resolves the tables that follow the results and the roster. */
async function renderBlocks(options) {
  const collections = buildEventCollections({
    status: 'live',
    players: ['Lena', 'Sam'],
    ...options,
  });
  return (await renderTestReport(collections)).tables.slice(2);
}

test('renders one lap table per round, in finishing order', async () => {
  const timing = {
    Lena: { lapTimes: buildLapTimes([null, 61_000]) },
    Sam: { lapTimes: buildLapTimes([62_000, 63_000], [64_000]) },
  };

  expect(await renderBlocks({ rounds: 3, timing })).toEqual([
    [
      ['Round 1', 'Lap 1', 'Lap 2', 'Sum of laps'],
      ['1 Sam', '01:02.000', '01:03.000', '02:05.000'],
      ['2 Lena', '–', '01:01.000', '01:01.000'],
    ],
    [
      ['Round 2', 'Lap 1', 'Sum of laps'],
      ['1 Sam', '01:04.000', '01:04.000'],
    ],
  ]);
});

test('renders a score table for an event without laps', async () => {
  const timing = { Lena: { scores: buildScores(0, -2) }, Sam: { scores: buildScores(null, 7) } };

  expect(await renderBlocks({ ...SCORE_EVENT_DETAILS, rounds: 2, timing })).toEqual([
    [
      ['Entrant', 'Round 1', 'Round 2', 'Total'],
      ['1 Sam', '–', '7', '7'],
      ['2 Lena', '0', '−2', '−2'],
    ],
  ]);
});

test('renders no table when nothing is recorded', async () => {
  expect(await renderBlocks()).toEqual([]);
});

test.each([
  ['fastestLap', '01:06.400'],
  ['personalBest', '01:07.000'],
  ['invalid', '01:00.100'],
])('marks the %s cell', async (highlight, timeText) => {
  const { markup } = await renderTestReport(buildCompleteCollections());

  expect(markup).toContain(`<td class="${highlight}">${timeText}</td>`);
});

describe('50 entrants with 60 laps each', () => {
  const players = times(50, index => `Player ${index}`);
  const timing = Object.fromEntries(
    players.map((name, playerIndex) => {
      const lapsMs = times(60, lapIndex => 1 + playerIndex * 60 + lapIndex);
      return [name, { lapTimes: buildLapTimes(lapsMs) }];
    }),
  );

  test('split into blocks of at most 45 entrants and 8 laps', async () => {
    const blocks = await renderBlocks({ players, laps: 60, timing });

    for (const [header, ...rows] of blocks) {
      expect(header.filter(title => title.startsWith('Lap')).length).toBeLessThanOrEqual(8);
      expect(rows.length).toBeLessThanOrEqual(45);
    }
    expect(blocks).toHaveLength(16);
  });

  test('print every lap time exactly once', async () => {
    const blocks = await renderBlocks({ players, laps: 60, timing });

    const lapTexts = blocks.flatMap(([header, ...rows]) =>
      rows.flatMap(row => row.filter((text, index) => header[index].startsWith('Lap'))),
    );
    expect(lapTexts).toHaveLength(3000);
    expect(new Set(lapTexts).size).toBe(3000);
  });
});
