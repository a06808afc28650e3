import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBiometricMethod } from '@/components/lock/useBiometricMethod';
import { useDailyReminderTime } from '@/components/reminders/DailyReminderFields';
import { TimerReminderFields } from '@/components/reminders/TimerReminderFields';
import { ExportCsvRow } from '@/components/transfer/ExportCsvRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { FOOD_PROMPT_MODES, type FoodPromptMode } from '@/domain/settings';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { selectHasPattern, selectIsBiometricUnlockEnabled } from '@/store/lock/lockSlice';
import { selectSettings } from '@/store/settingsApi';

import { THEME_MODE_OPTIONS } from './AppearanceCards';
import { EraseDialog } from './EraseDialog';

export function PrivacySection() {
  const hasPattern = useAppSelector(selectHasPattern);
  const isBiometricUnlockEnabled = useAppSelector(selectIsBiometricUnlockEnabled);
  const { status, settingTitle } = useBiometricMethod();
  const biometricsSummary = `${settingTitle} is ${isBiometricUnlockEnabled ? 'on' : 'off'}`;
  return (
    <Section label="Privacy">
      <ListCard>
        <ListRow
          icon="keypad-outline"
          title="Pattern lock"
          description={hasPattern && status === 'available' ? biometricsSummary : undefined}
          value={hasPattern ? 'On' : 'Off'}
          onPress={() => router.navigate('/settings/pattern-lock')}
        />
      </ListCard>
    </Section>
  );
}

const FOOD_PROMPT_TITLE = 'Ask about foods';
const FOOD_PROMPT_LABELS: Record<FoodPromptMode, string> = {
  everyLog: 'After every log',
  daily: 'Once a day',
};

export function LoggingSection() {
  const [settings, updateSettings] = useSettings();
  return (
    <Section label="Logging">
      <ListCard>
        <View style={styles.foodPrompt}>
          <RowContent icon="restaurant-outline" title={FOOD_PROMPT_TITLE} />
          <SegmentedControl
            label={FOOD_PROMPT_TITLE}
            values={FOOD_PROMPT_MODES}
            selectedValue={settings.foodPromptMode}
            getLabel={(mode) => FOOD_PROMPT_LABELS[mode]}
            onChange={(foodPromptMode) => updateSettings({ foodPromptMode })}
          />
        </View>
      </ListCard>
    </Section>
  );
}

export function RemindersSection() {
  const { openAppSettings, openExactAlarmSettings } = useServices().systemSettings;
  const { formatTime } = useDateFormatter();
  const { dailyReminderOn } = useAppSelector(selectSettings);
  const isDenied = useAppSelector((state) => state.notification.permission === 'denied');
  const reminderTime = useDailyReminderTime();

  return (
    <Section label="Reminders">
      <ListCard>
        <TimerReminderFields />
        <ListRow
          icon="notifications-outline"
          title="Daily reminder"
          value={dailyReminderOn ? formatTime(reminderTime) : 'Off'}
          onPress={() => router.navigate('/settings/daily-reminder')}
        />
        {isDenied && (
          <ListRow
            icon="notifications-off-outline"
            title="Allow notifications"
            description="Reminders are off until you allow them in your phone’s settings."
            onPress={openAppSettings}
          />
        )}
        {openExactAlarmSettings && (
          <ListRow
            icon="alarm-outline"
            title="On-time reminders"
            description="Allow “Alarms & reminders” for Fennel, or a reminder can come minutes late."
            onPress={openExactAlarmSettings}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function DataSection() {
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <Section label="Your data">
      <ListCard>
        <ListRow
          icon="medkit-outline"
          title="Medicines and supplements"
          onPress={() => router.navigate('/settings/medicines')}
        />
        <ListRow
          icon="document-text-outline"
          title="Report for your doctor"
          onPress={() => router.navigate('/settings/report')}
        />
        <ExportCsvRow kind="entries" />
        <ExportCsvRow kind="days" />
        <ListRow
          icon="archive-outline"
          title="Back up and restore"
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          icon="trash-outline"
          title="Erase all data"
          isDestructive
          onPress={() => setIsEraseDialogOpen(true)}
        />
      </ListCard>
      {isEraseDialogOpen && (
        <EraseDialog
          onErased={() => router.navigate('/')}
          onCancel={() => setIsEraseDialogOpen(false)}
        />
      )}
    </Section>
  );
}

export function AppSection() {
  const { themeMode } = useAppSelector(selectSettings);
  return (
    <Section label="App">
      <ListCard>
        <ListRow
          icon="color-palette-outline"
          title="Appearance"
          value={THEME_MODE_OPTIONS[themeMode].label}
          onPress={() => router.navigate('/settings/appearance')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          onPress={() => router.navigate('/settings/about')}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  foodPrompt: { paddingBottom: SPACING.md },
});
