import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { SPACING } from '@/constants/layout';
import { BACKUP_PROMPT_DAY_COUNT, isBackupPromptDue } from '@/domain/transfer/backup/backupPrompt';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useSettings } from '@/hooks/useSettings';
import { useTodayKey } from '@/hooks/useTodayKey';
import { selectDataOnly } from '@/store/api';
import { useGetRecentDayKeysQuery } from '@/store/transfer/backupStatus';

export function BackupPromptCard() {
  const todayKey = useTodayKey();
  const [settings, updateSettings] = useSettings();
  const { data: dayKeys } = useGetRecentDayKeysQuery(undefined, {
    skip: !useIsActiveTab(),
    selectFromResult: selectDataOnly,
  });
  if (!dayKeys || !isBackupPromptDue(dayKeys, settings)) {
    return null;
  }
  return (
    <ListCard>
      <RowContent
        icon="archive-outline"
        title="Time for a backup?"
        description={`At least ${BACKUP_PROMPT_DAY_COUNT} days of your diary are only on this phone.`}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label="Not now"
          accessibilityHint="Hides the backup reminder"
          onPress={() =>
            updateSettings({ backupPromptDismissedOn: todayKey, backfilledDayCount: 0 })
          }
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
