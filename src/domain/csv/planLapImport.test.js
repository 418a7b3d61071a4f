import { buildEventData, buildLapTimes, SCORE_EVENT_DETAILS } from '../../../test/builders';
import { MAX_LAP_TIMES_PER_EVENT, MAX_LAPS, MAX_ROUNDS } from '../limits';
import { parseLapTimesCsv } from './parseLapTimesCsv';
import { applyLapImport, planLapImport } from './planLapImport';

const NAMESAKE_OPTIONS = {
  timing: { Zoë: { name: 'Sam', gamerTag: 'one' }, Dev: { name: 'Sam', gamerTag: 'two' } },
};

function planLines(lines, { defaultRound = 1, ...options } = {}) {
  const eventData = buildEventData({
    status: 'live',
    players: ['Zoë', 'Dev'],
    rounds: 2,
    ...options,
  });
  return planLapImport(eventData, parseLapTimesCsv(lines.join('\n')), defaultRound);
}

function getFirstLapTimes(plan) {
  return plan.after.entrants[0].lapTimes;
}

describe('planLapImport', () => {
  test('merges imported and recorded laps chronologically', () => {
    const timing = { Zoë: { lapTimes: buildLapTimes([null, 62_000]) } };
    const plan = planLines(['Name,Lap,Time', 'Zoë,3,63.0', 'Zoë,1,61.0'], { timing });
    expect(getFirstLapTimes(plan)).toEqual(buildLapTimes([61_000, 62_000, 63_000]));
  });

  test('classifies each time as keep, replace or add', () => {
    const timing = { Zoë: { lapTimes: buildLapTimes([61_000, 62_000]) } };
    const plan = planLines(['Name,Lap 1,Lap 2,Lap 3', 'Zoë,61.0,60.0,63.0'], { timing });
    expect(plan.items.map(item => item.action)).toEqual(['keep', 'replace', 'add']);
  });

  test('keeps a recorded isInvalid when the sheet has no validity column', () => {
    const timing = { Zoë: { lapTimes: [{ round: 1, lap: 1, ms: 61_000, isInvalid: true }] } };
    const plan = planLines(['Name,Lap,Time', 'Zoë,1,60.0'], { timing });
    expect(getFirstLapTimes(plan)).toEqual([{ round: 1, lap: 1, ms: 60_000, isInvalid: true }]);
  });

  test('clears the tieBreakIndex of an entrant whose times change', () => {
    const plan = planLines(['Name,Lap,Time', 'Zoë,1,60.0'], {
      timing: { Zoë: { tieBreakIndex: 0 } },
    });
    expect(plan.after.entrants[0].tieBreakIndex).toBeNull();
  });

  test('uses defaultRound without a Round column', () => {
    const plan = planLines(['Name,Lap,Time', 'Zoë,1,61.0'], { defaultRound: 2 });
    expect(getFirstLapTimes(plan)).toEqual(buildLapTimes([], [61_000]));
  });

  test('ignores defaultRound with a Round column', () => {
    const plan = planLines(['Name,Round,Lap,Time', 'Zoë,1,1,61.0'], { defaultRound: 2 });
    expect(getFirstLapTimes(plan)).toEqual(buildLapTimes([61_000]));
  });

  test.each(['ZOË', 'Zoe', 'zoomz'])('matches %s to the entrant Zoë', name => {
    const plan = planLines(['Name,Lap,Time', `${name},1,61.0`], {
      timing: { Zoë: { gamerTag: 'zoomz' } },
    });
    expect(getFirstLapTimes(plan)).toEqual(buildLapTimes([61_000]));
  });

  test('matches by the Team column in a team event', () => {
    const options = { entrantType: 'team', players: [], teams: { Nova: ['Zoë'], Apex: ['Dev'] } };
    const plan = planLines(['Driver,Team,Lap,Time', 'Dev,Apex,1,61.0'], options);
    expect(plan.items).toMatchObject([{ entrant: { name: 'Apex' } }]);
  });

  test('distinguishes namesakes by gamer tag', () => {
    const plan = planLines(['Name,Gamer tag,Lap,Time', 'Sam,two,1,61.0'], NAMESAKE_OPTIONS);
    expect(plan.items).toMatchObject([{ entrant: { gamerTag: 'two' } }]);
  });

  test.each([
    ['an unknown name', 'Lena,,1,1,61.0', '“Lena” isn’t competing'],
    ['a conflicting gamer tag', 'Sam,three,1,1,61.0', '“Sam (three)” isn’t competing'],
    ['a name that matches two entrants', 'Sam,,1,1,61.0', '“Sam” matches 2 entrants'],
    ['a round beyond the event', 'Sam,one,3,1,61.0', '2 rounds, so round 3 doesn’t fit'],
    ['a lap beyond the event', 'Sam,one,1,4,61.0', '3 laps a round, so lap 4 doesn’t fit'],
  ])('skips %s', (description, line, expectedText) => {
    expect(planLines(['Name,Gamer tag,Round,Lap,Time', line], NAMESAKE_OPTIONS)).toMatchObject({
      items: [],
      errors: [{ lineNumber: 2, message: expect.stringContaining(expectedText) }],
    });
  });

  test('reports an unknown name once per line', () => {
    expect(planLines(['Name,Lap 1,Lap 2', 'Lena,61.0,62.0']).errors).toHaveLength(1);
  });

  test('skips a second time for one cell under another spelling', () => {
    const plan = planLines(['Name,Lap,Time', 'Zoë,1,61.0', 'Zoe,1,62.0']);
    expect(plan.errors).toMatchObject([
      { lineNumber: 3, message: expect.stringContaining('line 2') },
    ]);
  });

  test('flags an imported outlier without skipping it', () => {
    expect(planLines(['Name,Lap 1,Lap 2,Lap 3', 'Zoë,61.0,140.0,62.0'])).toMatchObject({
      outliers: [{ lineNumber: 2, lapTime: { lap: 2, ms: 140_000 }, outlierKind: 'slow' }],
      changeCount: 3,
    });
  });

  test('does not flag an outlier that was already recorded', () => {
    const timing = { Zoë: { lapTimes: buildLapTimes([61_000, 140_000]) } };
    expect(planLines(['Name,Lap,Time', 'Zoë,3,62.0'], { timing }).outliers).toEqual([]);
  });
});

