import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { Entry } from '@/domain/entry';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import { openToast } from '@/store/toastSlice';

export function DeleteEntryButton({ entry }: { entry: Entry }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const [writeRecords, { isError, reset }] = useWriteRecordsMutation();
  const { formatDayMessage } = useDateFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmDelete = useExclusiveAction(async () => {
    const { data: undoableChange } = await writeRecords({ deleted: { entries: [entry] } });
    if (undoableChange) {
      closeScreen();
      dispatch(
        openToast({
          kind: 'success',
          message: formatDayMessage('Entry deleted', entry.dayKey),
          undoableChange,
        }),
      );
    }
  });

  function closeDialog() {
    reset();
    setIsDialogOpen(false);
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete entry"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this entry?"
          message="It leaves your history and your counts. The day’s foods stay."
          confirmLabel="Delete"
          isDestructive
          errorMessage={isError ? SAVE_ERROR_MESSAGE : null}
          onConfirm={confirmDelete}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
