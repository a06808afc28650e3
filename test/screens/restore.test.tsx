import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../support/diaryFiles';
import { buildCheckin, buildMovement, buildNoPoopEntry } from '../support/factories';
import { NOW, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { blockDatabase, pickFile } from '../support/transferActions';
import { flushUpdates, pressButton } from '../support/userActions';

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

  expect(screen.getByText('Settings from the backup')).toBeVisible();
  expect(services.notifications.listPendingReminders()).toHaveLength(1);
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

test.each([
  ['Apr 3, 2026, Day first', '2026-04-03'],
  ['Mar 4, 2026, Month first', '2026-03-04'],
])('the answer "%s" imports 03/04/2026 as %s', async (answer, expected) => {
  const services = await renderApp('/settings/backup');
  await pickFile(services, 'date,type\n03/04/2026,4', 'Import a CSV');

  await pressButton(answer);
  await pressButton('Restore');

  expect(services.database.tables.entries).toMatchObject([{ dayKey: expected }]);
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

  test('names the columns, foods and rows that are left out', async () => {
    const services = await renderApp('/settings/backup');

    await pickFile(
      services,
      'date,type,foods,Mood\n2026-03-25,4,Kimchi,ok\n2026-03-26,,,',
      'Import a CSV',
    );

    expect(screen.getByText('Mood')).toBeVisible();
    expect(screen.getByText('Kimchi')).toBeVisible();
    expect(screen.getByText('1 row with nothing to import')).toBeVisible();
  });
});
