import { parseEditedBackup } from '../../../test/parseEditedBackup';

test.each([
  ['categories.0.id', 'racing', 'category'],
  ['roles.1.id', 'marshal', 'role'],
  ['participants.1.id', 'ana-ruiz', 'participant'],
  ['teams.1.id', 'pit-crew', 'team'],
  ['teams.1.name', ' PIT crew', 'team name'],
  ['teams.1.members.1.participantId', 'mika-tanaka', 'participant'],
  ['events.3.id', 'cup', 'event'],
  ['events.0.roster.1.participantId', 'ana-ruiz', 'participant'],
  ['events.0.roster.0.roleIds.1', 'host', 'role'],
  ['events.0.entrants.0.id', 'event:dev-rao', 'entrant'],
  ['events.1.teamIds.2', 'nova-racing', 'team'],
])('refuses %s set to the duplicate %j', async (path, value, noun) => {
  await expect(parseEditedBackup({ [path]: value })).rejects.toThrow(
    `lists the same ${noun} twice.`,
  );
});

test.each([
  ['customFields.0.categoryId', 'missing', 'category'],
  ['teams.0.members.0.participantId', 'missing', 'participant'],
  ['teams.0.members.0.roleId', 'host', 'team role'],
  ['events.0.categoryId', 'missing', 'category'],
  ['events.0.modeId', 'missing', 'mode'],
  ['events.0.customValues.missing', 'text', 'custom field'],
  ['events.0.teamIds.0', 'missing', 'team'],
  ['events.0.roster.0.participantId', 'missing', 'participant'],
  ['events.0.roster.0.roleIds.0', 'captain', 'role'],
  ['events.0.roster.0.teamId', 'pit-crew', 'team link'],
  ['events.0.entrants.0.participantId', 'missing', 'participant'],
  ['events.1.entrants.0.teamId', 'missing', 'team'],
])('refuses %s set to the dangling reference %j', async (path, value, noun) => {
  await expect(parseEditedBackup({ [path]: value })).rejects.toThrow(
    `needs a ${noun} that isn’t in the file.`,
  );
});
