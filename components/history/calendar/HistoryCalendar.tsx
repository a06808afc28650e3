import { Card } from '@/components/ui/Card';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import type { DayKey } from '@/domain/days';
import { getDay } from '@/domain/diaryDay';
import { getMonthRange } from '@/domain/history/calendar';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetCalendarMonthQuery } from '@/store/historyApi';

import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { SelectedDay } from './SelectedDay';

interface HistoryCalendarProps {
  selectedDayKey: DayKey;
  onSelectDay: (dayKey: DayKey) => void;
}

/** The month that contains `selectedDayKey`, with that day below it. */
export function HistoryCalendar({ selectedDayKey, onSelectDay }: HistoryCalendarProps) {
  const todayKey = useTodayKey();
  const month = getMonthRange(selectedDayKey);
  const query = useGetCalendarMonthQuery(month, { skip: !useIsActiveTab() });
  const days = query.isError ? undefined : query.currentData?.days;
  const newestDayKey = query.data?.newestDayKey ?? todayKey;

  return (
    <>
      <Card>
        <MonthStepper
          dayKey={selectedDayKey}
          maxDayKey={newestDayKey > todayKey ? newestDayKey : todayKey}
          onChange={onSelectDay}
        />
        <MonthGrid
          month={month}
          days={days}
          selectedDayKey={selectedDayKey}
          onSelectDay={onSelectDay}
        />
        <CalendarLegend />
      </Card>
      {days ? (
        <SelectedDay day={getDay(days, selectedDayKey)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
