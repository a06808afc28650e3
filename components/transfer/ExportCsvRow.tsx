import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openToast } from '@/store/toastSlice';
import { shareCsv, type CsvKind } from '@/store/transfer/exportThunks';

import { EXPORT_ERROR_MESSAGES, useFileExport } from './useFileExport';

const ROW_CONTENTS = {
  entries: { icon: 'share-outline', title: 'Export CSV', description: 'One row for each entry' },
  days: { icon: 'grid-outline', title: 'Export days', description: 'One row for each day' },
} as const;

export function ExportCsvRow({ kind }: { kind: CsvKind }) {
  const dispatch = useAppDispatch();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  const { isExporting, startExport } = useFileExport((outcome) => {
    setIsWarningOpen(outcome === 'emptyDiary');
    const message = EXPORT_ERROR_MESSAGES[outcome];
    if (message !== undefined) {
      dispatch(openToast({ kind: 'error', message }));
    }
  });

  function exportEmptyFile() {
    setIsWarningOpen(false);
    startExport(shareCsv(kind, { allowsEmptyFile: true }));
  }

  return (
    <>
      <ListRow
        {...ROW_CONTENTS[kind]}
        value={isExporting ? 'Preparing…' : undefined}
        onPress={() => startExport(shareCsv(kind))}
      />
      {isWarningOpen && (
        <ConfirmDialog
          title={`No ${kind} to export`}
          message={`Your diary has no ${kind} yet, so the file will hold only the column names.`}
          confirmLabel="Export anyway"
          onConfirm={exportEmptyFile}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
