import { router } from 'expo-router';

import { FoodsRow } from '@/components/diet/FoodsRow';
import { ListCard } from '@/components/ui/ListCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Stepper } from '@/components/ui/Stepper';
import { createDayRange, shiftDayKey, type DayKey } from '@/domain/days';
import { getDay, type DiaryDay } from '@/domain/diaryDay';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetDaysQuery } from '@/store/diaryApi';

import { DayEntriesCard } from './DayEntriesCard';

function DayCards({ day }: { day: DiaryDay }) {
  const isFuture = day.dayKey > useTodayKey();
  return (
    <>
      <DayEntriesCard day={day} />
      {(!isFuture || day.checkin) && (
        <ListCard label="Foods">
          <FoodsRow dayKey={day.dayKey} checkin={day.checkin} />
        </ListCard>
      )}
    </>
  );
}

/** Shows and edits everything about one day. The stepper changes the route's `dayKey`. */
export function DayDetails({ dayKey }: { dayKey: DayKey }) {
  const todayKey = useTodayKey();
  const { formatRelativeDate } = useDateFormatter();
  const query = useGetDaysQuery(createDayRange(dayKey));

  return (
    <>
      <Stepper
        title={formatRelativeDate(dayKey, 'full')}
        previousLabel="Previous day"
        nextLabel="Next day"
        isNextDisabled={dayKey >= todayKey}
        onStep={(offset) => router.setParams({ dayKey: shiftDayKey(dayKey, offset) })}
      />
      {query.currentData && !query.isError ? (
        <DayCards day={getDay(query.currentData, dayKey)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
