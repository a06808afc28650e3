import { StyleSheet, View } from 'react-native';

import { CompletenessBar } from '@/components/insights/CompletenessBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { NUDGE_DAY_COUNT } from '@/domain/insights/completeness';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useTodayKey } from '@/hooks/useTodayKey';
import { openDietSheet } from '@/store/diary/dietSheetSlice';
import { useGetNudgeQuery } from '@/store/insights/insightsApi';
import { selectSettings, useUpdateSettingsMutation } from '@/store/settingsApi';
import { openToast } from '@/store/toastSlice';

export function CompletenessNudge() {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  const { formatRelativeDate } = useDateFormatter();
  const isActiveTab = useIsActiveTab();
  const isDismissed = useAppSelector(selectSettings).nudgeDismissedOn === todayKey;
  const { data: nudge } = useGetNudgeQuery(todayKey, { skip: !isActiveTab || isDismissed });
  const [updateSettings] = useUpdateSettingsMutation();

  const dismissNudge = useExclusiveAction(async () => {
    const { error } = await updateSettings({ nudgeDismissedOn: todayKey });
    if (error) {
      dispatch(openToast({ kind: 'error', message: SAVE_ERROR_MESSAGE }));
    }
  });

  if (!nudge || isDismissed) {
    return null;
  }
  return (
    <Card label={`Last ${NUDGE_DAY_COUNT} days`}>
      <CompletenessBar completeness={nudge} />
      <AppText variant="detail" color="foregroundMuted">
        {formatRelativeDate(nudge.dayKey, 'full')} has no foods yet. Each day you add makes Insights
        more reliable.
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="pill"
          label="Fill in foods"
          onPress={() => dispatch(openDietSheet(nudge.dayKey))}
        />
        <Button variant="text" label="Not today" onPress={dismissNudge} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
});
