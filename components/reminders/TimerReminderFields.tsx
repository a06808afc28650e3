import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { TIMER_THRESHOLDS_MIN } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';

export function TimerReminderFields() {
  const [settings, updateSettings] = useSettings();
  return (
    <View style={settings.remindersOn && styles.expanded}>
      <SwitchRow
        icon="timer-outline"
        title="Timer reminder"
        isOn={settings.remindersOn}
        onChange={(remindersOn) => updateSettings({ remindersOn })}
      />
      {settings.remindersOn && (
        <SegmentedControl
          label="Remind me after"
          values={TIMER_THRESHOLDS_MIN}
          selectedValue={settings.timerThresholdMin}
          getLabel={(minutes) => `${minutes} min`}
          onChange={(timerThresholdMin) => updateSettings({ timerThresholdMin })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: SPACING.md },
});
