import { useState } from 'react';

import { FILE_ERROR_MESSAGE, SHARING_UNAVAILABLE_MESSAGE } from '@/constants/messages';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { ExportResult, ExportThunk } from '@/store/transfer/exportThunks';

export type ExportOutcome = ExportResult | 'failed';

/** Returns null unless `outcome` is a failure to create or to share the file. */
export function getExportErrorMessage(outcome: ExportOutcome): string | null {
  if (outcome === 'unavailable') {
    return SHARING_UNAVAILABLE_MESSAGE;
  }
  return outcome === 'failed' ? FILE_ERROR_MESSAGE : null;
}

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
