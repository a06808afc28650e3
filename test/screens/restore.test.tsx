import { fireEvent, screen } from '@testing-library/react-native';

import { encryptBackup } from '@/usecases/backupPassword';

import { buildBackupText } from '../support/diaryFiles';
import {
  buildCheckin,
  buildFoodTrial,
  buildMedicine,
  buildMovement,
  buildNoPoopEntry,
} from '../support/factories';
import { NOW, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { blockDatabase, pickFile } from '../support/transferActions';
import { flushUpdates, pressButton, pressControl } from '../support/userActions';

const diary = { entries: [buildMovement(TODAY)], checkins: [buildCheckin(TODAY, ['spicy'])] };

test('the welcome card restores a backup', async () => {
  const services = await renderApp();

  await pickFile(services, buildBackupText(diary));
  await pressButton('Restore');
  await pressButton('Done');

  expect(services.database.tables).toMatchObject(diary);
  expect(screen.getByRole('button', { name: /^Type 4 · Smooth/ })).toBeVisible();
});

test('a restored daily reminder is scheduled', async () => {
  const services = await renderApp();
  await services.notifications.requestPermission();
  await pickFile(services, buildBackupText({ ...diary, settings: { dailyReminderOn: true } }));

  await pressButton('Restore');

  expect(services.notifications.listPendingReminders()).toHaveLength(1);
});

test.each([
  [true, 'an empty', 'granted', []],
  [false, 'an empty', 'requestable', []],
  [true, 'a non-empty', 'requestable', [buildMovement(TODAY)]],
])(
  'restoring dailyReminderOn: %s into %s diary leaves the permission %s',
  async (dailyReminderOn, _diaryState, expected, entries) => {
    const services = await renderApp('/settings/backup', { entries });
    const backup = { entries: [buildMovement('2026-03-25')], settings: { dailyReminderOn } };

    await pickFile(services, buildBackupText(backup));
    await pressButton('Restore');
    await pressButton('Done');

    expect(services.notifications.permission).toBe(expected);
  },
);

test('a restore that adds no day does not point to History', async () => {
  const services = await renderApp();
  await pickFile(services, buildBackupText({ medicines: [buildMedicine('Senna')] }));

  await pressButton('Restore');

  expect(screen.getByText('The changes are listed below.')).toBeVisible();
});

test('a cancelled picker opens nothing', async () => {
  await renderApp('/settings/backup');

  await pressButton('Restore a backup');

  expect(screen).toHavePathname('/settings/backup');
});

test('Back from the preview writes nothing', async () => {
  const services = await renderApp();
  await pickFile(services, buildBackupText(diary));

  await pressButton('Back');

  expect(screen).toHavePathname('/');
  expect(services.database.tables.entries).toEqual([]);
});

test('Back while reading discards the result', async () => {
  const services = await renderApp();
  const unblockDatabase = blockDatabase(services);
  await pickFile(services, buildBackupText(diary));
  expect(screen.getByText('Reading the file')).toBeVisible();

  await pressButton('Back');
  unblockDatabase();
  await flushUpdates();

  expect(screen).toHavePathname('/');
});

test('Back does not leave a write in progress', async () => {
  const services = await renderApp();
  await pickFile(services, buildBackupText(diary));
  blockDatabase(services);
  await pressButton('Restore');

  await pressButton('Back');

  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
});

describe('a backup’s settings', () => {
  async function previewDarkBackup() {
    const services = await renderApp('/settings/backup', { entries: [buildMovement(YESTERDAY)] });
    await pickFile(services, buildBackupText({ ...diary, settings: { themeMode: 'dark' } }));
    return services.database.tables;
  }

  test('stay out of a diary that has entries', async () => {
    const tables = await previewDarkBackup();

    await pressButton('Restore');

    expect(tables.settings.themeMode).toBe('system');
  });

  test('come in with the switch', async () => {
    const tables = await previewDarkBackup();

    await pressControl('switch', 'Settings from the backup');
    await pressButton('Restore');

    expect(tables.settings.themeMode).toBe('dark');
  });

  test('are listed in the result', async () => {
    await previewDarkBackup();
    await pressControl('switch', 'Settings from the backup');

    await pressButton('Restore');

    expect(screen.getByText('Restore complete')).toBeVisible();
    expect(screen.getByText('Settings from the backup')).toBeVisible();
  });
});

describe('a protected backup', () => {
  async function openWithPassword(password: string) {
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Open the backup');
  }

  async function pickProtectedBackup() {
    const services = await renderApp('/settings/backup');
    const request = { password: 'correct horse', onProgress: jest.fn() };
    await pickFile(services, await encryptBackup(services.crypto, buildBackupText(diary), request));
    return services.database.tables;
  }

  test('does not open with a wrong password', async () => {
    await pickProtectedBackup();

    await openWithPassword('wrong horse');

    expect(screen.getByText(/^That password doesn’t open this backup/)).toBeVisible();
  });

  test('is restored after a retry with the right password', async () => {
    const tables = await pickProtectedBackup();
    await openWithPassword('wrong horse');

    await openWithPassword('correct horse');
    await pressButton('Restore');

    expect(tables).toMatchObject(diary);
  });
});

describe('the preview', () => {
  const movement = buildMovement(TODAY, { notes: 'Stored note' });

  async function previewEntries(entries) {
    const services = await renderApp('/settings/backup', {
      entries: [movement, buildNoPoopEntry(YESTERDAY)],
    });
    await pickFile(services, buildBackupText({ entries }));
  }

  test.each([
    [['To add'], buildMovement(TODAY)],
    [['To update'], { ...movement, bristol: 7, updatedAt: NOW }],
    [['To add', 'To remove'], buildMovement(YESTERDAY)],
    [['To skip'], movement],
  ])('lists %j', async (expected, entry) => {
    await previewEntries([entry]);

    expect(screen.getAllByText(/^To /).map((text) => text.props.children)).toEqual(expected);
    expect(screen.getAllByText('1 entry')).toHaveLength(expected.length);
  });

  test('offers no Restore for a file with nothing new', async () => {
    await previewEntries([movement]);

    expect(screen.getByText('Nothing new')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('counts the skipped entries that differ from the diary', async () => {
    await previewEntries([{ ...movement, bristol: 7 }]);

    expect(screen.getByText('1 differs from what your diary keeps.')).toBeVisible();
  });

  test('quotes a note that the merge would replace', async () => {
    await previewEntries([{ ...movement, notes: 'File note', updatedAt: NOW }]);

    expect(screen.getByText('1 note won’t be kept')).toBeVisible();
    expect(screen.getByText('Stored note')).toBeVisible();
  });
});

test('the preview says that a second running food test arrives stopped', async () => {
  const services = await renderApp('/settings/backup', { foodTrials: [buildFoodTrial(TODAY)] });

  await pickFile(services, buildBackupText({ foodTrials: [buildFoodTrial(YESTERDAY)] }));

  expect(screen.getByText('1 food test arrives stopped')).toBeVisible();
});
