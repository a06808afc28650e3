import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen, TabScrollView } from '@/components/navigation/TabScreen';
import { AppSection } from '@/components/settings/AppSection';
import { DataSection } from '@/components/settings/DataSection';
import { LoggingSection } from '@/components/settings/LoggingSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { RemindersSection } from '@/components/settings/RemindersSection';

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
