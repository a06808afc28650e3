import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SPACING } from '@/constants/layout';
import type { Entry } from '@/domain/entry';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useDateFormatter } from '@/hooks/useDevice';
import { useCloseScreen } from '@/hooks/useScreen';
import { openToast } from '@/store/toastSlice';

export function DeleteEntryButton({ entry, isDisabled }: { entry: Entry; isDisabled: boolean }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();

  const { formatDayMessage } = useDateFormatter();

  const { openDialog, dialogProps } = useConfirmedWrite(
    () => ({ deleted: { entries: [entry] } }),
    (undoableChange) => {
      closeScreen();
      const message = formatDayMessage('Entry deleted', entry.dayKey);
      dispatch(openToast({ kind: 'success', message, undoableChange }));
    },
  );

  return (
    <>
      <Button
        variant="destructive"
        label="Delete"
        aria-label="Delete entry"
        disabled={isDisabled}
        style={styles.button}
        onPress={openDialog}
      />
      {dialogProps && (
        <ConfirmDialog
          {...dialogProps}
          title="Delete this entry?"
          message="It is removed from your history and your counts. The day’s foods stay."
          confirmLabel="Delete"
          isDestructive
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xl },
});
