import { useState } from 'react';

import type { FileKind } from '@/domain/transfer/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction, useWriteAction } from '@/hooks/useExclusiveAction';
import { openToast } from '@/store/toastSlice';
import { pickImportFile } from '@/store/transfer/importReadThunks';
import { selectUndoableImport } from '@/store/transfer/importSlice';
import { undoImport } from '@/store/transfer/importWriteThunks';
import type { ImportResult } from '@/usecases/diaryTransfer';

/** A CSV is imported and a backup is restored, on every screen of the flow. */
export const IMPORT_WORDING = {
  csv: {
    title: 'Import a CSV',
    busy: 'Importing',
    complete: 'Import complete',
    failed: 'Nothing was imported.',
    undo: 'Undo import',
    undone: 'Import undone',
  },
  backup: {
    title: 'Restore a backup',
    busy: 'Restoring',
    complete: 'Restore complete',
    failed: 'Nothing was restored.',
    undo: 'Undo restore',
    undone: 'Restore undone',
  },
} satisfies Record<FileKind, Record<string, string>>;

/** Returns a handler that opens the system picker. `PendingRoute` shows the picked file. */
export function usePickImportFile(expectedKind: FileKind): () => void {
  const dispatch = useAppDispatch();
  return useExclusiveAction(
    () => dispatch(pickImportFile(expectedKind)),
    () => dispatch(openToast({ kind: 'error', message: 'Could not open the file, try again' })),
  );
}

/** Returns the label and the handler of "Undo import", or null if there is nothing to undo. */
export function useUndoImport(onUndone?: () => void) {
  const dispatch = useAppDispatch();
  const result = useAppSelector(selectUndoableImport);
  const [isUndoing, setIsUndoing] = useState(false);

  const runUndo = useWriteAction(async (undoneImport: ImportResult) => {
    setIsUndoing(true);
    const outcome = await dispatch(undoImport(undoneImport)).finally(() => setIsUndoing(false));
    dispatch(
      openToast(
        outcome === 'reverted'
          ? { kind: 'success', message: IMPORT_WORDING[undoneImport.kind].undone }
          : { kind: 'info', message: 'Your diary has changed since, so this can’t be undone' },
      ),
    );
    onUndone?.();
  });

  return (
    result && {
      label: isUndoing ? 'Undoing…' : IMPORT_WORDING[result.kind].undo,
      onPress: () => runUndo(result),
    }
  );
}
