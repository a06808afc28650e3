import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { SPACING } from '@/constants/layout';
import { isBackupPromptDue } from '@/domain/settings';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useExclusiveAction';
import { selectSettings, useResetBackupPromptMutation } from '@/store/settingsApi';

export function BackupPromptCard({ dayCount }: { dayCount: number }) {
  const settings = useAppSelector(selectSettings);
  const [resetBackupPrompt] = useResetBackupPromptMutation();
  const dismissPrompt = useWriteAction(async () => {
    await resetBackupPrompt({ isBackupSaved: false }).unwrap();
  });

  if (!isBackupPromptDue(dayCount, settings)) {
    return null;
  }
  return (
    <ListCard>
      <RowContent
        icon="archive-outline"
        title="Time for a backup?"
        description={`Your diary has grown by ${formatCount(dayCount - settings.backupDayCount, 'day')}. A backup keeps them if you lose this phone.`}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label="Not now"
          accessibilityHint="Hides the backup reminder"
          onPress={dismissPrompt}
        />
        <Button
          variant="text"
          label="Back up"
          onPress={() => router.navigate('/settings/backup')}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
  },
});
