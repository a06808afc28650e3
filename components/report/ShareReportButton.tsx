import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FILE_ERROR_MESSAGE, SHARING_UNAVAILABLE_MESSAGE } from '@/constants/messages';
import type { DayRange } from '@/domain/days';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { shareReport } from '@/store/report/shareReport';

interface ShareReportButtonProps {
  range: DayRange;
  includesNotes: boolean;
}

export function ShareReportButton({ range, includesNotes }: ShareReportButtonProps) {
  const dispatch = useAppDispatch();
  const dateFormatter = useDateFormatter();
  const [status, setStatus] = useState<'idle' | 'busy' | 'unavailable' | 'failed'>('idle');
  const isBusy = status === 'busy';

  const startSharing = useExclusiveAction(
    async () => {
      setStatus('busy');
      const result = await dispatch(shareReport({ range, includesNotes, dateFormatter }));
      setStatus(result === 'unavailable' ? result : 'idle');
    },
    () => setStatus('failed'),
  );

  return (
    <>
      {status === 'unavailable' && <ErrorNotice message={SHARING_UNAVAILABLE_MESSAGE} />}
      {status === 'failed' && <ErrorNotice message={FILE_ERROR_MESSAGE} />}
      <Button
        icon={isBusy ? 'hourglass-outline' : 'share-outline'}
        label={isBusy ? 'Creating report…' : 'Create and share PDF'}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={startSharing}
      />
    </>
  );
}
