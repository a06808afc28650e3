import { useState } from 'react';

import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { DiaryChange } from '@/domain/diary';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import type { DiaryWrite } from '@/usecases/diaryRecords';

import { useExclusiveAction } from './useExclusiveAction';

/** Holds the state of a `ConfirmDialog` whose confirm button writes. A failure keeps it open. */
export function useConfirmedWrite(
  createWrite: () => DiaryWrite,
  onWritten?: (change: DiaryChange) => void,
) {
  const [writeRecords, { isError, reset }] = useWriteRecordsMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const onConfirm = useExclusiveAction(async () => {
    const { data: change } = await writeRecords(createWrite());
    if (change) {
      onWritten?.(change);
    }
  });

  function onCancel() {
    reset();
    setIsDialogOpen(false);
  }

  return {
    openDialog: () => setIsDialogOpen(true),
    /** Null while the dialog is closed. */
    dialogProps: isDialogOpen
      ? { errorMessage: isError ? SAVE_ERROR_MESSAGE : null, onConfirm, onCancel }
      : null,
  };
}
