import { DAY_CONFLICT_MESSAGES, SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRevertEntryChangeMutation } from '@/store/diary/diaryApi';
import { closeDietSheet } from '@/store/diary/dietSheetSlice';
import type { EntryChange } from '@/store/diary/entryWrites';
import { openToast } from '@/store/toastSlice';

export function useUndoEntryChange(): (change: EntryChange) => void {
  const dispatch = useAppDispatch();
  const [revertEntryChange] = useRevertEntryChangeMutation();

  return useExclusiveAction(async (change: EntryChange) => {
    const { data: conflict, error } = await revertEntryChange(change);
    if (error) {
      dispatch(openToast({ kind: 'error', message: SAVE_ERROR_MESSAGE, undoableChange: change }));
    } else if (conflict) {
      dispatch(
        openToast({ kind: 'info', message: `That day ${DAY_CONFLICT_MESSAGES[conflict.reason]}` }),
      );
    } else if (change.savedEntry) {
      dispatch(closeDietSheet());
      dispatch(openToast({ kind: 'success', message: 'Entry removed' }));
    } else {
      dispatch(openToast({ kind: 'success', message: 'Entry restored' }));
    }
  });
}
