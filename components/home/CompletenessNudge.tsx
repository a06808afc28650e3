import { StyleSheet, View } from 'react-native';

import { CompletenessBar } from '@/components/insights/CompletenessBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { NUDGE_DAY_COUNT, type Nudge } from '@/domain/insights/completeness';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useSettings } from '@/hooks/useSettings';
import { openDietSheet } from '@/store/draftSlice';

export function CompletenessNudge({ nudge }: { nudge: Nudge }) {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  const { formatRelativeDate } = useDateFormatter();
  const [settings, updateSettings] = useSettings();

  if (settings.nudgeDismissedOn === todayKey) {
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
