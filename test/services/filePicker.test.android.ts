import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deviceFiles } from '@/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const DOCUMENT_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fdiary.csv';

const readBytes = jest.spyOn(File.prototype, 'bytes');
const deleteFile = jest.spyOn(File.prototype, 'delete');

function mockPickedDocument(text: string, size: number | null = text.length) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'diary.csv', uri: DOCUMENT_URI, size }] });
  readBytes.mockResolvedValue(new TextEncoder().encode(text));
}

test('reads the document at its own URI, without a copy', async () => {
  mockPickedDocument('abc');

  const { bytes } = await deviceFiles.pickFile(3);

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect(readBytes.mock.contexts[0].uri).toBe(DOCUMENT_URI);
  expect([...bytes]).toEqual([97, 98, 99]);
});

test('does not read a document over the size limit', async () => {
  mockPickedDocument('abcd');

  expect(await deviceFiles.pickFile(3)).toEqual({ status: 'tooLarge', fileName: 'diary.csv' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses a document over the size limit whose provider reports no size', async () => {
  mockPickedDocument('abcd', null);

  expect(await deviceFiles.pickFile(3)).toEqual({ status: 'tooLarge', fileName: 'diary.csv' });
});

test.each(['abc', 'abcd'])('never deletes the document %j', async (text) => {
  mockPickedDocument(text);

  await deviceFiles.pickFile(3);

  expect(deleteFile).not.toHaveBeenCalled();
});
