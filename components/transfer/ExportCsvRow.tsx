import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { FILE_ERROR_MESSAGE, SHARING_UNAVAILABLE_MESSAGE } from '@/constants/messages';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openToast } from '@/store/toastSlice';
import { shareCsv } from '@/store/transfer/exportThunks';

import { useFileExport } from './useFileExport';

export function ExportCsvRow() {
  const dispatch = useAppDispatch();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  const { isExporting, startExport } = useFileExport((outcome) => {
    if (outcome === 'emptyDiary') {
      setIsWarningOpen(true);
    } else if (outcome === 'unavailable') {
      dispatch(openToast({ kind: 'error', message: SHARING_UNAVAILABLE_MESSAGE }));
    } else if (outcome === 'failed') {
      dispatch(openToast({ kind: 'error', message: FILE_ERROR_MESSAGE }));
    }
  });

  function exportEmptyFile() {
    setIsWarningOpen(false);
    startExport(shareCsv({ allowsEmptyFile: true }));
  }

  return (
    <>
      <ListRow
        icon="share-outline"
        title="Export CSV"
        value={isExporting ? 'Preparing…' : undefined}
        onPress={() => startExport(shareCsv())}
      />
      {isWarningOpen && (
        <ConfirmDialog
          title="No entries to export"
          message="Your diary has no entries yet, so the file will hold only the column names."
          confirmLabel="Export anyway"
          onConfirm={exportEmptyFile}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
