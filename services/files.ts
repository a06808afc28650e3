import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/timestamps';

import type { FileService, PickResult, ShareResult } from './types';

const EXPORT_DIRECTORY = 'Exports';
/** expo-print writes here, and leaves its file behind if printing fails. */
const PRINT_DIRECTORY = 'Print';
/** expo-document-picker writes here. */
const PICKER_DIRECTORY = 'DocumentPicker';
const EXPORT_LIFETIME_MS = 10 * MS_PER_MINUTE;

const SHARE_OPTIONS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** In points. Only iOS uses them; Android takes the margins from the `@page` rule of the HTML. */
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function listCacheDirectories(names: string[]): Directory[] {
  return names.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists);
}

function createExportFile(fileName: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** The file stays in the cache, because an Android receiver can read it after the sheet closes. */
async function shareFile(uri: string, type: keyof typeof SHARE_OPTIONS): Promise<ShareResult> {
  if (!(await isAvailableAsync())) {
    return 'unavailable';
  }
  await shareAsync(uri, SHARE_OPTIONS[type]);
  return 'opened';
}

/** The iOS picker leaves its own copy of a picked file in `tmp/<bundle id>-Inbox`. */
function deletePickerInbox(): void {
  if (Platform.OS !== 'ios') {
    return;
  }
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (temporaryDirectory.exists) {
    temporaryDirectory
      .list()
      .filter((item) => item.name.endsWith('-Inbox'))
      .forEach((item) => item.delete());
  }
}

async function readAsset(asset: DocumentPickerAsset, maxByteCount: number): Promise<PickResult> {
  const fileName = asset.name;
  if ((asset.size ?? 0) > maxByteCount) {
    return { status: 'tooLarge', fileName };
  }
  // An Android provider may report no size, so the length is checked again.
  const bytes = await new File(asset.uri).bytes();
  return bytes.length > maxByteCount
    ? { status: 'tooLarge', fileName }
    : { status: 'picked', fileName, bytes };
}

export const deviceFiles: FileService = {
  async shareText({ fileName, type, text }) {
    const file = createExportFile(fileName);
    file.write(text);
    return shareFile(file.uri, type);
  },

  async printPdf({ fileName, html }) {
    // A fixed textZoom keeps Android's font size setting from changing the page breaks.
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS, textZoom: 100 });
    const file = createExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },

  sharePdf: (uri) => shareFile(uri, 'pdf'),

  async pickFile(maxByteCount) {
    // Android would copy the file on the UI thread, before its size is known.
    const copyToCacheDirectory = Platform.OS === 'ios';
    // Android providers report inconsistent MIME types for CSV, so a filter would disable files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    const asset = assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    try {
      return await readAsset(asset, maxByteCount);
    } finally {
      // Without a copy, `asset.uri` is the user's own document.
      if (copyToCacheDirectory) {
        new File(asset.uri).delete();
        deletePickerInbox();
      }
    }
  },

  deleteCachedFiles() {
    listCacheDirectories([EXPORT_DIRECTORY, PRINT_DIRECTORY, PICKER_DIRECTORY]).forEach(
      (directory) => directory.delete(),
    );
    deletePickerInbox();
  },

  deleteExpiredExports(nowMs) {
    // The age is negative if the clock was set back.
    listCacheDirectories([EXPORT_DIRECTORY, PRINT_DIRECTORY])
      .flatMap((directory) => directory.list())
      .filter((item) => item instanceof File)
      .filter((file) => Math.abs(nowMs - (file.lastModified ?? 0)) >= EXPORT_LIFETIME_MS)
      .forEach((file) => file.delete());
  },
};