describe('applyLapImport', () => {
  const lines = ['Name,Lap,Time', 'Zoë,1,61.0'];

  test.each([
    ['a ready event', { status: undefined }, 'Start the event'],
    ['a cancelled event', { status: 'cancelled' }, 'not live'],
    [
      'a finished event',
      { status: 'finished', timing: { Dev: { lapTimes: buildLapTimes([1]) } } },
      'Reopen',
    ],
    ['a score event', SCORE_EVENT_DETAILS, 'ranked by score'],
  ])('refuses %s', (description, options, expectedText) => {
    expect(() => applyLapImport(planLines(lines, options))).toThrow(expectedText);
  });

  test('refuses a batch that exceeds MAX_LAP_TIMES_PER_EVENT', () => {
    const lapTimes = buildLapTimes(...Array(MAX_ROUNDS).fill(Array(MAX_LAPS).fill(61_000)));
    const fullNames = Array.from(
      { length: MAX_LAP_TIMES_PER_EVENT / lapTimes.length },
      (value, index) => `Player ${index}`,
    );
    const timing = Object.fromEntries(fullNames.map(name => [name, { lapTimes }]));
    const options = { players: ['Zoë', ...fullNames], rounds: MAX_ROUNDS, laps: MAX_LAPS, timing };
    expect(() => applyLapImport(planLines(lines, options))).toThrow('at most 200,000 lap times');
  });
});
