import { parseEditedBackup } from '../../../test/parseEditedBackup';

test.each([
  ['participants.0', null, 'identifier'],
  ['participants.0.id', '__proto__', 'identifier'],
  ['participants.0.id', 'constructor', 'identifier'],
  ['customFields.0.id', 'a.b', 'identifier'],
  ['participants.0.displayName', ' ', 'name'],
  ['participants.0.displayName', 'x'.repeat(41), 'name'],
  ['modes.0.usesLaps', 1, 'laps setting'],
  ['teams.0.color', 'url(x)', 'colour'],
  ['events.0.rounds', '2', 'number of rounds'],
  ['events.0.laps', 201, 'number of laps'],
  ['events.0.status', 'paused', 'status'],
  ['events.0.startsAt', '2027-02-30T19:00:00.000Z', 'date'],
  ['events.0.maxParticipants', 513, 'participant limit'],
  ['events.0.customValues.track', 7, 'custom field value'],
  ['events.0.pointsScheme.0', -1, 'points scheme'],
  ['events.0.roster.0.roleIds', [], 'role'],
  ['events.0.entrants.0.color', 'red', 'colour'],
  ['events.0.entrants.0.lapTimes.0.0', 5_999_999, 'lap time'],
  ['events.0.entrants.0.lapTimes.0.0', 67.5, 'lap time'],
  ['events.0.entrants.0.penaltyMs', -1, 'penalty'],
  ['events.0.results.0.medal', 'platinum', 'medal'],
  ['events.2.entrants.0.scores.0', 10_000, 'score'],
])('refuses %s set to %j', async (path, value, label) => {
  await expect(parseEditedBackup({ [path]: value })).rejects.toThrow(
    `has a missing or invalid ${label}.`,
  );
});

test('names the record and its parent in a refusal', async () => {
  await expect(parseEditedBackup({ 'events.0.entrants.3.lapTimes': null })).rejects.toThrow(
    'Entrant “Dev Rao” in event “Friday Kart Cup” has a missing or invalid lap time.',
  );
});

test('numbers a record that has no valid name', async () => {
  await expect(parseEditedBackup({ 'teams.1.name': undefined })).rejects.toThrow(
    'Team 2 has a missing or invalid name.',
  );
});

test('refuses a missing collection', async () => {
  await expect(parseEditedBackup({ events: undefined })).rejects.toThrow(
    'The event list is missing.',
  );
});

test('drops unknown fields', async () => {
  const backup = await parseEditedBackup({ 'events.0.sponsor': 'Acme', 'settings.volume': 11 });

  expect(backup).toEqual(await parseEditedBackup());
});
