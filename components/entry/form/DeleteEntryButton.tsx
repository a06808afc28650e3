import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { Entry } from '@/domain/entry';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useDeleteEntryMutation } from '@/store/diary/diaryApi';
import { openToast } from '@/store/toastSlice';

export function DeleteEntryButton({ entry }: { entry: Entry }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const [deleteEntry, { isError, reset }] = useDeleteEntryMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmDelete = useExclusiveAction(async () => {
    const { error } = await deleteEntry(entry.id);
    if (!error) {
      closeScreen();
      const undoableChange = { savedEntry: null, deletedEntry: entry };
      dispatch(openToast({ kind: 'success', message: 'Entry deleted', undoableChange }));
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
