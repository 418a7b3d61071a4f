import fc from 'fast-check';
import { buildParticipant } from '../../../test/builders';
import { loadBuiltInCatalog, parseEditedBackup } from '../../../test/parseEditedBackup';
import { VERSION_1_BACKUP_TEXT } from '../../../test/version1Fixtures';
import { MAX_BACKUP_BYTES } from '../limits';
import { RuleError } from '../RuleError';
import { parseBackup, serializeBackup } from './backupFile';

async function parseText(text) {
  return parseBackup(text, await loadBuiltInCatalog());
}

describe('parseBackup', () => {
  const indentedText = JSON.stringify(JSON.parse(VERSION_1_BACKUP_TEXT), null, 2);

  test.each([
    ['a byte-order mark', `\uFEFF${VERSION_1_BACKUP_TEXT}`],
    ['CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
    ['CR line ends', indentedText.replaceAll('\n', '\r')],
  ])('returns the same backup for a file with %s', async (description, text) => {
    expect(await parseText(text)).toEqual(await parseText(VERSION_1_BACKUP_TEXT));
  });

  test('refuses an empty file', async () => {
    await expect(parseText(' \n')).rejects.toThrow('The file is empty.');
  });

  test.each(['null', '[]', '7', 'Name,Team\nLena,Apex', '{"app":"Other","formatVersion":1}'])(
    'refuses %j as a foreign file',
    async text => {
      await expect(parseText(text)).rejects.toThrow('This file isn’t a Lapcrown backup.');
    },
  );

  test('refuses a file truncated at any length', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(VERSION_1_BACKUP_TEXT.length - 1), async length => {
        await expect(parseText(VERSION_1_BACKUP_TEXT.slice(0, length))).rejects.toThrow(RuleError);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['formatVersion', '1', 'isn’t a Lapcrown backup'],
    ['formatVersion', 2, 'newer Lapcrown'],
    ['createdAt', 'yesterday', 'Its date'],
    ['settings', undefined, 'Its settings'],
    ['settings.timeFormat', '13h', 'Its settings'],
    ['settings.pointsScheme', ['25'], 'Its settings'],
  ])('refuses %s set to %j', async (path, value, cause) => {
    await expect(parseEditedBackup({ [path]: value })).rejects.toThrow(cause);
  });

  test('sets lastBackupAt to the date of the file', async () => {
    const createdAt = '2026-12-24T10:00:00.000Z';

    expect((await parseEditedBackup({ createdAt })).settings.lastBackupAt).toBe(createdAt);
  });
});

describe('serializeBackup', () => {
  test('is the inverse of parseBackup', async () => {
    const backup = await parseText(VERSION_1_BACKUP_TEXT);

    expect(await parseText(serializeBackup(backup))).toEqual(backup);
  });

  test('omits the built-in catalog items', async () => {
    const { modes } = JSON.parse(serializeBackup(await parseText(VERSION_1_BACKUP_TEXT)));

    expect(modes).toEqual([{ id: 'sprint', name: 'Sprint', usesLaps: true }]);
  });

  /** The backup has 2-, 3- and 4-byte characters, so its byte count exceeds its length. */
  async function createBackupOfSize(byteCount) {
    const backup = await parseText(VERSION_1_BACKUP_TEXT);
    const participant = buildParticipant('Lena', { gamerTag: 'Ł李🏁' });
    backup.collections.participants.push(participant);
    participant.contactNote = 'x'.repeat(byteCount - Buffer.byteLength(serializeBackup(backup)));
    return backup;
  }

  test('accepts a file of exactly MAX_BACKUP_BYTES', async () => {
    const text = serializeBackup(await createBackupOfSize(MAX_BACKUP_BYTES));

    expect(Buffer.byteLength(text)).toBe(MAX_BACKUP_BYTES);
  });

  test('refuses a file one byte over MAX_BACKUP_BYTES', async () => {
    const backup = await createBackupOfSize(MAX_BACKUP_BYTES + 1);

    expect(() => serializeBackup(backup)).toThrow('over the 64 MB limit');
  });
});
