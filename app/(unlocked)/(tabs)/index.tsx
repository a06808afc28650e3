import { QuickLogButtons } from '@/components/home/QuickLogButtons';
import { RecentActivity } from '@/components/home/RecentActivity';
import { Shortcuts } from '@/components/home/Shortcuts';
import { LockNowButton } from '@/components/lock/LockTriggers';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen, TabScrollView } from '@/components/navigation/TabScreen';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';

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
        <Shortcuts />

        <RecentActivity />
      </TabScrollView>
    </TabScreen>
  );
}
