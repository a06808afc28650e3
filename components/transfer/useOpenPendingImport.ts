import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectImportFileName } from '@/store/transfer/importSlice';

/** Opens the restore screen when a file is picked, and again after an unlock. */
export function useOpenPendingImport(): void {
  const fileName = useAppSelector(selectImportFileName);

  useEffect(() => {
    if (fileName !== undefined) {
      router.navigate('/restore');
    }
  }, [fileName]);
}
