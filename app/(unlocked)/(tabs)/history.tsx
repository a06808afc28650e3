import { HistoryCalendar } from '@/components/history/calendar/HistoryCalendar';
import { HistoryHeader } from '@/components/history/HistoryHeader';
import { HistoryList } from '@/components/history/HistoryList';
import { useHistorySelection } from '@/components/history/useHistorySelection';
import { TabScreen, TabScrollView } from '@/components/navigation/TabScreen';

export default function HistoryRoute() {
  const { viewMode, setViewMode, selectedDayKey, setSelectedDayKey } = useHistorySelection();
  const header = <HistoryHeader viewMode={viewMode} onChangeViewMode={setViewMode} />;
  return (
    <TabScreen>
      {viewMode === 'list' ? (
        <HistoryList header={header} />
      ) : (
        <TabScrollView>
          {header}
          <HistoryCalendar selectedDayKey={selectedDayKey} onSelectDay={setSelectedDayKey} />
        </TabScrollView>
      )}
    </TabScreen>
  );
}
