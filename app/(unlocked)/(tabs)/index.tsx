import { BackupPromptCard } from '@/components/home/BackupPromptCard';
import { QuickLogButtons } from '@/components/home/QuickLogButtons';
import { RecentActivity } from '@/components/home/RecentActivity';
import { ShortcutCard } from '@/components/home/ShortcutCard';
import { TimerShortcut } from '@/components/home/TimerShortcut';
import { LockNowButton } from '@/components/lock/LockTriggers';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen, TabScrollView } from '@/components/navigation/TabScreen';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTodayKey } from '@/hooks/useTodayKey';

export default function HomeRoute() {
  const todayKey = useTodayKey();
  const { formatDate } = useDateFormatter();
  return (
    <TabScreen>
      <TabScrollView>
        <TabHeader title="Today" caption={formatDate(todayKey, 'full')}>
          <LockNowButton />
        </TabHeader>
        <QuickLogButtons />
        <TwoColumnGrid>
          <ShortcutCard icon="create-outline" label="Detailed log" href="/entry/new" />
          <TimerShortcut />
        </TwoColumnGrid>
        <RecentActivity />
        <BackupPromptCard />
      </TabScrollView>
    </TabScreen>
  );
}
