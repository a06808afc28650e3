import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useTabContentPadding } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Stepper } from '@/components/ui/Stepper';
import { CARD_GAP } from '@/constants/layout';
import { isInRange, type DayRange } from '@/domain/days';
import { getMonthRange, getYear, shiftMonth } from '@/domain/history/calendar';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsActiveTab } from '@/hooks/useScreen';
import { selectDataAndError } from '@/store/api';
import { useGetCalendarMonthQuery } from '@/store/historyApi';

import { MonthGrid } from './MonthGrid';
import { MonthSheet } from './MonthSheet';
import { YearCard } from './YearCard';

export function HistoryCalendar({ header }: { header: ReactElement }) {
  const { formatDate } = useDateFormatter();
  const contentPadding = useTabContentPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const todayKey = useTodayKey();
  // Null stands for the current month, so the calendar follows the date.
  const [otherMonth, setOtherMonth] = useState<DayRange | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const month = otherMonth ?? getMonthRange(todayKey);
  const query = useGetCalendarMonthQuery(month, {
    skip: !useIsActiveTab(),
    selectFromResult: selectDataAndError,
  });
  // `data` holds the previous month until the next one is read, so a step does not flash.
  const { data } = query;
  const maxDayKey =
    data?.newestDayKey && data.newestDayKey > todayKey ? data.newestDayKey : todayKey;

  function selectMonth(nextMonth: DayRange) {
    setOtherMonth(isInRange(todayKey, nextMonth) ? null : nextMonth);
  }

  function jumpToMonth(nextMonth: DayRange) {
    selectMonth(nextMonth);
    setIsSheetOpen(false);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[contentPadding, { gap: CARD_GAP }]}>
      {header}
      {data && !query.isError ? (
        <>
          <Card>
            <Stepper
              title={formatDate(data.month.firstDayKey, 'month')}
              previousLabel="Previous month"
              nextLabel="Next month"
              isNextDisabled={month.lastDayKey >= maxDayKey}
              onStep={(offset) => selectMonth(shiftMonth(month, offset))}
            />
            <MonthGrid month={data.month} days={data.days} />
          </Card>
          <YearCard
            year={getYear(data.month.firstDayKey)}
            action={
              !isInRange(todayKey, month) && (
                <Button
                  variant="text"
                  label="Today"
                  onPress={() => jumpToMonth(getMonthRange(todayKey))}
                />
              )
            }
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {isSheetOpen && (
        <MonthSheet
          selectedMonth={month}
          maxDayKey={maxDayKey}
          onSelect={jumpToMonth}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </ScrollView>
  );
}
