import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { openToast } from '@/store/toastSlice';
import { pickImportFile } from '@/store/transfer/importThunks';

/** Returns a handler that opens the system picker. `useOpenPendingImport` shows the picked file. */
export function usePickImportFile(): () => void {
  const dispatch = useAppDispatch();
  return useExclusiveAction(
    () => dispatch(pickImportFile()),
    () => dispatch(openToast({ kind: 'error', message: 'Could not open the file, try again' })),
  );
}
