import {
  changeCategory,
  changeLaps,
  changeMode,
  changeRankingMethod,
  DEFAULT_FORMAT,
} from './eventFormat';

const MODES = [
  { id: 'qualifying', usesLaps: true },
  { id: 'race', usesLaps: true },
  { id: 'custom', usesLaps: false },
  { id: 'speedrun', usesLaps: true },
];
const NEW_EVENT_CONTEXT = { modes: MODES };
const SCORE_FIELDS = { laps: '0', rankingMethod: 'totalScore' };
const SHOOTER_FORMAT = { categoryId: 'fps', modeId: 'custom', ...SCORE_FIELDS };

function createSavedEventContext(format, status) {
  return { modes: MODES, event: { ...format, laps: Number(format.laps), status } };
}

describe('changeCategory', () => {
  test('defaults a new event outside Racing to the Custom mode and totalScore', () => {
    expect(changeCategory(DEFAULT_FORMAT, 'fps', NEW_EVENT_CONTEXT)).toEqual(SHOOTER_FORMAT);
  });

  test('restores the default format on return to Racing', () => {
    expect(changeCategory(SHOOTER_FORMAT, 'racing', NEW_EVENT_CONTEXT)).toEqual(DEFAULT_FORMAT);
  });

  test('keeps a mode other than the default, with its laps and ranking', () => {
    const format = { ...DEFAULT_FORMAT, modeId: 'qualifying', laps: '8' };

    expect(changeCategory(format, 'fps', NEW_EVENT_CONTEXT)).toEqual({
      ...format,
      categoryId: 'fps',
    });
  });

  test('keeps the mode of a saved event', () => {
    const context = createSavedEventContext(DEFAULT_FORMAT, 'draft');

    expect(changeCategory(DEFAULT_FORMAT, 'fps', context).modeId).toBe('race');
  });
});

describe('changeMode', () => {
  test('preselects bestLap for Qualifying', () => {
    expect(changeMode(DEFAULT_FORMAT, 'qualifying', NEW_EVENT_CONTEXT).rankingMethod).toBe(
      'bestLap',
    );
  });

  test('preselects totalTime when an unstarted qualifying becomes a Race', () => {
    const format = { ...DEFAULT_FORMAT, modeId: 'qualifying', rankingMethod: 'bestLap' };

    expect(changeMode(format, 'race', createSavedEventContext(format, 'ready'))).toEqual(
      DEFAULT_FORMAT,
    );
  });

  test('keeps laps for the Custom mode in Racing', () => {
    expect(changeMode(DEFAULT_FORMAT, 'custom', NEW_EVENT_CONTEXT).laps).toBe('3');
  });

  test('enables laps outside Racing for a mode with usesLaps', () => {
    expect(changeMode(SHOOTER_FORMAT, 'speedrun', NEW_EVENT_CONTEXT)).toMatchObject({
      laps: '3',
      rankingMethod: 'totalTime',
    });
  });

  test.each([DEFAULT_FORMAT, SHOOTER_FORMAT])('keeps $rankingMethod in a live event', format => {
    const context = createSavedEventContext(format, 'live');

    expect(changeMode(format, 'qualifying', context)).toEqual({ ...format, modeId: 'qualifying' });
  });

  test('restores the saved laps and ranking when a lapless mode is reverted', () => {
    const format = { categoryId: 'fps', modeId: 'race', laps: '12', rankingMethod: 'bestLap' };
    const context = createSavedEventContext(format, 'finished');

    expect(changeMode(changeMode(format, 'custom', context), 'race', context)).toEqual(format);
  });
});

describe('changeRankingMethod', () => {
  test('sets laps to 0 for totalScore', () => {
    expect(changeRankingMethod(DEFAULT_FORMAT, 'totalScore', NEW_EVENT_CONTEXT).laps).toBe('0');
  });

  test('restores the default laps on leaving totalScore', () => {
    const format = { ...DEFAULT_FORMAT, ...SCORE_FIELDS };

    expect(changeRankingMethod(format, 'bestLap', NEW_EVENT_CONTEXT).laps).toBe('3');
  });
});

describe('changeLaps', () => {
  test('selects totalScore for 0', () => {
    expect(changeLaps(DEFAULT_FORMAT, '0', NEW_EVENT_CONTEXT).rankingMethod).toBe('totalScore');
  });

  test('selects the ranking of the mode when raised from 0', () => {
    const format = { ...DEFAULT_FORMAT, modeId: 'qualifying', ...SCORE_FIELDS };

    expect(changeLaps(format, '1', NEW_EVENT_CONTEXT).rankingMethod).toBe('bestLap');
  });

  test('keeps the ranking while the text is empty', () => {
    expect(changeLaps(DEFAULT_FORMAT, '', NEW_EVENT_CONTEXT).rankingMethod).toBe('totalTime');
  });
});
