import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { deviceFiles } from '@/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createFile(text: string, ...pathSegments) {
  const file = new File(...pathSegments, 'diary.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function createInboxCopy() {
  return createFile('abc', Paths.document.parentDirectory, 'tmp', 'app.fennel.diary-Inbox');
}

function mockPickedFile(text: string) {
  const cachedCopy = createFile(text, Paths.cache, 'DocumentPicker');
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'diary.csv', uri: cachedCopy.uri, size: text.length }],
  });
  return cachedCopy;
}

test('reads a picked file at the size limit', async () => {
  mockPickedFile('abc');

  const { bytes } = await deviceFiles.pickFile(3);

  expect([...bytes]).toEqual([97, 98, 99]);
});

test('refuses a picked file over the size limit', async () => {
  mockPickedFile('abcd');

  expect(await deviceFiles.pickFile(3)).toEqual({ status: 'tooLarge', fileName: 'diary.csv' });
});

test.each(['abc', 'abcd'])('deletes both copies of the picked file %j', async (text) => {
  const copies = [mockPickedFile(text), createInboxCopy()];

  await deviceFiles.pickFile(3);

  expect(copies.map((copy) => copy.exists)).toEqual([false, false]);
});

test('deleting the cached files includes the copy that the system picker made', () => {
  const inboxCopy = createInboxCopy();

  deviceFiles.deleteCachedFiles();

  expect(inboxCopy.exists).toBe(false);
});
