import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(),
}));

const CSV_FILE = { fileName: 'diary.csv', type: 'csv', text: 'id,kind' };

function createCachedFile(directoryName: string, text: string) {
  const file = new File(Paths.cache, directoryName, 'temporary');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares text under its file name and type', async () => {
  await deviceFiles.shareText(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/diary\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a second export on one day replaces the first', async () => {
  await deviceFiles.shareText(CSV_FILE);

  await deviceFiles.shareText({ ...CSV_FILE, text: 'id' });

  expect(await getSharedFile().text()).toBe('id');
});

test('keeps the file when sharing is unavailable', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);

  const result = await deviceFiles.shareText({ ...CSV_FILE, fileName: 'unshared.csv' });

  expect(result).toBe('unavailable');
  expect(new File(Paths.cache, 'Exports', 'unshared.csv').exists).toBe(true);
});

test('shares the printed PDF under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: createCachedFile('Print', '%PDF').uri });

  await deviceFiles.sharePdf(
    await deviceFiles.printPdf({ fileName: 'report.pdf', html: '<p>Report</p>' }),
  );

  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

test('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile(3)).toEqual({ status: 'cancelled' });
});

test.each(['Exports', 'DocumentPicker', 'Print'])('deletes cached files in %s', (directoryName) => {
  const file = createCachedFile(directoryName, 'private');

  deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

test.each([
  [599_999, true],
  [600_000, false],
  [-600_000, false],
])('an export of age %i ms exists after the expiry check: %s', (ageMs, expected) => {
  const file = createCachedFile('Exports', 'private');

  deviceFiles.deleteExpiredExports(file.lastModified + ageMs);

  expect(file.exists).toBe(expected);
});

test('the expiry check deletes the file of a failed print', () => {
  const file = createCachedFile('Print', 'private');

  deviceFiles.deleteExpiredExports(file.lastModified + 600_000);

  expect(file.exists).toBe(false);
});

test('the expiry check accepts a cache without exports', () => {
  deviceFiles.deleteCachedFiles();

  expect(() => deviceFiles.deleteExpiredExports(0)).not.toThrow();
});
