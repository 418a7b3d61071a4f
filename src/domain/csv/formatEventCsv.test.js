import fc from 'fast-check';
import Papa from 'papaparse';
import {
  buildEventData,
  buildLapTimes,
  buildScores,
  SCORE_EVENT_DETAILS,
} from '../../../test/builders';
import { updateEntrants } from '../entrant';
import { compareCells } from '../lapTime';
import {
  MAX_CSV_BYTES,
  MAX_ENTRANTS,
  MAX_LAP_MS,
  MAX_LAPS,
  MAX_ROUNDS,
  MIN_LAP_MS,
} from '../limits';
import { formatLapTimesCsv, formatResultsCsv } from './formatEventCsv';
import { parseLapTimesCsv } from './parseLapTimesCsv';
import { planLapImport } from './planLapImport';

const RACE_OPTIONS = {
  status: 'finished',
  players: ['Zoë', 'Dev', 'Sam'],
  timing: {
    Zoë: { lapTimes: buildLapTimes([61_000, 62_000]), penaltyMs: 5000, penaltyReason: 'Contact' },
    Dev: { lapTimes: buildLapTimes([63_000, 62_500]), gamerTag: '007' },
    Sam: { finishStatus: 'dns' },
  },
};

function readRecords(csvText) {
  return Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
}

describe('formatResultsCsv', () => {
  test('writes the locked results with a byte-order mark and CRLF', () => {
    expect(formatResultsCsv(buildEventData(RACE_OPTIONS)).split('\r\n')).toEqual([
      '\uFEFFPosition,Medal,Entrant,Gamer tag,Team tag,Status,Laps,Best lap,Total time,Penalty included (s),Penalty reason,Points,Classification',
      '1,Gold,Dev,007,,,2,01:02.500,02:05.500,,,25,Final',
      '2,Silver,Zoë,,,,2,01:01.000,02:08.000,5,Contact,18,Final',
      '3,,Sam,,,DNS,0,,,,,0,Final',
      '',
    ]);
  });

  test('marks an unfinished event Provisional and awards no medal', () => {
    const [record] = readRecords(
      formatResultsCsv(buildEventData({ ...RACE_OPTIONS, status: 'live' })),
    );
    expect(record).toMatchObject({ Medal: '', Classification: 'Provisional' });
  });

  test('leaves Points empty in a cancelled event', () => {
    const csvText = formatResultsCsv(buildEventData({ ...RACE_OPTIONS, status: 'cancelled' }));
    expect(readRecords(csvText).map(record => record.Points)).toEqual(['', '', '']);
  });

  test('writes a score event with score columns instead of time columns', () => {
    const timing = { Zoë: { scores: buildScores(-3, null) } };
    const options = {
      ...SCORE_EVENT_DETAILS,
      status: 'live',
      rounds: 2,
      players: ['Zoë', 'Dev'],
      timing,
    };
    expect(formatResultsCsv(buildEventData(options)).split('\r\n', 2)).toEqual([
      '\uFEFFPosition,Medal,Entrant,Gamer tag,Team tag,Status,Round 1,Round 2,Score,Points,Classification',
      '1,,Zoë,,,,-3,,-3,25,Provisional',
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the name %s with an apostrophe', name => {
    const eventData = buildEventData({ status: 'live', players: [name, 'Dev'] });
    expect(readRecords(formatResultsCsv(eventData))[0].Entrant).toBe(`'${name}`);
  });

  test('refuses an event without entrants', () => {
    expect(() => formatResultsCsv(buildEventData())).toThrow('no results');
  });
});

describe('formatLapTimesCsv', () => {
  const textArbitrary = fc.constantFrom(
    ...['<b>x</b>', '=1+1', "'=1+1", '-', '@home', 'O\'Neil, "Ace"', '"Ace"', 'a/b', 'a;b|c'],
    ...['Łukasz', 'Lukasz', '李明', '👩‍🔬🏁', 'Entrant', 'Lap 1', 'sep=;', '007', '__proto__'],
  );
  const lapTimeArbitrary = fc.record({
    round: fc.integer({ min: 1, max: MAX_ROUNDS }),
    lap: fc.integer({ min: 1, max: MAX_LAPS }),
    ms: fc.integer({ min: MIN_LAP_MS, max: MAX_LAP_MS }),
    isInvalid: fc.boolean(),
  });
  const entrantArbitrary = fc.record({
    name: textArbitrary,
    gamerTag: fc.oneof(fc.constant(''), textArbitrary),
    lapTimes: fc
      .uniqueArray(lapTimeArbitrary, {
        minLength: 1,
        selector: ({ round, lap }) => `${round}:${lap}`,
      })
      .map(lapTimes => lapTimes.sort(compareCells)),
  });
  const entrantsArbitrary = fc.uniqueArray(entrantArbitrary, {
    minLength: 2,
    selector: ({ name, gamerTag }) => `${name}\n${gamerTag}`,
  });

  function buildLiveEventData(entrantFieldsList) {
    const timing = Object.fromEntries(
      entrantFieldsList.map((fields, index) => [`Player ${index}`, fields]),
    );
    return buildEventData({
      status: 'live',
      rounds: MAX_ROUNDS,
      laps: MAX_LAPS,
      players: Object.keys(timing),
      timing,
    });
  }

  test('imports back to the same lap times', () => {
    const property = fc.property(entrantsArbitrary, entrantFieldsList => {
      const eventData = buildLiveEventData(entrantFieldsList);
      const emptyData = updateEntrants(eventData, () => ({ lapTimes: [] }));
      const plan = planLapImport(emptyData, parseLapTimesCsv(formatLapTimesCsv(eventData)), 1);
      expect(plan).toMatchObject({ after: eventData, errors: [] });
    });
    fc.assert(property, { seed: 20270115 });
  });

  test('keeps 512 entrants with 400 laps and the longest names under MAX_CSV_BYTES', () => {
    const lapTimes = buildLapTimes(...Array(2).fill(Array(MAX_LAPS).fill(MAX_LAP_MS)));
    const entrantFields = { name: '李'.repeat(40), gamerTag: '明'.repeat(30), lapTimes };
    const csvText = formatLapTimesCsv(buildLiveEventData(Array(MAX_ENTRANTS).fill(entrantFields)));
    expect(Buffer.byteLength(csvText)).toBeLessThan(MAX_CSV_BYTES);
  });

  test('refuses an event without lap times', () => {
    expect(() => formatLapTimesCsv(buildLiveEventData([{}, {}]))).toThrow('no lap times');
  });
});
