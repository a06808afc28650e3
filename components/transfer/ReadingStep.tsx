import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
import { readImportFile } from '@/store/transfer/importThunks';

import { ImportStatusCard } from './ImportStatusCard';

/** Starts the parse on mount, so that it blocks neither the navigation nor the lock screen. */
export function ReadingStep() {
  const dispatch = useAppDispatch();
  const { colors } = useAppTheme();

  useEffect(() => {
    void dispatch(readImportFile());
  }, [dispatch]);

  return (
    <ImportStatusCard
      icon="search-outline"
      title="Reading the file"
      message="A long diary can take a few seconds."
    >
      <ActivityIndicator aria-label="Reading" size="large" color={colors.accent} />
    </ImportStatusCard>
  );
}
