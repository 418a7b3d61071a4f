import { buildLapTimes, buildParticipant } from '../../test/builders';
import { buildRosterFixture, listEntrantNames } from '../../test/buildRosterFixture';
import { detachReferences, refreshReferences } from './eventReferences';
import { markReopened } from './eventStatus';
import { reviseEvent } from './reviseEvent';

const MIKA = { participantId: 'mika' };
const APEX = { teamId: 'apex' };
const WINNER_TIMING = { lapTimes: buildLapTimes([60_000]) };

function buildFixture(options) {
  return buildRosterFixture({
    teams: { Apex: ['Mika'], Nova: ['Ines'] },
    timing: { Mika: WINNER_TIMING, Apex: WINNER_TIMING },
    ...options,
  });
}

describe('refreshReferences', () => {
  function renameMika(status) {
    const { eventData, directory } = buildFixture({ status });
    directory.participants.mika = buildParticipant('Mika', { displayName: 'Mika T' });
    return refreshReferences([eventData], MIKA, directory);
  }

  test('copies a new displayName to the entrant of a live event', () => {
    expect(listEntrantNames(renameMika('live')[0].after)).toEqual(['Mika T', 'Ines']);
  });

  test.each(['finished', 'cancelled'])('leaves a %s event unchanged', status => {
    expect(renameMika(status)).toEqual([]);
  });

  test('skips an event whose entrants already match the saved record', () => {
    const { eventData, directory } = buildFixture();

    expect(refreshReferences([eventData], APEX, directory)).toEqual([]);
  });

  test('copies a new team tag to the entrants of its players', () => {
    const { eventData, directory } = buildFixture();
    directory.teams.apex = { ...directory.teams.apex, tag: 'APX' };

    const [{ after }] = refreshReferences([eventData], APEX, directory);

    expect(after.entrants[0].tag).toBe('APX');
  });
});

describe('detachReferences', () => {
  function detachReference(reference, options) {
    const { eventData, directory } = buildFixture(options);
    return { ...detachReferences([eventData], reference, directory)[0], directory };
  }

  test('skips an event without the reference', () => {
    const { eventData, directory } = buildFixture({ status: 'live' });

    expect(detachReferences([eventData], { participantId: 'sam' }, directory)).toEqual([]);
  });

  test.each([MIKA, APEX, { participantId: 'ravi' }])('refuses %j in a live event', reference => {
    expect(() => detachReference(reference, { status: 'live', hosts: ['Ravi'] })).toThrow(
      'while Friday Kart Cup is live',
    );
  });

  test('drops the entrant of a ready event, which returns to draft', () => {
    expect(detachReference(MIKA).after).toMatchObject({
      event: { status: 'draft' },
      entrants: [{ name: 'Ines' }],
    });
  });

  test('removes the tag of a deleted team from the players of a ready event', () => {
    expect(detachReference(APEX).after.entrants[0].tag).toBe('');
  });

  test('unlinks a team and keeps its players on the roster', () => {
    expect(detachReference(APEX).after.event).toMatchObject({
      teamIds: ['nova'],
      roster: [{ teamId: null }, { teamId: 'nova' }],
    });
  });

  test.each([
    ['participant', MIKA],
    ['team', APEX],
  ])('clears only the reference of a finished %s entrant', (entrantType, reference) => {
    const { before, after } = detachReference(reference, { status: 'finished', entrantType });

    expect(after.entrants[0]).toEqual({ ...before.entrants[0], participantId: null, teamId: null });
  });

  test.each([
    ['participant', MIKA],
    ['participant', APEX],
    ['team', APEX],
    ['team', MIKA],
  ])('%s entrants survive a revision after deleting %j and Reopen', (entrantType, reference) => {
    const { after, directory } = detachReference(reference, { status: 'finished', entrantType });

    expect(reviseEvent(markReopened(after), {}, directory).entrants).toEqual(after.entrants);
  });
});
