import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackupFile } from '@/domain/transfer/backup/backupFormat';

import { NOW, buildBackupText, parseBackupText, parseFile } from '../../support/diaryFiles';
import { buildCheckin, buildMovement } from '../../support/factories';

function buildBackupWithEntry(overrides) {
  return buildBackupText({ entries: [buildMovement('2027-01-05', overrides)] });
}

async function parseEntry(overrides) {
  return (await parseBackupText(buildBackupWithEntry(overrides))).entries[0].record;
}

test('a backup has a dated name and only the preferences among the settings', () => {
  const settings = { ...DEFAULT_SETTINGS, lastBackupAt: NOW, patternHash: 'hash' };

  const { name, content } = createBackupFile({ entries: [], checkins: [] }, settings, NOW);

  expect(name).toBe('fennel-backup-2027-01-09.json');
  expect(JSON.parse(content)).toEqual({
    format: 'fennel-backup',
    version: 2,
    createdAt: NOW,
    entries: [],
    checkins: [],
    settings: {
      timerThresholdMin: 10,
      remindersOn: true,
      dailyReminderOn: false,
      dailyReminderTime: '20:00',
      themeMode: 'system',
      accentName: 'green',
      highContrastOn: false,
      foodPromptMode: 'everyLog',
    },
  });
});

test('reads only the preferences among the settings', async () => {
  const settings = { themeMode: 'dark', lastBackupAt: NOW, patternHash: 'hash' };

  expect((await parseBackupText(buildBackupText({ settings }))).preferences).toStrictEqual({
    themeMode: 'dark',
  });
});

test.each([
  ['2027-01-06T03:00:00.123Z', '2027-01-05T19:00:00-08:00'],
  ['2027-01-05T07:00:00.999+09:00', '2027-01-05T07:00:00+09:00'],
])('converts the timestamp %s to %s', async (occurredAt, expected) => {
  expect((await parseEntry({ occurredAt })).occurredAt).toBe(expected);
});

test('removes NUL and replaces a lone surrogate in a note', async () => {
  const entry = await parseEntry({ notes: 'a\0b \ud83d \ude23 😣' });

  expect(entry.notes).toBe('ab \ufffd \ufffd 😣');
});

test('an emoji counts as one character of a note', async () => {
  const notes = '😣'.repeat(500);

  expect(await parseEntry({ notes })).toMatchObject({ notes });
});

test('rejects a truncated backup', async () => {
  await expect(parseFile(buildBackupText().slice(0, -5))).rejects.toThrow('cut off or damaged');
});

test.each([
  [{ format: 'other' }, 'This file isn’t a Fennel backup.'],
  [{ version: 3, entries: null }, 'This backup was made by a newer Fennel.'],
  [{ entries: undefined }, 'Backup: entries is missing. The file is damaged.'],
  [{ entries: [null] }, 'Entry 1: the content is missing.'],
  [{ checkins: [buildCheckin('2026-02-31')] }, 'Check-in 1: dayKey is “2026-02-31”.'],
  [{ checkins: [buildCheckin('2027-01-05', ['pizza'])] }, 'Check-in 1: tags is “pizza”.'],
  [{ settings: { timerThresholdMin: 7 } }, 'timerThresholdMin is “7”. Fennel has no such setting.'],
])('rejects a backup with %j', async (overrides, expected) => {
  await expect(parseFile(buildBackupText(overrides))).rejects.toThrow(expected);
});

test.each([
  [{ bristol: 9 }, 'bristol is “9”. A movement needs a stool type from 1 to 7.'],
  [{ bristol: null }, 'bristol is missing.'],
  [{ kind: 'no_poop' }, 'bristol is “4”. A no-poop day can’t have a stool type.'],
  [{ kind: 'meal' }, 'kind is “meal”.'],
  [{ id: '' }, 'id is missing.'],
  [{ id: 'a/b' }, 'id is “a/b”.'],
  [{ notes: undefined }, 'notes is missing.'],
  [{ durationSec: 1.5 }, 'durationSec is “1.5”.'],
  [{ durationSec: 1e21 }, 'durationSec is “1e+21”.'],
  [{ occurredAt: '2026-02-31T08:00:00Z' }, 'occurredAt is “2026-02-31T08:00:00Z”.'],
  [{ updatedAt: 'yesterday' }, 'updatedAt is “yesterday”.'],
  [{ dayKey: '2026-01-05' }, 'dayKey is “2026-01-05”. It must be the day of occurredAt'],
])('rejects an entry with %j', async (overrides, expected) => {
  await expect(parseFile(buildBackupWithEntry(overrides))).rejects.toThrow(`Entry 1: ${expected}`);
});

test.each([
  ['a byte that is not UTF-8', Buffer.from(buildBackupWithEntry({ notes: 'café' }), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${buildBackupText()}`, 'utf16le')],
  ['a lost first character', buildBackupText().slice(1)],
])('a backup with %s is called damaged, and not a spreadsheet', async (_name, content) => {
  await expect(parseFile(content)).rejects.toThrow('cut off or damaged');
});

test.each([
  [
    'a 49 MB note',
    buildBackupWithEntry({ notes: 'a'.repeat(49e6) }),
    'far longer than Fennel can store',
  ],
  [
    'a date of 100,000 digits',
    buildBackupWithEntry({ dayKey: '1'.repeat(100_000) }),
    'a real date',
  ],
  [
    'a deeply nested value',
    buildBackupWithEntry({ notes: 'nested' }).replace(
      '"nested"',
      '['.repeat(50_000) + ']'.repeat(50_000),
    ),
    'notes is a list.',
  ],
  ['millions of empty objects', `{"a":[${'{},'.repeat(3_000_000)}{}]}`, 'isn’t a Fennel backup'],
  ['over 50 MB', buildBackupText().padEnd(50 * 1024 * 1024 + 1), 'over 50 MB'],
])('refuses a backup with %s', async (_name, content, expected) => {
  await expect(parseFile(content)).rejects.toThrow(expected);
});
