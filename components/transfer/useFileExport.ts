import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { ExportResult, ExportThunk } from '@/store/transfer/exportThunks';

export type ExportOutcome = ExportResult | 'failed';

export const EXPORT_ERROR_MESSAGES: Partial<Record<ExportOutcome, string>> = {
  unavailable: 'Sharing isn’t available on this phone',
  failed: 'Could not create the file, try again',
};

/** Runs one export at a time. `onSettled` receives its result, or `failed` if it rejects. */
export function useFileExport(onSettled: (outcome: ExportOutcome) => void) {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  const startExport = useExclusiveAction(async (exportThunk: ExportThunk) => {
    setIsExporting(true);
    const outcome = await dispatch(exportThunk).catch(() => 'failed' as const);
    setIsExporting(false);
    onSettled(outcome);
  });

  return { isExporting, startExport };
}
