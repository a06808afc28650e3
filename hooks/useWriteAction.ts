import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { openToast } from '@/store/toastSlice';

import { useAppDispatch } from './useAppStore';
import { useExclusiveAction } from './useExclusiveAction';

/** Like `useExclusiveAction`, with a rejection shown as the save-error toast. */
export function useWriteAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => void {
  const dispatch = useAppDispatch();
  return useExclusiveAction(action, () =>
    dispatch(openToast({ kind: 'error', message: SAVE_ERROR_MESSAGE })),
  );
}
