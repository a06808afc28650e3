import { File, Paths } from 'expo-file-system';

import { deviceFiles } from '@/services/files';

test('deletes the copy that the system picker made', () => {
  const file = new File(
    Paths.document.parentDirectory,
    'tmp',
    'app.fennel.diary-Inbox',
    'diary.csv',
  );
  file.create({ intermediates: true });

  deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});
