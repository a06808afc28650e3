import { useEffect } from 'react';

import { Spinner } from '@/components/ui/QueryPlaceholder';
import { useAppDispatch } from '@/hooks/useAppStore';
import { readImportFile } from '@/store/transfer/importThunks';

import { ImportStatusCard } from './ImportStatusCard';

/** Starts the parse on mount, so that it blocks neither the navigation nor the lock screen. */
export function ReadingStep() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(readImportFile());
  }, [dispatch]);

  return (
    <ImportStatusCard
      icon="search-outline"
      title="Reading the file"
      message="A long diary can take a few seconds."
    >
      <Spinner label="Reading" size="large" />
    </ImportStatusCard>
  );
}
