import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../support/diaryFiles';
import { buildCheckin, buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pickFile } from '../support/transferActions';
import { pressButton } from '../support/userActions';

const storedDiary = {
  entries: [buildNoPoopEntry(TODAY)],
  checkins: [],
  settings: { lastBackupAt: null },
};
const fileDiary = { entries: [buildMovement(TODAY)], checkins: [buildCheckin(TODAY)] };
const backupText = buildBackupText(fileDiary);

test.each([
  ['This file is cut off or damaged', backupText.slice(0, -20)],
  ['save it as “CSV UTF-8”', Buffer.from('date,type,notes\n2026-03-25,4,café noir', 'latin1')],
])('a bad file shows "%s" and changes nothing', async (expected, content) => {
  const services = await renderApp('/settings/backup', storedDiary);

  await pickFile(services, content);

  expect(screen.getByText(expected, { exact: false })).toBeVisible();
  expect(screen.getByText('Your diary is unchanged')).toBeVisible();
  expect(services.database.tables).toMatchObject(storedDiary);
});

test('an oversized file is refused', async () => {
  const { database, files } = await renderApp('/settings/backup', storedDiary);
  files.pickFile.mockResolvedValueOnce({ status: 'tooLarge', fileName: 'video.mp4' });

  await pressButton('Restore a backup');

  expect(files.pickFile).toHaveBeenCalledWith(67 * 1024 * 1024);
  expect(screen.getByText(/^This file is over 50 MB/)).toBeVisible();
  expect(database.tables).toMatchObject(storedDiary);
});

test('a file that the picker cannot read is reported', async () => {
  const { files } = await renderApp();
  files.pickFile.mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Restore a backup');

  expect(screen.getByText('Could not open the file, try again')).toBeVisible();
});

test('another file can be chosen after a bad one', async () => {
  const services = await renderApp();
  services.files.pickFile.mockResolvedValueOnce({ status: 'tooLarge', fileName: 'video.mp4' });
  await pressButton('Restore a backup');

  await pickFile(services, backupText, 'Choose another file');

  expect(screen.getByText('Ready to restore')).toBeVisible();
});

describe('a write that fails halfway', () => {
  async function failRestore() {
    const services = await renderApp('/settings/backup', storedDiary);
    await pickFile(services, backupText);
    // The no-poop entry is deleted and the entries are saved; the check-ins fail.
    services.database.failNextWrite({ skipCount: 2 });
    await pressButton('Restore');
    return services;
  }

  test('leaves the diary unchanged', async () => {
    const { database } = await failRestore();

    expect(screen.getByText('Could not save, try again')).toBeVisible();
    expect(database.tables).toMatchObject(storedDiary);
  });

  test('can be retried', async () => {
    const { database } = await failRestore();

    await pressButton('Retry');

    expect(screen.getByText('Restore complete')).toBeVisible();
    expect(database.tables).toMatchObject(fileDiary);
  });
});
