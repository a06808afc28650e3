import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { selectIsLocked } from '@/store/lock/lockSlice';
import { openToast } from '@/store/toastSlice';
import { clearImport, selectImportStep } from '@/store/transfer/importSlice';

/** Blocks Back during the write, and drops the picked file on any unmount other than a relock. */
export function useImportExitGuard(): void {
  const store = useAppStore();
  const isWriting = useAppSelector((state) => selectImportStep(state)?.status === 'writing');

  usePreventRemove(isWriting, () => {
    store.dispatch(openToast({ kind: 'info', message: 'Still restoring, one moment' }));
  });

  useEffect(
    () => () => {
      if (!selectIsLocked(store.getState())) {
        store.dispatch(clearImport());
      }
    },
    [store],
  );
}
