import { pressButton } from './userActions';

export function buildPickResult(content: string | Uint8Array) {
  return { status: 'picked', fileName: 'my-diary', bytes: Buffer.from(content) };
}

/** Presses a button that opens the picker, which returns a file with `content`. */
export async function pickFile(
  { files },
  content: string | Uint8Array,
  buttonName = 'Restore a backup',
) {
  files.pickFile.mockResolvedValueOnce(buildPickResult(content));
  await pressButton(buttonName);
}

/** Blocks the database queue until the returned function is called. */
export function blockDatabase({ database }) {
  let unblockDatabase;
  const blockingTask = new Promise((resolve) => (unblockDatabase = resolve));
  database.runQuery(() => blockingTask);
  return unblockDatabase;
}
