import type { FileService, ShareResult } from '@/services/types';

const fileNamesByUrl = new Map<string, string>();

function createFileUrl(fileName: string, text: string): string {
  const url = URL.createObjectURL(new Blob([text]));
  fileNamesByUrl.set(url, fileName);
  return url;
}

function downloadFile(url: string): Promise<ShareResult> {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileNamesByUrl.get(url),
  }).click();
  return Promise.resolve('opened');
}

function promptForFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserFiles: FileService = {
  shareText: ({ fileName, text }) => downloadFile(createFileUrl(fileName, text)),
  printPdf: ({ fileName, html }) =>
    Promise.resolve(createFileUrl(fileName.replace('.pdf', '.html'), html)),
  sharePdf: downloadFile,

  async pickFile(maxByteCount) {
    const file = await promptForFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxByteCount
      ? { status: 'tooLarge', fileName: file.name }
      : { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  deleteCachedFiles() {
    fileNamesByUrl.forEach((_fileName, url) => URL.revokeObjectURL(url));
    fileNamesByUrl.clear();
  },

  // The files are only in the memory of the page.
  deleteExpiredExports: () => undefined,
};
