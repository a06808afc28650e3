import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackupFile } from '@/domain/transfer/backup/backupFormat';

import {
  buildBackupText,
  NOW,
  parseEntries,
  parseFile,
  parseValidFile,
} from '../../support/diaryFiles';
import { buildCheckin, buildMovement } from '../../support/factories';

function buildBackupWithEntry(overrides) {
  return buildBackupText({ entries: [buildMovement('2027-01-05', overrides)] });
}

test('a backup has a dated name and only the preferences among the settings', () => {
  const settings = { ...DEFAULT_SETTINGS, lastBackupAt: NOW, patternHash: 'hash' };

  const { name, content } = createBackupFile({ entries: [], checkins: [] }, settings, NOW);

  expect(name).toBe('fennel-backup-2027-01-09.json');
  expect(JSON.parse(content)).toEqual({
    format: 'fennel-backup',
    version: 1,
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
    },
  });
});

test('reads only the preferences among the settings', () => {
  const settings = { themeMode: 'dark', lastBackupAt: NOW, patternHash: 'hash' };

  expect(parseValidFile(buildBackupText({ settings })).preferences).toStrictEqual({
    themeMode: 'dark',
  });
});

test.each([
  ['2027-01-06T03:00:00.123Z', '2027-01-05T19:00:00-08:00'],
  ['2027-01-05T07:00:00.999+09:00', '2027-01-05T07:00:00+09:00'],
])('converts the timestamp %s to %s', (occurredAt, expected) => {
  expect(parseEntries(buildBackupWithEntry({ occurredAt }))[0].occurredAt).toBe(expected);
});

test('removes NUL and replaces a lone surrogate in a note', () => {
  const [entry] = parseEntries(buildBackupWithEntry({ notes: 'a\0b \ud83d \ude23 😣' }));

  expect(entry.notes).toBe('ab \ufffd \ufffd 😣');
});

test('an emoji counts as one character of a note', () => {
  const notes = '😣'.repeat(500);

  expect(parseEntries(buildBackupWithEntry({ notes }))).toMatchObject([{ notes }]);
});

test('rejects a truncated backup', () => {
  expect(parseFile(buildBackupText().slice(0, -5)).message).toContain('cut off or damaged');
});

test.each([
  [{ format: 'other' }, 'This file isn’t a Fennel backup.'],
  [{ version: 2, entries: null }, 'This backup was made by a newer Fennel.'],
  [{ entries: undefined }, 'Backup: entries is missing. The file is damaged.'],
  [{ entries: [null] }, 'Entry 1: the content is missing.'],
  [{ checkins: [buildCheckin('2026-02-31')] }, 'Check-in 1: dayKey is “2026-02-31”.'],
  [{ checkins: [buildCheckin('2027-01-05', ['pizza'])] }, 'Check-in 1: tags is “pizza”.'],
  [{ settings: { timerThresholdMin: 7 } }, 'timerThresholdMin is “7”. Fennel has no such setting.'],
])('rejects a backup with %j', (overrides, expected) => {
  expect(parseFile(buildBackupText(overrides)).message).toContain(expected);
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
])('rejects an entry with %j', (overrides, expected) => {
  expect(parseFile(buildBackupWithEntry(overrides)).message).toContain(`Entry 1: ${expected}`);
});
