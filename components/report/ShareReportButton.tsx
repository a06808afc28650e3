import { useState } from 'react';

import { useFileExport, type ExportOutcome } from '@/components/transfer/useFileExport';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FILE_ERROR_MESSAGE, SHARING_UNAVAILABLE_MESSAGE } from '@/constants/messages';
import type { DayRange } from '@/domain/days';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { shareReport } from '@/store/reportApi';

interface ShareReportButtonProps {
  range: DayRange;
  includesNotes: boolean;
}

export function ShareReportButton({ range, includesNotes }: ShareReportButtonProps) {
  const dateFormatter = useDateFormatter();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const { isExporting, startExport } = useFileExport(setOutcome);

  function startSharing() {
    setOutcome(null);
    startExport(shareReport({ range, includesNotes, dateFormatter }));
  }

  return (
    <>
      {outcome === 'unavailable' && <ErrorNotice message={SHARING_UNAVAILABLE_MESSAGE} />}
      {outcome === 'failed' && <ErrorNotice message={FILE_ERROR_MESSAGE} />}
      <Button
        icon={isExporting ? 'hourglass-outline' : 'share-outline'}
        label={isExporting ? 'Creating report…' : 'Create and share PDF'}
        aria-busy={isExporting}
        disabled={isExporting}
        onPress={startSharing}
      />
    </>
  );
}
