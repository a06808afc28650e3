import { StyleSheet, View } from 'react-native';

import { CompletenessBar } from '@/components/insights/CompletenessBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { NUDGE_DAY_COUNT } from '@/domain/insights/completeness';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsActiveTab } from '@/hooks/useScreen';
import { useSettings } from '@/hooks/useSettings';
import { selectDataOnly } from '@/store/api';
import { openDietSheet } from '@/store/draftSlice';
import { useGetNudgeQuery } from '@/store/insightsApi';

export function CompletenessNudge() {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  const { formatRelativeDate } = useDateFormatter();
  const isActiveTab = useIsActiveTab();
  const [settings, updateSettings] = useSettings();
  const isDismissed = settings.nudgeDismissedOn === todayKey;
  const { data: nudge } = useGetNudgeQuery(todayKey, {
    skip: !isActiveTab || isDismissed,
    selectFromResult: selectDataOnly,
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
        <Button
          variant="text"
          label="Not today"
          onPress={() => updateSettings({ nudgeDismissedOn: todayKey })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
});
