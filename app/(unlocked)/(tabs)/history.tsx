import { HistoryList } from '@/components/history/HistoryList';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function HistoryRoute() {
  return (
    <TabScreen>
      <HistoryList header={<TabHeader title="History" />} />
    </TabScreen>
  );
}
