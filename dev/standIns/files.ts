import type { FileService, ShareResult } from '@/services/types';

const objectUrls: string[] = [];

function downloadText(fileName: string, text: string): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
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
  shareText: ({ fileName, text }) => downloadText(fileName, text),
  sharePdf: ({ fileName, html }) => downloadText(fileName.replace(/\.pdf$/, '.html'), html),

  async pickFile(maxByteCount) {
    const file = await promptForFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxByteCount
      ? { status: 'tooLarge', fileName: file.name }
      : { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  deleteCachedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
