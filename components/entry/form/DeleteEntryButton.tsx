import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SPACING } from '@/constants/layout';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { Entry } from '@/domain/entry';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useCloseScreen } from '@/hooks/useScreen';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import { openToast } from '@/store/toastSlice';

export function DeleteEntryButton({ entry, isDisabled }: { entry: Entry; isDisabled: boolean }) {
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
        label="Delete"
        aria-label="Delete entry"
        disabled={isDisabled}
        style={styles.button}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this entry?"
          message="It is removed from your history and your counts. The day’s foods stay."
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

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xl },
});
