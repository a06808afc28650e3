import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen, TabScrollView } from '@/components/navigation/TabScreen';
import {
  AppSection,
  DataSection,
  LoggingSection,
  PrivacySection,
  RemindersSection,
} from '@/components/settings/SettingsSections';

export default function SettingsRoute() {
  return (
    <TabScreen>
      <TabScrollView>
        <TabHeader title="Settings" />
        <PrivacySection />
        <LoggingSection />
        <RemindersSection />
        <DataSection />
        <AppSection />
      </TabScrollView>
    </TabScreen>
  );
}
